import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { eraseStaffText } from '../bookings/erase';
import type { Db } from '../db/database';
import { bookings, customers } from '../db/schema';
import { found } from '../refusal';
import { hintDesk } from '../schedule/hints';
import { removeTerms } from '../users/search-terms';
import type { Write } from '../writes/write';

/** The strongest lock, so that it waits for whoever is booking for one of them. */
export const lockCustomers = (tx: Db, which: SQL) =>
  tx.select().from(customers).where(which).orderBy(customers.id).for('update');

/** Their bookings and entries stay, for the diary and the takings. */
export async function eraseCustomers(w: Write, which: SQL) {
  const erased = await lockCustomers(w.tx, which);
  if (erased.length === 0) return;
  const ids = erased.map(({ id }) => id);
  await w.tx
    .update(customers)
    .set({ name: null, phone: null, email: null, isToErase: false })
    .where(inArray(customers.id, ids));
  await removeTerms(w.tx, ids);
  await eraseStaffText(w, inArray(bookings.customerId, ids));
  for (const centreId of new Set(erased.map(({ centreId }) => centreId))) hintDesk(w, centreId);
}

/** Erases every way that this centre's desk has typed the person. */
export async function eraseCustomer(w: Write, staff: Me, id: string) {
  const { centreId, personId } = found(
    (await w.tx.select().from(customers).where(eq(customers.id, id)))[0],
    'customer',
  );
  requireStaffOf(staff, centreId);
  await eraseCustomers(w, eq(customers.personId, personId));
}
