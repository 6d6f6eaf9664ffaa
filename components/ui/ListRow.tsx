import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Emphasized text at the end of the row. */
  value?: string;
  /** Muted text at the end of the row, such as "Not finished". */
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control before or after the row's own touch target, since controls must not nest. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  hasChevron?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  hint,
  leading,
  trailing,
  leadingControl,
  trailingControl,
  onPress,
  hasChevron = Boolean(onPress) && !(value || hint || trailing || trailingControl),
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Row gap="xs">
      {leadingControl}
      <Container
        aria-label={accessibleName}
        onPress={onPress && (() => onPress())}
        style={styles.row}
      >
        {leading}
        <View style={styles.titles}>
          <Text variant="bodyMedium" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {value ? (
          <Text variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {hint ? (
          <Text variant="caption" align="right" style={styles.value}>
            {hint}
          </Text>
        ) : null}
        {trailing ? <View style={styles.value}>{trailing}</View> : null}
        {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />}
      </Container>
      {trailingControl}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  value: { flexShrink: 1, maxWidth: '60%' },
});
