import { hasHanCharacter, hasLatinLetter } from '@/domain/text/script';

const BRACKETED_TEXT = /[(（[【][^()（）[\]【】]*[)）\]】]/g;

export const TRAILING_BRACKETS = /^(.+?)[(（【[]([^()（）【】[\]]+)[)）】\]]$/;

const ABBREVIATIONS = 'n|v|vt|vi|adj|adv|prep|pron|conj|num|int|interj|aux|det|abbr|pl|phr';
/** `art.` counts only after an article, because it is also the last word of "I like art." */
const PART_OF_SPEECH = String.raw`(?<![\w'’À-ǜ-])(?:modal )?(?:${ABBREVIATIONS}|(?<=^(?:(?:a|an|the) )?)art(?=\.))(?:\.|(?=[ )]|$))`;
const PART_OF_SPEECH_RUN = String.raw`(?:\(?${PART_OF_SPEECH}\)?[\s&/,]*)+`;
export const LEADING_PARTS_OF_SPEECH = new RegExp(`^ ?${PART_OF_SPEECH_RUN}`);
export const TRAILING_PARTS_OF_SPEECH = new RegExp(`${PART_OF_SPEECH_RUN}$`);
const PARTS_OF_SPEECH = new RegExp(PART_OF_SPEECH, 'g');

const DELIMITED_PHONETICS = /^(?:[英美] ?)?(?:\/.+\/|\[.+\])$/;
/** Excludes `ɑ` and `ɡ`, which textbooks also print in Pinyin. */
export const IPA_SYMBOL = /[ˈˌːəɪʊʌæɒɔɜɛθðʃʒŋ]/;

const LESSON_LABEL =
  /(?:\b(?:unit|lesson|module|week|day|chapter|part|grade|level|hsk) ?\d+|第 ?[\d一二三四五六七八九十百]+ ?(?:课|单元|周|章|节))/i;
const BOOK_LABEL =
  /^(?:u\d+|\d[ab]|unit \w+|.年级(?:[上下]册?)?|(?:识字|语文园地) ?[\d一二三四五六七八]+)$/i;
const WORD_CLASS = /^(?:noun|verb|adjective|adverb|[名动代数量介连副]词|形容词)$/i;
const TITLE_PATTERN = /^Part [A-D]\b|年级[上下]|[上下]册|[:：]$/;

/** Replaces bracketed text with the same number of `_`, so that indexes stay valid. */
export function maskBrackets(text: string): string {
  return text.replace(BRACKETED_TEXT, (match) => '_'.repeat(match.length));
}

export function removePartsOfSpeech(text: string): string {
  return text.replace(PARTS_OF_SPEECH, '');
}

export function isChinese(cell: string): boolean {
  return hasHanCharacter(maskBrackets(cell));
}

export function isLatin(cell: string): boolean {
  return hasLatinLetter(cell) && !isChinese(cell);
}

/** Bracketed text and a part of speech do not count: `n. 苹果` has one script. */
export function hasMixedScripts(cell: string): boolean {
  return isChinese(cell) && hasLatinLetter(removePartsOfSpeech(maskBrackets(cell)));
}

/** Phonetics or a part of speech: never the cue or the answer of an English card. */
export function isAnnotation(cell: string): boolean {
  const isPartOfSpeech = cell.replace(TRAILING_PARTS_OF_SPEECH, '') === '';
  return (
    isPartOfSpeech || DELIMITED_PHONETICS.test(cell) || (IPA_SYMBOL.test(cell) && isLatin(cell))
  );
}

/** A whole cell that classifies its row, such as `Unit 3`, `第三课` or `名词`. */
export function isLabel(cell: string): boolean {
  return LESSON_LABEL.exec(cell)?.[0] === cell || BOOK_LABEL.test(cell) || WORD_CLASS.test(cell);
}

/** A line such as `Unit 3 单词` or `第三课 听写`. */
export function isTitle(line: string): boolean {
  return LESSON_LABEL.test(line) || TITLE_PATTERN.test(line);
}
