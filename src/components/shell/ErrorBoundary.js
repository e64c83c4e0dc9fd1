import { Component } from 'react';

import { FailureScreen } from './FailureScreen';

/** Catches a render error. Retry remounts its children; the store, and so any draft, is kept. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Hushgrade could not show this screen. Your saved properties are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
