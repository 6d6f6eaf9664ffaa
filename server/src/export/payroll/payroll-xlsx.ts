import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { validateXlsxRowCount, type DateRange } from '../../../../domain/exports';
import { assertValid } from '../../../../domain/rule-violation';
import type { Dependencies } from '../../dependencies';
import { countPayrollRows } from './payroll-rows';

const WORKER_TIMEOUT_MS = 300_000;

/** The worker lies beside this module, as TypeScript in src/ and as JavaScript in the bundle. */
const WORKER_PATH = fileURLToPath(
  new URL(`payroll-xlsx-worker${extname(import.meta.url)}`, import.meta.url),
);

/** Runs in a child process, because a large workbook takes seconds of CPU and much memory. */
export async function writePayrollXlsx(
  { config, database }: Pick<Dependencies, 'config' | 'database'>,
  range: DateRange,
  outputPath: string,
): Promise<void> {
  assertValid(validateXlsxRowCount(await countPayrollRows(database, range)));
  await promisify(execFile)(
    process.execPath,
    [...process.execArgv, WORKER_PATH, range.from, range.to, outputPath],
    {
      env: { ...process.env, DATABASE_URL: config.databaseUrl },
      timeout: WORKER_TIMEOUT_MS,
    },
  );
}
