import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Pending } from '../components/primitives/states';
import { useColors } from '../components/theme';
import { useIsDark } from '../contexts/display/ColorSchemeProvider';
import { useSession } from '../contexts/session/session';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { postOf, useMeQuery, worksAtDesk } from '../hooks/useMe';
import { useRoleChanges } from '../hooks/useRoleChanges';
import { BookingScreen } from '../screens/Booking/BookingScreen';
import { BookingConfirmScreen } from '../screens/BookingConfirmScreen';
import { ClashesScreen } from '../screens/Centre/ClashesScreen';
import { EditCentreScreen } from '../screens/ManageCentre/EditCentreScreen';
import { EditPitchScreen } from '../screens/ManageCentre/EditPitchScreen';
import { ManageCentreScreen } from '../screens/ManageCentre/ManageCentreScreen';
import { NewCentreScreen } from '../screens/ManageCentre/NewCentreScreen';
import { StaffScreen } from '../screens/ManageCentre/StaffScreen';
import { MatchScreen } from '../screens/Match/MatchScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { EditProfileScreen } from '../screens/Profile/EditProfileScreen';
import { ProfileSetupScreen } from '../screens/Profile/ProfileSetupScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StartingScreen } from '../screens/StartingScreen';
import type { RootParams } from '../types/routes';
import { useOpenPendingDestination } from './destination';
import { linking } from './linking';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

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
  const me = account.data;
  const hasProfile = Boolean(me?.displayName && me.level);
  useLiveUpdates();
  useRoleChanges(me);

  const [hasTabs, setHasTabs] = useState(false);
  const noteScreens = () => setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  useOpenPendingDestination(navigation, hasTabs);

  if (isRestoring) return null;
  // The navigator reads the browser's address once, so it waits until it knows which screens exist.
  if (isSignedIn && !me && !account.isFetched && !account.isPaused) {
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
        void hideAsync();
      }}
    >
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !me && <Stack.Screen name="Starting" component={StartingScreen} />}
        {me && !hasProfile && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {hasProfile && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="BookingConfirm" component={BookingConfirmScreen} />
            <Stack.Screen name="Booking" component={BookingScreen} />
            <Stack.Screen name="Match" component={MatchScreen} />
            <Stack.Screen name="MatchLink" component={MatchScreen} />
            <Stack.Screen name="Notifications" component={NotificationsScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          </>
        )}
        {hasProfile && me && worksAtDesk(me) && (
          // A new key closes the screens of the centre that the user has left.
          <Stack.Group navigationKey={postOf(me)}>
            <Stack.Screen name="ManageCentre" component={ManageCentreScreen} />
            <Stack.Screen name="EditCentre" component={EditCentreScreen} />
            <Stack.Screen name="EditPitch" component={EditPitchScreen} />
            <Stack.Screen name="Clashes" component={ClashesScreen} />
          </Stack.Group>
        )}
        {hasProfile && me?.role === 'admin' && (
          <>
            <Stack.Screen name="NewCentre" component={NewCentreScreen} />
            <Stack.Screen name="Staff" component={StaffScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
