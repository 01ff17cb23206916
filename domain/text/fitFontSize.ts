import { hasHanCharacter } from './script';

export interface Size {
  width: number;
  height: number;
}

interface FontSizeRange {
  minFontSize: number;
  maxFontSize: number;
}

/** Andika's own line height in ems. A smaller one clips the stacked marks of `ǚ`. */
export const CARD_LINE_HEIGHT = 1.61;

function estimateCharacterWidth(character: string): number {
  if (hasHanCharacter(character) || /[MW\u3000-\u303F\uFF00-\uFFEF]/.test(character)) return 1;
  if (/[mwA-Z]/.test(character)) return 0.82;
  return /[ijlt'.,]/.test(character) ? 0.36 : 0.58;
}

/** Returns an upper estimate of the width of `text` in ems of the card font. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
}

function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (wordWidth > lineWidth) return Infinity;
    usedWidth += wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth = wordWidth;
    }
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `area` without a break inside a word. */
export function fitFontSize(text: string, area: Size, range: FontSizeRange): number {
  // Chinese has no spaces, so up to six Han characters count as one word.
  const words = text.match(/\p{Script=Han}{1,6}|[^\s\p{Script=Han}]+\s?/gu) ?? [];
  const wordWidths = words.map(estimateTextWidth);
  for (let fontSize = range.maxFontSize; fontSize > range.minFontSize; fontSize -= 2) {
    const lineCount = countLines(wordWidths, area.width / fontSize);
    if (lineCount * fontSize * CARD_LINE_HEIGHT <= area.height) return fontSize;
  }
  return range.minFontSize;
}
