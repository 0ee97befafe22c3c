import { formatAge } from '../components/format';
import { List } from '../components/primitives/Content';
import { Icon, type IconName } from '../components/primitives/Icon';
import { Card, Row, Stack } from '../components/primitives/layout';
import { Pill } from '../components/primitives/Notice';
import { Screen } from '../components/primitives/Screen';
import { EmptyState, Loaded } from '../components/primitives/states';
import { Hint, Text } from '../components/primitives/Text';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNotifications } from '../hooks/useNotifications';
import { useNow } from '../hooks/useNow';
import type { Notification } from '../types/api/notifications';
import { wordingOf } from '../types/notification-wording';

const ICONS: Partial<Record<Notification['type'], IconName>> = {
  player_joined: 'joined',
  guests_changed: 'joined',
  player_left: 'left',
  player_removed: 'left',
  match_cancelled: 'cancelled',
  booking_cancelled: 'cancelled',
};

function NotificationCard({
  notification,
  isNew,
  now,
}: {
  notification: Notification;
  isNew: boolean;
  now: number;
}) {
  const navigation = useAppNavigation();
  const { type, createdAt } = notification;
  const { headline, details, opens } = wordingOf(notification);
  const open =
    opens &&
    (() => {
      if ('matchId' in opens) navigation.navigate('Match', opens);
      else if ('bookingId' in opens) navigation.navigate('Booking', opens);
    });
  return (
    <Card onPress={open}>
      <Row>
        <Icon name={ICONS[type] ?? 'bell'} color={type === 'player_joined' ? 'accent' : 'muted'} />
        <Stack grows>
          <Text preset="strong">{headline}</Text>
          {details.map((line) => (
            <Hint key={line}>{line}</Hint>
          ))}
          <Hint>{formatAge(createdAt, now)}</Hint>
        </Stack>
        {isNew && <Pill tone="good" label="New" />}
      </Row>
    </Card>
  );
}

export function NotificationsScreen() {
  const { query, isNew } = useNotifications();
  const now = Math.max(useNow(), query.dataUpdatedAt);
  return (
    <Screen title="Notifications">
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap(({ items }) => items)}
            pages={query}
            renderItem={(item) => <NotificationCard notification={item} isNew={isNew(item)} now={now} />}
            empty={
              <EmptyState
                title="Nothing yet"
                message="You hear here when someone joins your match, or when plans change."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
