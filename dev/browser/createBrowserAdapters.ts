import type { Adapters } from '@/adapters/adapters';
import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createStrokeSource } from '@/adapters/createStrokeSource';

import { registerChineseFont } from './chineseFont';
import { createBrowserDatabaseStore } from './databaseStore';
import { injectFaults } from './faults';
import { createBrowserFileStore } from './fileStore';
import { browserPrinter } from './printer';
import { openStrokeDatabase } from './strokeDatabase';

/** The device adapters, with a stand-in for each module that a browser lacks. */
export function createBrowserAdapters(namespace: string): Adapters {
  registerChineseFont();
  return injectFaults({
    ...createDeviceAdapters(namespace),
    databaseStore: createBrowserDatabaseStore(namespace),
    fileStore: createBrowserFileStore(namespace),
    printer: browserPrinter,
    strokeSource: createStrokeSource(openStrokeDatabase),
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  });
}
