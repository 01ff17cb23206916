import type { Transaction } from './database';

/** The columns of each table that are fields of its record, and so part of a backup. */
export const RECORD_COLUMNS = {
  StudyList: ['id', 'name', 'createdAt', 'updatedAt'],
  Card: [
    'id',
    'listId',
    'type',
    'cue',
    'answer',
    'note',
    'color',
    'createdAt',
    'updatedAt',
    'lastReviewedAt',
    'reviewCount',
    'redCount',
  ],
  Session: ['id', 'startedAt', 'endedAt', 'listIds', 'listNameSnapshots', 'plannedSize', 'status'],
  SessionItem: [
    'id',
    'sessionId',
    'cardId',
    'order',
    'cueSnapshot',
    'answerSnapshot',
    'fromColor',
    'toColor',
    'ratedAt',
  ],
} as const;

const KEY_COLUMNS = {
  StudyList: ['nameKey'],
  Card: ['duplicateKey', 'searchKey'],
  Session: [],
  SessionItem: [],
} as const;

export type TableName = keyof typeof RECORD_COLUMNS;

type ColumnName<Table extends TableName> =
  (typeof RECORD_COLUMNS)[Table][number] | (typeof KEY_COLUMNS)[Table][number];

export function buildColumnList(table: TableName): string {
  return RECORD_COLUMNS[table].map((column) => `${table}."${column}"`).join(', ');
}

/** Inserts `rows` in order with one statement, because each statement costs three native calls. */
export async function insertRows<Table extends TableName>(
  transaction: Transaction,
  table: Table,
  rows: Record<ColumnName<Table>, unknown>[],
): Promise<void> {
  const columns: ColumnName<Table>[] = [...RECORD_COLUMNS[table], ...KEY_COLUMNS[table]];
  await transaction.runStatement(
    `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}
