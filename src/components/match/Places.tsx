import { StyleSheet, View } from 'react-native';
import { useOpenPlayer } from '../../hooks/useAppNavigation';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { plural } from '../../types/phrases';
import { lookUp } from '../format';
import { Avatar } from '../people/Avatar';
import { Row, Stack, Tap } from '../primitives/layout';
import { PitchLines } from '../primitives/PitchLines';
import { Hint, Text } from '../primitives/Text';
import { RADIUS, useColors } from '../theme';

type Place = { kind: 'player' | 'guest' | 'free'; player?: MatchPlayer };

function placesOf({ players, freePlaces }: Match): Place[] {
  const many = (count: number, place: Place) => Array.from({ length: count }, () => place);
  return [
    ...players.flatMap((player): Place[] => [
      { kind: 'player', player },
      ...many(player.guestCount, { kind: 'guest' }),
    ]),
    ...many(freePlaces, { kind: 'free' }),
  ];
}

const describe = ({ players, occupied, freePlaces }: Match) =>
  `${plural(players.length, 'player')}, ${plural(occupied - players.length, 'guest')}, ${freePlaces} free`;

export function placesHeadline({ status, freePlaces }: Match) {
  const open = `${plural(freePlaces, 'place')} free`;
  return lookUp({ open, full: 'Full', cancelled: 'Cancelled', played: 'Played' }, status) ?? 'Not open';
}

export function PlacesSummary({ match }: { match: Match }) {
  return (
    <Row wraps gap="xs" style={styles.spread}>
      <Text preset="strong" color={match.status === 'open' ? 'accent' : 'text'}>
        {placesHeadline(match)}
      </Text>
      <Hint>{formatMoney(match.pricePerHeadCents, match.currency)} a head</Hint>
    </Row>
  );
}

/** The places as a bar for a card: solid for a player, outlined for a guest, faint and thin for free. */
export function PlacesBar({ match }: { match: Match }) {
  const colors = useColors();
  const looks = {
    player: { backgroundColor: colors.accent },
    guest: { borderWidth: 2, borderColor: colors.accent },
    free: { height: 4, backgroundColor: colors.line },
  };
  return (
    <Row gap="xs" role="img" aria-label={describe(match)}>
      {placesOf(match).map(({ kind }, index) => (
        <View key={index} style={[styles.segment, looks[kind]]} />
      ))}
    </Row>
  );
}

// Players in each line of one team, from the goal outwards.
const formationFor = (capacity: number) => (capacity > 10 ? [1, 3, 2] : [1, 2, 2]);

/** The places as two teams on a pitch. */
export function PlacesOnPitch({ match }: { match: Match }) {
  const colors = useColors();
  const openPlayer = useOpenPlayer();
  const places = placesOf(match);
  const team = formationFor(match.capacity);
  const lines = [...team, ...[...team].reverse()].map((size) => places.splice(0, size));
  const looks = {
    player: { backgroundColor: colors.onTurf, borderColor: colors.onTurf },
    guest: { backgroundColor: colors.turf, borderColor: colors.onTurf },
    free: {
      backgroundColor: colors.turf,
      borderColor: colors.onTurfMuted,
      borderStyle: 'dashed',
      borderWidth: 1.5,
    },
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={describe(match)}
      style={[styles.pitch, { backgroundColor: colors.turf }]}
    >
      <PitchLines />
      {lines.map((line, lineIndex) => (
        <Stack key={lineIndex} grows style={styles.line}>
          {line.map(({ kind, player }, index) => (
            <View key={index} style={[styles.disc, looks[kind]]}>
              {player && (
                // A shortcut for the thumb. The roster below has the same link for every way of use.
                <Tap
                  role="none"
                  repeats={false}
                  accessible={false}
                  tabIndex={-1}
                  hitSlop={5}
                  onPress={() => openPlayer(player.userId)}
                >
                  <Avatar name={player.displayName} photoUrl={player.photoUrl} size={34} />
                </Tap>
              )}
              {kind === 'guest' && (
                <Text preset="figure" color="onTurf" maxFontSizeMultiplier={1}>
                  +
                </Text>
              )}
            </View>
          ))}
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  segment: { flex: 1, height: 10, borderRadius: 3 },
  pitch: {
    height: 168,
    borderRadius: RADIUS,
    flexDirection: 'row',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  line: { alignItems: 'center', justifyContent: 'space-evenly' },
  disc: {
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
