import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { CustomerDetails } from '../../src/types/api/desk';
import { statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, customers, series, users } from '../db/schema';
import { storedAddress } from '../users/addresses';
import { keyOf, phoneKeyOf } from '../users/folding';
import { lockMailbox } from '../users/mailboxes';
import { removeTerms, termValues, withTerms } from '../users/search-terms';
import type { Write } from '../writes/write';

const { placeholder } = sql;

const lockAccountOf = statement('lock_account_of_email', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, placeholder('email')))
    .for('no key update'),
);

/** An email in its stored spelling, and its account. Neither a first sign-in nor a deletion can now pass this write. */
export async function lockAddressee(tx: Db, typedEmail: string | null) {
  if (!typedEmail) return { email: null, userId: null };
  await lockMailbox(tx, typedEmail);
  const email = await storedAddress(tx, typedEmail);
  const [account] = await lockAccountOf(tx, { email });
  return { email, userId: account?.id ?? null };
}

/** Those who may be the same person. They are locked against being erased meanwhile. */
const lockAlike = statement('lock_alike_customers', (db) =>
  db
    .select()
    .from(customers)
    .where(
      sql`${customers.id} = any(array(select owner_id from customer_terms
        where centre_id = ${placeholder('centreId')} and term = any(${placeholder('terms')}::text[])))`,
    )
    .orderBy(customers.id)
    .for('key share'),
);

const insertCustomer = statement('insert_customer', (db) =>
  withTerms(db)
    .insert(customers)
    .values({
      id: placeholder('id'),
      centreId: placeholder('centreId'),
      personId: placeholder('personId'),
      name: placeholder('name'),
      phone: placeholder('phone'),
      email: placeholder('email'),
    }),
);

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
  const { name, phone, email } = details;
  const terms = [keyOf(name), email && keyOf(email), phone && phoneKeyOf(phone)].filter(Boolean);
  const alike = await lockAlike(tx, { centreId, terms });
  const known = alike.find((other) => other.name === name && other.phone === phone && other.email === email);
  if (known) return known.id;
  const id = newId(now());
  const personId = personAmong(alike, details)?.personId ?? id;
  await insertCustomer(tx, {
    id,
    centreId,
    personId,
    ...details,
    ...termValues([{ centreId, ownerId: id, ...details }]),
  });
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
  const theirSeries = tx.select().from(series).where(eq(series.customerId, customers.id));
  const unused = await tx
    .delete(customers)
    .where(and(isOneOfThem, notExists(theirBookings), notExists(theirSeries)))
    .returning();
  await removeTerms(
    tx,
    unused.map(({ id }) => id),
  );
}
