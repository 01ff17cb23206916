import type { Size } from '@/domain/text/fitFontSize';

/** The height of the Pinyin over a cell, relative to the cell size. */
export const SYLLABLE_HEIGHT_RATIO = 0.42;
/** The minimum touch target. A longer answer scrolls. */
const MIN_CELL_SIZE = 44;
const MAX_CELL_SIZE = 200;
/** A word of up to this many characters is never wrapped. */
const MAX_UNWRAPPED_COUNT = 3;
/** The cells of a longer answer adjoin, as in an exercise book, so that more of them fit. */
const MAX_SPACED_COUNT = 12;

export interface GridLayout {
  columnCount: number;
  cellSize: number;
  gap: number;
}

/** Returns the layout with the largest cells that fits `cellCount` cells into `area`. */
export function getGridLayout(cellCount: number, area: Size): GridLayout {
  const gap = cellCount > MAX_SPACED_COUNT ? 0 : 6;
  const maxColumnCount = Math.floor((area.width + gap) / (MIN_CELL_SIZE + gap));
  const minColumnCount = cellCount > MAX_UNWRAPPED_COUNT ? 2 : cellCount;

  let bestLayout = { columnCount: Math.max(maxColumnCount, 1), cellSize: MIN_CELL_SIZE, gap };
  for (let columnCount = minColumnCount; columnCount <= maxColumnCount; columnCount += 1) {
    const rowHeight = area.height / Math.ceil(cellCount / columnCount) - gap;
    const columnWidth = (area.width + gap) / columnCount - gap;
    const cellSize = Math.floor(
      Math.min(columnWidth, rowHeight / (1 + SYLLABLE_HEIGHT_RATIO), MAX_CELL_SIZE),
    );
    if (cellSize > bestLayout.cellSize) bestLayout = { columnCount, cellSize, gap };
  }
  return bestLayout;
}
