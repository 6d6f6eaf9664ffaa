import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inject } from 'vitest';

import { startSmtpInbox } from './smtp-inbox';
import { createTestDatabase } from './test-database';

export const TEST_PUBLIC_URL = 'http://workface.test';

/** Creates what a server needs around it: a migrated database, an inbox and a media directory. */
export async function createTestEnvironment() {
  const testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  const inbox = await startSmtpInbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'workface-media-'));
  return {
    testDatabase,
    inbox,
    settings: {
      DATABASE_URL: testDatabase.url,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: TEST_PUBLIC_URL,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Workface <workface@example.com>',
      MEDIA_DIRECTORY: mediaDirectory,
    },
    async dispose() {
      await inbox.stop();
      await testDatabase.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
