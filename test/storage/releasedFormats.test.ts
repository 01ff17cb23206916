// Release 1.0.0 wrote both fixtures from the same data. They are never edited or regenerated:
// a new format version adds its own fixture.
import { readFileSync } from 'node:fs';

import { hasDuplicate } from '@/db/cardLookupRepository';
import { countCards } from '@/db/cardQueryRepository';
import { openDatabase } from '@/db/openDatabase';
import { parseBackup } from '@/domain/backup/parseBackup';
import { importBackup } from '@/services/backupService';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createDevice, readStoredData, type TestDevice } from '../testDevice';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const { settings, lists, cards, sessions, sessionItems } = JSON.parse(BACKUP_TEXT) as Record<
  string,
  object
>;
const EXPECTED_DATA = { settings, lists, cards, sessions, sessionItems };

async function openVersion1Database(): Promise<TestDevice> {
  const adapters = createFakeAdapters();
  const file = await adapters.databaseStore.writeFile('study.db');
  file.exec(readFileSync('test/fixtures/database-v1.sql', 'utf8'));
  return { ...adapters, database: await openDatabase(adapters) };
}

test('a version 1 backup is imported whole', async () => {
  const device = await createDevice();
  await importBackup(device, parseBackup(BACKUP_TEXT), 'replace');
  expect(await readStoredData(device)).toMatchObject(EXPECTED_DATA);
});

test('a schema version 1 database opens whole', async () => {
  expect(await readStoredData(await openVersion1Database())).toMatchObject(EXPECTED_DATA);
});

test('the search keys of schema version 1 still match', async () => {
  const { database } = await openVersion1Database();
  const counts = await database.runQuery((reader) =>
    countCards(reader, { listIds: [], searchText: 'LV se' }),
  );
  expect(counts.red + counts.yellow + counts.green).toBe(1);
});

test('the duplicate keys of schema version 1 still match', async () => {
  const device = await openVersion1Database();
  for (const card of (await readStoredData(device)).cards) {
    expect(
      await device.database.runQuery((reader) => hasDuplicate(reader, { ...card, id: null })),
    ).toBe(true);
  }
});
