import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../components/format';
import { Avatar } from '../../components/people/Avatar';
import { List } from '../../components/primitives/Content';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { Card, Row, Tap } from '../../components/primitives/layout';
import { Pill } from '../../components/primitives/Notice';
import { Screen } from '../../components/primitives/Screen';
import { EmptyState, Loaded } from '../../components/primitives/states';
import { Hint, Text } from '../../components/primitives/Text';
import { space, TARGET, useColors } from '../../components/theme';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useAppNavigation, useOpenPlayer } from '../../hooks/ui/useAppNavigation';
import { useNow } from '../../hooks/ui/useNow';
import type { Notification } from '../../types/api/notifications';
import { destinationOf, type Destination } from '../../types/app/routes';
import { DELETED_PLAYER } from '../../types/rules/limits';
import { entriesOf, type Entry } from '../../types/wording/notifications';
import { matchWithGap, Refill } from './Refill';

const ICONS: Partial<Record<Notification['type'], IconName>> = {
  player_removed: 'left',
  match_cancelled: 'cancelled',
  invite_cancelled: 'cancelled',
  booking_cancelled: 'cancelled',
  booking_reassigned: 'cancelled',
  booking_moved: 'move',
  customer_left: 'call',
  waitlist_joined: 'check',
  place_free: 'waiting',
  organiser_changed: 'organiser',
  match_available: 'search',
  reminder: 'clock',
  short_of_players: 'friends',
};

/** Whoever did it, or else what kind of thing happened. */
function Cause({ notification: { type, payload } }: { notification: Notification }) {
  const colors = useColors();
  const openPlayer = useOpenPlayer();
  if (!('playerId' in payload) || payload.playerName === DELETED_PLAYER)
    return (
      <View style={[styles.cause, styles.disc, { backgroundColor: colors.sunken }]}>
        <Icon name={ICONS[type] ?? 'bell'} color="muted" />
      </View>
    );
  const { playerId, playerName, playerPhotoUrl } = payload;
  return (
    <Tap role="link" repeats={false} onPress={() => openPlayer(playerId)} style={styles.cause}>
      <View role="img" aria-label={`Profile of ${playerName}`}>
        <Avatar name={playerName} photoUrl={playerPhotoUrl} size={TARGET} />
      </View>
    </Tap>
  );
}

interface CardProps {
  entry: Entry;
  isNew: boolean;
  now: number;
  children: ReactNode;
}

function NotificationCard({ entry, isNew, now, children }: CardProps) {
  const navigation = useAppNavigation();
  const { notification, headline, details, opens } = entry;
  const words = (
    <>
      <Text preset="strong">{headline}</Text>
      {details.map((line) => (
        <Hint key={line}>{line}</Hint>
      ))}
      <Row style={styles.age}>
        <Hint>{formatAge(notification.createdAt, now)}</Hint>
        {isNew && <Pill tone="good" label="New" />}
      </Row>
    </>
  );
  function open({ name, params }: Destination) {
    navigation.dispatch(CommonActions.navigate(name, params));
  }
  return (
    <Card style={styles.card}>
      <View style={styles.notice}>
        <Cause notification={notification} />
        {opens ? (
          <Tap onPress={() => open(destinationOf(opens))} style={styles.words}>
            {words}
          </Tap>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
      </View>
      {children}
    </Card>
  );
}

export function NotificationsScreen() {
  const { query, isNew } = useNotifications();
  const now = Math.max(useNow(), query.dataUpdatedAt);
  const notifications = query.data?.pages.flatMap(({ items }) => items) ?? [];

  function renderEntry(entry: Entry) {
    const { notification } = entry;
    const matchId = matchWithGap(notification);
    const isLatestGap =
      matchId && notifications.find((other) => matchWithGap(other) === matchId) === notification;
    return (
      <NotificationCard entry={entry} isNew={isNew(notification)} now={now}>
        {isLatestGap && <Refill matchId={matchId} now={now} />}
      </NotificationCard>
    );
  }

  return (
    <Screen title="Notifications">
      <Loaded query={query}>
        {() => (
          <List
            items={entriesOf(notifications)}
            pages={query}
            renderItem={renderEntry}
            empty={
              <EmptyState
                title="Nothing yet"
                message="You hear here when someone joins your match, asks to be friends or invites you, when plans change, and before you play."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  notice: { flexDirection: 'row' },
  cause: { alignSelf: 'flex-start', margin: space.m, marginRight: 0 },
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, padding: space.m },
  age: { justifyContent: 'space-between' },
});
