// The one place where a locked match's players change, so that `occupied` always agrees with them.
import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../db/database';
import { matches, matchPlayers } from '../db/schema';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { entryOf, type MatchRow, type RosterEntry } from './view';

const { placeholder } = sql;

export const writePlace = statement('write_place', (db) =>
  db
    .with(
      db.$with('counted').as(
        db
          .update(matches)
          .set({ occupied: sql`${placeholder('occupied')}` })
          .where(eq(matches.id, placeholder('matchId'))),
      ),
    )
    .insert(matchPlayers)
    .values({
      matchId: placeholder('matchId'),
      userId: placeholder('userId'),
      guestCount: placeholder('guestCount'),
      status: placeholder('status'),
      joinedAt: placeholder('now'),
      matchEndAt: placeholder('matchEndAt'),
    })
    .onConflictDoUpdate({
      target: [matchPlayers.matchId, matchPlayers.userId],
      set: {
        guestCount: sql`excluded.guest_count`,
        status: sql`excluded.status`,
        joinedAt: sql`case when match_players.status = 'joined' then match_players.joined_at else excluded.joined_at end`,
      },
    }),
);

const placesOf = (entry: RosterEntry | undefined) => (entry?.status === 'joined' ? 1 + entry.guestCount : 0);

function matchFull(free: number) {
  if (free === 0) return new Refusal('match_full', 'This match is full: 0 places are left.');
  return new Refusal(
    'match_full',
    `Only ${free} ${free === 1 ? 'place is' : 'places are'} left. Bring fewer guests.`,
  );
}

export function requireNotStarted(match: MatchRow, now: Date) {
  if (match.cancelledAt) throw new Refusal('match_closed', 'This match was cancelled.');
  if (match.endAt <= now) throw new Refusal('match_closed', 'This match has been played.');
  if (match.startAt <= now) throw new Refusal('match_closed', 'This match has already kicked off.');
}

/** Returns the match as it is afterwards. */
export async function setPlace(tx: Db, match: MatchRow, entry: RosterEntry, now: Date): Promise<MatchRow> {
  const before = entryOf(match, entry.userId);
  const occupied = match.occupied - placesOf(before) + placesOf(entry);
  if (occupied > match.capacity) throw matchFull(match.capacity - match.occupied);
  await writePlace(tx, { ...entry, matchId: match.id, matchEndAt: match.endAt, occupied, now });
  const roster =
    before?.status === 'joined'
      ? match.roster.map((other) => (other === before ? entry : other))
      : [...match.roster.filter((other) => other !== before), entry];
  return { ...match, occupied, roster };
}

/** Frees a player's places and tells whoever did not choose it. Does nothing if they have already gone. */
export async function giveUpPlace(
  tx: Db,
  match: MatchRow,
  userId: string,
  status: 'left' | 'removed',
  now: Date,
) {
  const entry = entryOf(match, userId);
  if (entry?.status !== 'joined') return match;
  const after = await setPlace(tx, match, { ...entry, status }, now);
  const about = { bookingId: match.bookingId, matchId: match.id };
  if (status === 'removed') await notify(tx, [userId], { type: 'player_removed', ...about }, now);
  else
    await notify(
      tx,
      [match.organiserId],
      { type: 'player_left', ...about, playerId: userId, guestCount: entry.guestCount },
      now,
    );
  return after;
}
