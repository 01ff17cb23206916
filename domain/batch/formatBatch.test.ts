import * as fc from 'fast-check';

import { cardContent } from '@/test/arbitraries';
import { buildCard } from '@/test/builders';

import { decodeWordList } from './decodeWordList';
import { formatCardsAsTsv } from './formatBatch';
import { parseBatch } from './parseBatch';

test('writes one tab-separated line for each card', () => {
  const cards = [
    buildCard({ cue: 'huā', answer: '花', note: 'flower' }),
    buildCard({ cue: 'cǎo', answer: '草' }),
  ];
  expect(formatCardsAsTsv(cards)).toBe('\uFEFFhuā\t花\tflower\r\ncǎo\t草\r\n');
});

test('any shared card is imported unchanged', () => {
  fc.assert(
    fc.property(cardContent, ({ type, ...fields }) => {
      const text = decodeWordList(Buffer.from(formatCardsAsTsv([{ type, ...fields }])));
      expect(parseBatch(text, type)).toEqual([{ status: 'valid', lineNumber: 1, ...fields }]);
    }),
    { numRuns: 500 },
  );
});
