import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { getOffsetFromCenter, type Size, type Viewport } from '@/utils/map-viewport';

const CELL_SIZE = 44;

function listLinePositions(origin: number, length: number): number[] {
  const start = origin % CELL_SIZE;
  return Array.from(
    { length: Math.ceil(length / CELL_SIZE) + 2 },
    (_, index) => start + (index - 1) * CELL_SIZE,
  );
}

/** The lines are fixed to the ground, so that a drag is visible where there is no pin. */
export function PlotGrid({ size, viewport }: { size: Size; viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const origin = getOffsetFromCenter(viewport, { lat: 0, lon: 0 });
  const verticals = listLinePositions(origin.x, size.width).map(
    (x) => `M${x.toFixed(1)} 0V${size.height}`,
  );
  const horizontals = listLinePositions(origin.y, size.height).map(
    (y) => `M0 ${y.toFixed(1)}H${size.width}`,
  );
  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      <Path d={[...verticals, ...horizontals].join('')} stroke={colors.plotGrid} />
    </Svg>
  );
}
