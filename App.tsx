import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from './src/components/primitives/Text';
import { ToastHost } from './src/components/primitives/ToastHost';
import { AccountCacheProvider } from './src/contexts/cache/AccountCacheProvider';
import { ColorSchemeProvider } from './src/contexts/display/ColorSchemeProvider';
import { watchConnectivity } from './src/contexts/network/connectivity';
import { useRestoredSession } from './src/contexts/session/session';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useIncomingShareLinks } from './src/navigation/shareLinks';

void preventAutoHideAsync();

export function App() {
  const hasFonts = useAppFonts();
  const hasSession = useRestoredSession();
  useEffect(watchConnectivity, []);
  useIncomingShareLinks(hasSession);
  if (!hasFonts || !hasSession) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <ColorSchemeProvider>
        <AccountCacheProvider>
          <RootNavigator />
        </AccountCacheProvider>
        <ToastHost />
      </ColorSchemeProvider>
    </SafeAreaProvider>
  );
}
