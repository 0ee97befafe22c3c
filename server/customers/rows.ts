// Locks, reads and writes of `customers`, which keep the search's index and the bookings in step.
import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { lockHeldBookings, type HeldBooking } from '../bookings/access';
import { hintBookings } from '../bookings/hints';
import { followMerges, giveBookings } from '../bookings/holder';
import { placeholder, statement, type Db } from '../db/database';
import { anyOf, updateOfRows } from '../db/rows';
import { bookings, customers, series, users } from '../db/schema';
import { idsOf } from '../lists';
import { invalidField } from '../refusal';
import { hintDesk, hintOccupancy } from '../schedule/hints';
import { removeTerms, replaceTerms } from '../search-index/terms';
import type { Write } from '../writes/write';
import type { CustomerRow, Details } from './details';
import { tellOfReassigned } from './tell';

/** The customers that these ids lead to, after any merge. */
export const isReachedBy = (ids: string[]) =>
  sql`customers.id = any(array(select coalesce(merged_into_id, id) from customers named
    where ${eq(sql`named.id`, anyOf(ids))}))`;

/** The strongest lock, so that it waits for whoever is booking for one of them. */
export const lockCustomers = (tx: Db, which: SQL) =>
  tx.select().from(customers).where(which).orderBy(customers.id).for('update');

/** Asks again if one was merged while it waited. */
export async function lockReached(tx: Db, ids: string[]): Promise<CustomerRow[]> {
  const rows = await lockCustomers(tx, isReachedBy(ids));
  return rows.some(({ mergedIntoId }) => mergedIntoId) ? lockReached(tx, ids) : rows;
}

export const readReached = async (db: Db, id: string) =>
  (
    await db
      .select()
      .from(customers)
      .where(isReachedBy([id]))
  )[0];

const saving = updateOfRows(customers, [
  'name',
  'phone',
  'email',
  'otherNames',
  'otherPhones',
  'isToErase',
  'mergedIntoId',
]);

/** Writes locked rows as they are given. */
export async function saveCustomers(tx: Db, rows: CustomerRow[]) {
  await tx.execute(saving(rows));
  await replaceTerms(
    tx,
    rows.map((row) => ({ ...row, ownerId: row.id })),
  );
}

/** Saves the rows of merges, and turns whatever led to a merged row to the one that is kept. */
export async function saveMerged(tx: Db, rows: CustomerRow[]) {
  await saveCustomers(tx, rows);
  await tx.execute(sql`update customers own set merged_into_id = gone.merged_into_id from customers gone
    where gone.id = ${anyOf(idsOf(rows))} and gone.merged_into_id is not null and own.merged_into_id = gone.id`);
  await followMerges(tx, idsOf(rows));
}

const selectAccount = statement<{ email: string }>('select_account_of_email')((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, placeholder('email'))),
);

/** Holds while the customer is locked, since a first sign-in and a deletion both wait for that lock. */
export const accountOf = async (tx: Db, { email }: CustomerRow) =>
  (email && (await selectAccount(tx, { email }))[0]?.id) ?? null;

export async function lockBookingsOf(tx: Db, customerIds: string[]) {
  const theirs = await tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(inArray(bookings.customerId, customerIds));
  return lockHeldBookings(tx, idsOf(theirs));
}

const wouldLoseMatch = (booking: HeldBooking, userId: string | null) =>
  booking.matchId !== null && booking.userId !== null && booking.userId !== userId;

/** A match stays with the account that holds its booking. */
export function requireNoMatchLost(held: HeldBooking[], userId: string | null, refused: string) {
  if (held.some((booking) => wouldLoseMatch(booking, userId)))
    throw invalidField(
      'customer',
      `Its player has made a match on a booking, so ${refused}. Ask them to cancel the match and keep the pitch first.`,
    );
}

/**
 * Puts a customer's locked bookings in an account, or in none, and returns the confirmed ones that it moved.
 * One whose match has been played stays where it is.
 */
export async function followAccount(w: Write, held: HeldBooking[], userId: string | null) {
  const moving = held.filter(
    (one) => one.userId !== userId && !(one.endAt <= w.now() && wouldLoseMatch(one, userId)),
  );
  const [first] = moving;
  if (!first) return [];
  requireNoMatchLost(moving, userId, 'the email cannot change');
  await giveBookings(w.tx, moving, { userId });
  hintOccupancy(w, first.centreId);
  hintBookings(w, [...moving, ...moving.map((one) => ({ ...one, userId }))]);
  const standing = moving.filter(({ status }) => status === 'confirmed');
  await tellOfReassigned(w, standing);
  return standing;
}

/** Whose bookings are. */
export interface Holder {
  customerId: string;
  userId: string | null;
  /** The customer's other bookings, if they have just come into that account. Its owner is still to be told. */
  gained?: HeldBooking[];
}

/** Changes a locked customer. A new email must have been locked by `lockAddressee`. */
export async function changeCustomer(w: Write, before: CustomerRow, details: Details): Promise<Holder> {
  const after = { ...before, ...details };
  const holder = { customerId: before.id, userId: await accountOf(w.tx, after) };
  if (isDeepStrictEqual(after, before)) return holder;
  await saveCustomers(w.tx, [{ ...after, isToErase: after.isToErase && !after.email }]);
  hintDesk(w, before.centreId);
  if (after.email === before.email) return holder;
  return {
    ...holder,
    gained: await followAccount(w, await lockBookingsOf(w.tx, [before.id]), holder.userId),
  };
}

/** So that someone whose only booking went to another is not suggested again. */
export async function forgetUnusedCustomers(tx: Db, ids: string[]) {
  const isOneOfThem = inArray(customers.id, ids);
  await lockCustomers(tx, isOneOfThem);
  const theirBookings = tx.select().from(bookings).where(eq(bookings.customerId, customers.id));
  const theirSeries = tx.select().from(series).where(eq(series.customerId, customers.id));
  const unused = await tx
    .delete(customers)
    .where(and(isOneOfThem, notExists(theirBookings), notExists(theirSeries)))
    .returning();
  await removeTerms(tx, idsOf(unused));
}
