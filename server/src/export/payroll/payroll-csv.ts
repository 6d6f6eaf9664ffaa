import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';

import type { DateRange } from '../../../../domain/exports';
import type { Database } from '../../db/database';
import { buildPayrollSql, PAYROLL_COLUMNS, type PayrollColumn } from './payroll-rows';

/** Without it, Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets run a cell that starts with one of these; the last four are full-width forms. */
const FORMULA_PREFIXES = ['=', '+', '-', '@', '\t', '\r', '＝', '＋', '－', '＠'];

/** Puts an apostrophe before text that would run as a formula. */
function buildCellSql({ key, type }: PayrollColumn): string {
  const value = pg.escapeIdentifier(key);
  const prefixList = FORMULA_PREFIXES.map(pg.escapeLiteral).join();
  return type === 'text'
    ? `case when left(${value}, 1) in (${prefixList}) then '''' || ${value} else ${value} end`
    : value;
}

/** Text is always quoted, so that a spreadsheet that splits on semicolons keeps it in one cell. */
function buildCopySql(range: DateRange): string {
  const cells = PAYROLL_COLUMNS.map(
    (column) => `${buildCellSql(column)} as ${pg.escapeIdentifier(column.header)}`,
  );
  const textHeaders = PAYROLL_COLUMNS.filter(({ type }) => type === 'text').map(({ header }) =>
    pg.escapeIdentifier(header),
  );
  return `copy (select ${cells.join()} from (${buildPayrollSql(range)}) payroll)
    to stdout (format csv, header, force_quote (${textHeaders.join()}))`;
}

/** PostgreSQL formats the CSV and this process only passes the bytes on, so memory stays flat. */
export async function writePayrollCsv(
  database: Database,
  range: DateRange,
  outputPath: string,
): Promise<void> {
  await writeFile(outputPath, BYTE_ORDER_MARK);
  // The pool's connections are in pipeline mode, which does not support COPY.
  const client = new pg.Client({ ...database.$client.options, pipeline: false });
  const connectionFailure = new AbortController();
  client.on('error', (error) => connectionFailure.abort(error));
  await client.connect();
  try {
    await pipeline(
      client.query(copyTo(buildCopySql(range))),
      createWriteStream(outputPath, { flags: 'a' }),
      {
        signal: connectionFailure.signal,
      },
    );
  } finally {
    await client.end();
  }
}
