import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, Divider, ListRow } from '@/components/ui';
import { useServices } from '@/hooks/use-services';
import { useSubmitTimesheet } from '@/hooks/use-timesheets';
import { text } from '@/locales';
import type { TimesheetGrid } from '@/store/queries/timesheet-grid';
import { formatDateRange } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { formatErrorCause, joinDetails } from '@/utils/format-text';
import { getActivityTotal } from '@/utils/hours-drafts';

interface SubmitSheetProps {
  grid: TimesheetGrid;
  onClose: () => void;
}

export function SubmitSheet({ grid, onClose }: SubmitSheetProps): ReactElement {
  const { haptics } = useServices();
  const mutation = useSubmitTimesheet();
  const { timesheet, entries } = grid;
  const { submit } = text.timesheets;

  // A successful submit makes the timesheet read-only, which unmounts this sheet.
  function submitTimesheet(): void {
    haptics.playConfirmation();
    mutation.mutate({ periodStart: timesheet.periodStart, confirmedEntries: entries });
  }

  return (
    <ConfirmSheet
      isVisible
      title={submit.title(formatDateRange(timesheet.periodStart, timesheet.periodEnd))}
      message={entries.length > 0 ? submit.message : submit.emptyMessage}
      confirmLabel={submit.confirm}
      isLoading={mutation.isPending}
      error={mutation.error && formatErrorCause(mutation.error)}
      onConfirm={submitTimesheet}
      onCancel={onClose}
    >
      <View>
        {grid.loggedActivities.map(({ id, name, code, wbsName }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(code, wbsName)}
            hint={formatHours(getActivityTotal(entries, id))}
          />
        ))}
        <Divider />
        <ListRow title={submit.total} value={formatHours(timesheet.totalHours)} />
      </View>
    </ConfirmSheet>
  );
}
