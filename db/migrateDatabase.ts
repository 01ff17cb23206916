import type { Database } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { selectRow } from './sql';

/** Entry N upgrades schema version N to N + 1. A released entry is never edited. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supported version ${MIGRATIONS.length}`);
    this.name = 'NewerSchemaError';
  }
}

export async function migrateDatabase(database: Database): Promise<void> {
  const { user_version: storedVersion } = await database.runQuery((reader) =>
    selectRow<{ user_version: number }>(reader, 'PRAGMA user_version'),
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;

  await database.runTransaction(async (transaction) => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await transaction.executeScript(migration);
    }
    await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
