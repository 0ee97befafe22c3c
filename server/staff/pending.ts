import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { pendingStaff } from '../db/schema';
import { ADMINS, sendOnCommit } from '../live/hints';

/** The columns that a new account of this address starts with, if it was added to a centre's staff. Lock its mailbox first. */
export async function claimPendingStaff(tx: Db, email: string) {
  const [claimed] = await tx
    .delete(pendingStaff)
    .where(eq(pendingStaff.email, email))
    .returning({ id: pendingStaff.id, staffCentreId: pendingStaff.centreId });
  if (claimed)
    await sendOnCommit(tx, [{ to: [ADMINS], hints: [{ topic: 'staff', id: claimed.staffCentreId }] }]);
  return claimed;
}
