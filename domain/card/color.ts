export const CARD_COLORS = ['red', 'yellow', 'green'] as const;
export type CardColor = (typeof CARD_COLORS)[number];

/** The colors that a round draws from, in order of priority. */
export const DUE_COLORS = ['red', 'yellow'] as const;

export type ColorCounts = Record<CardColor, number>;

export const ZERO_COUNTS: Readonly<ColorCounts> = { red: 0, yellow: 0, green: 0 };

export function getTotalCount(counts: ColorCounts): number {
  return counts.red + counts.yellow + counts.green;
}

export function getDueCount(counts: ColorCounts): number {
  return counts.red + counts.yellow;
}

export function addCounts(left: ColorCounts, right: ColorCounts): ColorCounts {
  return {
    red: left.red + right.red,
    yellow: left.yellow + right.yellow,
    green: left.green + right.green,
  };
}

/** Returns the first color that has cards, or Red when none has. */
export function findFirstColor(counts: ColorCounts): CardColor {
  return CARD_COLORS.find((color) => counts[color] > 0) ?? 'red';
}
