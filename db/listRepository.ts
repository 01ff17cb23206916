import { CARD_COLORS } from '@/domain/card/color';
import type { ListSummary, StudyList } from '@/domain/list/list';
import { getListNameKey } from '@/domain/list/listName';

import type { Reader, Transaction } from './database';
import { pruneScope } from './settingsRepository';
import { insertRows } from './tables';

const COLOR_COUNT_COLUMNS = CARD_COLORS.map(
  (color) =>
    `(SELECT count(*) FROM Card WHERE listId = StudyList.id AND color = '${color}') AS ${color}`,
).join(', ');

/** Returns all lists, newest first. */
export function getListSummaries(reader: Reader): Promise<ListSummary[]> {
  return reader.selectRows(
    `SELECT id, name, ${COLOR_COUNT_COLUMNS} FROM StudyList ORDER BY createdAt DESC, rowid DESC`,
  );
}

export async function insertLists(transaction: Transaction, lists: StudyList[]): Promise<void> {
  const rows = lists.map((list) => ({ ...list, nameKey: getListNameKey(list.name) }));
  await insertRows(transaction, 'StudyList', rows);
}

/** Resolves with the ID of the new list. */
export async function createList(transaction: Transaction, name: string): Promise<string> {
  const { timestamp, generateId } = transaction;
  const id = generateId();
  await insertLists(transaction, [{ id, name, createdAt: timestamp, updatedAt: timestamp }]);
  return id;
}

export async function renameList(
  transaction: Transaction,
  listId: string,
  name: string,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE StudyList SET name = ?, nameKey = ?, updatedAt = ? WHERE id = ?',
    [name, getListNameKey(name), transaction.timestamp, listId],
  );
}

export async function deleteList(transaction: Transaction, listId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM StudyList WHERE id = ?', [listId]);
  await pruneScope(transaction);
}
