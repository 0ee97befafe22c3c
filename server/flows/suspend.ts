import { isAdminAddress } from '../auth/callers';
import { closeReportsAbout } from '../moderation/reports';
import { Refusal } from '../refusal';
import { readAccount } from '../users/accounts';
import { suspendMailbox } from '../users/suspensions';
import type { Write } from '../writes/write';
import { withdrawFromFuture } from './withdraw';

export async function suspendAccount(w: Write, userId: string, reason: string) {
  const accounts = await suspendMailbox(w, await readAccount(w.tx, userId), reason);
  if (accounts.some(({ email }) => isAdminAddress(email, w.settings)))
    throw new Refusal('forbidden', 'This address reaches an admin’s mailbox, so it cannot be suspended.');
  for (const { id } of accounts) await withdrawFromFuture(w, id);
  await closeReportsAbout(
    w,
    accounts.map(({ id }) => id),
  );
}
