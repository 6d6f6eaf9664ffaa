import { groupBy } from '../../../../domain/collections';
import { indexByKey, removeDuplicates } from '../collections';
import type { LocalDateTime, Schedule, ScheduleProject, ScheduleWbsNode } from '../schedule';
import { ScheduleError } from '../schedule-error';
import { assertActivityCount, assertTextLength } from '../schedule-limits';
import { convertToPlainText } from './plain-text';
import type { WarningLog } from './warning-log';

const MAX_WBS_DEPTH = 100;

function assertUniqueKeys(items: { key: string }[], itemName: string): void {
  const keys = new Set<string>();
  for (const { key } of items) {
    if (keys.has(key)) {
      throw new ScheduleError(`The file has two ${itemName} with the internal ID ${key}.`);
    }
    keys.add(key);
  }
}

function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, percent));
}

/** Orders the nodes level by level, and numbers siblings from 0. */
function normalizeWbs(nodes: ScheduleWbsNode[], warnings: WarningLog): ScheduleWbsNode[] {
  const nodesByKey = indexByKey(nodes);
  for (const node of nodes) {
    if (node.parentKey !== null && nodesByKey.get(node.parentKey)?.projectKey !== node.projectKey) {
      warnings.add('WBS nodes whose parent is not in the file, placed on the project', node.name);
      node.parentKey = null;
    }
  }

  const childrenByParent = groupBy(nodes, (node) => node.parentKey);
  const listChildren = (parentKey: string | null): ScheduleWbsNode[] =>
    (childrenByParent.get(parentKey) ?? []).toSorted((first, second) => first.seq - second.seq);
  const levels = [listChildren(null)];
  while (levels.at(-1)?.length && levels.length <= MAX_WBS_DEPTH) {
    levels.push((levels.at(-1) ?? []).flatMap((node) => listChildren(node.key)));
  }
  const orderedNodes = levels.slice(0, MAX_WBS_DEPTH).flat();
  if (orderedNodes.length < nodes.length) {
    throw new ScheduleError(
      `The WBS has a node that contains itself, or more than ${MAX_WBS_DEPTH} levels.`,
    );
  }
  for (const siblings of groupBy(
    orderedNodes,
    (node) => `${node.projectKey}/${node.parentKey}`,
  ).values()) {
    siblings.forEach((node, index) => (node.seq = index));
  }
  return orderedNodes;
}

function getFallbackDate(
  project: ScheduleProject | undefined,
  activityCode: string,
): LocalDateTime {
  const date = project?.dataDate ?? project?.start;
  if (!date) {
    throw new ScheduleError(
      `Activity ${activityCode} has no dates, and its project has no start date. Schedule the project and export it again.`,
    );
  }
  return date;
}

function normalizeActivities(schedule: Schedule, warnings: WarningLog): void {
  const projects = indexByKey(schedule.projects);
  const wbsNodes = indexByKey(schedule.wbsNodes);
  const codes = new Set<string>();

  for (const activity of schedule.activities) {
    const { code, projectKey, wbsKey } = activity;
    if (wbsKey !== null && wbsNodes.get(wbsKey)?.projectKey !== projectKey) {
      warnings.add('Activities whose WBS node is not in the file, placed on the project', code);
      activity.wbsKey = null;
    }
    if (activity.start === '' && activity.finish === '') {
      activity.start = getFallbackDate(projects.get(projectKey), code);
      warnings.add('Activities without dates, placed on the project’s data date or start', code);
    }
    activity.start ||= activity.finish;
    activity.finish ||= activity.start;
    if (activity.name.trim() === '') {
      warnings.add('Activities without a name', code);
    }
    if (codes.has(`${projectKey}/${code}`)) {
      warnings.add('Activities that repeat another activity’s ID', code);
    }
    codes.add(`${projectKey}/${code}`);
    activity.percentComplete = clampPercent(activity.percentComplete);
    activity.remainingHours = Math.max(0, activity.remainingHours);
    activity.originalDurationHours = Math.max(0, activity.originalDurationHours);
  }
}

