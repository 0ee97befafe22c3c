// A cancelled booking or match, or one that a player has left, is in none of their lists. Its money is here.
import { and, eq, gt, sql } from 'drizzle-orm';
import type { OwedBack } from '../../src/types/api/owed';
import type { Me } from '../../src/types/api/users';
import { sumOf } from '../../src/types/rules/money';
import { bookersRefundOf, OWED_BACK_DAYS } from '../../src/types/rules/till';
import { selectBookings, type BookingRow } from '../bookings/view';
import { placeholder, statement } from '../db/database';
import { bookings, matches, matchPlayers } from '../db/schema';
import type { Services } from '../services';
import { DAY_MS, timesOf } from '../time';
import { selectMatches, type MatchRow } from './row';
import { accountsOf, organisersBalanceOf, type Account } from './shares';
import { entryOf } from './view';

const selectToRefund = statement<{ userId: string }>('select_own_to_refund')((db) =>
  selectBookings(db).where(and(eq(bookings.userId, placeholder('userId')), sql`${bookings.dueCents} < 0`)),
);

const selectWithMoney = statement<{ userId: string; since: Date }>('select_matches_with_money')((db) =>
  selectMatches(db)
    .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
    .where(
      and(
        eq(matchPlayers.userId, placeholder('userId')),
        gt(matchPlayers.matchEndAt, placeholder('since')),
        sql`(exists (select from match_players other where other.match_id = matches.id and (other.ticked_cents <> 0 or other.fronted_cents > 0))
          or exists (select from ledger_entries where booking_id = matches.booking_id and payer_id is not null))`,
      ),
    ),
);

const itemOf = (about: BookingRow | MatchRow, kind: OwedBack['kind'], amountCents: number): OwedBack => ({
  ...timesOf(about.timezone, about.startAt, about.endAt),
  id: `${kind}.${about.id}`,
  kind,
  amountCents,
  currency: about.currency,
  centreId: about.centreId,
  centreName: about.centreName,
  organiserName: null,
  bookingId: null,
  matchId: null,
});

function itemsOfMatch(match: MatchRow, user: Me): OwedBack[] {
  const accounts = accountsOf(match);
  const own = accounts.find(({ userId }) => userId === user.id);
  if (!own) return [];
  const organiserName = entryOf(match, match.organiserId)?.displayName ?? null;
  // Someone who has no share owes only what they got back twice: from the organiser, and then from the centre.
  const debtOf = ({ status, dueCents }: Account) =>
    match.cancelledBy || status !== 'joined' ? Math.max(0, dueCents) : 0;
  const betweenPlayers =
    match.organiserId === user.id
      ? [
          itemOf(match, 'to_players', organisersBalanceOf(match, accounts).toGiveBackCents),
          itemOf(match, 'from_players', sumOf(accounts, debtOf) - debtOf(own)),
        ]
      : [itemOf(match, 'from_organiser', -own.dueCents), itemOf(match, 'to_organiser', debtOf(own))].map(
          (item) => ({ ...item, organiserName }),
        );
  return [
    // The booker has it with their booking.
    itemOf(match, 'from_centre', match.bookerId === user.id ? 0 : own.fromCentreCents),
    ...betweenPlayers,
  ].map((item) => ({ ...item, matchId: own.status === 'joined' ? match.id : null }));
}

export async function listOwedBack({ database: { db }, now }: Services, user: Me): Promise<OwedBack[]> {
  const since = new Date(now().getTime() - OWED_BACK_DAYS * DAY_MS);
  const [toRefund, withMoney] = await Promise.all([
    selectToRefund(db, { userId: user.id }),
    selectWithMoney(db, { userId: user.id, since }),
  ]);
  return [
    ...toRefund.map((row) => ({
      ...itemOf(row, 'from_centre', bookersRefundOf(row.dueCents, row.toPlayersCents)),
      bookingId: row.id,
    })),
    ...withMoney.flatMap((match) => itemsOfMatch(match, user)),
  ]
    .filter(({ amountCents }) => amountCents > 0)
    .sort((a, b) => a.startAt.localeCompare(b.startAt) || a.id.localeCompare(b.id));
}
