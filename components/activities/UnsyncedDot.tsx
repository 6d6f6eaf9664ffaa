import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

export function UnsyncedDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={text.activities.notSynced}
      style={[styles.dot, { backgroundColor: colors.indicator }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
