import { createSessionStore } from './auth/sessions';
import { loadDatabaseConfig } from './config';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './dependencies';
import { createLogger } from './logger';
import { createEventServer } from './sync/events/event-server';

export type CommandDependencies = Pick<Dependencies, 'database' | 'events' | 'logger'>;

/**
 * Runs a command-line action on the migrated database of `DATABASE_URL`. Its writes reach connected
 * devices through the running servers. Logs go to stderr, so stdout holds only the result.
 */
export async function runWithDatabase<Result>(
  action: (dependencies: CommandDependencies) => Promise<Result>,
): Promise<Result> {
  const config = loadDatabaseConfig(process.env);
  const logger = createLogger(config.logLevel, process.stderr);
  const database = createDatabase(config.databaseUrl, logger);
  try {
    await migrateDatabase(database);
    const events = createEventServer({ database, logger, sessions: createSessionStore(database) });
    try {
      return await action({ database, events, logger });
    } finally {
      await events.close();
    }
  } finally {
    await database.$client.end();
  }
}
