import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
} as const;

/** Deeper levels share this indent, so that their text keeps its room. */
const MAX_INDENT_DEPTH = 5;

interface ChoiceRowProps {
  role?: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  /** The level in a tree, from 0. */
  depth?: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'checkbox',
  title,
  subtitle,
  depth = 0,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md }]}
    >
      <View style={styles.titles}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
          color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
