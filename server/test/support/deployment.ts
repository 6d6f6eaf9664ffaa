import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { bundleServer } from '../../scripts/bundle';
import { createDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';
import type { NewUser } from '../../src/users/create-user';
import { spawnNodeProcess, waitUntilListening, type NodeProcess } from './server-process';
import { createTestEnvironment } from './test-environment';
import { createUserWithToken } from './test-user';

const RUNTIME_FILE_NAMES = ['package.json', 'node_modules', 'migrations', 'public'];

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Returns a directory with the production bundle and only the files that the image ships. */
async function installBundle() {
  const directory = await mkdtemp(path.join(tmpdir(), 'workface-bundle-'));
  for (const name of RUNTIME_FILE_NAMES) {
    await symlink(path.resolve(import.meta.dirname, '../..', name), path.join(directory, name));
  }
  await bundleServer(path.join(directory, 'dist'));
  return directory;
}

/** Runs the production bundle as real processes, on a database that lasts for the current test. */
export async function startDeployment() {
  const bundleDirectory = await installBundle();
  const environment = await createTestEnvironment();
  const { testDatabase, inbox, settings } = environment;
  const database = createDatabase(testDatabase.url, createLogger('silent'));
  const processes: NodeProcess[] = [];

  onTestFinished(async () => {
    await Promise.all(processes.map((nodeProcess) => nodeProcess.stop('SIGKILL')));
    await database.$client.end();
    await environment.dispose();
    await rm(bundleDirectory, { recursive: true });
  });

  function spawnEntry(entryName: string, args: string[], overrides: NodeJS.ProcessEnv = {}) {
    const entryPath = path.join(bundleDirectory, 'dist', `${entryName}.js`);
    const nodeProcess = spawnNodeProcess([entryPath, ...args], { ...settings, ...overrides });
    processes.push(nodeProcess);
    return nodeProcess;
  }

  async function startServer(overrides: NodeJS.ProcessEnv = {}) {
    const server = await waitUntilListening(spawnEntry('main', [], overrides));
    return {
      ...server,
      inbox,
      createUser: (newUser?: Partial<NewUser>) => createUserWithToken({ database }, newUser),
      /** After `stop`, starts a process on the same port, so that existing clients reach it. */
      startAgain: () => startServer({ ...overrides, PORT: new URL(server.url).port }),
    };
  }

  return {
    database,
    testDatabase,
    inbox,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    spawnEntry,
    runCli: (...args: string[]) => spawnEntry('cli', args).waitForResult(),
    startServer,
  };
}
