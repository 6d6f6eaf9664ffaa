import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCardItem, SectionHeader, useListContentStyle } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { ReviewSelection } from '@/hooks/use-review-selection';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';
import type { ReviewWeek } from '@/store/queries/timesheet-approvals';
import { formatDateRange } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

import { ReviewRow } from './ReviewRow';

interface ReviewListProps {
  weeks: readonly ReviewWeek[];
  selection?: ReviewSelection;
  emptyState: ReactElement;
  footer?: ReactElement | null;
}

function WeekHeader({
  week,
  selection,
}: {
  week: ReviewWeek;
  selection?: ReviewSelection;
}): ReactElement {
  const { approvals } = text.timesheets;
  const range = formatDateRange(week.periodStart, week.periodEnd);
  const totalHours = week.items.reduce((total, item) => total + item.totalHours, 0);
  const isAllSelected = selection !== undefined && week.items.every(selection.isSelected);
  const action = selection && {
    label: isAllSelected ? approvals.clearSelection : approvals.selectAll,
    'aria-label': isAllSelected ? approvals.clearWeek(range) : approvals.selectWeek(range),
    onPress: () => selection.setSelected(week.items, !isAllSelected),
  };
  return (
    <View style={styles.weekHeader}>
      <SectionHeader title={joinDetails(range, formatHours(totalHours))} action={action} />
    </View>
  );
}

/** Timesheets grouped by week. */
export function ReviewList({
  weeks,
  selection,
  emptyState,
  footer,
}: ReviewListProps): ReactElement {
  // A null item stands for the week's header.
  const listItems = weeks.flatMap((week) => [null, ...week.items].map((item) => ({ week, item })));
  return (
    <FlashList
      {...usePullToRefresh()}
      data={listItems}
      keyExtractor={({ week, item }) => item?.timesheet.id ?? week.periodStart}
      getItemType={({ item }) => (item ? 'timesheet' : 'week')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useListContentStyle()}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      renderItem={({ item: { week, item } }) =>
        item ? (
          <ListCardItem isFirst={item === week.items[0]} isLast={item === week.items.at(-1)}>
            <ReviewRow
              item={item}
              isSelected={selection?.isSelected(item) ?? false}
              onToggle={
                selection && (() => selection.setSelected([item], !selection.isSelected(item)))
              }
            />
          </ListCardItem>
        ) : (
          <WeekHeader week={week} selection={selection} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  weekHeader: { paddingVertical: SPACING.sm },
});
