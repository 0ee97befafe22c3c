import { screenOnDemand } from '../components/primitives/onDemand';

export const alertScreens = {
  Notifications: screenOnDemand(
    'Notifications',
    async () => (await import('../screens/Notifications/NotificationsScreen')).NotificationsScreen,
  ),
  CanPlay: screenOnDemand(
    'I can play',
    async () => (await import('../screens/CanPlay/CanPlayScreen')).CanPlayScreen,
  ),
  Calendar: screenOnDemand(
    'Calendar',
    async () => (await import('../screens/Settings/CalendarScreen')).CalendarScreen,
  ),
};
