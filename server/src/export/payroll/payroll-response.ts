import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { z } from '@hono/zod-openapi';

import {
  EXPORT_FORMATS,
  getPayrollFileName,
  MIME_BY_FORMAT,
  validateDateRange,
} from '../../../../domain/exports';
import type { Dependencies } from '../../dependencies';
import { writePayrollCsv } from './payroll-csv';
import { writePayrollXlsx } from './payroll-xlsx';

/** PostgreSQL has no year 0. */
const MIN_DATE = '0001-01-01';

function createDateSchema(message: string): z.ZodISODate {
  return z.iso.date(message).refine((date) => date >= MIN_DATE, message);
}

export const payrollQuerySchema = z
  .object({
    from: createDateSchema('Enter the first day as YYYY-MM-DD'),
    to: createDateSchema('Enter the last day as YYYY-MM-DD'),
    format: z.enum(EXPORT_FORMATS, 'Choose xlsx or csv'),
  })
  .superRefine((query, context) => {
    const violation = validateDateRange(query);
    if (violation) {
      context.addIssue({ code: 'custom', path: ['to'], message: violation.message });
    }
  });

export type PayrollQuery = z.infer<typeof payrollQuerySchema>;

/**
 * Writes the export to a temporary file and streams that. A failure is then an error status, never
 * a truncated payroll, and a slow download holds no database connection.
 */
export async function createPayrollResponse(
  dependencies: Pick<Dependencies, 'config' | 'database'>,
  query: PayrollQuery,
): Promise<Response> {
  const { format } = query;
  const fileName = getPayrollFileName(query, format);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'workface-payroll-'));
  try {
    const outputPath = join(temporaryDirectory, fileName);
    await (format === 'csv'
      ? writePayrollCsv(dependencies.database, query, outputPath)
      : writePayrollXlsx(dependencies, query, outputPath));
    const file = await open(outputPath);
    const headers = {
      'Content-Type':
        format === 'csv' ? `${MIME_BY_FORMAT.csv}; charset=utf-8` : MIME_BY_FORMAT.xlsx,
      'Content-Length': String((await file.stat()).size),
      'Content-Disposition': `attachment; filename="${fileName}"`,
      'Cache-Control': 'private, no-store',
    };
    return new Response(Readable.toWeb(file.createReadStream()), { headers });
  } finally {
    // The open handle keeps the content readable until the stream closes.
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
