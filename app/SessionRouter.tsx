import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen } from '@/components/ui';
import { useSessionManager, useSessionState } from '@/hooks/use-session-manager';
import { text } from '@/locales';

import { SignInScreen } from './auth/SignInScreen';
import { SessionRoot } from './SessionRoot';

export function SessionRouter(): ReactElement {
  const manager = useSessionManager();
  const state = useSessionState();
  switch (state.status) {
    case 'loading':
      return <Screen>{null}</Screen>;
    case 'signed_out':
      return <SignInScreen />;
    case 'open':
      return <SessionRoot key={state.sessionKey} session={state.session} />;
    case 'app_outdated':
      return (
        <Screen>
          <EmptyState
            icon="arrow-up-circle-outline"
            title={text.shell.outdatedTitle}
            message={text.shell.outdatedMessage}
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <ErrorState title={text.shell.openFailed} cause={state.error} onRetry={manager.start} />
        </Screen>
      );
  }
}
