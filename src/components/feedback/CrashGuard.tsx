import { Component, type ReactNode } from 'react';
import { FailurePage } from './FailurePage';

interface Props {
  onCrash(error: unknown): void;
  onRestart(): void;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailurePage
        title="Something went wrong"
        message="Everything you logged is safe on this device."
        action="Back to Today"
        onAction={() => {
          this.props.onRestart();
          this.setState({ hasCrashed: false });
        }}
      />
    );
  }
}
