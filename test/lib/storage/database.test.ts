import { createDatabase } from '@/lib/storage/database';

import { createFakeSqlite } from '../../fakes/sqlite';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function openMigratedDatabase() {
  const database = createDatabase(await createFakeSqlite().openDatabase('test'));
  await database.migrate('notes', [FIRST_MIGRATION]);
  return database;
}

test('a later release runs only its new migrations, and keeps the rows', async () => {
  const database = await openMigratedDatabase();

  await database.migrate('notes', [FIRST_MIGRATION, 'ALTER TABLE notes ADD rank DEFAULT 1']);

  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const database = await openMigratedDatabase();

  const migration = database.migrate('notes', [FIRST_MIGRATION, 'DELETE FROM notes', 'INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.getAll('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a concurrent statement survives the rollback of a transaction', async () => {
  const database = await openMigratedDatabase();

  await Promise.allSettled([
    database.runInTransaction((executor) => executor.exec('INVALID')),
    database.run('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);

  expect(await database.getAll('SELECT * FROM notes')).toHaveLength(2);
});
