import { Component, type PropsWithChildren } from 'react';

import { ErrorState } from '@/components/common/ErrorState';

import { Screen } from './Screen';

/** Replaces `children` with a retry screen after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Longeron couldn’t show this screen. Your saved work is still there."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
