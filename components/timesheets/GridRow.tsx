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

import { DayColumns, GridCell } from './GridCell';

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
        <Row isFlexible isWrapping gap="none" align="baseline">
          <Text variant="label" numberOfLines={3} style={styles.name}>
            {activity.name}
          </Text>
          <Text variant="caption" numberOfLines={2} style={styles.details}>
            {details}
          </Text>
        </Row>
        <Text variant="label">{totalText}</Text>
      </Row>
      <DayColumns>{cellElements}</DayColumns>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  titleRow: { paddingTop: 2 },
  name: { flexShrink: 1, marginRight: SPACING.sm },
  details: { flexShrink: 1 },
  singleCell: { width: SINGLE_CELL_WIDTH },
});
