import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useMessages } from '@/context/locale';
import { failureMessages } from '@/i18n/messages/failures';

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
    <Screen>
      <ScreenBody footer={<Button label={messages.reopenApp} onPress={onRetry} />}>
        <View className="pt-24">
          <EmptyState
            icon="bandage-outline"
            tone="warning"
            title={messages.renderTitle}
            hint={messages.renderHint}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
