import {
  validateCodeTypeValues,
  validateDefinitionDeletion,
  validateUdfTypeChange,
} from '@/domain/definitions';
import type { RecordFields } from '@/domain/entities';
import type { CodeType, UdfDef } from '@/domain/records';
import { assertValid } from '@/domain/rule-violation';
import { listStoredCodeValues, listStoredUdfValues } from '@/store/queries/definitions';
import type { StoreContext } from '@/store/store-context';

import { createSaveEdits, savePlannerEdits, type FormInput } from './planner-edits';
import { createDeleteEdit } from './record-edits';

export async function saveCodeType(
  context: StoreContext,
  { original, fields }: FormInput<CodeType, RecordFields<'codeType'>>,
): Promise<void> {
  const storedValues = original ? await listStoredCodeValues(context, original.id) : [];
  assertValid(validateCodeTypeValues(fields.values, storedValues));
  const trimmedFields = { ...fields, name: fields.name.trim() };
  await savePlannerEdits(context, createSaveEdits(context, 'codeType', original, trimmedFields));
}

export async function deleteCodeType(context: StoreContext, codeTypeId: string): Promise<void> {
  assertValid(validateDefinitionDeletion((await listStoredCodeValues(context, codeTypeId)).length));
  await savePlannerEdits(context, [createDeleteEdit('codeType', codeTypeId)]);
}

export async function saveUdfDef(
  context: StoreContext,
  { original, fields }: FormInput<UdfDef, RecordFields<'udfDef'>>,
): Promise<void> {
  if (original && original.type !== fields.type) {
    assertValid(
      validateUdfTypeChange(fields.type, await listStoredUdfValues(context, original.id)),
    );
  }
  const trimmedFields = { ...fields, name: fields.name.trim() };
  await savePlannerEdits(context, createSaveEdits(context, 'udfDef', original, trimmedFields));
}

export async function deleteUdfDef(context: StoreContext, udfId: string): Promise<void> {
  assertValid(validateDefinitionDeletion((await listStoredUdfValues(context, udfId)).length));
  await savePlannerEdits(context, [createDeleteEdit('udfDef', udfId)]);
}
