// Tells those who can play. A match and an availability each look for the other after their own commit,
// so two that are saved at the same moment cannot miss each other.
import { and, eq, gt, gte, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { only, placeholder, statement } from '../db/database';
import { availabilities, matches, users } from '../db/schema';
import type { Job } from '../jobs/queue';
import { notify } from '../notifications/notify';
import type { Services } from '../services';
import { hasPlaceFor } from '../users/kept-out';
import { runWrite, type Write } from '../writes/write';

/** Each player who can play all of a match and could join it, but has not joined, left, waited or been told. */
const selectUntold = <Values>(name: string, which: SQL) =>
  statement<Values & { now: Date }>(name)((db) =>
    db
      .select({ matchId: matches.id, bookingId: matches.bookingId, userId: users.id })
      .from(matches)
      .innerJoin(
        availabilities,
        and(
          eq(availabilities.centreId, matches.centreId),
          lte(availabilities.startAt, matches.startAt),
          gte(availabilities.expiresAt, matches.endAt),
          // Both follow from the hours, and bound the scan of either table's index.
          gt(availabilities.expiresAt, matches.startAt),
          sql`availabilities.expires_at <= matches.start_at + interval '25 hours'`,
        ),
      )
      .innerJoin(users, and(eq(users.id, availabilities.userId), eq(users.level, matches.level)))
      .where(
        and(
          which,
          gt(matches.startAt, placeholder('now')),
          isNull(users.suspendedFor),
          sql`matches.listed and ${hasPlaceFor(sql`users.id`)}
            and not exists (select from match_players where match_id = matches.id and user_id = users.id)
            and not exists (select from match_waiters where match_id = matches.id and user_id = users.id)
            and not exists (select from notifications
              where match_id = matches.id and user_id = users.id and type = 'match_available')
            and not exists (select from held_notifications
              where match_id = matches.id and user_id = users.id and type = 'match_available')`,
        ),
      )
      .groupBy(matches.id, users.id)
      .orderBy(matches.startAt),
  );

const selectUntoldOfMatch = selectUntold<{ matchId: string }>(
  'select_untold_of_match',
  eq(matches.id, placeholder('matchId')),
);
const selectUntoldToPlayer = selectUntold<{ userId: string }>(
  'select_untold_to_player',
  eq(availabilities.userId, placeholder('userId')),
);

/** Looks again under the match's lock, so that two jobs never tell the same player. It is the organiser's doing. */
const announce = (services: Services, matchId: string) =>
  runWrite(services, async (w) => {
    const organiser = only(
      await w.tx
        .select({
          id: matches.organiserId,
          email: sql<string>`(select coalesce(email, '') from users where users.id = matches.organiser_id)`,
        })
        .from(matches)
        .where(eq(matches.id, matchId))
        .for('no key update'),
    );
    const untold = await selectUntoldOfMatch(w.tx, { matchId, now: w.now() });
    if (!untold[0]) return;
    const userIds = untold.map(({ userId }) => userId);
    const { bookingId } = untold[0];
    await notify({ ...w, actor: organiser }, userIds, { type: 'match_available', bookingId, matchId });
  });

export const announceMatch: Job<{ matchId: string }> = {
  name: 'announce-match',
  isNews: true,
  async run(services, { matchId }) {
    // Mostly there is nobody to tell, and then no join has to wait for a lock.
    const untold = await selectUntoldOfMatch(services.database.db, { matchId, now: services.now() });
    if (untold.length > 0) await announce(services, matchId);
  },
};

export const announceToPlayer: Job<{ userId: string }> = {
  name: 'announce-to-player',
  isNews: true,
  async run(services, { userId }) {
    for (const { matchId } of await selectUntoldToPlayer(services.database.db, {
      userId,
      now: services.now(),
    }))
      await announce(services, matchId);
  },
};

/** For a listed match that gains a place, is listed, changes its level or moves. */
export const announcePlace = (w: Pick<Write, 'enqueue'>, matchId: string) =>
  w.enqueue(announceMatch, { matchId });

/** For a player whose availability or level has changed. */
export const announceMatchesTo = (w: Write, userId: string) => w.enqueue(announceToPlayer, { userId });
