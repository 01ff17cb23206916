import { importBatch } from '@/db/batchRepository';
import {
  addCards,
  deleteCards,
  moveCardsToColor,
  moveCardsToList,
  updateCard,
} from '@/db/cardRepository';
import type { Transaction } from '@/db/database';
import { deleteSession } from '@/db/historyRepository';
import { mergeRecords, replaceAllData, resetDatabase } from '@/db/importRepository';
import { createList, deleteList, renameList } from '@/db/listRepository';
import {
  closeInterruptedSessions,
  correctRating,
  quitSession,
  rateSessionItem,
  startSession,
} from '@/db/sessionRepository';
import { updateSettings } from '@/db/settingsRepository';
import { parseBatch } from '@/domain/batch/parseBatch';

import { buildBackup, buildCard, buildList, buildSession, buildSessionItem } from '../builders';
import { createDevice, dumpTables, executeSql, type TestDevice } from '../testDevice';

const BACKUP = buildBackup({
  cards: [buildCard({ id: 'imported' })],
  sessions: [buildSession({ id: 'imported' })],
  sessionItems: [buildSessionItem({ id: 'imported', sessionId: 'imported' })],
});

const WRITES: Record<string, (transaction: Transaction) => Promise<unknown>> = {
  updateSettings: (transaction) => updateSettings(transaction, { roundSize: 5 }),
  createList: (transaction) => createList(transaction, 'Week 5'),
  renameList: (transaction) => renameList(transaction, 'list-1', 'Week 5'),
  deleteList: (transaction) => deleteList(transaction, 'list-1'),
  addCards: (transaction) => addCards(transaction, 'list-2', [buildCard()]),
  updateCard: (transaction) => updateCard(transaction, buildCard({ note: 'edited' })),
  moveCardsToColor: (transaction) => moveCardsToColor(transaction, ['card-1'], 'green'),
  moveCardsToList: (transaction) => moveCardsToList(transaction, ['card-1'], 'list-2'),
  deleteCards: (transaction) => deleteCards(transaction, ['card-1']),
  importBatch: (transaction) =>
    importBatch(transaction, { listId: 'list-2', type: 'zh', rows: parseBatch('huā|花', 'zh') }),
  startSession: (transaction) => startSession(transaction, { listIds: [], size: 10 }),
  rateSessionItem: (transaction) =>
    rateSessionItem(transaction, {
      sessionId: 'session-1',
      sessionItemId: 'unrated',
      color: 'green',
    }),
  correctRating: (transaction) => correctRating(transaction, 'item-1', 'red'),
  quitSession: (transaction) => quitSession(transaction, 'session-1'),
  closeInterruptedSessions,
  deleteSession: (transaction) => deleteSession(transaction, 'session-1'),
  mergeRecords: (transaction) => mergeRecords(transaction, BACKUP),
  replaceAllData: (transaction) => replaceAllData(transaction, BACKUP),
  resetDatabase,
};

async function createDeviceInRound(): Promise<TestDevice> {
  const device = await createDevice({
    lists: [buildList(), buildList({ id: 'list-2', name: 'Week 4' })],
    cards: [buildCard()],
    sessions: [buildSession()],
    sessionItems: [
      buildSessionItem(),
      buildSessionItem({ id: 'unrated', toColor: null, ratedAt: null }),
    ],
    settings: { lastScopeListIds: ['list-1'] },
  });
  await executeSql(device, `UPDATE Session SET status = 'in_progress'`);
  return device;
}

test.each(Object.entries(WRITES))(
  '%s changes nothing when any one of its statements fails',
  async (_, writeData) => {
    const referenceDevice = await createDeviceInRound();
    const originalTables = await dumpTables(referenceDevice);
    referenceDevice.databaseStore.statements = [];
    await referenceDevice.database.runTransaction(writeData);
    const statementCount = referenceDevice.databaseStore.statements.length;
    expect(await dumpTables(referenceDevice)).not.toEqual(originalTables);

    const device = await createDeviceInRound();
    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      device.databaseStore.statements = [];
      device.databaseStore.shouldFail = (_sql, statementIndex) => statementIndex === failingIndex;
      await expect(device.database.runTransaction(writeData)).rejects.toThrow('Injected failure');
      expect(await dumpTables(device)).toEqual(originalTables);
    }
  },
);
