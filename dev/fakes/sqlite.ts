import initSqlJs, { type Database } from 'sql.js';

import type { SqliteService } from '@/services/core-services';

export interface FakeSqlite extends SqliteService {
  hasDatabase(fileName: string): boolean;
  /** Called before each statement; throw from it to simulate a failed read or write. */
  onStatement: (statement: string) => void;
}

/** Real SQLite in memory. A closed database keeps its content, as a file does across a restart. */
export function createFakeSqlite(): FakeSqlite {
  const files = new Map<string, Uint8Array | undefined>();
  const sqlite: FakeSqlite = {
    onStatement: () => undefined,
    hasDatabase: (fileName) => files.has(fileName),
    async openDatabase(fileName) {
      const { Database } = await initSqlJs();
      const database = new Database(files.get(fileName));
      files.set(fileName, files.get(fileName));
      return {
        async executeScript(script) {
          sqlite.onStatement(script);
          database.exec(script);
        },
        async executeStatement(statement, parameters) {
          sqlite.onStatement(statement);
          return selectRows(database, statement, parameters);
        },
        async close() {
          // Closing discards an open transaction; the savepoint opens one if there is none.
          database.exec('SAVEPOINT closing; ROLLBACK');
          files.set(fileName, database.export());
          database.close();
        },
      };
    },
    async deleteDatabase(fileName) {
      files.delete(fileName);
    },
  };
  return sqlite;
}

function selectRows(
  database: Database,
  source: string,
  parameters: (string | number | null)[],
): unknown[][] {
  const statement = database.prepare(source, parameters);
  try {
    const rows: unknown[][] = [];
    while (statement.step()) {
      rows.push(statement.get());
    }
    return rows;
  } finally {
    statement.free();
  }
}
