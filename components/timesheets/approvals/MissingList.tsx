import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStateAppearance } from '@/components/timesheets/TimesheetStateTag';
import { Pager } from '@/components/timesheets/Pager';
import {
  Avatar,
  EmptyState,
  ListCardItem,
  ListRow,
  Tag,
  useListContentStyle,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Period } from '@/domain/timesheets';
import { useMissingSubmissions } from '@/hooks/use-approvals';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';
import type { MissingSubmission } from '@/store/queries/timesheet-approvals';
import { formatDateRange, formatDateWithWeekday } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';

import { ListBoundary } from './ListBoundary';

const LAST_WEEK_OFFSET = -1;

function MissingRow({
  person,
  period,
}: {
  person: MissingSubmission;
  period: Period;
}): ReactElement {
  const navigation = useNavigation();

  const isCompact = useCompactLayout();
  const { name, resourceId, totalHours } = person;

  return (
    <ListRow
      leading={!isCompact && <Avatar name={name} tone="info" />}
      title={name}
      subtitle={
        totalHours > 0
          ? text.timesheets.approvals.hoursEntered(formatHours(totalHours))
          : text.timesheets.noHours
      }
      trailing={<Tag {...getStateAppearance(person)} />}
      onPress={() =>
        navigation.navigate('TimesheetReview', { periodStart: period.periodStart, resourceId })
      }
    />
  );
}

/** Who has not submitted, one week at a time. */
export function MissingList(): ReactElement {
  const [weekOffset, setWeekOffset] = useState(LAST_WEEK_OFFSET);
  const refreshProps = usePullToRefresh();
  const contentStyle = useListContentStyle();
  const { approvals } = text.timesheets;
  return (
    <ListBoundary query={useMissingSubmissions(weekOffset)}>
      {({ period, people }) => (
        <FlashList
          {...refreshProps}
          data={people}
          keyExtractor={(person) => person.resourceId}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <View style={styles.pager}>
              <Pager
                title={formatDateRange(period.periodStart, period.periodEnd)}
                subtitle={text.timesheets.due(formatDateWithWeekday(period.dueDate))}
                previous={{
                  label: approvals.previousWeek,
                  onPress: () => setWeekOffset(weekOffset - 1),
                }}
                next={{
                  label: approvals.nextWeek,
                  isDisabled: weekOffset === 0,
                  onPress: () => setWeekOffset(weekOffset + 1),
                }}
              />
            </View>
          }
          ListEmptyComponent={
            <EmptyState icon="checkmark-done" tone="success" title={approvals.emptyMissingTitle} />
          }
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === people.length - 1}>
              <MissingRow person={item} period={period} />
            </ListCardItem>
          )}
        />
      )}
    </ListBoundary>
  );
}

const styles = StyleSheet.create({
  pager: { paddingVertical: SPACING.sm },
});
