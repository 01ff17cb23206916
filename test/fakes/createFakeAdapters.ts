import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import type { Adapters, SqlConnection } from '@/adapters/adapters';
import { createStrokeSource } from '@/adapters/createStrokeSource';
import { createSeededRandom } from '@/dev/sample/createSeededRandom';
import { createSqlJsConnection } from '@/dev/sqlJsConnection';
import type { Settings } from '@/domain/settings/settings';

import { FakeDatabaseStore } from './FakeDatabaseStore';
import { FakeFileStore } from './FakeFileStore';

/** Friday, 7:30 PM on January 8 in the time zone of the tests. */
export const NOW = '2027-01-09T00:30:00.000Z';

export interface FakeAdapters extends Adapters {
  databaseStore: FakeDatabaseStore;
  fileStore: FakeFileStore;
  currentTime: string;
  printedDocuments: string[];
  spokenTexts: string[];
}

export async function openBundledStrokes(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database(readFileSync('assets/strokes/strokes-v1.db')));
}

const strokeSource = createStrokeSource(openBundledStrokes);

export function createFakeAdapters(): FakeAdapters {
  let cachedSettings: Settings | null = null;

  const adapters: FakeAdapters = {
    currentTime: NOW,
    printedDocuments: [],
    spokenTexts: [],
    databaseStore: new FakeDatabaseStore(),
    fileStore: new FakeFileStore(),
    settingsCache: {
      readSettings: async () => cachedSettings,
      async writeSettings(settings) {
        cachedSettings = settings;
      },
    },
    printer: {
      loadCardFontBase64: async () => '',
      printHtml: async (html) => void adapters.printedDocuments.push(html),
    },
    speech: {
      findEnglishVoice: async () => 'voice-1',
      speakText: async (text) => void adapters.spokenTexts.push(text),
      stopSpeaking: async () => undefined,
    },
    strokeSource,
    playHaptic: async () => undefined,
    setNativeAppearance: () => undefined,
    generateId: randomUUID,
    getCurrentTime: () => new Date(adapters.currentTime),
    getRandomNumber: createSeededRandom(1),
  };
  return adapters;
}
