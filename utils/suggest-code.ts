import type { Activity } from '@/domain/records';

const FIRST_ACTIVITY_CODE = 'A1000';
const ACTIVITY_CODE_INCREMENT = 10;
const MAX_PROJECT_CODE_LENGTH = 6;
const NUMBERED_CODE_PATTERN = /^(.*?)(\d{1,9})$/;

/** Adds `increment` to the highest trailing number of `siblingCodes` until the code is unused. */
function findNextCode(
  siblingCodes: string[],
  usedCodes: string[],
  increment: number,
): string | undefined {
  const [highestMatch] = siblingCodes
    .map((code) => NUMBERED_CODE_PATTERN.exec(code))
    .filter((match) => match !== null)
    .sort((first, second) => Number(second[2]) - Number(first[2]));
  if (!highestMatch) {
    return undefined;
  }
  const [, prefix, digits = ''] = highestMatch;
  const usedKeys = new Set(usedCodes.map((code) => code.toLowerCase()));
  for (let number = Number(digits) + increment; ; number += increment) {
    const code = `${prefix}${String(number).padStart(digits.length, '0')}`;
    if (!usedKeys.has(code.toLowerCase())) {
      return code;
    }
  }
}

/** Continues the numbering of the node `wbsId`, or else of the project: `A1210`, then `A1220`. */
export function suggestActivityCode(
  projectActivities: Pick<Activity, 'code' | 'wbsId'>[],
  wbsId: string,
): string {
  const codes = projectActivities.map((activity) => activity.code);
  const nodeCodes = projectActivities
    .filter((activity) => activity.wbsId === wbsId)
    .map((activity) => activity.code);
  return (
    findNextCode(nodeCodes, codes, ACTIVITY_CODE_INCREMENT) ??
    findNextCode(codes, codes, ACTIVITY_CODE_INCREMENT) ??
    FIRST_ACTIVITY_CODE
  );
}

export function suggestWbsCode(siblingCodes: string[]): string {
  return findNextCode(siblingCodes, siblingCodes, 1) ?? `${siblingCodes.length + 1}`;
}

/** `Riverside Pump Station` as `RPS`, and `Depot` as `DEPOT`. A used code gets a number. */
export function suggestProjectCode(name: string, usedCodes: string[]): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  const characters = words.length > 1 ? words.map((word) => [...word][0]) : [...words.join('')];
  const code = characters.slice(0, MAX_PROJECT_CODE_LENGTH).join('').toUpperCase();
  const isUsed = usedCodes.some((usedCode) => usedCode.toUpperCase() === code);
  return (isUsed && findNextCode([`${code}-1`], usedCodes, 1)) || code;
}
