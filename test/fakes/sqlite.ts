import type { Database, InitSqlJsStatic } from 'sql.js';

import type { SqliteService, SqlValue } from '@/lib/services/sqlite';

// This build embeds its WebAssembly, so it loads under every Jest preset.
const initSqlJs = jest.requireActual<InitSqlJsStatic>('sql.js/dist/sql-wasm-inline.js');

/** Real SQLite in memory. A database survives closing, as a file does. */
export function createFakeSqlite(): SqliteService & { databases: Map<string, Database> } {
  const databases = new Map<string, Database>();
  return {
    databases,
    async openDatabase(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return {
        exec: async (sql) => void database.exec(sql),
        run: async (sql, parameters = []) => void database.run(sql, parameters),
        async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
          const statement = database.prepare(sql, parameters);
          const rows: Row[] = [];
          while (statement.step()) rows.push(statement.getAsObject() as Row);
          statement.free();
          return rows;
        },
        close: async () => undefined,
      };
    },
    deleteDatabase: async (name) => void databases.delete(name),
  };
}
