import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { QueryResultRow } from 'pg';

import type { ApiClient, Invitation } from './api-client';
import { createTemporaryDatabase, queryDatabase } from './database';
import { startGeocoder, type Geocoder } from './geocoder';
import { findFreePort, getLoopbackUrl, LOOPBACK_HOST } from './http-server';
import { startInbox, type Inbox } from './inbox';
import { runServerCli, startServerProcess } from './server-process';
import { completeSignInPage, signIn } from './sign-in';
import { TEST_LOGINS } from './test-logins';

export interface StackOptions {
  /** An existing database, which `stop` keeps. The default is a temporary one. */
  databaseUrl?: string;
  serverPort?: number;
  inboxPagePort?: number;
  /** Server settings that replace the stack's defaults. */
  serverSettings?: Record<string, string>;
  onServerOutput?: (output: string) => void;
}

export interface Stack {
  serverUrl: string;
  databaseUrl: string;
  inbox: Inbox;
  geocoder: Geocoder;
  /** Runs the server's CLI and returns its stdout. File arguments must be absolute paths. */
  runCli(...cliArguments: string[]): Promise<string>;
  queryDatabase<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  /** Runs `create-planner` and signs that user in. */
  createPlanner(login?: Pick<Invitation, 'name' | 'email'>): Promise<ApiClient>;
  /** Fills in the sign-in page at `signInUrl` and returns the URL that it redirects to. */
  completeSignInPage(signInUrl: string, email: string): Promise<string>;
  signIn(email: string): Promise<ApiClient>;
  getServerLog(): string;
  stop(): Promise<void>;
}

type Cleanup = () => Promise<void>;

async function runCleanups(cleanups: Cleanup[]): Promise<void> {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
}

async function startServices(options: StackOptions, cleanups: Cleanup[]): Promise<Stack> {
  let databaseUrl = options.databaseUrl ?? '';
  if (!databaseUrl) {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    databaseUrl = database.url;
  }
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'workface-media-'));
  cleanups.push(() => rm(mediaDirectory, { recursive: true, force: true }));
  const inbox = await startInbox(options.inboxPagePort);
  cleanups.push(inbox.stop);
  const geocoder = await startGeocoder();
  cleanups.push(geocoder.stop);

  const port = options.serverPort ?? (await findFreePort());
  const serverUrl = getLoopbackUrl(port);
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: `${port}`,
    PUBLIC_URL: serverUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Workface <workface@example.test>',
    MEDIA_DIRECTORY: mediaDirectory,
    GEOCODER_URL: geocoder.url,
    ...options.serverSettings,
  };
  const server = await startServerProcess(serverUrl, env, options.onServerOutput);
  cleanups.push(server.stop);

  return {
    serverUrl,
    databaseUrl,
    inbox,
    geocoder,
    runCli: (...cliArguments) => runServerCli(cliArguments, env),
    queryDatabase: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
    async createPlanner({ name, email } = TEST_LOGINS.planner) {
      await runServerCli(['create-planner', '--email', email, '--name', name], env);
      return signIn(inbox, serverUrl, email);
    },
    completeSignInPage: (signInUrl, email) => completeSignInPage(inbox, signInUrl, email),
    signIn: (email) => signIn(inbox, serverUrl, email),
    getServerLog: server.getLog,
    stop: () => runCleanups(cleanups),
  };
}

/** Starts a database, an SMTP inbox, a geocoder stand-in and the real server, with no users. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const cleanups: Cleanup[] = [];
  try {
    return await startServices(options, cleanups);
  } catch (error) {
    await runCleanups(cleanups);
    throw error;
  }
}
