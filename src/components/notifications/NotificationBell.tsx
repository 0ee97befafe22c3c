import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { useAppNavigation } from '../../hooks/ui/useAppNavigation';
import { CountedButton } from '../primitives/CountedButton';

export function NotificationBell() {
  const navigation = useAppNavigation();
  return (
    <CountedButton
      icon="bell"
      label="Notifications"
      count={useUnreadCount()}
      counted="unread"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
