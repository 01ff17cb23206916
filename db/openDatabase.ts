import type { Adapters } from '@/adapters/adapters';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';

export const DATABASE_FILE_NAME = 'study.db';

export async function openDatabase(
  adapters: Adapters,
  fileName = DATABASE_FILE_NAME,
): Promise<Database> {
  const connection = await adapters.databaseStore.openConnection(fileName);
  try {
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    const database = createDatabase(connection, adapters);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
