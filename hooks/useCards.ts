import type { UseQueryResult } from '@tanstack/react-query';

import { type CardDraft, findOtherAnswers, getNewCardDefaults } from '@/db/cardLookupRepository';
import { countCards, getCardIds, getCardPage, getCardsByIds } from '@/db/cardQueryRepository';
import { getRecentRatings } from '@/db/historyRepository';
import type { Card, CardFilter, CardSort, ListedCard, NewCardDefaults } from '@/domain/card/card';
import type { ColorCounts } from '@/domain/card/color';
import type { Rating } from '@/domain/round/session';

import { type Action, useAction, useServiceContext } from './useAction';
import { type PagedQuery, UNCACHED, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useCardPages(filter: CardFilter, sort: CardSort): PagedQuery<ListedCard> {
  return usePagedQuery(['cardPages', filter, sort], (reader, page) =>
    getCardPage(reader, filter, sort, page),
  );
}

/** Returns the number of matches in each color, or undefined without a search. */
export function useSearchCounts(listIds: string[], searchText: string): ColorCounts | undefined {
  const isSearching = searchText !== '';
  const { data } = useDatabaseQuery(
    ['searchCounts', listIds, searchText],
    (reader) => countCards(reader, { listIds, searchText }),
    { enabled: isSearching },
  );
  return isSearching ? data : undefined;
}

export function useLoadCardIds(sort: CardSort): Action<CardFilter, string[]> {
  const { database } = useServiceContext();
  return useAction(
    (filter: CardFilter) => database.runQuery((reader) => getCardIds(reader, filter, sort)),
    'readTitle',
  );
}

export function useMostMissedCards(listIds: string[], limit: number): UseQueryResult<ListedCard[]> {
  return useDatabaseQuery(['mostMissed', listIds, limit], (reader) =>
    getCardPage(reader, { listIds, isMissed: true }, 'mostMissed', { limit, offset: 0 }),
  );
}

export interface CardDetail {
  card: Card;
  ratings: Rating[];
}

/** The data is null after the card is deleted. */
export function useCardDetail(cardId: string): UseQueryResult<CardDetail | null> {
  return useDatabaseQuery(
    ['cardDetail', cardId],
    async (reader) => {
      const [card] = await getCardsByIds(reader, [cardId]);
      return card ? { card, ratings: await getRecentRatings(reader, cardId) } : null;
    },
    UNCACHED,
  );
}

export function useNewCardDefaults(listIds: string[]): UseQueryResult<NewCardDefaults> {
  return useDatabaseQuery(
    ['newCardDefaults', listIds],
    (reader) => getNewCardDefaults(reader, listIds),
    UNCACHED,
  );
}

export function useOtherAnswers(draft: CardDraft): UseQueryResult<string[]> {
  return useDatabaseQuery(
    ['otherAnswers', draft],
    (reader) => findOtherAnswers(reader, draft),
    UNCACHED,
  );
}
