import type { Me } from '../../src/types/api/users';
import { renotifyWithout } from '../chat/unread';
import { endFriendshipsBetween } from '../friends/friendships';
import { endInvitesOf } from '../inviting/invites';
import { lockFutureMatchesOf } from '../matches/locks';
import { endWaitsWith } from '../matches/waiting';
import { invalidField } from '../refusal';
import { lockWithOther, readAccount } from '../users/accounts';
import { addBlock } from '../users/blocked-players';
import { lockAccountsOf } from '../users/mailboxes';
import type { Write } from '../writes/write';

/**
 * Parts all the accounts of two mailboxes. Nobody is told.
 * A place that one already holds in the other's match stays, for the organiser to remove.
 */
export async function blockPlayer(w: Write, user: Me, otherId: string) {
  if (otherId === user.id) throw invalidField('userId', 'You cannot block yourself.');
  const other = await readAccount(w.tx, otherId);
  const [ownIds = [], otherIds = []] = await lockAccountsOf(w.tx, user.email, other.email);
  await lockWithOther(w.tx, user, otherId);
  await addBlock(w, user, other);
  await endFriendshipsBetween(w, ownIds, otherIds);
  // Any match that one of them is in may be passing to them just now.
  await lockFutureMatchesOf(w.tx, [...ownIds, ...otherIds], w.now());
  for (const [some, others] of [
    [ownIds, otherIds],
    [otherIds, ownIds],
  ] as const) {
    await endWaitsWith(w, some, others);
    await endInvitesOf(w, some, others);
    await renotifyWithout(w, some, others);
  }
}
