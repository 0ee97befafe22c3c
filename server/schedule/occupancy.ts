import { sql } from 'drizzle-orm';
import { SLOT_MINUTES } from '../../src/types/limits';
import { statement, type Db } from '../db/database';
import { blocks, bookings } from '../db/schema';
import type { Span } from './time';

export interface Occupation extends Span {
  pitchId: string;
  /** Null for a block. */
  userId: string | null;
  id: string;
}

const centreId = sql.placeholder('centreId');
const from = sql`${sql.placeholder('from')}::timestamptz`;
const to = sql`${sql.placeholder('to')}::timestamptz`;

/** No booking is longer than the longest slot, which keeps the index scan clear of the history. */
export const bookingsInSpan = sql`${bookings.centreId} = ${centreId} and ${bookings.status} = 'confirmed'
  and ${bookings.startAt} > ${from} - interval '${sql.raw(String(SLOT_MINUTES.max))} minutes'
  and ${bookings.startAt} < ${to} and ${bookings.endAt} > ${from}`;

export const blocksInSpan = sql`${blocks.centreId} = ${centreId} and ${blocks.endAt} > ${from} and ${blocks.startAt} < ${to}`;

export const spanValues = (centre: string, { start, end }: Span) => ({
  centreId: centre,
  from: new Date(start),
  to: new Date(end),
});

const epochSpan = {
  start: sql<number>`date_part('epoch', start_at) * 1000`,
  end: sql<number>`date_part('epoch', end_at) * 1000`,
};

const selectOccupations = statement('select_occupations', (db) =>
  db
    .select({ id: bookings.id, pitchId: bookings.pitchId, userId: sql<string | null>`user_id`, ...epochSpan })
    .from(bookings)
    .where(bookingsInSpan)
    .unionAll(
      db
        .select({ id: blocks.id, pitchId: blocks.pitchId, userId: sql<string | null>`null`, ...epochSpan })
        .from(blocks)
        .where(blocksInSpan),
    ),
);

/** The confirmed bookings and the blocks of a centre that overlap a span. */
export const readOccupations = (db: Db, centre: string, span: Span): Promise<Occupation[]> =>
  selectOccupations(db, spanValues(centre, span));
