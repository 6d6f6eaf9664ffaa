import type { ReactElement } from 'react';

import { IconButton, Row, Stack, Text } from '@/components/ui';

interface PagerAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface PagerProps {
  title: string;
  subtitle: string;
  isError?: boolean;
  previous: PagerAction;
  next: PagerAction;
}

/** Steps through days or weeks. */
export function Pager({
  title,
  subtitle,
  isError = false,
  previous,
  next,
}: PagerProps): ReactElement {
  return (
    <Row>
      <IconButton icon="chevron-back" {...previous} />
      <Stack accessible aria-live="polite" gap="none" isFlexible>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        <Text variant="caption" align="center" color={isError ? 'error' : undefined}>
          {subtitle}
        </Text>
      </Stack>
      <IconButton icon="chevron-forward" {...next} />
    </Row>
  );
}
