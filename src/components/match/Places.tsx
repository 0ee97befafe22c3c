import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenPlayer } from '../../hooks/ui/useAppNavigation';
import type { Match, MatchPlayer } from '../../types/api/matches';
import { placesHeadline, priceLine } from '../../types/wording/matches';
import { plural } from '../../types/wording/phrases';
import { Avatar } from '../people/Avatar';
import { Row, Stack, Tap } from '../primitives/layout';
import { PitchLines } from '../primitives/PitchLines';
import { Text } from '../primitives/Text';
import { RADIUS, TARGET, useColors } from '../theme';

/** Whoever holds a place. A guest has no account, and without a name is their host's "+1". */
interface Holder {
  name: string;
  initials?: string;
  photoUrl?: string | null;
  userId?: string;
}

const holdersOf = ({ userId, displayName, photoUrl, guestCount, guestNames }: MatchPlayer): Holder[] => [
  { userId, name: displayName, photoUrl },
  ...Array.from({ length: guestCount }, (_, index) => {
    const name = guestNames?.[index];
    return name ? { name } : { name: '', initials: `+${index + 1}` };
  }),
];

/** A free place has no holder. */
const placesOf = ({ players, freePlaces }: Match) => [
  ...players.flatMap(holdersOf),
  ...Array.from({ length: freePlaces }, () => undefined),
];

const describe = ({ players, occupied, freePlaces }: Match) =>
  `${plural(players.length, 'player')}, ${plural(occupied - players.length, 'guest')}, ${freePlaces} free`;

export function PlacesSummary({ match }: { match: Match }) {
  const isUnderWay = match.hasStarted && (match.status === 'open' || match.status === 'full');
  return (
    <Row wraps gap="xs" style={styles.spread}>
      <Text preset="strong" color={match.status === 'open' ? 'accent' : 'text'}>
        {isUnderWay ? 'Kicked off' : placesHeadline(match)}
        {!match.hasStarted && match.waitingCount > 0 && ` · ${match.waitingCount} waiting`}
      </Text>
      <Text preset="caption">{priceLine(match)}</Text>
    </Row>
  );
}

const ROW_FACE = 28;

/** The places as a row of faces for a card. They overlap where the card is narrow. */
export function PlacesBar({ match }: { match: Match }) {
  const { outline, surface } = useColors();
  const places = placesOf(match);
  return (
    <View role="img" aria-label={describe(match)} style={styles.faces}>
      {places.map((place, index) => (
        <View key={index} style={index < places.length - 1 && styles.shrinking}>
          {place ? (
            <Avatar {...place} size={ROW_FACE} />
          ) : (
            <View style={[styles.free, styles.rowRing, { borderColor: outline, backgroundColor: surface }]} />
          )}
        </View>
      ))}
    </View>
  );
}

/** For the thumb. The roster has the same link for every way of use. */
function ProfileShortcut({ userId }: { userId: string }) {
  const openPlayer = useOpenPlayer();
  return (
    <Tap
      role="none"
      repeats={false}
      accessible={false}
      tabIndex={-1}
      onPress={() => openPlayer(userId)}
      style={styles.shortcut}
    />
  );
}

// Players in each line of one team, from the goal outwards.
const formationFor = (capacity: number) => (capacity > 10 ? [1, 3, 2] : [1, 2, 2]);

/** The places as two teams on a pitch. */
export function PlacesOnPitch({ match }: { match: Match }) {
  const colors = useColors();
  // The faces are painted first, and can be tapped a frame later.
  const isTappable = useDeferredValue(true, false);
  const places = placesOf(match);
  const team = formationFor(match.capacity);
  const lines = [...team, ...[...team].reverse()].map((size) => places.splice(0, size));
  const taken = [styles.disc, { backgroundColor: colors.onTurf }];
  const free = [styles.disc, styles.free, { backgroundColor: colors.turf, borderColor: colors.onTurfMuted }];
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
          {line.map((place, index) => (
            <View key={index} style={place ? taken : free}>
              {place && <Avatar {...place} size={34} isOnTurf />}
              {isTappable && place?.userId && <ProfileShortcut userId={place.userId} />}
            </View>
          ))}
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  faces: { flexDirection: 'row' },
  shrinking: { width: ROW_FACE + 3, flexShrink: 1 },
  rowRing: { width: ROW_FACE, height: ROW_FACE, borderRadius: ROW_FACE / 2 },
  free: { borderWidth: 1.5, borderStyle: 'dashed' },
  pitch: {
    height: 168,
    borderRadius: RADIUS,
    flexDirection: 'row',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  shortcut: { position: 'absolute', width: TARGET, height: TARGET },
  line: { alignItems: 'center', justifyContent: 'space-evenly' },
  disc: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
});
