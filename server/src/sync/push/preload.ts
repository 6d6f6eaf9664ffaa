import type { Entity } from '../../../../domain/entities';
import { ORGANIZATION_ID } from '../../../../domain/natural-keys';
import { isPlanner, type Actor } from '../../../../domain/permissions';
import type { Change } from './parse-request';
import type { RecordCache } from './record-cache';

// Preloading only saves round trips under the write lock: the cache loads whatever is left out.

const ENTITY_BY_REFERENCE_FIELD: Record<string, Entity> = {
  activityId: 'activity',
  codeTypeId: 'codeType',
  predecessorId: 'activity',
  primaryResourceId: 'resource',
  projectId: 'project',
  resourceId: 'resource',
  successorId: 'activity',
  timesheetId: 'timesheet',
  udfId: 'udfDef',
  wbsId: 'wbsNode',
};

function listTexts(sources: readonly object[], field: string): string[] {
  return sources
    .map((source) => Reflect.get(source, field))
    .filter((value) => typeof value === 'string');
}

function listTargetIds(changes: readonly Change[], entity: Entity): string[] {
  return changes.filter((change) => change.entity === entity).map((change) => change.entityId);
}

/** Loads the users, each change's record, and the records that the patches refer to. */
export async function preloadFromPatches(
  records: RecordCache,
  users: readonly Actor[],
  changes: readonly Change[],
): Promise<void> {
  const patches = changes.map(({ patch }) => patch);
  const idsByEntity = new Map<Entity, string[]>([['user', users.map(({ id }) => id)]]);
  const addIds = (entity: Entity, ids: string[]): void => {
    idsByEntity.set(entity, [...(idsByEntity.get(entity) ?? []), ...ids]);
  };
  for (const entity of new Set(changes.map((change) => change.entity))) {
    addIds(entity, listTargetIds(changes, entity));
  }
  for (const [field, entity] of Object.entries(ENTITY_BY_REFERENCE_FIELD)) {
    addIds(entity, listTexts(patches, field));
  }
  const timesheetIds = idsByEntity.get('timesheet') ?? [];
  addIds('organization', timesheetIds.length > 0 ? [ORGANIZATION_ID] : []);
  // A planner edits an activity without being assigned to it.
  const editedActivityIds = users.every(isPlanner) ? [] : listTargetIds(changes, 'activity');
  const activityIds = [...editedActivityIds, ...listTexts(patches, 'activityId')];

  await Promise.all([
    ...[...idsByEntity].map(([entity, ids]) => records.load(entity, 'id', ids)),
    records.load('assignment', 'activityId', activityIds),
    records.load('timeEntry', 'timesheetId', timesheetIds),
    records.load('activity', 'code', listTexts(patches, 'code')),
    records.load('relationship', 'predecessorId', listTexts(patches, 'predecessorId')),
  ]);
}

/** Loads the activities of the changed records, which a partial patch does not name. */
export async function preloadParentActivities(
  records: RecordCache,
  changes: readonly Change[],
): Promise<void> {
  const targets = changes.flatMap(
    ({ entity, entityId }) => records.findLoaded(entity, entityId) ?? [],
  );
  const activityIds = listTexts(targets, 'activityId');
  await Promise.all([
    records.load('activity', 'id', activityIds),
    records.load('assignment', 'activityId', activityIds),
  ]);
}
