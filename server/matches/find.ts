import { and, sql, type SQL } from 'drizzle-orm';
import type { FoundMatches, MatchSearch } from '../../src/types/api/matches';
import { weekdayBefore, weekdayOf } from '../../src/types/rules/hours';
import { LEVELS, type Level } from '../../src/types/rules/limits';
import type { Caller } from '../auth/roles';
import { readCatalogue, readVenue } from '../centres/catalogue';
import { statement } from '../db/database';
import { matches } from '../db/schema';
import { toPage } from '../http/paging';
import type { Services } from '../services';
import {
  ALWAYS,
  calendarOf,
  openingDay,
  rangeOf,
  spanOfDays,
  turnAfter,
  type Hours,
  type Span,
} from '../time';
import { apartFrom } from '../users/blocked-players';
import { mailboxHashOf } from '../users/mailboxes';
import { selectMatches } from './row';
import { toMatch } from './view';

const PAGE_SIZE = 20;
const { placeholder } = sql;

// One lower bound, so that the index scan starts there and never in the history.
const isOffered = sql`matches.listed and matches.cancelled_at is null and matches.occupied < matches.capacity
  and matches.level = any(${placeholder('levels')})
  and (matches.start_at, matches.id) > (${placeholder('afterStart')}, ${placeholder('afterId')})
  and matches.start_at < ${placeholder('before')}
  and matches.organiser_id not in ${apartFrom(placeholder('userId'))}
  and ${placeholder('mailboxHash')} <> all(matches.removed_mailboxes)`;

interface Wanted {
  userId: string;
  mailboxHash: string;
  levels: readonly Level[];
  afterStart: Date;
  afterId: string;
  before: Date;
}
type Somewhere = { centreIds?: string[] };
type OnADay = Somewhere & ReturnType<typeof dayAcross>['values'];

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

/** `turnAfter` in SQL, for the weekday in a placeholder. */
function turnAfterIn(name: string) {
  const hours = sql`(own.days -> (${placeholder(name)}::int - 1))`;
  return sql`case when ${hours} ->> 'closeTime' <= ${hours} ->> 'openTime' then ${hours} ->> 'closeTime' else '00:00' end`;
}

// `days` has the date's span for each zone and pair of times at which an opening day begins and ends.
// `shared` is what those spans have in common, where no centre need be looked up.
const onItsOwnDay = sql`(matches.start_at <@ ${placeholder('shared')}::tstzrange or matches.start_at <@ (
    select (${placeholder('days')}::jsonb ->> concat_ws(' ', timezone, ${turnAfterIn('eve')}, ${turnAfterIn('weekday')}))::tstzrange
    from centres own where own.id = matches.centre_id))`;

const isOfferedThatDay = sql`${isOffered} and ${onItsOwnDay}`;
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

/** What `onItsOwnDay` needs, and the span that holds the date at all of these centres. */
function dayAcross(kinds: Hours[], date: string) {
  const weekday = weekdayOf(date);
  const eve = weekdayBefore(weekday);
  const days = kinds.map((hours) => ({
    kind: `${hours.timezone} ${turnAfter(hours, eve)} ${turnAfter(hours, weekday)}`,
    ...spanOfDays(hours, date, date),
  }));
  const [starts, ends] = [days.map(({ start }) => start), days.map(({ end }) => end)];
  const shared = { start: Math.max(ALWAYS.start, ...starts), end: Math.min(ALWAYS.end, ...ends) };
  return {
    values: {
      shared: shared.start < shared.end ? rangeOf(shared) : 'empty',
      eve,
      weekday,
      days: JSON.stringify(Object.fromEntries(days.map((day) => [day.kind, rangeOf(day)]))),
    },
    start: Math.min(ALWAYS.end, ...starts),
    end: Math.max(ALWAYS.start, ...ends),
  };
}

/** Every date that is bookable at one of these centres. */
function datesAcross(kinds: Hours[], now: Date) {
  const calendars = new Set(kinds.map((hours) => calendarOf(hours, now).dates));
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
    mailboxHash: mailboxHashOf(caller.user.email),
    levels: level?.length ? level : LEVELS,
    before: new Date(end),
    ...startOfPage(cursor, Math.max(start, now.getTime() + 1)),
  });

  const centre = centreId ? (await readVenue(services, caller, centreId)).centre : undefined;
  const { venues, weekKinds } = await readCatalogue(services, caller);
  const kinds = centreIds?.flatMap((id) => venues.get(id)?.centre ?? []) ?? weekKinds;
  const { anyDay, oneDay } = centreIds ? SOME_CENTRES : ALL_CENTRES;
  let rows;
  if (centre) {
    rows = await searchCentre(db, {
      centreId: centre.id,
      ...within(date ? openingDay(centre, date) : ALWAYS),
    });
  } else if (date) {
    const day = dayAcross(kinds, date);
    rows = await oneDay(db, { centreIds, ...day.values, ...within(day) });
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
