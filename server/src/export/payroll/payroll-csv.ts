import { writeFile } from 'node:fs/promises';
import { stringify, type Options } from 'csv-stringify/sync';

import type { DateRange } from '../../../../domain/exports';
import type { Database } from '../../db/database';
import { PAYROLL_COLUMNS, readPayrollBatches } from './payroll-rows';

const CSV_OPTIONS: Options = {
  columns: PAYROLL_COLUMNS.map(({ key, header }) => ({ key, header })),
  record_delimiter: 'windows',
  // An apostrophe before =, +, - and @ keeps a spreadsheet from running the text as a formula.
  escape_formulas: true,
  // Line breaks of any kind, and the separators that spreadsheets use in other locales.
  quoted_match: /[\r\n;\t]/,
};

async function* generateCsv(database: Database, range: DateRange): AsyncGenerator<string> {
  // Without a byte order mark, Excel reads UTF-8 in the system's code page.
  yield stringify([], { ...CSV_OPTIONS, header: true, bom: true });
  for await (const rows of readPayrollBatches(database, range)) {
    yield stringify(rows, CSV_OPTIONS);
  }
}

export function writePayrollCsv(
  database: Database,
  range: DateRange,
  outputPath: string,
): Promise<void> {
  return writeFile(outputPath, generateCsv(database, range));
}
