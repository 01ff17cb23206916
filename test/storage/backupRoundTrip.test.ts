import * as fc from 'fast-check';

import { getCardIds, selectDueCards } from '@/db/cardQueryRepository';
import {
  addCards,
  deleteCards,
  moveCardsToColor,
  moveCardsToList,
  updateCard,
} from '@/db/cardRepository';
import type { Reader, Transaction } from '@/db/database';
import { quitSession, rateSessionItem, startSession } from '@/db/sessionRepository';
import type { Backup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parseBackup';
import type { Card, CardContent } from '@/domain/card/card';
import { CARD_COLORS, type CardColor } from '@/domain/card/color';
import { deleteAllData, exportBackup, importBackup } from '@/services/backupService';

import { cardContent } from '../arbitraries';
import { buildCards, buildList } from '../builders';
import { createDevice, dumpTables, type TestDevice } from '../testDevice';

interface StepInput {
  cardId: string;
  listId: string;
  content: CardContent;
  color: CardColor;
  ratingCount: number;
}

async function playRound(
  transaction: Transaction,
  { color, ratingCount }: StepInput,
): Promise<void> {
  const round = await startSession(transaction, { listIds: [], size: 3 });
  if (round === null) return;
  for (const { sessionItemId } of round.cards.slice(0, ratingCount)) {
    await rateSessionItem(transaction, { sessionId: round.sessionId, sessionItemId, color });
  }
  await quitSession(transaction, round.sessionId);
}

const OPERATIONS: ((transaction: Transaction, input: StepInput) => Promise<unknown>)[] = [
  (transaction, { listId, content }) => addCards(transaction, listId, [content, content]),
  (transaction, { cardId, listId, content }) =>
    updateCard(transaction, { ...content, id: cardId, listId }),
  (transaction, { cardId, color }) => moveCardsToColor(transaction, [cardId], color),
  (transaction, { cardId, listId }) => moveCardsToList(transaction, [cardId], listId),
  (transaction, { cardId }) => deleteCards(transaction, [cardId]),
  playRound,
];

const stepSequence = fc.array(
  fc.record({
    runOperation: fc.constantFrom(...OPERATIONS),
    cardIndex: fc.nat(),
    listId: fc.constantFrom('list-1', 'list-2'),
    content: cardContent,
    color: fc.constantFrom(...CARD_COLORS),
    ratingCount: fc.nat(3),
    minute: fc.nat(9),
  }),
  { maxLength: 20, size: 'max' },
);

/** Calls `checkBackup` with a device after each generated sequence of steps, and with its export. */
function checkExports(
  checkBackup: (device: TestDevice, backup: Backup) => Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const device = await createDevice({
      lists: [buildList(), buildList({ id: 'list-2', name: 'Week 4' })],
      cards: buildCards(2, 'red'),
    });
    for (const { runOperation, cardIndex, minute, ...input } of steps) {
      device.currentTime = `2027-01-08T10:0${minute}:00.000Z`;
      await device.database.runTransaction(async (transaction) => {
        const cardIds = await getCardIds(transaction, { listIds: [] }, 'newest');
        await runOperation(transaction, {
          ...input,
          cardId: cardIds[cardIndex % cardIds.length] ?? '',
        });
      });
    }
    await exportBackup(device);
    await checkBackup(device, parseBackup(device.fileStore.sharedFiles[0]?.text ?? ''));
  });
  return fc.assert(property, { numRuns: 30 });
}

function selectNextRound(reader: Reader): Promise<Card[]> {
  return selectDueCards(reader, { listIds: [], size: 5 });
}

test('export, Delete all data and Replace give equal data and the same next round', () =>
  checkExports(async (device, backup) => {
    const originalTables = await dumpTables(device);
    const originalRound = await device.database.runQuery(selectNextRound);

    await deleteAllData(device);
    await importBackup(device, backup, 'replace');

    expect(await dumpTables(device)).toEqual(originalTables);
    expect(await device.database.runQuery(selectNextRound)).toEqual(originalRound);
  }));

test('merging a restored backup again adds nothing', () =>
  checkExports(async (device, backup) => {
    await importBackup(device, backup, 'replace');
    const restoredTables = await dumpTables(device);

    const { added } = await importBackup(device, backup, 'merge');

    expect(added).toEqual({ lists: 0, cards: 0, sessions: 0 });
    expect(await dumpTables(device)).toEqual(restoredTables);
  }));
