import type { Card, CardContent, CardType, NewCardDefaults } from '@/domain/card/card';
import { getDuplicateKey } from '@/domain/card/cardKeys';

import type { Reader } from './database';
import { JSON_VALUES, selectValues } from './sql';

/** A card in a form. `id` is null until it is saved, and `listId` until a list exists. */
export interface CardDraft extends Omit<CardContent, 'note'> {
  id: string | null;
  listId: string | null;
}

export async function hasDuplicate(reader: Reader, draft: CardDraft): Promise<boolean> {
  const rows = await reader.selectRows(
    'SELECT 1 FROM Card WHERE listId = ? AND duplicateKey = ? AND id IS NOT ? LIMIT 1',
    [draft.listId, getDuplicateKey(draft), draft.id],
  );
  return rows.length > 0;
}

/** Returns up to three other answers that the list has for the cue of `draft`. */
export function findOtherAnswers(reader: Reader, draft: CardDraft): Promise<string[]> {
  const keyPrefix = getDuplicateKey({ ...draft, answer: '' });
  return selectValues(
    reader,
    `SELECT DISTINCT answer AS value FROM Card
     WHERE listId = ? AND duplicateKey BETWEEN ? AND ? AND duplicateKey <> ? AND id IS NOT ?
     LIMIT 3`,
    [draft.listId, keyPrefix, `${keyPrefix}\u{10FFFF}`, getDuplicateKey(draft), draft.id],
  );
}

/** Maps each of `answers` to the cue of the newest Chinese card with that answer, in any list. */
export async function findCuesByAnswer(
  reader: Reader,
  answers: string[],
): Promise<Map<string, string>> {
  const rows = await reader.selectRows<Pick<Card, 'cue' | 'answer'>>(
    `SELECT cue, answer FROM Card WHERE type = 'zh' AND answer IN ${JSON_VALUES} ORDER BY rowid`,
    [JSON.stringify(answers)],
  );
  return new Map(rows.map(({ cue, answer }) => [answer, cue]));
}

/** Returns the newest list of the scope `listIds`, and the type of that list's newest card. */
export async function getNewCardDefaults(
  reader: Reader,
  listIds: string[],
): Promise<NewCardDefaults> {
  const [row] = await reader.selectRows<{ listId: string; type: CardType | null }>(
    `SELECT list.id AS listId,
       (SELECT type FROM Card WHERE rowid = (SELECT max(rowid) FROM Card WHERE listId = list.id)) AS type
     FROM (
       SELECT id FROM StudyList WHERE ? OR id IN ${JSON_VALUES}
       ORDER BY createdAt DESC, rowid DESC LIMIT 1
     ) AS list`,
    [Number(listIds.length === 0), JSON.stringify(listIds)],
  );
  return { listId: row?.listId ?? null, type: row?.type ?? 'zh' };
}
