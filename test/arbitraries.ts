import * as fc from 'fast-check';

import { CARD_TYPES } from '@/domain/card/card';
import { findCardError, normalizeCard } from '@/domain/card/validateCard';

const WORDS = [
  '山',
  '池塘',
  'shān',
  'lv4',
  'apple',
  'n.',
  '/ˈæpl/',
  '拼音',
  'word',
  '1.',
  '12',
  'Unit 3',
];
const PUNCTUATION = [...' \t\n|｜,;，、:：=-"\'#*()（）[]%_\\'];

/** Text made of the tokens that the parser treats specially, and of arbitrary code points. */
export const wordListText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...WORDS),
    fc.constantFrom(...PUNCTUATION),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 20,
  size: 'max',
});

export const cardContent = fc
  .record({
    type: fc.constantFrom(...CARD_TYPES),
    cue: wordListText,
    answer: wordListText,
    note: fc.option(wordListText),
  })
  .map(normalizeCard)
  .filter((content) => findCardError(content) === null);
