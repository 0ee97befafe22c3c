import { and, eq, gt, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Centre, Pitch } from '../../src/types/api/centres';
import type { Blackout } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { blackouts, bookings } from '../db/schema';
import { found, Refusal } from '../refusal';
import { onSameClock, spanOf, timesOf, type Span } from '../time';
import type { Write } from '../writes/write';
import { hintOccupancy } from './hints';
import { blackoutsInSpan, readOccupationsOfPitch, spanValues, type SpanValues } from './occupancy';

const selectBlackouts = statement<SpanValues>('select_blocks')((db) =>
  db
    .select({
      id: blackouts.id,
      pitchId: blackouts.pitchId,
      startAt: blackouts.startAt,
      endAt: blackouts.endAt,
      bookingId: blackouts.bookingId,
      reason: sql<string>`coalesce(${blackouts.reason}, ${bookings.cancelReason}, 'Booking cancelled')`,
    })
    .from(blackouts)
    .leftJoin(bookings, eq(bookings.id, blackouts.bookingId))
    .where(blackoutsInSpan)
    .orderBy(blackouts.startAt),
);

export async function readBlackouts(db: Db, centre: Centre, span: Span): Promise<Blackout[]> {
  const rows = await selectBlackouts(db, spanValues(centre.id, span));
  return rows.map((row) => ({ ...row, ...timesOf(centre.timezone, row.startAt, row.endAt) }));
}

const hasReason = async (db: Db, id: string, reason: string) =>
  (await db.$count(blackouts, and(eq(blackouts.id, id), eq(blackouts.reason, reason)))) > 0;

/** Blacks out time on a locked pitch. Asking again for the same time and reason returns the blackout that is there. */
export async function placeBlackout(
  w: Write,
  pitch: Pitch,
  span: Span,
  why: { reason: string } | { bookingId: string },
) {
  const inTheWay = await readOccupationsOfPitch(w.tx, pitch, span);
  if (inTheWay.some(({ kind }) => kind === 'booking'))
    throw new Refusal('slot_taken', 'This slot is booked. Cancel the booking first, then block it.');
  const others = inTheWay.filter(({ kind }) => kind === 'block');
  const repeated = others.find(({ start, end }) => start === span.start && end === span.end);
  if (repeated && (!('reason' in why) || (await hasReason(w.tx, repeated.id, why.reason))))
    return { id: repeated.id };
  if (others.length > 0)
    throw new Refusal(
      'slot_taken',
      'Some of this time is already blocked. Free that block, or pick another time.',
    );

  const id = newId(w.now());
  const { id: pitchId, centreId } = pitch;
  await w.tx
    .insert(blackouts)
    .values({ id, pitchId, centreId, startAt: new Date(span.start), endAt: new Date(span.end), ...why });
  hintOccupancy(w, centreId);
  return { id };
}

export async function removeBlackout(w: Write, user: Me, id: string) {
  const [blackout] = await w.tx
    .select({ centreId: blackouts.centreId })
    .from(blackouts)
    .where(eq(blackouts.id, id));
  const { centreId } = found(blackout, 'block');
  requireStaffOf(user, centreId);
  await w.tx.delete(blackouts).where(eq(blackouts.id, id));
  hintOccupancy(w, centreId);
}

/** Staff black out 18:00, not an instant, so a blackout stays at 18:00 when the centre's zone is corrected. */
export async function keepBlackoutsOnTheClock(
  { tx, now }: Write,
  centreId: string,
  from: string,
  to: string,
) {
  const ahead = await tx
    .select()
    .from(blackouts)
    .where(and(eq(blackouts.centreId, centreId), gt(blackouts.endAt, now())));
  for (const { id, startAt, endAt } of ahead) {
    const { start, end } = onSameClock(spanOf({ startAt, endAt }), from, to);
    await tx
      .update(blackouts)
      .set({ startAt: new Date(start), endAt: new Date(end) })
      .where(eq(blackouts.id, id));
  }
}

/** A blackout's note that repeats the reason why one of these bookings was cancelled then refers to that reason. */
export async function eraseRepeatedReasons(tx: Db, whichBookings: SQL) {
  const repeatsReason = and(
    eq(blackouts.centreId, bookings.centreId),
    eq(blackouts.pitchId, bookings.pitchId),
    gt(blackouts.endAt, bookings.startAt),
    gt(bookings.endAt, blackouts.startAt),
    eq(blackouts.reason, bookings.cancelReason),
  );
  await tx
    .update(blackouts)
    .set({ reason: null, bookingId: bookings.id })
    .from(bookings)
    .where(and(whichBookings, isNotNull(bookings.cancelReason), repeatsReason));
}
