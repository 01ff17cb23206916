import AsyncStorage from '@react-native-async-storage/async-storage';
import { parse } from 'valibot';

import { settingsSchema } from '@/domain/backup/backupSchema';

import type { SettingsCache } from './adapters';

export function createSettingsCache(namespace: string): SettingsCache {
  const storageKey = `${namespace}/settings`;

  return {
    async readSettings() {
      try {
        const json = await AsyncStorage.getItem(storageKey);
        return json === null ? null : parse(settingsSchema, JSON.parse(json));
      } catch {
        return null;
      }
    },

    async writeSettings(settings) {
      try {
        await AsyncStorage.setItem(storageKey, JSON.stringify(settings));
      } catch {
        // The Settings table is the source of truth, and the next launch writes the copy again.
      }
    },
  };
}
