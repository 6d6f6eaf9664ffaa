import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a menu instead of toggling. */
  hasMenu?: boolean;
  /** Adds a clear button to a selected chip. */
  onClear?: () => void;
  clearLabel?: string;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasMenu = false,
  onClear,
  clearLabel = text.common.clearField(label),
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onSelection' : 'onSurface';
  const isClearable = isSelected && onClear !== undefined;
  return (
    <View
      style={[styles.chip, { backgroundColor: isSelected ? colors.selection : colors.control }]}
    >
      <Touchable
        aria-label={accessibleName}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.body, isClearable && styles.clearableBody]}
      >
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && !isClearable && <Icon name="chevron-down" size={14} color={contentColor} />}
      </Touchable>
      {isClearable && (
        <Touchable aria-label={clearLabel} onPress={() => onClear()} style={styles.clearButton}>
          <Icon name="close" size={16} color={contentColor} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: 260, borderRadius: RADIUS.control },
  body: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  clearableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clearButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
