import { and, eq, gt, sql } from 'drizzle-orm';
import type { Booking, NewBooking } from '../../src/types/api/bookings';
import type { Centre, Pitch } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { BOOKABLE_DAYS, MAX_FUTURE_BOOKINGS } from '../../src/types/limits';
import { lockPitch } from '../centres/pitches';
import { only, statement, type Db } from '../db/database';
import { newId } from '../db/ids';
import { bookings, centres } from '../db/schema';
import { insertMatch } from '../matches/create';
import { Refusal } from '../refusal';
import { readOccupationsOfPitch } from '../schedule/occupancy';
import type { Services } from '../services';
import { calendarOf, openingDayAt } from '../time';
import { lockAccount } from '../users/accounts';
import { isConfirmed, lockBookingAs, toBooking, type BookingRow } from './view';

const { placeholder } = sql;

const selectSituation = statement('select_booking_situation', (db) => {
  const own = db
    .select({
      notStarted: sql<number>`count(*) filter (where start_at > ${placeholder('now')})::int`.as(
        'not_started',
      ),
      repeatedId: sql<string | null>`min(id) filter (
        where pitch_id = ${placeholder('pitchId')} and start_at = ${placeholder('startAt')})`.as(
        'repeated_id',
      ),
    })
    .from(bookings)
    .where(
      and(eq(bookings.userId, placeholder('userId')), isConfirmed, gt(bookings.endAt, placeholder('now'))),
    )
    .as('own');
  return db
    .select({ centre: centres, notStarted: own.notStarted, repeatedId: own.repeatedId })
    .from(centres)
    .crossJoin(own)
    .where(eq(centres.id, placeholder('centreId')));
});

const insertBooking = statement('insert_booking', (db) =>
  db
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

function slotOnGrid(centre: Omit<Centre, 'isListed'>, pitch: Pitch, startAt: Date, now: Date) {
  const refuse = (message: string) => new Refusal('slot_unavailable', message);
  if (!pitch.active) throw refuse('This pitch is closed. Pick another one.');
  if (startAt <= now) throw refuse('This slot has already started. Pick a later one.');
  const day = openingDayAt(centre, startAt);
  if (!calendarOf(centre, now).dates.includes(day.date)) {
    throw refuse(`You can book up to ${BOOKABLE_DAYS} days ahead. Pick an earlier day.`);
  }
  const slot = day.slots.find(({ start }) => start === startAt.getTime());
  if (!slot) throw refuse('This time is not on the centre’s schedule. Pick another slot.');
  return slot;
}

async function takeSlot(
  tx: Db,
  user: Me,
  pitch: Pitch,
  request: NewBooking,
  now: Date,
): Promise<Omit<BookingRow, 'bookedBy'>> {
  const { startAt } = request;
  const { id: pitchId, centreId, pricePerSlotCents: priceCents } = pitch;
  const { centre, notStarted, repeatedId } = only(
    await selectSituation(tx, { userId: user.id, centreId, pitchId, startAt, now }),
  );
  if (repeatedId) {
    // A double tap, or a retry after a time-out.
    const repeated = await lockBookingAs(tx, user, repeatedId);
    if (repeated.status === 'confirmed') return repeated;
    return takeSlot(tx, user, pitch, request, now);
  }

  const slot = slotOnGrid(centre, pitch, startAt, now);
  if ((await readOccupationsOfPitch(tx, pitch, slot)).length > 0) throw slotTaken();
  if (notStarted >= MAX_FUTURE_BOOKINGS) {
    throw new Refusal(
      'booking_limit',
      `You can hold at most ${MAX_FUTURE_BOOKINGS} upcoming bookings. Play or cancel one before you book another.`,
    );
  }
  if (request.priceCents !== undefined && request.priceCents !== priceCents) {
    throw new Refusal('price_changed', 'The price of this slot has changed. Check it and confirm again.', {
      priceCents,
    });
  }

  const { name: centreName, addressText, timezone, currency } = centre;
  const booking = {
    id: newId(now),
    pitchId,
    centreId,
    startAt,
    endAt: new Date(slot.end),
    priceCents,
    currency,
  };
  const inserted = await insertBooking(tx, { ...booking, userId: user.id, now });
  if (inserted.length === 0) throw slotTaken();
  return {
    ...booking,
    centreName,
    addressText,
    timezone,
    pitchName: pitch.name,
    status: 'confirmed',
    cancelReason: null,
    matchId: null,
  };
}

export function book({ database, now: clock }: Services, user: Me, request: NewBooking): Promise<Booking> {
  return database.transaction(async (tx) => {
    await lockAccount(tx, user);
    const pitch = await lockPitch(tx, request.pitchId);
    const now = clock();
    const booking = await takeSlot(tx, user, pitch, request, now);
    if (request.match && !booking.matchId && booking.startAt > now) {
      booking.matchId = await insertMatch(tx, user, booking, pitch.capacity, request.match, now);
    }
    return toBooking(booking, now);
  });
}
