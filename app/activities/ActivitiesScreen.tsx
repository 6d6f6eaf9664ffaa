import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActivityRowActions } from '@/components/activities/activity-row';
import { ActivityListHeader } from '@/components/activities/ActivityListHeader';
import { ActivityListItem } from '@/components/activities/ActivityListItem';
import { EmptyActivityList } from '@/components/activities/EmptyActivityList';
import { createListItems, type ListItem } from '@/components/activities/list-items';
import { QuickUpdateSheet } from '@/components/activities/QuickUpdateSheet';
import { QueryBoundary, Screen, useListContentStyle } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/theme';
import { useActivityList } from '@/hooks/use-activity-list';
import { useQuickUpdate } from '@/hooks/use-quick-update';
import { useSaveStar } from '@/hooks/use-star';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import type { ActivityListRow } from '@/store/queries/activity-list';

/** The look-ahead's scale is its first item. */
const SCALE_INDICES = [0];

export function ActivitiesScreen(): ReactElement {
  const navigation = useNavigation();
  const { query, loadMore } = useActivityList();
  const saveStar = useSaveStar();
  const quickUpdate = useQuickUpdate();
  const refreshProps = usePullToRefresh();
  const contentStyle = useListContentStyle();
  const [quickUpdateRow, setQuickUpdateRow] = useState<ActivityListRow | null>(null);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const list = query.data;
  const items = useMemo(() => (list ? createListItems(list) : []), [list]);
  const actions = useMemo<ActivityRowActions>(
    () => ({
      open: (activityId) => navigation.navigate('ActivityDetail', { activityId }),
      saveStar,
      quickUpdate,
      openQuickUpdate: setQuickUpdateRow,
    }),
    [navigation, saveStar, quickUpdate],
  );

  return (
    <Screen isScrollable={false}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item, target }) => (
          <View style={target === 'StickyHeader' && styles.stickyHeader}>
            <ActivityListItem item={item} actions={actions} />
          </View>
        )}
        stickyHeaderIndices={items[0]?.kind === 'lookAheadScale' ? SCALE_INDICES : undefined}
        ListHeaderComponent={
          <ActivityListHeader counts={list?.hasActivities ? list.counts : undefined} />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <QueryBoundary query={query}>{(data) => <EmptyActivityList list={data} />}</QueryBoundary>
        }
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        {...refreshProps}
      />
      {quickUpdateRow && (
        <QuickUpdateSheet
          row={quickUpdateRow}
          onSelect={quickUpdate}
          onClose={() => setQuickUpdateRow(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A sticky header is drawn outside the list's padded content.
  stickyHeader: { paddingHorizontal: GUTTER },
  header: { paddingBottom: SPACING.sm },
});
