import type { Entity, RecordByEntity } from '../../../../../domain/entities';
import {
  canUpdateActivity,
  isPlanner,
  NOT_ASSIGNED,
  PLANNER_ONLY,
} from '../../../../../domain/permissions';
import { RuleViolationError, type RuleViolation } from '../../../../../domain/rule-violation';
import { isResourceAssigned } from '../../read-access';
import type { Edit, PushContext } from './entity-rules';

const REFERENCE_LABELS = {
  activity: 'activity',
  codeType: 'code',
  organization: 'organization',
  project: 'project',
  resource: 'resource',
  udfDef: 'field',
  wbsNode: 'WBS node',
};

export function assertRule(condition: boolean, violation: RuleViolation): asserts condition {
  if (!condition) {
    throw new RuleViolationError(violation);
  }
}

/** `getInitialValues` of an entity whose creating patch holds every field. */
export function getNoInitialValues(): Record<string, never> {
  return {};
}

/** `validateDeletion` of an entity that no other record depends on. */
export function allowDeletion(): void {}

/** Returns the referenced record, and refuses the edit if it is missing or deleted. */
export async function getReferencedRecord<E extends keyof typeof REFERENCE_LABELS>(
  { records }: PushContext,
  entity: E,
  id: string,
): Promise<RecordByEntity[E]> {
  const record = await records.find(entity, id);
  assertRule(record !== null && !record.isDeleted, {
    code: 'reference_not_found',
    message: `The ${REFERENCE_LABELS[entity]} no longer exists`,
  });
  return record;
}

/** True if the edit is new or changes one of `fields`. Imported values need not pass the rules. */
export function isSetting<E extends Entity>(
  edit: Edit<E>,
  ...fields: (keyof RecordByEntity[E] & string)[]
): boolean {
  return edit.isNew || fields.some((field) => edit.changedFields.includes(field));
}

export async function isAssigned(context: PushContext, activityId: string): Promise<boolean> {
  const assignments = await context.records.list('assignment', 'activityId', activityId);
  const activity = await context.records.find('activity', activityId);
  return isResourceAssigned(context.actor.resourceId, activity, assignments);
}

export function authorizePlanner({ actor }: PushContext): void {
  assertRule(isPlanner(actor), PLANNER_ONLY);
}

export async function authorizeAssignee(context: PushContext, activityId: string): Promise<void> {
  const { actor } = context;
  // The first test spares a planner's push the assignment query.
  assertRule(
    isPlanner(actor) || canUpdateActivity(actor, await isAssigned(context, activityId)),
    NOT_ASSIGNED,
  );
}

/** Only a planner creates or deletes the record, or changes a field outside `assigneeFields`. */
export function authorizeFields<E extends Entity>(
  context: PushContext,
  edit: Edit<E>,
  assigneeFields: readonly string[],
): void {
  if (edit.isNew || edit.changedFields.some((field) => !assigneeFields.includes(field))) {
    authorizePlanner(context);
  }
}
