// Every way in which a booking comes to be cancelled.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDays, HOUR_MS } from '../clock';
import { pick, pickMostly, when, which } from '../inputs';
import { cancel, paidOn } from '../money';
import { followingOf } from '../series';
import { isAhead, membersOf, partyOf } from '../squad';

const reason = 'Roof leak';

const comingOf = (scene) => scene.bookings.filter(({ isStanding, start }) => isStanding && start > scene.now);

/** Every other time one that has been paid, where there is one. */
function pickOftenPaid(bookings, number) {
  const paid = bookings.filter((booking) => paidOn(booking) > 0);
  return pick(number % 2 === 0 && paid.length > 0 ? paid : bookings, Math.floor(number / 2));
}

/** What the player booked is cancelled. What the desk booked stands, and leaves the account. */
async function withdraw(scene, player) {
  for (const booking of comingOf(scene))
    if (booking.holder === player && !booking.isDesk) cancel(scene, booking);
  for (const match of scene.matches.filter((one) => isAhead(scene, one) && partyOf(one, player)?.isIn)) {
    const others = membersOf(match).flatMap((party) => (party.player === player ? [] : party.player));
    if (match.organiser === player && others.length === 0) match.isCancelled = true;
    else {
      if (match.organiser === player)
        match.organiser = others.find((one) => one === match.booking.holder) ?? others[0];
      partyOf(match, player).isIn = false;
    }
  }
  player.isGone = true;
  scene.players[scene.players.indexOf(player)] = await scene.world.signIn();
  return true;
}

export const cancellingActions = {
  cancelAsPlayer: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const isInTime = ({ start, movedAt = -Infinity }) =>
        start - scene.now >= 24 * HOUR_MS || scene.now <= Math.ceil(movedAt / 60_000) * 60_000 + 24 * HOUR_MS;
      const own = comingOf(scene).filter(({ holder }) => holder && !holder.isGone);
      const booking = pickMostly(own, isInTime, input.booking);
      if (!booking) return false;
      const outcome = isInTime(booking) ? 'ok' : 'too_late';
      const reply = await scene.send(booking.holder, 'POST', `/bookings/${booking.id}/cancel`, {}, [outcome]);
      if (reply) cancel(scene, booking);
      return reply;
    },
  },

  cancelAsStaff: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickOftenPaid(
        scene.bookings.filter(({ isStanding }) => isStanding),
        input.booking,
      );
      if (!booking) return false;
      const outcomes = booking.end > scene.now ? ['ok'] : ['ok', 'too_late'];
      const reply = await scene.send(
        scene.staff,
        'POST',
        `/bookings/${booking.id}/cancel`,
        { reason },
        outcomes,
      );
      if (reply) cancel(scene, booking);
      return reply;
    },
  },

  cancelFollowing: {
    weight: 2,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickOftenPaid(
        comingOf(scene).filter(({ series }) => series),
        input.booking,
      );
      if (!booking) return false;
      await scene.send(scene.staff, 'POST', `/bookings/${booking.id}/cancel`, { reason, following: true });
      for (const one of followingOf(scene, booking)) cancel(scene, one);
      return true;
    },
  },

  blackOut: {
    weight: 2,
    input: { booking: which, hours: fc.integer({ min: 1, max: 5 }) },
    async run(scene, input) {
      const { pitch, start } = pickOftenPaid(comingOf(scene), input.booking) ?? {};
      if (!pitch) return false;
      const end = start + input.hours * HOUR_MS;
      const inTheWay = comingOf(scene).filter(
        (one) => one.pitch === pitch && one.start < end && one.end > start,
      );
      const body = {
        startAt: new Date(start),
        endAt: new Date(end),
        reason,
        cancelBookingIds: inTheWay.map(({ id }) => id),
      };
      const reply = await scene.send(scene.staff, 'POST', `/pitches/${pitch.id}/blocks`, body, [
        'ok',
        'slot_taken',
      ]);
      if (reply) for (const booking of inTheWay) cancel(scene, booking);
      return reply;
    },
  },

  closeForADay: {
    weight: 2,
    input: { daysAhead: when.daysAhead, pitch: which },
    async run(scene, input) {
      const date = addDays(scene.today(), input.daysAhead);
      const range = { fromDate: date, toDate: date, pitchIds: [pick(scene.pitches, input.pitch).id] };
      const { items } = await scene.staff.get(`${scene.at}/closures/affected?${new URLSearchParams(range)}`);
      const affected = items.map(({ id }) => scene.bookings.find((booking) => booking.id === id));
      assert.deepEqual(
        items.map(({ paidCents }) => paidCents),
        affected.map(paidOn),
      );
      await scene.send(scene.staff, 'POST', `${scene.at}/closures`, {
        ...range,
        reason,
        cancelBookings: true,
      });
      for (const booking of affected) cancel(scene, booking);
      return true;
    },
  },

  deleteAccount: {
    weight: 1,
    input: { player: which },
    async run(scene, input) {
      const player = pick(scene.players, input.player);
      await scene.send(player, 'DELETE', '/me');
      return withdraw(scene, player);
    },
  },

  suspendAccount: {
    weight: 1,
    input: { player: which },
    async run(scene, input) {
      const player = pick(scene.players, input.player);
      await scene.send(scene.world.admin, 'POST', `/users/${player.id}/suspend`, { reason: 'Abuse' });
      return withdraw(scene, player);
    },
  },
};
