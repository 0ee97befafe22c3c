import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDays, clockAt, openingDayAt } from '../clock';
import { callerOf, noteCaller } from '../customers';
import { pick, priceIn, priceUnits, rarely, sometimes, when, which } from '../inputs';
import { noteMovedAlone, repriceAlone } from '../series';
import { admit } from '../squad';

// Whether a time is free and allowed is for other tests. Here the invariants judge what was let through.
export const OR_NOT_FREE = ['ok', 'slot_taken', 'slot_unavailable', 'invalid_input'];

function placeOf(scene, { pitchId, startAt, endAt }) {
  const start = Date.parse(startAt);
  const pitch = scene.pitches.find(({ id }) => id === pitchId);
  return { pitch, start, end: Date.parse(endAt), date: openingDayAt(scene.week, start) };
}

export function addBooking(scene, reply, fields) {
  const booking = {
    id: reply.id,
    ...placeOf(scene, reply),
    priceCents: reply.priceCents,
    currency: scene.currency,
    isStanding: true,
    isNoShow: false,
    isWaived: false,
    keptCents: 0,
    entries: [],
    isDesk: true,
    ...fields,
  };
  scene.bookings.push(booking);
  return booking;
}

export function addMatch(scene, id, booking) {
  const match = { id, booking, organiser: booking.holder, isCancelled: false, parties: [] };
  admit(match, booking.holder, 1);
  scene.matches.push(match);
  return match;
}

export const timeOf = (scene, { daysAhead, localStart, minutes }) => ({
  localDate: addDays(clockAt(scene.now).date, daysAhead),
  localStart,
  minutes,
});

export const deskInput = { ...when, customer: which, hasAccount: fc.boolean(), price: sometimes(priceUnits) };

export async function bookAtDesk(scene, input, more = {}) {
  const caller = callerOf(scene, input);
  const priceCents = priceIn(scene.currency, input.price);
  const body = {
    pitchIds: [pick(scene.pitches, input.pitch).id],
    ...timeOf(scene, input),
    ...caller.body,
    priceCents,
    ...more,
  };
  const reply = await scene.send(scene.staff, 'POST', `${scene.at}/reservations`, body, OR_NOT_FREE);
  if (!reply) return undefined;
  const customer = noteCaller(scene, caller, reply.items[0].customer);
  for (const item of reply.items)
    addBooking(scene, item, { customer, holder: customer.player, priceCents: priceCents ?? item.priceCents });
  return reply;
}

export function relocate(scene, booking, reply) {
  const place = placeOf(scene, reply);
  if (['pitch', 'start', 'end'].every((field) => place[field] === booking[field])) return;
  Object.assign(booking, place, {
    movedAt: scene.now,
    isNoShow: booking.isNoShow && place.start <= scene.now,
  });
}

async function move(scene, input) {
  const movable = scene.bookings.filter(({ isStanding, end }) => isStanding && end > scene.now);
  const booking = pick(movable, input.booking);
  if (!booking) return false;
  const priceCents = priceIn(booking.currency, input.price);
  const body = { pitchId: pick(scene.pitches, input.pitch).id, ...timeOf(scene, input), priceCents };
  const reply = await scene.send(scene.staff, 'POST', `/bookings/${booking.id}/move`, body, OR_NOT_FREE);
  if (!reply) return false;
  relocate(scene, booking, reply);
  noteMovedAlone(booking, reply);
  repriceAlone(booking, priceCents);
  return true;
}

export const bookingActions = {
  bookInApp: {
    weight: 8,
    input: { player: which, pitch: which, slot: which, daysAhead: when.daysAhead, isAlone: rarely },
    async run(scene, input) {
      const holder = pick(scene.players, input.player);
      const day = await holder.get(`${scene.at}/schedule?date=${addDays(scene.today(), input.daysAhead)}`);
      const pitch = pick(day.pitches, input.pitch);
      const slot =
        pitch &&
        pick(
          pitch.slots.filter(({ startAt, mine }) => Date.parse(startAt) > scene.now && !mine),
          input.slot,
        );
      if (!slot) return false;
      const body = {
        pitchId: pitch.id,
        startAt: slot.startAt,
        match: input.isAlone ? undefined : { isPublic: true },
      };
      const outcomes = [slot.state === 'free' ? 'ok' : 'slot_taken', 'booking_limit'];
      const reply = await scene.send(holder, 'POST', '/bookings', body, outcomes);
      if (!reply) return false;
      const booking = addBooking(scene, reply, { holder, isDesk: false, priceCents: slot.priceCents });
      return input.isAlone || addMatch(scene, reply.matchId, booking);
    },
  },

  bookAtDesk: { weight: 6, input: deskInput, run: bookAtDesk },

  move: { weight: 3, input: { booking: which, ...when }, run: move },
  moveAndReprice: { weight: 3, input: { booking: which, ...when, price: priceUnits }, run: move },

  reprice: {
    weight: 3,
    input: { booking: which, price: priceUnits },
    async run(scene, input) {
      const booking = pick(
        scene.bookings.filter(({ isStanding }) => isStanding),
        input.booking,
      );
      if (!booking) return false;
      const priceCents = priceIn(booking.currency, input.price);
      const reply = await scene.send(scene.staff, 'PATCH', `/bookings/${booking.id}`, {
        priceCents,
      });
      assert.equal(reply.priceCents, priceCents);
      repriceAlone(booking, priceCents);
      return true;
    },
  },
};
