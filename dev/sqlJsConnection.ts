import type { Database } from 'sql.js';

import type { SqlConnection, SqlParameter } from '@/adapters/adapters';

/** Adapts an in-memory sql.js database. `close` keeps its content, as closing a file would. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    executeScript: async (sql) => void database.exec(sql),
    runStatement: async (sql, parameters = []) => database.run(sql, parameters).getRowsModified(),
    async selectRows<Row>(sql: string, parameters: SqlParameter[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };
}
