import { and, sql, type SQL } from 'drizzle-orm';
import { LEVELS } from '../../src/types/limits';
import type { Centre, FoundMatches, Me } from '../../src/types/replies';
import type { MatchSearch } from '../../src/types/requests';
import { findCentre, listCentres } from '../centres/centres';
import { statement, type Db } from '../db/database';
import { matches } from '../db/schema';
import { toPage } from '../http/paging';
import { found } from '../refusal';
import { calendarOf, openingDay } from '../schedule/time';
import type { Services } from '../services';
import { selectMatches, toMatch } from './view';

const PAGE_SIZE = 20;
const FAR_FUTURE = new Date('2200-01-01');
const { placeholder } = sql;

const selectListed = (db: Db, where?: SQL) =>
  selectMatches(db)
    .where(
      and(
        sql`matches.listed and matches.cancelled_at is null and matches.occupied < matches.capacity
          and matches.level = any(${placeholder('levels')}) and matches.start_at > ${placeholder('now')}
          and (matches.start_at, matches.id) > (${placeholder('afterStart')}, ${placeholder('afterId')})`,
        where,
      ),
    )
    .orderBy(matches.startAt, matches.id)
    .limit(PAGE_SIZE + 1);

const selectAtCentre = statement('find_matches_at_centre', (db) =>
  selectListed(
    db,
    sql`matches.centre_id = ${placeholder('centreId')}
      and matches.start_at >= ${placeholder('from')} and matches.start_at < ${placeholder('to')}`,
  ),
);

const selectAnywhere = statement('find_matches_anywhere', (db) =>
  selectListed(
    db,
    sql`exists (
      select from json_to_recordset(${placeholder('days')}) as day("centreId" text, "from" timestamptz, "to" timestamptz)
      where day."centreId" = matches.centre_id and matches.start_at >= day."from" and matches.start_at < day."to")`,
  ),
);

/** A date means each centre's own opening day. */
function spanAt(centre: Centre, date: string | undefined, now: Date) {
  const day = date ? openingDay(centre, date) : { start: now, end: FAR_FUTURE };
  return { centreId: centre.id, from: new Date(day.start), to: new Date(day.end) };
}

export async function findMatches(
  services: Services,
  user: Me,
  { centreId, date, level, cursor }: MatchSearch,
): Promise<FoundMatches> {
  const { db } = services.database;
  const now = services.now();
  const [afterStart = 0, afterId = ''] = cursor?.split('.') ?? [];
  const filters = {
    now,
    levels: level?.length ? level : LEVELS,
    afterStart: new Date(Number(afterStart)),
    afterId,
  };

  const centre = centreId ? found(await findCentre(db, centreId), 'centre') : undefined;
  const rows = centre
    ? await selectAtCentre(db, { ...filters, ...spanAt(centre, date, now) })
    : await selectAnywhere(db, {
        ...filters,
        days: JSON.stringify((await listCentres(services)).map((each) => spanAt(each, date, now))),
      });

  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (last) => `${last.startAt.getTime()}.${last.id}`);
  return {
    items: items.map((row) => toMatch(services, user, row)),
    nextCursor,
    dates: centre ? calendarOf(centre, now).dates : [],
  };
}
