import { type ReactElement, useEffect, useRef, useState } from 'react';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { MapSurfaceProps } from '@/components/map/map-surface';
import { MapPin } from '@/components/map/MapPin';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';
import { getVisibleBounds, getZoomForSpan, type Size, type Viewport } from '@/utils/map-viewport';

const ANIMATION_MILLISECONDS = 250;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toRegion(viewport: Viewport, size: Size): Region {
  const { west, south, east, north } = getVisibleBounds(viewport, size);
  return {
    latitude: viewport.lat,
    longitude: viewport.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function isSameViewport(first: Viewport, second: Viewport): boolean {
  return first.lat === second.lat && first.lon === second.lon && first.zoom === second.zoom;
}

/** Apple Maps on iOS and Google Maps on Android. It never asks for the user's location. */
export function NativeMap({
  size,
  viewport,
  markers,
  onViewportChange,
}: MapSurfaceProps): ReactElement {
  const { scheme } = useTheme();
  const isMotionReduced = useReduceMotion();
  const mapView = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(viewport, size));
  const shownViewport = useRef(viewport);

  // A viewport that the map itself reported must not be sent back to it.
  useEffect(() => {
    if (!isSameViewport(viewport, shownViewport.current)) {
      shownViewport.current = viewport;
      mapView.current?.animateToRegion(
        toRegion(viewport, size),
        isMotionReduced ? 0 : ANIMATION_MILLISECONDS,
      );
    }
  }, [viewport, size, isMotionReduced]);

  function reportRegion(region: Region): void {
    // Android reports a negative span for a view that crosses the antimeridian.
    const longitudeSpan =
      region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
    if (longitudeSpan > 0) {
      const zoom = getZoomForSpan(longitudeSpan, size.width);
      shownViewport.current = { lat: region.latitude, lon: region.longitude, zoom };
      onViewportChange(shownViewport.current);
    }
  }

  return (
    <MapView
      ref={mapView}
      style={size}
      initialRegion={initialRegion}
      onRegionChangeComplete={reportRegion}
      userInterfaceStyle={scheme}
      showsUserLocation={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={marker.label}
          zIndex={marker.isSelected ? 1 : 0}
          onPress={marker.onPress}
        >
          <MapPin marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
