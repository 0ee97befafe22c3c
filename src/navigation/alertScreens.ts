import { NotificationsScreen } from '../screens/NotificationsScreen';

export const alertScreens = { Notifications: NotificationsScreen };
