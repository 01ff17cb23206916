import { hasDuplicate } from '@/db/cardLookupRepository';
import {
  addCards,
  deleteCards,
  moveCardsToColor,
  moveCardsToList,
  updateCard,
} from '@/db/cardRepository';
import type { CardContent } from '@/domain/card/card';
import type { CardColor } from '@/domain/card/color';

import { type Action, useTransaction } from './useAction';

export interface SaveRequest {
  /** Null adds a new card. */
  id: string | null;
  listId: string;
  content: CardContent;
  allowsDuplicate: boolean;
}

export function useSaveCard(): Action<SaveRequest, 'saved' | 'duplicate'> {
  return useTransaction(
    async (transaction, { id, listId, content, allowsDuplicate }: SaveRequest) => {
      if (!allowsDuplicate && (await hasDuplicate(transaction, { ...content, id, listId }))) {
        return 'duplicate';
      }
      await (id === null
        ? addCards(transaction, listId, [content])
        : updateCard(transaction, { ...content, id, listId }));
      return 'saved';
    },
  );
}

export function useMoveCardsToColor(cardIds: string[]): Action<CardColor> {
  return useTransaction((transaction, color: CardColor) =>
    moveCardsToColor(transaction, cardIds, color),
  );
}

export function useMoveCardsToList(cardIds: string[]): Action<string, { duplicateCount: number }> {
  return useTransaction((transaction, listId: string) =>
    moveCardsToList(transaction, cardIds, listId),
  );
}

export function useDeleteCards(): Action<string[]> {
  return useTransaction(deleteCards);
}
