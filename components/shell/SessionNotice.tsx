import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';
import { useSignIn } from '@/hooks/use-sign-in';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { text } from '@/locales';

import { DemoBanner, ExitDemoSheet } from './ExitDemoSheet';

function DemoNotice(): ReactElement {
  const [isExiting, setIsExiting] = useState(false);
  return (
    <>
      <DemoBanner onExit={() => setIsExiting(true)} />
      {isExiting && <ExitDemoSheet onClose={() => setIsExiting(false)} />}
    </>
  );
}

function ExpiredSignInNotice({ serverAddress }: { serverAddress: string }): ReactElement {
  const { signIn, failure } = useSignIn();
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="key"
      message={failure ? text.auth.failures[failure] : text.shell.signInExpired}
      action={{ label: text.auth.signIn, onPress: () => signIn(serverAddress) }}
    />
  );
}

/** Shown at the top of every screen and sheet. */
export function SessionNotice(): ReactElement | null {
  const { account } = useSession();
  const { isLicenseInactive } = useProfile();
  const isUnauthorized = useSyncStatus((status) => status.failure === 'unauthorized');
  if (account.kind === 'demo') {
    return <DemoNotice />;
  }
  if (isUnauthorized) {
    return <ExpiredSignInNotice serverAddress={account.serverAddress} />;
  }
  return isLicenseInactive ? (
    <Banner isFullWidth tone="error" icon="lock-closed" message={text.shell.licenseInactive} />
  ) : null;
}
