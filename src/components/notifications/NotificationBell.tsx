import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadCount } from '../../hooks/useNotifications';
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
