import type { Adapters } from '@/adapters/adapters';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';

export const DATABASE_FILE_NAME = 'study.db';

/** The page cache may grow to 32 MB, which holds the indexes during a large import. */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;`;

export async function openDatabase(
  adapters: Adapters,
  fileName = DATABASE_FILE_NAME,
): Promise<Database> {
  const connection = await adapters.databaseStore.openConnection(fileName);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    const database = createDatabase(connection, adapters);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
