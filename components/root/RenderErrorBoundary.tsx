import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useMessages } from '@/context/locale';
import { failureMessages } from '@/i18n/messages/failures';

import { FailureScreen } from './FailureScreen';

interface RenderErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const messages = useMessages(failureMessages);
  return (
    <FailureScreen
      icon="bandage-outline"
      tone="warning"
      title={messages.renderTitle}
      hint={messages.renderHint}
    >
      <Button label={messages.reopenApp} onPress={onRetry} />
    </FailureScreen>
  );
}
