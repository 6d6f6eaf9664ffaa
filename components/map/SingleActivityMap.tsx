import { type ReactElement, useState } from 'react';

import { IconBadge, ListCard, ListRow } from '@/components/ui';
import { useMapSize } from '@/hooks/use-map-size';
import { useProfile } from '@/hooks/use-profile';
import type { MapActivity } from '@/store/queries/activity-map';
import { fitViewport, type Viewport } from '@/utils/map-viewport';
import { type Coordinates, formatCoordinates } from '@/utils/parse-location';

import { getActivityAppearance } from './map-markers';
import { MapFrame } from './MapFrame';

interface SingleActivityMapProps {
  activity: MapActivity;
  coordinates: Coordinates;
}

export function SingleActivityMap({ activity, coordinates }: SingleActivityMapProps): ReactElement {
  const { today } = useProfile();
  const size = useMapSize();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const marker = {
    id: activity.id,
    ...coordinates,
    ...getActivityAppearance(activity, today),
    isSelected: true,
  };
  const coordinatesText = formatCoordinates(coordinates);
  const address = activity.locationText || coordinatesText;
  return (
    <>
      <MapFrame
        size={size}
        viewport={viewport ?? fitViewport([coordinates], size)}
        markers={[marker]}
        onViewportChange={setViewport}
        onReset={() => setViewport(null)}
      />
      <ListCard>
        <ListRow
          leading={<IconBadge icon="location" />}
          title={address}
          subtitle={address === coordinatesText ? undefined : coordinatesText}
        />
      </ListCard>
    </>
  );
}
