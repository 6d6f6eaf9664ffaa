import { once } from 'node:events';
import path from 'node:path';

import { startMetro } from './launcher/metro';
import {
  checkPortIsFree,
  checkServerPackages,
  prepareDatabase,
  PrerequisiteError,
} from './launcher/prerequisites';
import { formatSummary } from './launcher/summary';
import { METRO_PORT, PREVIEW_SERVER_SETTINGS } from './preview/addresses';
import { seedStack } from './seed';
import { startStack, type Stack } from './stack';
import { getConfiguredDatabaseUrl } from './stack/database';
import { stopChildProcess } from './stack/server-process';

const SERVER_PORT = Number(process.env.PORT || 3000);
const INBOX_PORT = Number(process.env.INBOX_PORT || 8025);

function startDevelopmentStack(databaseUrl: string): Promise<Stack> {
  return startStack({
    databaseUrl,
    serverPort: SERVER_PORT,
    inboxPagePort: INBOX_PORT,
    serverSettings: {
      ...PREVIEW_SERVER_SETTINGS,
      // A phone connects over the local network.
      HOST: process.env.HOST || '0.0.0.0',
      PUBLIC_URL: process.env.PUBLIC_URL || `http://localhost:${SERVER_PORT}`,
      LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
      MEDIA_DIRECTORY: path.join(__dirname, 'data', 'media'),
    },
    onServerOutput: (output) => process.stdout.write(output),
  });
}

async function seedIfEmpty(stack: Stack): Promise<void> {
  const users = await stack.queryDatabase('SELECT FROM users LIMIT 1');
  if (users.length === 0) {
    console.log('Creating the test logins and sample projects…');
    await seedStack(stack);
  }
}

async function runDevelopmentEnvironment(): Promise<void> {
  const databaseUrl = getConfiguredDatabaseUrl();
  checkServerPackages();
  await checkPortIsFree(SERVER_PORT, 'PORT');
  await checkPortIsFree(INBOX_PORT, 'INBOX_PORT');
  await checkPortIsFree(METRO_PORT, 'METRO_PORT');
  await prepareDatabase(databaseUrl);

  console.log('Starting the server…');
  const stack = await startDevelopmentStack(databaseUrl);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  try {
    await seedIfEmpty(stack);
    const metro = await startMetro();
    console.log(formatSummary(SERVER_PORT, stack.inbox.pageUrl));
    // In a terminal Metro reads Ctrl-C as a key and exits, so no signal reaches this process.
    await Promise.race([stopSignal, once(metro, 'exit')]);
    await stopChildProcess(metro);
  } finally {
    await stack.stop();
  }
}

runDevelopmentEnvironment().catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
