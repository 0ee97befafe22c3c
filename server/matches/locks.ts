import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { together, statement, type Db } from '../db/database';
import { anyOf } from '../db/rows';
import { bookings, matches, matchPlayers, matchWaiters } from '../db/schema';
import { isOneOfTheseMatches, isThisMatch, joinedAndEndingAfter, readMatch, readMatches } from './view';

const lockMatchRow = statement<{ id: string }>('lock_match')((db) =>
  db.select({ id: matches.id }).from(matches).where(isThisMatch).for('no key update'),
);

/** Reads after locking, to see what the previous holder of the lock wrote. */
export async function lockMatch(tx: Db, id: string) {
  const [, match] = await together(lockMatchRow(tx, { id }), readMatch(tx, id));
  return match;
}

const lockMatchRows = statement<{ ids: string[] }>('lock_matches')((db) =>
  db
    .select({ id: matches.id })
    .from(matches)
    .where(isOneOfTheseMatches)
    .orderBy(matches.id)
    .for('no key update'),
);

export async function lockMatches(tx: Db, ids: string[]) {
  const [, held] = await together(ids.length > 0 && lockMatchRows(tx, { ids }), readMatches(tx, ids));
  return held;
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

/** Locks the matches that users are in or wait for and that have not started. An organiser is a player too. */
export function lockFutureMatchesOf(tx: Db, userIds: string[], now: Date) {
  const userId = anyOf(userIds);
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
