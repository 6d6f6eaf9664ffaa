import { formatNumberForInput } from './format-number';

export const DEVICE_DECIMAL_MARK = formatNumberForInput(0.5).charAt(1);

const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[+-]?\d{1,3}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?\d{1,3}(\.\d{3})+(,\d*)?$/;
const GROUPING_SPACE_PATTERN = /(\d)[\s'’](?=\d{3}(?!\d))/g;

function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').trim().replace('−', '-').replace(GROUPING_SPACE_PATTERN, '$1');
}

/** True for `1,200` when `decimalMark` is a point: the comma can be a decimal or thousands mark. */
export function isAmbiguousDecimal(text: string, decimalMark = DEVICE_DECIMAL_MARK): boolean {
  const separator = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/.exec(normalizeNumberText(text))?.[1];
  return separator !== undefined && separator !== decimalMark;
}

/** Parses `86.5`, `86,5`, `1,234.5` and `1 234,5`. Returns NaN for other or ambiguous text. */
export function parseDecimal(text: string, decimalMark = DEVICE_DECIMAL_MARK): number {
  const numberText = normalizeNumberText(text);
  if (isAmbiguousDecimal(numberText, decimalMark)) {
    return NaN;
  }
  if (UNGROUPED_PATTERN.test(numberText)) {
    return Number(numberText.replace(',', '.'));
  }
  if (COMMA_GROUPED_PATTERN.test(numberText)) {
    return Number(numberText.replace(/,/g, ''));
  }
  if (POINT_GROUPED_PATTERN.test(numberText)) {
    return Number(numberText.replace(/\./g, '').replace(',', '.'));
  }
  return NaN;
}

/** Parses `60`, `60%` and `60,0`. Returns NaN for other text. */
export function parsePercent(text: string): number {
  return parseDecimal(text.replace(/%\s*$/, ''));
}

/** Formats the text of an input with the device's decimal mark, without rounding `value`. */
export function formatDecimalForInput(value: number): string {
  return String(value).replace('.', DEVICE_DECIMAL_MARK);
}
