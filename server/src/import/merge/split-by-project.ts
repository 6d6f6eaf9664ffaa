import { groupBy } from '../../../../domain/collections';
import { getRequired, indexByKey } from '../collections';
import type { Schedule, ScheduleProject } from '../schedule';

/**
 * Splits a schedule by project. Each part keeps the lists that projects share, and has the
 * relationships whose successor it holds.
 */
export function splitByProject(schedule: Schedule): Map<ScheduleProject, Schedule> {
  const activities = indexByKey(schedule.activities);
  const getProjectKey = (activityKey: string): string =>
    getRequired(activities, activityKey).projectKey;
  const groupChildren = <Item extends { activityKey: string }>(
    items: Item[],
  ): Map<string, Item[]> => groupBy(items, (item) => getProjectKey(item.activityKey));

  const groups = {
    wbsNodes: groupBy(schedule.wbsNodes, (node) => node.projectKey),
    activities: groupBy(schedule.activities, (activity) => activity.projectKey),
    relationships: groupBy(schedule.relationships, (item) => getProjectKey(item.successorKey)),
    assignments: groupChildren(schedule.assignments),
    steps: groupChildren(schedule.steps),
    notebookTopics: groupChildren(schedule.notebookTopics),
    activityCodes: groupChildren(schedule.activityCodes),
    udfValues: groupChildren(schedule.udfValues),
    documents: groupChildren(schedule.documents),
  };
  return new Map(
    schedule.projects.map((project) => [
      project,
      {
        ...schedule,
        projects: [project],
        wbsNodes: groups.wbsNodes.get(project.key) ?? [],
        activities: groups.activities.get(project.key) ?? [],
        relationships: groups.relationships.get(project.key) ?? [],
        assignments: groups.assignments.get(project.key) ?? [],
        steps: groups.steps.get(project.key) ?? [],
        notebookTopics: groups.notebookTopics.get(project.key) ?? [],
        activityCodes: groups.activityCodes.get(project.key) ?? [],
        udfValues: groups.udfValues.get(project.key) ?? [],
        documents: groups.documents.get(project.key) ?? [],
      },
    ]),
  );
}
