import { sql } from 'drizzle-orm';
import type { AffectedBooking, ClosureRange, NewClosure } from '../../src/types/api/schedule';
import type { Me } from '../../src/types/api/users';
import { MAX_CANCELLED_BY_CLOSURE } from '../../src/types/hours-rules';
import { plural } from '../../src/types/phrases';
import { requireStaffOf, type Caller } from '../auth/roles';
import { readVenue } from '../centres/catalogue';
import { lockVenue, requireOwnPitches } from '../centres/centres';
import { statement, type Db } from '../db/database';
import { bookings } from '../db/schema';
import { holderName, joinHolder } from '../desk/holders';
import { invalidField, Refusal } from '../refusal';
import { placeClosure, spanToClose } from '../schedule/closures';
import { bookingsInSpan, spanValues } from '../schedule/occupancy';
import type { Services } from '../services';
import { timesOf, type Hours } from '../time';
import type { Write } from '../writes/write';
import { cancelTogether } from './cancel-together';

const { placeholder } = sql;

const selectAffected = statement('select_affected_bookings', (db) =>
  db
    .select({
      id: sql<string>`bookings.id`,
      pitchName: sql<string>`pitches.name`,
      startAt: sql`bookings.start_at`.mapWith(bookings.startAt),
      endAt: sql`bookings.end_at`.mapWith(bookings.endAt),
      name: holderName,
      phone: sql<string | null>`customers.phone`,
      paidCents: sql`bookings.paid_cents`.mapWith(Number),
      currency: sql<string>`bookings.currency`,
      isToldByApp: sql<boolean>`users.email is not null`,
    })
    .from(sql`bookings join pitches on pitches.id = bookings.pitch_id ${joinHolder}`)
    .where(sql`${bookingsInSpan} and coalesce(bookings.pitch_id = any(${placeholder('pitchIds')}), true)`)
    .orderBy(sql`bookings.start_at, pitches.name, bookings.id`)
    .limit(MAX_CANCELLED_BY_CLOSURE + 1),
);

/** The bookings that have not ended and lie in the days and pitches of a closure. */
async function readAffected(db: Db, centre: Hours & { id: string }, range: ClosureRange, now: Date) {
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

export async function previewClosure(
  services: Services,
  caller: Caller,
  centreId: string,
  range: ClosureRange,
): Promise<AffectedBooking[]> {
  requireStaffOf(caller.user, centreId);
  const { centre, pitches: ownPitches } = await readVenue(services, caller, centreId);
  requireOwnPitches(ownPitches, range.pitchIds, 'pitchIds');
  const rows = await readAffected(services.database.db, centre, range, services.now());
  return rows.map((row) => ({ ...row, ...timesOf(centre.timezone, row.startAt, row.endAt) }));
}

export async function closeDays(w: Write, user: Me, centreId: string, closure: NewClosure) {
  const { centre, ownPitches } = await lockVenue(w.tx, user, centreId);
  requireOwnPitches(ownPitches, closure.pitchIds, 'pitchIds');
  const ids = (await readAffected(w.tx, centre, closure, w.now())).map(({ id }) => id);

  const mayCancel = new Set(closure.cancelBookings ? (closure.shownBookingIds ?? ids) : []);
  if (ids.some((id) => !mayCancel.has(id))) {
    throw new Refusal(
      'slot_taken',
      `${plural(ids.length, 'booking is', 'bookings are')} in the way. Agree to cancel, or choose other days or pitches.`,
    );
  }
  if (ids.length > 0) await cancelTogether(w, ids, user.id, closure.reason);
  return placeClosure(w, centre, closure);
}
