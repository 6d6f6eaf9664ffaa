import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/utils/format-number';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** How much of the preceding tabs stays visible when the selected tab scrolls into view. */
const SCROLL_MARGIN = 140;

export interface TabOption<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface TabsProps<Value extends string> {
  options: readonly TabOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs. They extend over the gutters of their parent to the screen's edges. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());

  const revealSelectedTab = useCallback(() => {
    const x = Math.max(0, (tabOffsets.current.get(value) ?? 0) - SCROLL_MARGIN);
    scrollView.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      onLayout={revealSelectedTab}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { borderBottomColor: colors.divider }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => tabOffsets.current.set(option.value, event.nativeEvent.layout.x)}
            style={[styles.tab, { borderBottomColor: isSelected ? colors.primary : 'transparent' }]}
          >
            <Text variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {option.count === undefined
                ? option.label
                : `${option.label} ${formatNumber(option.count)}`}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, borderBottomWidth: 1 },
  content: { paddingHorizontal: GUTTER - SPACING.sm },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
  },
});
