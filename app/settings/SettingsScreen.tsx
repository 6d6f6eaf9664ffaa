import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { WaitingUploads } from '@/components/media/WaitingUploads';
import { AppearanceRow } from '@/components/settings/AppearanceRow';
import { CompletedScopeControl } from '@/components/settings/CompletedScopeControl';
import { ExitDemoRow } from '@/components/settings/ExitDemoRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SyncProblemList } from '@/components/sync/SyncProblemList';
import { SyncSummary } from '@/components/sync/SyncSummary';
import {
  Banner,
  Card,
  IconBadge,
  ListCard,
  ListRow,
  PageHeader,
  Screen,
  SectionHeader,
  Stack,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useReminderCount } from '@/hooks/use-reminders';
import { useSettings } from '@/hooks/use-settings';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { isDemo } = useProfile();
  const { shouldUploadOnCellular, updateSettings } = useSettings();
  const reminderCount = useReminderCount();
  const refreshProps = usePullToRefresh();
  return (
    <Screen refreshControl={<RefreshControl {...refreshProps} />}>
      <PageHeader title={text.settings.title} />
      {isDemo ? (
        <Banner message={text.demo.syncNeedsServer} detail={text.demo.syncNeedsServerDetail} />
      ) : (
        <>
          <SyncSummary />
          <SyncProblemList />
          <WaitingUploads />
        </>
      )}
      <SectionHeader title={text.settings.settings} />
      <Card>
        <Stack>
          <Text variant="bodyMedium">{text.settings.completedScope}</Text>
          <CompletedScopeControl />
        </Stack>
      </Card>
      <ListCard>
        <ListRow
          title={text.shell.reminders}
          subtitle={text.settings.reminderCount(reminderCount)}
          leading={<IconBadge icon="alarm" tone="warning" />}
          onPress={() => navigation.navigate('Reminders')}
        />
        <AppearanceRow />
        {!isDemo && (
          <SwitchRow
            title={text.settings.uploadOnCellular}
            subtitle={text.settings.uploadOnCellularHint}
            leading={<IconBadge icon="cloud-upload" tone="info" />}
            value={shouldUploadOnCellular}
            onChange={(value) => updateSettings({ shouldUploadOnCellular: value })}
          />
        )}
        {isDemo ? <ExitDemoRow /> : <SignOutRow />}
      </ListCard>
    </Screen>
  );
}
