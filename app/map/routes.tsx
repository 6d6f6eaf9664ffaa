import type { ReactNode } from 'react';

import { Stack } from '@/app/navigation/stack';

import { ActivityMapScreen } from './ActivityMapScreen';

export type MapParamList = {
  ActivityMap: { activityId: string };
};

export function renderMapScreens(): ReactNode {
  return (
    <Stack.Group>
      <Stack.Screen name="ActivityMap" component={ActivityMapScreen} />
    </Stack.Group>
  );
}
