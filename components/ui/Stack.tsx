import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 'sm', isFlexible, style, ...props }: StackProps): ReactElement {
  const gapStyle = { gap: gap === 'none' ? 0 : SPACING[gap] };
  return <View style={[gapStyle, isFlexible && { flex: 1 }, style]} {...props} />;
}

/** Lays out its children horizontally. */
export function Row({
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <Stack style={[rowStyle, style]} {...props} />;
}
