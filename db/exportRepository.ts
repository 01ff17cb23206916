import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  type ProgressListener,
  type RecordCounts,
} from '@/domain/backup/backup';
import { ExportSizeError } from '@/domain/backup/backupErrors';
import type { ExportStatus } from '@/domain/backup/exportReminder';

import type { Reader, Transaction } from './database';
import { getSettings } from './settingsRepository';
import { selectRow } from './sql';
import { RECORD_COLUMNS, type TableName } from './tables';

const CHUNK_ROW_COUNT = 5000;
/** An upper bound for the settings, the field names and the separators between chunks. */
const ENVELOPE_BYTE_COUNT = 1024 * 1024;
const JSON_COLUMNS = ['listIds', 'listNameSnapshots'];
const TABLES_BY_FIELD = {
  lists: 'StudyList',
  cards: 'Card',
  sessions: 'Session',
  sessionItems: 'SessionItem',
} as const;

interface Chunk {
  json: string;
  byteCount: number;
  rowCount: number;
  lastRowId: number;
}

export function countStoredRecords(reader: Reader): Promise<RecordCounts> {
  return selectRow(
    reader,
    `SELECT (SELECT count(*) FROM StudyList) AS lists, (SELECT count(*) FROM Card) AS cards,
       (SELECT count(*) FROM Session) AS sessions`,
  );
}

async function countAllRows(reader: Reader): Promise<number> {
  const counts = Object.values(TABLES_BY_FIELD).map((table) => `(SELECT count(*) FROM ${table})`);
  const sql = `SELECT ${counts.join(' + ')} AS rowCount`;
  return (await selectRow<{ rowCount: number }>(reader, sql)).rowCount;
}

/** SQLite serializes the rows, one a line, so that none becomes a JavaScript object. */
function selectChunk(reader: Reader, table: TableName, afterRowId: number): Promise<Chunk> {
  const fields = RECORD_COLUMNS[table].map(
    (column) => `'${column}', ${JSON_COLUMNS.includes(column) ? `json(${column})` : `"${column}"`}`,
  );
  return selectRow(
    reader,
    `SELECT *, octet_length(json) AS byteCount FROM (
       SELECT group_concat(record, ',' || char(10)) AS json, count(*) AS rowCount,
         max(position) AS lastRowId
       FROM (
         SELECT rowid AS position, json_object(${fields.join(', ')}) AS record
         FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?
       )
     )`,
    [afterRowId, CHUNK_ROW_COUNT],
  );
}

/** Returns the text of a backup file in parts, with the records in insertion order. */
export async function serializeBackup(
  transaction: Transaction,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const header = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: transaction.timestamp,
    settings: await getSettings(transaction),
  });
  const totalRowCount = await countAllRows(transaction);
  const parts = [header.slice(0, -'}'.length)];
  let rowCount = 0;
  let byteCount = ENVELOPE_BYTE_COUNT;

  for (const [field, table] of Object.entries(TABLES_BY_FIELD)) {
    parts.push(`,\n"${field}":[`);
    let chunk = await selectChunk(transaction, table, 0);
    let separator = '\n';
    while (chunk.rowCount > 0) {
      byteCount += chunk.byteCount;
      if (byteCount > MAX_BACKUP_BYTES) throw new ExportSizeError(byteCount);
      parts.push(separator, chunk.json);
      separator = ',\n';
      rowCount += chunk.rowCount;
      onProgress?.(rowCount / totalRowCount);
      chunk = await selectChunk(transaction, table, chunk.lastRowId);
    }
    parts.push('\n]');
  }
  return [...parts, '}\n'];
}

export async function getExportStatus(reader: Reader): Promise<ExportStatus> {
  const { lastExportedAt } = await getSettings(reader);
  // Listing the colors lets min() seek the index. Recent cards are the likeliest to have changed.
  const row = await selectRow<{ firstCardCreatedAt: string | null; changedCardId: string | null }>(
    reader,
    `SELECT
       (SELECT min(createdAt) FROM Card WHERE color IN ('red', 'yellow', 'green')) AS firstCardCreatedAt,
       (SELECT id FROM Card WHERE updatedAt > ? ORDER BY rowid DESC LIMIT 1) AS changedCardId`,
    [lastExportedAt ?? ''],
  );
  return {
    lastExportedAt,
    firstCardCreatedAt: row.firstCardCreatedAt,
    hasUnexportedChange: row.changedCardId !== null,
  };
}
