import type { Assignment } from '../../../../domain/records';
import { calculateActualUnits } from '../../../../domain/timesheets';
import { selectRecords } from '../../db/record-queries';
import type { RecordWriter } from './record-writer';

interface UnitsRow {
  id: string;
  actualUnits: number;
  firstImportedUnits: number;
  latestImportedUnits: number;
  approvedHours: number;
}

// A schedule file can assign one resource to an activity twice. The first assignment gets the hours.
const SELECT_UNITS_SQL = `
  with approved as (
    select entry.activity_id, entry.resource_id, sum(entry.hours) as hours
    from time_entries entry join timesheets sheet on sheet.id = entry.timesheet_id
    where entry.activity_id = any($1) and not entry.is_deleted and sheet.state = 'approved'
    group by entry.activity_id, entry.resource_id
  )
  select
    assignments.id,
    actual_units as "actualUnits",
    coalesce(first_imported_units, 0) as "firstImportedUnits",
    coalesce(latest_imported_units, 0) as "latestImportedUnits",
    case when row_number() over (partition by activity_id, resource_id order by assignments.id) = 1
      then coalesce(approved.hours, 0) else 0 end as "approvedHours"
  from assignments
  left join imported_units on imported_units.assignment_id = assignments.id
  left join approved using (activity_id, resource_id)
  where activity_id = any($1) and not is_deleted`;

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
  const unitsById = new Map(
    rows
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
