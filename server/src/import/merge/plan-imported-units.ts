import { sql } from 'drizzle-orm';
import { importedUnits } from '../../db/schema/schedule';
import type { AssignmentMatching } from './plan-child-records';
import type { ProjectContext } from './project-context';

/**
 * Records the file's actual units, from which `actualUnits` is calculated. An assignment that was
 * made in the app starts from 0, because the file's units may already include its approved hours.
 */
export async function planImportedUnits(
  { database, plan, changes }: ProjectContext,
  { matches }: AssignmentMatching,
): Promise<void> {
  const storedIds = matches.filter(({ stored }) => stored).map(({ id }) => id);
  const storedUnits = await database
    .select()
    .from(importedUnits)
    .where(sql`${importedUnits.assignmentId} = any(${sql.param(storedIds)})`);
  const unitsById = new Map(storedUnits.map((units) => [units.assignmentId, units]));

  for (const { id, item, stored } of matches) {
    const previous = unitsById.get(id);
    if (item.actualUnits !== (previous?.latestImportedUnits ?? 0)) {
      plan.importedUnits.push({
        assignmentId: id,
        firstImportedUnits: stored ? (previous?.firstImportedUnits ?? 0) : item.actualUnits,
        latestImportedUnits: item.actualUnits,
      });
      if (stored) {
        changes.changedIds.add(item.activityId);
      }
    }
  }
}
