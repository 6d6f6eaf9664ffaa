import { fileURLToPath } from 'node:url';
import openapiTS, { astToString } from 'openapi-typescript';

import { createApp } from '../src/app';
import { createSessionStore } from '../src/auth/sessions';
import { loadConfig } from '../src/config';
import { createDatabase } from '../src/db/database';
import type { Dependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { createMailer } from '../src/mail/mailer';

/** Building the routes opens no connection, so these addresses are never used. */
const PLACEHOLDER_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/workface',
  PUBLIC_URL: 'https://workface.invalid',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'workface@mail.invalid',
  MEDIA_DIRECTORY: 'media',
};

const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n\n';

interface GeneratedFile {
  path: string;
  content: string;
}

/** The real event server is left out because it connects to PostgreSQL when it is created. */
function createUnconnectedDependencies(): Dependencies {
  const config = loadConfig(PLACEHOLDER_ENVIRONMENT);
  const logger = createLogger('silent');
  const database = createDatabase(config.databaseUrl, logger);
  return {
    config,
    logger,
    database,
    sessions: createSessionStore(database),
    mailer: createMailer(config, logger),
    events: { attach() {}, publishCommit() {}, disconnectSession() {}, async close() {} },
  };
}

/** Returns the OpenAPI document and the app's API types for the current routes. */
export async function renderApiFiles(): Promise<GeneratedFile[]> {
  const document = createApp(createUnconnectedDependencies()).getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Workface API', version: '1.0.0' },
  });

  const documentJson = `${JSON.stringify(document, null, 2)}\n`;
  return [
    { path: fileURLToPath(new URL('../openapi.json', import.meta.url)), content: documentJson },
    {
      path: fileURLToPath(new URL('../../api/schema.d.ts', import.meta.url)),
      content: TYPES_HEADER + astToString(await openapiTS(documentJson)),
    },
  ];
}
