// Each booking emails its booker and fills the desk's feed, and each cancellation frees the limit for the next.
import { gt, sql } from 'drizzle-orm';
import { CANCELS_PER_HOUR } from '../../src/types/rules/alerts';
import { placeholder } from '../db/database';
import { bookings } from '../db/schema';
import { Refusal } from '../refusal';

const anHourAgo = sql`${placeholder('now')}::timestamptz - interval '1 hour'`;

/** Leaves in every booking that was cancelled in the last hour, and it is the end that has an index. */
export const endsAfterAnHourAgo = gt(bookings.endAt, anHourAgo);

/** Over `bookings`, for the placeholder `now`. */
export const countRecentCancels = sql<number>`count(*) filter (
  where status = 'cancelled_by_user' and cancelled_at > ${anHourAgo})::int`;

/** It is the next booking that is refused, so that nobody is held to one that they want to cancel. */
export function requireFewCancels(count: number) {
  if (count < CANCELS_PER_HOUR) return;
  throw new Refusal(
    'rate_limited',
    `You have cancelled ${CANCELS_PER_HOUR} bookings in the last hour. You can book again within an hour.`,
  );
}
