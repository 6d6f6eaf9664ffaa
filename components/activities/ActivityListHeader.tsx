import type { ReactElement } from 'react';

import { CompletedScopeControl } from '@/components/settings/CompletedScopeControl';
import { HeaderActions } from '@/components/shell/HeaderActions';
import {
  Card,
  Figure,
  FigureRow,
  PageHeader,
  SearchField,
  Stack,
  Tabs,
  Text,
} from '@/components/ui';
import { ACTIVITY_VIEWS } from '@/domain/activity-filters';
import { useActivityFilters } from '@/hooks/use-activity-filters';
import { text } from '@/locales';
import type { ActivityCounts } from '@/store/queries/activity-list';

import { FilterBar } from './FilterBar';

/** Shows only the title while `counts` is undefined: there is nothing to search or filter. */
export function ActivityListHeader({
  counts,
}: {
  counts: ActivityCounts | undefined;
}): ReactElement {
  const { view, setView, filters, updateFilters } = useActivityFilters();
  const { figures, views } = text.activities;
  return (
    <Stack>
      <PageHeader title={text.activities.title} actions={<HeaderActions />} />
      {counts && (
        <Stack gap="md">
          <FigureRow>
            <Figure value={counts.inProgress} label={figures.inProgress} />
            <Figure value={counts.dueIn7Days} label={figures.dueIn7Days} />
            <Figure
              value={counts.overdue}
              label={figures.overdue}
              color={counts.overdue > 0 ? 'error' : 'onSurface'}
            />
          </FigureRow>
          <Stack gap="xs">
            <SearchField
              placeholder={text.activities.searchPlaceholder}
              value={filters.search}
              onChangeText={(search) => updateFilters({ search })}
            />
            <Tabs
              options={ACTIVITY_VIEWS.map((value) => ({
                value,
                label: views[value],
                count: counts[value],
              }))}
              value={view}
              onChange={setView}
            />
          </Stack>
          <FilterBar />
          {view === 'completed' && (
            <Card>
              <Text variant="bodyMedium">{text.activities.completedScope}</Text>
              <CompletedScopeControl />
            </Card>
          )}
        </Stack>
      )}
    </Stack>
  );
}
