import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { readCentre } from '../centres/centres';
import { countryOf } from '../centres/country';
import { series } from '../db/schema';
import { idsOf } from '../lists';
import { found, invalidField } from '../refusal';
import { hintDesk } from '../schedule/hints';
import type { Write } from '../writes/write';
import { haveTwoEmails, merged } from './details';
import { lockAddressee } from './find-or-add';
import { readCustomerRecord } from './record';
import { followAccount, lockBookingsOf, lockReached, readReached, saveMerged } from './rows';
import { tellOfBooked } from './tell';

async function merge(w: Write, staff: Me, id: string, otherId: string): Promise<void> {
  const { tx } = w;
  const kept = found(await readReached(tx, id), 'customer');
  requireStaffOf(staff, kept.centreId);
  const other = await readReached(tx, otherId);
  if (other?.centreId !== kept.centreId || !other.name || !kept.name)
    throw invalidField('otherId', 'One of these customers is no longer known here.');
  if (other.id === kept.id) return;
  if (haveTwoEmails(kept, other))
    throw invalidField('otherId', 'They have different emails. Remove one of the two first.');

  // The email's lock comes before theirs, so they were read first, and may have changed since.
  const { userId } = await lockAddressee(tx, kept.email ?? other.email);
  const ids = idsOf([kept, other]);
  await tx
    .select({ id: series.id })
    .from(series)
    .where(inArray(series.customerId, ids))
    .orderBy(series.id)
    .for('no key update');
  const locked = await lockReached(tx, ids);
  const isAsRead = [kept, other].every((row) => locked.some((one) => isDeepStrictEqual(one, row)));
  if (!isAsRead) return merge(w, staff, id, otherId);

  const held = await lockBookingsOf(tx, ids);
  await saveMerged(tx, merged([kept, other], countryOf(await readCentre(tx, kept.centreId))));
  if (kept.email ?? other.email) await tellOfBooked(w, userId, await followAccount(w, held, userId));
  hintDesk(w, kept.centreId);
}

/** The first keeps its name and phone, and gains all that the other had. Doing it again changes nothing. */
export async function mergeCustomers(w: Write, staff: Me, id: string, otherId: string) {
  await merge(w, staff, id, otherId);
  return readCustomerRecord(w.tx, staff, id);
}
