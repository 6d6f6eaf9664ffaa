import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MIGRATIONS_DIRECTORY = 'store/database/migrations';

/** Returns the content of drizzle-kit's SQL files for the device database, oldest first. */
export function readMigrationScripts(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
}
