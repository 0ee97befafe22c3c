// The one place where a locked match's players change, so that `occupied` always agrees with them.
import { eq, sql } from 'drizzle-orm';
import { statement } from '../db/database';
import { matches, matchPlayers } from '../db/schema';
import { notify, retract } from '../notifications/notify';
import { Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { hintMatch } from './hints';
import { settleInvites } from './invitees';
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

const placesOf = (entry: RosterEntry | undefined) => (entry?.status === 'joined' ? 1 + entry.guestCount : 0);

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

/** Returns the match as it is afterwards. */
export async function setPlace(w: Write, match: MatchRow, entry: RosterEntry): Promise<MatchRow> {
  const before = entryOf(match, entry.userId);
  const occupied = match.occupied - placesOf(before) + placesOf(entry);
  if (occupied > match.capacity) throw matchFull(match.capacity - match.occupied);
  await writePlace(w.tx, { ...entry, matchId: match.id, matchEndAt: match.endAt, occupied, now: w.now() });
  hintMatch(w, match, entry.userId);
  if (entry.status !== 'joined') await retract(w, entry.userId, { type: 'chat_message', matchId: match.id });
  const roster =
    before?.status === 'joined'
      ? match.roster.map((other) => (other === before ? entry : other))
      : [...match.roster.filter((other) => other !== before), entry];
  return { ...match, occupied, roster, invites: await settleInvites(w, match, entry) };
}

export const aboutMatch = ({ id, bookingId }: MatchRow) => ({ bookingId, matchId: id });

/** Frees a member's places and tells the organiser. */
export async function giveUpPlace(w: Write, match: MatchRow, entry: RosterEntry) {
  const { userId: playerId, guestCount } = entry;
  await setPlace(w, match, { ...entry, status: 'left' });
  await notify(w, [match.organiserId], { type: 'player_left', ...aboutMatch(match), playerId, guestCount });
}
