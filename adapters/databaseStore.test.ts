import { openDatabaseAsync } from 'expo-sqlite';

import { getFiles, setFiles } from '@/test/fakes/expoFileSystem';

import { createDatabaseStore } from './databaseStore';

jest.mock('expo-file-system', () => jest.requireActual<object>('@/test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const databaseStore = createDatabaseStore('app');

beforeEach(() => setFiles({ 'document/app/a.db': 'pages', 'document/app/a.db-wal': 'log' }));

test('opens a new connection in the document directory', async () => {
  await databaseStore.openConnection('a.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'a.db',
    { useNewConnection: true },
    'document/app',
  );
});

test('lists databases without their logs', async () => {
  expect(await databaseStore.listFileNames()).toEqual(['a.db']);
});

test('renames the write-ahead log with its database', async () => {
  await databaseStore.renameFile('a.db', 'b.db');
  expect(getFiles()).toEqual({ 'document/app/b.db': 'pages', 'document/app/b.db-wal': 'log' });
});

test('deletes the write-ahead log with its database', async () => {
  await databaseStore.deleteFile('a.db');
  expect(getFiles()).toEqual({});
});
