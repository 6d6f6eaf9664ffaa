import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ApproveButton } from '@/components/timesheets/approvals/ApproveButton';
import { ApprovedList } from '@/components/timesheets/approvals/ApprovedList';
import { ListBoundary } from '@/components/timesheets/approvals/ListBoundary';
import { MissingList } from '@/components/timesheets/approvals/MissingList';
import { ReviewList } from '@/components/timesheets/approvals/ReviewList';
import { DetailHeader, EmptyState, IconButton, Screen, Tabs } from '@/components/ui';
import { useSubmittedWeeks } from '@/hooks/use-approvals';
import { useProfile } from '@/hooks/use-profile';
import { useReviewSelection } from '@/hooks/use-review-selection';
import { text } from '@/locales';

type ApprovalsTab = 'toReview' | 'notSubmitted' | 'approved';

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>): ReactElement {
  const { isLicenseInactive } = useProfile();
  const [tab, setTab] = useState<ApprovalsTab>('toReview');
  const submittedQuery = useSubmittedWeeks();
  const submittedItems = submittedQuery.data?.flatMap((week) => week.items);
  const selection = useReviewSelection();
  const selectedItems = submittedItems?.filter(selection.isSelected) ?? [];
  const { approvals } = text.timesheets;

  const header = (
    <>
      <DetailHeader
        title={approvals.title}
        actions={
          <>
            <IconButton
              icon="calendar-outline"
              label={text.timesheets.settings.title}
              onPress={() => navigation.navigate('WeekSettings')}
            />
            <IconButton
              icon="share-outline"
              label={text.timesheets.export.title}
              onPress={() => navigation.navigate('Export')}
            />
          </>
        }
      />
      <Tabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'toReview', label: approvals.toReview, count: submittedItems?.length },
          { value: 'notSubmitted', label: approvals.notSubmitted },
          { value: 'approved', label: approvals.approved },
        ]}
      />
    </>
  );
  const footer = tab === 'toReview' && selectedItems.length > 0 && (
    <ApproveButton
      label={approvals.approveSelected(selectedItems.length)}
      timesheets={selectedItems.map((item) => item.timesheet)}
    />
  );
  const emptyQueue = (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={approvals.emptyQueueTitle}
      message={approvals.emptyQueueMessage}
      action={{ label: approvals.seeMissing, onPress: () => setTab('notSubmitted') }}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {tab === 'toReview' && (
        <ListBoundary query={submittedQuery}>
          {(weeks) => (
            <ReviewList
              weeks={weeks}
              selection={isLicenseInactive ? undefined : selection}
              emptyState={emptyQueue}
            />
          )}
        </ListBoundary>
      )}
      {tab === 'notSubmitted' && <MissingList />}
      {tab === 'approved' && <ApprovedList />}
    </Screen>
  );
}
