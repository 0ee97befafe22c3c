import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Pitch } from '../../src/types/api/centres';
import { MAX_BOOKING_MINUTES } from '../../src/types/rules/limits';
import { ONE_ROW, only, placeholder, statement, type Db } from '../db/database';
import { epochMs, packed } from '../db/packed';
import { blackouts, bookings, closures } from '../db/schema';
import type { Span } from '../time';

export interface Occupation extends Span {
  pitchId: string;
  id: string;
  kind: 'booking' | 'block' | 'closure';
  /** The account that holds a booking, if one does. */
  userId: string | null;
}

type Scope = Record<'centreId' | 'from' | 'to', SQLWrapper>;

/** The centre and span that `spanValues` fills in. */
const ASKED: Scope = {
  centreId: placeholder('centreId'),
  from: sql`${placeholder('from')}::timestamptz`,
  to: sql`${placeholder('to')}::timestamptz`,
};

/** A booking's greatest length keeps the index scan clear of the history. */
export const bookingsEndingAfter = (centre: string | SQLWrapper, instant: Date | SQLWrapper) =>
  sql`${bookings.centreId} = ${centre} and ${bookings.status} = 'confirmed' and ${bookings.endAt} > ${instant}
    and ${bookings.startAt} > ${instant}::timestamptz - interval '${sql.raw(String(MAX_BOOKING_MINUTES))} minutes'`;

const bookingsIn = ({ centreId, from, to }: Scope) =>
  sql`${bookingsEndingAfter(centreId, from)} and ${bookings.startAt} < ${to}`;

const rowsIn = (table: typeof blackouts | typeof closures, { centreId, from, to }: Scope) =>
  sql`${table.centreId} = ${centreId} and ${table.endAt} > ${from} and ${table.startAt} < ${to}`;

export const bookingsInSpan = bookingsIn(ASKED);
export const blackoutsInSpan = rowsIn(blackouts, ASKED);
export const closuresInSpan = rowsIn(closures, ASKED);

export const spanValues = (centre: string, { start, end }: Span) => ({
  centreId: centre,
  from: new Date(start),
  to: new Date(end),
});
export type SpanValues = ReturnType<typeof spanValues>;

/** The earliest start of the blackouts and closures of a pitch that end after `from`, as SQL over `pitches`. */
export const pitchShutFrom = (from: SQLWrapper) =>
  sql`least(
    (select min(start_at) from blocks where centre_id = pitches.centre_id and end_at > ${from} and pitch_id = pitches.id),
    (select min(start_at) from closures where centre_id = pitches.centre_id and end_at > ${from}
      and coalesce(pitches.id = any(pitch_ids), true)))`.mapWith(closures.startAt) as SQL<Date | null>;

const occupations = (source: SQL) =>
  packed(
    {
      id: sql`id`,
      kind: sql`kind`,
      pitchId: sql`pitch_id`,
      userId: sql`user_id`,
      start: epochMs(sql`start_at`),
      end: epochMs(sql`end_at`),
    },
    source,
    ({ id, kind, pitchId, userId, start, end }): Occupation => ({
      id,
      kind: kind as Occupation['kind'],
      pitchId,
      userId: userId || null,
      start: Number(start),
      end: Number(end),
    }),
  );

const takenIn = (scope: Scope) => sql`(
  select id, 'booking' as kind, pitch_id, user_id, start_at, end_at from bookings where ${bookingsIn(scope)}
  union all select id, 'block', pitch_id, null, start_at, end_at from blocks where ${rowsIn(blackouts, scope)}
  union all select id, 'closure', unnest(coalesce(pitch_ids, array(select id from pitches where centre_id = ${scope.centreId}))),
    null, start_at, end_at from closures where ${rowsIn(closures, scope)}) taken`;

const selectOccupations = statement<SpanValues>('select_occupations')((db) =>
  db.select({ all: occupations(sql`from ${takenIn(ASKED)}`) }).from(ONE_ROW),
);

const selectOccupationsOfMany = statement<{ centreIds: string[]; starts: string[]; ends: string[] }>(
  'select_occupations_of_many',
)((db) => {
  const asked = sql`unnest(${placeholder('centreIds')}::text[], ${placeholder('starts')}::timestamptz[],
    ${placeholder('ends')}::timestamptz[]) asked (centre, since, until)`;
  const each = { centreId: sql`asked.centre`, from: sql`asked.since`, to: sql`asked.until` };
  return db.select({ all: occupations(sql`from ${asked}, lateral ${takenIn(each)}`) }).from(ONE_ROW);
});

/** What overlaps a span at a centre: confirmed bookings, blackouts, and closures once for each of their pitches. */
export const readOccupations = async (db: Db, centre: string, span: Span) =>
  only(await selectOccupations(db, spanValues(centre, span))).all;

export const readOccupationsOfPitch = async (db: Db, pitch: Pitch, span: Span) =>
  (await readOccupations(db, pitch.centreId, span)).filter(({ pitchId }) => pitchId === pitch.id);

/** `readOccupations` for several centres in one query, each with a span of its own. */
export async function readOccupationsOfMany(db: Db, asked: (Span & { centreId: string })[]) {
  const rows = await selectOccupationsOfMany(db, {
    centreIds: asked.map(({ centreId }) => centreId),
    starts: asked.map(({ start }) => new Date(start).toISOString()),
    ends: asked.map(({ end }) => new Date(end).toISOString()),
  });
  return only(rows).all;
}
