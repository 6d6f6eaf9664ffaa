import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, IconButton, Tag, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useIsOffline } from '@/hooks/use-sync-status';
import { text } from '@/locales';

/** The `actions` of a tab's PageHeader. */
export function HeaderActions(): ReactElement {
  const navigation = useNavigation();
  const { user, isDemo } = useProfile();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && (
        <Tag
          label={text.shell.offline}
          tone="warning"
          icon="cloud-offline-outline"
          style={{ alignSelf: 'center' }}
        />
      )}
      <IconButton
        icon="notifications-outline"
        label={text.shell.reminders}
        onPress={() => navigation.navigate('Reminders')}
      />
      {!isDemo && (
        <Touchable
          aria-label={text.settings.title}
          onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
        >
          <Avatar name={user.name} tone="plain" size={MIN_TOUCH_SIZE} />
        </Touchable>
      )}
    </>
  );
}
