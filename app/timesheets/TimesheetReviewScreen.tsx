import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ApproveButton } from '@/components/timesheets/approvals/ApproveButton';
import { RejectSheet } from '@/components/timesheets/approvals/RejectSheet';
import { GridBoundary } from '@/components/timesheets/GridBoundary';
import { ReadOnlyTimesheet } from '@/components/timesheets/ReadOnlyTimesheet';
import { Button, Row, Stack } from '@/components/ui';
import type { Timesheet } from '@/domain/records';
import { isTimesheetEditable } from '@/domain/timesheets';
import { useProfile } from '@/hooks/use-profile';
import { useTimesheetGrid } from '@/hooks/use-timesheets';
import { text } from '@/locales';

export function TimesheetReviewScreen({
  route,
  navigation,
}: ScreenProps<'TimesheetReview'>): ReactElement {
  const { isLicenseInactive } = useProfile();
  const query = useTimesheetGrid(route.params.periodStart, route.params.resourceId);
  const [timesheetToReject, setTimesheetToReject] = useState<Timesheet | null>(null);
  const { approvals } = text.timesheets;

  function closeScreen(): void {
    setTimesheetToReject(null);
    navigation.goBack();
  }

  function renderActions(timesheet: Timesheet): ReactElement | null {
    if (isLicenseInactive || isTimesheetEditable(timesheet.state)) {
      return null;
    }
    const isApproved = timesheet.state === 'approved';
    return (
      <Row align="flex-end">
        <Stack isFlexible>
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={isApproved ? approvals.rejectToCorrect : approvals.reject}
            onPress={() => setTimesheetToReject(timesheet)}
          />
        </Stack>
        {!isApproved && (
          <ApproveButton
            isFlexible
            label={approvals.approve}
            timesheets={[timesheet]}
            onApproved={closeScreen}
          />
        )}
      </Row>
    );
  }

  return (
    <GridBoundary query={query}>
      {(grid) => (
        <>
          <ReadOnlyTimesheet grid={grid} isReview footer={renderActions(grid.timesheet)} />
          {timesheetToReject && (
            <RejectSheet
              timesheet={timesheetToReject}
              ownerName={grid.ownerName}
              onRejected={closeScreen}
              onClose={() => setTimesheetToReject(null)}
            />
          )}
        </>
      )}
    </GridBoundary>
  );
}
