import { useState, type ReactElement } from 'react';

import { Button, ErrorState, IconBadge, ListCard, ListRow } from '@/components/ui';
import { isTimesheetEditable } from '@/domain/timesheets';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useProfile } from '@/hooks/use-profile';
import { useCurrentWeekFor } from '@/hooks/use-timesheets';
import { text } from '@/locales';
import { formatHours } from '@/utils/format-number';
import { findCell, getActivityTotal, resolveCells } from '@/utils/hours-drafts';

import { LogHoursSheet } from './LogHoursSheet';

/** Today's hours on one activity. It renders nothing unless the user is assigned. */
export function LogHoursCard({ activityId }: { activityId: string }): ReactElement | null {
  const { today, isLicenseInactive } = useProfile();
  const isCompact = useCompactLayout();
  const { data: week, error, refetch } = useCurrentWeekFor(activityId);
  const [isEditing, setIsEditing] = useState(false);
  if (!week) {
    return error && <ErrorState cause={error} onRetry={() => void refetch()} />;
  }
  const { logHours, grid, state } = text.timesheets;
  const cell = findCell(resolveCells(week.entries, []), { activityId, day: today });
  const isOpen = isTimesheetEditable(week.timesheet.state);
  const weekTotal = grid.weekTotal(formatHours(getActivityTotal(week.entries, activityId)));
  return (
    <>
      <ListCard>
        <ListRow
          leading={!isCompact && <IconBadge icon="time" tone="warning" />}
          title={logHours.today(formatHours(cell.hours))}
          subtitle={isOpen ? weekTotal : logHours.locked(state[week.timesheet.state])}
          trailingControl={
            isOpen &&
            !isLicenseInactive && (
              <Button
                isCompact
                variant="secondary"
                label={logHours.action}
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
      </ListCard>
      {isEditing && (
        <LogHoursSheet
          storedCell={cell}
          entries={week.entries}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
