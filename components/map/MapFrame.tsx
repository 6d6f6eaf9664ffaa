import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNativeComponents } from '@/components/native-components';
import { Card, IconButton } from '@/components/ui';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';
import { MAX_ZOOM, MIN_ZOOM, zoomViewport } from '@/utils/map-viewport';

import type { MapSurfaceProps } from './map-surface';
import { MapPlot } from './MapPlot';

/** From the top of the map to just below its three buttons. */
export const CONTROLS_CLEARANCE = 3 * MIN_TOUCH_SIZE + 2 * SPACING.sm;

interface MapFrameProps extends MapSurfaceProps {
  onReset: () => void;
  hasControls?: boolean;
  /** Drawn over the map. */
  children?: ReactNode;
}

/** A map with its zoom buttons. The demo gets the plot, because tiles need the network. */
export function MapFrame({
  onReset,
  hasControls = true,
  children,
  ...surfaceProps
}: MapFrameProps): ReactElement {
  const { colors } = useTheme();
  const { Map: TiledMap } = useNativeComponents();
  const { isDemo } = useProfile();
  const { size, viewport, onViewportChange } = surfaceProps;
  return (
    <View style={[styles.frame, { minHeight: size.height, backgroundColor: colors.plot }]}>
      <View style={styles.surface}>
        {TiledMap && !isDemo ? <TiledMap {...surfaceProps} /> : <MapPlot {...surfaceProps} />}
      </View>
      {hasControls && (
        <Card style={styles.controls}>
          <IconButton
            icon="add"
            label={text.map.zoomIn}
            isDisabled={viewport.zoom >= MAX_ZOOM}
            onPress={() => onViewportChange(zoomViewport(viewport, 1))}
          />
          <IconButton
            icon="remove"
            label={text.map.zoomOut}
            isDisabled={viewport.zoom <= MIN_ZOOM}
            onPress={() => onViewportChange(zoomViewport(viewport, -1))}
          />
          <IconButton icon="scan-outline" label={text.map.resetView} onPress={onReset} />
        </Card>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', borderRadius: RADIUS.card, overflow: 'hidden' },
  surface: { position: 'absolute', top: 0, left: 0 },
  controls: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, padding: 0, gap: 0 },
});
