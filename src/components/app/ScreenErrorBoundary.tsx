import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

/** Confines a rendering error to its screen. Guidance runs outside React, and continues. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen kind="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
