import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseStore, SqlConnection, SqlParameter } from '@/adapters/adapters';
import { createSqlJsConnection } from '@/dev/sqlJsConnection';

export interface Statement {
  sql: string;
  parameters?: SqlParameter[];
}

/** In-memory SQLite files that record their statements and can fail any of them. */
export class FakeDatabaseStore implements DatabaseStore {
  statements: Statement[] = [];
  shouldFail: (sql: string, statementIndex: number) => boolean = () => false;
  private readonly files = new Map<string, Database>();

  async writeFile(fileName: string, bytes?: Uint8Array): Promise<Database> {
    const database = new (await initSqlJs()).Database(bytes);
    this.files.set(fileName, database);
    return database;
  }

  async openConnection(fileName: string): Promise<SqlConnection> {
    const connection = createSqlJsConnection(
      this.files.get(fileName) ?? (await this.writeFile(fileName)),
    );
    return {
      executeScript: async (sql) => connection.executeScript(this.interceptStatement(sql)),
      runStatement: async (sql, parameters) =>
        connection.runStatement(this.interceptStatement(sql, parameters), parameters),
      selectRows: async (sql, parameters) =>
        connection.selectRows(this.interceptStatement(sql, parameters), parameters),
      close: connection.close,
    };
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async renameFile(fileName: string, newFileName: string): Promise<void> {
    const database = this.files.get(fileName);
    this.files.delete(fileName);
    if (database) this.files.set(newFileName, database);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.get(fileName)?.close();
    this.files.delete(fileName);
  }

  private interceptStatement(sql: string, parameters?: SqlParameter[]): string {
    const statementIndex = this.statements.push({ sql, parameters }) - 1;
    if (this.shouldFail(sql, statementIndex))
      throw new Error(`Injected failure at statementIndex=${statementIndex}`);
    return sql;
  }
}
