import { text } from '@/locales';

import { formatCount } from './format-number';

/** 24 `hours` at 8 `hoursPerDay` as `3 days`, rounded to a tenth of a working day. */
export function formatWorkingDays(hours: number, hoursPerDay: number): string {
  const { singular, plural } = text.activityDetail.dayUnit;
  return formatCount(Math.round((10 * hours) / hoursPerDay) / 10, singular, plural);
}
