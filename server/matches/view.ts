import { and, eq, gt, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Match, MatchPlayer } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { PLACES_BY_FORMAT, THREAD_DAYS_AFTER_MATCH } from '../../src/types/rules/limits';
import { WAITING_CUTOFF_HOURS } from '../../src/types/rules/matches';
import { isStaffOf } from '../auth/roles';
import { placeholder, statement, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings, matches, matchPlayers } from '../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { DAY_MS, HOUR_MS, timesOf } from '../time';
import type { Party } from './people';
import { isRemovedFrom } from './removed';
import { selectMatches, type MatchRow } from './row';
import { accountsOf, headOf, organisersBalanceOf } from './shares';

export type { MatchRow };

export const placesOf = ({ guestCount }: Pick<Party, 'guestCount'>) => 1 + guestCount;

export const freePlacesOf = ({ capacity, occupied }: MatchRow) => capacity - occupied;

export const aboutMatch = ({ id, bookingId }: MatchRow) => ({ bookingId, matchId: id });

export const entryOf = (match: MatchRow, userId: string) =>
  match.roster.find((entry) => entry.userId === userId);

export const isAhead = (match: MatchRow, now: number) => !match.cancelledBy && match.startAt.getTime() > now;

/** An invite is open until its match starts or is cancelled. */
const inviteOf = (match: MatchRow, userId: string, now: number) =>
  isAhead(match, now)
    ? match.invites.find(({ toUserId, status }) => toUserId === userId && status === 'sent')
    : undefined;

export const memberIdsOf = ({ roster }: Pick<MatchRow, 'roster'>) =>
  roster.filter(({ status }) => status === 'joined').map(({ userId }) => userId);

/** The waiting list in its order. */
export const queueOf = ({ waiters }: MatchRow) => [...waiters].sort((a, b) => a.ticket - b.ticket);

export const waiterOf = (match: MatchRow, userId: string) =>
  match.waiters.find((party) => party.userId === userId);

export const waiterIdsOf = ({ waiters }: Pick<MatchRow, 'waiters'>) => waiters.map(({ userId }) => userId);

/** Whoever must hear that the match is off or has moved. The booker may have handed it over and left. */
export const concernedIdsOf = (match: Pick<MatchRow, 'roster' | 'waiters' | 'bookerId'>) => [
  ...new Set([...memberIdsOf(match), ...waiterIdsOf(match), ...(match.bookerId ? [match.bookerId] : [])]),
];

/** Those with an unanswered invite who would not hear of the match otherwise. After kick-off there are none. */
export function inviteeIdsOf(match: MatchRow, now: Date) {
  if (match.startAt <= now) return [];
  const concernedIds = concernedIdsOf(match);
  const invited = match.invites.filter(({ status }) => status === 'sent').map(({ toUserId }) => toUserId);
  return [...new Set(invited)].filter((userId) => !concernedIds.includes(userId));
}

export const fillsUnasked = (match: MatchRow, now: number) =>
  !match.cancelledBy && now <= match.startAt.getTime() - WAITING_CUTOFF_HOURS * HOUR_MS;

/** When the match's chat closes. */
export const closingOf = ({ endAt }: { endAt: Date }) =>
  new Date(endAt.getTime() + THREAD_DAYS_AFTER_MATCH * DAY_MS);

function viewerOf(match: MatchRow, user: Me): Match['viewer'] {
  if (match.organiserId === user.id) return 'organiser';
  const status = entryOf(match, user.id)?.status;
  return status === 'joined' ? 'player' : isRemovedFrom(match, user) ? 'removed' : 'visitor';
}

function statusOf(match: MatchRow, now: number): Match['status'] {
  if (match.cancelledBy) return 'cancelled';
  if (match.endAt.getTime() <= now) return 'played';
  return match.occupied < match.capacity ? 'open' : 'full';
}

