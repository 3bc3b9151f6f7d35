import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces its children after a render error. Retrying mounts them anew. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        failure="render"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
