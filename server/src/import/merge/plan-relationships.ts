import type { RecordFields } from '../../../../domain/entities';
import { getRequired } from '../collections';
import { matchRecords } from './match-records';
import { RELATIONSHIP_POLICY } from './merge-policies';
import { mergeRecord, removeRecord, type MergeOutcome } from './merge-record';
import type { ActivityIds, ProjectContext } from './project-context';
import { selectStoredRecords } from './stored-records';

/** The activities of all projects in this import. */
export interface ImportedActivities {
  idsByKey: Map<string, string>;
  /** Also holds the activities that this import hides. */
  ids: Set<string>;
}

function getMatchKeys({
  predecessorId,
  successorId,
  type,
}: RecordFields<'relationship'>): string[] {
  return [`${predecessorId}/${successorId}/${type}`];
}

/**
 * Plans the relationships whose successor is in this project. A relationship from a project outside
 * this import is neither added nor removed, because the file does not describe that project.
 */
export async function planRelationships(
  { database, plan, changes, schedule }: ProjectContext,
  activityIds: ActivityIds,
  imported: ImportedActivities,
): Promise<void> {
  const items = schedule.relationships
    .filter(({ predecessorKey }) => imported.idsByKey.has(predecessorKey))
    .map(({ predecessorKey, successorKey, type, lagHours }) => ({
      predecessorId: getRequired(imported.idsByKey, predecessorKey),
      successorId: getRequired(activityIds.byKey, successorKey),
      type,
      lagHours,
    }));
  const successorIds = [...activityIds.stored, ...changes.removedIds];
  const { matches, unmatched } = matchRecords(
    await selectStoredRecords(database, 'relationship', 'successorId', successorIds),
    items,
    { getItemKeys: getMatchKeys, getAppRecordKeys: getMatchKeys },
  );

  function noteOutcome(outcome: MergeOutcome, link: RecordFields<'relationship'>): void {
    // A project's preview must not depend on which other projects the planner selects.
    if (outcome !== 'unchanged' && changes.labelsById.has(link.predecessorId)) {
      changes.changedIds.add(link.successorId);
    }
  }
  for (const match of matches) {
    noteOutcome(mergeRecord({ plan }, RELATIONSHIP_POLICY, match, match.item), match.item);
  }
  for (const stored of unmatched.filter(({ record }) => imported.ids.has(record.predecessorId))) {
    noteOutcome(removeRecord({ plan }, RELATIONSHIP_POLICY, stored), stored.record);
  }
}
