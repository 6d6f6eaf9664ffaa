import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';

import { ActivityDetailScreen } from './ActivityDetailScreen';
import { StepDetailsScreen } from './StepDetailsScreen';

export type ActivityParamList = {
  ActivityDetail: { activityId: string };
  StepDetails: { activityId: string; stepId: string };
};

export function renderActivityScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
      <Stack.Screen name="StepDetails" component={StepDetailsScreen} />
    </Stack.Group>
  );
}
