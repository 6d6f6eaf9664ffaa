// Collects drizzle-kit's SQL files into one JSON module, because a phone bundle has no file system.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS_DIRECTORY, readMigrationScripts } from './migration-scripts';

const json = JSON.stringify(readMigrationScripts(), null, 2);
writeFileSync(join(MIGRATIONS_DIRECTORY, 'scripts.json'), `${json}\n`);
