import { type Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStore } from './adapters';
import { deleteIfExists, ensureDirectory } from './fileSystem';
import { createSqlConnection } from './sqlConnection';

/** The write-ahead log can hold committed data, so it stays with its database file. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

export function createDatabaseStore(namespace: string): DatabaseStore {
  const getDirectory = (): Directory => ensureDirectory(Paths.document, namespace);

  return {
    async openConnection(fileName) {
      // Without this option expo-sqlite would return its cached handle of a renamed file.
      const options = { useNewConnection: true };
      return createSqlConnection(await openDatabaseAsync(fileName, options, getDirectory().uri));
    },

    async listFileNames() {
      const names = getDirectory()
        .list()
        .map((entry) => entry.name);
      return names.filter((name) => name.endsWith('.db'));
    },

    async renameFile(fileName, newFileName) {
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(getDirectory(), fileName + suffix);
        if (file.exists) file.rename(newFileName + suffix);
      }
    },

    async deleteFile(fileName) {
      for (const suffix of FILE_SUFFIXES)
        deleteIfExists(new File(getDirectory(), fileName + suffix));
    },
  };
}
