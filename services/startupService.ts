import type { Adapters } from '@/adapters/adapters';
import type { Database } from '@/db/database';
import { replaceAllData } from '@/db/importRepository';
import { NewerSchemaError } from '@/db/migrateDatabase';
import { DATABASE_FILE_NAME, openDatabase } from '@/db/openDatabase';
import { closeInterruptedSessions } from '@/db/sessionRepository';
import { getSettings } from '@/db/settingsRepository';
import type { Backup, ProgressListener } from '@/domain/backup/backup';
import type { Settings } from '@/domain/settings/settings';

const RECOVERY_FILE_NAME = 'recovery.db';

export type StartupResult =
  | { status: 'ready'; database: Database; settings: Settings }
  | { status: 'newerSchema' | 'unreadable' };

export async function startDatabase(adapters: Adapters): Promise<StartupResult> {
  let database: Database | undefined;
  try {
    database = await openDatabase(adapters);
    // A full disk must not block reading. The next launch closes the sessions.
    await database.runTransaction(closeInterruptedSessions).catch(() => undefined);
    return { status: 'ready', database, settings: await database.runQuery(getSettings) };
  } catch (error) {
    await database?.close().catch(() => undefined);
    return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable' };
  }
}

/** Restores `backup` into a new file. Only then is the file that failed to open renamed. */
export async function recoverDatabase(
  adapters: Adapters,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { databaseStore, getCurrentTime } = adapters;
  await databaseStore.deleteFile(RECOVERY_FILE_NAME);
  const database = await openDatabase(adapters, RECOVERY_FILE_NAME);
  try {
    await database.runTransaction((transaction) => replaceAllData(transaction, backup, onProgress));
  } finally {
    await database.close();
  }
  await databaseStore.renameFile(DATABASE_FILE_NAME, `damaged-${getCurrentTime().getTime()}.db`);
  await databaseStore.renameFile(RECOVERY_FILE_NAME, DATABASE_FILE_NAME);
}
