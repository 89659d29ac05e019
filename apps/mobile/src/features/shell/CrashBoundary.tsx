import { Component, type ReactNode } from 'react';

import { useLogError } from '../data';
import { Recovery } from './Recovery';

interface BoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
}

interface CrashState {
  crashed: boolean;
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary onError={useLogError('render')}>{children}</ErrorBoundary>;
}

class ErrorBoundary extends Component<BoundaryProps, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Recovery
        title="Something went wrong"
        message="Everything you logged is saved, a workout in progress included."
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
