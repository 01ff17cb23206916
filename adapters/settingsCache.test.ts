import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { createSettingsCache } from './settingsCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const settingsCache = createSettingsCache('app');

test('reads the settings that it wrote', async () => {
  await settingsCache.writeSettings({ ...DEFAULT_SETTINGS, appearance: 'dark' });
  expect(await settingsCache.readSettings()).toMatchObject({ appearance: 'dark' });
});

test('reads an invalid copy as null', async () => {
  await AsyncStorage.setItem('app/settings', '{"uiLanguage":"fr"}');
  expect(await settingsCache.readSettings()).toBeNull();
});

test('a failed write is not an error', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Injected failure'));
  await expect(settingsCache.writeSettings(DEFAULT_SETTINGS)).resolves.toBeUndefined();
});
