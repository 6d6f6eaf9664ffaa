import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapSurfaceProps } from '@/components/map/map-surface';
import { MapPlot } from '@/components/map/MapPlot';

/** Marks the place where a phone would load map tiles. */
export const TILED_MAP_TEST_ID = 'tiled-map';

export function FakeMap(props: MapSurfaceProps): ReactElement {
  return (
    <View testID={TILED_MAP_TEST_ID}>
      <MapPlot {...props} />
    </View>
  );
}
