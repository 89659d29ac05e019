import { Component, type ReactNode } from 'react';

import { Recovery } from './Recovery';

interface CrashState {
  crashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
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
