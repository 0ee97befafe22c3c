import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { together, statement, type Db } from '../db/database';
import { bookings, matches, matchPlayers, matchWaiters } from '../db/schema';
import { isThisMatch, joinedAndEndingAfter, readMatch } from './view';

const lockMatchRow = statement('lock_match', (db) =>
  db.select({ id: matches.id }).from(matches).where(isThisMatch).for('no key update'),
);

/** Reads after locking, to see what the previous holder of the lock wrote. */
export async function lockMatch(tx: Db, id: string) {
  const [, match] = await together(lockMatchRow(tx, { id }), readMatch(tx, id));
  return match;
}

/** The live match of a locked booking, if it has one. */
export async function lockMatchOfBooking(tx: Db, bookingId: string) {
  const [live] = await tx
    .select({ id: matches.id })
    .from(matches)
    .where(and(eq(matches.bookingId, bookingId), isNull(matches.cancelledAt)))
    .for('no key update');
  return live && readMatch(tx, live.id);
}

/** Locks the matches on a locked pitch that have not started. */
export const lockFutureMatchesOn = (tx: Db, pitchId: string, now: Date) =>
  tx
    .select({ id: matches.id })
    .from(matches)
    .innerJoin(bookings, eq(bookings.id, matches.bookingId))
    .where(
      and(
        eq(bookings.pitchId, pitchId),
        isNull(matches.cancelledAt),
        gt(matches.endAt, now),
        gt(matches.startAt, now),
      ),
    )
    .orderBy(matches.id)
    .for('no key update', { of: matches });

/** Locks the matches that a user is in or waits for and that have not started. An organiser is a player too. */
export function lockFutureMatchesOf(tx: Db, userId: string, now: Date) {
  const own = tx
    .select({ id: matchPlayers.matchId })
    .from(matchPlayers)
    .where(joinedAndEndingAfter(userId, now))
    .union(tx.select({ id: matchWaiters.matchId }).from(matchWaiters).where(eq(matchWaiters.userId, userId)));
  return tx
    .select({ id: matches.id })
    .from(matches)
    .where(and(inArray(matches.id, own), isNull(matches.cancelledAt), gt(matches.startAt, now)))
    .orderBy(matches.id)
    .for('no key update');
}
