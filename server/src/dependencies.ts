import { createSessionStore, type SessionStore } from './auth/sessions';
import type { Config } from './config';
import { createDatabase, type Database } from './db/database';
import type { Logger } from './logger';
import { createMailer, type Mailer } from './mail/mailer';
import { createEventServer, type EventServer } from './sync/events/event-server';

/** Everything that a feature shares with the rest of one server process. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  sessions: SessionStore;
  mailer: Mailer;
  events: EventServer;
}

export function createDependencies(config: Config, logger: Logger): Dependencies {
  const database = createDatabase(config.databaseUrl, logger);
  const sessions = createSessionStore(database);
  const mailer = createMailer(config, logger);
  const events = createEventServer({ database, logger, sessions });
  return { config, logger, database, sessions, mailer, events };
}
