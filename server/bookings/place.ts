// The one way that time on a pitch is booked, whoever asks. What a player may ask for is in policy.ts.
import { sql } from 'drizzle-orm';
import type { Pitch } from '../../src/types/api/centres';
import type { CentreRow } from '../centres/centres';
import { ONE_ROW, only, statement, violated } from '../db/database';
import { newId } from '../db/ids';
import { insertOfRows } from '../db/rows';
import { bookings } from '../db/schema';
import { toUser } from '../live/hints';
import { Refusal } from '../refusal';
import { hintOccupancy } from '../schedule/hints';
import { minutesOutsideHours } from '../schedule/outside-hours';
import { termValues, withTerms, type TermOwner, type TermValues } from '../search-index/terms';
import { openingDayAt, type Hours, type Span } from '../time';
import type { Write } from '../writes/write';

export interface Position {
  /** Locked by this transaction. */
  pitch: Pitch;
  span: Span;
}

/** Where and when a booking is, as it is stored. */
export const columnsOfPosition = (centre: Hours, { pitch, span }: Position) => ({
  pitchId: pitch.id,
  startAt: new Date(span.start),
  endAt: new Date(span.end),
  openingDay: openingDayAt(centre, new Date(span.start)).date,
  outsideMinutes: minutesOutsideHours(centre, span),
});

/** Whose the bookings are. One with a customer is made at the desk. */
export type Holder = Pick<
  typeof bookings.$inferInsert,
  'customerId' | 'seriesId' | 'note' | 'createdById'
> & {
  userId: string | null;
};

/** The rows of bookings that are made in one step. */
export const draftBookings = (
  now: Date,
  centre: CentreRow,
  holder: Holder,
  wanted: (Position & { priceCents: number; seriesWeek?: number; seriesLane?: number })[],
) =>
  wanted.map((one, index) => ({
    ...holder,
    ...columnsOfPosition(centre, one),
    id: newId(now),
    centreId: centre.id,
    status: 'confirmed' as const,
    priceCents: one.priceCents,
    seriesWeek: one.seriesWeek,
    seriesLane: one.seriesLane,
    currency: centre.currency,
    createdAt: now,
    createdCount: index === 0 ? wanted.length : 0,
  }));

const insertion = insertOfRows(bookings, [
  'id',
  'centreId',
  'pitchId',
  'userId',
  'customerId',
  'seriesId',
  'seriesWeek',
  'seriesLane',
  'note',
  'startAt',
  'endAt',
  'openingDay',
  'outsideMinutes',
  'status',
  'priceCents',
  'currency',
  'createdAt',
  'createdById',
  'createdCount',
]);

// `on conflict` would search the pitch's times once before the insert and again after it.
const insertBookings = statement<TermValues & { rows: string }>('insert_bookings')((db) =>
  withTerms(db, db.$with('placed', {}).as(insertion))
    .select({ done: sql`1` })
    .from(ONE_ROW),
);

export const slotTaken = () => new Refusal('slot_taken', 'Slot just taken. Pick another time or pitch.');

/** Stores all the drafts or none. Blackouts and closures are the caller's to check. `bookers` join the desk's search. */
export async function placeBookings(
  w: Write,
  drafts: ReturnType<typeof draftBookings>,
  bookers: TermOwner[] = [],
) {
  const values = { rows: JSON.stringify(drafts), ...termValues(bookers) };
  await insertBookings(w.tx, values).catch((error: unknown) => {
    throw violated('bookings_no_overlap', error) ? slotTaken() : error;
  });
  const { id, centreId, userId } = only(drafts);
  hintOccupancy(w, centreId);
  if (userId) w.hint([toUser(userId)], { topic: 'booking', id: drafts.length === 1 ? id : undefined });
}
