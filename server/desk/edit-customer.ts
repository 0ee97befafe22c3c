// Correcting a customer, and telling that from giving their booking to someone else.
import { and, eq, not, sql } from 'drizzle-orm';
import type { CustomerCorrection } from '../../src/types/api/customers';
import type { ReservationChanges } from '../../src/types/api/desk';
import type { Me } from '../../src/types/api/users';
import { CUSTOMER_DETAILS } from '../../src/types/rules/desk';
import { requireStaffOf } from '../auth/roles';
import { bookingChanged } from '../bookings/shown';
import { readCentre, type CentreRow } from '../centres/centres';
import { countryOf } from '../centres/country';
import { combine, type CustomerRow } from '../customers/details';
import {
  findOrAddCustomer,
  lockAddressee,
  lockSamePerson,
  requireOwnEmail,
  type Typed,
} from '../customers/find-or-add';
import { readCustomerRecord } from '../customers/record';
import { changeCustomer, lockCustomers, lockReached } from '../customers/rows';
import { tellOfBooked } from '../customers/tell';
import type { Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings } from '../db/schema';
import { keyOf } from '../folding';
import { idsOf } from '../lists';
import { found, Refusal } from '../refusal';
import type { Write } from '../writes/write';
import { readFollowing } from './following';

async function correct(w: Write, centre: CentreRow, before: CustomerRow, typed: CustomerCorrection) {
  const { name, phone, email, forget = [] } = typed;
  if (email !== before.email) await requireOwnEmail(w.tx, before, email);
  const kept = (others: string[]) => others.filter((one) => !forget.includes(one));
  const after = {
    name,
    phone,
    email,
    otherNames: kept(before.otherNames),
    otherPhones: kept(before.otherPhones),
  };
  return changeCustomer(w, before, combine([after], countryOf(centre)));
}

export async function correctCustomer(w: Write, staff: Me, id: string, typed: CustomerCorrection) {
  const { email } = await lockAddressee(w.tx, typed.email);
  const before = found((await lockReached(w.tx, [id]))[0], 'customer');
  requireStaffOf(staff, before.centreId);
  if (!before.name) throw new Refusal('too_late', 'This customer has been erased.');
  const centre = await readCentre(w.tx, before.centreId);
  const { userId, gained = [] } = await correct(w, centre, before, { ...typed, email });
  await tellOfBooked(w, userId, gained);
  return readCustomerRecord(w.tx, staff, id);
}

/** A booking made in the app has none. Asks again if the booking changed hands while it waited. */
export async function lockCustomerOf(tx: Db, bookingId: string): Promise<CustomerRow | undefined> {
  const isItsCustomer = sql`id = (select customer_id from bookings where id = ${bookingId})`;
  const [own] = await lockCustomers(tx, isItsCustomer);
  const [booking] = await tx
    .select({ customerId: bookings.customerId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  return (booking?.customerId ?? undefined) === own?.id ? own : lockCustomerOf(tx, bookingId);
}

interface Edit {
  /** The booking that was opened. */
  id: string;
  isWithRest: boolean;
  pickedId: string | null | undefined;
  otherThanId: string | undefined;
  corrected: ReservationChanges['corrected'];
}

/**
 * For a request that does not say whom it means. The same name is the same customer. Another name corrects
 * theirs only if their phone or email is still there, and they have no booking that the edit leaves out.
 */
async function seemsCorrection(tx: Db, centre: CentreRow, own: CustomerRow, typed: Typed, edit: Edit) {
  const same = await lockSamePerson(tx, centre, typed);
  if (same && same.id !== own.id) return false;
  if (keyOf(own.name ?? '') === keyOf(typed.name)) return true;
  if (!same) return false;
  const rest = edit.isWithRest ? (await readFollowing(tx, edit.id)).rest : [];
  const isLeftOut = and(eq(bookings.customerId, own.id), not(eq(sql`id`, anyOf([edit.id, ...idsOf(rest)]))));
  return (await tx.$count(bookings, isLeftOut)) === 0;
}

/** Corrects a booking's locked customer, or else finds whom the booking goes to. */
export async function editCustomer(w: Write, own: CustomerRow, typed: Typed, edit: Edit) {
  const { pickedId, corrected = CUSTOMER_DETAILS } = edit;
  const choice = { pickedId, ruledOutIds: [edit.otherThanId, pickedId === null ? own.id : undefined] };
  const centre = await readCentre(w.tx, own.centreId);
  const [picked] = pickedId ? await lockReached(w.tx, [pickedId]) : [];
  const isOwnPicked = picked?.id === own.id;
  if (!own.name && isOwnPicked) throw bookingChanged('Its customer has been erased.');
  // An erased customer stays erased, so whoever is typed over them is someone else.
  if (!own.name) return findOrAddCustomer(w, centre, typed, choice);
  const isCorrection =
    pickedId === undefined ? await seemsCorrection(w.tx, centre, own, typed, edit) : isOwnPicked;
  if (!isCorrection) return findOrAddCustomer(w, centre, typed, choice);
  const changes = Object.fromEntries(corrected.map((detail) => [detail, typed[detail]]));
  return correct(w, centre, own, { name: own.name, phone: own.phone, email: own.email, ...changes });
}
