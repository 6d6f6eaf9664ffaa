import type { Entity } from '../../../../domain/entities';
import { LICENSE_INACTIVE } from '../../../../domain/permissions';
import { RuleViolationError } from '../../../../domain/rule-violation';
import type { ChangedBy } from '../../db/schema/sync';
import { buildEdit, validatePatchFields } from './build-edit';
import type { Change } from './parse-request';
import { assertRule } from './rules/checks';
import type { Edit, EntityRules, PushContext } from './rules/entity-rules';
import { RULES_BY_ENTITY } from './rules/rules-by-entity';
import {
  createConflictOutcome,
  createRejectedOutcome,
  OK_OUTCOME,
  type Outcome,
} from './stored-results';

export interface ConflictState {
  /** The outcome of an earlier change to the same record in this push, if it was a conflict. */
  earlierConflict: Outcome | undefined;
  /** Undefined unless the change's base is stale; see `VersionCheck`. */
  staleBaseEditor: ChangedBy | null | undefined;
}

async function validateEdit<E extends Entity>(
  context: PushContext,
  entity: E,
  edit: Edit<E>,
): Promise<void> {
  const rules: EntityRules<E> = RULES_BY_ENTITY[entity];
  const { current, next, patch } = edit;
  if (!current || !patch.isDeleted) {
    assertRule(!next.isDeleted, { code: 'record_deleted', message: 'This item was deleted' });
    validatePatchFields(entity, rules, edit);
    await rules.validate?.(context, edit);
  } else if (!current.isDeleted) {
    assertRule(rules.validateDeletion !== undefined, {
      code: 'not_deletable',
      message: 'This item cannot be deleted',
    });
    await rules.validateDeletion(context, current);
  }
}

async function writeEdit<E extends Entity>(
  context: PushContext,
  entity: E,
  edit: Edit<E>,
): Promise<void> {
  const rules: EntityRules<E> = RULES_BY_ENTITY[entity];
  const { current, next, patch } = edit;
  if (current && patch.isDeleted) {
    context.records.delete(entity, current);
  } else {
    const values = rules.resolveValues?.(context, edit) ?? patch;
    if (current) {
      context.records.update(entity, current, values);
    } else {
      context.records.create(entity, { ...next, ...values });
    }
  }
  await rules.afterWrite?.(context, edit);
}

/** A deletion stores none of the patch's other fields. */
function isAlreadyApplied<E extends Entity>({ current, patch, changedFields }: Edit<E>): boolean {
  if (!current) {
    return false;
  }
  return patch.isDeleted ? current.isDeleted : changedFields.length === 0;
}

/** Returns the edit to write, or the outcome of a change that writes nothing. */
async function checkChange<E extends Entity>(
  context: PushContext,
  change: Change<E>,
  { earlierConflict, staleBaseEditor }: ConflictState,
): Promise<Edit<E> | Outcome> {
  assertRule(context.actor.isLicenseActive, LICENSE_INACTIVE);
  const rules: EntityRules<E> = RULES_BY_ENTITY[change.entity];
  const current = await context.records.find(change.entity, change.entityId);
  if (!current && change.baseVersion === 0 && change.patch.isDeleted) {
    // The record's creation was rejected, which leaves nothing to delete.
    return OK_OUTCOME;
  }
  const edit = await buildEdit(context, rules, change, current);
  await rules.authorize(context, edit);
  if (earlierConflict) {
    return earlierConflict;
  }
  await validateEdit(context, change.entity, edit);
  if (isAlreadyApplied(edit)) {
    return OK_OUTCOME;
  }
  return staleBaseEditor === undefined ? edit : createConflictOutcome(staleBaseEditor);
}

/** Checks authorization, an earlier conflict, the domain rules and the version, then writes. */
export async function applyChange(
  context: PushContext,
  change: Change,
  conflictState: ConflictState,
): Promise<Outcome> {
  let verdict: Edit<Entity> | Outcome;
  try {
    verdict = await checkChange(context, change, conflictState);
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return createRejectedOutcome(error);
    }
    throw error;
  }
  if ('status' in verdict) {
    return verdict;
  }
  context.writer.deviceTime = change.createdAt;
  await writeEdit(context, change.entity, verdict);
  return OK_OUTCOME;
}
