import { eq } from 'drizzle-orm';

import { validateCodeValue, validateUdfValue } from '@/domain/definitions';
import { getActivityCodeKey, getUdfValueKey } from '@/domain/natural-keys';
import { assertValid } from '@/domain/rule-violation';
import { codeTypes, udfDefs } from '@/store/database/schema/records';
import { getNaturalId } from '@/store/natural-ids';
import type { StoreContext } from '@/store/store-context';

import { requireEditableActivity, requireRow } from './editable-activity';
import {
  createDeleteEdit,
  createPutEdit,
  saveEdits,
  type EditBase,
  type RecordEdit,
} from './record-edits';

export interface FieldValueInput {
  activityId: string;
  /** The id of the code type or of the UDF definition. */
  definitionId: string;
  /** Null deletes the saved value, which must exist. */
  value: string | null;
  base?: EditBase;
}

export function createCodeEdit(input: FieldValueInput): RecordEdit {
  const { activityId, definitionId: codeTypeId, value, base } = input;
  const id = getNaturalId(getActivityCodeKey(activityId, codeTypeId));
  return value === null
    ? createDeleteEdit('activityCode', id, base)
    : createPutEdit('activityCode', id, { activityId, codeTypeId, value }, base);
}

export function createUdfValueEdit(input: FieldValueInput): RecordEdit {
  const { activityId, definitionId: udfId, value, base } = input;
  const id = getNaturalId(getUdfValueKey(activityId, udfId));
  return value === null
    ? createDeleteEdit('udfValue', id, base)
    : createPutEdit('udfValue', id, { activityId, udfId, value }, base);
}

export async function saveCode(context: StoreContext, input: FieldValueInput): Promise<void> {
  await requireEditableActivity(context, input.activityId);
  if (input.value !== null) {
    const [codeType] = await context.database
      .select()
      .from(codeTypes)
      .where(eq(codeTypes.id, input.definitionId));
    assertValid(validateCodeValue(input.value, requireRow(codeType).values));
  }
  await saveEdits(context, [createCodeEdit(input)]);
}

export async function saveUdfValue(context: StoreContext, input: FieldValueInput): Promise<void> {
  await requireEditableActivity(context, input.activityId);
  if (input.value !== null) {
    const [udfDef] = await context.database
      .select()
      .from(udfDefs)
      .where(eq(udfDefs.id, input.definitionId));
    assertValid(validateUdfValue(requireRow(udfDef).type, input.value));
  }
  await saveEdits(context, [createUdfValueEdit(input)]);
}
