// SQLite folds only ASCII, so these keys are computed here and stored with each card.
// A change to a stored key needs a migration that recomputes it.
import { convertToneNumbers } from '@/domain/pinyin/convertToneNumbers';
import { removeToneMarks } from '@/domain/pinyin/toneMarks';
import { foldText, normalizeText } from '@/domain/text/normalizeText';

import type { CardContent } from './card';

type CardIdentity = Omit<CardContent, 'note'>;

function foldWithoutSpaces(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

function foldForSearch(text: string): string {
  return removeToneMarks(foldWithoutSpaces(text)).replaceAll("'", '');
}

/** Stored text has no tab, so a tab separates the parts unambiguously. */
export function getDuplicateKey({ type, cue, answer }: CardIdentity): string {
  return foldWithoutSpaces(`${type}\t${cue}\t${answer}`);
}

/** Text with `ü` is stored in both keyboard spellings, so that `lv` and `lu` both match it. */
export function getSearchKey({ cue, answer }: CardIdentity): string {
  const key = foldForSearch(`${cue}\t${answer}`);
  return key.includes('ü') ? `${key.replaceAll('ü', 'u')}\t${key.replaceAll('ü', 'v')}` : key;
}

/** Returns the substring to look for in a search key. */
export function getSearchTerm(searchText: string): string {
  return foldForSearch(convertToneNumbers(normalizeText(searchText))).replaceAll('ü', 'v');
}
