import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component, type ComponentType, type ReactNode } from 'react';
import { isOutbox } from '../../contexts/chat/storedThreads';
import { logError } from '../../contexts/errors/logError';
import { Button } from './Button';
import { EmptyState } from './states';

interface Props {
  /** What stands around the message, and offers a way out other than trying again. */
  frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

function Broken({ onRetry }: { onRetry(): void }) {
  const client = useQueryClient();
  function retry() {
    // Cached data may be the cause, and would break the screen again before it could be refetched.
    if (onlineManager.isOnline())
      client.removeQueries({ type: 'inactive', predicate: (query) => !isOutbox(query) });
    onRetry();
  }
  return (
    <EmptyState title="This could not be shown" message="Your bookings and matches are not affected.">
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}

export class ErrorBoundary extends Component<Props, { isBroken: boolean }> {
  state = { isBroken: false };

  static getDerivedStateFromError = () => ({ isBroken: true });

  componentDidCatch(error: unknown) {
    logError(error);
  }

  render() {
    const { frame: Frame, children } = this.props;
    if (!this.state.isBroken) return children;
    return (
      <Frame>
        <Broken onRetry={() => this.setState({ isBroken: false })} />
      </Frame>
    );
  }
}
