import type { CardType } from '@/domain/card/card';
import { getDuplicateKey } from '@/domain/card/cardKeys';

import type { BatchRow } from './batchRow';

/** Marks each valid row whose key is in `storedKeys` or on an earlier line. */
export function markDuplicates(
  rows: BatchRow[],
  type: CardType,
  storedKeys: ReadonlySet<string>,
): BatchRow[] {
  const lineNumbersByKey = new Map<string, number>();
  return rows.map((row) => {
    if (row.status !== 'valid') return row;
    const key = getDuplicateKey({ type, cue: row.cue, answer: row.answer });
    if (storedKeys.has(key) || lineNumbersByKey.has(key)) {
      return { ...row, status: 'duplicate', originalLineNumber: lineNumbersByKey.get(key) ?? null };
    }
    lineNumbersByKey.set(key, row.lineNumber);
    return row;
  });
}
