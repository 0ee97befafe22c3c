import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { anyOf } from '../db/rows';
import { bookings, series } from '../db/schema';
import { eraseRepeatedReasons } from '../schedule/blackouts';
import type { Write } from '../writes/write';
import { selectLentNotes } from './lent-notes';

/** Staff write a note and a cancellation's reason freely, so they may name the booker. */
export async function eraseStaffText({ tx }: Write, whichBookings: SQL) {
  await eraseRepeatedReasons(tx, whichBookings);
  await tx
    .update(bookings)
    .set({ cancelReason: null, note: null })
    .where(and(whichBookings, or(isNotNull(bookings.cancelReason), isNotNull(bookings.note))));
}

export async function eraseNotesOf(w: Write, customerIds: string[]) {
  const lent = selectLentNotes(eq(sql`series.customer_id`, anyOf(customerIds)));
  // Before the series' note goes, since that is how these are found.
  await w.tx
    .update(bookings)
    .set({ note: null })
    .where(sql`id = any(array(${lent}))`);
  await w.tx
    .update(series)
    .set({ note: null })
    .where(eq(sql`customer_id`, anyOf(customerIds)));
  await eraseStaffText(w, eq(sql`bookings.customer_id`, anyOf(customerIds)));
}
