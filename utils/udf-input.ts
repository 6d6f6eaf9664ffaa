import type { UdfType } from '@/domain/records';

import { validateDecimalText } from './number-rules';
import { formatDecimalForInput, parseDecimal } from './parse-number';

// Converts between a text or number field's stored value and the text of its input.

export function formatUdfInput(type: UdfType, value: string | null): string {
  if (value === null) {
    return '';
  }
  const isNumber = type === 'number' && Number.isFinite(Number(value));
  return isNumber ? formatDecimalForInput(Number(value)) : value;
}

/** Returns the error message, or true when valid. Blank text is valid and clears the field. */
export function validateUdfInput(type: UdfType, inputText: string): string | true {
  return type !== 'number' || inputText.trim() === '' || validateDecimalText(inputText);
}

/** Returns null for blank text. `inputText` must pass `validateUdfInput`. */
export function parseUdfInput(type: UdfType, inputText: string): string | null {
  const trimmedText = inputText.trim();
  if (trimmedText === '') {
    return null;
  }
  return type === 'number' ? String(parseDecimal(trimmedText)) : trimmedText;
}
