import {
  validateCodeTypeValues,
  validateCodeValue,
  validateDefinitionDeletion,
  validateUdfTypeChange,
  validateUdfValue,
} from '../../../../../domain/definitions';
import { getActivityCodeKey, getUdfValueKey } from '../../../../../domain/natural-keys';
import { assertValid } from '../../../../../domain/rule-violation';
import {
  allowDeletion,
  authorizeAssignee,
  authorizePlanner,
  getNoInitialValues,
  getReferencedRecord,
  isSetting,
} from './checks';
import type { EntityRules, PushContext } from './entity-rules';

async function listCodeValues({ records }: PushContext, codeTypeId: string): Promise<string[]> {
  return (await records.list('activityCode', 'codeTypeId', codeTypeId)).map(({ value }) => value);
}

async function listUdfValues({ records }: PushContext, udfId: string): Promise<string[]> {
  return (await records.list('udfValue', 'udfId', udfId)).map(({ value }) => value);
}

export const codeTypeRules: EntityRules<'codeType'> = {
  requiredTextFields: ['name'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validate(context, edit) {
    const { next } = edit;
    if (isSetting(edit, 'values')) {
      assertValid(validateCodeTypeValues(next.values, await listCodeValues(context, next.id)));
    }
  },
  async validateDeletion(context, codeType) {
    assertValid(validateDefinitionDeletion((await listCodeValues(context, codeType.id)).length));
  },
};

export const udfDefRules: EntityRules<'udfDef'> = {
  requiredTextFields: ['name'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validate(context, edit) {
    const { next } = edit;
    if (isSetting(edit, 'type')) {
      assertValid(validateUdfTypeChange(next.type, await listUdfValues(context, next.id)));
    }
  },
  async validateDeletion(context, udfDef) {
    assertValid(validateDefinitionDeletion((await listUdfValues(context, udfDef.id)).length));
  },
};

export const activityCodeRules: EntityRules<'activityCode'> = {
  immutableFields: ['activityId', 'codeTypeId'],
  getNaturalKey: (code) => getActivityCodeKey(code.activityId, code.codeTypeId),
  getInitialValues: getNoInitialValues,
  authorize: (context, { next }) => authorizeAssignee(context, next.activityId),
  async validate(context, { next }) {
    await getReferencedRecord(context, 'activity', next.activityId);
    const codeType = await getReferencedRecord(context, 'codeType', next.codeTypeId);
    assertValid(validateCodeValue(next.value, codeType.values));
  },
  validateDeletion: allowDeletion,
};

export const udfValueRules: EntityRules<'udfValue'> = {
  immutableFields: ['activityId', 'udfId'],
  getNaturalKey: (udfValue) => getUdfValueKey(udfValue.activityId, udfValue.udfId),
  getInitialValues: getNoInitialValues,
  authorize: (context, { next }) => authorizeAssignee(context, next.activityId),
  async validate(context, { next }) {
    await getReferencedRecord(context, 'activity', next.activityId);
    const udfDef = await getReferencedRecord(context, 'udfDef', next.udfId);
    assertValid(validateUdfValue(udfDef.type, next.value));
  },
  validateDeletion: allowDeletion,
};
