import type { SqlParameter } from '@/adapters/adapters';
import type { Card, CardFilter, CardSort, CardType, ListedCard } from '@/domain/card/card';
import { getSearchTerm } from '@/domain/card/cardKeys';
import { CARD_COLORS, type ColorCounts } from '@/domain/card/color';
import type { RoundRequest } from '@/domain/round/round';

import type { Reader } from './database';
import { JSON_VALUES, type Page, selectRow, selectValues } from './sql';
import { buildColumnList } from './tables';

const CARD_COLUMNS = buildColumnList('Card');

const ORDER_BY_SORT: Record<CardSort, string> = {
  newest: 'createdAt DESC, rowid DESC',
  mostMissed: 'redCount DESC, rowid DESC',
  leastRecentlyReviewed: 'lastReviewedAt, rowid',
};

/** The table and WHERE clause of a query. */
interface Source {
  sql: string;
  parameters: SqlParameter[];
}

function buildSource({ listIds, color, searchText = '', isMissed }: CardFilter): Source {
  const terms: string[] = [];
  const parameters: SqlParameter[] = [];
  function addTerm(sql: string, ...termParameters: SqlParameter[]): void {
    terms.push(sql);
    parameters.push(...termParameters);
  }

  // With an equality, SQLite reads a single list in index order and sorts nothing.
  if (listIds.length === 1) addTerm('listId = ?', ...listIds);
  if (listIds.length > 1) addTerm(`listId IN ${JSON_VALUES}`, JSON.stringify(listIds));
  if (color !== undefined) addTerm('color = ?', color);
  if (isMissed) addTerm('redCount > 0');
  const searchTerm = getSearchTerm(searchText);
  // Unlike LIKE, instr has no wildcard characters.
  if (searchTerm !== '') addTerm('instr(searchKey, ?)', searchTerm);

  // For several lists, SQLite would avoid a small sort by scanning the cards of all lists.
  const table = listIds.length > 1 ? 'Card INDEXED BY CardByListReviewTime' : 'Card';
  return { sql: `${table} WHERE ${terms.join(' AND ') || 'TRUE'}`, parameters };
}

export function getCardPage(
  reader: Reader,
  filter: CardFilter,
  sort: CardSort,
  { limit, offset }: Page,
): Promise<ListedCard[]> {
  const { sql, parameters } = buildSource(filter);
  return reader.selectRows(
    `SELECT ${CARD_COLUMNS}, (SELECT name FROM StudyList WHERE id = listId) AS listName
     FROM ${sql} ORDER BY ${ORDER_BY_SORT[sort]} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export function getCardIds(reader: Reader, filter: CardFilter, sort: CardSort): Promise<string[]> {
  const { sql, parameters } = buildSource(filter);
  return selectValues(
    reader,
    `SELECT id AS value FROM ${sql} ORDER BY ${ORDER_BY_SORT[sort]}`,
    parameters,
  );
}

export function countCards(
  reader: Reader,
  filter: Omit<CardFilter, 'color'>,
): Promise<ColorCounts> {
  const { sql, parameters } = buildSource(filter);
  const columns = CARD_COLORS.map(
    (color) => `(SELECT count(*) FROM ${sql} AND color = '${color}') AS ${color}`,
  );
  return selectRow(
    reader,
    `SELECT ${columns.join(', ')}`,
    CARD_COLORS.flatMap(() => parameters),
  );
}

/** Returns the cards that still exist, in the order of `cardIds`. */
export function getCardsByIds(reader: Reader, cardIds: string[]): Promise<Card[]> {
  return reader.selectRows(
    `SELECT ${CARD_COLUMNS} FROM json_each(?) JOIN Card ON Card.id = value ORDER BY key`,
    [JSON.stringify(cardIds)],
  );
}

export function getListCards(reader: Reader, listId: string, type: CardType): Promise<Card[]> {
  return reader.selectRows(
    `SELECT ${CARD_COLUMNS} FROM Card WHERE listId = ? AND type = ? ORDER BY rowid`,
    [listId, type],
  );
}

export async function getListCardTypes(reader: Reader, listId: string): Promise<CardType[]> {
  const rows = await reader.selectRows<{ type: CardType }>(
    'SELECT DISTINCT type FROM Card WHERE listId = ? ORDER BY type DESC',
    [listId],
  );
  return rows.map(({ type }) => type);
}

/** Selects Red before Yellow, then never reviewed, then oldest review, then insertion order. */
export function selectDueCards(reader: Reader, { listIds, size }: RoundRequest): Promise<Card[]> {
  const { sql, parameters } = buildSource({ listIds });
  // 'red' sorts before 'yellow', and NULL before any timestamp.
  return reader.selectRows(
    `SELECT ${CARD_COLUMNS} FROM ${sql} AND color IN ('red', 'yellow')
     ORDER BY color, lastReviewedAt, rowid LIMIT ?`,
    [...parameters, size],
  );
}
