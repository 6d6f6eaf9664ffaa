import { parseHours } from '@/domain/hours';
import { text } from '@/locales';

import { DEVICE_DECIMAL_MARK, isAmbiguousDecimal, parseDecimal } from './parse-number';

// Rules for numeric inputs in react-hook-form's shape: the error message, or true when valid.

/** A decimal of up to 15 significant digits survives the conversion to a double and back. */
const MAX_DIGIT_COUNT = 15;

export function validateDecimalText(valueText: string): string | true {
  if (isAmbiguousDecimal(valueText)) {
    const trimmedText = valueText.trim();
    const readings = ['', DEVICE_DECIMAL_MARK].map((mark) => trimmedText.replace(/[.,]/, mark));
    return text.activityDetail.input.ambiguousNumber(trimmedText, readings);
  }
  if (Number.isNaN(parseDecimal(valueText))) {
    return text.activityDetail.input.invalidNumber;
  }
  const digitCount = valueText.replace(/\D/g, '').length;
  return digitCount <= MAX_DIGIT_COUNT || text.activityDetail.input.tooManyDigits(MAX_DIGIT_COUNT);
}

export function validateQuantityText(valueText: string): string | true {
  return parseDecimal(valueText) < 0
    ? text.activityDetail.input.negativeNumber
    : validateDecimalText(valueText);
}

export function validateHoursText(valueText: string): string | true {
  const isValid = /\d/.test(valueText) && Number.isFinite(parseHours(valueText));
  return isValid || text.activityDetail.input.invalidHours;
}
