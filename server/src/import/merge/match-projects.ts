import type { ScheduleProject } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { matchRecords } from './match-records';
import type { MatchKeys, StoredRecord } from './stored-records';

/** The value of a target that creates a project instead of updating one. */
export const NEW_PROJECT = 'new';

export function getProjectMatchKeys({
  guid,
  code,
}: Pick<ScheduleProject, 'guid' | 'code'>): MatchKeys {
  // Copies of a project can share its GUID, and then the code tells them apart.
  return [guid === null ? null : `${guid}/${code}`, guid, code];
}

/**
 * Finds the stored project that each of the file's projects updates: the one that `targets` names
 * by id, and otherwise the one with its GUID or code. A new project maps to undefined.
 */
export function matchProjects(
  storedProjects: StoredRecord<'project'>[],
  projects: ScheduleProject[],
  targets: Record<string, string>,
): Map<ScheduleProject, StoredRecord<'project'> | undefined> {
  const targetsByKey = new Map(Object.entries(targets));
  const targetIds = Object.values(targets).filter((target) => target !== NEW_PROJECT);
  if (new Set(targetIds).size < targetIds.length) {
    throw new ScheduleError('Two of the file’s projects cannot update the same project.');
  }
  const { matches } = matchRecords(
    storedProjects.filter(({ record }) => !targetIds.includes(record.id)),
    projects.filter(({ key }) => !targetsByKey.has(key)),
    {
      getItemKeys: getProjectMatchKeys,
      getAppRecordKeys: ({ code }) => getProjectMatchKeys({ guid: null, code }),
    },
  );
  const matchedProjects = new Map(matches.map(({ item, stored }) => [item, stored]));
  return new Map(
    projects.map((project) => [
      project,
      matchedProjects.get(project) ??
        storedProjects.find(({ record }) => record.id === targetsByKey.get(project.key)),
    ]),
  );
}
