import type { Project } from '../../../../domain/records';
import type { Queryable } from '../../db/database';
import { selectRecords } from '../../db/record-queries';
import {
  selectAllStoredRecords,
  selectStoredRecords,
  type StoredRecord,
} from '../../import/merge/stored-records';
import type { ScheduleFormat } from '../../import/schedule';

const PROGRESS_FROM_SQL = `
  activities activity
  left join import_baselines baseline on baseline.record_id = activity.id
  left join json_to_record(baseline.fields) as imported(
    status text, "actualStart" date, "actualFinish" date, "percentComplete" integer, "remainingHours" float8
  ) on true`;
/** True for an activity whose progress differs from its baseline's, and for one without a baseline. */
const DIFFERS_SQL = `
  (activity.status, activity.actual_start, activity.actual_finish, activity.percent_complete, activity.remaining_hours)
  is distinct from
  (imported.status, imported."actualStart", imported."actualFinish", imported."percentComplete", imported."remainingHours")`;

export interface ProgressUpdate extends StoredRecord<'activity'> {
  /** The codes of the activity's WBS node and its ancestors, from the project down. */
  wbsCodes: string[];
  wbsName: string;
}

export interface ProjectProgress {
  project: Project;
  /** Null for a project that was made in the app. */
  format: ScheduleFormat | null;
  activityCount: number;
  /** Imported activities whose progress differs from the last import. */
  updateCount: number;
  /** Activities that were made in the app. */
  appActivityCount: number;
}

export function isP6Format(format: ScheduleFormat | null | undefined): boolean {
  return format === 'xer' || format === 'pmxml';
}

/** The activities whose progress differs from the last import, and those made in the app. */
export async function listProgressUpdates(
  database: Queryable,
  projectId: string,
): Promise<ProgressUpdate[]> {
  const { rows } = await database.$client.query<{ id: string }>(
    `select activity.id from ${PROGRESS_FROM_SQL}
     where activity.project_id = $1 and not activity.is_deleted and ${DIFFERS_SQL}`,
    [projectId],
  );
  const activities = await selectStoredRecords(
    database,
    'activity',
    'id',
    rows.map((row) => row.id),
  );
  const wbsNodes = await selectRecords(database, 'wbsNode', 'projectId', [projectId]);
  const nodesById = new Map(wbsNodes.map((node) => [node.id, node]));

  function listWbsCodes(wbsId: string | null): string[] {
    const node = nodesById.get(wbsId ?? '');
    return node ? [...listWbsCodes(node.parentId), node.code] : [];
  }
  const collator = new Intl.Collator('en', { numeric: true });
  return activities
    .map((activity) => ({
      ...activity,
      wbsCodes: listWbsCodes(activity.record.wbsId),
      wbsName: nodesById.get(activity.record.wbsId)?.name ?? '',
    }))
    .sort((first, second) => collator.compare(first.record.code, second.record.code));
}

/** Every project that is not deleted, by name, with archived ones last. */
export async function listProjectProgress(database: Queryable): Promise<ProjectProgress[]> {
  type Counts = Pick<ProjectProgress, 'activityCount' | 'updateCount' | 'appActivityCount'>;
  const { rows } = await database.$client.query<Counts & { projectId: string }>(`
    select activity.project_id as "projectId",
      count(*)::integer as "activityCount",
      count(baseline.record_id) filter (where ${DIFFERS_SQL})::integer as "updateCount",
      count(*) filter (where baseline.record_id is null)::integer as "appActivityCount"
    from ${PROGRESS_FROM_SQL} where not activity.is_deleted group by activity.project_id`);
  const countsByProject = new Map(rows.map(({ projectId, ...counts }) => [projectId, counts]));
  const noCounts = { activityCount: 0, updateCount: 0, appActivityCount: 0 };

  return (await selectAllStoredRecords(database, 'project'))
    .filter(({ record }) => !record.isDeleted)
    .map(({ record, baseline }) => ({
      project: record,
      format: baseline?.details?.format ?? null,
      ...(countsByProject.get(record.id) ?? noCounts),
    }))
    .sort(
      ({ project: first }, { project: second }) =>
        Number(first.isArchived) - Number(second.isArchived) ||
        first.name.localeCompare(second.name) ||
        first.code.localeCompare(second.code),
    );
}
