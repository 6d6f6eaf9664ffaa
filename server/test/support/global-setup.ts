import type { TestProject } from 'vitest/node';

import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { createTestDatabase } from './test-database';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  const database = createDatabase(template.url, createLogger('error'));
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
