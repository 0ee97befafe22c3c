// The one place where a locked match's players change, so that `occupied` always agrees with them,
// and no place stays free for a waiting party that fits. Each function returns the match as it is afterwards.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { PLACES_BY_FORMAT } from '../../src/types/limits';
import { announcePlace } from '../availability/announce';
import { only, statement, together } from '../db/database';
import { matches, matchPlayers, matchWaiters, users } from '../db/schema';
import { notify, retract } from '../notifications/notify';
import { Refusal } from '../refusal';
import { playerColumns } from '../users/names';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { settleInvites } from './invitees';
import type { Appearance, Party, RosterEntry } from './people';
import {
  entryOf,
  fillsUnasked,
  freePlacesOf,
  isAhead,
  placesOf,
  queueOf,
  waiterIdsOf,
  type MatchRow,
} from './view';

const { placeholder } = sql;

export const writePlace = statement('write_place', (db) =>
  db
    .with(
      db.$with('counted').as(
        db
          .update(matches)
          .set({ capacity: sql`${placeholder('capacity')}`, occupied: sql`${placeholder('occupied')}` })
          .where(eq(matches.id, placeholder('matchId'))),
      ),
    )
    .insert(matchPlayers)
    .values({
      matchId: placeholder('matchId'),
      userId: placeholder('userId'),
      guestCount: placeholder('guestCount'),
      guestNames: placeholder('guestNames'),
      status: placeholder('status'),
      joinedAt: placeholder('now'),
      matchEndAt: placeholder('matchEndAt'),
    })
    .onConflictDoUpdate({
      target: [matchPlayers.matchId, matchPlayers.userId],
      set: {
        guestCount: sql`excluded.guest_count`,
        guestNames: sql`excluded.guest_names`,
        status: sql`excluded.status`,
        joinedAt: sql`case when match_players.status = 'left' and excluded.status = 'joined' then excluded.joined_at else match_players.joined_at end`,
      },
    }),
);

const placesHeldBy = (entry: RosterEntry | undefined) => (entry?.status === 'joined' ? placesOf(entry) : 0);

function matchFull(free: number) {
  if (free === 0) return new Refusal('match_full', 'This match is full: 0 places are left.');
  return new Refusal(
    'match_full',
    `Only ${free} ${free === 1 ? 'place is' : 'places are'} left. Bring fewer guests.`,
  );
}

export function requireNotStarted(match: MatchRow, now: Date) {
  if (match.cancelledBy) throw new Refusal('match_closed', 'This match was cancelled.');
  if (match.endAt <= now) throw new Refusal('match_closed', 'This match has been played.');
  if (match.startAt <= now) throw new Refusal('match_closed', 'This match has already kicked off.');
}

export const aboutMatch = ({ id, bookingId }: MatchRow) => ({ bookingId, matchId: id });

export async function dropWaiters(w: Write, match: MatchRow, userIds: string[]): Promise<MatchRow> {
  const dropped = waiterIdsOf(match).filter((userId) => userIds.includes(userId));
  if (dropped.length === 0) return match;
  await w.tx
    .delete(matchWaiters)
    .where(and(eq(matchWaiters.matchId, match.id), inArray(matchWaiters.userId, dropped)));
  for (const userId of dropped) await retract(w, userId, { type: 'place_free', matchId: match.id });
  hintMatch(w, match);
  return { ...match, waiters: match.waiters.filter(({ userId }) => !dropped.includes(userId)) };
}

/** A smaller pitch puts nobody out, but a place beyond its own goes with whoever leaves it. */
export const capacityFor = ({ pitchFormat }: MatchRow, occupied: number) =>
  Math.max(PLACES_BY_FORMAT[pitchFormat], occupied);

