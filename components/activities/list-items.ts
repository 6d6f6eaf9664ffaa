import type { CalendarDate } from '@/domain/dates';
import type { ActivityList, ActivityListRow } from '@/store/queries/activity-list';
import type { ActivityGroup } from '@/store/queries/activity-views';

export type ListItem =
  | { kind: 'groupHeader'; key: ActivityGroup; count: number }
  | { kind: 'activity'; key: string; row: ActivityListRow }
  | { kind: 'lookAheadScale'; key: 'scale'; startDate: CalendarDate }
  | {
      kind: 'lookAheadBar';
      key: string;
      row: ActivityListRow;
      startDate: CalendarDate;
      isLast: boolean;
    };

function createLookAheadItems({ rows, lookAheadStart: startDate }: ActivityList): ListItem[] {
  const bars = rows.map((row, index): ListItem => ({
    kind: 'lookAheadBar',
    key: row.id,
    row,
    startDate,
    isLast: index === rows.length - 1,
  }));
  return rows.length === 0 ? [] : [{ kind: 'lookAheadScale', key: 'scale', startDate }, ...bars];
}

function createGroupedItems({ rows, groups }: ActivityList): ListItem[] {
  let offset = 0;
  return groups.flatMap(({ name, count }): ListItem[] => {
    const groupRows = rows.slice(offset, offset + count);
    offset += count;
    const items = groupRows.map((row): ListItem => ({ kind: 'activity', key: row.id, row }));
    return items.length === 0 ? [] : [{ kind: 'groupHeader', key: name, count }, ...items];
  });
}

/** Puts the loaded rows and their headers in one array, for a virtualized list. */
export function createListItems(list: ActivityList): ListItem[] {
  return list.view === 'lookAhead' ? createLookAheadItems(list) : createGroupedItems(list);
}
