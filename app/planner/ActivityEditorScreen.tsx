import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ActivityForm } from '@/components/planner/editor/ActivityForm';
import { MissingRecordScreen } from '@/components/planner/MissingRecordScreen';
import { useActivityPlan } from '@/hooks/use-activity-plan';

export function ActivityEditorScreen({
  navigation,
  route,
}: ScreenProps<'ActivityEditor'>): ReactElement {
  const query = useActivityPlan(route.params);
  if (!query.data) {
    return <MissingRecordScreen query={query} />;
  }

  /** The deleted activity's own detail screen, if it opened this one, closes too. */
  function leaveDeletedActivity(): void {
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'ActivityDetail' ? 2 : 1);
  }

  return (
    <ActivityForm
      plan={query.data}
      onSaved={() => navigation.goBack()}
      onDeleted={leaveDeletedActivity}
    />
  );
}
