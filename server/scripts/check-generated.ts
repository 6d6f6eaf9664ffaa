import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import drizzleConfig from '../drizzle.config';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { renderApiFiles } from './openapi';

/** Runs drizzle-kit on a copy of the migrations, so that the check writes nothing here. */
async function areMigrationsCurrent(): Promise<boolean> {
  const directory = await mkdtemp(path.join(tmpdir(), 'workface-migrations-'));
  try {
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const options = [
      `--dialect=${drizzleConfig.dialect}`,
      `--schema=${drizzleConfig.schema}`,
      // drizzle-kit accepts only a relative output path.
      `--out=${path.relative('.', directory)}`,
      ...(drizzleConfig.casing ? [`--casing=${drizzleConfig.casing}`] : []),
    ];
    // drizzle-kit exits with 0 after most errors, so only its success message is reliable.
    const output = execFileSync('drizzle-kit', ['generate', ...options], { encoding: 'utf8' });
    return output.includes('No schema changes');
  } finally {
    await rm(directory, { recursive: true });
  }
}

const stalePaths = (await areMigrationsCurrent()) ? [] : [MIGRATIONS_DIRECTORY];
for (const file of await renderApiFiles()) {
  if ((await readFile(file.path, 'utf8')) !== file.content) {
    stalePaths.push(file.path);
  }
}
for (const stalePath of stalePaths) {
  console.error(`${path.relative('.', stalePath)} is stale. Run \`npm run generate\`.`);
  process.exitCode = 1;
}
