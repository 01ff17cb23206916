import { type BatchRow, filterRows } from '@/domain/batch/batchRow';
import { markDuplicates } from '@/domain/batch/markDuplicates';
import type { CardContent, CardType } from '@/domain/card/card';
import { getDuplicateKey } from '@/domain/card/cardKeys';

import { addCards } from './cardRepository';
import type { Reader, Transaction } from './database';
import { JSON_VALUES, selectValues } from './sql';

export interface Batch {
  listId: string;
  type: CardType;
  rows: BatchRow[];
}

function getValidContents(rows: BatchRow[], type: CardType): CardContent[] {
  return filterRows(rows, 'valid').map(({ cue, answer, note }) => ({ type, cue, answer, note }));
}

/** Returns the duplicate keys of the valid rows that the list already has. */
export function findStoredKeys(reader: Reader, { listId, type, rows }: Batch): Promise<string[]> {
  return selectValues(
    reader,
    `SELECT duplicateKey AS value FROM Card WHERE listId = ? AND duplicateKey IN ${JSON_VALUES}`,
    [listId, JSON.stringify(getValidContents(rows, type).map(getDuplicateKey))],
  );
}

/** Adds the valid rows that are not duplicates. Resolves with all rows, duplicates marked. */
export async function importBatch(transaction: Transaction, batch: Batch): Promise<BatchRow[]> {
  const storedKeys = new Set(await findStoredKeys(transaction, batch));
  const rows = markDuplicates(batch.rows, batch.type, storedKeys);
  await addCards(transaction, batch.listId, getValidContents(rows, batch.type));
  return rows;
}
