import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Uses the card color as its fill, for a tag on the screen's background. */
  isPlain?: boolean;
  /** Shows a chevron: the control around the tag opens a menu. */
  hasMenu?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  isPlain,
  hasMenu,
  style,
}: TagProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isPlain ? colors.surface : colors[`${tone}Container`];
  return (
    <View style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="small" color={tone} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={12} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
