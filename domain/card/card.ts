import type { CardColor } from './color';

export const CARD_TYPES = ['zh', 'en'] as const;
export type CardType = (typeof CARD_TYPES)[number];

export interface CardFields {
  cue: string;
  answer: string;
  note: string | null;
}

export interface CardContent extends CardFields {
  type: CardType;
}

export interface Card extends CardContent {
  id: string;
  listId: string;
  color: CardColor;
  createdAt: string;
  updatedAt: string;
  lastReviewedAt: string | null;
  reviewCount: number;
  redCount: number;
}

export interface ListedCard extends Card {
  listName: string;
}

export const CARD_SORTS = ['newest', 'mostMissed', 'leastRecentlyReviewed'] as const;
export type CardSort = (typeof CARD_SORTS)[number];

export interface CardFilter {
  /** Empty means all lists. */
  listIds: string[];
  color?: CardColor;
  searchText?: string;
  isMissed?: boolean;
}

/** The list and type that a form starts with. `listId` is null when there is no list yet. */
export interface NewCardDefaults {
  listId: string | null;
  type: CardType;
}
