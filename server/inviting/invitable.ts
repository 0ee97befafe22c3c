// Who can be invited. The reason why someone cannot is never told, since it may be a block or a shared mailbox.
import { and, eq, gt, inArray, isNull, ne, not, sql, type SQLWrapper } from 'drizzle-orm';
import type { Uninvitable } from '../../src/types/api/invites';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement, type Db } from '../db/database';
import { friendships, matches, matchPlayers, users } from '../db/schema';
import { joinedAndEndingAfter } from '../matches/view';
import type { Services } from '../services';
import { apartFrom } from '../users/blocked-players';
import { isRemoved } from '../users/kept-out';

const me = placeholder('userId');

const canPlayWith = (organiserId: SQLWrapper) =>
  sql`(users.deleted_at is null and users.suspended_for is null and users.id not in ${apartFrom(organiserId)})`;

const isInvitable = sql`(${canPlayWith(matches.organiserId)} and not ${isRemoved(sql`users.id`)})`;

/** Those of `userIds` who can be invited to a match. */
export async function readInvitable(db: Db, matchId: string, userIds: string[]) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(matches, eq(matches.id, matchId))
    .where(and(inArray(users.id, userIds), isInvitable));
  return rows.map(({ id }) => id);
}

/** How many of `userIds` the user could invite to a new match. */
export const countInvitable = (db: Db, user: Me, userIds: string[]) =>
  db.$count(users, and(inArray(users.id, userIds), ne(users.id, user.id), canPlayWith(sql`${user.id}`)));

const selectUninvitable = statement<{ userId: string; now: Date }>('select_uninvitable')((db) =>
  db
    .select({ matchId: matches.id, userId: users.id })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .innerJoin(
      friendships,
      and(eq(friendships.status, 'accepted'), sql`(requester_id = ${me} or addressee_id = ${me})`),
    )
    .innerJoin(
      users,
      eq(users.id, sql`case when requester_id = ${me} then addressee_id else requester_id end`),
    )
    .where(
      and(
        joinedAndEndingAfter(me, placeholder('now')),
        gt(matches.startAt, placeholder('now')),
        isNull(matches.cancelledAt),
        not(isInvitable),
      ),
    )
    .orderBy(matches.id, users.id),
);

export const listUninvitable = ({ database, now }: Services, user: Me): Promise<Uninvitable[]> =>
  selectUninvitable(database.db, { userId: user.id, now: now() });
