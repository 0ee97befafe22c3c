import { eq, sql } from 'drizzle-orm';
import type { Erasure } from '../../src/types/api/customers';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { eraseStaffText } from '../bookings/erase';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { anyOf } from '../db/rows';
import { customers, erasures } from '../db/schema';
import { idsOf } from '../lists';
import { toStaffOf } from '../live/hints';
import { found, notFound } from '../refusal';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';
import { NO_DETAILS, type CustomerRow } from './details';
import { logErasure } from './erasure-log';
import { lockReached, readReached, saveCustomers } from './rows';

/** Erases locked customers. Their bookings and entries stay, for the diary and the takings. */
export async function eraseCustomers(w: Write, locked: CustomerRow[]) {
  const { tx } = w;
  const erased = locked.filter(({ name }) => name !== null);
  if (erased.length === 0) return;
  const ids = idsOf(erased);
  await saveCustomers(
    tx,
    erased.map((row) => ({ ...row, ...NO_DETAILS, isToErase: false })),
  );
  await eraseStaffText(w, ids);

  // A backup from before a merge holds the person under each of their ids.
  const mergedIn = await tx
    .select({ id: customers.id })
    .from(customers)
    .where(eq(sql`merged_into_id`, anyOf(ids)));
  w.enqueue(logErasure, { erasedCustomerIds: [...ids, ...idsOf(mergedIn)] });

  const centreIds = [...new Set(erased.map(({ centreId }) => centreId))].sort();
  const revision = newId(w.now());
  await tx
    .insert(erasures)
    .values(centreIds.map((centreId) => ({ centreId, revision })))
    .onConflictDoUpdate({ target: erasures.centreId, set: { revision } });
  for (const centreId of centreIds) {
    hintDesk(w, centreId);
    w.hint(toStaffOf(centreId), { topic: 'erasures' });
  }
}

export async function eraseCustomer(w: Write, staff: Me, id: string, namesakeIds: string[] = []) {
  const { centreId } = found(await readReached(w.tx, id), 'customer');
  requireStaffOf(staff, centreId);
  const locked = await lockReached(w.tx, [id, ...namesakeIds]);
  if (locked.some((one) => one.centreId !== centreId)) throw notFound('customer');
  await eraseCustomers(w, locked);
}

export const listErasures = (db: Db, { role, staffCentreId }: Me): Promise<Erasure[]> =>
  db
    .select()
    .from(erasures)
    .where(role === 'admin' ? undefined : eq(erasures.centreId, staffCentreId ?? ''))
    .orderBy(erasures.centreId);
