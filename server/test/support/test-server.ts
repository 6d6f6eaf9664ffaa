import { afterAll, beforeAll } from 'vitest';

import { loadConfig } from '../../src/config';
import { createDependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';
import type { NewUser } from '../../src/users/create-user';
import { createApiClient } from './api-client';
import { createTestEnvironment } from './test-environment';
import { createUserWithToken } from './test-user';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Starts the real server in this process. `LOG_LEVEL=error` also prints its log. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}) {
  const environment = await createTestEnvironment();
  const logLines: string[] = [];
  const logger = createLogger(process.env.LOG_LEVEL ?? 'info', {
    write(line) {
      logLines.push(line);
      if (process.env.LOG_LEVEL) {
        process.stderr.write(line);
      }
    },
  });
  const dependencies = createDependencies(
    loadConfig({ ...environment.settings, ...settings }),
    logger,
  );
  const server = await startServer(dependencies);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    dependencies,
    database: dependencies.database,
    inbox: environment.inbox,
    logLines,
    // The server's own request methods send no token.
    ...createApiClient(url),
    async createUser(overrides?: Partial<NewUser>) {
      const { user, token } = await createUserWithToken(dependencies, overrides);
      return { user, token, ...createApiClient(url, token) };
    },
    async stop() {
      await server.stop();
      await environment.dispose();
    },
  };
}

/** Runs one server for the enclosing file or suite. Its properties exist from `beforeAll` on. */
export function useTestServer(settings: NodeJS.ProcessEnv = {}): TestServer {
  const server: TestServer = Object.create(null);
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.stop?.());
  return server;
}
