import type { UseQueryResult } from '@tanstack/react-query';

import { getListCardTypes } from '@/db/cardQueryRepository';
import { createList, deleteList, getListSummaries, renameList } from '@/db/listRepository';
import type { CardType } from '@/domain/card/card';
import type { ListSummary } from '@/domain/list/list';
import { type ShareRequest, shareWordList } from '@/services/wordListService';

import { type Action, useAction, useServiceContext, useTransaction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLists(): UseQueryResult<ListSummary[]> {
  return useDatabaseQuery(['lists'], getListSummaries);
}

export function useListCardTypes(listId: string): UseQueryResult<CardType[]> {
  return useDatabaseQuery(['listCardTypes', listId], (reader) => getListCardTypes(reader, listId));
}

export function useCreateList(): Action<string, string> {
  return useTransaction(createList);
}

export function useRenameList(listId: string): Action<string> {
  return useTransaction((transaction, name: string) => renameList(transaction, listId, name));
}

export function useDeleteList(): Action<string> {
  return useTransaction(deleteList);
}

export function useShareList(): Action<ShareRequest> {
  const context = useServiceContext();
  return useAction((request: ShareRequest) => shareWordList(context, request), 'share');
}
