import { getToneEdits, getUmlautEdit } from './toneEdits';

test('offers the four tones of the syllable before the cursor', () => {
  expect(getToneEdits('pú tao', 6).map((edit) => edit.label)).toEqual(['tāo', 'táo', 'tǎo', 'tào']);
});

test.each([
  ['in the middle of the text', 'pu tao', 1, 'pū tao'],
  ['inside a word', 'pengyou', 3, 'pēngyou'],
  ['before a trailing space', 'shan ', 5, 'shān '],
  ['that has another tone', 'mǎ', 2, 'mā'],
  ['that has a tone number', 'ma3', 3, 'mā'],
  ['spelled with v', 'nv', 2, 'nǖ'],
  ['that needs an apostrophe', 'xīan', 4, "xī'ān"],
  ['that starts at an ambiguous consonant', 'fangan', 6, 'fangān'],
])('marks a syllable %s', (_, text, cursorIndex, expected) => {
  expect(getToneEdits(text, cursorIndex)[0]?.text).toBe(expected);
});

test('offers nothing for text that is not Pinyin', () => {
  expect(getToneEdits('library', 7)).toEqual([]);
});

test('inserts ü at the cursor', () => {
  expect(getUmlautEdit('l sè', 1)).toEqual({ label: 'ü', text: 'lü sè', cursorIndex: 2 });
});
