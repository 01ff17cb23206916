import type { DayActivity, DayInterval } from '@/domain/history/activity';
import type { Rating, SessionDetail, SessionItem, SessionSummary } from '@/domain/round/session';

import type { Reader, Transaction } from './database';
import { buildColorCounts, type Page, selectRow } from './sql';
import { buildColumnList } from './tables';

const RECENT_RATING_LIMIT = 10;

type SummaryRow = Omit<SessionSummary, 'listNames'> & { listNames: string };

const LIST_NAMES = `
  SELECT json_group_array(coalesce(
    listNameSnapshots ->> listId.key,
    (SELECT name FROM StudyList WHERE id = listId.value)
  ))
  FROM json_each(listIds) AS listId`;

/** `sessionClause` selects the sessions before they are joined with their items. */
async function selectSummaries(
  reader: Reader,
  sessionClause: string,
  parameters: (string | number)[],
): Promise<SessionSummary[]> {
  const rows = await reader.selectRows<SummaryRow>(
    `SELECT selected.id, startedAt, endedAt, plannedSize, status, (${LIST_NAMES}) AS listNames,
       ${buildColorCounts('toColor')}
     FROM (SELECT rowid AS position, * FROM Session ${sessionClause}) AS selected
     LEFT JOIN SessionItem ON sessionId = selected.id
     GROUP BY position
     ORDER BY startedAt DESC, position DESC`,
    parameters,
  );
  return rows.map((row) => ({ ...row, listNames: JSON.parse(row.listNames) as (string | null)[] }));
}

/** Returns ended sessions, newest first. */
export function getSessionPage(reader: Reader, { limit, offset }: Page): Promise<SessionSummary[]> {
  return selectSummaries(
    reader,
    `WHERE status <> 'in_progress' ORDER BY startedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export async function getSessionDetail(
  reader: Reader,
  sessionId: string,
): Promise<SessionDetail | null> {
  const [summary] = await selectSummaries(reader, 'WHERE id = ?', [sessionId]);
  if (summary === undefined) return null;
  const items = await reader.selectRows<SessionItem>(
    `SELECT ${buildColumnList('SessionItem')} FROM SessionItem WHERE sessionId = ? ORDER BY "order"`,
    [sessionId],
  );
  return { ...summary, items };
}

export async function deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM Session WHERE id = ?', [sessionId]);
}

export function getActivity(reader: Reader, intervals: DayInterval[]): Promise<DayActivity[]> {
  return reader.selectRows(
    `SELECT day.value ->> 'startsAt' AS startsAt, ${buildColorCounts('toColor')}
     FROM json_each(?) AS day
     LEFT JOIN SessionItem
       ON ratedAt >= day.value ->> 'startsAt' AND ratedAt < day.value ->> 'endsAt'
     GROUP BY day.key
     ORDER BY day.key`,
    [JSON.stringify(intervals)],
  );
}

/** Counts the sessions that started in `interval` and have at least one rating. */
export async function countRatedSessions(reader: Reader, interval: DayInterval): Promise<number> {
  const { sessionCount } = await selectRow<{ sessionCount: number }>(
    reader,
    `SELECT count(*) AS sessionCount FROM Session
     WHERE startedAt >= ? AND startedAt < ?
       AND EXISTS (SELECT 1 FROM SessionItem WHERE sessionId = Session.id AND toColor IS NOT NULL)`,
    [interval.startsAt, interval.endsAt],
  );
  return sessionCount;
}

/** Returns a card's last ten ratings, newest first. */
export function getRecentRatings(reader: Reader, cardId: string): Promise<Rating[]> {
  return reader.selectRows(
    `SELECT id, toColor, ratedAt FROM SessionItem
     WHERE cardId = ? AND toColor IS NOT NULL AND ratedAt IS NOT NULL
     ORDER BY ratedAt DESC, rowid DESC LIMIT ?`,
    [cardId, RECENT_RATING_LIMIT],
  );
}
