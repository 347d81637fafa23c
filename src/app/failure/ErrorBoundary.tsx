import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

type ErrorBoundaryProps = PropsWithChildren<{ onBack?: () => void }>;
type ErrorBoundaryState = { hasFailed: boolean };

/** Confines a render error to `children`. Uncaught, it would terminate a release build. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        cause="render"
        onRetry={() => this.setState({ hasFailed: false })}
        onBack={this.props.onBack}
      />
    );
  }
}
