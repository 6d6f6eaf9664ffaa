import type { CalendarDate } from '@/domain/dates';
import { parseHours, sumHours, validateDailyTotal, validateHours } from '@/domain/hours';
import { NOT_ASSIGNED } from '@/domain/permissions';
import type { TimeEntry } from '@/domain/records';
import type { RuleViolation } from '@/domain/rule-violation';

import { formatNumberForInput } from './format-number';

export interface CellAddress {
  activityId: string;
  day: CalendarDate;
}

/** A cell's text that is not saved yet. */
export interface HoursDraft extends CellAddress {
  text: string;
  isAssigned: boolean;
}

export interface HoursCell extends CellAddress {
  text: string;
  /** 0 while the text is not a number of hours. */
  hours: number;
  isDraft: boolean;
  /** Why the draft cannot be saved. */
  violation: RuleViolation | null;
}

export function isSameCell(first: CellAddress, second: CellAddress): boolean {
  return first.activityId === second.activityId && first.day === second.day;
}

export function getDayTotal(
  cells: readonly { day: CalendarDate; hours: number }[],
  day: CalendarDate,
): number {
  return sumHours(cells.filter((cell) => cell.day === day));
}

export function getActivityTotal(
  cells: readonly { activityId: string; hours: number }[],
  activityId: string,
): number {
  return sumHours(cells.filter((cell) => cell.activityId === activityId));
}

export function findCell(cells: readonly HoursCell[], address: CellAddress): HoursCell {
  const emptyCell = { ...address, text: '0', hours: 0, isDraft: false, violation: null };
  return cells.find((cell) => isSameCell(cell, address)) ?? emptyCell;
}

function parseDraft({ activityId, day, text, isAssigned }: HoursDraft): HoursCell {
  const hours = parseHours(text);
  const textViolation = validateHours(hours);
  const violation = textViolation ?? (isAssigned || hours === 0 ? null : NOT_ASSIGNED);
  return { activityId, day, text, hours: textViolation ? 0 : hours, isDraft: true, violation };
}

/** Lays `drafts` over the stored `entries`. Every draft of a day over the limit has a violation. */
export function resolveCells(
  entries: readonly Pick<TimeEntry, 'activityId' | 'day' | 'hours'>[],
  drafts: readonly HoursDraft[],
): HoursCell[] {
  const storedCells = entries
    .filter((entry) => !drafts.some((draft) => isSameCell(draft, entry)))
    .map(({ activityId, day, hours }) => ({
      activityId,
      day,
      hours,
      text: formatNumberForInput(hours),
      isDraft: false,
      violation: null,
    }));
  const cells = [...storedCells, ...drafts.map(parseDraft)];
  return cells.map((cell) =>
    cell.isDraft && !cell.violation
      ? { ...cell, violation: validateDailyTotal(getDayTotal(cells, cell.day)) }
      : cell,
  );
}
