import { Component, type ReactNode } from 'react';

import { ErrorState, Screen } from '@/components/ui';
import { text } from '@/locales';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** The session lives above this boundary, so the queue keeps syncing while it shows. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={text.shell.crashTitle}
          cause={text.shell.crashMessage}
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
