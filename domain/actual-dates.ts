import type { CalendarDate } from './dates';
import { validateActualsNotInFuture } from './progress';
import type { Progress } from './records';
import type { RuleViolation } from './rule-violation';

type ActualDates = Pick<Progress, 'actualStart' | 'actualFinish'>;

/**
 * Refuses a future date only where it differs from `savedDates`. An import, or a device in a later
 * time zone, can store an actual date after `today`, and that must not block other edits.
 */
export function validateChangedActuals(
  dates: ActualDates,
  savedDates: ActualDates,
  today: CalendarDate,
): RuleViolation | null {
  const changedDates = {
    actualStart: dates.actualStart === savedDates.actualStart ? null : dates.actualStart,
    actualFinish: dates.actualFinish === savedDates.actualFinish ? null : dates.actualFinish,
  };
  return validateActualsNotInFuture(changedDates, today);
}
