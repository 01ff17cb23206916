import type { UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/contexts/AdaptersContext';
import { type Batch, findStoredKeys, importBatch } from '@/db/batchRepository';
import { findCuesByAnswer } from '@/db/cardLookupRepository';
import type { BatchRow } from '@/domain/batch/batchRow';
import { WordListFileError } from '@/domain/batch/decodeWordList';
import { BatchLimitError } from '@/domain/batch/limits';
import type { CardType } from '@/domain/card/card';
import { openWordList } from '@/services/wordListService';

import { type Action, useAction, useTransaction } from './useAction';
import { UNCACHED, useDatabaseQuery } from './useDatabaseQuery';

/** `text` is the source of `rows`, and is much cheaper to hash as the query key. */
export function useStoredKeys(
  listId: string | null,
  type: CardType,
  rows: BatchRow[],
  text: string,
): UseQueryResult<string[]> {
  return useDatabaseQuery(
    ['storedKeys', listId, type, text],
    async (reader) => (listId === null ? [] : findStoredKeys(reader, { listId, type, rows })),
    UNCACHED,
  );
}

export function useCuesByAnswer(answers: string[]): UseQueryResult<Map<string, string>> {
  return useDatabaseQuery(
    ['cuesByAnswer', answers],
    (reader) => findCuesByAnswer(reader, answers),
    UNCACHED,
  );
}

export function useImportBatch(): Action<Batch, BatchRow[]> {
  return useTransaction(importBatch);
}

export type WordListResult = string | null | WordListFileError | BatchLimitError;

/** The result is the file's text, null after a cancel, or the reason why the file was refused. */
export function useOpenWordList(): Action<void, WordListResult> {
  const { fileStore } = useAdapters();
  return useAction(async (): Promise<WordListResult> => {
    try {
      return await openWordList(fileStore);
    } catch (error) {
      if (error instanceof WordListFileError || error instanceof BatchLimitError) return error;
      throw error;
    }
  }, 'openFile');
}
