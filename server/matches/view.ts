import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Match, MatchPlayer } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { isStaffOf } from '../auth/roles';
import { sessionColumns } from '../bookings/view';
import { statement, type Db } from '../db/database';
import { bookings, centres, matches, matchPlayers, pitches } from '../db/schema';
import { found, Refusal } from '../refusal';
import type { Services } from '../services';
import { timesOf } from '../time';
import { shownName } from '../users/names';

export type RosterEntry = MatchPlayer & Pick<typeof matchPlayers.$inferSelect, 'status'>;

/** Differs after any write to the match's row: `xmin` is the transaction that last wrote it. */
export const matchVersion = sql<string>`matches.id || ' ' || matches.xmin`;

/** One query, however many matches and players there are. */
export const selectMatches = (db: Db) =>
  db
    .select({
      id: matches.id,
      version: matchVersion,
      bookingId: matches.bookingId,
      organiserId: matches.organiserId,
      level: matches.level,
      listed: matches.listed,
      capacity: matches.capacity,
      occupied: matches.occupied,
      shareCode: matches.shareCode,
      cancelledAt: matches.cancelledAt,
      ...sessionColumns,
      roster: sql<RosterEntry[]>`(
        select json_agg(entry) from (
          select user_id as "userId", ${shownName} as "displayName", users.level, guest_count as "guestCount", player.status
          from match_players player join users on users.id = player.user_id
          where player.match_id = matches.id
          order by user_id <> matches.organiser_id, joined_at, user_id) entry)`,
    })
    .from(matches)
    .innerJoin(bookings, eq(bookings.id, matches.bookingId))
    .innerJoin(centres, eq(centres.id, bookings.centreId))
    .innerJoin(pitches, eq(pitches.id, bookings.pitchId));

export type MatchRow = Awaited<ReturnType<typeof selectMatches>>[number];

export const entryOf = (match: MatchRow, userId: string) =>
  match.roster.find((entry) => entry.userId === userId);

function viewerOf(match: MatchRow, user: Me): Match['viewer'] {
  if (match.organiserId === user.id) return 'organiser';
  const status = entryOf(match, user.id)?.status;
  return status === 'joined' ? 'player' : status === 'removed' ? 'removed' : 'visitor';
}

function statusOf(match: MatchRow, now: number): Match['status'] {
  if (match.cancelledAt) return 'cancelled';
  if (match.endAt.getTime() <= now) return 'played';
  return match.occupied < match.capacity ? 'open' : 'full';
}

export function toMatch({ settings, now: clock }: Services, user: Me, row: MatchRow): Match {
  const now = clock().getTime();
  const { startAt, endAt, localDate, localStart, localEnd } = timesOf(row.timezone, row.startAt, row.endAt);
  const viewer = viewerOf(row, user);
  const isMember = viewer === 'organiser' || viewer === 'player';
  return {
    id: row.id,
    bookingId: row.bookingId,
    organiserId: row.organiserId,
    centreId: row.centreId,
    centreName: row.centreName,
    addressText: row.addressText,
    pitchId: row.pitchId,
    pitchName: row.pitchName,
    priceCents: row.priceCents,
    currency: row.currency,
    // Rounded up, so that a full match always covers the pitch.
    pricePerHeadCents: Math.ceil(row.priceCents / row.capacity),
    level: row.level,
    isPublic: row.listed,
    searchPublished: row.listed,
    status: statusOf(row, now),
    hasStarted: row.startAt.getTime() <= now,
    capacity: row.capacity,
    occupied: row.occupied,
    freePlaces: row.capacity - row.occupied,
    players: row.roster.filter(({ status }) => status === 'joined'),
    viewer,
    shareCode: isMember ? row.shareCode : undefined,
    shareUrl: isMember ? `${settings.publicUrl}/m/${row.shareCode}` : undefined,
    startAt,
    endAt,
    localDate,
    localStart,
    localEnd,
  };
}

/** Without its share code, an unlisted match is for its members and the centre's staff alone. */
export function requireAccess(match: MatchRow, user: Me) {
  const status = entryOf(match, user.id)?.status;
  if (match.listed || status === 'joined' || isStaffOf(user, match.centreId)) return;
  throw status === 'removed'
    ? wasRemoved()
    : new Refusal('not_member', 'This match is private. Ask the organiser for its link.');
}

export const wasRemoved = () => new Refusal('not_member', 'The organiser removed you from this match.');

export const isThisMatch = eq(matches.id, sql.placeholder('id'));
const selectMatch = statement('select_match', (db) => selectMatches(db).where(isThisMatch));
const selectUpcoming = statement('select_upcoming_matches', (db) =>
  selectMatches(db)
    .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
    .where(
      and(
        eq(matchPlayers.userId, sql.placeholder('userId')),
        gt(matchPlayers.matchEndAt, sql.placeholder('now')),
        eq(matchPlayers.status, 'joined'),
        isNull(matches.cancelledAt),
      ),
    )
    .orderBy(bookings.startAt, matches.id),
);

export const readMatch = async (db: Db, id: string) => found((await selectMatch(db, { id }))[0], 'match');

export async function showMatch(services: Services, user: Me, id: string) {
  const match = await readMatch(services.database.db, id);
  requireAccess(match, user);
  return toMatch(services, user, match);
}

export async function listUpcomingMatches(services: Services, user: Me) {
  const rows = await selectUpcoming(services.database.db, { userId: user.id, now: services.now() });
  return rows.map((row) => toMatch(services, user, row));
}
