import type { ReactElement } from 'react';

import { DropdownSheet, ErrorState, Sheet } from '@/components/ui';
import { useAssignedActivities } from '@/hooks/use-timesheets';
import { text } from '@/locales';
import type { GridActivity } from '@/store/queries/timesheet-grid';
import { joinDetails } from '@/utils/format-text';

interface AddActivitySheetProps {
  rows: readonly GridActivity[];
  onAdd: (activities: GridActivity[]) => void;
  onClose: () => void;
}

export function AddActivitySheet({
  rows,
  onAdd,
  onClose,
}: AddActivitySheetProps): ReactElement | null {
  const { data: activities, error, refetch } = useAssignedActivities();
  const { grid } = text.timesheets;
  if (!activities) {
    return (
      error && (
        <Sheet isVisible title={grid.addActivity} onClose={onClose}>
          <ErrorState cause={error} onRetry={() => void refetch()} />
        </Sheet>
      )
    );
  }
  const rowIds = new Set(rows.map((row) => row.id));
  const options = activities
    .filter(({ id }) => !rowIds.has(id))
    .map(({ id, name, code, wbsName }) => ({
      value: id,
      label: name,
      description: joinDetails(code, wbsName),
    }));
  return (
    <DropdownSheet
      title={grid.addActivity}
      options={options}
      value={null}
      emptyMessage={activities.length > 0 ? grid.noOtherActivities : grid.noAssignedActivities}
      onSelect={(activityId) => onAdd(activities.filter(({ id }) => id === activityId))}
      onClose={onClose}
    />
  );
}
