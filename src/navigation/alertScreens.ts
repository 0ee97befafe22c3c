import { screenOnDemand } from '../components/primitives/onDemand';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';

export const alertScreens = {
  Notifications: NotificationsScreen,
  CanPlay: screenOnDemand(
    'I can play',
    async () => (await import('../screens/CanPlay/CanPlayScreen')).CanPlayScreen,
  ),
  Calendar: screenOnDemand(
    'Calendar',
    async () => (await import('../screens/Settings/CalendarScreen')).CalendarScreen,
  ),
};
