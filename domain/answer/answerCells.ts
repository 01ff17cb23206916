import { getHanCharacters, hasHanCharacter } from '@/domain/text/script';

export interface AnswerCell {
  character: string;
  /** Null when the cue is shown over the whole answer, and for a character that is not Han. */
  syllable: string | null;
}

/** Returns one grid cell for each character, with its syllable when the cue has one for each. */
export function getAnswerCells(cue: string, answer: string): AnswerCell[] {
  const syllables = cue.match(/[\p{L}\p{M}\d'’]+/gu) ?? [];
  const isAligned = !hasHanCharacter(cue) && syllables.length === getHanCharacters(answer).length;
  const remainingSyllables = isAligned ? [...syllables] : [];
  return Array.from(answer.replaceAll(' ', ''), (character) => ({
    character,
    syllable: hasHanCharacter(character) ? (remainingSyllables.shift() ?? null) : null,
  }));
}

export function hasSyllables(cells: AnswerCell[]): boolean {
  return cells.some((cell) => cell.syllable !== null);
}

/** Wraps `cells` so that no row starts with closing punctuation, as in an exercise book. */
export function wrapCells(cells: AnswerCell[], columnCount: number): AnswerCell[][] {
  const rows: AnswerCell[][] = [];
  for (const cell of cells) {
    const row = rows.at(-1);
    if (row !== undefined && row.length < columnCount) {
      row.push(cell);
    } else {
      const isClosingPunctuation = /[，。、；：？！”’）》,.;:?!)]/.test(cell.character);
      const carriedCells = isClosingPunctuation && row && row.length > 1 ? row.splice(-1) : [];
      rows.push([...carriedCells, cell]);
    }
  }
  return rows;
}
