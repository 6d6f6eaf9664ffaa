import { shallow } from 'zustand/shallow';

import { isActivityOverdue } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import type { QuickUpdate } from '@/hooks/use-quick-update';
import { text } from '@/locales';
import type { ActivityListRow } from '@/store/queries/activity-list';
import { formatDate } from '@/utils/format-date';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

/** Must keep its identity between renders, because every row receives it. */
export interface ActivityRowActions {
  open: (activityId: string) => void;
  saveStar: (activityId: string, isStarred: boolean) => void;
  quickUpdate: QuickUpdate;
  openQuickUpdate: (row: ActivityListRow) => void;
}

/** Compares `row` by value: each query returns new objects, also for unchanged activities. */
export function areRowPropsEqual<Props extends { row: ActivityListRow }>(
  { row: previousRow, ...previousProps }: Props,
  { row: nextRow, ...nextProps }: Props,
): boolean {
  return shallow(previousRow, nextRow) && shallow(previousProps, nextProps);
}

/** `A1210 · Wet well · Riverside Pump Station`. A root WBS node often repeats the project's name. */
export function formatActivityPath(
  activity: Pick<ActivityListRow, 'code' | 'wbsName' | 'projectName'>,
): string {
  const { code, wbsName, projectName } = activity;
  return joinDetails(code, wbsName !== projectName && wbsName, projectName);
}

/** Returns what a screen reader says for a row. */
export function describeActivityRow(row: ActivityListRow, today: CalendarDate): string {
  return [
    row.name,
    formatActivityPath(row),
    text.common.activityStatus[row.status],
    row.type === 'milestone' ? text.activities.milestone : formatPercent(row.percentComplete),
    row.actualFinish === null
      ? text.activities.due(formatDate(row.plannedFinish))
      : text.activities.finished(formatDate(row.actualFinish)),
    isActivityOverdue(row, today) && text.activities.overdue,
    row.hasPendingChanges && text.activities.notSynced,
  ]
    .filter(Boolean)
    .join(', ');
}
