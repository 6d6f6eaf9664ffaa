import path from 'node:path';

// The worker is this module's sibling: a .ts file in src/import/, and a .js file in the bundle.
export const IMPORT_WORKER_URL = new URL(
  `./import-worker${path.extname(import.meta.url)}`,
  import.meta.url,
);
