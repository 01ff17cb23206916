import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './adapters';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) =>
      (await database.runAsync(sql, parameters)).changes,
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
