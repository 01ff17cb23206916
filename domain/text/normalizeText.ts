// Zero-width spaces, direction marks, soft hyphens, byte order marks and unpaired surrogates.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\p{Cs}]/gu;
// SQLite bindings end a string at NUL, so no control character is stored.
const WHITESPACE_OR_CONTROL_RUN = /[\s\p{Cc}]+/gu;

export function normalizeUnicode(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC');
}

/** Returns `text` in its stored form: NFC, trimmed, with single spaces. */
export function normalizeText(text: string): string {
  return normalizeUnicode(text).replace(WHITESPACE_OR_CONTROL_RUN, ' ').trim();
}

/** Folds case, width, and the variants of `'`, `a` and `g` that textbooks print in Pinyin. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('ɑ', 'a')
    .replaceAll('ɡ', 'g')
    .normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
