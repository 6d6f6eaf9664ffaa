import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  /** A second, lighter line. */
  detail?: string;
  tone?: Tone | 'brand';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Square corners and smaller text, for the notice slot. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { colors, surfaceKind } = useTheme();
  const contentColor = tone === 'brand' ? 'onBrand' : tone;
  const toneFill = tone === 'brand' ? colors.brand : colors[`${tone}Container`];
  const backgroundColor =
    tone === 'neutral' && surfaceKind === 'background' ? colors.surface : toneFill;
  const variant = isFullWidth ? 'small' : 'label';
  return (
    <Row style={[styles.banner, !isFullWidth && styles.rounded, { backgroundColor }]}>
      <Icon name={icon} size={isFullWidth ? 16 : 20} color={contentColor} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        <Text variant={variant} color={contentColor}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color={contentColor}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant={variant} color={contentColor} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
  rounded: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.card },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
