import type { TimeOfDay } from '../../../../domain/dates';
import type { Workday } from '../schedule';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_WORKDAY: Workday = {
  workdayStartTime: '08:00',
  workdayEndTime: '17:00',
  hoursPerDay: 8,
};

/** Minutes after midnight; NaN where the calendar has no readable time. */
export interface Shift {
  startMinute: number;
  endMinute: number;
}

/** Parses `8:00`, `08:00:00` and `5:00 PM`. Returns NaN for other text. */
export function parseMinuteOfDay(text: string): number {
  const [, hour, minute, period] = /^(\d\d?):([0-5]\d)[:.\d]*\s*([AP]M)?/i.exec(text) ?? [];
  const afternoonOffset = period?.toUpperCase() === 'PM' ? 12 : 0;
  const hourOfDay = period === undefined ? Number(hour) : (Number(hour) % 12) + afternoonOffset;
  return hourOfDay * 60 + Number(minute);
}

function formatMinuteOfDay(minuteOfDay: number): TimeOfDay {
  const minute = Math.min(minuteOfDay, MINUTES_PER_DAY - 1);
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** The workday spans the earliest start and the latest end of a calendar's weekly shifts. */
export function createWorkday(shifts: Shift[], hoursPerDay: number | null): Workday {
  let startMinute = Infinity;
  let endMinute = 0;
  for (const shift of shifts) {
    // A shift that ends at midnight has the end time 00:00.
    const shiftEndMinute = shift.endMinute === 0 ? MINUTES_PER_DAY : shift.endMinute;
    if (shift.startMinute < shiftEndMinute) {
      startMinute = Math.min(startMinute, shift.startMinute);
      endMinute = Math.max(endMinute, shiftEndMinute);
    }
  }
  const hasShifts = endMinute > 0;
  const hasValidHours = hoursPerDay !== null && hoursPerDay > 0 && hoursPerDay <= 24;
  return {
    workdayStartTime: hasShifts ? formatMinuteOfDay(startMinute) : DEFAULT_WORKDAY.workdayStartTime,
    workdayEndTime: hasShifts ? formatMinuteOfDay(endMinute) : DEFAULT_WORKDAY.workdayEndTime,
    hoursPerDay: hasValidHours ? hoursPerDay : DEFAULT_WORKDAY.hoursPerDay,
  };
}