export function toMatch(
  { settings, now: clock }: Pick<Services, 'settings' | 'now'>,
  user: Me,
  row: MatchRow,
  nextMatchId?: string,
): Match {
  const now = clock().getTime();
  const viewer = viewerOf(row, user);
  const isMember = viewer === 'organiser' || viewer === 'player';
  // Staff write it freely, so it may name the booker.
  const seesReason = row.cancelledBy === 'centre' && (isMember || isStaffOf(user, row.centreId));
  const accounts = isMember ? accountsOf(row) : [];
  const balance = viewer === 'organiser' ? organisersBalanceOf(row, accounts) : undefined;
  const players = row.roster
    .filter(({ status }) => status === 'joined')
    .map((entry): MatchPlayer => {
      const seesShare = viewer === 'organiser' || entry.userId === user.id;
      const account = seesShare ? accounts.find(({ userId }) => userId === entry.userId) : undefined;
      return {
        userId: entry.userId,
        displayName: entry.displayName,
        level: entry.level,
        photoUrl: entry.photoUrl,
        guestCount: entry.guestCount,
        guestNames: isMember ? entry.guestNames : undefined,
        shareCents: account?.shareCents,
        isPaid: account?.isPaid,
        paidCents: account?.paidCents,
        tickedCents: account?.tickedCents,
        dueCents: account?.dueCents,
        fromCentreCents: account?.fromCentreCents,
      };
    });
  const pitchCapacity = PLACES_BY_FORMAT[row.pitchFormat];
  const isListOpen = isAhead(row, now);
  const waiter = isListOpen ? waiterOf(row, user.id) : undefined;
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
    pricePerHeadCents: headOf(row.priceCents, row.capacity, row.currency),
    pricePerHeadNowCents: headOf(row.priceCents, row.occupied, row.currency),
    shareCents: players.find(({ userId }) => userId === user.id)?.shareCents,
    bookingPaidCents: isMember ? row.bookingPaidCents : undefined,
    bookingDueCents: isMember ? row.bookingDueCents : undefined,
    toComeCents: balance?.toComeCents,
    toGiveBackCents: balance?.toGiveBackCents,
    heldCents: balance?.heldCents,
    outlayCents: balance?.outlayCents,
    leavers: balance?.leavers,
    level: row.level,
    isPublic: row.listed,
    searchPublished: row.listed,
    status: statusOf(row, now),
    cancelledBy: row.cancelledBy ?? undefined,
    cancelReason: seesReason ? (row.cancelReason ?? undefined) : undefined,
    hasStarted: row.startAt.getTime() <= now,
    capacity: row.capacity,
    pitchCapacity: row.occupied > pitchCapacity ? pitchCapacity : undefined,
    occupied: row.occupied,
    freePlaces: freePlacesOf(row),
    players,
    viewer,
    inviteId: inviteOf(row, user.id, now)?.id,
    shareCode: isMember ? row.shareCode : undefined,
    shareUrl: isMember ? `${settings.publicUrl}/m/${row.shareCode}` : undefined,
    isOwnBooking: row.bookerId === user.id,
    bookerId: isMember ? (row.bookerId ?? undefined) : undefined,
    waitingCount: isListOpen ? row.waiters.length : 0,
    waitingPosition: waiter ? queueOf(row).indexOf(waiter) + 1 : null,
    waitingParty: waiter && { guestCount: waiter.guestCount, guestNames: waiter.guestNames },
    fillsFromWaitingList: fillsUnasked(row, now),
    nextMatchId,
    ...timesOf(row.timezone, row.startAt, row.endAt),
  };
}

/** The rows of `match_players` where a user is in a match that ends after an instant. */
export const joinedAndEndingAfter = (userId: string | SQLWrapper, instant: Date | SQLWrapper) =>
  and(
    eq(matchPlayers.userId, userId),
    gt(matchPlayers.matchEndAt, instant),
    eq(matchPlayers.status, 'joined'),
  );

export const isThisMatch = eq(matches.id, placeholder('id'));
const selectMatch = statement<{ id: string }>('select_match')((db) => selectMatches(db).where(isThisMatch));
const selectJoined = <Values>(name: string, userId: SQLWrapper, more?: SQL) =>
  statement<Values & { after: Date }>(name)((db) =>
    selectMatches(db)
      .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
      .where(and(joinedAndEndingAfter(userId, placeholder('after')), more))
      .orderBy(bookings.startAt, matches.id),
  );
const selectUpcoming = selectJoined<{ userId: string }>(
  'select_upcoming_matches',
  placeholder('userId'),
  isNull(matches.cancelledAt),
);
const selectRecent = selectJoined<{ userIds: string[] }>(
  'select_recent_matches',
  anyOf(placeholder('userIds')),
);

export const readMatch = async (db: Db, id: string) => found((await selectMatch(db, { id }))[0], 'match');

export const isOneOfTheseMatches = eq(matches.id, anyOf(placeholder('ids')));
const selectSome = statement<{ ids: string[] }>('select_matches')((db) =>
  selectMatches(db).where(isOneOfTheseMatches).orderBy(matches.startAt, matches.id),
);

/** Soonest first. */
export const readMatches = async (db: Db, ids: string[]) => (ids.length > 0 ? selectSome(db, { ids }) : []);

const selectOfBookings = statement<{ ids: string[] }>('select_matches_of_bookings')((db) =>
  selectMatches(db).where(
    and(sql`${matches.bookingId} = any(${placeholder('ids')}::text[])`, isNull(matches.cancelledAt)),
  ),
);

/** The live matches of those of these bookings that have one. */
export async function readMatchesOf(db: Db, some: { id: string; matchId: string | null }[]) {
  const ids = some.filter(({ matchId }) => matchId).map(({ id }) => id);
  return ids.length > 0 ? selectOfBookings(db, { ids }) : [];
}

export const readUpcomingMatches = (db: Db, userId: string, now: Date) =>
  selectUpcoming(db, { userId, after: now });

/** Those that are still talked about: coming ones and those of the last week, cancelled or not. */
export const readRecentMatches = (db: Db, userIds: string[], now: Date) =>
  selectRecent(db, { userIds, after: new Date(now.getTime() - THREAD_DAYS_AFTER_MATCH * DAY_MS) });
