import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { formatActivityPath } from '@/components/activities/activity-row';
import { SingleActivityMap } from '@/components/map/SingleActivityMap';
import { Button, DetailHeader, EmptyState, QueryBoundary, Screen } from '@/components/ui';
import { useMapActivity } from '@/hooks/use-activity-map';
import { useMapApp } from '@/hooks/use-map-app';
import { text } from '@/locales';
import type { MapActivity } from '@/store/queries/activity-map';
import type { Coordinates } from '@/utils/parse-location';

function getCoordinates({ lat, lon }: MapActivity): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function ActivityLocation({ activity }: { activity: MapActivity | null }): ReactElement {
  if (!activity) {
    return <EmptyState icon="map-outline" title={text.map.activityMissing} />;
  }
  const coordinates = getCoordinates(activity);
  if (!coordinates) {
    const message = activity.locationText
      ? text.map.addressWithoutPin(activity.locationText)
      : text.map.noCoordinatesMessage;
    return <EmptyState icon="location-outline" title={text.map.noCoordinates} message={message} />;
  }
  return <SingleActivityMap activity={activity} coordinates={coordinates} />;
}

/** The map of one activity, opened from its detail screen. */
export function ActivityMapScreen({ route }: ScreenProps<'ActivityMap'>): ReactElement {
  const query = useMapActivity(route.params.activityId);
  const openMapApp = useMapApp();
  const activity = query.data;
  const coordinates = activity && getCoordinates(activity);
  return (
    <Screen
      gap="md"
      footer={
        coordinates && (
          <Button
            icon="navigate"
            label={text.map.navigate}
            onPress={() => void openMapApp(coordinates, activity.name)}
          />
        )
      }
    >
      <DetailHeader
        title={activity?.name ?? text.map.title}
        overline={activity ? formatActivityPath(activity) : undefined}
      />
      <QueryBoundary query={query}>{(data) => <ActivityLocation activity={data} />}</QueryBoundary>
    </Screen>
  );
}
