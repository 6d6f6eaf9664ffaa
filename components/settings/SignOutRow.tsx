import { useState, type ReactElement } from 'react';

import { Banner, ConfirmSheet, IconBadge, ListRow } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useSignOut } from '@/hooks/use-sign-out';
import { useQueueCounts } from '@/hooks/use-sync-problems';
import { useWaitingUploadCount } from '@/hooks/use-uploads';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

export function SignOutRow(): ReactElement {
  const { user } = useProfile();
  const { mutate: signOut, isPending, error } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = (useQueueCounts().data?.pendingCount ?? 0) + useWaitingUploadCount();
  return (
    <>
      <ListRow
        title={text.settings.signOut}
        subtitle={user.email}
        leading={<IconBadge icon="log-out" tone="error" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={unsentCount > 0}
        title={text.settings.signOutTitle}
        message={text.settings.signOutMessage}
        confirmLabel={unsentCount > 0 ? text.settings.signOutAnyway : text.settings.signOut}
        isLoading={isPending}
        error={error && formatErrorCause(error)}
        onConfirm={() => signOut()}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={text.settings.signOutWarning(unsentCount)}
            detail={text.settings.signOutWarningDetail}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
