import type { Database } from '@/db/database';
import { serializeBackup } from '@/db/exportRepository';
import { replaceAllData } from '@/db/importRepository';
import { openDatabase } from '@/db/openDatabase';
import type { Backup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parseBackup';

import { buildBackup, type Seed } from './builders';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';

/** Fake adapters, with the test's own connection to the database that the app uses. */
export interface TestDevice extends FakeAdapters {
  database: Database;
}

export async function createDevice(seed: Seed = {}): Promise<TestDevice> {
  const adapters = createFakeAdapters();
  const database = await openDatabase(adapters);
  await database.runTransaction((transaction) => replaceAllData(transaction, buildBackup(seed)));
  return Object.assign(adapters, { database });
}

export async function readStoredData({ database }: TestDevice): Promise<Backup> {
  return parseBackup((await database.runTransaction(serializeBackup)).join(''));
}

/** Returns every row in order, independently of the export code. */
export async function dumpTables({ database }: TestDevice): Promise<object[]> {
  const tables = ['Settings', 'StudyList', 'Card', 'Session', 'SessionItem'];
  const rowsByTable = await database.runQuery((reader) =>
    Promise.all(
      tables.map((table) => reader.selectRows<object>(`SELECT * FROM ${table} ORDER BY rowid`)),
    ),
  );
  // A restore keeps the order of the rows, but not the gaps in their numbering.
  return rowsByTable.flat().map((row) => ({ ...row, insertionOrder: null }));
}

export function executeSql({ database }: TestDevice, sql: string): Promise<void> {
  return database.runTransaction((transaction) => transaction.executeScript(sql));
}
