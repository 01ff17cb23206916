/** Combining marks of tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];
const TONE_MARK_PATTERN = /\u0304|\u0301|\u030C|\u0300/g;

export const MARKED_TONES = [1, 2, 3, 4];

/** Returns the lowest tone marked in `text`, or 0 when it has no tone mark. */
export function getTone(text: string): number {
  const decomposedText = text.normalize('NFD');
  return TONE_MARKS.findIndex((mark) => decomposedText.includes(mark)) + 1;
}

export function hasToneMark(text: string): boolean {
  return getTone(text) > 0;
}

export function removeToneMarks(text: string): string {
  return text.normalize('NFD').replace(TONE_MARK_PATTERN, '').normalize('NFC');
}

/** Replaces the keyboard spellings of `ü`: `lv`, `lu:` and `lue`. After j, q, x and y it is `u`. */
export function restoreUmlaut(syllable: string): string {
  return syllable
    .replace(/v|u:|(?<=[lnLN])u(?=e)/, 'ü')
    .replace(/V|U:/, 'Ü')
    .replace(/(?<=[jqxyJQXY])ü/, 'u');
}

/** Marks `syllable` with `tone`. A tone outside 1 to 4 is neutral and has no mark. */
export function applyTone(syllable: string, tone: number): string {
  const mark = TONE_MARKS[tone - 1] ?? '';
  // The mark goes on a or e, else on the o of ou, else on the last vowel, else on the n of ng.
  return removeToneMarks(syllable)
    .replace(/[ae]|o(?=u)|[iouü](?![aeiouü])|^n(?=g$)/i, (letter) => letter + mark)
    .normalize('NFC');
}
