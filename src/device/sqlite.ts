import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from '@/lib/services/sqlite';

export const sqlite: SqliteService = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      exec: (sql) => database.execAsync(sql),
      run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  async deleteDatabase(name) {
    // The library rejects a missing file, which a repeated deletion finds. Opening creates it.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
