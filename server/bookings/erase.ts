import { sql } from 'drizzle-orm';
import { bookings, series } from '../db/schema';
import { eraseRepeatedReasons } from '../schedule/blackouts';
import type { Write } from '../writes/write';
import { selectNoted, selectWithReason, wasNotedFor } from './staff-text';

/** Clears the notes and cancellation reasons that may name these customers, or the owner of an account. */
export async function eraseStaffText({ tx }: Write, customerIds: string[], userId: string | null = null) {
  const customers = sql`${sql.param(customerIds)}::text[]`;
  const ofAccount = sql`select id from bookings where user_id = ${userId}`;
  const hasReason = sql`bookings.id = any(array(${selectWithReason(customers)} union ${ofAccount} and cancel_reason is not null))`;
  const hasNote = sql`bookings.id = any(array(${selectNoted(customers)} union ${ofAccount} and note is not null))`;
  await eraseRepeatedReasons(tx, hasReason);
  await tx.update(bookings).set({ cancelReason: null }).where(hasReason);
  // Before the series' note goes, since that is how some are found.
  await tx.update(bookings).set({ note: null, notedForIds: null }).where(hasNote);
  await tx
    .update(series)
    .set({ note: null, notedForIds: null })
    .where(sql`customer_id = any(${customers}) or ${wasNotedFor(customers)}`);
}
