import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { CustomerDetails } from '../../src/types/api/desk';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, customers, users } from '../db/schema';
import { storedAddress } from '../users/addresses';
import { lockMailbox } from '../users/mailboxes';
import type { Write } from '../writes/write';

/** The end of a number is the same with or without its country's code. */
export const phoneKeyOf = (phone: string) => phone.replace(/\D/g, '').replace(/^0+/, '').slice(-8);

/** An email in its stored spelling, and its account. Neither a first sign-in nor a deletion can now pass this write. */
export async function lockAddressee(tx: Db, typedEmail: string | null) {
  if (!typedEmail) return { email: null, userId: null };
  await lockMailbox(tx, typedEmail);
  const email = await storedAddress(tx, typedEmail);
  const [account] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  return { email, userId: account?.id ?? null };
}

/** Those who may be the same person. They are locked against being erased meanwhile. */
function lockAlike(tx: Db, centreId: string, { name, phone, email }: CustomerDetails) {
  const terms = sql`array[search_key(${name}), search_key(${email}), ${phone && phoneKeyOf(phone)}]`;
  return tx
    .select({
      id: customers.id,
      personId: customers.personId,
      name: customers.name,
      phone: customers.phone,
      email: customers.email,
      hasSameName: sql<boolean>`search_key(${customers.name}) = search_key(${name})`,
    })
    .from(customers)
    .where(
      sql`${customers.id} = any(array(select owner_id from customer_terms
        where centre_id = ${centreId} and term = any(${terms})))`,
    )
    .orderBy(customers.id)
    .for('key share');
}

/** One person is one email; else one phone, unless its emails differ; else a name with nothing beside it. */
function personAmong(alike: Awaited<ReturnType<typeof lockAlike>>, { phone, email }: CustomerDetails) {
  const ofEmail = email && alike.find((other) => other.email === email);
  if (ofEmail) return ofEmail;
  if (!phone)
    return email ? undefined : alike.find((other) => other.hasSameName && !other.phone && !other.email);
  const ofPhone = alike.filter((other) => other.phone && phoneKeyOf(other.phone) === phoneKeyOf(phone));
  const hasAnotherEmail = (personId: string) =>
    email && alike.some((other) => other.personId === personId && other.email);
  return ofPhone.find(({ personId }) => !hasAnotherEmail(personId));
}

/** Returns the id of the customer with exactly these details. */
export async function findOrAddCustomer({ tx, now }: Write, centreId: string, details: CustomerDetails) {
  const alike = await lockAlike(tx, centreId, details);
  const known = alike.find(
    ({ name, phone, email }) => name === details.name && phone === details.phone && email === details.email,
  );
  if (known) return known.id;
  const id = newId(now());
  await tx
    .insert(customers)
    .values({ id, centreId, personId: personAmong(alike, details)?.personId ?? id, ...details });
  return id;
}

/** So that a misspelling which has been corrected is not suggested again. */
export async function forgetUnusedCustomers(tx: Db, ids: string[]) {
  const isOneOfThem = inArray(customers.id, ids);
  await tx
    .select({ id: customers.id })
    .from(customers)
    .where(isOneOfThem)
    .orderBy(customers.id)
    .for('update');
  const theirBookings = tx.select().from(bookings).where(eq(bookings.customerId, customers.id));
  await tx.delete(customers).where(and(isOneOfThem, notExists(theirBookings)));
}
