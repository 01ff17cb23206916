import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabase } from '@/contexts/DatabaseContext';
import type { Reader } from '@/db/database';
import type { Page } from '@/db/sql';

/** The key prefix of all stored data. Every write invalidates it. */
export const STORED_DATA_KEY = 'storedData';

/** For data that a form copies into its initial state, and for keys that change as the user types. */
export const UNCACHED = { gcTime: 0 };

const PAGE_SIZE = 30;

/** A hidden screen unsubscribes: it reads again when it regains focus, not after each write. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (reader: Reader) => Promise<Data>,
  options: { enabled?: boolean; gcTime?: number } = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: () => database.runQuery(readData),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...options,
  });
}

export interface PagedQuery<Item> {
  /** Undefined until the first page is loaded, and after a read error. */
  items: Item[] | undefined;
  isError: boolean;
  loadNextPage: () => void;
  refetch: () => unknown;
}

export function usePagedQuery<Item>(
  key: QueryKey,
  readPage: (reader: Reader, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
  const database = useDatabase();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [STORED_DATA_KEY, ...key],
    queryFn: ({ pageParam: offset }) =>
      database.runQuery((reader) => readPage(reader, { limit: PAGE_SIZE, offset })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const items = useMemo(() => (isError ? undefined : data?.pages.flat()), [data, isError]);

  function loadNextPage(): void {
    // Cancelling a refetch would leave the earlier pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { items, isError, loadNextPage, refetch };
}
