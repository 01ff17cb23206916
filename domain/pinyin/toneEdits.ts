import { needsApostrophe, splitSyllables } from './syllables';
import { applyTone, MARKED_TONES, restoreUmlaut } from './toneMarks';

export interface TextEdit {
  /** The letters that the edit inserts. */
  label: string;
  text: string;
  cursorIndex: number;
}

interface SyllableMatch {
  syllable: string;
  startIndex: number;
  isWordStart: boolean;
}

/** Finds the last syllable that starts before `cursorIndex`. */
function findSyllable(text: string, cursorIndex: number): SyllableMatch | null {
  const words = Array.from(text.matchAll(/\p{Script=Latin}+/gu));
  const word = words.filter(({ index }) => index < cursorIndex).at(-1);
  if (word === undefined) return null;

  let match: SyllableMatch | null = null;
  let startIndex = word.index;
  for (const syllable of splitSyllables(word[0]) ?? []) {
    if (startIndex >= cursorIndex) break;
    match = { syllable, startIndex, isWordStart: startIndex === word.index };
    startIndex += syllable.length;
  }
  return match;
}

/** Returns one edit for each tone of the syllable at the cursor, or none without a syllable. */
export function getToneEdits(text: string, cursorIndex: number): TextEdit[] {
  const match = findSyllable(text, Math.max(cursorIndex, 1));
  if (match === null) return [];

  const { syllable, startIndex, isWordStart } = match;
  const apostrophe = !isWordStart && needsApostrophe(syllable) ? "'" : '';
  const prefix = text.slice(0, startIndex) + apostrophe;
  const suffix = text.slice(startIndex + syllable.length).replace(/^[0-5]/, '');
  return MARKED_TONES.map((tone) => {
    const label = applyTone(restoreUmlaut(syllable), tone);
    const editedText = prefix + label + suffix;
    return { label, text: editedText, cursorIndex: cursorIndex + editedText.length - text.length };
  });
}

export function getUmlautEdit(text: string, cursorIndex: number): TextEdit {
  return {
    label: 'ü',
    text: `${text.slice(0, cursorIndex)}ü${text.slice(cursorIndex)}`,
    cursorIndex: cursorIndex + 1,
  };
}
