import type { CardColor } from '@/domain/card/color';
import { type Round, type RoundRequest, shuffleItems } from '@/domain/round/round';
import type { Session, SessionItem } from '@/domain/round/session';

import { selectDueCards } from './cardQueryRepository';
import type { Transaction } from './database';
import { JSON_VALUES } from './sql';
import { insertRows } from './tables';

/** Draws the cards and stores the session. Resolves with null when no card is Red or Yellow. */
export async function startSession(
  transaction: Transaction,
  request: RoundRequest,
): Promise<Round | null> {
  const { timestamp, generateId, getRandomNumber } = transaction;
  const dueCards = await selectDueCards(transaction, request);
  if (dueCards.length === 0) return null;

  const lists = await transaction.selectRows<{ id: string; name: string }>(
    `SELECT id, name FROM StudyList WHERE id IN ${JSON_VALUES} ORDER BY createdAt DESC, rowid DESC`,
    [JSON.stringify(dueCards.map((card) => card.listId))],
  );
  const session: Session = {
    id: generateId(),
    startedAt: timestamp,
    endedAt: null,
    listIds: lists.map((list) => list.id),
    listNameSnapshots: lists.map((list) => list.name),
    plannedSize: dueCards.length,
    status: 'in_progress',
  };
  const cards = shuffleItems(dueCards, getRandomNumber).map((card) => ({
    ...card,
    sessionItemId: generateId(),
  }));
  const items = cards.map((card, order): SessionItem => ({
    id: card.sessionItemId,
    sessionId: session.id,
    cardId: card.id,
    order,
    cueSnapshot: card.cue,
    answerSnapshot: card.answer,
    fromColor: card.color,
    toColor: null,
    ratedAt: null,
  }));

  await insertRows(transaction, 'Session', [session]);
  await insertRows(transaction, 'SessionItem', items);
  return { sessionId: session.id, cards };
}

/** Returns the unrated items of a running session whose cards still exist, in order. */
function getRatableItems(
  transaction: Transaction,
  sessionId: string,
): Promise<Pick<SessionItem, 'id' | 'cardId'>[]> {
  return transaction.selectRows(
    `SELECT SessionItem.id, cardId FROM SessionItem
     JOIN Session ON Session.id = sessionId
     JOIN Card ON Card.id = cardId
     WHERE sessionId = ? AND toColor IS NULL AND status = 'in_progress'
     ORDER BY "order"`,
    [sessionId],
  );
}

export interface RatingRequest {
  sessionId: string;
  sessionItemId: string;
  color: CardColor;
}

/**
 * Stores a rating, unless the item is rated already or its card was deleted. Resolves with the ID
 * of the next item to rate, or with null after it completes the session.
 */
export async function rateSessionItem(
  transaction: Transaction,
  { sessionId, sessionItemId, color }: RatingRequest,
): Promise<string | null> {
  const { timestamp } = transaction;
  const ratableItems = await getRatableItems(transaction, sessionId);

  const item = ratableItems.find(({ id }) => id === sessionItemId);
  if (item !== undefined) {
    await transaction.runStatement('UPDATE SessionItem SET toColor = ?, ratedAt = ? WHERE id = ?', [
      color,
      timestamp,
      item.id,
    ]);
    await transaction.runStatement(
      `UPDATE Card
       SET color = ?, lastReviewedAt = ?, updatedAt = ?, reviewCount = reviewCount + 1,
         redCount = redCount + ?
       WHERE id = ?`,
      [color, timestamp, timestamp, Number(color === 'red'), item.cardId],
    );
  }

  const nextItem = ratableItems.find(({ id }) => id !== sessionItemId);
  if (nextItem !== undefined) return nextItem.id;
  await transaction.runStatement(
    `UPDATE Session SET status = 'completed', endedAt = ? WHERE id = ? AND status = 'in_progress'`,
    [timestamp, sessionId],
  );
  return null;
}

/** Replaces an item's rating, as if `color` had been chosen during the round. */
export async function correctRating(
  transaction: Transaction,
  sessionItemId: string,
  color: CardColor,
): Promise<void> {
  const [item] = await transaction.selectRows<Pick<SessionItem, 'cardId' | 'toColor'>>(
    'SELECT cardId, toColor FROM SessionItem WHERE id = ? AND toColor <> ?',
    [sessionItemId, color],
  );
  if (item === undefined) return;

  const redCountChange = Number(color === 'red') - Number(item.toColor === 'red');
  await transaction.runStatement('UPDATE SessionItem SET toColor = ? WHERE id = ?', [
    color,
    sessionItemId,
  ]);
  await transaction.runStatement(
    'UPDATE Card SET color = ?, redCount = redCount + ?, updatedAt = ? WHERE id = ?',
    [color, redCountChange, transaction.timestamp, item.cardId],
  );
}

export async function quitSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.runStatement(
    `UPDATE Session SET status = 'ended_early', endedAt = ? WHERE id = ? AND status = 'in_progress'`,
    [transaction.timestamp, sessionId],
  );
}

export async function closeInterruptedSessions(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    `UPDATE Session
     SET status = 'ended_early',
       endedAt = coalesce((SELECT max(ratedAt) FROM SessionItem WHERE sessionId = Session.id), startedAt)
     WHERE status = 'in_progress'`,
  );
}
