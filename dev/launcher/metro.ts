import { spawn, type ChildProcess } from 'node:child_process';

import { METRO_PORT, METRO_SETTINGS, PREVIEW_URL } from '@/dev/preview/addresses';
import { PROJECT_DIRECTORY, waitForChildProcess } from '@/dev/stack/server-process';

/** Starts Metro in this terminal, so that its key commands work, and waits for the preview page. */
export async function startMetro(): Promise<ChildProcess> {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', `${METRO_PORT}`],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...METRO_SETTINGS }, stdio: 'inherit' },
  );
  await waitForChildProcess(metro, PREVIEW_URL, () => "See Metro's output above.");
  return metro;
}
