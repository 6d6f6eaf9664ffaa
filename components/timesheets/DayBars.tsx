import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { DAYS_PER_WEEK, listDays, type CalendarDate } from '@/domain/dates';
import { useProfile } from '@/hooks/use-profile';
import { useTheme } from '@/hooks/use-theme';
import type { DayHours } from '@/store/queries/timesheet-summaries';
import { formatWeekday } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { getDayTotal } from '@/utils/hours-drafts';

const MAX_BAR_HEIGHT = 50;
const MIN_BAR_HEIGHT = 4;
/** The tallest bar stands for at least this many hours, so that a short day looks short. */
const MIN_SCALE_HOURS = 10;

interface DayBarsProps {
  periodStart: CalendarDate;
  dayHours: readonly DayHours[];
}

export function DayBars({ periodStart, dayHours }: DayBarsProps): ReactElement {
  const { colors } = useTheme();
  const { today } = useProfile();
  const bars = listDays(periodStart, DAYS_PER_WEEK).map((day) => ({
    day,
    hours: getDayTotal(dayHours, day),
  }));
  const scaleHours = Math.max(MIN_SCALE_HOURS, ...bars.map((bar) => bar.hours));
  const description = bars
    .map(({ day, hours }) => `${formatWeekday(day, 'long')} ${formatHours(hours)}`)
    .join(', ');
  return (
    <Row accessible role="img" aria-label={description} align="flex-end" style={styles.chart}>
      {bars.map(({ day, hours }) => (
        <View key={day} style={styles.column}>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (hours / scaleHours) * MAX_BAR_HEIGHT),
                backgroundColor: hours > 0 ? colors.brand : colors.surfaceVariant,
              },
            ]}
          />
          <Text
            variant={day === today ? 'captionStrong' : 'caption'}
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {formatWeekday(day, 'narrow')}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexBasis: 120, maxWidth: 164, minHeight: MAX_BAR_HEIGHT + 20, gap: 6 },
  column: { flex: 1, gap: 2 },
  bar: { borderRadius: RADIUS.control },
});
