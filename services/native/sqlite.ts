import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from '@/services/core-services';

export const nativeSqlite: SqliteService = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (script) => database.execAsync(script),
      async executeStatement(source, parameters) {
        const statement = await database.prepareAsync(source);
        try {
          const result = await statement.executeForRawResultAsync<object>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
