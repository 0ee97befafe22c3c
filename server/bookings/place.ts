// Taking and freeing time on a pitch, whoever asks. What a player may ask for is in policy.ts.
import { inArray, sql } from 'drizzle-orm';
import type { Pitch } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import type { CentreRow } from '../centres/centres';
import { only, statement, together } from '../db/database';
import { newId } from '../db/ids';
import { bookings } from '../db/schema';
import { toUser } from '../live/hints';
import { Refusal } from '../refusal';
import { hintOccupancy } from '../schedule/hints';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import type { Span } from '../time';
import { termValues, withTerms } from '../users/search-terms';
import type { Write } from '../writes/write';
import type { HeldBooking } from './access';
import { hintBookings } from './hints';
import type { BookingRow } from './view';

const { placeholder } = sql;

const insertBooking = statement('insert_booking', (db) =>
  withTerms(db)
    .insert(bookings)
    .values({
      id: placeholder('id'),
      pitchId: placeholder('pitchId'),
      centreId: placeholder('centreId'),
      userId: placeholder('userId'),
      startAt: placeholder('startAt'),
      endAt: placeholder('endAt'),
      status: 'confirmed',
      priceCents: placeholder('priceCents'),
      currency: placeholder('currency'),
      createdAt: placeholder('now'),
    })
    .onConflictDoNothing()
    .returning({ id: bookings.id }),
);

const slotTaken = () => new Refusal('slot_taken', 'Slot just taken. Pick another time or pitch.');

interface Placing {
  centre: CentreRow;
  /** Locked by this transaction. */
  pitch: Pitch;
  span: Span;
  user: Me;
  priceCents: number;
}

export async function placeBooking(w: Write, { centre, pitch, span, user, priceCents }: Placing) {
  const now = w.now();
  const booking: Omit<BookingRow, 'bookedBy'> = {
    id: newId(now),
    centreId: centre.id,
    centreName: centre.name,
    addressText: centre.addressText,
    timezone: centre.timezone,
    pitchId: pitch.id,
    pitchName: pitch.name,
    startAt: new Date(span.start),
    endAt: new Date(span.end),
    priceCents,
    currency: centre.currency,
    status: 'confirmed',
    cancelReason: null,
    matchId: null,
    customerId: null,
    seriesId: null,
    settlement: 'unpaid',
  };
  const [inTheWay, inserted] = await together(
    readOccupationsOfPitch(w.tx, pitch, span),
    insertBooking(w.tx, {
      ...booking,
      userId: user.id,
      now,
      ...termValues([{ centreId: centre.id, ownerId: user.id, name: user.displayName, email: user.email }]),
    }),
  );
  if (inTheWay.length > 0 || inserted.length === 0) throw slotTaken();
  hintOccupancy(w, centre.id);
  w.hint([toUser(user.id)], { topic: 'booking', id: booking.id });
  return booking;
}

/** Frees locked bookings' time. Each group is one line of the desk's feed. With a reason, it is the centre that cancels. */
export async function releaseBookings(w: Write, groups: HeldBooking[][], actorId: string, reason?: string) {
  const released = groups.flat();
  if (released.length === 0) return;
  const counts = Object.fromEntries(groups.map((group) => [only(group).id, group.length]));
  await w.tx
    .update(bookings)
    .set({
      status: reason ? 'cancelled_by_centre' : 'cancelled_by_user',
      cancelReason: reason ?? null,
      cancelledAt: w.now(),
      cancelledById: actorId,
      cancelledCount: sql`coalesce((${JSON.stringify(counts)}::jsonb ->> ${bookings.id})::int, 0)`,
    })
    .where(
      inArray(
        bookings.id,
        released.map(({ id }) => id),
      ),
    );
  for (const centreId of new Set(released.map(({ centreId }) => centreId))) hintOccupancy(w, centreId);
  hintBookings(w, released);
}
