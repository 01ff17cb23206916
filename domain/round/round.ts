import type { CardContent } from '@/domain/card/card';
import type { ColorCounts } from '@/domain/card/color';

export interface RoundRequest {
  /** Empty means all lists. */
  listIds: string[];
  size: number;
}

export interface RoundCard extends CardContent {
  sessionItemId: string;
}

export interface Round {
  sessionId: string;
  cards: RoundCard[];
}

export interface RoundPlan {
  drawn: ColorCounts;
  remaining: ColorCounts;
}

/** Predicts how many cards of each color a round of `size` draws from `counts`. */
export function planRound(counts: ColorCounts, size: number): RoundPlan {
  const red = Math.min(counts.red, size);
  const yellow = Math.min(counts.yellow, size - red);
  return {
    drawn: { red, yellow, green: 0 },
    remaining: { red: counts.red - red, yellow: counts.yellow - yellow, green: 0 },
  };
}

export function shuffleItems<Item>(items: Item[], getRandomNumber: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandomNumber() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
