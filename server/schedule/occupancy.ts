import { sql, type SQLWrapper } from 'drizzle-orm';
import type { Pitch } from '../../src/types/api/centres';
import { MAX_BOOKING_MINUTES } from '../../src/types/limits';
import { ONE_ROW, only, statement, type Db } from '../db/database';
import { epochMs, packed } from '../db/packed';
import { blocks, bookings, closures } from '../db/schema';
import type { Span } from '../time';

export interface Occupation extends Span {
  pitchId: string;
  id: string;
  kind: 'booking' | 'block' | 'closure';
  /** The account that holds a booking, if one does. */
  userId: string | null;
}

const centreId = sql.placeholder('centreId');
const from = sql`${sql.placeholder('from')}::timestamptz`;
const to = sql`${sql.placeholder('to')}::timestamptz`;

/** A booking's greatest length keeps the index scan clear of the history. */
export const bookingsEndingAfter = (centre: string | SQLWrapper, instant: Date | SQLWrapper) =>
  sql`${bookings.centreId} = ${centre} and ${bookings.status} = 'confirmed' and ${bookings.endAt} > ${instant}
    and ${bookings.startAt} > ${instant}::timestamptz - interval '${sql.raw(String(MAX_BOOKING_MINUTES))} minutes'`;

export const bookingsInSpan = sql`${bookingsEndingAfter(centreId, from)} and ${bookings.startAt} < ${to}`;

export const blocksInSpan = sql`${blocks.centreId} = ${centreId} and ${blocks.endAt} > ${from} and ${blocks.startAt} < ${to}`;

export const closuresInSpan = sql`${closures.centreId} = ${centreId} and ${closures.endAt} > ${from} and ${closures.startAt} < ${to}`;

export const spanValues = (centre: string, { start, end }: Span) => ({
  centreId: centre,
  from: new Date(start),
  to: new Date(end),
});

const occupations = packed(
  {
    id: sql`id`,
    kind: sql`kind`,
    pitchId: sql`pitch_id`,
    userId: sql`user_id`,
    start: epochMs(sql`start_at`),
    end: epochMs(sql`end_at`),
  },
  sql`from (
    select id, 'booking' as kind, pitch_id, user_id, start_at, end_at from bookings where ${bookingsInSpan}
    union all select id, 'block', pitch_id, null, start_at, end_at from blocks where ${blocksInSpan}
    union all select id, 'closure', unnest(coalesce(pitch_ids, array(select id from pitches where centre_id = ${centreId}))),
      null, start_at, end_at from closures where ${closuresInSpan}) taken`,
  ({ id, kind, pitchId, userId, start, end }): Occupation => ({
    id,
    kind: kind as Occupation['kind'],
    pitchId,
    userId: userId || null,
    start: Number(start),
    end: Number(end),
  }),
);
const selectOccupations = statement('select_occupations', (db) =>
  db.select({ all: occupations }).from(ONE_ROW),
);

/** What overlaps a span at a centre: confirmed bookings, blocks, and closures once for each of their pitches. */
export const readOccupations = async (db: Db, centre: string, span: Span) =>
  only(await selectOccupations(db, spanValues(centre, span))).all;

export const readOccupationsOfPitch = async (db: Db, pitch: Pitch, span: Span) =>
  (await readOccupations(db, pitch.centreId, span)).filter(({ pitchId }) => pitchId === pitch.id);
