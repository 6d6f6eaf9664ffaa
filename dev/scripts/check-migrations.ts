// Fails if the device schema has changed since `npm run generate`. It writes only to a copy.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import bundledScripts from '@/store/database/migrations/scripts.json';

import { MIGRATIONS_DIRECTORY, readMigrationScripts } from './migration-scripts';

const directory = mkdtempSync(join(tmpdir(), 'workface-migrations-'));
cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
const options = ['--dialect=sqlite', '--schema=store/database/schema'];
const output = execFileSync(
  'drizzle-kit',
  ['generate', ...options, `--out=${relative('.', directory)}`],
  { encoding: 'utf8' },
);
rmSync(directory, { recursive: true });

// drizzle-kit exits with 0 after most errors, so only its success message is reliable.
const isSchemaCurrent = output.includes('No schema changes');
if (!isSchemaCurrent || !isDeepStrictEqual(bundledScripts, readMigrationScripts())) {
  console.error(`${MIGRATIONS_DIRECTORY} is stale. Run \`npm run generate\`.`);
  process.exitCode = 1;
}
