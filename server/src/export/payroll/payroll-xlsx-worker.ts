// A child process: node payroll-xlsx-worker FROM TO OUTPUT_PATH, with DATABASE_URL set.
import { pino } from 'pino';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import { z } from 'zod';

import { createDatabase } from '../../db/database';
import {
  buildPayrollSql,
  PAYROLL_COLUMNS,
  type PayrollColumn,
  type PayrollRow,
} from './payroll-rows';

/** The writer stores a Date's UTC fields, and a string as text, never as a formula. */
function createCell(row: PayrollRow, { key, type }: PayrollColumn): Cell {
  switch (type) {
    case 'date':
      return { value: new Date(`${row[key]}T00:00:00Z`), format: 'yyyy-mm-dd' };
    case 'dateTime':
      return {
        value: new Date(`${row[key]}Z`.replace(' ', 'T')),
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

const { rows } = await database.$client.query<PayrollRow>(buildPayrollSql({ from, to }));
await database.$client.end();

const sheetRows: Cell[][] = [
  PAYROLL_COLUMNS.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
  ...rows.map((row) => PAYROLL_COLUMNS.map((column) => createCell(row, column))),
];
await writeExcelFile(sheetRows, {
  sheet: 'Payroll',
  columns: PAYROLL_COLUMNS.map(({ width }) => ({ width })),
  stickyRowsCount: 1,
}).toFile(outputPath);
