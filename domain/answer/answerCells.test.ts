import { getAnswerCells, wrapCells } from './answerCells';

test.each([
  ['one syllable for each character', 'pú tao', '葡萄', ['pú', 'tao']],
  ['no syllable for punctuation', 'hǎo, zǒu!', '好，走！', ['hǎo', null, 'zǒu', null]],
  ['no syllables when the counts differ', 'pútao', '葡萄', [null, null]],
  ['no syllables when the cue has Chinese context', 'tāmen（女）', '她们', [null, null]],
])('assigns %s', (_, cue, answer, expected) => {
  expect(getAnswerCells(cue, answer).map((cell) => cell.syllable)).toEqual(expected);
});

test('no row starts with closing punctuation', () => {
  const rows = wrapCells(getAnswerCells('', '一二三，四'), 3);
  expect(rows.map((row) => row.map((cell) => cell.character).join(''))).toEqual(['一二', '三，四']);
});
