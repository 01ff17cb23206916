import { openDatabaseAsync } from 'expo-sqlite';

import { getFiles, setFiles } from '@/test/fakes/expoFileSystem';

import { openStrokeDatabase } from './strokeDatabase';

jest.mock('expo-file-system', () => jest.requireActual<object>('@/test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'asset' }) }) },
}));
jest.mock('@/assets/strokes/strokes-v1.db', () => 1);

const COPY_URI = 'cache/strokes-v1.db';

jest.mocked(openDatabaseAsync as () => Promise<object>).mockResolvedValue({
  async execAsync() {
    if (getFiles()[COPY_URI] !== 'valid') throw new Error('file is not a database');
  },
  closeAsync: jest.fn(),
});

test('copies the asset on first use', async () => {
  setFiles({ asset: 'valid' });
  await openStrokeDatabase();
  expect(getFiles()).toEqual({ asset: 'valid', [COPY_URI]: 'valid' });
});

test('replaces a damaged copy', async () => {
  setFiles({ asset: 'valid', [COPY_URI]: 'truncated' });
  await openStrokeDatabase();
  expect(getFiles()[COPY_URI]).toBe('valid');
});

test('does not read the asset when the copy is valid', async () => {
  setFiles({ [COPY_URI]: 'valid' });
  await expect(openStrokeDatabase()).resolves.toHaveProperty('selectRows');
});

test('rejects when a new copy fails too', async () => {
  setFiles({ asset: 'truncated' });
  await expect(openStrokeDatabase()).rejects.toThrow('file is not a database');
});
