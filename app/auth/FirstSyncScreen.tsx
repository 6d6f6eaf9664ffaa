import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, ErrorState, Figure, Logo, Row, Screen, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSessionManager } from '@/hooks/use-session-manager';
import { usePullToRefresh, useSyncStatus } from '@/hooks/use-sync-status';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

function DownloadProgress(): ReactElement {
  const { colors } = useTheme();
  const recordCount = useSyncStatus((status) => status.pulledRecordCount);
  return (
    <Stack gap="xl" style={styles.progress}>
      <Logo />
      <Stack>
        <Text role="heading" variant="pageTitle">
          {text.auth.firstSyncTitle}
        </Text>
        <Text color="onSurfaceVariant">{text.auth.firstSyncMessage}</Text>
      </Stack>
      <Row justify="space-between">
        <Figure size="large" value={recordCount} label={text.auth.itemsReceived} />
        <ActivityIndicator aria-label={text.common.loading} size="large" color={colors.accent} />
      </Row>
    </Stack>
  );
}

export function FirstSyncScreen(): ReactElement {
  const { signOut } = useSessionManager();
  const { onRefresh } = usePullToRefresh();
  const failure = useSyncStatus((status) => (status.isSyncing ? null : status.failure));
  const failureText = failure && text.sync.failures[failure];
  return (
    <Screen>
      {failureText ? (
        <ErrorState
          title={text.auth.firstSyncFailed}
          cause={`${failureText.message}. ${failureText.detail}`}
          onRetry={onRefresh}
        />
      ) : (
        <DownloadProgress />
      )}
      <Button label={text.settings.signOut} variant="text" onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', padding: SPACING.sm },
});
