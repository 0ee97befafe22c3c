import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadCount } from '../../hooks/useNotifications';
import { IconButton } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { useColors } from '../theme';

export function NotificationBell() {
  const navigation = useAppNavigation();
  const colors = useColors();
  const unread = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unread > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text preset="small" color="onAccent" maxFontSizeMultiplier={1.2}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    padding: 1,
    paddingHorizontal: 4,
    borderRadius: 10,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
