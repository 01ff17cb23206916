import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection } from '@/adapters/adapters';
import strokeDatabaseAsset from '@/assets/strokes/strokes-v1.db';

import { createSqlJsConnection } from '../sqlJsConnection';
import { fetchAssetBytes } from './fetchAssetBytes';

/** Uses sql.js, because expo-sqlite's browser build corrupts the BLOBs of a multi-row result. */
export async function openStrokeDatabase(): Promise<SqlConnection> {
  const { Database } = await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasmAsset).uri });
  return createSqlJsConnection(new Database(await fetchAssetBytes(strokeDatabaseAsset)));
}
