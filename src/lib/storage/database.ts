import { Mutex } from 'async-mutex';

import type { SqliteConnection } from '../services/sqlite';

export type SqlExecutor = Omit<SqliteConnection, 'close'>;

export interface Database extends SqliteConnection {
  /** Runs `work` atomically. Use its `executor`: calls on the database wait for the commit. */
  runInTransaction<Result>(work: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Applies the `migrations` of `feature` that have not run. The list is append-only. */
  migrate(feature: string, migrations: readonly string[]): Promise<void>;
}

export function createDatabase(connection: SqliteConnection): Database {
  // One connection has one transaction, so an unrelated statement must not run inside it.
  const mutex = new Mutex();

  function runInTransaction<Result>(work: (executor: SqlExecutor) => Promise<Result>) {
    return mutex.runExclusive(async () => {
      await connection.exec('BEGIN');
      try {
        const result = await work(connection);
        await connection.exec('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after a full disk, and then refuses ROLLBACK.
        await connection.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  function migrate(feature: string, migrations: readonly string[]): Promise<void> {
    return runInTransaction(async (executor) => {
      await executor.exec(
        'CREATE TABLE IF NOT EXISTS schema_versions (feature TEXT PRIMARY KEY, version INTEGER)',
      );
      const [row] = await executor.getAll<{ version: number }>(
        'SELECT version FROM schema_versions WHERE feature = ?',
        [feature],
      );
      const pendingMigrations = migrations.slice(row?.version ?? 0);
      if (pendingMigrations.length === 0) return;
      for (const migration of pendingMigrations) await executor.exec(migration);
      await executor.run('INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [
        feature,
        migrations.length,
      ]);
    });
  }

  return {
    exec: (sql) => mutex.runExclusive(() => connection.exec(sql)),
    run: (sql, parameters) => mutex.runExclusive(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => mutex.runExclusive(() => connection.getAll(sql, parameters)),
    close: () => mutex.runExclusive(() => connection.close()),
    runInTransaction,
    migrate,
  };
}
