import type { Me } from '../../src/types/api/users';
import { isAdminAddress } from '../auth/callers';
import { dropEmailOf } from '../desk/departed';
import { hintMatchesOf } from '../matches/hints';
import { closeReportsAbout, hintModeration } from '../moderation/reports';
import { Refusal } from '../refusal';
import { readAccount } from '../users/accounts';
import { liftSuspension, suspendMailbox } from '../users/suspensions';
import type { Write } from '../writes/write';
import { withdrawFromFuture } from './withdraw';

// The other players see it, so it does not say why.
const CANCEL_REASON = 'This booking cannot go ahead.';

export async function suspendAccount(w: Write, admin: Me, userId: string, reason: string) {
  const accounts = await suspendMailbox(w, await readAccount(w.tx, userId), reason);
  if (accounts.some(({ email }) => isAdminAddress(email, w.settings)))
    throw new Refusal('forbidden', 'This address reaches an admin’s mailbox, so it cannot be suspended.');
  for (const account of accounts) {
    const keptCustomers = await withdrawFromFuture(w, account, { actorId: admin.id, reason: CANCEL_REASON });
    await dropEmailOf(w, keptCustomers);
    await hintMatchesOf(w, account.id);
  }
  await closeReportsAbout(
    w,
    accounts.map(({ id }) => id),
  );
}

/** The hints also bring the player back into their threads' groups. */
export async function reinstate(w: Write, suspensionId: string) {
  for (const { id } of await liftSuspension(w, suspensionId)) await hintMatchesOf(w, id);
  hintModeration(w);
}
