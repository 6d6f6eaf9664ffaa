import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type TimeOfDay,
  type Timestamp,
} from '@/domain/dates';
import { text } from '@/locales';

/** Within this many days of today, a date of another year is clear without its year. */
const MAX_DAYS_WITHOUT_YEAR = 90;

/** A fixed zone keeps a cached formatter correct after the device changes its time zone. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
  const formatter = new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(`${date}T00:00:00Z`));
}

const MONTH_DAY = { month: 'short', day: 'numeric' } as const;
const formatMonthDay = createDateFormatter(MONTH_DAY);
const formatWeekdayMonthDay = createDateFormatter({ ...MONTH_DAY, weekday: 'short' });
const formatWeekdayWithYear = createDateFormatter({
  ...MONTH_DAY,
  weekday: 'short',
  year: 'numeric',
});

/** `Jan 6, 2027` */
export const formatDateWithYear = createDateFormatter({ ...MONTH_DAY, year: 'numeric' });
/** `6` */
export const formatDayOfMonth = createDateFormatter({ day: 'numeric' });

const WEEKDAY_FORMATTERS = {
  narrow: createDateFormatter({ weekday: 'narrow' }),
  short: createDateFormatter({ weekday: 'short' }),
  long: createDateFormatter({ weekday: 'long' }),
};

/** Returns the day that `date` falls on in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns `time` on `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate, time: TimeOfDay = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

function needsYear(date: CalendarDate): boolean {
  const today = toCalendarDate(new Date());
  const isOtherYear = date.slice(0, 4) !== today.slice(0, 4);
  return isOtherYear && Math.abs(countDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
}

/** `Jan 6`, with the year when it is not obvious. */
export function formatDate(date: CalendarDate): string {
  return needsYear(date) ? formatDateWithYear(date) : formatMonthDay(date);
}

/** `Wed, Jan 6`, with the year when it is not obvious. */
export function formatDateWithWeekday(date: CalendarDate): string {
  return needsYear(date) ? formatWeekdayWithYear(date) : formatWeekdayMonthDay(date);
}

/** `W`, `Wed` or `Wednesday` */
export function formatWeekday(
  date: CalendarDate,
  width: keyof typeof WEEKDAY_FORMATTERS = 'short',
): string {
  return WEEKDAY_FORMATTERS[width](date);
}

/** A year that both dates share is written once, in the locales that write it last. */
function formatRangeWithYear(startDate: CalendarDate, endDate: CalendarDate): string {
  const endText = formatDateWithYear(endDate);
  const endsWithStartYear = endText.endsWith(startDate.slice(0, 4));
  const formatStart = endsWithStartYear ? formatMonthDay : formatDateWithYear;
  return `${formatStart(startDate)} – ${endText}`;
}

/** `Jan 11 – 17`, `11 – 17 Jan` or `Dec 28 – Jan 3`. Hermes has no `formatRange`. */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  if (needsYear(startDate) || needsYear(endDate)) {
    return formatRangeWithYear(startDate, endDate);
  }
  const startText = formatMonthDay(startDate);
  const endText = formatMonthDay(endDate);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
    return `${startText} – ${endText}`;
  }
  const startDay = formatDayOfMonth(startDate);
  return startText.endsWith(startDay)
    ? `${startText} – ${formatDayOfMonth(endDate)}`
    : `${startDay} – ${endText}`;
}

/** `9:14 AM` */
export function formatTime(instant: Timestamp | Date): string {
  return new Date(instant).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** `17:00` as `5:00 PM` */
export function formatTimeOfDay(time: TimeOfDay): string {
  return formatTime(toLocalDate('2000-01-01', time));
}

/** `today 9:14 AM`, `yesterday 4:30 PM` or `Jan 6, 9:14 AM` */
export function formatDateTime(instant: Timestamp | Date): string {
  const date = toCalendarDate(new Date(instant));
  const today = toCalendarDate(new Date());
  const time = formatTime(instant);
  if (date === today) {
    return `${text.common.today} ${time}`;
  }
  if (date === addDays(today, -1)) {
    return `${text.common.yesterday} ${time}`;
  }
  return `${formatDate(date)}, ${time}`;
}
