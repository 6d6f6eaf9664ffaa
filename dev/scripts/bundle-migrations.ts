// Collects drizzle-kit's SQL files into one JSON module, because a phone bundle has no file system.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MIGRATIONS_DIRECTORY = 'store/database/migrations';

const scripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.sql'))
  .sort()
  .map((fileName) => readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));

writeFileSync(join(MIGRATIONS_DIRECTORY, 'scripts.json'), `${JSON.stringify(scripts, null, 2)}\n`);
