import { and, eq, or } from 'drizzle-orm';
import type { Invite } from '../../src/types/api/invites';
import type { Me } from '../../src/types/api/users';
import { DAILY_LIMITS } from '../../src/types/limits';
import { spendDaily } from '../auth/allowances';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { invites, matches } from '../db/schema';
import { readFriendshipOf } from '../friends/friendships';
import { requireMember } from '../matches/access';
import { endInvites, hintInvites } from '../matches/invitees';
import { lockMatch } from '../matches/locks';
import { joinMatch } from '../matches/membership';
import { aboutMatch, requireNotStarted } from '../matches/places';
import { entryOf, toMatch } from '../matches/view';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { lockAccount, lockWithOther } from '../users/accounts';
import { areApart } from '../users/blocking';
import type { Write } from '../writes/write';

const notFriends = () =>
  new Refusal('not_friends', 'You can invite only your friends. Share the link instead.');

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

  const status = entryOf(match, toUserId)?.status;
  if (status === 'joined')
    throw new Refusal('already_member', `${friend.displayName} is already in this match.`);
  if (status === 'removed' || (await areApart(tx, toUserId, match.organiserId)))
    throw new Refusal('forbidden', `${friend.displayName} cannot be invited to this match.`);

  const parties = { matchId, fromUserId: user.id, toUserId };
  const [earlier] = await tx
    .select()
    .from(invites)
    .where(
      and(eq(invites.matchId, matchId), eq(invites.fromUserId, user.id), eq(invites.toUserId, toUserId)),
    );
  if (earlier && earlier.status !== 'accepted') return earlier;

  await spendDaily(w, `invites by ${user.id}`, DAILY_LIMITS.invites, 'invites');
  const invite = { id: earlier?.id ?? newId(w.now()), ...parties, status: 'sent' } as const;
  await tx
    .insert(invites)
    .values({ ...invite, friendshipId: friendship.id, matchStartAt: match.startAt })
    .onConflictDoUpdate({ target: invites.id, set: { status: 'sent' } });
  await notify(w, [toUserId], { type: 'invite', ...aboutMatch(match), playerId: user.id });
  hintInvites(w, [invite]);
  return invite;
}

const ended = () => new Refusal('not_found', 'This invite has ended. Ask for a new one.');

async function lockReceived(tx: Db, user: Me, id: string) {
  async function read() {
    const [invite] = await tx
      .select()
      .from(invites)
      .where(and(eq(invites.id, id), eq(invites.toUserId, user.id)));
    if (!invite) throw ended();
    return invite;
  }
  await lockAccount(tx, user);
  const match = await lockMatch(tx, (await read()).matchId);
  return { match, invite: await read() };
}

/** A join, with every rule of one. */
export async function acceptInvite(w: Write, user: Me, id: string, guestCount = 0) {
  const { match, invite } = await lockReceived(w.tx, user, id);
  if (entryOf(match, user.id)?.status === 'joined') return toMatch(w, user, match);
  if (invite.status !== 'sent') throw ended();
  requireNotStarted(match, w.now());
  return joinMatch(w, user, match.id, { guestCount });
}

/** The answer is about the match, so it goes to everyone who invited the user to it. */
export async function declineInvite(w: Write, user: Me, id: string) {
  const { match, invite } = await lockReceived(w.tx, user, id);
  if (invite.status === 'accepted') throw ended();
  const declined = await w.tx
    .update(invites)
    .set({ status: 'declined' })
    .where(and(eq(invites.matchId, match.id), eq(invites.toUserId, user.id), eq(invites.status, 'sent')))
    .returning();
  hintInvites(w, declined);
}

/** Ends the invites that `userId` holds, from anyone, to the matches of an organiser. */
export async function endInvitesToMatchesOf(w: Write, userId: string, organiserId: string) {
  const held = await w.tx
    .select({ id: invites.id })
    .from(invites)
    .innerJoin(matches, eq(matches.id, invites.matchId))
    .where(
      and(eq(invites.toUserId, userId), eq(invites.status, 'sent'), eq(matches.organiserId, organiserId)),
    );
  await endInvites(
    w,
    held.map(({ id }) => id),
  );
}

export async function eraseInvites({ tx }: Write, { id }: { id: string }) {
  await tx.delete(invites).where(or(eq(invites.fromUserId, id), eq(invites.toUserId, id)));
}
