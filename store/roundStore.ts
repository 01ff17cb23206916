import { create } from 'zustand';

import type { CardColor } from '@/domain/card/color';
import type { Round } from '@/domain/round/round';

interface RoundState extends Round {
  /** Equals `cards.length` when no card is left. */
  cardIndex: number;
  isRevealed: boolean;
  /** Keyed by card index. */
  ratings: Partial<Record<number, CardColor>>;
  /** The rated card that is still animating off the screen. */
  exitingIndex: number | null;
}

const INITIAL_STATE: RoundState = {
  sessionId: '',
  cards: [],
  cardIndex: 0,
  isRevealed: false,
  ratings: {},
  exitingIndex: null,
};

export const useRoundStore = create<RoundState>(() => INITIAL_STATE);

export function beginRound(round: Round): void {
  useRoundStore.setState({ ...INITIAL_STATE, ...round });
}

export function revealAnswer(): void {
  useRoundStore.setState({ isRevealed: true });
}

/** One update changes the card and hides the answer, so the next answer is never rendered. */
export function advanceRound(
  ratedItemId: string,
  rating: CardColor,
  nextItemId: string | null,
): void {
  useRoundStore.setState(({ cards, cardIndex, ratings }) => {
    // A repeated rating of the previous card was not stored, and changes nothing here either.
    if (cards[cardIndex]?.sessionItemId !== ratedItemId) return {};
    const nextIndex = cards.findIndex((card) => card.sessionItemId === nextItemId);
    return {
      cardIndex: nextIndex < 0 ? cards.length : nextIndex,
      isRevealed: false,
      ratings: { ...ratings, [cardIndex]: rating },
      exitingIndex: cardIndex,
    };
  });
}

export function finishCardExit(): void {
  useRoundStore.setState({ exitingIndex: null });
}
