import { groupBy } from '../../../../domain/collections';
import { getAssignmentKey } from '../../../../domain/natural-keys';
import type { Assignment } from '../../../../domain/records';
import { calculateActualUnits } from '../../../../domain/timesheets';
import { selectRecords } from '../../db/record-queries';
import type { RecordWriter } from './record-writer';

interface UnitsRow extends Pick<Assignment, 'id' | 'activityId' | 'resourceId' | 'actualUnits'> {
  firstImportedUnits: number;
  latestImportedUnits: number;
  /** All approved hours of the resource on the activity. */
  approvedHours: number;
}

const SELECT_UNITS_SQL = `
  with approved as (
    select entry.activity_id, entry.resource_id, sum(entry.hours) as hours
    from time_entries entry join timesheets sheet on sheet.id = entry.timesheet_id
    where entry.activity_id = any($1) and not entry.is_deleted and sheet.state = 'approved'
    group by entry.activity_id, entry.resource_id
  )
  select
    assignments.id, activity_id as "activityId", resource_id as "resourceId",
    actual_units as "actualUnits",
    coalesce(first_imported_units, 0) as "firstImportedUnits",
    coalesce(latest_imported_units, 0) as "latestImportedUnits",
    coalesce(approved.hours, 0) as "approvedHours"
  from assignments
  left join imported_units on imported_units.assignment_id = assignments.id
  left join approved using (activity_id, resource_id)
  where activity_id = any($1) and not is_deleted
  order by assignments.id`;

/**
 * A schedule file can assign one resource to an activity several times. The first of `rows` gets
 * the approved hours, less those that the file has added to the others since the first import.
 */
function distributeApprovedHours(rows: UnitsRow[]): UnitsRow[] {
  const hoursOnOtherRows = rows
    .slice(1)
    .reduce((sum, row) => sum + Math.max(0, row.latestImportedUnits - row.firstImportedUnits), 0);
  return rows.map((row, index) => ({
    ...row,
    approvedHours: index === 0 ? Math.max(0, row.approvedHours - hoursOnOtherRows) : 0,
  }));
}

/**
 * Flushes the writer, then corrects `actualUnits` of these activities' assignments from the stored
 * imported units and approved hours. No version changes. Returns the corrected assignments.
 */
export async function recalculateActualUnits(
  writer: RecordWriter,
  activityIds: readonly string[],
): Promise<Assignment[]> {
  if (activityIds.length === 0) {
    return [];
  }
  await writer.flush();
  const { rows } = await writer.database.$client.query<UnitsRow>(SELECT_UNITS_SQL, [activityIds]);
  const rowsByPair = groupBy(rows, (row) => getAssignmentKey(row.activityId, row.resourceId));
  const unitsById = new Map(
    [...rowsByPair.values()]
      .flatMap(distributeApprovedHours)
      .filter((row) => calculateActualUnits(row) !== row.actualUnits)
      .map((row) => [row.id, calculateActualUnits(row)]),
  );
  const assignments = await selectRecords(writer.database, 'assignment', 'id', [
    ...unitsById.keys(),
  ]);
  return assignments.map((assignment) => {
    const actualUnits = unitsById.get(assignment.id) ?? assignment.actualUnits;
    return writer.updateWithoutVersion('assignment', assignment, { actualUnits });
  });
}
