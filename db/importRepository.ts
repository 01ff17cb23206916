import type { Backup, ImportReport, ProgressListener, StudyRecords } from '@/domain/backup/backup';
import { type ExistingKeys, planImport } from '@/domain/backup/planImport';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { insertCards } from './cardRepository';
import type { Reader, Transaction } from './database';
import { insertLists } from './listRepository';
import { closeInterruptedSessions } from './sessionRepository';
import { getSettings, updateSettings } from './settingsRepository';
import { selectValues } from './sql';
import { insertRows, type TableName } from './tables';

const CHUNK_ROW_COUNT = 2000;

async function getExistingKeys(reader: Reader): Promise<ExistingKeys> {
  async function selectKeys(table: TableName, column: 'id' | 'nameKey'): Promise<Set<string>> {
    return new Set(await selectValues(reader, `SELECT ${column} AS value FROM ${table}`));
  }

  return {
    listNameKeys: await selectKeys('StudyList', 'nameKey'),
    listIds: await selectKeys('StudyList', 'id'),
    cardIds: await selectKeys('Card', 'id'),
    sessionIds: await selectKeys('Session', 'id'),
    sessionItemIds: await selectKeys('SessionItem', 'id'),
  };
}

async function insertRecords(
  transaction: Transaction,
  { lists, cards, sessions, sessionItems }: StudyRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalRowCount = lists.length + cards.length + sessions.length + sessionItems.length;
  let rowCount = 0;

  async function insertChunks<Row>(
    rows: Row[],
    insertChunk: (chunk: Row[]) => Promise<void>,
  ): Promise<void> {
    for (let startIndex = 0; startIndex < rows.length; startIndex += CHUNK_ROW_COUNT) {
      const chunk = rows.slice(startIndex, startIndex + CHUNK_ROW_COUNT);
      await insertChunk(chunk);
      rowCount += chunk.length;
      onProgress?.(rowCount / totalRowCount);
    }
  }

  await insertChunks(lists, (chunk) => insertLists(transaction, chunk));
  await insertChunks(cards, (chunk) => insertCards(transaction, chunk));
  await insertChunks(sessions, (chunk) => insertRows(transaction, 'Session', chunk));
  await insertChunks(sessionItems, (chunk) => insertRows(transaction, 'SessionItem', chunk));
}

async function deleteRecords(transaction: Transaction): Promise<void> {
  await transaction.executeScript(
    'DELETE FROM SessionItem; DELETE FROM Session; DELETE FROM Card; DELETE FROM StudyList;',
  );
}

/** Adds the records whose IDs are new. Stored records and settings are unchanged. */
export async function mergeRecords(
  transaction: Transaction,
  records: StudyRecords,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const { newRecords, report } = planImport(records, await getExistingKeys(transaction));
  await insertRecords(transaction, newRecords, onProgress);
  await closeInterruptedSessions(transaction);
  return report;
}

export async function replaceAllData(
  transaction: Transaction,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  await deleteRecords(transaction);
  const report = await mergeRecords(transaction, backup, onProgress);
  await updateSettings(transaction, { ...backup.settings, onboardingDone: true });
  return report;
}

/** Deletes every record, and resets the settings except the language and the onboarding flag. */
export async function resetDatabase(transaction: Transaction): Promise<void> {
  const { uiLanguage, onboardingDone } = await getSettings(transaction);
  await deleteRecords(transaction);
  await updateSettings(transaction, { ...DEFAULT_SETTINGS, uiLanguage, onboardingDone });
}
