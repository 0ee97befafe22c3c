// Reminders follow from start times alone, so nothing has to be rescheduled when a match moves or a player leaves.
// Each has a window, so one that fell due while the server was down is sent late, but never too late.
import { and, eq, gt, isNull, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { MAX_BOOKING_MINUTES } from '../../src/types/rules/limits';
import type { Db } from '../db/database';
import { matches, sentReminders } from '../db/schema';
import { lockMatch } from '../matches/locks';
import { aboutMatch, memberIdsOf, type MatchRow } from '../matches/view';
import { notify } from '../notifications/notify';
import { remindedStarts, type ReminderType } from '../notifications/relevance';
import type { Services } from '../services';
import { DAY_MS, MINUTE_MS } from '../time';
import { runWrite, type Write } from '../writes/write';

interface Reminder {
  type: ReminderType;
  onlyIf?: SQL;
  recipientsOf(match: MatchRow): string[];
}

const REMINDERS: Reminder[] = [
  { type: 'reminder', recipientsOf: memberIdsOf },
  {
    type: 'short_of_players',
    onlyIf: sql`${matches.occupied} < ${matches.capacity}`,
    recipientsOf: ({ organiserId }) => [organiserId],
  },
];

function selectDue(db: Db, { type, onlyIf }: Reminder, now: Date, matchId?: string) {
  const { after, until } = remindedStarts(type, now);
  const isSent = and(
    eq(sentReminders.startAt, matches.startAt),
    eq(sentReminders.matchId, matches.id),
    eq(sentReminders.type, type),
  );
  return db
    .select({ id: matches.id })
    .from(matches)
    .where(
      and(
        matchId ? eq(matches.id, matchId) : undefined,
        gt(matches.startAt, after),
        lte(matches.startAt, until),
        // Implied by the start, but it is the end that has an index.
        gt(matches.endAt, after),
        lte(matches.endAt, new Date(until.getTime() + MAX_BOOKING_MINUTES * MINUTE_MS)),
        isNull(matches.cancelledAt),
        onlyIf,
        notExists(db.select().from(sentReminders).where(isSent)),
      ),
    )
    .orderBy(matches.startAt);
}

/** Looks again under the match's lock, which other processes, moves and leaves all take. */
async function remind(w: Write, reminder: Reminder, matchId: string) {
  const { type, recipientsOf } = reminder;
  const match = await lockMatch(w.tx, matchId);
  if ((await selectDue(w.tx, reminder, w.now(), matchId)).length === 0) return;
  await w.tx.insert(sentReminders).values({ startAt: match.startAt, matchId, type });
  await notify(w, recipientsOf(match), { type, ...aboutMatch(match) });
}

/** A match that fails holds up no other, and is due again at the next round. */
export async function sendReminders(services: Services) {
  const failures: unknown[] = [];
  for (const reminder of REMINDERS) {
    for (const { id } of await selectDue(services.database.db, reminder, services.now()))
      await runWrite(services, (w) => remind(w, reminder, id)).catch((error: unknown) =>
        failures.push(error),
      );
  }
  if (failures.length > 0) throw failures[0];
}

export async function forgetOldReminders({ database, now }: Services) {
  // A day's grace, for a process whose clock is behind.
  await database.db
    .delete(sentReminders)
    .where(lte(sentReminders.startAt, new Date(now().getTime() - DAY_MS)));
}
