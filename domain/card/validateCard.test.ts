import { buildCard } from '@/test/builders';

import { findCardError, normalizeCard } from './validateCard';

test.each([
  ['cueEmpty', { cue: '' }],
  ['cueTooLong', { cue: 'a'.repeat(201) }],
  ['answerEmpty', { answer: '' }],
  ['answerTooLong', { answer: '山'.repeat(201) }],
  ['answerWithoutHan', { type: 'zh', answer: 'hill' }],
  ['answerWithoutLatin', { type: 'en', answer: '山' }],
  ['noteTooLong', { note: 'a'.repeat(501) }],
] as const)('reports %s', (expected, fields) => {
  expect(findCardError(buildCard(fields))).toBe(expected);
});

test('counts length in code points', () => {
  expect(findCardError(buildCard({ answer: '𠮷'.repeat(200) }))).toBeNull();
});

test('converts tone numbers only in the cue of a Chinese card', () => {
  expect(normalizeCard(buildCard({ type: 'zh', cue: 'ma1' })).cue).toBe('mā');
  expect(normalizeCard(buildCard({ type: 'en', cue: 'ma1' })).cue).toBe('ma1');
});

test('stores a blank note as null', () => {
  expect(normalizeCard(buildCard({ note: '  ' })).note).toBeNull();
});
