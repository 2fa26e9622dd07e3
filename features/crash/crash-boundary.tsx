import { Component, type ComponentType, type ReactNode } from 'react';

import { reportCrash } from '@/services/crash';

export interface CrashProps {
  error: unknown;
  /** Whether trying again has already failed. */
  repeated: boolean;
  retry: () => void;
}

interface Props {
  Fallback: ComponentType<CrashProps>;
  children: ReactNode;
}

interface State {
  caught: { error: unknown } | null;
  retried: boolean;
}

export class CrashBoundary extends Component<Props, State> {
  override state: State = { caught: null, retried: false };

  static getDerivedStateFromError = (error: unknown) => ({ caught: { error } });

  override componentDidCatch(error: unknown) {
    void reportCrash(error);
  }

  retry = () => this.setState({ caught: null, retried: true });

  override render() {
    const { Fallback, children } = this.props;
    const { caught, retried } = this.state;
    if (!caught) return children;
    return <Fallback error={caught.error} repeated={retried} retry={this.retry} />;
  }
}
