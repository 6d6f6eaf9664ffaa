import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDays,
  type CalendarDate,
} from '@/domain/dates';
import { parseHours } from '@/domain/hours';
import type { Activity, NotebookTopic, Relationship, Step } from '@/domain/records';

import { formatNumberForInput } from './format-number';
import type { Coordinates } from './parse-location';

const WORKING_DAYS_PER_WEEK = 5;
const WEEKEND_WEEKDAYS = [0, 6];

export interface LocationDraft {
  text: string;
  coordinates: Coordinates | null;
}

export type StepDraft = Pick<Step, 'id' | 'name' | 'description' | 'weight'>;
export type TopicDraft = Pick<NotebookTopic, 'id' | 'topic' | 'body'>;

export interface PredecessorDraft extends Pick<Relationship, 'id' | 'type' | 'lagHours'> {
  activity: Pick<Activity, 'id' | 'code' | 'name'> & { wbsName: string | null };
}

/** The values of the activity editor's form. */
export interface ActivityDraft extends Pick<
  Activity,
  'name' | 'code' | 'type' | 'wbsId' | 'plannedStart' | 'plannedFinish' | 'primaryResourceId'
> {
  /** Blank text takes the duration from the dates. */
  durationText: string;
  location: LocationDraft;
  resourceIds: string[];
  steps: StepDraft[];
  topics: TopicDraft[];
  predecessors: PredecessorDraft[];
  /** The value for each code type id; empty when not set. */
  codes: Record<string, string>;
  /** The input text for each UDF definition id; empty when not set. */
  udfs: Record<string, string>;
}

/** Counts Monday to Friday, both dates included. Work planned only on a weekend counts its days. */
export function calculateDurationHours(
  plannedStart: CalendarDate,
  plannedFinish: CalendarDate,
  hoursPerDay: number,
): number {
  const dayCount = Math.max(0, countDaysBetween(plannedStart, plannedFinish) + 1);
  const partialWeekDays = listDays(plannedStart, dayCount % DAYS_PER_WEEK);
  const workingDayCount =
    Math.floor(dayCount / DAYS_PER_WEEK) * WORKING_DAYS_PER_WEEK +
    partialWeekDays.filter((day) => !WEEKEND_WEEKDAYS.includes(getWeekday(day))).length;
  return (workingDayCount || dayCount) * hoursPerDay;
}

/** A duration that equals the one from the dates is left blank, so that it follows them. */
export function formatDurationInput(activity: Activity, hoursPerDay: number): string {
  const { type, plannedStart, plannedFinish, originalDurationHours } = activity;
  const calculatedHours = calculateDurationHours(plannedStart, plannedFinish, hoursPerDay);
  return type === 'milestone' || originalDurationHours === calculatedHours
    ? ''
    : formatNumberForInput(originalDurationHours);
}

export function getLocationFields(
  location: LocationDraft,
): Pick<Activity, 'locationText' | 'lat' | 'lon'> {
  return {
    locationText: location.text.trim() || null,
    lat: location.coordinates?.lat ?? null,
    lon: location.coordinates?.lon ?? null,
  };
}

/** Parses hours that may have a sign, such as `-7,5` or `+16 h`. Returns NaN for other text. */
export function parseLagHours(lagText: string): number {
  const [, sign = '', hoursText = ''] = /^\s*([+\-−]?)([\s\S]*)$/.exec(lagText) ?? [];
  const hours = parseHours(hoursText);
  return sign === '' || sign === '+' || hours === 0 ? hours : -hours;
}
