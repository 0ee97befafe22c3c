// Tells those who can play. A match and an availability each look for the other after their own commit,
// so two that are saved at the same moment cannot miss each other.
import { and, eq, gt, gte, isNull, lt, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { availabilities, centres, matches, users } from '../db/schema';
import type { Job } from '../jobs/queue';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { timesOf } from '../time';
import { apartFrom } from '../users/blocking';
import { runWrite, type Write } from '../writes/write';

const hasPlace = (now: Date) =>
  and(
    sql`matches.listed and matches.cancelled_at is null`,
    lt(matches.occupied, matches.capacity),
    gt(matches.startAt, now),
  );

function onClock(timezone: string, instant: Date) {
  const { localDate, localStart } = timesOf(timezone, instant, instant);
  return `${localDate}T${localStart}`;
}

/** Who can play all of this match and could join it, but has not joined, left, waited or been told. */
async function readUntold(db: Db, matchId: string, now: Date) {
  const [found] = await db
    .select({ match: matches, timezone: centres.timezone })
    .from(matches)
    .innerJoin(centres, eq(centres.id, matches.centreId))
    .where(and(eq(matches.id, matchId), hasPlace(now)));
  if (!found) return undefined;
  const { match, timezone } = found;
  const players = await db
    .selectDistinct({ id: users.id })
    .from(availabilities)
    .innerJoin(users, eq(users.id, availabilities.userId))
    .where(
      and(
        eq(availabilities.centreId, match.centreId),
        lte(availabilities.localFrom, onClock(timezone, match.startAt)),
        gte(availabilities.localTo, onClock(timezone, match.endAt)),
        eq(users.level, match.level),
        isNull(users.suspendedFor),
        sql`users.id not in ${apartFrom(sql`${match.organiserId}`)}
          and users.id not in (select user_id from match_players where match_id = ${matchId})
          and users.id not in (select user_id from match_waiters where match_id = ${matchId})
          and users.id not in (select user_id from notifications where match_id = ${matchId} and type = 'match_available')`,
      ),
    );
  return players.length > 0
    ? { bookingId: match.bookingId, userIds: players.map(({ id }) => id) }
    : undefined;
}

async function announce(services: Services, matchId: string) {
  // Mostly there is nobody to tell, and then no join has to wait for this lock.
  if (!(await readUntold(services.database.db, matchId, services.now()))) return;
  await runWrite(services, async (w) => {
    await w.tx.select({ id: matches.id }).from(matches).where(eq(matches.id, matchId)).for('no key update');
    const untold = await readUntold(w.tx, matchId, w.now());
    if (untold)
      await notify(w, untold.userIds, { type: 'match_available', bookingId: untold.bookingId, matchId });
  });
}

export const announceMatch: Job<{ matchId: string }> = {
  name: 'announce-match',
  run: (services, { matchId }) => announce(services, matchId),
};

export const announceToPlayer: Job<{ userId: string }> = {
  name: 'announce-to-player',
  async run(services, { userId }) {
    const nearby = await services.database.db
      .selectDistinct({ id: matches.id, startAt: matches.startAt })
      .from(availabilities)
      .innerJoin(users, eq(users.id, availabilities.userId))
      .innerJoin(matches, and(eq(matches.centreId, availabilities.centreId), eq(matches.level, users.level)))
      .where(
        and(
          eq(availabilities.userId, userId),
          hasPlace(services.now()),
          // An availability lasts a day at most, which a clock change can make 25 hours.
          sql`matches.start_at between availabilities.expires_at - interval '25 hours' and availabilities.expires_at`,
        ),
      )
      .orderBy(matches.startAt);
    for (const { id } of nearby) await announce(services, id);
  },
};

/** For a listed match that gains a place, is listed, changes its level or moves. */
export const announcePlace = (w: Write, matchId: string) => w.enqueue(announceMatch, { matchId });

/** For a player whose availability or level has changed. */
export const announceMatchesTo = (w: Write, userId: string) => w.enqueue(announceToPlayer, { userId });
