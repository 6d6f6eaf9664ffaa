import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityStatusTag, ListCardItem, Row, Stack, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { isActivityOverdue } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import { text } from '@/locales';
import type { ActivityListRow } from '@/store/queries/activity-list';
import { formatDate, formatDateRange } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { type ActivityRowActions, areRowPropsEqual, describeActivityRow } from './activity-row';
import { LookAheadBar } from './LookAheadBar';
import { UnsyncedDot } from './UnsyncedDot';

interface LookAheadRowProps {
  row: ActivityListRow;
  startDate: CalendarDate;
  today: CalendarDate;
  isLast: boolean;
  actions: ActivityRowActions;
}

export const LookAheadRow = memo(function LookAheadRow({
  row,
  startDate,
  today,
  isLast,
  actions,
}: LookAheadRowProps): ReactElement {
  const isOverdue = isActivityOverdue(row, today);
  const dates = formatDateRange(row.workStart, row.workFinish);
  return (
    <ListCardItem isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={`${describeActivityRow(row, today)}, ${dates}`}
        onPress={() => actions.open(row.id)}
        style={styles.row}
      >
        <Stack gap="none">
          <Row>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {row.name}
            </Text>
            {row.hasPendingChanges && <UnsyncedDot />}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(row.code, row.wbsName)}
          </Text>
        </Stack>
        <LookAheadBar row={row} startDate={startDate} today={today} />
        <Row isWrapping>
          <ActivityStatusTag status={row.status} />
          <Text
            variant={isOverdue ? 'captionStrong' : 'caption'}
            color={isOverdue ? 'error' : 'onSurfaceVariant'}
            style={styles.dates}
          >
            {isOverdue ? text.activities.overdueSince(formatDate(row.plannedFinish)) : dates}
          </Text>
        </Row>
      </Touchable>
    </ListCardItem>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
  dates: { marginLeft: 'auto' },
});
