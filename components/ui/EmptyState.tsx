import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <Stack style={styles.texts}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

interface ErrorStateProps {
  title?: string;
  /** An error, or a message for the user. */
  cause: Error | string;
  onRetry: () => void;
}

export function ErrorState({
  title = text.common.loadFailed,
  cause,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={typeof cause === 'string' ? cause : formatErrorCause(cause)}
      action={{ label: text.common.tryAgain, icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  texts: { maxWidth: 360 },
});
