import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { CalendarDate } from '@/domain/dates';
import { text } from '@/locales';
import type { GridActivity } from '@/store/queries/timesheet-grid';
import { formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';
import {
  findCell,
  getActivityTotal,
  isSameCell,
  type CellAddress,
  type HoursCell,
} from '@/utils/hours-drafts';

import { GridCell } from './GridCell';

const SINGLE_CELL_WIDTH = 84;

interface GridRowProps {
  activity: GridActivity;
  /** The whole week, or one day. */
  days: readonly CalendarDate[];
  cells: readonly HoursCell[];
  selectedCell?: CellAddress | null;
  onSelectCell?: (address: CellAddress) => void;
}

export function GridRow({
  activity,
  days,
  cells,
  selectedCell,
  onSelectCell,
}: GridRowProps): ReactElement {
  const totalText = formatHours(getActivityTotal(cells, activity.id));
  const isUnassigned = onSelectCell !== undefined && !activity.isAssigned;
  const details = joinDetails(
    activity.code,
    activity.wbsName,
    isUnassigned && text.timesheets.grid.notAssigned,
  );
  const cellElements = days.map((day) => {
    const address = { activityId: activity.id, day };
    return (
      <GridCell
        key={day}
        cell={findCell(cells, address)}
        activityLabel={`${activity.code} ${activity.name}`}
        isSelected={selectedCell ? isSameCell(selectedCell, address) : false}
        onPress={onSelectCell && (() => onSelectCell(address))}
      />
    );
  });

  if (days.length === 1) {
    return (
      <Row style={styles.row}>
        <Stack gap="none" isFlexible>
          <Text variant="label">{activity.name}</Text>
          <Text variant="caption">{details}</Text>
          <Text variant="caption">{text.timesheets.grid.weekTotal(totalText)}</Text>
        </Stack>
        <Row style={styles.singleCell}>{cellElements}</Row>
      </Row>
    );
  }
  return (
    <Stack gap="xs" style={styles.row}>
      <Row align="flex-start" style={styles.titleRow}>
        <Row isFlexible isWrapping align="baseline" style={styles.titles}>
          <Text variant="label" numberOfLines={3} style={styles.shrinking}>
            {activity.name}
          </Text>
          <Text variant="caption" numberOfLines={2} style={styles.shrinking}>
            {details}
          </Text>
        </Row>
        <Text variant="label">{totalText}</Text>
      </Row>
      <Row gap="none" style={styles.cells}>
        {cellElements}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  titleRow: { marginHorizontal: -SPACING.xs, paddingTop: 2 },
  titles: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
  // Seven 44 pt cells need part of the card's padding on a 360 pt screen.
  cells: { marginHorizontal: -SPACING.sm },
  singleCell: { width: SINGLE_CELL_WIDTH },
});
