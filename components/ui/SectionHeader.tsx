import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/utils/format-number';

import { Button, type ButtonAction } from './Button';
import { Row } from './Stack';
import { Tag } from './Tag';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: 'neutral' | 'error';
  action?: ButtonAction & { 'aria-label'?: string };
}

export function SectionHeader({
  title,
  count,
  tone = 'neutral',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row style={action ? styles.withAction : styles.withoutAction}>
      <Text
        role="heading"
        variant="label"
        color={tone === 'error' ? 'error' : 'onSurface'}
        style={styles.title}
      >
        {title}
      </Text>
      {count !== undefined && <Tag label={formatNumber(count)} tone={tone} />}
      {action && <Button {...action} variant="text" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { paddingTop: SPACING.sm },
  // The button's touch target is taller than the title, and overlaps the gap below.
  withAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  title: { flexShrink: 1 },
  action: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: SPACING.xs,
  },
});
