import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={16} fill={colors.inverseSurface} />
      <Rect x={14} y={19} width={24} height={8} rx={4} fill="#FFFFFF" />
      <Rect x={24} y={32} width={24} height={8} rx={4} fill="#FFFFFF" />
      <Rect x={34} y={45} width={24} height={8} rx={4} fill={colors.brand} />
    </Svg>
  );
}
