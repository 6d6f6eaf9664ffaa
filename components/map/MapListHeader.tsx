import type { ReactElement } from 'react';

import { FilterBar } from '@/components/activities/FilterBar';
import { NoActivitiesState } from '@/components/activities/NoActivitiesState';
import { NoMatchesState } from '@/components/activities/NoMatchesState';
import { Banner, EmptyState, SectionHeader, Stack } from '@/components/ui';
import { hasActiveFilters } from '@/domain/activity-filters';
import { text } from '@/locales';
import type { ActivityMap } from '@/store/queries/activity-map';

import { ClusteredMap } from './ClusteredMap';

function MapContent({ map }: { map: ActivityMap }): ReactElement {
  if (map.positions.length > 0) {
    return <ClusteredMap positions={map.positions} resetKey={JSON.stringify(map.filters)} />;
  }
  if (map.unlocatedCount > 0) {
    return (
      <Banner icon="location-outline" message={text.map.noPins} detail={text.map.noPinsDetail} />
    );
  }
  if (hasActiveFilters(map.filters)) {
    return <NoMatchesState />;
  }
  return (
    <EmptyState
      icon="map-outline"
      title={text.map.noActiveWork}
      message={text.map.noActiveWorkMessage}
    />
  );
}

/** The filters and the map, above the list of activities without a location. */
export function MapListHeader({ map }: { map: ActivityMap }): ReactElement {
  if (!map.hasActivities && !hasActiveFilters(map.filters)) {
    return <NoActivitiesState icon="map-outline" />;
  }
  return (
    <Stack gap="md">
      <FilterBar hasSearchChip />
      <MapContent map={map} />
      {map.unlocatedCount > 0 && (
        <SectionHeader title={text.map.noLocation} count={map.unlocatedCount} />
      )}
    </Stack>
  );
}
