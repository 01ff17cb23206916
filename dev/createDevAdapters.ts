import { Platform } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { seedSampleData } from './sample/seedSampleData';

const isBrowser = Platform.OS === 'web';

function getDatasetName(): string | undefined {
  const urlDatasetName = isBrowser ? new URLSearchParams(location.search).get('dataset') : null;
  return urlDatasetName ?? process.env.EXPO_PUBLIC_DATASET;
}

export async function createDevAdapters(): Promise<Adapters> {
  const isSample = getDatasetName() === 'sample';
  const namespace = isSample ? 'moxie-cards-sample' : 'moxie-cards';
  const adapters = isBrowser ? createBrowserAdapters(namespace) : createDeviceAdapters(namespace);
  if (isSample) await seedSampleData(adapters);
  return adapters;
}
