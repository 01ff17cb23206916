import type { CardType } from '@/domain/card/card';
import { hasToneNumber } from '@/domain/pinyin/convertToneNumbers';
import { isPinyinWithToneMarks } from '@/domain/pinyin/syllables';
import { hasToneMark } from '@/domain/pinyin/toneMarks';
import { hasLatinLetter } from '@/domain/text/script';

import type { BatchRow } from './batchRow';
import { isChinese, isTitle } from './cellKinds';

/** True when no Chinese cue has a tone, or when most English answers have one. */
export function isOtherTypeLikely(rows: BatchRow[], type: CardType): boolean {
  const cards = rows.filter(({ status }) => status === 'valid' || status === 'duplicate');
  if (type === 'zh') {
    const latinCues = cards.map(({ cue }) => cue).filter(hasLatinLetter);
    return latinCues.length > 0 && !latinCues.some(hasToneMark);
  }
  const pinyinCards = cards.filter(
    ({ answer }) => isPinyinWithToneMarks(answer) || hasToneNumber(answer),
  );
  return pinyinCards.length > cards.length / 2;
}

/** True for a Chinese word that lacks only its cue. */
export function needsPinyin(row: BatchRow, type: CardType): boolean {
  if (type !== 'zh' || row.status !== 'invalid' || row.cue !== '') return false;
  return isChinese(row.answer) && !hasLatinLetter(row.answer) && !isTitle(row.answer);
}
