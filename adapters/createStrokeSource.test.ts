import { readFileSync, statSync } from 'node:fs';

import type { CharacterStrokes } from '@/domain/strokes/strokes';
import { openBundledStrokes } from '@/test/fakes/createFakeAdapters';

import { createStrokeSource } from './createStrokeSource';

const strokeSource = createStrokeSource(openBundledStrokes);

test('omits a character without data', async () => {
  expect(Object.keys(await strokeSource.loadStrokes(['玥', '山']))).toEqual(['山']);
});

test('opens the database again after a failure', async () => {
  const openConnection = jest
    .fn(openBundledStrokes)
    .mockRejectedValueOnce(new Error('Injected failure'));
  const { loadStrokes } = createStrokeSource(openConnection);
  await expect(loadStrokes(['山'])).rejects.toThrow('Injected failure');
  expect(await loadStrokes(['山'])).toHaveProperty('山');
});

test.each([
  ['肠', [0, 1, 2, 3, 5, 4, 6]],
  ['翰', [0, 1, 2, 3, 4, 5, 6, 7, 11, 14, 10, 8, 9, 13, 15, 12]],
  ['瀚', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 14, 17, 13, 11, 12, 16, 18, 15]],
])('%s has its corrected stroke order', async (character, sourceIndexes) => {
  const json = readFileSync(`node_modules/hanzi-writer-data/${character}.json`, 'utf8');
  const { strokes, medians } = JSON.parse(json) as CharacterStrokes;
  expect((await strokeSource.loadStrokes([character]))[character]).toEqual({
    strokes: sourceIndexes.map((index) => strokes[index]),
    medians: sourceIndexes.map((index) => medians[index]),
  });
});

test('the bundled database is at most 15 MB', () => {
  expect(statSync('assets/strokes/strokes-v1.db').size).toBeLessThanOrEqual(15_000_000);
});
