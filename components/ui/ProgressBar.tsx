import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  percent: number;
  /** Defaults to `brand` on the inverse card and to `accent` elsewhere. */
  color?: ColorName;
  /** The accessible name. Omit it when text beside the bar states the percent. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ percent, color, label, style }: ProgressBarProps): ReactElement {
  const { colors, surfaceKind } = useTheme();
  const boundedPercent = Math.min(100, Math.max(0, Math.round(percent)));
  const fillColor = colors[color ?? (surfaceKind === 'inverse' ? 'brand' : 'accent')];
  const trackColor = surfaceKind === 'background' ? colors.divider : colors.surfaceVariant;
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={boundedPercent}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <View style={[styles.fill, { width: `${boundedPercent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%' },
});
