import { useState, type ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useApprovedWeeks } from '@/hooks/use-approvals';
import { text } from '@/locales';

import { ListBoundary } from './ListBoundary';
import { ReviewList } from './ReviewList';

const WEEKS_PER_PAGE = 4;

export function ApprovedList(): ReactElement {
  const [weekCount, setWeekCount] = useState(WEEKS_PER_PAGE);
  const { approvals, periods } = text.timesheets;
  return (
    <ListBoundary query={useApprovedWeeks(weekCount)}>
      {({ weeks, hasMore }) => (
        <ReviewList
          weeks={weeks}
          emptyState={
            <EmptyState
              icon="file-tray-outline"
              tone="info"
              title={approvals.emptyApprovedTitle}
              message={approvals.emptyApprovedMessage}
            />
          }
          footer={
            hasMore ? (
              <Button
                variant="text"
                label={periods.showEarlier}
                onPress={() => setWeekCount(weekCount + WEEKS_PER_PAGE)}
              />
            ) : null
          }
        />
      )}
    </ListBoundary>
  );
}
