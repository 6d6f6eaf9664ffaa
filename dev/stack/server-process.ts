import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from './wait-until';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const TYPESCRIPT_ARGUMENTS = ['--import', 'tsx'];
const MAX_CLI_OUTPUT_BYTES = 256 * 1024 * 1024;
const MAX_LOG_LENGTH = 100_000;

export interface ServerProcess {
  /** The end of what the server wrote to stdout and stderr. */
  getLog(): string;
  stop(): Promise<void>;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopChildProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

/** Resolves when `readyUrl` answers. Rejects, leaving `child` stopped, on its exit or a timeout. */
export async function waitForChildProcess(
  child: ChildProcess,
  readyUrl: string,
  getLog: () => string,
): Promise<void> {
  try {
    await waitUntil(readyUrl, () => {
      if (hasExited(child)) {
        throw new Error(`The process for ${readyUrl} exited with ${child.exitCode}.\n${getLog()}`);
      }
      return fetch(readyUrl).then(
        (response) => response.ok,
        () => false,
      );
    });
  } catch (error) {
    await stopChildProcess(child);
    throw error;
  }
}

/** Starts the server from source and resolves when `serverUrl` passes the health check. */
export async function startServerProcess(
  serverUrl: string,
  env: NodeJS.ProcessEnv,
  onOutput?: (output: string) => void,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...TYPESCRIPT_ARGUMENTS, 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env,
  });
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (output: string) => {
      log = (log + output).slice(-MAX_LOG_LENGTH);
      onOutput?.(output);
    });
  }
  await waitForChildProcess(child, `${serverUrl}/health`, () => log);
  return { getLog: () => log, stop: () => stopChildProcess(child) };
}

/** Returns stdout. Rejects with stderr in the message when the exit code is not 0. */
export async function runServerCli(
  cliArguments: string[],
  env: NodeJS.ProcessEnv,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...TYPESCRIPT_ARGUMENTS, 'src/cli.ts', ...cliArguments],
    { cwd: SERVER_DIRECTORY, env, maxBuffer: MAX_CLI_OUTPUT_BYTES },
  );
  return stdout;
}
