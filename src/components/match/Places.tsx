import { StyleSheet, View } from 'react-native';
import type { Match } from '../../types/api/matches';
import { formatMoney } from '../../types/money';
import { plural } from '../../types/phrases';
import { initialOf, lookUp } from '../format';
import { Row, Stack } from '../primitives/layout';
import { PitchLines } from '../primitives/PitchLines';
import { Hint, Text } from '../primitives/Text';
import { RADIUS, useColors } from '../theme';

type Place = { kind: 'player' | 'guest' | 'free'; mark: string };

function placesOf({ players, freePlaces }: Match): Place[] {
  const many = (count: number, place: Place) => Array.from({ length: count }, () => place);
  return [
    ...players.flatMap(({ displayName, guestCount }): Place[] => [
      { kind: 'player', mark: initialOf(displayName) },
      ...many(guestCount, { kind: 'guest', mark: '+' }),
    ]),
    ...many(freePlaces, { kind: 'free', mark: '' }),
  ];
}

const describe = ({ players, occupied, freePlaces }: Match) =>
  `${plural(players.length, 'player')}, ${plural(occupied - players.length, 'guest')}, ${freePlaces} free`;

function placesHeadline({ status, freePlaces }: Match) {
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
          {line.map(({ kind, mark }, index) => (
            <View key={index} style={[styles.disc, looks[kind]]}>
              <Text preset="figure" color={kind === 'player' ? 'turf' : 'onTurf'} maxFontSizeMultiplier={1}>
                {mark}
              </Text>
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
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
