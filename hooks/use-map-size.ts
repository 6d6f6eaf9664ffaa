import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import type { Size } from '@/utils/map-viewport';

const MIN_HEIGHT = 300;
const WINDOW_HEIGHT_RATIO = 0.52;

/** Returns the size of a map between the gutters of a screen or a sheet. */
export function useMapSize(): Size {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(window.width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const height = Math.max(MIN_HEIGHT, Math.round(window.height * WINDOW_HEIGHT_RATIO));
  return useMemo(() => ({ width, height }), [width, height]);
}
