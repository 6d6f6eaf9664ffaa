import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStreamBody } from '@hono/node-server/utils/stream';
import { z } from '@hono/zod-openapi';

import { EXPORT_FORMATS, getPayrollBaseName, validateDateRange } from '../../../../domain/exports';
import type { Dependencies } from '../../dependencies';
import { createDownloadHeaders } from '../download-headers';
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

  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'workface-payroll-'));
  try {
    const outputPath = join(temporaryDirectory, 'export');
    await (format === 'csv'
      ? writePayrollCsv(dependencies.database, query, outputPath)
      : writePayrollXlsx(dependencies, query, outputPath));
    const file = await open(outputPath);
    const headers = {
      ...createDownloadHeaders(getPayrollBaseName(query), format),
      'Content-Length': String((await file.stat()).size),
    };
    return new Response(createStreamBody(file.createReadStream()), { headers });
  } finally {
    // The open handle keeps the content readable until the stream closes.
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
