import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useMemo, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { screenOnDemand } from '../components/primitives/onDemand';
import { Pending } from '../components/primitives/states';
import { useColors } from '../components/theme';
import { useIsDark } from '../contexts/display/ColorSchemeProvider';
import { hideSplash } from '../contexts/display/splash';
import { useSession } from '../contexts/session/session';
import { useForgetWhenSuspended } from '../hooks/account/useForgetWhenSuspended';
import { isSetUp, mustAcceptTerms, postOf, useMeQuery, worksAtDesk } from '../hooks/account/useMe';
import { useRoleChanges } from '../hooks/account/useRoleChanges';
import { useLiveUpdates } from '../hooks/api/useLiveUpdates';
import { useErasures } from '../hooks/desk/useErasures';
import { BookingScreen } from '../screens/Booking/BookingScreen';
import { BookingConfirmScreen } from '../screens/BookingConfirmScreen';
import { MatchScreen } from '../screens/Match/MatchScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StartingScreen } from '../screens/StartingScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen';
import type { RootParams, ScreenProps } from '../types/app/routes';
import { adminScreens, staffScreens } from './desk';
import { useOpenPendingDestination } from './destination';
import { laterScreens, preloadLaterScreens, ProfileSetup, Terms } from './laterScreens';
import { linking } from './linking';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

const ChatScreen = screenOnDemand(
  'Chat',
  async () => (await import('../screens/Chat/ChatScreen')).ChatScreen,
);

const screensOf = (screens: { [Name in keyof RootParams]?: ComponentType<ScreenProps<Name>> }) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof RootParams} component={component as ComponentType} />
  ));

const PAGE_TITLE = { formatter: () => 'Indoor Football' };

function useNavigationTheme() {
  const dark = useIsDark();
  const { accent, ground, surface, text, line } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: accent,
        background: ground,
        card: surface,
        text,
        border: line,
        notification: accent,
      },
    }),
    [dark, accent, ground, surface, text, line],
  );
}

/** The state of the sign-in picks the screens that exist. */
export function RootNavigator() {
  const navigation = useNavigationContainerRef<RootParams>();
  const theme = useNavigationTheme();
  const isRestoring = useIsRestoring();
  const isSignedIn = useSession(({ authId }) => authId !== null);
  const account = useMeQuery();
  const isSuspended = useSession(({ suspension }) => suspension !== null);
  const me = isSuspended ? undefined : account.data;
  const owesConsent = me !== undefined && mustAcceptTerms(me);
  const isReady = me !== undefined && !owesConsent && isSetUp(me);
  useLiveUpdates();
  useRoleChanges(me);
  useErasures(me);
  useForgetWhenSuspended(isSuspended);

  const [hasTabs, setHasTabs] = useState(false);
  const noteScreens = () => setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  useOpenPendingDestination(navigation, hasTabs);

  if (isRestoring) return null;
  // The navigator reads the browser's address once, so it waits until it knows which screens exist.
  if (isSignedIn && !isSuspended && !me && !account.isFetched && !account.isPaused) {
    return (
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <Pending query={account} />
      </View>
    );
  }
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={PAGE_TITLE}
      onStateChange={noteScreens}
      onReady={() => {
        noteScreens();
        hideSplash();
        preloadLaterScreens();
      }}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSuspended && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
        {isSignedIn && !isSuspended && !me && <Stack.Screen name="Starting" component={StartingScreen} />}
        {owesConsent && <Stack.Screen name="Terms" component={Terms} />}
        {me && !owesConsent && !isReady && <Stack.Screen name="ProfileSetup" component={ProfileSetup} />}
        {isReady && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
            <Stack.Screen name="Booking" component={BookingScreen} />
            <Stack.Screen name="Match" component={MatchScreen} listeners={{ focus: ChatScreen.preload }} />
            <Stack.Screen name="MatchLink" component={MatchScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            {screensOf(laterScreens)}
          </>
        )}
        {isReady && me && worksAtDesk(me) && (
          // A new key closes the screens of the centre that the user has left.
          <Stack.Group navigationKey={postOf(me)}>{screensOf(staffScreens)}</Stack.Group>
        )}
        {isReady && me?.role === 'admin' && screensOf(adminScreens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
