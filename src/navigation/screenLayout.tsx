import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/primitives/ErrorBoundary';
import { Screen } from '../components/primitives/Screen';
import { InViewProvider } from '../contexts/display/InView';
import { useAppNavigation } from '../hooks/useAppNavigation';

const BrokenScreen = ({ children }: { children: ReactNode }) => (
  <Screen title="Something went wrong" isFirst={!useAppNavigation().canGoBack()}>
    {children}
  </Screen>
);

/** An error takes down one screen, and leaves Back and the tabs working. */
export const screenLayout = ({ children }: { children: ReactElement }) => (
  <InViewProvider>
    <ErrorBoundary frame={BrokenScreen}>{children}</ErrorBoundary>
  </InViewProvider>
);
