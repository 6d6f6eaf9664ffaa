import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const TITLE_VARIANTS: readonly TextVariant[] = ['display', 'pageTitle', 'detailTitle'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for a caption and to `onSurface` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'caption' ? 'onSurfaceVariant' : 'onSurface');
  return (
    <NativeText
      maxFontSizeMultiplier={
        TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[TYPOGRAPHY[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
