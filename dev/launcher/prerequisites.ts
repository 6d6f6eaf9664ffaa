import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { createDatabaseIfMissing } from '@/dev/stack/database';
import { SERVER_DIRECTORY } from '@/dev/stack/server-process';

/** A problem that the developer can fix. Its message says how, and no stack trace is printed. */
export class PrerequisiteError extends Error {}

export function checkServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new PrerequisiteError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

export async function checkPortIsFree(port: number, settingName: string): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new PrerequisiteError(
      `Port ${port} is not available (${error}). Stop the program that uses it, or set ${settingName}.`,
    );
  }
  await once(server.close(), 'close');
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    // Node reports a refused connection to a host with several addresses as an AggregateError.
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    throw new PrerequisiteError(
      `Cannot use PostgreSQL (${cause}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to a server on which you can create databases:\n' +
        '  DATABASE_URL=postgres://user:password@localhost:5432/workface_dev npm run dev',
    );
  }
}
