import type { Point } from './strokes';

export const GLYPH_SIZE = 1024;
export const GLYPH_VIEW_BOX = `0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`;

const INSET_RATIO = 0.08;
const INSET = GLYPH_SIZE * INSET_RATIO;

/** Insets a glyph in its grid, and flips the data's upward y axis, whose top edge is at 900. */
export const GLYPH_TRANSFORM = `translate(${INSET},${INSET}) scale(${1 - 2 * INSET_RATIO}) translate(0,900) scale(1,-1)`;

export function getMedianPath(median: Point[]): string {
  return `M${median.map(([x, y]) => `${x} ${y}`).join('L')}`;
}

export function getMedianLength(median: Point[]): number {
  return median.reduce((length, [x, y], index) => {
    const [previousX, previousY] = median[index - 1] ?? [x, y];
    return length + Math.hypot(x - previousX, y - previousY);
  }, 0);
}
