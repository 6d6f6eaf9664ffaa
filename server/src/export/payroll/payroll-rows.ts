import type { CalendarDate } from '../../../../domain/dates';
import type { DateRange } from '../../../../domain/exports';
import type { Database } from '../../db/database';

const BATCH_ROW_COUNT = 2000;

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

/** `width` is in characters. */
export const PAYROLL_COLUMNS: { key: keyof PayrollRow; header: string; width: number }[] = [
  { key: 'person', header: 'Person', width: 24 },
  { key: 'email', header: 'E-mail', width: 28 },
  { key: 'project', header: 'Project', width: 28 },
  { key: 'activityCode', header: 'Activity ID', width: 14 },
  { key: 'activityName', header: 'Activity', width: 36 },
  { key: 'wbs', header: 'WBS', width: 24 },
  { key: 'day', header: 'Day', width: 12 },
  { key: 'hours', header: 'Hours', width: 8 },
  { key: 'approver', header: 'Approver', width: 24 },
  { key: 'approvedAt', header: 'Approved at (UTC)', width: 20 },
];

const APPROVED_ENTRIES_SQL = `
  time_entries entry join timesheets sheet on sheet.id = entry.timesheet_id
    and sheet.state = 'approved' and not entry.is_deleted and entry.hours > 0
    and entry.day between $1 and $2`;

// Deleted activities are joined too: their hours are still paid.
const DECLARE_CURSOR_SQL = `
  declare payroll_rows no scroll cursor for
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
  from ${APPROVED_ENTRIES_SQL}
  left join resources on resources.id = entry.resource_id
  left join users on users.resource_id = entry.resource_id
  left join activities on activities.id = entry.activity_id
  left join wbs_nodes on wbs_nodes.id = activities.wbs_id
  left join projects on projects.id = activities.project_id
  order by "person", entry.resource_id, entry.day, "activityCode", entry.activity_id`;

export async function countPayrollRows(database: Database, range: DateRange): Promise<number> {
  const { rows } = await database.$client.query<{ rowCount: number }>(
    `select count(*)::int as "rowCount" from ${APPROVED_ENTRIES_SQL}`,
    [range.from, range.to],
  );
  return rows[0]?.rowCount ?? 0;
}

/** Yields the approved entries from one snapshot, by person and day, in batches of bounded size. */
export async function* readPayrollBatches(
  database: Database,
  range: DateRange,
): AsyncGenerator<PayrollRow[]> {
  const client = await database.$client.connect();
  try {
    await client.query('begin read only');
    await client.query(DECLARE_CURSOR_SQL, [range.from, range.to]);
    let rows: PayrollRow[];
    do {
      ({ rows } = await client.query<PayrollRow>(`fetch ${BATCH_ROW_COUNT} from payroll_rows`));
      yield rows;
    } while (rows.length === BATCH_ROW_COUNT);
  } finally {
    // Closing the connection ends the transaction, whatever state a failure left it in.
    client.release(true);
  }
}
