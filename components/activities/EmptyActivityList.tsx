import type { ReactElement } from 'react';

import { EmptyState, type IconName } from '@/components/ui';
import { ACTIVITY_VIEWS, type ActivityView, hasActiveFilters } from '@/domain/activity-filters';
import { useActivityFilters } from '@/hooks/use-activity-filters';
import { text } from '@/locales';
import type { ActivityList } from '@/store/queries/activity-list';

import { NoActivitiesState } from './NoActivitiesState';
import { NoMatchesState } from './NoMatchesState';

const VIEW_ICONS: Record<ActivityView, IconName> = {
  active: 'checkmark-done-outline',
  lookAhead: 'calendar-outline',
  completed: 'checkmark-circle-outline',
};

export function EmptyActivityList({ list }: { list: ActivityList }): ReactElement {
  const { filters } = useActivityFilters();

  if (hasActiveFilters(filters)) {
    const matchingView = ACTIVITY_VIEWS.find((view) => list.counts[view] > 0);
    const { noMatches, views } = text.activities;
    return (
      <NoMatchesState message={matchingView && noMatches.otherViewMessage(views[matchingView])} />
    );
  }
  if (list.hasActivities) {
    return <EmptyState icon={VIEW_ICONS[list.view]} {...text.activities.emptyViews[list.view]} />;
  }
  return <NoActivitiesState icon="clipboard-outline" />;
}
