import { countSyllables, isPinyinWithToneMarks } from '@/domain/pinyin/syllables';
import { getHanCharacters, hasLatinLetter } from '@/domain/text/script';

import {
  IPA_SYMBOL,
  isChinese,
  isLatin,
  LEADING_PARTS_OF_SPEECH,
  maskBrackets,
  removePartsOfSpeech,
  TRAILING_BRACKETS,
  TRAILING_PARTS_OF_SPEECH,
} from './cellKinds';

type SplitRule = (line: string) => string[] | null;

const TRANSCRIPTION = [
  String.raw`\[[^\]\p{Script=Han}]+\]`,
  String.raw`[［【／][a-z']*${IPA_SYMBOL.source}[^］】／]*[］】／]`,
  String.raw` /[^\s/\p{Script=Han}][^/\p{Script=Han}]*/`,
  // Without a space before it, only an IPA symbol distinguishes `/ˈæpl/` from `he/she/it`.
  String.raw`/[a-z']*${IPA_SYMBOL.source}[^\s/]*/`,
  String.raw` [a-z']*${IPA_SYMBOL.source}[^\s\p{Script=Han}]*`,
].join('|');
/** One or more transcriptions, each optionally labelled British (英) or American (美). */
const PHONETICS = new RegExp(`(?:(?: [英美])? ??(?:${TRANSCRIPTION}))+`, 'u');
/** A colon that is not part of a time, an equals sign, an arrow, or a dash between words. */
const PUNCTUATION_SEPARATOR = /(?<!\d)[:：]|[:：](?!\d)|=>|->|[=＝→]| [-–]+ |—+|--+|\.{4,}/g;

const LATIN_THEN_CHINESE =
  /^([^\p{Script=Han}]*\s)?([^\s\p{Script=Han}“《…]*)[“《…]*\p{Script=Han}/u;
const CHINESE_THEN_LATIN = /^(.*\p{Script=Han}[_。？！”》…]*)([^\s\p{Script=Han}]*)(.*)$/u;

/**
 * True when `chinese` is only the translation of `latin`. An unrelated Latin word in it means
 * that the line holds several cards or was split at the wrong index.
 */
function isTranslationPair(latin: string, chinese: string): boolean {
  const words = removePartsOfSpeech(maskBrackets(chinese)).match(/\p{Script=Latin}+/gu) ?? [];
  const isRelatedWord = (word: string): boolean =>
    /^(?:[A-Z]+|sb|sth)$/.test(word) || latin.split(/\P{Script=Latin}/u).includes(word);
  return isLatin(latin) && isChinese(chinese) && words.every(isRelatedWord);
}

function hasBothScripts(line: string): boolean {
  return isChinese(line) && hasLatinLetter(line);
}

function createPair(rawLeft: string, rawRight: string): string[] | null {
  const left = rawLeft.replace(/[\s,;，；、/-]+$/, '');
  const right = rawRight.replace(/^[\s,;，；、/:：=-]+/, '');
  return isTranslationPair(left, right) || isTranslationPair(right, left) ? [left, right] : null;
}

const splitAtPhonetics: SplitRule = (line) => {
  const match = PHONETICS.exec(line);
  if (match === null) return null;
  const prefix = line.slice(0, match.index).trim();
  const suffix = line.slice(match.index + match[0].length).trim();
  const pair = suffix === '' ? splitProseLine(prefix) : createPair(prefix, suffix);
  return pair && [...pair, match[0].trim()];
};

const splitAtPunctuation: SplitRule = (line) => {
  const splits = Array.from(maskBrackets(line).matchAll(PUNCTUATION_SEPARATOR), (match) => ({
    left: line.slice(0, match.index).trim(),
    right: line.slice(match.index + match[0].length).trim(),
  }));
  const [firstSplit] = splits;
  // In a line of one script, a colon marks a message (`Homework: read`) more often than a card.
  const isDefinition = !hasBothScripts(line) && !/[:：]/.test(line) && splits.length === 1;
  if (isDefinition && firstSplit?.left && firstSplit.right) {
    return [firstSplit.left, firstSplit.right];
  }
  return splits.map(({ left, right }) => createPair(left, right)).find(Boolean) ?? null;
};

