import type { Me } from '../../src/types/api/users';
import { renotifyWithout } from '../chat/unread';
import { endFriendship, readFriendshipOf } from '../friends/friendships';
import { endInvitesOf } from '../invites/invites';
import { lockFutureMatchesOf } from '../matches/locks';
import { endWaitsOf } from '../matches/waiting';
import { invalidField } from '../refusal';
import { lockWithOther } from '../users/accounts';
import { addBlock } from '../users/blocking';
import type { Write } from '../writes/write';

/** Nobody is told. A place that one already holds in the other's match stays, for the organiser to remove. */
export async function blockPlayer(w: Write, user: Me, otherId: string) {
  if (otherId === user.id) throw invalidField('userId', 'You cannot block yourself.');
  await lockWithOther(w.tx, user, otherId);
  await addBlock(w, user.id, otherId);
  const friendship = await readFriendshipOf(w.tx, user.id, otherId);
  if (friendship) await endFriendship(w, friendship);
  for (const [one, other] of [
    [user.id, otherId],
    [otherId, user.id],
  ] as const) {
    // Any match that the other is in may be passing to them just now.
    await lockFutureMatchesOf(w.tx, other, w.now());
    await endWaitsOf(w, one, other);
    await endInvitesOf(w, one, other);
    await renotifyWithout(w, one, other);
  }
}
