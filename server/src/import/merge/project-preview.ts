import { createHash } from 'node:crypto';
import type { CalendarDate } from '../../../../domain/dates';
import type { Project } from '../../../../domain/records';
import { getRequired } from '../collections';
import { getDatePart } from '../local-date-time';
import type { ScheduleProject } from '../schedule';
import type { ActivityLabel, Conflict } from './import-plan';
import type { ProjectContext } from './project-context';

const MAX_LISTED_ACTIVITY_COUNT = 50;
const MAX_LISTED_CONFLICT_COUNT = 200;

/** The first items of a list that can be too long to show. */
export interface PartialList<Item> {
  count: number;
  items: Item[];
}

export type ConflictPreview = Omit<Conflict, 'activityId'> & { activity: ActivityLabel | null };

export interface ProjectPreview {
  key: string;
  code: string;
  name: string;
  dataDate: CalendarDate | null;
  activityCount: number;
  /** The project that the import updates; null when it creates one. */
  target: Pick<Project, 'id' | 'code' | 'name' | 'dataDate'> | null;
  isFileOlder: boolean;
  hasStructureChanges: boolean;
  added: PartialList<ActivityLabel>;
  changed: PartialList<ActivityLabel>;
  removed: PartialList<ActivityLabel>;
  conflicts: PartialList<ConflictPreview>;
  /** Covers every change and conflict, but not the planner's choices or unrelated field edits. */
  fingerprint: string;
}

function truncateList<Item>(items: Item[], maxCount: number): PartialList<Item> {
  return { count: items.length, items: items.slice(0, maxCount) };
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function createProjectPreview(
  project: ScheduleProject,
  target: Project | undefined,
  { changes, schedule }: ProjectContext,
): ProjectPreview {
  const listLabels = (ids: Iterable<string>): ActivityLabel[] =>
    Array.from(ids, (id) => getRequired(changes.labelsById, id)).sort(
      (first, second) =>
        compareText(first.code, second.code) || compareText(first.name, second.name),
    );
  // An activity with a conflict counts as changed whichever side the planner chooses.
  const conflictIds = changes.conflicts.flatMap(({ activityId }) => activityId ?? []);
  const changedIds = [...new Set([...changes.changedIds, ...conflictIds])].filter(
    (id) => !changes.addedIds.has(id) && !changes.removedIds.has(id),
  );
  const added = listLabels(changes.addedIds);
  const changed = listLabels(changedIds);
  const removed = listLabels(changes.removedIds);
  const conflicts = changes.conflicts
    .map(({ activityId, ...conflict }) => ({
      ...conflict,
      activity: changes.labelsById.get(activityId ?? '') ?? null,
    }))
    .sort(
      (first, second) =>
        compareText(first.activity?.code ?? '', second.activity?.code ?? '') ||
        compareText(first.label + first.id, second.label + second.id),
    );

  return {
    key: project.key,
    code: project.code,
    name: project.name,
    dataDate: getDatePart(project.dataDate),
    activityCount: schedule.activities.length,
    target: target
      ? { id: target.id, code: target.code, name: target.name, dataDate: target.dataDate }
      : null,
    isFileOlder: changes.isFileOlder,
    hasStructureChanges: changes.hasStructureChanges,
    added: truncateList(added, MAX_LISTED_ACTIVITY_COUNT),
    changed: truncateList(changed, MAX_LISTED_ACTIVITY_COUNT),
    removed: truncateList(removed, MAX_LISTED_ACTIVITY_COUNT),
    conflicts: truncateList(conflicts, MAX_LISTED_CONFLICT_COUNT),
    fingerprint: createHash('sha256')
      .update(JSON.stringify([target?.id, added, changed, removed, conflicts]))
      .digest('hex'),
  };
}