/** Splits `山坡（shān pō）hillside`. */
const splitAtBracketedPinyin: SplitRule = (line) => {
  const [, word = '', pinyin = '', note = ''] = /^(.+?)[(（](.+?)[)）]([^(（]+)$/.exec(line) ?? [];
  const isMatch = !hasLatinLetter(word) && isPinyinWithToneMarks(pinyin) && isLatin(note);
  return isMatch ? [word.trim(), pinyin, note.trim()] : null;
};

const splitAtTrailingBrackets: SplitRule = (line) => {
  const [, outerText = '', innerText = ''] = TRAILING_BRACKETS.exec(line) ?? [];
  const hasEarlierCard = isChinese(outerText) && /[a-z]/.test(removePartsOfSpeech(outerText));
  return hasEarlierCard ? null : createPair(outerText, innerText);
};

/**
 * Decides the side of Latin letters that touch a Han character. They are Chinese when the Latin
 * side repeats them (`T-shirt T恤`), and ambiguous when they are other capitals (`卡拉OK karaoke`).
 */
function findSide(adjacentText: string, latinText: string): 'chinese' | 'latin' | null {
  if (!hasLatinLetter(latinText)) return 'latin';
  if (!hasLatinLetter(adjacentText)) return 'chinese';
  if (/^[A-Z]/.test(adjacentText) && latinText.includes(adjacentText)) return 'chinese';
  return /^(?!I$)[A-Z]+$/.test(adjacentText) ? null : 'latin';
}

const splitLatinThenChinese: SplitRule = (line) => {
  const [, latinText = '', adjacentText = ''] = LATIN_THEN_CHINESE.exec(maskBrackets(line)) ?? [];
  const side = findSide(adjacentText, latinText);
  if (side === null) return null;
  const boundaryIndex = latinText.length + (side === 'latin' ? adjacentText.length : 0);
  // No word starts with 的: in `went go的过去式` the boundary is earlier.
  if (line[boundaryIndex] === '的' && adjacentText !== '') return null;
  const latin = line.slice(0, boundaryIndex).replace(TRAILING_PARTS_OF_SPEECH, '');
  return createPair(latin, line.slice(latin.length));
};

const splitChineseThenLatin: SplitRule = (line) => {
  const [, chineseText = '', adjacentText = '', latinText = ''] =
    CHINESE_THEN_LATIN.exec(maskBrackets(line)) ?? [];
  const side = findSide(adjacentText, latinText);
  if (side === null) return null;
  const boundaryIndex = chineseText.length + (side === 'chinese' ? adjacentText.length : 0);
  const latin = line.slice(boundaryIndex).replace(LEADING_PARTS_OF_SPEECH, '');
  return createPair(line.slice(0, line.length - latin.length), latin);
};

/** Splits `T-shirt,T恤`, which is not CSV because one cell mixes scripts. */
const splitAtUnspacedComma: SplitRule = (line) => {
  const [left = '', right = '', ...otherParts] = line.split(/[,;](?=\S)/);
  return otherParts.length === 0 ? createPair(left, right) : null;
};

/** Splits the `shān pō hillside` that follows 山坡 after one syllable for each character. */
function splitMeaningFromPinyin(cells: string[]): string[] {
  const [chinese = '', latin = '', ...otherCells] = cells;
  const words = latin.split(' ');
  for (let wordCount = 1; wordCount < words.length; wordCount += 1) {
    const pinyin = words.slice(0, wordCount).join(' ');
    const meaning = words.slice(wordCount).join(' ');
    const isComplete = countSyllables(pinyin) === getHanCharacters(chinese).length;
    if (isComplete && isPinyinWithToneMarks(pinyin) && /^[a-z]/i.test(meaning)) {
      return [chinese, pinyin, meaning, ...otherCells];
    }
  }
  return cells;
}

const SPLIT_RULES = [
  splitAtPhonetics,
  splitAtPunctuation,
  splitAtUnspacedComma,
  splitAtBracketedPinyin,
  splitAtTrailingBrackets,
  splitLatinThenChinese,
  splitChineseThenLatin,
];

/** Returns the cells of a line such as `apple 苹果`, or null when no rule splits it safely. */
export function splitProseLine(line: string): string[] | null {
  for (const splitLine of SPLIT_RULES) {
    const cells = splitLine(line);
    if (cells !== null) return splitMeaningFromPinyin(cells);
  }
  return null;
}
