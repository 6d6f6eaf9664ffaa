import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { DiscardSheet, EmptyState, NavigationBar, Screen } from '@/components/ui';
import type { CalendarDate } from '@/domain/dates';
import { sumHours } from '@/domain/hours';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGridRows } from '@/hooks/use-grid-rows';
import { useHoursDrafts } from '@/hooks/use-hours-drafts';
import { useVisibleDay } from '@/hooks/use-visible-day';
import { text } from '@/locales';
import type { TimesheetGrid } from '@/store/queries/timesheet-grid';
import type { CellAddress } from '@/utils/hours-drafts';

import { CellEditor } from './CellEditor';
import { DraftNotice } from './DraftNotice';
import { EditorActions } from './EditorActions';
import { Grid } from './Grid';
import { RowActions } from './RowActions';
import { TimesheetNotices } from './TimesheetNotices';
import { TimesheetTitle } from './TimesheetTitle';

/** Below more rows than this, "Add activity" and "Copy last week" would be screens away. */
const MAX_ROWS_ABOVE_ACTIONS = 8;

/** The user's own open or rejected timesheet. Each valid value is saved as soon as it is finished. */
export function TimesheetEditor({ grid }: { grid: TimesheetGrid }): ReactElement {
  const { timesheet } = grid;
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const drafts = useHoursDrafts(grid.entries);
  const { rows, addRows } = useGridRows(grid);
  const [day, setDay] = useVisibleDay(timesheet);
  const [selectedActivityId, setSelectedActivityId] = useState<string | null>(null);
  const guard = useDiscardGuard(
    drafts.saveError !== null || drafts.cells.some((cell) => cell.violation),
  );
  const selectedActivity = rows.find((row) => row.id === selectedActivityId);
  const selectedCell = selectedActivity ? { activityId: selectedActivity.id, day } : null;

  // Going back does not blur the input, so text that is still being typed is saved here.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void drafts.saveDrafts()),
    [navigation, drafts],
  );

  function moveSelection(activityId: string | null, nextDay: CalendarDate): void {
    void drafts.saveDrafts();
    setSelectedActivityId(activityId);
    setDay(nextDay);
  }

  const selectCell = (address: CellAddress): void => moveSelection(address.activityId, address.day);
  const title = <TimesheetTitle timesheet={timesheet} totalHours={sumHours(drafts.cells)} />;
  const rowActions = (
    <RowActions
      periodStart={timesheet.periodStart}
      rows={rows}
      drafts={drafts}
      onAddRows={addRows}
    />
  );
  const hasManyRows = rows.length > MAX_ROWS_ABOVE_ACTIONS;
  const gridText = text.timesheets.grid;
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationBar actions={<EditorActions grid={grid} drafts={drafts} />} />
          {!isCompact && title}
          <DraftNotice drafts={drafts} selectedCell={selectedCell} onSelectCell={selectCell} />
        </>
      }
      footer={
        selectedActivity && (
          <CellEditor
            activity={selectedActivity}
            day={day}
            drafts={drafts}
            onDone={() => moveSelection(null, day)}
          />
        )
      }
    >
      <Grid
        periodStart={timesheet.periodStart}
        rows={rows}
        cells={drafts.cells}
        visibleDay={day}
        onChangeVisibleDay={(nextDay) => moveSelection(selectedActivityId, nextDay)}
        selectedCell={selectedCell}
        onSelectCell={selectCell}
        header={
          <>
            {isCompact && title}
            <TimesheetNotices timesheet={timesheet} />
            {rows.length === 0 && (
              <EmptyState
                icon="time-outline"
                tone="warning"
                title={gridText.emptyTitle}
                message={gridText.emptyMessage}
              />
            )}
            {hasManyRows && rowActions}
          </>
        }
        footer={!hasManyRows && rowActions}
      />
      <DiscardSheet guard={guard} title={gridText.discardTitle} message={gridText.discardMessage} />
    </Screen>
  );
}
