import { and, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { FoundMatches, MatchSearch } from '../../src/types/api/matches';
import { LEVELS } from '../../src/types/limits';
import type { Caller } from '../auth/roles';
import { listCentres, readVenue } from '../centres/catalogue';
import { statement, type Db } from '../db/database';
import { matches } from '../db/schema';
import { toPage } from '../http/paging';
import type { Services } from '../services';
import { calendarOf, openingDay } from '../time';
import { matchVersion, selectMatches, toMatch, type MatchRow } from './view';

const PAGE_SIZE = 20;
const FAR_FUTURE = Date.parse('2200-01-01');
const { placeholder } = sql;

// Many players look at the same few matches, and reading their players is most of a search's cost.
// A search therefore asks which versions it finds, and reads them whole only if one is new here.
const knownMatches = new LRUCache<string, MatchRow>({ max: 5000 });

function search(name: string, where: SQL | undefined) {
  // One lower bound, so that the index scan starts there and never in the history.
  const isFound = and(
    sql`matches.listed and matches.cancelled_at is null and matches.occupied < matches.capacity
      and matches.level = any(${placeholder('levels')})
      and (matches.start_at, matches.id) > (${placeholder('afterStart')}, ${placeholder('afterId')})`,
    where,
  );
  const order = [matches.startAt, matches.id];
  const selectVersions = statement(`${name}_versions`, (db) =>
    db
      .select({ version: matchVersion })
      .from(matches)
      .where(isFound)
      .orderBy(...order)
      .limit(PAGE_SIZE + 1),
  );
  const selectWhole = statement(name, (db) =>
    selectMatches(db)
      .where(isFound)
      .orderBy(...order)
      .limit(PAGE_SIZE + 1),
  );

  return async (db: Db, { catalogueRevision }: Caller, values: Record<string, unknown>) => {
    const keyOf = ({ version }: { version: string }) => `${version} ${catalogueRevision}`;
    const known = (await selectVersions(db, values)).map((row) => knownMatches.get(keyOf(row)));
    if (known.every((row) => row !== undefined)) return known;
    const rows = await selectWhole(db, values);
    for (const row of rows) knownMatches.set(keyOf(row), row);
    return rows;
  };
}

const searchCentre = search(
  'find_at_centre',
  sql`matches.centre_id = ${placeholder('centreId')} and matches.start_at < ${placeholder('before')}`,
);
const searchEverywhere = search('find_everywhere', undefined);
const searchDayEverywhere = search(
  'find_day_everywhere',
  sql`exists (
    select from json_to_recordset(${placeholder('days')}) as day(centre text, "from" timestamptz, "to" timestamptz)
    where day.centre = matches.centre_id and matches.start_at >= day."from" and matches.start_at < day."to")`,
);

/** Where a page starts: after the cursor, and no earlier than `earliest`. */
function startOfPage(cursor: string | undefined, earliest: number) {
  const [start = 0, afterId = ''] = cursor?.split('.') ?? [];
  return Number(start) >= earliest
    ? { afterStart: new Date(Number(start)), afterId }
    : { afterStart: new Date(earliest), afterId: '' };
}

/** A date means each centre's own opening day. */
export async function findMatches(
  services: Services,
  caller: Caller,
  { centreId, date, level, cursor }: MatchSearch,
): Promise<FoundMatches> {
  const { db } = services.database;
  const now = services.now();
  const valuesFrom = (start = 0) => ({
    levels: level?.length ? level : LEVELS,
    ...startOfPage(cursor, Math.max(start, now.getTime() + 1)),
  });

  const centre = centreId ? (await readVenue(services, caller, centreId)).centre : undefined;
  let rows;
  if (centre) {
    const day = date ? openingDay(centre, date) : undefined;
    rows = await searchCentre(db, caller, {
      centreId,
      before: new Date(day?.end ?? FAR_FUTURE),
      ...valuesFrom(day?.start),
    });
  } else if (date) {
    const days = (await listCentres(services, caller)).map((each) => {
      const { start, end } = openingDay(each, date);
      return { centre: each.id, from: new Date(start), to: new Date(end) };
    });
    rows = await searchDayEverywhere(db, caller, { days: JSON.stringify(days), ...valuesFrom() });
  } else {
    rows = await searchEverywhere(db, caller, valuesFrom());
  }

  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (last) => `${last.startAt.getTime()}.${last.id}`);
  return {
    items: items.map((row) => toMatch(services, caller.user, row)),
    nextCursor,
    dates: centre ? calendarOf(centre, now).dates : [],
  };
}
