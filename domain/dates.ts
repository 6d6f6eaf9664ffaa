/** `YYYY-MM-DD`, without a time zone. Calendar dates compare correctly as strings. */
export type CalendarDate = string;

/** `HH:MM`, without a time zone. */
export type TimeOfDay = string;

/** An instant in ISO 8601 UTC form, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;

// UTC serves only as a calendar without daylight saving time; no local time is converted.
function getEpochMilliseconds(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const milliseconds = getEpochMilliseconds(date) + dayCount * MILLISECONDS_PER_DAY;
  return new Date(milliseconds).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getEpochMilliseconds(endDate) - getEpochMilliseconds(startDate)) / MILLISECONDS_PER_DAY;
}

/** 0 is Sunday, 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getEpochMilliseconds(date)).getUTCDay();
}

export function listDays(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(getEpochMilliseconds(text)) &&
    addDays(text, 0) === text
  );
}
