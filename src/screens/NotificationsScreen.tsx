import { List } from '../components/Content';
import { formatAge, formatKickOff, plural } from '../components/format';
import { Icon, type IconName } from '../components/Icon';
import { Card, Row, Stack } from '../components/layout';
import { Pill } from '../components/Notice';
import { Screen } from '../components/Screen';
import { EmptyState, Loaded } from '../components/states';
import { Hint, Text } from '../components/Text';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useNotifications } from '../hooks/useNotifications';
import type { Notification } from '../types/replies';

function describe({ type, payload }: Notification): { icon: IconName; headline: string } {
  const guests = payload.guestCount > 0 ? ` with ${plural(payload.guestCount, 'guest')}` : '';
  switch (type) {
    case 'player_joined':
      return { icon: 'joined', headline: `${payload.playerName} joined${guests}` };
    case 'player_left':
      return { icon: 'left', headline: `${payload.playerName} left${guests}` };
    case 'player_removed':
      return { icon: 'left', headline: 'The organiser removed you from a match' };
    case 'match_cancelled':
      return { icon: 'cancelled', headline: 'The organiser cancelled your match' };
    case 'booking_cancelled':
      return {
        icon: 'cancelled',
        headline: payload.isOwnBooking
          ? 'The centre cancelled your booking'
          : 'Your match is off: its booking was cancelled',
      };
  }
}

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
  const { type, payload, createdAt } = notification;
  const { icon, headline } = describe(notification);
  const { matchId, bookingId } = payload;
  const isAboutOwnBooking = type === 'booking_cancelled' && payload.isOwnBooking;
  const open = () =>
    matchId && !isAboutOwnBooking
      ? navigation.navigate('Match', { matchId })
      : navigation.navigate('Booking', { bookingId });
  return (
    <Card onPress={open}>
      <Row>
        <Icon name={icon} color={type === 'player_joined' ? 'accent' : 'muted'} />
        <Stack grows>
          <Text preset="strong">{headline}</Text>
          {payload.reason !== null && <Text preset="caption">Reason: {payload.reason}</Text>}
          <Hint>
            {formatKickOff(payload)} · {payload.centreName}
          </Hint>
          <Hint>{formatAge(createdAt, now)}</Hint>
        </Stack>
        {isNew && <Pill tone="good" label="New" />}
      </Row>
    </Card>
  );
}

export function NotificationsScreen() {
  const { query, isNew } = useNotifications();
  return (
    <Screen title="Notifications">
      <Loaded query={query}>
        {({ pages }) => (
          <List
            items={pages.flatMap(({ items }) => items)}
            pages={query}
            renderItem={(item) => (
              <NotificationCard notification={item} isNew={isNew(item)} now={query.dataUpdatedAt} />
            )}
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
