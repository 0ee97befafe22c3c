import { and, eq, gt, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { problemAtBookingLimit } from '../../src/types/rules/limits';
import { only, placeholder, statement, type Db } from '../db/database';
import { bookings, users } from '../db/schema';
import { Refusal } from '../refusal';
import { mailboxHashOf } from '../users/mailboxes';
import { isConfirmed } from './view';

const now = placeholder('now');

export const isOfMailbox = eq(users.mailboxHash, placeholder('mailboxHash'));

/** Over `bookings`, for the placeholder `now`. */
export const isHeld = and(isConfirmed, gt(bookings.endAt, now));
export const countTowardLimit = sql<number>`count(*) filter (
  where ${isHeld} and start_at > ${now} and customer_id is null)::int`;

/** Why a mailbox with that many can book no more, if so. */
export function refusalAtLimit(count: number) {
  const problem = problemAtBookingLimit(count);
  return problem ? new Refusal('booking_limit', problem) : undefined;
}

const selectCount = statement<{ mailboxHash: string; now: Date }>('count_toward_booking_limit')((db) =>
  db
    .select({ count: countTowardLimit })
    .from(users)
    .innerJoin(bookings, eq(bookings.userId, users.id))
    .where(and(isOfMailbox, isHeld)),
);

export const readRefusalAtLimit = async (db: Db, user: Me, now: Date) =>
  refusalAtLimit(only(await selectCount(db, { mailboxHash: mailboxHashOf(user.email), now })).count);
