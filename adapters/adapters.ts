import type { AppearanceSetting, Settings } from '@/domain/settings/settings';
import type { StrokesByCharacter } from '@/domain/strokes/strokes';

export type SqlParameter = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Resolves with the number of changed rows. */
  runStatement: (sql: string, parameters?: SqlParameter[]) => Promise<number>;
  selectRows: <Row>(sql: string, parameters?: SqlParameter[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** The SQLite files of the study data. */
export interface DatabaseStore {
  /** Creates the file if it does not exist. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  listFileNames: () => Promise<string[]>;
  /** Does nothing if the file does not exist. Its connection must be closed. */
  renameFile: (fileName: string, newFileName: string) => Promise<void>;
  /** Does nothing if the file does not exist. Its connection must be closed. */
  deleteFile: (fileName: string) => Promise<void>;
}

/** A copy of the settings for the time before the database opens. Neither function rejects. */
export interface SettingsCache {
  readSettings: () => Promise<Settings | null>;
  writeSettings: (settings: Settings) => Promise<void>;
}

export interface FileReference {
  uri: string;
  name: string;
  byteCount: number;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/plain';
  /** The content, in parts that are written in order and never joined in memory. */
  chunks: string[];
}

export interface FileStore {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<FileReference | null>;
  readText: (file: FileReference) => Promise<string>;
  readBytes: (file: FileReference) => Promise<Uint8Array>;
  /** Resolves in the same way whether the user shares or cancels. */
  shareFile: (file: TextFile) => Promise<void>;
  /** A document is a file in the app's private document directory. */
  findDocument: (name: string) => Promise<FileReference | null>;
  writeDocument: (name: string, chunks: string[]) => Promise<void>;
  /** Overwrites `newName`. */
  renameDocument: (name: string, newName: string) => Promise<void>;
  deleteDocument: (name: string) => Promise<void>;
  /** Deletes the app's copies of shared and picked files. */
  deleteCachedFiles: () => Promise<void>;
}

export interface Printer {
  loadCardFontBase64: () => Promise<string>;
  /** Also resolves when the user cancels. */
  printHtml: (html: string) => Promise<void>;
}

export interface Speech {
  /** Resolves with the ID of an on-device English voice, or null when there is none. */
  findEnglishVoice: () => Promise<string | null>;
  speakText: (text: string, voiceId: string) => Promise<void>;
  stopSpeaking: () => Promise<void>;
}

export interface StrokeSource {
  /** Omits characters without stroke data. */
  loadStrokes: (characters: string[]) => Promise<StrokesByCharacter>;
}

/** Everything that the app takes from the platform. */
export interface Adapters {
  databaseStore: DatabaseStore;
  settingsCache: SettingsCache;
  fileStore: FileStore;
  printer: Printer;
  speech: Speech;
  strokeSource: StrokeSource;
  /** Never rejects. */
  playHaptic: () => Promise<void>;
  /** Makes system bars, pickers and share sheets match the app's appearance. */
  setNativeAppearance: (appearance: AppearanceSetting) => void;
  generateId: () => string;
  getCurrentTime: () => Date;
  getRandomNumber: () => number;
}
