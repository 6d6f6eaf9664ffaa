import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { addDays, type CalendarDate } from '@/domain/dates';
import { validateDailyTotal } from '@/domain/hours';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import { formatDateWithWeekday, formatDayOfMonth, formatWeekday } from '@/utils/format-date';
import { formatHours, formatNumber } from '@/utils/format-number';
import { getDayTotal, type HoursCell } from '@/utils/hours-drafts';

import { DayColumns } from './GridCell';
import { Pager } from './Pager';

interface DayTotalsProps {
  days: readonly CalendarDate[];
  cells: readonly HoursCell[];
}

export function DayTotals({ days, cells }: DayTotalsProps): ReactElement {
  const { today } = useProfile();
  return (
    <DayColumns>
      {days.map((day) => {
        const total = getDayTotal(cells, day);
        return (
          <View
            key={day}
            accessible
            aria-label={text.timesheets.grid.dayTotal(
              formatDateWithWeekday(day),
              formatHours(total),
            )}
            style={styles.day}
          >
            <Text
              variant={day === today ? 'captionStrong' : 'caption'}
              color={day === today ? 'accent' : undefined}
              align="center"
            >
              {`${formatWeekday(day)}\n${formatDayOfMonth(day)}`}
            </Text>
            <Text
              variant="label"
              color={validateDailyTotal(total) ? 'error' : 'onSurface'}
              numberOfLines={1}
            >
              {formatNumber(total)}
            </Text>
          </View>
        );
      })}
    </DayColumns>
  );
}

interface DayPagerProps extends DayTotalsProps {
  day: CalendarDate;
  onChangeDay: (day: CalendarDate) => void;
}

/** Replaces `DayTotals` where seven cells do not fit. */
export function DayPager({ days, cells, day, onChangeDay }: DayPagerProps): ReactElement {
  const total = getDayTotal(cells, day);

  function createAction(label: string, targetDay: CalendarDate) {
    return { label, isDisabled: !days.includes(targetDay), onPress: () => onChangeDay(targetDay) };
  }

  return (
    <View style={styles.pager}>
      <Pager
        title={formatDateWithWeekday(day)}
        subtitle={formatHours(total)}
        isError={validateDailyTotal(total) !== null}
        previous={createAction(text.timesheets.grid.previousDay, addDays(day, -1))}
        next={createAction(text.timesheets.grid.nextDay, addDays(day, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  pager: { marginHorizontal: -SPACING.md, paddingVertical: SPACING.xs },
});
