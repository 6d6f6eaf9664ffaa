import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { TimesheetSummary } from '@/store/queries/timesheet-summaries';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { ProblemBanner } from './ProblemBanner';
import { useStateAppearance } from './TimesheetStateTag';

interface TimesheetNoticesProps {
  timesheet: TimesheetSummary;
  /** True for a planner's review, which needs no reason for being read-only. */
  isReview?: boolean;
}

function StateBanner({ timesheet, isReview = false }: TimesheetNoticesProps): ReactElement | null {
  const { isLicenseInactive } = useProfile();
  const { label, tone, icon } = useStateAppearance(timesheet);
  const { reviewedByName, reviewedAt, submittedAt } = timesheet;
  const { grid } = text.timesheets;
  const reviewTime = reviewedAt && formatDateTime(reviewedAt);

  switch (timesheet.state) {
    case 'open':
      return isLicenseInactive ? (
        <Banner tone="neutral" icon="lock-closed" message={grid.readOnlyLicense} />
      ) : null;
    case 'rejected':
      return (
        <Banner
          tone={tone}
          icon={icon}
          message={timesheet.reviewerComment ?? label}
          detail={joinDetails(reviewedByName, reviewTime)}
        />
      );
    case 'submitted': {
      const reason = timesheet.isSubmitPending ? grid.readOnlyPending : grid.readOnlySubmitted;
      const detail = isReview ? joinDetails(submittedAt && formatDateTime(submittedAt)) : reason;
      return <Banner tone={tone} icon={icon} message={label} detail={detail} />;
    }
    case 'approved': {
      const message = reviewedByName ? grid.approvedBy(reviewedByName) : label;
      const detail = isReview ? joinDetails(reviewTime) : grid.readOnlyApproved;
      return <Banner tone={tone} icon={icon} message={message} detail={detail} />;
    }
  }
}

/** The timesheet's state, with the planner's comment or why it is read-only, and any refusal. */
export function TimesheetNotices(props: TimesheetNoticesProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ProblemBanner
        problem={props.timesheet.problem}
        onView={() => navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true })}
      />
      <StateBanner {...props} />
    </>
  );
}
