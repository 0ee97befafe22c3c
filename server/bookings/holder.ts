// Whose a booking is. The callers hold the locks, and tell those who must know.
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings } from '../db/schema';
import { isAmong } from './change';

type Holder = { userId: string | null; customerId?: string };

// A note goes along, and may name whoever had the booking.
const withLastCustomer = sql`case when note is not null then noted_for_ids || customer_id end`;

export const giveBookings = (tx: Db, given: { id: string }[], { userId, customerId }: Holder) =>
  tx
    .update(bookings)
    .set({ userId, customerId, notedForIds: customerId ? withLastCustomer : undefined })
    .where(isAmong(given));

/** Puts those bookings of some customers that are in no account into this one. */
export const claimBookings = (tx: Db, customerIds: string[], userId: string) =>
  tx
    .update(bookings)
    .set({ userId })
    .where(and(eq(bookings.customerId, anyOf(customerIds)), isNull(bookings.userId)))
    .returning({ centreId: bookings.centreId });

/** Gives the bookings and series of the customers that were merged away to the ones that were kept. */
export async function followMerges(tx: Db, customerIds: string[]) {
  const toKept = sql`set customer_id = gone.merged_into_id from customers gone
    where gone.id = ${anyOf(customerIds)} and gone.merged_into_id is not null and customer_id = gone.id`;
  await tx.execute(sql`update series ${toKept}`);
  await tx.execute(sql`update bookings ${toKept}`);
  // A stand-in who turns out to be the regular no longer sets that week apart.
  await tx.execute(sql`update bookings set own_terms = array_remove(own_terms, 'customer') from series
    where series.customer_id = ${anyOf(customerIds)} and series.id = series_id
      and bookings.customer_id = series.customer_id and 'customer' = any(own_terms)`);
}
