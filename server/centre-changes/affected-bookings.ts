// The bookings that a closure cancels, before it and after.
import { sql, type SQL } from 'drizzle-orm';
import type { AffectedBooking, ClosureRange } from '../../src/types/api/schedule';
import { MAX_CANCELLED_BY_CLOSURE } from '../../src/types/rules/hours';
import { requireOwnPitches } from '../centres/centres';
import type { StaffRead } from '../centres/staff-read';
import { holderName, joinHolder } from '../customers/holders';
import { placeholder, statement, type Db } from '../db/database';
import { bookings, callersToRing } from '../db/schema';
import { invalidField } from '../refusal';
import { spanToClose } from '../schedule/closures';
import { bookingsInSpan, spanValues, type SpanValues } from '../schedule/occupancy';
import { timesOf, type Hours } from '../time';

const affectedWhere = <Values extends object>(name: string, condition: SQL) =>
  statement<Values>(name)((db) =>
    db
      .select({
        id: sql<string>`bookings.id`,
        pitchName: sql<string>`pitches.name`,
        startAt: sql`bookings.start_at`.mapWith(bookings.startAt),
        endAt: sql`bookings.end_at`.mapWith(bookings.endAt),
        name: holderName,
        customerId: sql<string | null>`bookings.customer_id`,
        email: sql<string | null>`customers.email`,
        phone: sql<string | null>`customers.phone`,
        paidCents: sql`bookings.paid_cents`.mapWith(Number),
        currency: sql<string>`bookings.currency`,
        isToldByApp: sql<boolean>`users.email is not null`,
      })
      .from(sql`bookings join pitches on pitches.id = bookings.pitch_id ${joinHolder}`)
      .where(condition)
      .orderBy(sql`bookings.start_at, pitches.name, bookings.id`)
      .limit(MAX_CANCELLED_BY_CLOSURE + 1),
  );

const selectAffected = affectedWhere<SpanValues & { pitchIds: string[] | null }>(
  'select_affected_bookings',
  sql`${bookingsInSpan} and coalesce(bookings.pitch_id = any(${placeholder('pitchIds')}), true)`,
);
const selectCallers = affectedWhere<{ centreId: string; now: Date }>(
  'select_callers_to_ring',
  sql`customers.name is not null and bookings.id = any(array(select booking_id from callers_to_ring
    where centre_id = ${placeholder('centreId')} and end_at > ${placeholder('now')}::timestamptz))
    and not exists (select from bookings again where again.customer_id = bookings.customer_id and again.status = 'confirmed'
      and again.end_at > bookings.start_at and again.start_at < bookings.end_at and again.pitch_id = bookings.pitch_id)`,
);
type Row = Awaited<ReturnType<typeof selectAffected>>[number];

const withTimes = ({ timezone }: Hours, rows: Row[]): AffectedBooking[] =>
  rows.map((row) => ({ ...row, ...timesOf(timezone, row.startAt, row.endAt) }));

/** The bookings that have not ended and lie in the days and pitches of a closure. */
export async function readAffected(db: Db, centre: Hours & { id: string }, range: ClosureRange, now: Date) {
  const span = spanToClose(centre, range, now);
  const rows = await selectAffected(db, { ...spanValues(centre.id, span), pitchIds: range.pitchIds ?? null });
  if (rows.length > MAX_CANCELLED_BY_CLOSURE) {
    throw invalidField(
      'toDate',
      `One closure can cancel at most ${MAX_CANCELLED_BY_CLOSURE} bookings. Close fewer days at a time.`,
    );
  }
  return rows;
}

export async function previewClosure({ db, now, centre, pitches }: StaffRead, range: ClosureRange) {
  requireOwnPitches(pitches, range.pitchIds, 'pitchIds');
  return withTimes(centre, await readAffected(db, centre, range, now));
}

export async function keepCallersToRing(tx: Db, centreId: string, cancelled: Row[]) {
  const untold = cancelled.filter(({ isToldByApp }) => !isToldByApp);
  if (untold.length === 0) return;
  await tx.insert(callersToRing).values(untold.map(({ id, endAt }) => ({ bookingId: id, centreId, endAt })));
}

/** Each is listed until the time that they had booked is over, they have it again, or they are erased. */
export async function listCallersToRing({ db, now, centre }: StaffRead) {
  const rows = await selectCallers(db, { centreId: centre.id, now });
  // An account made since the closure has had no word of it.
  return withTimes(centre, rows).map((booking) => ({ ...booking, isToldByApp: false }));
}
