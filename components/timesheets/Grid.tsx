import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { ListCardItem, Stack, useListContentStyle } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/theme';
import { DAYS_PER_WEEK, listDays, type CalendarDate } from '@/domain/dates';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { GridActivity } from '@/store/queries/timesheet-grid';
import type { CellAddress, HoursCell } from '@/utils/hours-drafts';

import { DayPager, DayTotals } from './GridHeader';
import { GridRow } from './GridRow';

const DAY_HEADER = 'dayHeader';
const STICKY_INDICES = [0];

type GridItem = GridActivity | typeof DAY_HEADER;

interface GridProps {
  periodStart: CalendarDate;
  rows: readonly GridActivity[];
  cells: readonly HoursCell[];
  /** The day that shows where seven cells do not fit. */
  visibleDay: CalendarDate;
  onChangeVisibleDay: (day: CalendarDate) => void;
  selectedCell?: CellAddress | null;
  /** Absent in a read-only grid. */
  onSelectCell?: (address: CellAddress) => void;
  header: ReactNode;
  footer?: ReactNode;
}

/** Activities by day, under day totals that stay in view. It fills a `Screen` that is not scrollable. */
export function Grid(props: GridProps): ReactElement {
  const { periodStart, rows, cells, visibleDay, selectedCell, onSelectCell } = props;
  const isCompact = useCompactLayout();
  const { paddingBottom } = useListContentStyle();
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const days = listDays(periodStart, DAYS_PER_WEEK);
  const items: GridItem[] = rows.length > 0 ? [DAY_HEADER, ...rows] : [];
  const selectedIndex = rows.findIndex((row) => row.id === selectedCell?.activityId) + 1;

  // Added rows go to the top.
  const firstRowId = rows[0]?.id;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstRowId]);

  // The editor and the keyboard shorten the list, which can hide the selected row.
  function revealSelectedRow(event: LayoutChangeEvent): void {
    const list = listRef.current;
    const layout = selectedIndex > 0 && list?.getLayout(selectedIndex);
    if (list && layout) {
      const rowBottom = list.getFirstItemOffset() + layout.y + layout.height;
      const offset = rowBottom - event.nativeEvent.layout.height;
      if (offset > list.getAbsoluteLastScrollOffset()) {
        list.scrollToOffset({ offset, animated: false });
      }
    }
  }

  function renderContent(item: GridItem): ReactElement {
    if (item !== DAY_HEADER) {
      const rowDays = isCompact ? [visibleDay] : days;
      return (
        <GridRow
          activity={item}
          days={rowDays}
          cells={cells}
          selectedCell={selectedCell}
          onSelectCell={onSelectCell}
        />
      );
    }
    return isCompact ? (
      <DayPager days={days} cells={cells} day={visibleDay} onChangeDay={props.onChangeVisibleDay} />
    ) : (
      <DayTotals days={days} cells={cells} />
    );
  }

  return (
    <View style={styles.container} onLayout={revealSelectedRow}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (item === DAY_HEADER ? item : item.id)}
        getItemType={(item) => (item === DAY_HEADER ? item : 'row')}
        stickyHeaderIndices={items.length > 0 ? STICKY_INDICES : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<Stack style={styles.header}>{props.header}</Stack>}
        ListFooterComponent={<Stack style={styles.footer}>{props.footer}</Stack>}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <ListCardItem isFirst={index === 0} isLast={index === rows.length}>
              {renderContent(item)}
            </ListCardItem>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm },
  // A sticky item ignores the list's own padding, so each part brings its gutters.
  item: { paddingHorizontal: GUTTER },
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