/**
 * Gives every reader's result the same guarantees: references resolve, numbers are in range and
 * notes are plain text. Whatever it drops or repairs becomes a warning.
 */
export function normalizeSchedule(schedule: Schedule, warnings: WarningLog): Schedule {
  if (schedule.projects.length === 0) {
    throw new ScheduleError(
      'The file contains no project. Export it again with the type “Project”.',
    );
  }
  assertActivityCount(schedule.activities.length);
  assertUniqueKeys(schedule.projects, 'projects');
  assertUniqueKeys(schedule.wbsNodes, 'WBS nodes');
  assertUniqueKeys(schedule.activities, 'activities');
  const wbsNodes = normalizeWbs(schedule.wbsNodes, warnings);
  normalizeActivities(schedule, warnings);

  const activities = indexByKey(schedule.activities);
  const resources = indexByKey(schedule.resources);
  const udfDefs = indexByKey(schedule.udfDefs);
  const getCode = (activityKey: string): string | undefined => activities.get(activityKey)?.code;

  function keepValid<Item>(
    items: Item[],
    isValid: (item: Item) => boolean,
    warning: string,
    getExample?: (item: Item) => string | undefined,
  ): Item[] {
    return items.filter((item) => {
      if (!isValid(item)) {
        warnings.add(warning, getExample?.(item));
        return false;
      }
      return true;
    });
  }

  function keepOwned<Item extends { activityKey: string }>(items: Item[], name: string): Item[] {
    const warning = `Skipped ${name} of summary tasks or of activities outside the imported projects`;
    return keepValid(items, (item) => activities.has(item.activityKey), warning);
  }

  function readNote(markup: string, activityKey: string): string {
    // Microsoft Project writes plain text, in which something like `<b>` is content.
    const text = schedule.format === 'mspdi' ? markup : convertToPlainText(markup);
    assertTextLength(text, () => `A note or step description of activity ${getCode(activityKey)}`);
    return text;
  }

  const relationships = keepValid(
    schedule.relationships,
    ({ predecessorKey, successorKey }) =>
      predecessorKey !== successorKey &&
      activities.has(predecessorKey) &&
      activities.has(successorKey),
    'Skipped relationships with a summary task or an activity outside the imported projects',
    (item) => getCode(item.successorKey) ?? getCode(item.predecessorKey),
  );
  const assignments = keepValid(
    keepOwned(schedule.assignments, 'assignments'),
    (item) => resources.has(item.resourceKey),
    'Skipped assignments without a resource, such as roles',
    (item) => getCode(item.activityKey),
  );
  const udfValues = keepValid(
    keepOwned(schedule.udfValues, 'field values').filter((item) => item.value !== ''),
    (item) => udfDefs.has(item.udfKey),
    'Skipped values of fields that the file does not define',
    (item) => getCode(item.activityKey),
  );

  return {
    ...schedule,
    wbsNodes,
    relationships: removeDuplicates(relationships, (item) =>
      [item.predecessorKey, item.successorKey, item.type, item.lagHours].join('\t'),
    ),
    assignments: assignments.map((item) => ({
      ...item,
      remainingUnits: Math.max(0, item.remainingUnits),
    })),
    steps: keepOwned(schedule.steps, 'steps')
      .map((step) => ({
        ...step,
        description: readNote(step.description, step.activityKey),
        weight: Math.max(0, step.weight),
        percent: clampPercent(step.percent),
      }))
      .sort((first, second) => first.seq - second.seq),
    notebookTopics: keepOwned(schedule.notebookTopics, 'notes').map((note) => ({
      ...note,
      body: readNote(note.body, note.activityKey),
    })),
    activityCodes: keepOwned(schedule.activityCodes, 'codes'),
    udfValues,
    documents: keepOwned(schedule.documents, 'document links'),
    warnings: warnings.listMessages(),
  };
}
