import { and, eq, inArray, notExists } from 'drizzle-orm';
import type { CustomerDetails } from '../../src/types/api/desk';
import type { Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, customers, customerTerms, users } from '../db/schema';
import { storedAddress } from '../users/addresses';
import { keyOf, phoneKeyOf } from '../users/folding';
import { lockMailbox } from '../users/mailboxes';
import { addTerms, removeTerms } from '../users/search-terms';
import type { Write } from '../writes/write';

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
  const terms = [keyOf(name), email && keyOf(email), phone && phoneKeyOf(phone)].flatMap(
    (term) => term || [],
  );
  const owners = tx
    .select({ id: customerTerms.ownerId })
    .from(customerTerms)
    .where(and(eq(customerTerms.centreId, centreId), inArray(customerTerms.term, terms)));
  return tx
    .select()
    .from(customers)
    .where(inArray(customers.id, owners))
    .orderBy(customers.id)
    .for('key share');
}

/** One person is one email; else one phone, unless its emails differ; else a name with nothing beside it. */
function personAmong(alike: Awaited<ReturnType<typeof lockAlike>>, { name, phone, email }: CustomerDetails) {
  const ofEmail = email && alike.find((other) => other.email === email);
  if (ofEmail) return ofEmail;
  if (!phone)
    return email
      ? undefined
      : alike.find((other) => keyOf(other.name ?? '') === keyOf(name) && !other.phone && !other.email);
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
  await addTerms(tx, [{ centreId, ownerId: id, ...details }]);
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
  const unused = await tx
    .delete(customers)
    .where(and(isOneOfThem, notExists(theirBookings)))
    .returning();
  await removeTerms(
    tx,
    unused.map(({ id }) => id),
  );
}
