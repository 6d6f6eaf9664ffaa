import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar, Row, Text } from '@/components/ui';
import { isActivityOverdue } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import { text } from '@/locales';
import type { ActivityListRow } from '@/store/queries/activity-list';
import { formatDate } from '@/utils/format-date';
import { formatPercent } from '@/utils/format-number';

interface ActivityRowProgressProps {
  row: ActivityListRow;
  today: CalendarDate;
}

/** The bar, percent and finish date of a row: the actual finish once there is one. */
export function ActivityRowProgress({ row, today }: ActivityRowProgressProps): ReactElement {
  const isOverdue = isActivityOverdue(row, today);
  const isMilestone = row.type === 'milestone';
  return (
    <Row justify="flex-end">
      {!isMilestone && (
        <ProgressBar
          percent={row.percentComplete}
          color={row.status === 'completed' ? 'success' : 'accent'}
          style={styles.bar}
        />
      )}
      <Text variant="captionStrong">
        {isMilestone ? text.activities.milestone : formatPercent(row.percentComplete)}
      </Text>
      <Text
        variant={isOverdue ? 'captionStrong' : 'caption'}
        color={isOverdue ? 'error' : 'onSurfaceVariant'}
        style={styles.date}
      >
        {`· ${formatDate(row.actualFinish ?? row.plannedFinish)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, minWidth: 16 },
  date: { flexShrink: 1 },
});
