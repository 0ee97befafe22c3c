import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFirstFrame } from '../components/primitives/firstFrame';
import { Icon, type IconName } from '../components/primitives/Icon';
import { useColors } from '../components/theme';
import { useMe, worksAtDesk } from '../hooks/account/useMe';
import { CentresScreen } from '../screens/Centres/CentresScreen';
import { FindMatchesScreen } from '../screens/Find/FindMatchesScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import type { TabParams } from '../types/app/routes';
import { DeskTab, preloadDesk } from './desk';
import { SettingsTab } from './laterScreens';
import { screenLayout } from './screenLayout';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

const withIcon = (name: IconName): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused }) => <Icon name={name} color={focused ? 'accent' : 'muted'} size={24} />,
});

export function Tabs() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isStaff = worksAtDesk(useMe());
  // Find is drawn behind Home once that is up, so that it opens at once. It reads nothing until it is in view.
  const isFirstFrame = useIsFirstFrame();
  useEffect(() => {
    if (isStaff) preloadDesk();
  }, [isStaff]);
  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={withIcon('home')} />
      <Tab.Screen name="Centres" component={CentresScreen} options={withIcon('centre')} />
      <Tab.Screen
        name="Find"
        component={FindMatchesScreen}
        options={{ ...withIcon('search'), lazy: isFirstFrame }}
      />
      {isStaff && <Tab.Screen name="Centre" component={DeskTab} options={withIcon('desk')} />}
      <Tab.Screen name="Settings" component={SettingsTab} options={withIcon('settings')} />
    </Tab.Navigator>
  );
}
