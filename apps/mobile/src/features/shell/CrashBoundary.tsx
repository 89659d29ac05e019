import { Component, type ReactNode } from 'react';

interface CrashBoundaryProps {
  children: ReactNode;
  onError(error: unknown): void;
  /** Replaces `children` after they throw. `retry` mounts them again. */
  renderFallback(retry: () => void): ReactNode;
}

interface CrashState {
  crashed: boolean;
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.crashed ? renderFallback(() => this.setState({ crashed: false })) : children;
  }
}
