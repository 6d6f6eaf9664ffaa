import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Sheet, Text } from '@/components/ui';
import { useActivityPositions } from '@/hooks/use-activity-map';
import { useMapSize } from '@/hooks/use-map-size';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import { createClusterFinder } from '@/utils/map-clusters';
import { fitViewport, getVisibleBounds, type Viewport } from '@/utils/map-viewport';
import { type Coordinates, formatCoordinates } from '@/utils/parse-location';

import { createClusterMarker } from './map-markers';
import { MapFrame } from './MapFrame';

const PIN_SIZE = 44;

/** Six decimal places are about 0.1 m. */
const DECIMAL_PLACES = 6;

/** One point on the screen is about 150 m at this zoom, and too coarse below it. */
const MIN_PIN_ZOOM = 10;

interface PinDropSheetProps {
  /** Null starts at the activities that already have a location. */
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** Picks the coordinates at the center of a map; mount it to open it. */
export function PinDropSheet({
  initialCoordinates,
  onConfirm,
  onClose,
}: PinDropSheetProps): ReactElement {
  const { today } = useProfile();
  const size = useMapSize();
  const { data: positions, isPending } = useActivityPositions();
  const findClusters = useMemo(() => createClusterFinder(positions ?? []), [positions]);
  const [movedViewport, setMovedViewport] = useState<Viewport | null>(null);

  const viewport =
    movedViewport ??
    fitViewport(initialCoordinates ? [initialCoordinates] : (positions ?? []), size);
  const coordinates = {
    lat: Number(viewport.lat.toFixed(DECIMAL_PLACES)),
    lon: Number(viewport.lon.toFixed(DECIMAL_PLACES)),
  };
  const markers = findClusters(getVisibleBounds(viewport, size), viewport.zoom).map((cluster) =>
    createClusterMarker(cluster, today),
  );

  const isPrecise = viewport.zoom >= MIN_PIN_ZOOM;
  const footer = (
    <>
      <Text variant="captionStrong" align="center" aria-live="polite">
        {isPrecise ? formatCoordinates(coordinates) : text.map.zoomInToDropPin}
      </Text>
      <Button
        label={text.map.confirmPin}
        isDisabled={isPending || !isPrecise}
        onPress={() => onConfirm(coordinates)}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={text.map.dropPin}
      subtitle={text.map.dropPinHint}
      onClose={onClose}
      footer={footer}
    >
      {isPending ? (
        <View style={size} />
      ) : (
        <MapFrame
          size={size}
          viewport={viewport}
          markers={markers}
          onViewportChange={setMovedViewport}
          onReset={() => setMovedViewport(null)}
        >
          <View
            style={[
              styles.pin,
              { left: (size.width - PIN_SIZE) / 2, top: size.height / 2 - PIN_SIZE },
            ]}
          >
            <Icon name="location" size={PIN_SIZE} color="accent" />
          </View>
        </MapFrame>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', pointerEvents: 'none' },
});
