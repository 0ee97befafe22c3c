// A match's players, waiters and invites, each as one column of a query over `matches` and `bookings`.
import { sql, type SQL } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import type { MatchPlayer } from '../../src/types/api/matches';
import { listOfRows } from '../db/rows';
import { smallPhotoUrl, type matchPlayers } from '../db/schema';
import { shownName } from '../users/names';

/** A player with their guests. */
export type Party = Required<Pick<MatchPlayer, 'userId' | 'guestCount' | 'guestNames'>>;

export type Appearance = Pick<MatchPlayer, 'displayName' | 'level' | 'photoUrl'>;

export type RosterEntry = Party &
  Appearance &
  Pick<typeof matchPlayers.$inferSelect, 'status' | 'tickedCents' | 'frontedCents'> & {
    paidAtCentreCents: number;
  };

/** One that is unanswered, or else one of "same again", which keeps the match open to its receiver. */
type OpenInvite = Pick<Invite, 'id' | 'fromUserId' | 'toUserId' | 'status'> & { isSquad: boolean };

const party = { userId: sql`user_id`, guestCount: sql`guest_count`, guestNames: sql`guest_names` };

// The booker may have paid by name before there was a match.
const paidAtCentreCents = sql`case when bookings.paid_cents = 0 then 0 else (
  select greatest(sum(amount_cents), 0) from ledger_entries entry
  where entry.booking_id = bookings.id and payer_id = player.user_id and coalesce(entry.match_id = matches.id, true)) end`;

export const roster = listOfRows<RosterEntry>(
  {
    ...party,
    displayName: shownName,
    level: sql`users.level`,
    photoUrl: smallPhotoUrl,
    status: sql`player.status`,
    tickedCents: sql`ticked_cents`,
    frontedCents: sql`fronted_cents`,
    paidAtCentreCents,
  },
  sql`from match_players player join users on users.id = player.user_id where player.match_id = matches.id`,
  sql`user_id <> matches.organiser_id, joined_at, user_id`,
);

// Most lists are empty, and the database would set up a sort for each of them, so they come unordered.
export const waiters = listOfRows<Party & { ticket: number }>(
  { ...party, ticket: sql`id` },
  sql`from match_waiters where match_id = matches.id`,
);

export const isOpenInvite = sql`(invites.status = 'sent' or invites.friendship_id is null)`;

export const openInvites = (where: SQL) =>
  listOfRows<OpenInvite>(
    {
      id: sql`id`,
      fromUserId: sql`from_user_id`,
      toUserId: sql`to_user_id`,
      status: sql`invites.status`,
      isSquad: sql`friendship_id is null`,
    },
    sql`from invites where match_id = matches.id and ${isOpenInvite} and ${where}`,
  );
