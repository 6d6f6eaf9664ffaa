import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { isActivityOverdue, LOOK_AHEAD_DAY_COUNT } from '@/domain/activity-filters';
import { type CalendarDate, countDaysBetween, DAYS_PER_WEEK, listDays } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';
import type { ActivityListRow } from '@/store/queries/activity-list';

const STATUS_COLORS = {
  not_started: 'outline',
  in_progress: 'accent',
  completed: 'success',
} as const;

interface LookAheadBarProps {
  row: ActivityListRow;
  startDate: CalendarDate;
  today: CalendarDate;
}

/** Converts a number of days to a share of the three weeks' width. */
function toWidthPercent(dayCount: number): `${number}%` {
  return `${(100 * dayCount) / LOOK_AHEAD_DAY_COUNT}%`;
}

/** One cell a day, the activity's bar or milestone diamond, and the today line. */
export function LookAheadBar({ row, startDate, today }: LookAheadBarProps): ReactElement {
  const { colors } = useTheme();
  const firstDayIndex = Math.max(0, countDaysBetween(startDate, row.workStart));
  const endDayIndex = Math.min(
    LOOK_AHEAD_DAY_COUNT,
    countDaysBetween(startDate, row.workFinish) + 1,
  );
  const backgroundColor =
    colors[isActivityOverdue(row, today) ? 'error' : STATUS_COLORS[row.status]];
  const todayOffset = toWidthPercent(countDaysBetween(startDate, today) + 0.5);
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {listDays(startDate, LOOK_AHEAD_DAY_COUNT).map((day, index) => (
        <View
          key={day}
          style={[
            styles.day,
            {
              borderColor:
                index > 0 && index % DAYS_PER_WEEK === 0 ? colors.outline : colors.surface,
            },
          ]}
        />
      ))}
      <View
        style={[
          styles.span,
          {
            left: toWidthPercent(firstDayIndex),
            width: toWidthPercent(endDayIndex - firstDayIndex),
          },
        ]}
      >
        <View
          style={[row.type === 'milestone' ? styles.diamond : styles.bar, { backgroundColor }]}
        />
      </View>
      <View style={[styles.todayLine, { left: todayOffset, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 20, flexDirection: 'row' },
  day: { flex: 1, borderLeftWidth: 1 },
  span: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  bar: { alignSelf: 'stretch', height: 12, borderRadius: RADIUS.control },
  diamond: { width: 11, height: 11, transform: [{ rotate: '45deg' }] },
  todayLine: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1 },
});
