import { addDays, isCalendarDate } from '@/domain/dates';
import { sumHours } from '@/domain/hours';
import { text } from '@/locales';

import { formatDateWithWeekday, formatTimeOfDay, formatWeekday } from './format-date';
import { formatHours, formatNumber, formatPercent } from './format-number';

export type NamesById = Record<string, string>;

const ENUM_FIELDS = ['status', 'state', 'role', 'type'];
const DATE_FIELDS = [
  'actualStart',
  'actualFinish',
  'plannedStart',
  'plannedFinish',
  'dataDate',
  'day',
  'value',
];
const PERCENT_FIELDS = ['percentComplete', 'percent'];
const HOURS_FIELDS = [
  'hours',
  'hoursPerDay',
  'lagHours',
  'originalDurationHours',
  'remainingHours',
];
const A_SUNDAY = '2023-01-01';

export function isReferenceField(field: string): boolean {
  return field.endsWith('Id') && field in text.fields.labels;
}

/** Returns the fields of `fieldNames` that users are shown, the most telling first. */
export function selectDisplayedFields(fieldNames: readonly string[]): string[] {
  return Object.keys(text.fields.labels).filter((field) => fieldNames.includes(field));
}

export function getFieldLabel(field: string): string {
  return text.fields.labels[field] ?? '';
}

function formatNumberField(field: string, value: number): string {
  if (PERCENT_FIELDS.includes(field)) {
    return formatPercent(value);
  }
  if (field === 'weekStartDay') {
    return formatWeekday(addDays(A_SUNDAY, value), 'long');
  }
  if (field === 'lat' || field === 'lon') {
    return value.toFixed(5);
  }
  return HOURS_FIELDS.includes(field) ? formatHours(value) : formatNumber(value);
}

function formatTextField(field: string, value: string, namesById: NamesById): string {
  if (isReferenceField(field)) {
    return namesById[value] ?? text.fields.unknownReference;
  }
  if (ENUM_FIELDS.includes(field)) {
    return text.fields.enumValues[value] ?? value;
  }
  if (field === 'value' && (value === 'true' || value === 'false')) {
    return formatFieldValue(field, value === 'true');
  }
  if (field.endsWith('Time')) {
    return formatTimeOfDay(value);
  }
  return DATE_FIELDS.includes(field) && isCalendarDate(value)
    ? formatDateWithWeekday(value)
    : value;
}

/** Formats the value of any record's field for a conflict, a rejection or the history. */
export function formatFieldValue(field: string, value: unknown, namesById: NamesById = {}): string {
  if (typeof value === 'boolean') {
    return value ? text.fields.yes : text.fields.no;
  }
  if (typeof value === 'number') {
    return formatNumberField(field, value);
  }
  if (Array.isArray(value)) {
    return field === 'confirmedEntries' ? formatHours(sumHours(value)) : value.join(', ');
  }
  return typeof value === 'string' && value !== ''
    ? formatTextField(field, value, namesById)
    : text.common.notSet;
}
