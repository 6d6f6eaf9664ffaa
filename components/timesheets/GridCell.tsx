import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import { formatDateWithWeekday } from '@/utils/format-date';
import { formatNumber } from '@/utils/format-number';
import type { HoursCell } from '@/utils/hours-drafts';

const EMPTY_CELL_TEXT = '–';
/** The gap between cells is padding, so that it belongs to the touch target. */
const CELL_PADDING = 2;

interface GridCellProps {
  cell: HoursCell;
  activityLabel: string;
  isSelected: boolean;
  /** Absent in a read-only grid. */
  onPress?: () => void;
}

/** On a 360 pt screen, seven columns of the minimum touch size extend into the card's padding. */
export function DayColumns({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.columns}>{children}</View>;
}

function getCellColors(
  cell: HoursCell,
  isSelected: boolean,
): Record<'fill' | 'border' | 'content', ColorName> {
  if (cell.violation) {
    return { fill: 'errorContainer', border: 'error', content: 'error' };
  }
  const fill = cell.hours > 0 ? 'warningContainer' : 'surfaceVariant';
  return {
    fill,
    border: isSelected ? 'accent' : fill,
    content: cell.hours > 0 ? 'onSurface' : 'onSurfaceVariant',
  };
}

export function GridCell({
  cell,
  activityLabel,
  isSelected,
  onPress,
}: GridCellProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = getCellColors(cell, isSelected);
  const isEmpty = cell.hours === 0 && !cell.violation;
  const valueText = cell.violation ? cell.text.trim() : formatNumber(cell.hours);
  const hoursText = `${valueText} ${text.common.hourUnit}`;
  const label = text.timesheets.grid.cell(
    activityLabel,
    formatDateWithWeekday(cell.day),
    hoursText,
  );
  const boxColors = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderWidth: isSelected ? 2 : 1,
  };
  const box = (
    <View style={[styles.box, boxColors]}>
      <Text variant={isEmpty ? 'caption' : 'label'} color={content} numberOfLines={1}>
        {isEmpty ? EMPTY_CELL_TEXT : valueText}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable
      aria-label={cell.violation ? `${label}. ${cell.violation.message}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      {box}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.cell}>
      {box}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -CELL_PADDING },
  cell: { flex: 1, minWidth: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  box: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
