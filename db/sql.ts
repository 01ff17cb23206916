import type { SqlParameter } from '@/adapters/adapters';
import { CARD_COLORS } from '@/domain/card/color';

import type { Reader } from './database';

/** The right side of `IN` for one parameter that holds a JSON array of any length. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** Returns result columns `red`, `yellow` and `green` that count the rows by `column`. */
export function buildColorCounts(column: string): string {
  return CARD_COLORS.map(
    (color) => `count(*) FILTER (WHERE ${column} = '${color}') AS ${color}`,
  ).join(', ');
}

/** Returns the first row of a query that always has one. */
export async function selectRow<Row>(
  reader: Reader,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<Row> {
  const [row] = await reader.selectRows<Row>(sql, parameters);
  if (row === undefined) throw new Error(`No row for parameters=[${parameters.join()}]: ${sql}`);
  return row;
}

/** Returns the `value` column of `sql`, transferred as one JSON array instead of row objects. */
export async function selectValues(
  reader: Reader,
  sql: string,
  parameters: SqlParameter[] = [],
): Promise<string[]> {
  const { json } = await selectRow<{ json: string }>(
    reader,
    `SELECT json_group_array(value) AS json FROM (${sql})`,
    parameters,
  );
  return JSON.parse(json) as string[];
}

export interface Page {
  limit: number;
  offset: number;
}
