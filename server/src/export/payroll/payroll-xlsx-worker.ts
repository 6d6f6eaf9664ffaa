// A child process: node payroll-xlsx-worker FROM TO OUTPUT_PATH, with DATABASE_URL set.
import { pino } from 'pino';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { z } from 'zod';

import { createDatabase } from '../../db/database';
import { PAYROLL_COLUMNS, readPayrollBatches, type PayrollRow } from './payroll-rows';

/** The writer stores a Date's UTC fields, and a string as text, never as a formula. */
function createCell(row: PayrollRow, key: keyof PayrollRow): Cell {
  switch (key) {
    case 'day':
      return { value: new Date(`${row.day}T00:00:00Z`), format: 'yyyy-mm-dd' };
    case 'approvedAt':
      return {
        value: new Date(`${row.approvedAt.replace(' ', 'T')}Z`),
        format: 'yyyy-mm-dd hh:mm:ss',
      };
    default:
      return row[key];
  }
}

const [from, to, outputPath] = z
  .tuple([z.string(), z.string(), z.string()])
  .parse(process.argv.slice(2));
const database = createDatabase(
  z.string().parse(process.env.DATABASE_URL),
  pino({ enabled: false }),
);

const sheetRows: Cell[][] = [
  PAYROLL_COLUMNS.map(({ header }) => ({ value: header, fontWeight: 'bold' })),
];
for await (const rows of readPayrollBatches(database, { from, to })) {
  sheetRows.push(...rows.map((row) => PAYROLL_COLUMNS.map(({ key }) => createCell(row, key))));
}
await database.$client.end();

await writeExcelFile(sheetRows, {
  sheet: 'Payroll',
  columns: PAYROLL_COLUMNS.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
}).toFile(outputPath);
