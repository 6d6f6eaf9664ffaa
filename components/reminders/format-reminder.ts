import { formatDateWithWeekday, formatTime, toCalendarDate } from '@/utils/format-date';

/** `Wed, Jan 6, 8:00 AM` */
export function formatReminderTime(time: Date): string {
  return `${formatDateWithWeekday(toCalendarDate(time))}, ${formatTime(time)}`;
}
