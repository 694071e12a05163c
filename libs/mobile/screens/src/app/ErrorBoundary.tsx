import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (failure === null) {
      return this.props.children;
    }
    return (
      <RecoveryScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />
    );
  }
}
