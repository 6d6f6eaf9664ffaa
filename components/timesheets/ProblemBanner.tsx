import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { text } from '@/locales';
import type { TimesheetProblem } from '@/store/queries/timesheet-summaries';

interface ProblemBannerProps {
  problem: TimesheetProblem | null;
  onView?: () => void;
}

export function ProblemBanner({ problem, onView }: ProblemBannerProps): ReactElement | null {
  const problemText = text.timesheets.problem;
  return (
    problem && (
      <Banner
        tone="error"
        message={problemText[problem.kind]}
        detail={problem.message ?? undefined}
        action={onView && { label: problemText.view, onPress: onView }}
      />
    )
  );
}
