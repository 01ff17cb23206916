import type { Card, CardContent } from '@/domain/card/card';
import { getDuplicateKey, getSearchKey } from '@/domain/card/cardKeys';
import type { CardColor } from '@/domain/card/color';

import type { Transaction } from './database';
import { addListToScope } from './settingsRepository';
import { JSON_VALUES, selectRow } from './sql';
import { insertRows } from './tables';

export async function insertCards(transaction: Transaction, cards: Card[]): Promise<void> {
  const rows = cards.map((card) => ({
    ...card,
    duplicateKey: getDuplicateKey(card),
    searchKey: getSearchKey(card),
  }));
  await insertRows(transaction, 'Card', rows);
}

/** Adds a Red card for each of the normalized `contents`, and brings the list into the scope. */
export async function addCards(
  transaction: Transaction,
  listId: string,
  contents: CardContent[],
): Promise<void> {
  const cards = contents.map((content): Card => ({
    ...content,
    id: transaction.generateId(),
    listId,
    color: 'red',
    createdAt: transaction.timestamp,
    updatedAt: transaction.timestamp,
    lastReviewedAt: null,
    reviewCount: 0,
    redCount: 0,
  }));
  await insertCards(transaction, cards);
  await addListToScope(transaction, listId);
}

export async function updateCard(
  transaction: Transaction,
  card: CardContent & Pick<Card, 'id' | 'listId'>,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE Card
     SET listId = ?, type = ?, cue = ?, answer = ?, note = ?, duplicateKey = ?, searchKey = ?,
       updatedAt = ?
     WHERE id = ?`,
    [
      card.listId,
      card.type,
      card.cue,
      card.answer,
      card.note,
      getDuplicateKey(card),
      getSearchKey(card),
      transaction.timestamp,
      card.id,
    ],
  );
}

/** A manual move is not a review, so the counters and `lastReviewedAt` are unchanged. */
export async function moveCardsToColor(
  transaction: Transaction,
  cardIds: string[],
  color: CardColor,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE Card SET color = ?, updatedAt = ? WHERE id IN ${JSON_VALUES} AND color <> ?`,
    [color, transaction.timestamp, JSON.stringify(cardIds), color],
  );
}

/** Moves every card, and reports how many of them have a duplicate in the target list. */
export async function moveCardsToList(
  transaction: Transaction,
  cardIds: string[],
  listId: string,
): Promise<{ duplicateCount: number }> {
  const cardIdsJson = JSON.stringify(cardIds);
  await transaction.runStatement(
    `UPDATE Card SET listId = ?, updatedAt = ? WHERE id IN ${JSON_VALUES} AND listId <> ?`,
    [listId, transaction.timestamp, cardIdsJson, listId],
  );
  return selectRow(
    transaction,
    `SELECT count(*) AS duplicateCount FROM Card AS moved
     WHERE id IN ${JSON_VALUES} AND EXISTS (
       SELECT 1 FROM Card
       WHERE listId = moved.listId AND duplicateKey = moved.duplicateKey AND rowid <> moved.rowid
     )`,
    [cardIdsJson],
  );
}

export async function deleteCards(transaction: Transaction, cardIds: string[]): Promise<void> {
  await transaction.runStatement(`DELETE FROM Card WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(cardIds),
  ]);
}
