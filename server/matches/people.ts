// A match's players, waiters and invites, each as one column of a query over `matches`.
import { sql, type SQL } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import type { MatchPlayer } from '../../src/types/api/matches';
import type { Level } from '../../src/types/limits';
import { packed } from '../db/packed';
import { smallPhotoUrl, type matchPlayers } from '../db/schema';
import { shownName } from '../users/names';

/** A player with their guests. */
export type Party = Required<Pick<MatchPlayer, 'userId' | 'guestCount' | 'guestNames'>>;

export type Appearance = Pick<MatchPlayer, 'displayName' | 'level' | 'photoUrl'>;

export type RosterEntry = Party & Appearance & Pick<typeof matchPlayers.$inferSelect, 'status' | 'isPaid'>;

/** One that is unanswered, or else one of "same again", which keeps the match open to its receiver. */
export type OpenInvite = Pick<Invite, 'id' | 'fromUserId' | 'toUserId' | 'status'> & { isSquad: boolean };

// A name is on one line.
const guestNames = sql`case when guest_count > 0 then array_to_string(guest_names, chr(10)) end`;
const toNames = (lines: string) => (lines === '' ? [] : lines.split('\n'));

export const roster = packed(
  {
    userId: sql`user_id`,
    displayName: shownName,
    level: sql`users.level`,
    photoUrl: smallPhotoUrl,
    guestCount: sql`guest_count`,
    guestNames,
    status: sql`player.status`,
    isPaid: sql`nullif(is_paid, false)`,
  },
  sql`from match_players player join users on users.id = player.user_id where player.match_id = matches.id`,
  (row): RosterEntry => ({
    userId: row.userId,
    displayName: row.displayName,
    level: (row.level as Level) || null,
    photoUrl: row.photoUrl || null,
    guestCount: Number(row.guestCount),
    guestNames: toNames(row.guestNames),
    status: row.status as RosterEntry['status'],
    isPaid: row.isPaid !== '',
  }),
  sql`user_id <> matches.organiser_id, joined_at, user_id`,
);

// Most lists are empty, and the database would set up a sort for each of them, so they come unordered.
export const waiters = packed(
  { id: sql`id`, userId: sql`user_id`, guestCount: sql`guest_count`, guestNames },
  sql`from match_waiters where match_id = matches.id`,
  (row) => ({
    ticket: Number(row.id),
    userId: row.userId,
    guestCount: Number(row.guestCount),
    guestNames: toNames(row.guestNames),
  }),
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
