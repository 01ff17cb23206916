import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';
import initSqlJs from 'sql.js';

import type { Adapters } from '@/adapters/adapters';
import { App } from '@/app/App';

import type { Seed } from './builders';
import { createDevice, type TestDevice } from './testDevice';

jest.useFakeTimers();

const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setWindowSize(size: typeof PHONE_SIZE): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Advances the clock in short steps, until pending queries, renders and animations are done. */
export async function flushUpdates(): Promise<void> {
  for (const durationMs of [1, 1, 1, 20, 300, 1, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }
}

export async function renderApp(
  adapters: Adapters,
  { windowSize = PHONE_SIZE, languageCode = 'en' } = {},
): Promise<void> {
  jest.mocked(getLocales as () => object[]).mockReturnValue([{ languageCode }]);
  // Loading WebAssembly takes real time, which fake timers do not advance.
  await initSqlJs();
  setWindowSize(windowSize);
  render(<App adapters={adapters} />);
  await flushUpdates();
}

/** Starts the app past onboarding, with the data of `seed`. */
export async function launchApp(seed?: Seed, windowSize = PHONE_SIZE): Promise<TestDevice> {
  const device = await createDevice(seed);
  await renderApp(device, { windowSize });
  return device;
}

/** Simulates a kill and a cold launch. */
export async function restartApp(adapters: Adapters): Promise<void> {
  screen.unmount();
  await renderApp(adapters);
}
