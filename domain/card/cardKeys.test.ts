import { getDuplicateKey } from './cardKeys';

function getCueKey(cue: string): string {
  return getDuplicateKey({ type: 'zh', cue, answer: '山' });
}

test.each([
  ['case', 'Shān', 'shān'],
  ['spaces', 'shān pō', 'shānpō'],
  ['character width', 'ｍａ', 'ma'],
  ['apostrophe style', 'xī’ān', "xī'ān"],
  ['textbook letter forms', 'ɡɑ̄o', 'gāo'],
])('the duplicate key ignores %s', (_, cue, equivalentCue) => {
  expect(getCueKey(cue)).toBe(getCueKey(equivalentCue));
});

test('the duplicate key distinguishes tones', () => {
  expect(getCueKey('hǎo')).not.toBe(getCueKey('hào'));
});
