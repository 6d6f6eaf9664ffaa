import type { ReactElement } from 'react';

import { Button, QueryBoundary, Sheet, Skeleton, Stack, Text } from '@/components/ui';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/domain/dates';
import { sumHours } from '@/domain/hours';
import type { HoursDrafts } from '@/hooks/use-hours-drafts';
import { usePreviousWeek } from '@/hooks/use-timesheets';
import { text } from '@/locales';
import type { GridActivity, PreviousWeek } from '@/store/queries/timesheet-grid';
import { formatDateRange } from '@/utils/format-date';
import { formatHours, formatNumberForInput } from '@/utils/format-number';

interface CopyLastWeekSheetProps {
  periodStart: CalendarDate;
  drafts: HoursDrafts;
  onAddRows: (activities: GridActivity[]) => void;
  onClose: () => void;
}

export function CopyLastWeekSheet({
  periodStart,
  drafts,
  onAddRows,
  onClose,
}: CopyLastWeekSheetProps): ReactElement {
  const query = usePreviousWeek(periodStart);
  const { copy } = text.timesheets;

  function copyRows(week: PreviousWeek): void {
    onAddRows(week.activities);
    onClose();
  }

  function copyRowsAndHours(week: PreviousWeek): void {
    const copiedDrafts = week.entries
      .map(({ activityId, day, hours }) => ({
        activityId,
        day: addDays(day, DAYS_PER_WEEK),
        text: formatNumberForInput(hours),
        isAssigned: true,
      }))
      .filter((draft) => !drafts.cells.some((cell) => cell.day === draft.day));
    void drafts.saveDrafts(copiedDrafts);
    copyRows(week);
  }

  const range = formatDateRange(addDays(periodStart, -DAYS_PER_WEEK), addDays(periodStart, -1));
  return (
    <Sheet isVisible title={copy.title} subtitle={range} onClose={onClose}>
      <QueryBoundary query={query} skeleton={<Skeleton cardCount={1} />}>
        {(week) => (
          <>
            <Text color="onSurfaceVariant">
              {week.activities.length > 0
                ? copy.summary(week.activities.length, formatHours(sumHours(week.entries)))
                : copy.empty}
            </Text>
            {week.unassignedActivityCount > 0 && (
              <Text color="onSurfaceVariant">{copy.unassigned(week.unassignedActivityCount)}</Text>
            )}
            {week.activities.length > 0 && (
              <Stack>
                <Button label={copy.activitiesAndHours} onPress={() => copyRowsAndHours(week)} />
                <Button
                  variant="secondary"
                  label={copy.activities}
                  onPress={() => copyRows(week)}
                />
              </Stack>
            )}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
