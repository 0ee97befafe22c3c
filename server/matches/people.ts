// A match's players, waiters and invites, each as one column of a query over `matches`.
import { sql, type SQL } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import type { MatchPlayer } from '../../src/types/api/matches';
import type { Level } from '../../src/types/limits';
import { packed } from '../db/packed';
import { smallPhotoUrl, type matchPlayers } from '../db/schema';
import { shownName } from '../users/names';

/** A player with their guests. */
export type Party = Required<Omit<MatchPlayer, 'shareCents' | 'isPaid'>>;

export type RosterEntry = Party & Pick<typeof matchPlayers.$inferSelect, 'status' | 'isPaid'>;

/** One that is unanswered, or else one of "same again", which keeps the match open to its receiver. */
export type OpenInvite = Pick<Invite, 'id' | 'fromUserId' | 'toUserId' | 'status'> & { isSquad: boolean };

const partyCells = {
  userId: sql`user_id`,
  displayName: shownName,
  level: sql`users.level`,
  photoUrl: smallPhotoUrl,
  guestCount: sql`guest_count`,
  // A name is on one line.
  guestNames: sql`array_to_string(guest_names, chr(10))`,
};

const toParty = (row: Record<keyof typeof partyCells, string>): Party => ({
  userId: row.userId,
  displayName: row.displayName,
  level: (row.level as Level) || null,
  photoUrl: row.photoUrl || null,
  guestCount: Number(row.guestCount),
  guestNames: row.guestNames ? row.guestNames.split('\n') : [],
});

export const roster = packed(
  { ...partyCells, status: sql`player.status`, isPaid: sql`is_paid` },
  sql`from match_players player join users on users.id = player.user_id where player.match_id = matches.id`,
  (row): RosterEntry =>
    Object.assign(toParty(row), {
      status: row.status as RosterEntry['status'],
      isPaid: row.isPaid === 'true',
    }),
  sql`user_id <> matches.organiser_id, joined_at, user_id`,
);

export const waiters = packed(
  partyCells,
  sql`from match_waiters waiter join users on users.id = waiter.user_id where waiter.match_id = matches.id`,
  toParty,
  sql`waiter.id`,
);

export const isOpenInvite = sql`(invites.status = 'sent' or invites.friendship_id is null)`;

export const openInvites = (where: SQL) =>
  packed(
    {
      id: sql`id`,
      fromUserId: sql`from_user_id`,
      toUserId: sql`to_user_id`,
      status: sql`invites.status`,
      isSquad: sql`friendship_id is null`,
    },
    sql`from invites where match_id = matches.id and ${isOpenInvite} and ${where}`,
    (row): OpenInvite => ({
      ...row,
      status: row.status as Invite['status'],
      isSquad: row.isSquad === 'true',
    }),
  );
