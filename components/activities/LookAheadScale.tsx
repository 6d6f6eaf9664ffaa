import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, ListCardItem, Row, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { getLookAheadEnd, LOOK_AHEAD_DAY_COUNT } from '@/domain/activity-filters';
import { type CalendarDate, DAYS_PER_WEEK, listDays } from '@/domain/dates';
import { useTheme } from '@/hooks/use-theme';
import { formatDate, formatDateRange, formatWeekday } from '@/utils/format-date';

interface LookAheadScaleProps {
  startDate: CalendarDate;
  today: CalendarDate;
}

/** The weeks and weekdays above the bars. */
export function LookAheadScale({ startDate, today }: LookAheadScaleProps): ReactElement {
  const { colors } = useTheme();
  const days = listDays(startDate, LOOK_AHEAD_DAY_COUNT);
  const weekStarts = days.filter((_, index) => index % DAYS_PER_WEEK === 0);
  return (
    <ListCardItem isFirst isLast={false}>
      <View
        accessible
        aria-label={formatDateRange(startDate, getLookAheadEnd(startDate))}
        style={styles.scale}
      >
        <Row gap="none">
          {weekStarts.map((day) => (
            <Text key={day} variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.week}>
              {formatDate(day)}
            </Text>
          ))}
        </Row>
        <Row gap="none">
          {days.map((day) => (
            <View
              key={day}
              style={[styles.day, day === today && { backgroundColor: colors.primary }]}
            >
              <Text
                variant="small"
                allowFontScaling={false}
                color={day === today ? 'onPrimary' : 'onSurfaceVariant'}
                style={styles.weekday}
              >
                {formatWeekday(day, 'narrow')}
              </Text>
            </View>
          ))}
        </Row>
      </View>
      <View style={styles.divider}>
        <Divider />
      </View>
    </ListCardItem>
  );
}

const styles = StyleSheet.create({
  scale: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  // Overlaps the first row's divider, and stays when the scale sticks to the top.
  divider: { marginBottom: -1 },
  week: { flex: 1 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 2, borderRadius: RADIUS.control },
  weekday: { fontSize: 11 },
});
