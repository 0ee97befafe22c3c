// What a player may book: a slot of the grid, inside the window, within their limit, as it was shown.
import { and, eq, sql } from 'drizzle-orm';
import type { NewBooking } from '../../src/types/api/bookings';
import type { Pitch } from '../../src/types/api/centres';
import type { Me } from '../../src/types/api/users';
import { BOOKABLE_DAYS } from '../../src/types/rules/limits';
import type { CentreRow } from '../centres/centres';
import { lockPitch } from '../centres/pitches';
import { only, placeholder, statement, together } from '../db/database';
import { bookings, centres, pitches, users } from '../db/schema';
import { Refusal } from '../refusal';
import { pitchShutFrom } from '../schedule/occupancy';
import { slotPriceOf } from '../schedule/prices';
import { calendarOf, openingDayAt } from '../time';
import { mailboxHashOf } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { lockBookingAs } from './access';
import { countRecentCancels, endsAfterAnHourAgo, requireFewCancels } from './churn';
import { emailConfirmation } from './confirmation';
import { countTowardLimit, isHeld, isOfMailbox, refusalAtLimit } from './limit';
import { draftBookings, placeBookings, slotTaken } from './place';
import { refuseChanges } from './shown';
import { isConfirmed, type BookingRow } from './view';

const ownOfSlot = sql<
  string | null
>`min(bookings.id) filter (where ${isHeld} and user_id = ${placeholder('userId')}
  and pitch_id = ${placeholder('pitchId')} and start_at = ${placeholder('startAt')})`;

const slotIsBooked = sql<boolean>`exists (select from bookings where ${isConfirmed} and pitch_id = pitches.id
  and tstzrange(start_at, end_at) && tstzrange(${placeholder('startAt')},
    ${placeholder('startAt')}::timestamptz + make_interval(mins => centres.slot_minutes)))`;

const selectSituation = statement<{
  userId: string;
  mailboxHash: string;
  pitchId: string;
  startAt: Date;
  now: Date;
}>('select_booking_situation')((db) => {
  const own = db
    .select({
      notStarted: countTowardLimit.as('not_started'),
      cancelCount: countRecentCancels.as('cancel_count'),
      repeatedId: ownOfSlot.as('repeated_id'),
    })
    .from(users)
    .innerJoin(bookings, eq(bookings.userId, users.id))
    .where(and(isOfMailbox, endsAfterAnHourAgo))
    .as('own');
  return db
    .select({
      centre: centres,
      notStarted: own.notStarted,
      repeatedId: own.repeatedId,
      cancelCount: own.cancelCount,
      shutFrom: pitchShutFrom(placeholder('startAt')),
      isBooked: slotIsBooked,
    })
    .from(pitches)
    .innerJoin(centres, eq(centres.id, pitches.centreId))
    .crossJoin(own)
    .where(eq(pitches.id, placeholder('pitchId')));
});

/** Locks the pitch, and then reads what decides a booking. Needs the user's mailbox locked. */
export async function lockSlot(
  { tx, now }: Write,
  user: Me,
  { pitchId, startAt }: Pick<NewBooking, 'pitchId' | 'startAt'>,
) {
  const [pitch, situations] = await together(
    lockPitch(tx, pitchId),
    selectSituation(tx, {
      userId: user.id,
      mailboxHash: mailboxHashOf(user.email),
      pitchId,
      startAt,
      now: now(),
    }),
  );
  return { pitch, ...only(situations) };
}

type LockedSlot = Awaited<ReturnType<typeof lockSlot>>;

function slotOnGrid(centre: CentreRow, pitch: Pitch, startAt: Date, now: Date) {
  const refuse = (message: string) => new Refusal('slot_unavailable', message);
  if (centre.hidden) throw refuse('This centre is not taking bookings. Pick another one.');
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

function requireSameTerms(shown: NewBooking, terms: { priceCents: number; currency: string; endAt: string }) {
  const { priceCents = terms.priceCents, currency = terms.currency } = shown;
  const isSamePrice = priceCents === terms.priceCents && currency === terms.currency;
  if (isSamePrice && (!shown.endAt || shown.endAt.toISOString() === terms.endAt)) return;
  const what = isSamePrice ? 'length' : 'price';
  throw new Refusal(
    'price_changed',
    `The ${what} of this slot has changed. Check it and confirm again.`,
    terms,
  );
}

/** The desk may have booked, moved or repriced it for this very player since they looked. */
function requireHeldAsShown(
  shown: NewBooking,
  { priceCents, currency, endAt, customerId, movedAt }: BookingRow,
) {
  requireSameTerms(shown, { priceCents, currency, endAt: endAt.toISOString() });
  if (shown.isHeld === false && (customerId || movedAt))
    refuseChanges(['You already have this slot, from the centre.']);
}

/** A slot that the user already holds returns that booking. A new one is stored through `db`. */
export async function bookSlot(
  w: Write,
  user: Me,
  locked: LockedSlot,
  request: NewBooking,
  db = w.tx,
): Promise<BookingRow> {
  const { pitch, centre, notStarted, repeatedId, cancelCount, shutFrom, isBooked } = locked;
  if (repeatedId) {
    const repeated = await lockBookingAs(w.tx, user, repeatedId);
    if (repeated.status !== 'confirmed') return bookSlot(w, user, await lockSlot(w, user, request), request);
    requireHeldAsShown(request, repeated);
    return repeated;
  }

  const slot = slotOnGrid(centre, pitch, request.startAt, w.now());
  const atLimit = refusalAtLimit(notStarted);
  if (atLimit) throw atLimit;
  requireFewCancels(cancelCount);
  const priceCents = slotPriceOf(centre, pitch, slot.start);
  if (request.isHeld) refuseChanges(['You no longer have this slot.']);
  requireSameTerms(request, { priceCents, currency: centre.currency, endAt: slot.times.endAt });
  if (isBooked || (shutFrom && shutFrom.getTime() < slot.end)) throw slotTaken();

  const drafts = draftBookings(w.now(), centre, { userId: user.id }, [{ pitch, span: slot, priceCents }]);
  const booker = { centreId: centre.id, ownerId: user.id, name: user.displayName, email: user.email };
  await placeBookings({ ...w, tx: db }, drafts, [booker]);
  if (user.notify.email) w.enqueue(emailConfirmation, { bookingId: only(drafts).id });
  return {
    ...only(drafts),
    centreName: centre.name,
    addressText: centre.addressText,
    timezone: centre.timezone,
    pitchName: pitch.name,
    cancelReason: null,
    matchId: null,
    customerId: null,
    seriesId: null,
    paidCents: 0,
    dueCents: priceCents,
    toPlayersCents: null,
    isWaived: false,
    isNoShow: false,
    movedAt: null,
  };
}
