import type { CalendarDate } from './dates';
import type { RuleViolation } from './rule-violation';

export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_BY_FORMAT: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Both days are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** The XLSX writer holds a whole workbook in memory, about 2.5 kB a row. CSV has no limit. */
export const MAX_XLSX_ROW_COUNT = 300_000;

export function validateDateRange({ from, to }: DateRange): RuleViolation | null {
  return from <= to
    ? null
    : { code: 'range_reversed', message: 'The last day must not be before the first day' };
}

export function validateXlsxRowCount(rowCount: number): RuleViolation | null {
  return rowCount <= MAX_XLSX_ROW_COUNT
    ? null
    : {
        code: 'too_many_rows',
        message: `An XLSX export holds up to ${MAX_XLSX_ROW_COUNT.toLocaleString('en')} entries. Choose CSV or a shorter range`,
      };
}

export function getPayrollBaseName({ from, to }: DateRange): string {
  return `payroll-${from}-to-${to}`;
}
