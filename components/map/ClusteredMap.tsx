import { type ReactElement, useMemo, useState } from 'react';

import { useMapSize } from '@/hooks/use-map-size';
import { useProfile } from '@/hooks/use-profile';
import type { ActivityPosition } from '@/store/queries/activity-map';
import { type Cluster, createClusterFinder } from '@/utils/map-clusters';
import {
  type Bounds,
  fitViewport,
  getBounds,
  getOffsetFromCenter,
  getVisibleBounds,
  panViewport,
  type Viewport,
} from '@/utils/map-viewport';

import { createClusterMarker } from './map-markers';
import { CONTROLS_CLEARANCE, MapFrame } from './MapFrame';
import { SelectedPinCard } from './SelectedPinCard';

/** The height at the bottom of the map that a pin's card usually covers. */
const CARD_CLEARANCE = 230;

interface MapState {
  resetKey: string;
  /** Null fits all positions. */
  viewport: Viewport | null;
  selection: { clusterId: string; bounds: Bounds } | null;
}

interface ClusteredMapProps {
  positions: ActivityPosition[];
  /** A new value fits the view to the positions again and closes the card. */
  resetKey: string;
}

export function ClusteredMap({ positions, resetKey }: ClusteredMapProps): ReactElement {
  const { today } = useProfile();
  const size = useMapSize();
  const initialState: MapState = { resetKey, viewport: null, selection: null };
  const [state, setState] = useState(initialState);
  if (state.resetKey !== resetKey) {
    setState(initialState);
  }
  const findClusters = useMemo(() => createClusterFinder(positions), [positions]);
  const fittedViewport = useMemo(() => fitViewport(positions, size), [positions, size]);
  const viewport = state.viewport ?? fittedViewport;
  const { selection } = state;

  function expandCluster(cluster: Cluster<ActivityPosition>, expansionZoom: number): void {
    const fitted = fitViewport(cluster.listMembers(), size);
    setState({
      resetKey,
      selection: null,
      viewport: { ...fitted, zoom: Math.max(fitted.zoom, expansionZoom) },
    });
  }

  function selectCluster(cluster: Cluster<ActivityPosition>): void {
    const coveredHeight =
      getOffsetFromCenter(viewport, cluster).y - (size.height / 2 - CARD_CLEARANCE);
    setState({
      resetKey,
      selection: { clusterId: cluster.id, bounds: getBounds(cluster.listMembers()) },
      viewport: coveredHeight > 0 ? panViewport(viewport, { x: 0, y: coveredHeight }) : viewport,
    });
  }

  // A margin around the view keeps pins in place while a drag uncovers them.
  const bounds = getVisibleBounds(viewport, { width: size.width * 1.5, height: size.height * 1.5 });
  const markers = findClusters(bounds, viewport.zoom).map((cluster) => ({
    ...createClusterMarker(cluster, today),
    isSelected: cluster.id === selection?.clusterId,
    onPress: () =>
      cluster.expansionZoom === null
        ? selectCluster(cluster)
        : expandCluster(cluster, cluster.expansionZoom),
  }));

  return (
    <MapFrame
      size={size}
      viewport={viewport}
      markers={markers}
      hasControls={!selection || size.height >= CONTROLS_CLEARANCE + CARD_CLEARANCE}
      onViewportChange={(nextViewport) =>
        setState((current) => ({ ...current, viewport: nextViewport }))
      }
      onReset={() => setState(initialState)}
    >
      {selection && (
        <SelectedPinCard
          key={selection.clusterId}
          bounds={selection.bounds}
          onClose={() => setState({ ...state, selection: null })}
        />
      )}
    </MapFrame>
  );
}
