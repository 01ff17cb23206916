import { lightFormat } from 'date-fns/lightFormat';

import type { FileReference, FileStore } from '@/adapters/adapters';
import { countStoredRecords, serializeBackup } from '@/db/exportRepository';
import { mergeRecords, replaceAllData, resetDatabase } from '@/db/importRepository';
import { DATABASE_FILE_NAME } from '@/db/openDatabase';
import {
  type Backup,
  hasRecords,
  type ImportMode,
  type ImportReport,
  MAX_BACKUP_BYTES,
  type ProgressListener,
} from '@/domain/backup/backup';
import { InvalidBackupError, parseBackup } from '@/domain/backup/parseBackup';

import type { ServiceContext } from './serviceContext';

const SNAPSHOT_NAME = 'snapshot.json';
const TEMPORARY_SNAPSHOT_NAME = 'snapshot.json.tmp';

/** Opens the share sheet with a new backup. Resolves with the backup's `exportedAt`. */
export async function exportBackup(
  { database, fileStore }: ServiceContext,
  onProgress?: ProgressListener,
): Promise<string> {
  const { chunks, exportedAt } = await database.runTransaction(async (transaction) => ({
    chunks: await serializeBackup(transaction, onProgress),
    exportedAt: transaction.timestamp,
  }));
  const name = `moxie-cards-${lightFormat(exportedAt, 'yyyy-MM-dd')}.json`;
  await fileStore.shareFile({ name, mimeType: 'application/json', chunks });
  return exportedAt;
}

export async function readBackup(fileStore: FileStore, file: FileReference): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new InvalidBackupError('tooLarge');
  const text = await fileStore.readText(file).catch(() => {
    throw new InvalidBackupError('unreadable');
  });
  return parseBackup(text);
}

export function findSnapshot(fileStore: FileStore): Promise<FileReference | null> {
  return fileStore.findDocument(SNAPSHOT_NAME);
}

/** The previous snapshot is overwritten only after the commit: it may be the file being restored. */
async function replaceWithSnapshot(
  { database, fileStore }: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  const { report, hasSnapshot } = await database
    .runTransaction(async (transaction) => {
      const hasData = hasRecords(await countStoredRecords(transaction));
      if (hasData) {
        await fileStore.writeDocument(TEMPORARY_SNAPSHOT_NAME, await serializeBackup(transaction));
      }
      return {
        report: await replaceAllData(transaction, backup, onProgress),
        hasSnapshot: hasData,
      };
    })
    .catch(async (error: unknown) => {
      await fileStore.deleteDocument(TEMPORARY_SNAPSHOT_NAME);
      throw error;
    });
  if (hasSnapshot) await fileStore.renameDocument(TEMPORARY_SNAPSHOT_NAME, SNAPSHOT_NAME);
  return report;
}

export function importBackup(
  context: ServiceContext,
  backup: Backup,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<ImportReport> {
  return mode === 'replace'
    ? replaceWithSnapshot(context, backup, onProgress)
    : context.database.runTransaction((transaction) =>
        mergeRecords(transaction, backup, onProgress),
      );
}

/** Deletes the study data and every copy of it that the app holds. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, databaseStore, fileStore } = context;
  await database.runTransaction(resetDatabase);
  await fileStore.deleteDocument(SNAPSHOT_NAME);
  await fileStore.deleteDocument(TEMPORARY_SNAPSHOT_NAME);
  await fileStore.deleteCachedFiles();
  for (const fileName of await databaseStore.listFileNames()) {
    if (fileName !== DATABASE_FILE_NAME) await databaseStore.deleteFile(fileName);
  }
  // The records are deleted even when the disk has no room to compact the file.
  await database.compactFile().catch(() => undefined);
}
