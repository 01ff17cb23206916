import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Adapters } from './adapters';
import { createStrokeSource } from './createStrokeSource';
import { createDatabaseStore } from './databaseStore';
import { createFileStore } from './fileStore';
import { playHaptic } from './haptics';
import { printer } from './printer';
import { createSettingsCache } from './settingsCache';
import { speech } from './speech';
import { openStrokeDatabase } from './strokeDatabase';

/** `namespace` names the directories and the storage key. A new value starts with no data. */
export function createDeviceAdapters(namespace = 'moxie-cards'): Adapters {
  return {
    databaseStore: createDatabaseStore(namespace),
    settingsCache: createSettingsCache(namespace),
    fileStore: createFileStore(namespace),
    printer,
    speech,
    strokeSource: createStrokeSource(openStrokeDatabase),
    playHaptic,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    generateId: randomUUID,
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}
