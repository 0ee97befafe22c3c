import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/primitives/ErrorBoundary';
import { Screen } from '../components/primitives/Screen';
import { ScreenDialogContext } from '../contexts/display/dialog';
import { InViewProvider } from '../contexts/display/InView';
import { useAppNavigation } from '../hooks/ui/useAppNavigation';
import { useDialog } from '../hooks/ui/useDialog';

const BrokenScreen = ({ children }: { children: ReactNode }) => (
  <Screen title="Something went wrong" isFirst={!useAppNavigation().canGoBack()}>
    {children}
  </Screen>
);

const ScreenDialogs = ({ children }: { children: ReactNode }) => (
  <ScreenDialogContext value={useDialog()}>{children}</ScreenDialogContext>
);

/** An error takes down one screen, and leaves Back and the tabs working. */
export const screenLayout = ({ children }: { children: ReactElement }) => (
  <InViewProvider>
    <ErrorBoundary frame={BrokenScreen}>
      <ScreenDialogs>{children}</ScreenDialogs>
    </ErrorBoundary>
  </InViewProvider>
);
