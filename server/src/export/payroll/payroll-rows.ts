import pg from 'pg';

import type { CalendarDate } from '../../../../domain/dates';
import type { DateRange } from '../../../../domain/exports';
import type { Database } from '../../db/database';

export interface PayrollRow {
  person: string;
  email: string | null;
  project: string | null;
  activityCode: string;
  activityName: string;
  wbs: string | null;
  day: CalendarDate;
  hours: number;
  approver: string;
  /** `YYYY-MM-DD HH:MM:SS` in UTC, which spreadsheets read as a time. */
  approvedAt: string;
}

export interface PayrollColumn {
  key: keyof PayrollRow;
  header: string;
  type: 'text' | 'number' | 'date' | 'dateTime';
  /** In characters. */
  width: number;
}

export const PAYROLL_COLUMNS: PayrollColumn[] = [
  { key: 'person', header: 'Person', type: 'text', width: 24 },
  { key: 'email', header: 'E-mail', type: 'text', width: 28 },
  { key: 'project', header: 'Project', type: 'text', width: 28 },
  { key: 'activityCode', header: 'Activity ID', type: 'text', width: 14 },
  { key: 'activityName', header: 'Activity', type: 'text', width: 36 },
  { key: 'wbs', header: 'WBS', type: 'text', width: 24 },
  { key: 'day', header: 'Day', type: 'date', width: 12 },
  { key: 'hours', header: 'Hours', type: 'number', width: 8 },
  { key: 'approver', header: 'Approver', type: 'text', width: 24 },
  { key: 'approvedAt', header: 'Approved at (UTC)', type: 'dateTime', width: 20 },
];

// The dates are literals because COPY takes no parameters.
function buildApprovedEntriesSql({ from, to }: DateRange): string {
  return `time_entries entry join timesheets sheet on sheet.id = entry.timesheet_id
    and sheet.state = 'approved' and not entry.is_deleted and entry.hours > 0
    and entry.day between ${pg.escapeLiteral(from)} and ${pg.escapeLiteral(to)}`;
}

/** Selects a `PayrollRow` for each approved entry, also on deleted activities, by person and day. */
export function buildPayrollSql(range: DateRange): string {
  return `
    select
      coalesce(users.name, resources.name) as "person",
      users.email as "email",
      projects.name as "project",
      coalesce(activities.code, entry.activity_code) as "activityCode",
      coalesce(activities.name, entry.activity_name) as "activityName",
      wbs_nodes.name as "wbs",
      to_char(entry.day, 'YYYY-MM-DD') as "day",
      entry.hours as "hours",
      sheet.reviewed_by_name as "approver",
      to_char(sheet.reviewed_at at time zone 'UTC', 'YYYY-MM-DD HH24:MI:SS') as "approvedAt"
    from ${buildApprovedEntriesSql(range)}
    left join resources on resources.id = entry.resource_id
    left join users on users.resource_id = entry.resource_id
    left join activities on activities.id = entry.activity_id
    left join wbs_nodes on wbs_nodes.id = activities.wbs_id
    left join projects on projects.id = activities.project_id
    order by "person", entry.resource_id, entry.day, "activityCode", entry.activity_id`;
}

export async function countPayrollRows(database: Database, range: DateRange): Promise<number> {
  const { rows } = await database.$client.query<{ rowCount: number }>(
    `select count(*)::int as "rowCount" from ${buildApprovedEntriesSql(range)}`,
  );
  return rows[0]?.rowCount ?? 0;
}
