import type { Me } from '../../src/types/api/users';
import { dropEmailOf } from '../customers/departed';
import { hintMatchesOf } from '../matches/hints';
import { hintModeration } from '../moderation/complaints';
import { suspendSubject } from '../moderation/suspend-subject';
import { asCentre } from '../notifications/rations';
import { liftSuspension } from '../users/suspensions';
import type { Write } from '../writes/write';
import { withdrawFromFuture } from './withdraw';

// The other players see it, so it does not say why.
const CANCEL_REASON = 'This booking cannot go ahead.';

export async function suspendAccount(w: Write, admin: Me, userId: string, reason: string) {
  const accounts = await suspendSubject(w, userId, reason);
  const ids = accounts.map(({ id }) => id);
  const byAdmin = { actorId: admin.id, reason: CANCEL_REASON };
  await dropEmailOf(w, await withdrawFromFuture(asCentre(w), accounts, byAdmin));
  await hintMatchesOf(w, ...ids);
}

/** The hints also bring the player back into their threads' groups. */
export async function reinstate(w: Write, suspensionId: string) {
  const accounts = await liftSuspension(w, suspensionId);
  await hintMatchesOf(w, ...accounts.map(({ id }) => id));
  hintModeration(w);
}
