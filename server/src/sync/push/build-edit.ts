import { SERVER_OWNED_FIELDS, type Entity, type RecordByEntity } from '../../../../domain/entities';
import { RuleViolationError, type RuleViolation } from '../../../../domain/rule-violation';
import { getNaturalId } from '../natural-id';
import { listChangedFields, omitSyncFields } from '../record-fields';
import { recordSchemas, type RecordSchemas } from '../record-schemas';
import { describeInvalidChange, describeSchemaError, type Change } from './parse-request';
import { assertRule } from './rules/checks';
import type { Edit, EntityRules, PushContext } from './rules/entity-rules';

const RECORD_NOT_FOUND: RuleViolation = {
  code: 'record_not_found',
  message: 'This item does not exist on the server',
};

const schemasByEntity: RecordSchemas = recordSchemas;

async function buildNewRecord<E extends Entity>(
  context: PushContext,
  rules: EntityRules<E>,
  { entity, entityId, patch, baseVersion }: Change<E>,
): Promise<RecordByEntity[E]> {
  assertRule(baseVersion === 0 && rules.getInitialValues !== undefined, RECORD_NOT_FOUND);
  const result = schemasByEntity[entity].safeParse({
    ...(await rules.getInitialValues(context, patch)),
    ...patch,
    id: entityId,
    version: 0,
    versionId: null,
    isDeleted: false,
  });
  if (!result.success) {
    // A partial patch on base 0 follows a creation that was rejected.
    const isCreatingPatch = patch.isDeleted === false;
    throw new RuleViolationError(
      isCreatingPatch ? describeSchemaError(result.error) : RECORD_NOT_FOUND,
    );
  }
  return result.data;
}

/**
 * Pairs the patch with its record. `next` keeps the stored values of the immutable fields, so that
 * authorization looks at the record's real parent or owner.
 */
export async function buildEdit<E extends Entity>(
  context: PushContext,
  rules: EntityRules<E>,
  change: Change<E>,
  current: RecordByEntity[E] | null,
): Promise<Edit<E>> {
  const { patch } = change;
  const changedFields = listChangedFields(current ?? {}, patch);
  if (!current) {
    const next = await buildNewRecord(context, rules, change);
    return { patch, current, next, changedFields, isNew: true };
  }
  const next: RecordByEntity[E] = { ...current, ...patch };
  for (const field of rules.immutableFields ?? []) {
    next[field] = current[field];
  }
  return { patch, current, next, changedFields, isNew: current.isDeleted && !next.isDeleted };
}

function validateNaturalKeyPatch<E extends Entity>(entity: E, edit: Edit<E>, key: string): void {
  const serverOwnedFields: readonly PropertyKey[] = SERVER_OWNED_FIELDS[entity] ?? [];
  const isWholeRecord = [...Object.keys(omitSyncFields(edit.next)), 'isDeleted'].every(
    (field) => field in edit.patch || serverOwnedFields.includes(field),
  );
  assertRule(isWholeRecord, describeInvalidChange('it must hold every field and isDeleted'));
  assertRule(
    edit.current !== null || edit.next.id === getNaturalId(key),
    describeInvalidChange('entityId must be the UUIDv5 of the natural key'),
  );
}

/** The checks of a creation or an update that `EntityRules` declares as data. */
export function validatePatchFields<E extends Entity>(
  entity: E,
  rules: EntityRules<E>,
  edit: Edit<E>,
): void {
  const { immutableFields = [], requiredTextFields = [], fieldGroup = [] } = rules;
  const { changedFields } = edit;
  for (const field of edit.current ? immutableFields : []) {
    assertRule(!changedFields.includes(field), describeInvalidChange(`${field} cannot change`));
  }
  for (const field of requiredTextFields) {
    const isBlank = changedFields.includes(field) && String(edit.next[field]).trim() === '';
    assertRule(!isBlank, { code: 'text_required', message: `Enter a ${field}` });
  }
  const groupFieldCount = fieldGroup.filter((field) => field in edit.patch).length;
  assertRule(
    groupFieldCount === 0 || groupFieldCount === fieldGroup.length,
    describeInvalidChange(`it must hold all of ${fieldGroup.join(', ')}`),
  );
  if (rules.getNaturalKey) {
    validateNaturalKeyPatch(entity, edit, rules.getNaturalKey(edit.next));
  }
}
