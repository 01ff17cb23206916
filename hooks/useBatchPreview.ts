import { useDeferredValue, useMemo } from 'react';

import type { BatchRow } from '@/domain/batch/batchRow';
import { insertSeparators } from '@/domain/batch/insertSeparators';
import { markDuplicates } from '@/domain/batch/markDuplicates';
import { BatchLimitError, parseBatch } from '@/domain/batch/parseBatch';
import type { CardType } from '@/domain/card/card';

import { useStoredKeys } from './useBatch';

interface ParsedText {
  rows: BatchRow[];
  canAddSeparators: boolean;
  limitError: BatchLimitError | null;
}

export interface BatchPreview extends ParsedText {
  /** False while the preview is still that of an earlier text. */
  isCurrent: boolean;
}

function parseText(text: string, type: CardType): ParsedText {
  try {
    const rows = parseBatch(text, type);
    const hasInvalidRow = rows.some((row) => row.status === 'invalid');
    return {
      rows,
      canAddSeparators: hasInvalidRow && insertSeparators(text) !== text,
      limitError: null,
    };
  } catch (error) {
    if (!(error instanceof BatchLimitError)) throw error;
    return { rows: [], canAddSeparators: false, limitError: error };
  }
}

/** Parses `text` in a deferred render, so that typing is never blocked. */
export function useBatchPreview(text: string, type: CardType, listId: string | null): BatchPreview {
  const deferredText = useDeferredValue(text);
  const parsedText = useMemo(() => parseText(deferredText, type), [deferredText, type]);
  const { data: storedKeys } = useStoredKeys(listId, type, parsedText.rows, deferredText);
  const rows = useMemo(
    () => markDuplicates(parsedText.rows, type, new Set(storedKeys)),
    [parsedText, type, storedKeys],
  );
  return { ...parsedText, rows, isCurrent: deferredText === text };
}
