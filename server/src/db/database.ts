import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const LOCK_TIMEOUT_MS = 20_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** Drizzle on the pool, or on the connection of a write transaction. */
export type Queryable = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a server that vanished without closing the connection, which would stall every push.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Compiling the pull statement would take far longer than running it.
    options: '-c jit=off',
    // Queries issued together on one connection take one round trip.
    pipeline: true,
  });
  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection failed'));
  });
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle connection left the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function wrapConnection(client: pg.PoolClient): Queryable {
  return drizzle({ client, casing: 'snake_case' });
}
