import { addDays, type CalendarDate } from './dates';
import type { Activity, ActivityStatus } from './records';

export const ACTIVITY_VIEWS = ['active', 'lookAhead', 'completed'] as const;
export const DUE_FILTERS = ['overdue', 'today', 'next7Days', 'next30Days'] as const;
export const LOOK_AHEAD_DAY_COUNT = 21;

export type ActivityView = (typeof ACTIVITY_VIEWS)[number];
export type DueFilter = (typeof DUE_FILTERS)[number];

/** The filters whose options come from the stored records. */
export type RecordFilterField = 'project' | 'wbs' | 'location' | 'primaryResource';

/** `value` is a record id, or the text of a location. */
export interface FilterChoice {
  value: string;
  label: string;
}

export interface ActivityFilters extends Record<RecordFilterField, FilterChoice | null> {
  search: string;
  status: ActivityStatus | null;
  due: DueFilter | null;
  isStarred: boolean;
  /** Limits a planner to assigned activities; other roles are always limited to them. */
  isMine: boolean;
}

export const EMPTY_FILTERS: ActivityFilters = {
  search: '',
  project: null,
  wbs: null,
  location: null,
  primaryResource: null,
  status: null,
  due: null,
  isStarred: false,
  isMine: false,
};

export function hasActiveFilters(filters: ActivityFilters): boolean {
  return Object.values({ ...filters, search: filters.search.trim() }).some(Boolean);
}

export function isActivityOverdue(
  activity: Pick<Activity, 'status' | 'plannedFinish'>,
  today: CalendarDate,
): boolean {
  return activity.status !== 'completed' && activity.plannedFinish < today;
}

export type QuickStatus = Exclude<ActivityStatus, 'not_started'>;

/** Returns the statuses that a list row offers. A milestone has no duration, so it only completes. */
export function listQuickStatuses(activity: Pick<Activity, 'type' | 'status'>): QuickStatus[] {
  if (activity.type === 'summary' || activity.status === 'completed') {
    return [];
  }
  const canStart = activity.type === 'task' && activity.status === 'not_started';
  return canStart ? ['in_progress', 'completed'] : ['completed'];
}

export function getLookAheadEnd(lookAheadStart: CalendarDate): CalendarDate {
  return addDays(lookAheadStart, LOOK_AHEAD_DAY_COUNT - 1);
}
