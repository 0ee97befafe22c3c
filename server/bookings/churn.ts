// Each booking emails its booker and fills the desk's feed, and each cancellation frees the limit for the next.
import { and, eq, gt, sql } from 'drizzle-orm';
import { CANCELS_PER_HOUR } from '../../src/types/rules/alerts';
import { placeholder } from '../db/database';
import { bookings, users } from '../db/schema';
import { Refusal } from '../refusal';

const anHourAgo = sql`${placeholder('now')}::timestamptz - interval '1 hour'`;

/** A mailbox's own, as SQL with the placeholders `mailboxHash` and `now`. */
export const cancelsInLastHour = sql<number>`(
  select count(*)::int from ${users} join ${bookings} on ${eq(bookings.userId, users.id)}
  where ${and(
    eq(users.mailboxHash, placeholder('mailboxHash')),
    eq(bookings.status, 'cancelled_by_user'),
    gt(bookings.cancelledAt, anHourAgo),
    // Implied, but it is the end that has an index.
    gt(bookings.endAt, anHourAgo),
  )})`;

/** It is the next booking that is refused, so that nobody is held to one that they want to cancel. */
export function requireFewCancels(count: number) {
  if (count < CANCELS_PER_HOUR) return;
  throw new Refusal(
    'rate_limited',
    `You have cancelled ${CANCELS_PER_HOUR} bookings in the last hour. You can book again within an hour.`,
  );
}
