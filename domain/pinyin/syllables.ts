import { foldText } from '@/domain/text/normalizeText';

import { applyTone, getTone, hasToneMark, removeToneMarks, restoreUmlaut } from './toneMarks';

const FINALS_BY_INITIAL = {
  '': 'a ai an ang ao e ei en eng er o ou',
  b: 'a ai an ang ao ei en eng i ian iang iao ie in ing o u',
  p: 'a ai an ang ao ei en eng i ian iao ie in ing o ou u',
  m: 'a ai an ang ao e ei en eng i ian iao ie in ing iu o ou u',
  f: 'a an ang ei en eng o ou u',
  d: 'a ai an ang ao e ei en eng i ia ian iao ie ing iu ong ou u uan ui un uo',
  t: 'a ai an ang ao e ei eng i ian iao ie ing ong ou u uan ui un uo',
  n: 'a ai an ang ao e ei en eng g i ian iang iao ie in ing iu ong ou u uan uo ü üe',
  l: 'a ai an ang ao e ei eng i ia ian iang iao ie in ing iu o ong ou u uan un uo ü üe',
  g: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  k: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  h: 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  j: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  q: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  x: 'i ia ian iang iao ie in ing iong iu u uan ue un',
  zh: 'a ai an ang ao e ei en eng i ong ou u ua uai uan uang ui un uo',
  ch: 'a ai an ang ao e en eng i ong ou u ua uai uan uang ui un uo',
  sh: 'a ai an ang ao e ei en eng i ou u ua uai uan uang ui un uo',
  r: 'an ang ao e en eng i ong ou u ua uan ui un uo',
  z: 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  c: 'a ai an ang ao e en eng i ong ou u uan ui un uo',
  s: 'a ai an ang ao e en eng i ong ou u uan ui un uo',
  y: 'a an ang ao e i in ing o ong ou u uan ue un',
  w: 'a ai an ang ei en eng o u',
};

const SYLLABLES = new Set(
  Object.entries(FINALS_BY_INITIAL).flatMap(([initial, finals]) =>
    finals.split(' ').map((final) => initial + final),
  ),
);

const MAX_SYLLABLE_LENGTH = 'zhuangr'.length;
const MAX_WORD_LENGTH = 48;

/** Accepts an erhua `r`, and one tone mark on the correct letter. */
export function isSyllable(text: string): boolean {
  if (text.length > MAX_SYLLABLE_LENGTH) return false;
  const spelling = restoreUmlaut(removeToneMarks(text.toLowerCase()));
  const isListed = SYLLABLES.has(spelling) || SYLLABLES.has(spelling.replace(/r$/, ''));
  return isListed && applyTone(text, getTone(text)) === text;
}

/** Inside a word, a syllable that starts with a, e or o follows an apostrophe. */
export function needsApostrophe(syllable: string): boolean {
  return /^[aeo]/i.test(removeToneMarks(syllable));
}

/** Splits a run of letters into syllables. Returns null when `word` is not Pinyin. */
export function splitSyllables(word: string): string[] | null {
  if (word.length > MAX_WORD_LENGTH) return null;
  if (isSyllable(word)) return [word];

  // Maps each start index to the best split of the rest of the word.
  const splitsByIndex = new Map<number, string[]>([[word.length, []]]);
  for (let startIndex = word.length - 1; startIndex >= 0; startIndex -= 1) {
    const candidates = [...splitsByIndex]
      .filter(([endIndex]) => isSyllable(word.slice(startIndex, endIndex)))
      .map(([endIndex, laterSyllables]) => [word.slice(startIndex, endIndex), ...laterSyllables]);
    // `fangan` is fan + gan, because fang + an would be written with an apostrophe.
    const bestSplit =
      candidates.find(([, second = '']) => !needsApostrophe(second)) ?? candidates[0];
    if (bestSplit !== undefined) splitsByIndex.set(startIndex, bestSplit);
  }
  return splitsByIndex.get(0) ?? null;
}

/** Returns the number of syllables in `text`, or 0 when any Latin word in it is not Pinyin. */
export function countSyllables(text: string): number {
  let syllableCount = 0;
  for (const word of foldText(text).match(/\p{Script=Latin}+/gu) ?? []) {
    const syllables = splitSyllables(word);
    if (syllables === null) return 0;
    syllableCount += syllables.length;
  }
  return syllableCount;
}

export function isPinyinWithToneMarks(text: string): boolean {
  return hasToneMark(text) && countSyllables(text) > 0;
}
