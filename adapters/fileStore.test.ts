import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { getFiles, setFiles } from '@/test/fakes/expoFileSystem';

import type { TextFile } from './adapters';
import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual<object>('@/test/fakes/expoFileSystem'));
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileStore = createFileStore('app');
const BACKUP_FILE: TextFile = {
  name: 'backup.json',
  mimeType: 'application/json',
  chunks: ['{', '}'],
};

beforeEach(() => setFiles({}));

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileStore.pickFile()).toBeNull();
});

test('a picked file has its size even when the picker reports none', async () => {
  setFiles({ 'cache/a.json': '12345' });
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/a.json', name: 'a.json', lastModified: 0 }],
  });
  expect(await fileStore.pickFile()).toEqual({ uri: 'cache/a.json', name: 'a.json', byteCount: 5 });
});

test('a shared file overwrites its cached copy and is passed to the share sheet', async () => {
  setFiles({ 'cache/app/backup.json': 'earlier export' });
  await fileStore.shareFile(BACKUP_FILE);
  expect(getFiles()).toEqual({ 'cache/app/backup.json': '{}' });
  expect(shareAsync).toHaveBeenCalledWith('cache/app/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('a failure of the share sheet rejects', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Injected failure'));
  await expect(fileStore.shareFile(BACKUP_FILE)).rejects.toThrow('Injected failure');
});

test('renaming a document overwrites the target', async () => {
  setFiles({ 'document/app/a': 'new', 'document/app/b': 'old' });
  await fileStore.renameDocument('a', 'b');
  expect(getFiles()).toEqual({ 'document/app/b': 'new' });
});

test('deleting a missing document succeeds', async () => {
  await expect(fileStore.deleteDocument('missing')).resolves.toBeUndefined();
});

test('deleting cached files removes only shared and picked copies', async () => {
  setFiles({
    'cache/app/a': '',
    'cache/DocumentPicker/b': '',
    'cache/strokes.db': '',
    'document/app/c': '',
  });
  await fileStore.deleteCachedFiles();
  expect(Object.keys(getFiles())).toEqual(['cache/strokes.db', 'document/app/c']);
});
