import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import { getOffsetFromCenter, panViewport, type Point, zoomViewport } from '@/utils/map-viewport';

import type { MapSurfaceProps } from './map-surface';
import { MapPin, PIN_BOX_SIZE } from './MapPin';
import { PlotGrid } from './PlotGrid';

const NO_OFFSET: Point = { x: 0, y: 0 };

/** Draws the markers on a grid. It loads no tiles, so it needs neither a network nor a key. */
export function MapPlot({
  size,
  viewport,
  markers,
  onViewportChange,
}: MapSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const [pinchScale, setPinchScale] = useState(1);
  const shownViewport = zoomViewport(panViewport(viewport, dragOffset), Math.log2(pinchScale));

  // Like the map with tiles, the plot reports its viewport when a gesture ends.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onUpdate((event) => setDragOffset({ x: -event.translationX, y: -event.translationY }))
    .onEnd((event) =>
      onViewportChange(panViewport(viewport, { x: -event.translationX, y: -event.translationY })),
    )
    .onFinalize(() => setDragOffset(NO_OFFSET));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => setPinchScale(event.scale))
    .onEnd((event) => onViewportChange(zoomViewport(viewport, Math.log2(event.scale))))
    .onFinalize(() => setPinchScale(1));

  // On Android, gestures inside a modal need their own root view.
  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector gesture={Gesture.Race(pan, pinch)}>
        <View collapsable={false} style={[styles.plot, { backgroundColor: colors.plot }]}>
          <PlotGrid size={size} viewport={shownViewport} />
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.note}>
            {text.map.withoutTiles}
          </Text>
          {markers.map((marker) => {
            const { x, y } = getOffsetFromCenter(shownViewport, marker);
            const position = {
              left: x + (size.width - PIN_BOX_SIZE) / 2,
              top: y + (size.height - PIN_BOX_SIZE) / 2,
            };
            return (
              <Touchable
                key={marker.id}
                aria-label={marker.label}
                aria-selected={marker.isSelected}
                isDisabled={!marker.onPress}
                onPress={marker.onPress}
                style={[styles.marker, position]}
              >
                <MapPin marker={marker} />
              </Touchable>
            );
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, overflow: 'hidden' },
  note: { position: 'absolute', top: SPACING.sm, left: SPACING.md },
  marker: { position: 'absolute' },
});
