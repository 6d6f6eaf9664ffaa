import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';

import { ActivityStatusTag, Card, IconButton, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { listQuickStatuses } from '@/domain/activity-filters';
import type { CalendarDate } from '@/domain/dates';
import { useSwipeAwarePress } from '@/hooks/use-swipe-aware-press';
import { text } from '@/locales';
import type { ActivityListRow } from '@/store/queries/activity-list';

import {
  type ActivityRowActions,
  areRowPropsEqual,
  describeActivityRow,
  formatActivityPath,
} from './activity-row';
import { ActivityRowProgress } from './ActivityRowProgress';
import { QuickUpdateSwipe } from './QuickUpdateSwipe';
import { UnsyncedDot } from './UnsyncedDot';

interface ActivityRowProps {
  row: ActivityListRow;
  today: CalendarDate;
  isReadOnly: boolean;
  actions: ActivityRowActions;
}

export const ActivityRow = memo(function ActivityRow({
  row,
  today,
  isReadOnly,
  actions,
}: ActivityRowProps): ReactElement {
  const quickStatuses = isReadOnly ? [] : listQuickStatuses(row);
  const { guardPress, ...swipeHandlers } = useSwipeAwarePress();
  const openActivity = guardPress(() => actions.open(row.id));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const status = quickStatuses.find((name) => name === nativeEvent.actionName);
    if (status) {
      actions.quickUpdate(row, status);
    }
  }

  return (
    <QuickUpdateSwipe
      statuses={quickStatuses}
      {...swipeHandlers}
      onSelect={(status) => actions.quickUpdate(row, status)}
    >
      <Card style={styles.card}>
        <Touchable
          aria-label={describeActivityRow(row, today)}
          accessibilityActions={quickStatuses.map((name) => ({
            name,
            label: text.activities.quickActions[name],
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={openActivity}
          style={styles.titles}
        >
          <Row style={styles.nameLine}>
            <Text variant="cardTitle" numberOfLines={3} style={styles.name}>
              {row.name}
            </Text>
            {row.hasPendingChanges && <UnsyncedDot />}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {formatActivityPath(row)}
          </Text>
        </Touchable>
        <Row isWrapping gap="none" style={styles.statusLine}>
          <Touchable
            aria-label={text.activities.quickUpdate(row.code)}
            isDisabled={quickStatuses.length === 0}
            onPress={guardPress(() => actions.openQuickUpdate(row))}
            style={styles.status}
          >
            <ActivityStatusTag status={row.status} hasMenu={quickStatuses.length > 0} />
          </Touchable>
          {/* Extends the row's touch target; the first Touchable already speaks its content. */}
          <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            importantForAccessibility="no-hide-descendants"
            accessibilityElementsHidden
            onPress={openActivity}
            style={styles.progress}
          >
            <ActivityRowProgress row={row} today={today} />
          </Touchable>
        </Row>
        <IconButton
          icon={row.isStarred ? 'star' : 'star-outline'}
          color={row.isStarred ? 'indicator' : 'outline'}
          label={row.isStarred ? text.activities.unstar(row.code) : text.activities.star(row.code)}
          isDisabled={isReadOnly}
          onPress={guardPress(() => actions.saveStar(row.id, !row.isStarred))}
          style={styles.star}
        />
      </Card>
    </QuickUpdateSwipe>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  titles: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  nameLine: { paddingRight: SPACING.xxl },
  name: { flexShrink: 1 },
  statusLine: { paddingHorizontal: SPACING.lg },
  status: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: SPACING.sm },
  progress: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  star: { position: 'absolute', top: 0, right: SPACING.xs },
});
