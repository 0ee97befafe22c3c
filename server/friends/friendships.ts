// Every change here holds both accounts' locks, so two people who act at once take turns.
import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/rules/limits';
import { spendDaily } from '../auth/allowances';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { friendships } from '../db/schema';
import { toUser } from '../live/hints';
import { notify, retract, retractAll } from '../notifications/notify';
import { invalidField, notFound, Refusal } from '../refusal';
import { lockWithOther } from '../users/accounts';
import { areApart } from '../users/blocked-players';
import type { Write } from '../writes/write';
import { isPair, quietSince, toFriendship, type FriendshipRow } from './view';

export async function readFriendshipOf(tx: Db, userId: string, otherId: string) {
  const [row] = await tx
    .select()
    .from(friendships)
    .where(isPair(sql`${userId}::text`, sql`${otherId}::text`));
  return row;
}

const otherOf = (row: FriendshipRow, userId: string) =>
  row.requesterId === userId ? row.addresseeId : row.requesterId;

async function save(w: Write, row: FriendshipRow, toldIds = [row.requesterId, row.addresseeId]) {
  await w.tx.insert(friendships).values(row).onConflictDoUpdate({ target: friendships.id, set: row });
  w.hint(toldIds.map(toUser), { topic: 'friends' });
  return row;
}

async function accept(w: Write, row: FriendshipRow) {
  await retract(w, row.addresseeId, { type: 'friend_request', playerId: row.requesterId });
  await notify(w, [row.requesterId], { type: 'friend_accepted', playerId: row.addresseeId });
  return save(w, { ...row, status: 'accepted', changedAt: w.now() });
}

/** Its sender is not told, and gets no hint either. */
async function decline(w: Write, row: FriendshipRow) {
  await retract(w, row.addresseeId, { type: 'friend_request', playerId: row.requesterId });
  await save(w, { ...row, status: 'declined', changedAt: w.now() }, [row.addresseeId]);
}

async function ask(w: Write, userId: string, otherId: string) {
  const row = await readFriendshipOf(w.tx, userId, otherId);
  if (row?.status === 'pending' && row.addresseeId === userId) return accept(w, row);
  if (row?.status === 'pending' || row?.status === 'accepted') return row;
  if (row?.requesterId === userId && row.changedAt > quietSince(w.now()))
    return save(w, { ...row, status: 'declined' }, [userId]);

  await spendDaily(w, `friend requests by ${userId}`, DAILY_LIMITS.friendRequests, 'friend requests');
  await notify(w, [otherId], { type: 'friend_request', playerId: userId });
  const id = row?.id ?? newId(w.now());
  return save(w, { id, requesterId: userId, addresseeId: otherId, status: 'pending', changedAt: w.now() });
}

/** Asking someone who has already asked accepts their request. */
export async function requestFriendship(w: Write, user: Pick<Me, 'id'>, otherId: string) {
  if (otherId === user.id) throw invalidField('userId', 'You cannot be your own friend.');
  const other = await lockWithOther(w.tx, user, otherId);
  if (await areApart(w.tx, user.id, otherId)) throw notFound('player');
  return toFriendship(await ask(w, user.id, otherId), other);
}

/** Reads it again under the locks. Undefined if it is gone. */
async function lockFriendship(tx: Db, user: Me, id: string) {
  const read = async () => (await tx.select().from(friendships).where(eq(friendships.id, id)))[0];
  const unlocked = await read();
  if (!unlocked) return undefined;
  if (unlocked.requesterId !== user.id && unlocked.addresseeId !== user.id) throw notFound('friend request');
  const other = await lockWithOther(tx, user, otherOf(unlocked, user.id));
  const row = await read();
  return row && { row, other };
}

const withdrawn = () => new Refusal('not_found', 'This friend request is no longer open.');

async function lockReceived(tx: Db, user: Me, id: string) {
  const locked = await lockFriendship(tx, user, id);
  if (!locked) throw withdrawn();
  if (locked.row.addresseeId !== user.id)
    throw new Refusal('forbidden', 'Only whoever was asked can answer.');
  return locked;
}

export async function acceptFriendship(w: Write, user: Me, id: string) {
  const { row, other } = await lockReceived(w.tx, user, id);
  if (row.status === 'declined' || row.status === 'dropped') throw withdrawn();
  return toFriendship(row.status === 'pending' ? await accept(w, row) : row, other);
}

export async function declineFriendship(w: Write, user: Me, id: string) {
  const { row } = await lockReceived(w.tx, user, id);
  if (row.status === 'accepted') throw withdrawn();
  if (row.status === 'pending') await decline(w, row);
}

/** Ends the friendships and requests of locked pairs, and with them their invites. A decline is remembered. */
async function endFriendships(w: Write, which: SQL | undefined) {
  const dropped = await w.tx
    .update(friendships)
    .set({ status: 'dropped' })
    .where(and(which, eq(friendships.status, 'declined')))
    .returning();
  w.hint(
    dropped.map(({ requesterId }) => toUser(requesterId)),
    { topic: 'friends' },
  );
  const ended = await w.tx
    .delete(friendships)
    .where(and(which, ne(friendships.status, 'dropped')))
    .returning();
  const unread = ended.flatMap(({ requesterId, addresseeId }) => [
    { userId: addresseeId, type: 'friend_request', playerId: requesterId } as const,
    { userId: addresseeId, type: 'invite', playerId: requesterId } as const,
    { userId: requesterId, type: 'invite', playerId: addresseeId } as const,
  ]);
  await retractAll(w, unread);
  w.hint(
    ended.flatMap(({ requesterId, addresseeId }) => [requesterId, addresseeId]).map(toUser),
    { topic: 'friends' },
    { topic: 'invites' },
    { topic: 'match' },
  );
}

const fromTo = (fromIds: string[], toIds: string[]) =>
  and(inArray(friendships.requesterId, fromIds), inArray(friendships.addresseeId, toIds));

export const endFriendshipsBetween = (w: Write, userIds: string[], otherIds: string[]) =>
  endFriendships(w, or(fromTo(userIds, otherIds), fromTo(otherIds, userIds)));

export async function removeFriendship(w: Write, user: Me, id: string) {
  const { row } = (await lockFriendship(w.tx, user, id)) ?? {};
  if (!row) return;
  if (row.status === 'accepted' || row.requesterId === user.id)
    await endFriendships(w, eq(friendships.id, id));
  else if (row.status === 'pending') await decline(w, row);
}

const involves = (userId: string) =>
  or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId));

/** For a change to how a player appears in their friends' lists, invites and notifications. */
export async function hintFriendsOf({ tx, hint }: Write, userId: string) {
  const rows = await tx.select().from(friendships).where(involves(userId));
  hint(
    rows.map((row) => toUser(otherOf(row, userId))),
    { topic: 'friends' },
    { topic: 'invites' },
    { topic: 'notifications' },
  );
}

export async function eraseFriendships({ tx }: Write, user: { id: string }) {
  await tx.delete(friendships).where(involves(user.id));
}
