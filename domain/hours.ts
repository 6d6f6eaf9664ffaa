import type { RuleViolation } from './rule-violation';

export const MAX_DAILY_HOURS = 24;
export const HOURS_INCREMENT = 0.25;

export const DAILY_TOTAL_EXCEEDED: RuleViolation = {
  code: 'daily_total_exceeded',
  message: 'Daily total exceeds 24 h',
};

/**
 * Parses `7.5`, `7,5`, `7:30` and `7.5 h` in any locale; empty text is 0. Returns NaN for other
 * text, including `1,200`, whose separator could be either a decimal mark or a thousands mark.
 */
export function parseHours(text: string): number {
  const numericText = text.trim().replace(/\s*h$/i, '');
  const clockMatch = /^(\d*):([0-5]\d)$/.exec(numericText);
  if (clockMatch) {
    return Number(clockMatch[1]) + Number(clockMatch[2]) / 60;
  }
  return /^\d*([.,]\d{0,2})?$/.test(numericText) ? Number(numericText.replace(',', '.')) : NaN;
}

export function validateHours(hours: number): RuleViolation | null {
  if (!(hours >= 0 && hours <= MAX_DAILY_HOURS)) {
    return { code: 'hours_out_of_range', message: 'Enter hours from 0 to 24, like 7.5 or 7:30' };
  }
  if (!Number.isInteger(hours / HOURS_INCREMENT)) {
    return { code: 'not_quarter_hour', message: 'Use quarter hours, like 7.25, 7.5 or 7:30' };
  }
  return null;
}

export function sumHours(entries: readonly { hours: number }[]): number {
  return entries.reduce((total, entry) => total + entry.hours, 0);
}

export function validateDailyTotal(totalHours: number): RuleViolation | null {
  return totalHours > MAX_DAILY_HOURS ? DAILY_TOTAL_EXCEEDED : null;
}
