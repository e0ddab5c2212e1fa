import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from './Button';
import { Page } from './layout/Page';
import { TitleBar } from './layout/TitleBar';
import { Notice } from './Notice';

/** Stands in for a screen that threw. Its button starts what is inside afresh. */
export class CrashBoundary extends Component<PropsWithChildren<{ retryLabel?: string }>> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    const { children, retryLabel = 'Back to Home' } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <Page header={<TitleBar title="Something went wrong" />}>
        <Notice announced text="This screen could not be shown. Your records are just as you left them." />
        <Button label={retryLabel} onPress={() => this.setState({ hasCrashed: false })} />
      </Page>
    );
  }
}
