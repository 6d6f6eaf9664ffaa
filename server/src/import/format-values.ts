import type { CalendarDate } from '../../../domain/dates';
import type { ActivityStatus, Progress } from '../../../domain/records';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const QUANTITY_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export const STATUS_LABELS: Record<ActivityStatus, string> = {
  not_started: 'Not started',
  in_progress: 'In progress',
  completed: 'Completed',
};

/** Spells the month, so that the date reads the same in every country. */
export function formatDate(date: CalendarDate): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatQuantity(quantity: number): string {
  return QUANTITY_FORMAT.format(quantity);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatQuantity(count)} ${count === 1 ? singular : plural}`;
}

export function describeActualDates(
  dates: Pick<Progress, 'actualStart' | 'actualFinish'>,
): string[] {
  return [
    ...(dates.actualStart === null ? [] : [`started ${formatDate(dates.actualStart)}`]),
    ...(dates.actualFinish === null ? [] : [`finished ${formatDate(dates.actualFinish)}`]),
  ];
}

export function describeProgress(progress: Progress): string {
  return [
    STATUS_LABELS[progress.status],
    ...(progress.status === 'in_progress' ? [`${progress.percentComplete}%`] : []),
    ...(progress.status === 'completed'
      ? []
      : [`${formatQuantity(progress.remainingHours)} h left`]),
    ...describeActualDates(progress),
  ].join(' · ');
}
