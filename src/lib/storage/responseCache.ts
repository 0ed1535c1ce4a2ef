import { hashKey, type QueryKey } from '@tanstack/react-query';

import { hasErrorStatus, isTransientError } from '../api/errors';
import type { Connectivity } from '../connectivity/connectivity';
import type { Database } from './database';

const MIGRATIONS = ['CREATE TABLE cached_responses (key TEXT PRIMARY KEY, json TEXT NOT NULL)'];

/** The last server response for each query key, in SQLite. */
export interface ResponseCache {
  read<Value>(key: QueryKey): Promise<Value | null>;
  write(key: QueryKey, value: unknown): Promise<void>;
  remove(key: QueryKey): Promise<void>;
  /** Returns and stores the server's value, or returns the stored one when the server fails. */
  fetch<Value>(key: QueryKey, fetchValue: () => Promise<Value>): Promise<Value>;
}

export async function openResponseCache(
  database: Database,
  connectivity: Pick<Connectivity, 'isOnline'>,
): Promise<ResponseCache> {
  await database.migrate('responseCache', MIGRATIONS);

  async function read<Value>(key: QueryKey): Promise<Value | null> {
    const [row] = await database.getAll<{ json: string }>(
      'SELECT json FROM cached_responses WHERE key = ?',
      [hashKey(key)],
    );
    return row ? JSON.parse(row.json) : null;
  }

  function write(key: QueryKey, value: unknown): Promise<void> {
    return database.run('INSERT OR REPLACE INTO cached_responses VALUES (?, ?)', [
      hashKey(key),
      JSON.stringify(value),
    ]);
  }

  function remove(key: QueryKey): Promise<void> {
    return database.run('DELETE FROM cached_responses WHERE key = ?', [hashKey(key)]);
  }

  async function fetch<Value>(key: QueryKey, fetchValue: () => Promise<Value>): Promise<Value> {
    const offlineValue = connectivity.isOnline() ? null : await read<Value>(key);
    if (offlineValue !== null) return offlineValue;
    try {
      const value = await fetchValue();
      await write(key, value);
      return value;
    } catch (error) {
      if (hasErrorStatus(error, 404)) await remove(key);
      const storedValue = isTransientError(error) ? await read<Value>(key) : null;
      if (storedValue === null) throw error;
      return storedValue;
    }
  }

  return { read, write, remove, fetch };
}
