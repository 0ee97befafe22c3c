// What a player may book: a slot of the grid, inside the window, within their limit, as it was shown.
import { eq, sql } from 'drizzle-orm';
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
import { calendarOf, openingDayAt, type Span } from '../time';
import { mailboxHashOf } from '../users/mailboxes';
import type { Write } from '../writes/write';
import { lockBookingAs } from './access';
import { cancelsInLastHour, requireFewCancels } from './churn';
import { emailConfirmation } from './confirmation';
import { countTowardLimit, isHeldByMailbox, refusalAtLimit } from './limit';
import { draftBookings, placeBookings, slotTaken } from './place';
import { refuseChanges } from './shown';
import type { BookingRow } from './view';

const selectSituation = statement<{
  userId: string;
  mailboxHash: string;
  pitchId: string;
  startAt: Date;
  now: Date;
}>('select_booking_situation')((db) => {
  const held = db
    .select({
      notStarted: countTowardLimit.as('not_started'),
      repeatedId: sql<string | null>`min(bookings.id) filter (where user_id = ${placeholder('userId')}
        and pitch_id = ${placeholder('pitchId')} and start_at = ${placeholder('startAt')})`.as('repeated_id'),
    })
    .from(users)
    .innerJoin(bookings, eq(bookings.userId, users.id))
    .where(isHeldByMailbox)
    .as('held');
  return db
    .select({
      centre: centres,
      notStarted: held.notStarted,
      repeatedId: held.repeatedId,
      cancelCount: cancelsInLastHour,
      shutFrom: pitchShutFrom(placeholder('startAt')),
    })
    .from(pitches)
    .innerJoin(centres, eq(centres.id, pitches.centreId))
    .crossJoin(held)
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

async function placeSlot(
  w: Write,
  user: Me,
  centre: CentreRow,
  slot: { pitch: Pitch; span: Span; priceCents: number },
): Promise<BookingRow> {
  const drafts = draftBookings(w.now(), centre, { userId: user.id }, [slot]);
  await placeBookings(w, drafts, [
    { centreId: centre.id, ownerId: user.id, name: user.displayName, email: user.email },
  ]);
  return {
    ...only(drafts),
    centreName: centre.name,
    addressText: centre.addressText,
    timezone: centre.timezone,
    pitchName: slot.pitch.name,
    cancelReason: null,
    matchId: null,
    customerId: null,
    seriesId: null,
    paidCents: 0,
    dueCents: slot.priceCents,
    toPlayersCents: null,
    isWaived: false,
    isNoShow: false,
    movedAt: null,
  };
}

/** A slot that the user already holds returns that booking. */
export async function bookSlot(
  w: Write,
  user: Me,
  locked: LockedSlot,
  request: NewBooking,
): Promise<BookingRow> {
  const { pitch, centre, notStarted, repeatedId, cancelCount, shutFrom } = locked;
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
  if (shutFrom && shutFrom.getTime() < slot.end) throw slotTaken();
  const booking = await placeSlot(w, user, centre, { pitch, span: slot, priceCents });
  if (user.notify.email) w.enqueue(emailConfirmation, { bookingId: booking.id });
  return booking;
}