async function setPlace(w: Write, match: MatchRow, entry: RosterEntry): Promise<MatchRow> {
  const before = entryOf(match, entry.userId);
  const occupied = match.occupied - placesHeldBy(before) + placesHeldBy(entry);
  if (occupied > match.capacity) throw matchFull(freePlacesOf(match));
  const capacity = capacityFor(match, occupied);
  await writePlace(w.tx, {
    ...entry,
    matchId: match.id,
    matchEndAt: match.endAt,
    capacity,
    occupied,
    now: w.now(),
  });
  hintMatch(w, match, entry.userId);
  if (entry.status !== 'joined') await retract(w, entry.userId, { type: 'chat_message', matchId: match.id });
  const roster =
    before?.status === 'joined'
      ? match.roster.map((other) => (other === before ? entry : other))
      : [...match.roster.filter((other) => other !== before), entry];
  const invites = await settleInvites(w, match, entry);
  return dropWaiters(w, { ...match, capacity, occupied, roster, invites }, [entry.userId]);
}

/** Puts a party in, and tells the organiser. */
export async function admit(w: Write, match: MatchRow, party: Party & Appearance) {
  const { userId: playerId, guestCount } = party;
  const { tickedCents = 0, frontedCents = 0, paidAtCentreCents = 0 } = entryOf(match, playerId) ?? {};
  const [after] = await together(
    setPlace(w, match, { ...party, status: 'joined', tickedCents, frontedCents, paidAtCentreCents }),
    notify(w, [match.organiserId], { type: 'player_joined', ...aboutMatch(match), playerId, guestCount }),
  );
  return after;
}

/** Admits each waiting party that fits, in their order, unless kick-off is too near to do so unasked. */
export async function admitWaiters(w: Write, match: MatchRow) {
  let after = match;
  if (!fillsUnasked(match, w.now().getTime())) return after;
  for (const party of queueOf(match)) {
    if (placesOf(party) > freePlacesOf(after)) continue;
    const player = only(await w.tx.select(playerColumns).from(users).where(eq(users.id, party.userId)));
    after = await admit(w, after, { ...player, ...party });
    await notify(w, [party.userId], {
      type: 'waitlist_joined',
      ...aboutMatch(match),
      guestCount: party.guestCount,
    });
  }
  return after;
}

/** Free places go to the waiting list. What is left is told to the waiters who newly fit, and to those who can play. */
export async function offerPlaces(w: Write, match: MatchRow, freeBefore: number) {
  const after = await admitWaiters(w, match);
  const free = freePlacesOf(after);
  if (free === 0 || !isAhead(after, w.now().getTime())) return after;
  const waiters = after.waiters.filter((party) => placesOf(party) > freeBefore && placesOf(party) <= free);
  if (waiters.length > 0)
    await notify(w, waiterIdsOf({ waiters }), { type: 'place_free', ...aboutMatch(match) });
  if (after.listed) announcePlace(w, after.id);
  return after;
}

/** After its pitch has changed its format. */
export async function fitToPitch(w: Write, match: MatchRow) {
  const capacity = capacityFor(match, match.occupied);
  if (capacity === match.capacity) return;
  await w.tx.update(matches).set({ capacity }).where(eq(matches.id, match.id));
  hintMatch(w, match);
  if (capacity > match.capacity) await offerPlaces(w, { ...match, capacity }, freePlacesOf(match));
}

/** Changes a player's guests or status, and offers whatever that frees. */
export async function changePlace(w: Write, match: MatchRow, entry: RosterEntry) {
  const after = await setPlace(w, match, entry.status === 'joined' ? entry : { ...entry, guestNames: [] });
  return after.occupied < match.occupied ? offerPlaces(w, after, freePlacesOf(match)) : after;
}

/** Frees a member's places and tells the organiser. */
export async function giveUpPlace(w: Write, match: MatchRow, entry: RosterEntry) {
  const { userId: playerId, guestCount } = entry;
  await notify(w, [match.organiserId], { type: 'player_left', ...aboutMatch(match), playerId, guestCount });
  await changePlace(w, match, { ...entry, status: 'left' });
}
