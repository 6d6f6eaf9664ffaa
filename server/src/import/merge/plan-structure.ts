import { getRequired, indexByKey } from '../collections';
import type { Schedule, ScheduleProject } from '../schedule';
import { createActivityFields } from './activity-fields';
import { getIdsByKey, matchRecords } from './match-records';
import { ACTIVITY_POLICY, WBS_NODE_POLICY } from './merge-policies';
import { mergeRecord, removeRecord, type MergeOutcome } from './merge-record';
import type { ActivityIds, ProjectContext } from './project-context';
import { selectStoredRecords, type StoredRecord } from './stored-records';

export interface ProjectStructure {
  activityIds: ActivityIds;
  /** The file's WBS, in which a parent precedes its children. */
  wbsNodes: { id: string; parentId: string | null }[];
  /** The file's activities; `isNewInWbs` marks those that are added or moved. */
  activities: { id: string; wbsId: string; isNewInWbs: boolean }[];
}

/** P6 identifies a node by its path of codes. Microsoft Project renumbers those, but keeps UIDs. */
function createWbsIdentities(schedule: Schedule): Map<string, string> {
  const identities = new Map<string, string>();
  for (const { key, parentKey, code } of schedule.wbsNodes) {
    const path = `${identities.get(parentKey ?? '') ?? ''}/${code}`;
    identities.set(key, schedule.format === 'mspdi' ? key : path);
  }
  return identities;
}

/** Keeps the nodes that still hold an activity or a node made in the app, with their ancestors. */
function listRemovableNodes(
  missingNodes: StoredRecord<'wbsNode'>[],
  remainingActivities: StoredRecord<'activity'>[],
): StoredRecord<'wbsNode'>[] {
  const removable = new Map(
    missingNodes.filter(({ baseline }) => baseline).map((node) => [node.record.id, node]),
  );
  const usedIds = [
    ...remainingActivities.map(({ record }) => record.wbsId),
    ...missingNodes
      .filter(({ record, baseline }) => !baseline && !record.isDeleted)
      .map(({ record }) => record.parentId),
  ];
  for (const usedId of usedIds) {
    let node = removable.get(usedId ?? '');
    while (node) {
      removable.delete(node.record.id);
      node = removable.get(node.record.parentId ?? '');
    }
  }
  return [...removable.values()];
}

/** Plans the project's WBS and activities. */
export async function planStructure(
  context: ProjectContext,
  project: ScheduleProject,
): Promise<ProjectStructure> {
  const { database, plan, changes, schedule, definitionIds, projectId, wbsRootId } = context;
  const [storedNodes, storedActivities] = await Promise.all([
    selectStoredRecords(database, 'wbsNode', 'projectId', [projectId]),
    selectStoredRecords(database, 'activity', 'projectId', [projectId]),
  ]);
  const noteStructureOutcome = (outcome: MergeOutcome): void => {
    changes.hasStructureChanges ||= outcome !== 'unchanged';
  };

  const storedRoot = storedNodes.find(({ record }) => record.id === wbsRootId);
  const rootMatch = { id: wbsRootId, matchKeys: [], stored: storedRoot };
  const rootFields = { projectId, parentId: null, code: project.code, name: project.name, seq: 0 };
  noteStructureOutcome(mergeRecord({ plan }, WBS_NODE_POLICY, rootMatch, rootFields));

  const identities = createWbsIdentities(schedule);
  const nodes = matchRecords(
    storedNodes.filter((node) => node !== storedRoot),
    schedule.wbsNodes,
    { getItemKeys: ({ guid, key }) => [guid, getRequired(identities, key)] },
  );
  const nodeIds = getIdsByKey(nodes.matches);
  const getNodeId = (key: string | null): string =>
    key === null ? wbsRootId : getRequired(nodeIds, key);
  const nodeNames = new Map(storedNodes.map(({ record }) => [record.id, record.name])).set(
    wbsRootId,
    project.name,
  );
  const wbsNodes = nodes.matches.map((match) => {
    const { parentKey, code, seq } = match.item;
    const name = match.item.name || code || 'Unnamed';
    const parentId = getNodeId(parentKey);
    noteStructureOutcome(
      mergeRecord({ plan }, WBS_NODE_POLICY, match, { projectId, parentId, code, name, seq }),
    );
    nodeNames.set(match.id, name);
    return { id: match.id, parentId };
  });

  const { matches, unmatched } = matchRecords(storedActivities, schedule.activities, {
    getItemKeys: ({ guid, code }) => [guid, code],
    getAppRecordKeys: ({ code, isDeleted }) => [null, isDeleted ? null : code],
  });
  const locations = indexByKey(schedule.locations);
  const activities = matches.map((match) => {
    const { item, id, stored } = match;
    const location = locations.get(item.locationKey ?? '');
    const fields = createActivityFields(item, {
      projectId,
      wbsId: getNodeId(item.wbsKey),
      primaryResourceId: definitionIds.resources.get(item.primaryResourceKey ?? '') ?? null,
      locationText: location?.text || null,
      lat: location?.lat ?? null,
      lon: location?.lon ?? null,
      updatedAt: plan.now,
    });
    const { code, actualStart, actualFinish, milestoneDate } = item;
    const details = { code, actualStart, actualFinish, milestoneDate };
    const outcome = mergeRecord(
      { plan, changes, activityId: id },
      ACTIVITY_POLICY,
      match,
      fields,
      details,
    );
    if (outcome !== 'unchanged') {
      (outcome === 'added' ? changes.addedIds : changes.changedIds).add(id);
    }
    if (stored?.record.isDeleted && stored.baseline?.isInFile) {
      changes.undeletedIds.add(id);
    }
    const { name, wbsId } = fields;
    changes.labelsById.set(id, { code, name, wbsName: getRequired(nodeNames, wbsId) });
    return { id, wbsId, isNewInWbs: outcome === 'added' || stored?.record.wbsId !== wbsId };
  });

  // A hidden activity keeps its child records, so that they come back with it. One deleted in the
  // app keeps `isInFile`, which tells a later import to restore the children deleted with it.
  for (const stored of unmatched.filter(({ record }) => !record.isDeleted)) {
    const { id, code, name, wbsId } = stored.record;
    if (removeRecord({ plan }, ACTIVITY_POLICY, stored) === 'removed') {
      changes.removedIds.add(id);
      changes.labelsById.set(id, { code, name, wbsName: nodeNames.get(wbsId) ?? '' });
    }
  }
  const appActivities = unmatched.filter(({ record, baseline }) => !baseline && !record.isDeleted);
  for (const node of listRemovableNodes(nodes.unmatched, appActivities)) {
    noteStructureOutcome(removeRecord({ plan }, WBS_NODE_POLICY, node));
  }

  return {
    activityIds: {
      byKey: getIdsByKey(matches),
      stored: matches.filter(({ stored }) => stored).map(({ id }) => id),
    },
    wbsNodes: [{ id: wbsRootId, parentId: null }, ...wbsNodes],
    activities,
  };
}
