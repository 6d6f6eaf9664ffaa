import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorName,
  MAIN_ACTION_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName | null; content: ColorName }> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'control', content: 'onSurface' },
  text: { fill: null, content: 'onSurface' },
  destructive: { fill: 'errorContainer', content: 'error' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isFlexible = false,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'outline' : content;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        isFlexible && styles.flexible,
        fill && { backgroundColor: colors[isDisabled ? 'divider' : fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MAIN_ACTION_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  flexible: { flex: 1, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
