import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { startBackgroundTasks } from './background-tasks';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './dependencies';
import { getListeningPort } from './http/listening-port';

/** Longer than common proxies' idle timeout, so that a proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Node's default of 5 minutes would cut off a 100 MB upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;
const IDLE_CONNECTION_CHECK_MS = 50;

export interface RunningServer {
  port: number;
  /** Lets the requests in progress finish, then closes the dependencies. */
  stop(): Promise<void>;
}

/** `close` ends only the connections that are idle when it is called. */
async function drainConnections(httpServer: Server, close: () => Promise<void>): Promise<void> {
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  try {
    await close();
  } finally {
    clearInterval(timer);
  }
}

/** Migrates the database, then serves HTTP and sockets and runs the background tasks. */
export async function startServer(dependencies: Dependencies): Promise<RunningServer> {
  const { config, database, events, mailer } = dependencies;
  await mkdir(config.mediaDirectory, { recursive: true });
  await migrateDatabase(database);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(createApp(dependencies).fetch),
  );
  events.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');
  const stopBackgroundTasks = startBackgroundTasks(dependencies);

  return {
    port: getListeningPort(httpServer),
    async stop() {
      await stopBackgroundTasks();
      await drainConnections(httpServer, events.close);
      await mailer.close();
      await database.$client.end();
    },
  };
}
