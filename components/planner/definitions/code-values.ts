import { isSameText } from '@/components/planner/form-rules';

/** Appends each non-blank line of `lines` that is not yet a value, whatever its letter case. */
export function appendCodeValues(values: readonly string[], lines: string): string[] {
  const nextValues = [...values];
  for (const line of lines.split(/[\r\n]+/)) {
    if (line.trim() !== '' && !nextValues.some((value) => isSameText(value, line))) {
      nextValues.push(line.trim());
    }
  }
  return nextValues;
}
