import { and, sql, type SQL } from 'drizzle-orm';
import type { FoundMatches, MatchSearch } from '../../src/types/api/matches';
import { LEVELS, type Level } from '../../src/types/rules/limits';
import type { Caller } from '../auth/roles';
import { readCatalogue, readVenue } from '../centres/catalogue';
import { placeholder, statement } from '../db/database';
import { matches } from '../db/schema';
import { toPage } from '../http/paging';
import type { Services } from '../services';
import { ALWAYS, calendarOf, openingDay, rangeOf, type Hours, type Span } from '../time';
import { hasPlaceFor } from '../users/kept-out';
import { selectMatches } from './row';
import { toMatch } from './view';

const PAGE_SIZE = 20;

// One lower bound, so that the index scan starts there and never in the history.
const isOffered = sql`matches.listed and ${hasPlaceFor(placeholder('userId'))}
  and matches.level = any(${placeholder('levels')})
  and (matches.start_at, matches.id) > (${placeholder('afterStart')}, ${placeholder('afterId')})
  and matches.start_at < ${placeholder('before')}`;

interface Wanted {
  userId: string;
  levels: readonly Level[];
  afterStart: Date;
  afterId: string;
  before: Date;
}
type Somewhere = { centreIds?: string[] };
type OnADay = Somewhere & { days: string };
type Kind = { hours: Hours; centreIds: string[] | null };

const search = <Values>(name: string, where: SQL | undefined) =>
  statement<Wanted & Values>(name)((db) =>
    selectMatches(db, sql`to_user_id = ${placeholder('userId')}`)
      .where(where)
      .orderBy(matches.startAt, matches.id)
      .limit(PAGE_SIZE + 1),
  );

const searchCentre = search<{ centreId: string }>(
  'find_at_centre',
  and(isOffered, sql`matches.centre_id = ${placeholder('centreId')}`),
);

const isOfferedThatDay = sql`${isOffered} and matches.start_at <@ (
  select span from json_to_recordset(${placeholder('days')}::json) day (span tstzrange, "centreIds" text[])
  where matches.centre_id = any("centreIds") or "centreIds" is null order by "centreIds" is null limit 1)`;
const onePage = sql.raw(`order by start_at, id limit ${PAGE_SIZE + 1}`);

/** Reads a page at each centre, since a filter over the chain's matches would pass those of every other. */
const atCentres = (where: SQL) => sql`matches.id = any(array(
  select id from unnest(${placeholder('centreIds')}::text[]) wanted (centre),
    lateral (select id, start_at from matches where centre_id = wanted.centre and ${where} ${onePage}) found ${onePage}))`;

const SOME_CENTRES = {
  anyDay: search<Somewhere>('find_at_centres', atCentres(isOffered)),
  oneDay: search<OnADay>('find_day_at_centres', atCentres(isOfferedThatDay)),
};
const ALL_CENTRES = {
  anyDay: search<Somewhere>('find_everywhere', isOffered),
  oneDay: search<OnADay>('find_day_everywhere', isOfferedThatDay),
};

/** The date's span at each kind of centre, and the span that holds them all. */
function dayAcross(kinds: Kind[], date: string) {
  const days = kinds.map(({ hours, centreIds }) => ({ centreIds, span: openingDay(hours, date) }));
  return {
    days: JSON.stringify(days.map((day) => ({ ...day, span: rangeOf(day.span) }))),
    start: Math.min(ALWAYS.end, ...days.map(({ span }) => span.start)),
    end: Math.max(ALWAYS.start, ...days.map(({ span }) => span.end)),
  };
}

/** Every date that is bookable at one of these centres. */
function datesAcross(kinds: Kind[], now: Date) {
  const calendars = new Set(kinds.map(({ hours }) => calendarOf(hours, now).dates));
  return [...new Set([...calendars].flat())].sort();
}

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
  { centreId, centreIds, date, level, cursor }: MatchSearch,
): Promise<FoundMatches> {
  const { db } = services.database;
  const now = services.now();
  const within = ({ start, end }: Span) => ({
    userId: caller.user.id,
    levels: level?.length ? level : LEVELS,
    before: new Date(end),
    ...startOfPage(cursor, Math.max(start, now.getTime() + 1)),
  });

  const centre = centreId ? (await readVenue(services, caller, centreId)).centre : undefined;
  const { venues, weekKinds } = await readCatalogue(services, caller);
  const chosen = centreIds?.flatMap((id) => venues.get(id)?.centre ?? []);
  const kinds = chosen?.map((hours) => ({ hours, centreIds: [hours.id] })) ?? weekKinds;
  const { anyDay, oneDay } = centreIds ? SOME_CENTRES : ALL_CENTRES;
  let rows;
  if (centre) {
    rows = await searchCentre(db, {
      centreId: centre.id,
      ...within(date ? openingDay(centre, date) : ALWAYS),
    });
  } else if (date) {
    const day = dayAcross(kinds, date);
    rows = await oneDay(db, { centreIds, days: day.days, ...within(day) });
  } else {
    rows = await anyDay(db, { centreIds, ...within(ALWAYS) });
  }

  const { items, nextCursor } = toPage(rows, PAGE_SIZE, (last) => `${last.startAt.getTime()}.${last.id}`);
  return {
    items: items.map((row) => toMatch(services, caller.user, row)),
    nextCursor,
    dates: centre ? calendarOf(centre, now).dates : datesAcross(kinds, now),
  };
}
