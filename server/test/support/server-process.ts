import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { vi } from 'vitest';

import { createApiClient } from './api-client';

export type NodeProcess = ReturnType<typeof spawnNodeProcess>;

/** Runs a script with `settings` as its whole environment, and collects what it prints. */
export function spawnNodeProcess(args: string[], settings: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, args, { env: settings });
  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }
  const exitPromise = once(child, 'exit').then(([exitCode]) => exitCode);
  const closePromise = once(child, 'close');
  return {
    outputLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async waitForResult() {
      await closePromise;
      return { exitCode: child.exitCode, output: outputLines.join('\n') };
    },
    /** Resolves to the exit code, which is null after SIGKILL. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitPromise;
    },
  };
}

/** Waits for the server's log line with its port, and adds a client for that port. */
export async function waitUntilListening(serverProcess: NodeProcess) {
  const { outputLines, isRunning } = serverProcess;
  const listeningLine = await vi.waitUntil(
    () => {
      if (!isRunning()) {
        throw new Error(`Server exited before listening:\n${outputLines.join('\n')}`);
      }
      return outputLines.find((line) => line.includes('Server listening'));
    },
    { timeout: 40_000, interval: 20 },
  );
  const url = `http://127.0.0.1:${JSON.parse(listeningLine).port}`;
  return { ...serverProcess, url, ...createApiClient(url) };
}
