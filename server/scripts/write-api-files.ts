import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderApiFiles } from './openapi';

for (const file of await renderApiFiles()) {
  await mkdir(path.dirname(file.path), { recursive: true });
  await writeFile(file.path, file.content);
}
