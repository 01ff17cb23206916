import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import strokeDatabaseAsset from '@/assets/strokes/strokes-v1.db';

import type { SqlConnection } from './adapters';
import { loadAssetFile } from './assetFile';
import { createSqlConnection } from './sqlConnection';

/** Carries the asset's version, so that a release with new data makes a new copy. */
const FILE_NAME = 'strokes-v1.db';

async function copyAssetToCache(): Promise<void> {
  // Copying is not atomic, so only a complete copy gets the final name.
  const temporaryFile = new File(Paths.cache, `${FILE_NAME}.tmp`);
  const assetFile = await loadAssetFile(strokeDatabaseAsset);
  await assetFile.copy(temporaryFile, { overwrite: true });
  await temporaryFile.move(new File(Paths.cache, FILE_NAME), { overwrite: true });
}

async function openCachedCopy(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, Paths.cache.uri);
  try {
    // SQLite detects a damaged file only at the first read.
    await database.execAsync('PRAGMA query_only = ON; SELECT 1 FROM Glyph LIMIT 1;');
    return createSqlConnection(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

export async function openStrokeDatabase(): Promise<SqlConnection> {
  try {
    return await openCachedCopy();
  } catch {
    // The copy is absent on first use, and the system may have purged the cache since.
    await copyAssetToCache();
    return openCachedCopy();
  }
}
