import type { CalendarDate, TimeOfDay } from '../../../domain/dates';
import type { LocalDateTime } from './schedule';

export function getDatePart(dateTime: LocalDateTime): CalendarDate;
export function getDatePart(dateTime: LocalDateTime | null): CalendarDate | null;
export function getDatePart(dateTime: LocalDateTime | null): CalendarDate | null {
  return dateTime?.slice(0, 10) ?? null;
}

export function getTimePart(dateTime: LocalDateTime | null): TimeOfDay | null {
  return dateTime?.slice(11) || null;
}
