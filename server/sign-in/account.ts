import { claimDeskBookings } from '../customers/claim-bookings';
import type { Db } from '../db/database';
import { claimPendingStaff } from '../staff/pending';
import { findOrAddAccount } from '../users/accounts';
import { lockMailbox } from '../users/mailboxes';

/** Returns the account's Firebase uid. Firebase is given that and never the email. */
export async function findOrCreateAccount(tx: Db, email: string, now: Date) {
  await lockMailbox(tx, email);
  const account = await findOrAddAccount(tx, email, now, await claimPendingStaff(tx, email));
  await claimDeskBookings(tx, account.id, email);
  return account.authId;
}
