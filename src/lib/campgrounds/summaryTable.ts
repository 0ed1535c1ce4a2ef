import type { Schemas } from '../api/types';
import type { Database } from '../storage/database';
import type { Campground } from './types';

/** Reading in batches lets the UI thread run between them. */
const READ_BATCH_SIZE = 2000;

const MIGRATIONS = [
  `CREATE TABLE campgrounds (id TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE campground_sync (updated_since TEXT, is_complete INTEGER NOT NULL);
   INSERT INTO campground_sync VALUES (NULL, 0);`,
];

export interface SyncPosition {
  updatedSince: string | null;
  /** Whether the phone has reached the end of the change feed at least once. */
  isComplete: boolean;
}

export function migrateSummaryTable(database: Database): Promise<void> {
  return database.migrate('campgrounds', MIGRATIONS);
}

export async function readSyncPosition(database: Database): Promise<SyncPosition> {
  const [row] = await database.getAll<{ updated_since: string | null; is_complete: number }>(
    'SELECT * FROM campground_sync',
  );
  return { updatedSince: row.updated_since, isComplete: row.is_complete === 1 };
}

export async function readSummaries(database: Database): Promise<Campground[]> {
  const campgrounds: Campground[] = [];
  let rows: { json: string }[];
  do {
    rows = await database.getAll('SELECT json FROM campgrounds WHERE id > ? ORDER BY id LIMIT ?', [
      campgrounds.at(-1)?.id ?? '',
      READ_BATCH_SIZE,
    ]);
    rows.forEach(({ json }) => campgrounds.push(JSON.parse(json)));
  } while (rows.length === READ_BATCH_SIZE);
  return campgrounds;
}

/** Stores a page of changes and its cursor atomically, so that an interrupted sync resumes. */
export function writeChanges(
  database: Database,
  changes: Schemas['CampgroundChanges'],
): Promise<void> {
  return database.runInTransaction(async (executor) => {
    await executor.run(
      `INSERT OR REPLACE INTO campgrounds SELECT json_extract(value, '$.id'), value FROM json_each(?)`,
      [JSON.stringify(changes.results)],
    );
    await executor.run('DELETE FROM campgrounds WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(changes.deletedIds),
    ]);
    await executor.run(
      'UPDATE campground_sync SET updated_since = coalesce(?, updated_since), is_complete = max(is_complete, ?)',
      [changes.nextUpdatedSince, Number(!changes.hasMore)],
    );
  });
}
