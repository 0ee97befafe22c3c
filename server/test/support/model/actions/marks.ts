// The one-tap states.
import fc from 'fast-check';
import { pick, pickMostly, which } from '../inputs';
import { addEntry, dueOn, lastStandingPayment, paidOn, refundableOn, undoEntry } from '../money';

const standingOf = (scene) => scene.bookings.filter(({ isStanding }) => isStanding);

const tap = (scene, booking, state, outcome = 'ok') =>
  scene.send(scene.staff, 'PUT', `/bookings/${booking.id}/settlement`, { state }, [outcome]);

export const markActions = {
  tapPaid: {
    weight: 5,
    input: { booking: which, method: fc.constantFrom('cash', 'card') },
    async run(scene, { method, ...input }) {
      const booking = pick(standingOf(scene), input.booking);
      return booking && tapPaid(scene, booking, method);
    },
  },

  tapOtherMethod: {
    weight: 2,
    input: { booking: which },
    async run(scene, input) {
      const paid = standingOf(scene).filter((one) => dueOn(one) <= 0 && lastStandingPayment(one));
      const booking = pick(paid, input.booking);
      return (
        booking && tapPaid(scene, booking, lastStandingPayment(booking).method === 'cash' ? 'card' : 'cash')
      );
    },
  },

  tapWaived: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickMostly(standingOf(scene), (one) => dueOn(one) > 0, input.booking);
      if (!booking) return false;
      await tap(scene, booking, 'waived');
      return (
        dueOn(booking) > 0 &&
        Object.assign(booking, { isWaived: true, waivedAt: scene.now, keptCents: paidOn(booking) })
      );
    },
  },

  tapNoShow: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const hasStarted = ({ start }) => start <= scene.now;
      const booking = pickMostly(standingOf(scene), hasStarted, input.booking);
      if (!booking) return false;
      if (!(await tap(scene, booking, 'no_show', hasStarted(booking) ? 'ok' : 'too_early'))) return false;
      return !booking.isNoShow && Object.assign(booking, { isNoShow: true, noShowAt: scene.now });
    },
  },

  tapUnpaid: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickMostly(standingOf(scene), lastMarkOf, input.booking);
      if (!booking) return false;
      const { flag, payment } = lastMarkOf(booking) ?? {};
      const outcome =
        payment && payment.amountCents > refundableOn(booking, payment.payerId) ? 'too_much' : 'ok';
      if (!(await tap(scene, booking, 'unpaid', outcome))) return false;
      if (payment) undoEntry(scene, booking, payment);
      if (flag) booking[flag] = false;
      return flag ?? payment;
    },
  },

  removeMark: {
    weight: 3,
    input: { booking: which, isWaiverFirst: fc.boolean() },
    async run(scene, input) {
      const booking = pick(
        standingOf(scene).filter(({ isNoShow, isWaived }) => isNoShow || isWaived),
        input.booking,
      );
      if (!booking) return false;
      const isWaiver = booking.isWaived && (input.isWaiverFirst || !booking.isNoShow);
      await scene.send(
        scene.staff,
        'DELETE',
        `/bookings/${booking.id}/marks/${isWaiver ? 'waived' : 'no_show'}`,
      );
      booking[isWaiver ? 'isWaived' : 'isNoShow'] = false;
      return true;
    },
  },
};

/** Lifts a waiver and pays what is due. With nothing due, it corrects a payment by the other of the two. */
async function tapPaid(scene, booking, method) {
  const dueCents = dueOn({ ...booking, isWaived: false });
  const last = lastStandingPayment(booking);
  const isCorrection = dueCents <= 0 && last?.method === (method === 'cash' ? 'card' : 'cash');
  await tap(scene, booking, method);
  if (dueCents > 0) {
    booking.isWaived = false;
    return addEntry(scene, booking, { amountCents: dueCents, method });
  }
  if (!isCorrection) return false;
  undoEntry(scene, booking, last);
  return addEntry(scene, booking, { ...last, method });
}

function lastMarkOf(booking) {
  const payment = dueOn(booking) <= 0 && paidOn(booking) > 0 && lastStandingPayment(booking);
  const marks = [
    booking.isNoShow && { flag: 'isNoShow', at: booking.noShowAt },
    booking.isWaived && { flag: 'isWaived', at: booking.waivedAt },
    payment && { payment, at: payment.at },
  ];
  return marks.filter(Boolean).sort((a, b) => b.at - a.at)[0];
}
