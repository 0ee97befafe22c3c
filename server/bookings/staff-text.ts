// Staff write notes and cancellation reasons freely, so either may name a customer. These find the ones that may.
// `customers` is SQL for an array of their ids.
import { sql, type SQL } from 'drizzle-orm';

/** Over `bookings` or `series`: one of them had it with this note, and it has gone to someone else since. */
export const wasNotedFor = (customers: SQL) => sql`noted_for_ids && array(
  select id collate "default" from customers named where id = any(${customers}) or merged_into_id = any(${customers}))`;

const theirOwn = (customers: SQL) => sql`select id from bookings where customer_id = any(${customers})`;

const weeksOfStandIns = (customers: SQL) => sql`select lent.id from series
  join bookings lent on lent.series_id = series.id and lent.customer_id <> series.customer_id
  where series.customer_id = any(${customers})`;

/** The ids of the bookings with such a note. One that was written for a stand-in alone is not about the regular. */
export const selectNoted = (customers: SQL) => sql`${theirOwn(customers)} and note is not null
  union select id from bookings where ${wasNotedFor(customers)} and note is not null
  union ${weeksOfStandIns(customers)} and lent.note is not null
    and ('note' <> all(lent.own_terms) or strpos(lent.note, series.note) > 0)`;

/** The ids of the bookings with such a reason. */
export const selectWithReason = (customers: SQL) => sql`${theirOwn(customers)} and cancel_reason is not null
  union ${weeksOfStandIns(customers)} and cancel_reason is not null`;

/** A note that still holds a booking's present one may name the same people. */
export const notedForAfterEdit = (bookingId: string, note: string | null) =>
  sql`(select noted_for_ids from bookings edited where id = ${bookingId} and strpos(${note}, edited.note) > 0)`;
