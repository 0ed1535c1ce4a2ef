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
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
