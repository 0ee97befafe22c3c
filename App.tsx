import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from './src/components/chat/keyboard';
import { BareScreen } from './src/components/primitives/BareScreen';
import { DialogHost } from './src/components/primitives/DialogHost';
import { ErrorBoundary } from './src/components/primitives/ErrorBoundary';
import { useAppFonts } from './src/components/primitives/Text';
import { ToastHost } from './src/components/primitives/ToastHost';
import { AccountCacheProvider } from './src/contexts/cache/AccountCacheProvider';
import { ColorSchemeProvider } from './src/contexts/display/ColorSchemeProvider';
import { useIsTooOld } from './src/contexts/network/appVersion';
import { watchConnectivity } from './src/contexts/network/connectivity';
import { useRestoredSession } from './src/contexts/session/session';
import { useUnfinishedWrites } from './src/hooks/api/findOut';
import { usePush } from './src/hooks/notifications/usePush';
import { useIncomingLinks } from './src/navigation/destination';
import { openPush } from './src/navigation/pushTaps';
import { RootNavigator } from './src/navigation/RootNavigator';
import { UpdateScreen } from './src/screens/Update/UpdateScreen';

void preventAutoHideAsync();

function Screens() {
  useUnfinishedWrites();
  usePush(openPush);
  if (useIsTooOld()) return <UpdateScreen />;
  return (
    <ErrorBoundary frame={BareScreen}>
      <DialogHost>
        <RootNavigator />
      </DialogHost>
    </ErrorBoundary>
  );
}

export function App() {
  const hasFonts = useAppFonts();
  const hasSession = useRestoredSession();
  useEffect(watchConnectivity, []);
  useIncomingLinks(hasSession);
  if (!hasFonts || !hasSession) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ColorSchemeProvider>
          <AccountCacheProvider>
            <Screens />
          </AccountCacheProvider>
          <ToastHost />
        </ColorSchemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
