import { isCalendarDate } from './dates';
import type { UdfType } from './records';
import type { RuleViolation } from './rule-violation';

function describeActivityCount(count: number): string {
  return count === 1 ? '1 activity has' : `${count} activities have`;
}

export function validateCodeValue(
  value: string,
  allowedValues: readonly string[],
): RuleViolation | null {
  return allowedValues.includes(value)
    ? null
    : { code: 'unknown_code_value', message: 'Choose one of this code’s values' };
}

/** `storedValues` has one element for each activity that has a value of this code type. */
export function validateCodeTypeValues(
  values: readonly string[],
  storedValues: readonly string[],
): RuleViolation | null {
  const uniqueValues = new Set(values);
  if (uniqueValues.size < values.length || values.some((value) => value.trim() === '')) {
    return { code: 'invalid_code_values', message: 'Each value must be filled in and different' };
  }
  const affectedCount = storedValues.filter((value) => !uniqueValues.has(value)).length;
  return affectedCount === 0
    ? null
    : {
        code: 'code_values_in_use',
        message: `${describeActivityCount(affectedCount)} a value that would be removed`,
      };
}

/** Values are stored as text: `-12.5`, `2027-03-08`, `true` or `false`. */
export function validateUdfValue(type: UdfType, value: string): RuleViolation | null {
  const code = 'invalid_udf_value';
  switch (type) {
    case 'text':
      return null;
    case 'number':
      return /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(value) && Number.isFinite(Number(value))
        ? null
        : { code, message: 'Enter a number' };
    case 'date':
      return isCalendarDate(value) ? null : { code, message: 'Enter a date' };
    case 'bool':
      return value === 'true' || value === 'false' ? null : { code, message: 'Choose yes or no' };
  }
}

/** `storedValues` has one element for each activity that has a value of this field. */
export function validateUdfTypeChange(
  type: UdfType,
  storedValues: readonly string[],
): RuleViolation | null {
  const affectedCount = storedValues.filter((value) => validateUdfValue(type, value)).length;
  return affectedCount === 0
    ? null
    : {
        code: 'udf_values_mistyped',
        message: `${describeActivityCount(affectedCount)} a value that does not fit this type`,
      };
}

/** Applies to a code type and to a UDF definition. */
export function validateDefinitionDeletion(storedValueCount: number): RuleViolation | null {
  return storedValueCount === 0
    ? null
    : {
        code: 'definition_in_use',
        message: `${describeActivityCount(storedValueCount)} a value that would be lost`,
      };
}
