import { Component, type ReactNode } from 'react';
import { CrashView } from './CrashView';

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a tree that failed to render, and mounts it afresh when the user asks. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
