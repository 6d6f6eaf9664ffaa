import type { ColorName } from '@/constants/theme';
import type { IconName } from '@/components/ui';
import type { Size, Viewport } from '@/utils/map-viewport';
import type { Coordinates } from '@/utils/parse-location';

export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  label: string;
  color: ColorName;
  /** An icon for one activity, or the number of activities. */
  content: IconName | number;
  isSelected: boolean;
  /** Omitted for a marker that only gives orientation. */
  onPress?: () => void;
}

/** What the map with tiles and the plot without tiles have in common. */
export interface MapSurfaceProps {
  size: Size;
  viewport: Viewport;
  markers: readonly MapMarker[];
  onViewportChange: (viewport: Viewport) => void;
}
