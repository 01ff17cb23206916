import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStore } from '@/adapters/adapters';
import { createSqlConnection } from '@/adapters/sqlConnection';

/** The browser's SQLite cannot rename a file, so localStorage maps each name to a storage ID. */
export function createBrowserDatabaseStore(namespace: string): DatabaseStore {
  const keyPrefix = `${namespace}/databases/`;

  return {
    async openConnection(fileName) {
      const storageId = localStorage.getItem(keyPrefix + fileName) ?? crypto.randomUUID();
      localStorage.setItem(keyPrefix + fileName, storageId);
      return createSqlConnection(await openDatabaseAsync(storageId));
    },

    async listFileNames() {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(keyPrefix));
      return keys.map((key) => key.slice(keyPrefix.length));
    },

    async renameFile(fileName, newFileName) {
      const storageId = localStorage.getItem(keyPrefix + fileName);
      localStorage.removeItem(keyPrefix + fileName);
      if (storageId !== null) localStorage.setItem(keyPrefix + newFileName, storageId);
    },

    async deleteFile(fileName) {
      const storageId = localStorage.getItem(keyPrefix + fileName);
      localStorage.removeItem(keyPrefix + fileName);
      if (storageId !== null) await deleteDatabaseAsync(storageId);
    },
  };
}
