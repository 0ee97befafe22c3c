import { and, desc, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Me } from '../../src/types/api/users';
import { placeholder, statement } from '../db/database';
import { matches, matchPlayers, matchWaiters } from '../db/schema';
import { toPage } from '../http/paging';
import type { Services } from '../services';
import { presentMatches } from './present';
import { selectMatches } from './row';
import { readUpcomingMatches } from './view';

const PAGE_SIZE = 20;

const selectPast = statement<{ userId: string; untilEnd: Date; beforeId: string }>('select_past_matches')(
  (db) =>
    selectMatches(db)
      .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
      .where(
        and(
          eq(matchPlayers.userId, placeholder('userId')),
          lte(matchPlayers.matchEndAt, placeholder('untilEnd')),
          sql`(${matchPlayers.matchEndAt}, ${matchPlayers.matchId}) < (${placeholder('untilEnd')}, ${placeholder('beforeId')})`,
          eq(matchPlayers.status, 'joined'),
          isNull(matches.cancelledAt),
        ),
      )
      .orderBy(desc(matchPlayers.matchEndAt), desc(matchPlayers.matchId))
      .limit(PAGE_SIZE + 1),
);

const selectAwaited = statement<{ userId: string; now: Date }>('select_awaited_matches')((db) =>
  selectMatches(db)
    .innerJoin(matchWaiters, eq(matchWaiters.matchId, matches.id))
    .where(
      and(
        eq(matchWaiters.userId, placeholder('userId')),
        gt(matchWaiters.matchStartAt, placeholder('now')),
        isNull(matches.cancelledAt),
      ),
    )
    .orderBy(matchWaiters.matchStartAt, matches.id),
);

export async function listUpcomingMatches(services: Services, user: Me) {
  const { db } = services.database;
  const rows = await readUpcomingMatches(db, user.id, services.now());
  return { items: await presentMatches(db, services, user, rows) };
}

export async function listAwaitedMatches(services: Services, user: Me) {
  const { db } = services.database;
  const rows = await selectAwaited(db, { userId: user.id, now: services.now() });
  return { items: await presentMatches(db, services, user, rows) };
}

export async function listPastMatches(services: Services, user: Me, cursor?: string) {
  const { db } = services.database;
  const now = services.now().getTime();
  const [end = Infinity, beforeId = ''] = cursor?.split('.') ?? [];
  const from =
    Number(end) <= now
      ? { untilEnd: new Date(Number(end)), beforeId }
      : { untilEnd: new Date(now + 1), beforeId: '' };
  const rows = await selectPast(db, { userId: user.id, ...from });
  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (last) => `${last.endAt.getTime()}.${last.id}`);
  return { items: await presentMatches(db, services, user, items), nextCursor };
}
