import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { StepDetails } from '@/components/activity-detail/StepDetails';
import { UnavailableRecordScreen } from '@/components/activity-detail/UnavailableRecordScreen';
import { useActivityDetail } from '@/hooks/use-activity-detail';
import { text } from '@/locales';

export function StepDetailsScreen({ route }: ScreenProps<'StepDetails'>): ReactElement {
  const { activityId, stepId } = route.params;
  const query = useActivityDetail(activityId);
  const step = query.data?.steps.find(({ id }) => id === stepId);
  const { missingTitle, missingMessage } = text.activityDetail.steps;
  return query.data && step ? (
    <StepDetails step={step} detail={query.data} />
  ) : (
    <UnavailableRecordScreen
      query={query}
      missingTitle={missingTitle}
      missingMessage={missingMessage}
    />
  );
}
