import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatInitials } from '@/utils/format-text';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 40;

interface CircleProps {
  fill: string;
  size: number;
  children: ReactNode;
}

function Circle({ fill, size, children }: CircleProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {children}
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'accent',
  size = DEFAULT_SIZE,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle fill={colors[`${tone}Container`]} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Circle>
  );
}

interface AvatarProps {
  name: string;
  /** `plain` takes the fill of a secondary control, for page headers. */
  tone?: Tone | 'plain';
  size?: number;
}

export function Avatar({ name, tone = 'accent', size = DEFAULT_SIZE }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Circle fill={tone === 'plain' ? colors.control : colors[`${tone}Container`]} size={size}>
      <Text
        variant="captionStrong"
        color={tone === 'plain' ? 'onSurface' : tone}
        allowFontScaling={false}
      >
        {formatInitials(name)}
      </Text>
    </Circle>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  onPress: () => void;
}

/** A shortcut card. Put several in a `<Row align="stretch" isWrapping>`. */
export function IconTile({ icon, tone, label, onPress }: IconTileProps): ReactElement {
  return (
    <Card aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <IconBadge icon={icon} tone={tone} />
      <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  tile: {
    flex: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
