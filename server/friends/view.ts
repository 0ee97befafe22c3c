import { and, desc, eq, isNull, max, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Friendship, Profile } from '../../src/types/api/friends';
import type { Me } from '../../src/types/api/users';
import { QUIET_DAYS_AFTER_DECLINE } from '../../src/types/rules/limits';
import { placeholder, statement } from '../db/database';
import { friendships, largePhotoUrl, matches, matchPlayers, users } from '../db/schema';
import { found } from '../refusal';
import type { Services } from '../services';
import { DAY_MS } from '../time';
import { apartFrom } from '../users/blocked-players';
import { playerColumns } from '../users/names';

export type FriendshipRow = typeof friendships.$inferSelect;

const RECENT_DAYS = 60;
const SUGGESTIONS = 20;
const me = placeholder('userId');

/** A request that was declined before this may be sent again. */
export const quietSince = (now: Date) => new Date(now.getTime() - QUIET_DAYS_AFTER_DECLINE * DAY_MS);

export const isPair = (one: SQLWrapper, other: SQLWrapper) =>
  sql`least(requester_id, addressee_id) = least(${one}, ${other}) and greatest(requester_id, addressee_id) = greatest(${one}, ${other})`;

// To its sender a declined request looks unanswered, until it may be sent again.
const isSeenByMe = sql`(friendships.status in ('pending', 'accepted')
  or (friendships.status = 'declined' and requester_id = ${me} and changed_at > ${placeholder('quietSince')}))`;

export const toFriendship = (
  { id, requesterId, addresseeId, status }: Omit<FriendshipRow, 'changedAt'>,
  player: Friendship['player'],
): Friendship => ({
  id,
  requesterId,
  addresseeId,
  status: status === 'accepted' ? status : 'pending',
  player,
});

const friendshipColumns = {
  id: friendships.id,
  requesterId: friendships.requesterId,
  addresseeId: friendships.addresseeId,
  status: friendships.status,
};

const selectFriendships = statement<ReturnType<typeof valuesFor>>('select_friendships')((db) =>
  db
    .select({ ...friendshipColumns, player: playerColumns })
    .from(friendships)
    .innerJoin(
      users,
      eq(users.id, sql`case when requester_id = ${me} then addressee_id else requester_id end`),
    )
    .where(and(sql`(requester_id = ${me} or addressee_id = ${me})`, isSeenByMe)),
);

const selectProfile = statement<ReturnType<typeof valuesFor> & { id: string }>('select_profile')((db) =>
  db
    .select({
      ...playerColumns,
      photoUrl: largePhotoUrl,
      matchesPlayed: sql<number>`(select count(*)::int from match_players join matches on matches.id = match_id
        where user_id = users.id and match_end_at <= ${placeholder('now')} and match_players.status = 'joined' and cancelled_at is null)`,
      row: friendshipColumns,
    })
    .from(users)
    .leftJoin(friendships, and(isPair(users.id, me), isSeenByMe))
    .where(
      and(eq(users.id, placeholder('id')), isNull(users.deletedAt), sql`${users.id} not in ${apartFrom(me)}`),
    ),
);

const selectTeammates = statement<ReturnType<typeof valuesFor> & { since: Date }>('select_teammates')((
  db,
) => {
  const own = alias(matchPlayers, 'own');
  return db
    .select(playerColumns)
    .from(own)
    .innerJoin(matches, eq(matches.id, own.matchId))
    .innerJoin(matchPlayers, eq(matchPlayers.matchId, own.matchId))
    .innerJoin(users, eq(users.id, matchPlayers.userId))
    .where(
      sql`own.user_id = ${me} and own.match_end_at > ${placeholder('since')} and own.status = 'joined'
        and matches.cancelled_at is null and match_players.status = 'joined'
        and users.id <> ${me} and users.deleted_at is null and users.id not in ${apartFrom(me)}
        and not exists (select from friendships where ${isPair(users.id, me)} and ${isSeenByMe})`,
    )
    .groupBy(users.id)
    .orderBy(desc(max(own.matchEndAt)), users.id)
    .limit(SUGGESTIONS);
});

const valuesFor = (user: Me, now: Date) => ({ userId: user.id, now, quietSince: quietSince(now) });
const collator = new Intl.Collator('en');

export async function listFriendships({ database, now }: Services, user: Me) {
  const rows = await selectFriendships(database.db, valuesFor(user, now()));
  return rows
    .map((row) => toFriendship(row, row.player))
    .sort((a, b) => collator.compare(a.player.displayName, b.player.displayName) || (a.id < b.id ? -1 : 1));
}

function standingOf(row: Omit<FriendshipRow, 'changedAt'> | null, user: Me): Profile['friendship'] {
  if (!row) return 'none';
  if (row.status === 'accepted') return 'friends';
  return row.requesterId === user.id ? 'sent' : 'received';
}

/** A blocked player's profile is as absent as a deleted one's. */
export async function showProfile({ database, now }: Services, user: Me, id: string): Promise<Profile> {
  const { row, ...player } = found(
    (await selectProfile(database.db, { id, ...valuesFor(user, now()) }))[0],
    'player',
  );
  return {
    ...player,
    friendship: id === user.id ? 'self' : standingOf(row, user),
    friendshipId: row?.id ?? null,
  };
}

/** People from the user's recent and coming matches, with whom there is no friendship or request yet. */
export const listTeammates = ({ database, now }: Services, user: Me) =>
  selectTeammates(database.db, {
    ...valuesFor(user, now()),
    since: new Date(now().getTime() - RECENT_DAYS * DAY_MS),
  });
