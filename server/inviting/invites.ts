import { and, eq, inArray, or } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import type { JoinRequest } from '../../src/types/api/matches';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/rules/limits';
import { spendDaily } from '../auth/allowances';
import { only, placeholder, statement, together, type Db } from '../db/database';
import { newId } from '../db/ids';
import { invites, matches } from '../db/schema';
import { readFriendshipOf } from '../friends/friendships';
import { endInvites, hintInvites, markDeclined, saveInvites } from '../invites/store';
import { requireMember } from '../matches/access';
import { lockMatch } from '../matches/locks';
import { lockJoinable, requireOpenTo, takePlace } from '../matches/membership';
import { isOpenInvite } from '../matches/people';
import { dropWaiters, requireNotStarted } from '../matches/places';
import { presentMatch } from '../matches/present';
import { aboutMatch, entryOf, type MatchRow } from '../matches/view';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { lockMailboxAndAccount, lockWithOther } from '../users/accounts';
import type { Write } from '../writes/write';
import { readInvitable } from './invitable';

const notFriends = () =>
  new Refusal('not_friends', 'You can invite only your friends. Share the link instead.');

type NewInvite = Pick<Invite, 'toUserId'> & { id?: string; friendshipId: string | null };

async function writeInvites(w: Write, { id: fromUserId }: Me, match: MatchRow, wanted: NewInvite[]) {
  const sent = wanted.map(
    ({ id = newId(w.now()), ...invite }) =>
      ({
        id,
        matchId: match.id,
        fromUserId,
        ...invite,
        status: 'sent',
        matchStartAt: match.startAt,
      }) as const,
  );
  if (sent.length === 0) return sent;
  await spendDaily(w, `invites by ${fromUserId}`, DAILY_LIMITS.invites, 'invites', sent.length);
  await together(
    saveInvites(w.tx, sent),
    notify(
      w,
      sent.map(({ toUserId }) => toUserId),
      { type: 'invite', ...aboutMatch(match), playerId: fromUserId },
    ),
  );
  hintInvites(
    w,
    sent.map((invite) => ({ ...invite, organiserId: match.organiserId })),
  );
  return sent;
}

/** Inviting again returns the same invite, so someone who declined is not asked twice. */
export async function sendInvite(w: Write, user: Me, matchId: string, toUserId: string): Promise<Invite> {
  const { tx } = w;
  if (toUserId === user.id) throw notFriends();
  const friend = await lockWithOther(tx, user, toUserId);
  const match = await lockMatch(tx, matchId);
  requireMember(match, user);
  requireNotStarted(match, w.now());
  const friendship = await readFriendshipOf(tx, user.id, toUserId);
  if (friendship?.status !== 'accepted') throw notFriends();

  if (entryOf(match, toUserId)?.status === 'joined')
    throw new Refusal('already_member', `${friend.displayName} is already in this match.`);
  if ((await readInvitable(tx, match.id, [toUserId])).length === 0)
    throw new Refusal('forbidden', `${friend.displayName} cannot be invited to this match.`);

  const [earlier] = await tx
    .select()
    .from(invites)
    .where(
      and(eq(invites.matchId, matchId), eq(invites.fromUserId, user.id), eq(invites.toUserId, toUserId)),
    );
  if (earlier && earlier.status !== 'accepted') return earlier;

  return only(
    await writeInvites(w, user, match, [{ id: earlier?.id, toUserId, friendshipId: friendship.id }]),
  );
}

/** Asks last time's players, friends or not, to a locked match. Nobody is asked who has had to do with it already. */
export async function inviteSquad(w: Write, user: Me, match: MatchRow, squadIds: string[]) {
  const asked = await w.tx.select().from(invites).where(eq(invites.matchId, match.id));
  const newIds = (await readInvitable(w.tx, match.id, squadIds)).filter(
    (userId) => !entryOf(match, userId) && !asked.some(({ toUserId }) => toUserId === userId),
  );
  await writeInvites(
    w,
    user,
    match,
    newIds.map((toUserId) => ({ toUserId, friendshipId: null })),
  );
}

const ended = () => new Refusal('not_found', 'This invite has ended. Ask for a new one.');

const selectReceived = statement<{ id: string; userId: string }>('select_received_invite')((db) =>
  db
    .select({ matchId: invites.matchId, status: invites.status })
    .from(invites)
    .where(and(eq(invites.id, placeholder('id')), eq(invites.toUserId, placeholder('userId')))),
);

/** Reads the user's invite again once `lock` has locked its match. */
async function lockReceived<Locked>(
  tx: Db,
  user: Me,
  id: string,
  lock: (matchId: string) => Promise<Locked>,
) {
  async function read() {
    const [invite] = await selectReceived(tx, { id, userId: user.id });
    if (!invite) throw ended();
    return invite;
  }
  return together(lock((await read()).matchId), read());
}

/** A join, with every rule of one. */
export async function acceptInvite(w: Write, user: Me, id: string, request: JoinRequest) {
  const [joinable, invite] = await lockReceived(w.tx, user, id, (matchId) => lockJoinable(w, user, matchId));
  const { match } = joinable;
  if (entryOf(match, user.id)?.status === 'joined') return presentMatch(w.tx, w, user, match);
  if (invite.status !== 'sent') throw ended();
  requireNotStarted(match, w.now());
  await requireOpenTo(w, user, joinable);
  return presentMatch(w.tx, w, user, await takePlace(w, user, joinable, request));
}

/** The answer is about the match, so it goes to everyone who invited the user to it. */
export async function declineInvite(w: Write, user: Me, id: string) {
  const [[, match], invite] = await lockReceived(w.tx, user, id, (matchId) =>
    together(lockMailboxAndAccount(w.tx, user), lockMatch(w.tx, matchId)),
  );
  if (invite.status === 'accepted') throw ended();
  const declined = await markDeclined(w.tx, { matchId: match.id, userId: user.id });
  hintInvites(
    w,
    declined.map((invite) => ({ ...invite, organiserId: match.organiserId })),
  );
  if (declined.length > 0) await dropWaiters(w, match, [user.id]);
}

/** Ends the invites that `userIds` hold from other players, or from anyone to those players' matches. */
export async function endInvitesOf(w: Write, userIds: string[], otherIds: string[]) {
  const held = await w.tx
    .select({ id: invites.id })
    .from(invites)
    .innerJoin(matches, eq(matches.id, invites.matchId))
    .where(
      and(
        inArray(invites.toUserId, userIds),
        isOpenInvite,
        or(inArray(matches.organiserId, otherIds), inArray(invites.fromUserId, otherIds)),
      ),
    );
  await endInvites(
    w,
    held.map(({ id }) => id),
  );
}
