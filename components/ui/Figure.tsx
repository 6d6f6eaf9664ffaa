import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';
import { formatNumber } from '@/utils/format-number';

import { Row } from './Stack';
import { Text } from './Text';

interface FigureProps {
  value: number | string;
  unit?: string;
  label?: string;
  color?: ColorName;
  size?: 'small' | 'medium' | 'large';
}

/** A large numeral with an optional unit and caption, read aloud as one phrase. */
export function Figure({ value, unit, label, color, size = 'medium' }: FigureProps): ReactElement {
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <View accessible aria-label={[valueText, unit, label].filter(Boolean).join(' ')}>
      <Row gap="xs" align="baseline">
        <Text variant="display" color={color} style={styles[size]}>
          {valueText}
        </Text>
        {unit ? (
          <Text color="onSurfaceVariant" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </Row>
      {label ? <Text variant="caption">{label}</Text> : null}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  small: { fontSize: 32, lineHeight: 38 },
  medium: {},
  large: { fontSize: 52, lineHeight: 58 },
  unit: { fontSize: 18, lineHeight: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28, rowGap: SPACING.sm },
});
