import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDays, latestOf } from '../clock';
import { personOf } from '../customers';
import { method, partOf, percent, pick, pickMostly, priceIn, which } from '../inputs';
import { addEntry, dueOn, entriesBetween, paidOn, refundableOn, sumOf, takingsOf, undoEntry } from '../money';
import { membersOf } from '../squad';

const within = (amountCents, limitCents) => [amountCents <= limitCents ? 'ok' : 'too_much'];

async function pay(scene, booking, input, { payerId, match } = {}) {
  const body = {
    amountCents: partOf(dueOn(booking), input.percent, booking.currency),
    method: input.method,
    payerId,
  };
  const outcomes = within(body.amountCents, dueOn(booking));
  const reply = await scene.send(scene.staff, 'POST', `/bookings/${booking.id}/payments`, body, outcomes);
  return reply && addEntry(scene, booking, { ...body, match });
}

async function refund(scene, booking, input, payerId = undefined) {
  const limitCents = refundableOn(booking, payerId);
  const body = {
    amountCents: partOf(limitCents, input.percent, booking.currency),
    method: input.method,
    payerId,
  };
  const outcomes = within(body.amountCents, limitCents);
  const reply = await scene.send(scene.staff, 'POST', `/bookings/${booking.id}/refunds`, body, outcomes);
  const match = booking.entries.findLast((entry) => entry.payerId === payerId)?.match;
  return reply && addEntry(scene, booking, { ...body, amountCents: -body.amountCents, match });
}

const entriesWhere = (scene, suits) =>
  scene.bookings.flatMap((booking) => booking.entries.filter(suits).map((entry) => ({ booking, entry })));

export const paymentActions = {
  pay: {
    weight: 9,
    input: { booking: which, percent, method },
    run(scene, input) {
      const booking = pickMostly(scene.bookings, (one) => dueOn(one) > 0, input.booking);
      return booking && pay(scene, booking, input);
    },
  },

  payByName: {
    weight: 4,
    input: { match: which, member: which, percent: fc.integer({ min: 5, max: 60 }), method },
    run(scene, input) {
      const match = pick(
        scene.matches.filter((one) => !one.isCancelled && dueOn(one.booking) > 0),
        input.match,
      );
      return (
        match &&
        pay(scene, match.booking, input, { payerId: pick(membersOf(match), input.member).player.id, match })
      );
    },
  },

  refund: {
    weight: 4,
    input: { booking: which, percent, method },
    run(scene, input) {
      const booking = pickMostly(scene.bookings, (one) => paidOn(one) > 0, input.booking);
      return booking && refund(scene, booking, input);
    },
  },

  refundByName: {
    weight: 3,
    input: { entry: which, percent, method },
    run(scene, input) {
      const named = pick(
        entriesWhere(scene, ({ payerId }) => payerId),
        input.entry,
      );
      return named && refund(scene, named.booking, input, named.entry.payerId);
    },
  },

  keep: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickMostly(scene.bookings, (one) => !one.isStanding && dueOn(one) < 0, input.booking);
      if (!booking) return false;
      const outcome = booking.isStanding ? 'not_cancelled' : 'ok';
      const reply = await scene.send(scene.staff, 'POST', `/bookings/${booking.id}/keep`, undefined, [
        outcome,
      ]);
      if (reply) booking.keptCents = paidOn(booking);
      return reply;
    },
  },

  undo: {
    weight: 3,
    input: { entry: which },
    async run(scene, input) {
      const standing = entriesWhere(scene, ({ kind, isUndone }) => kind !== 'undo' && !isUndone);
      const { booking, entry } = pick(standing, input.entry) ?? {};
      if (!entry) return false;
      const { entries } = await scene.staff.get(`/bookings/${booking.id}/ledger`);
      const path = `/bookings/${booking.id}/entries/${entries[booking.entries.indexOf(entry)].id}/undo`;
      const limitCents = refundableOn(booking, entry.payerId);
      const reply = await scene.send(
        scene.staff,
        'POST',
        path,
        undefined,
        within(entry.amountCents, limitCents),
      );
      if (reply) undoEntry(scene, booking, entry);
      return reply;
    },
  },

  payAsCustomer: {
    weight: 3,
    input: { booking: which, percent, method },
    async run(scene, input) {
      const opened = pick(
        scene.bookings.filter((one) => dueOn(one) > 0),
        input.booking,
      );
      if (!opened) return false;
      const { id, currency } = opened;
      const { customer } = await scene.staff.get(`/bookings/${id}/reservation`);
      const path = `${scene.at}/customers/${customer.id}`;
      const unpaid = (await scene.staff.get(path)).unpaid.filter((one) => one.currency === currency);
      const owing = unpaid.map((one) => scene.bookings.find((booking) => booking.id === one.id));
      assert.deepEqual(
        unpaid.map(({ dueCents }) => dueCents),
        owing.map(dueOn),
      );
      assert.ok(
        owing.every(({ start }, index) => index === 0 || owing[index - 1].start <= start),
        'Oldest first',
      );
      const { player, isTheirs } = personOf(scene, opened);
      if (!player?.isGone)
        assert.deepEqual(
          new Set(owing),
          new Set(
            scene.bookings.filter((one) => isTheirs(one) && one.currency === currency && dueOn(one) > 0),
          ),
        );

      const dueCents = sumOf(unpaid, 'dueCents');
      const body = { amountCents: partOf(dueCents, input.percent, currency), method: input.method, currency };
      const shares = shareOut(owing, body.amountCents);
      // Ids decide between bookings that start together, and those differ from run to run.
      const isTied = owing.some(
        (one) => one.start === shares.at(-1)?.booking.start && one !== shares.at(-1).booking,
      );
      if (isTied && body.amountCents < dueCents) return false;
      const reply = await scene.send(
        scene.staff,
        'POST',
        `${path}/payments`,
        body,
        within(body.amountCents, dueCents),
      );
      if (reply)
        for (const { booking, amountCents } of shares) addEntry(scene, booking, { ...body, amountCents });
      return reply;
    },
  },

  closeTheDay: {
    weight: 2,
    input: { daysBack: fc.constantFrom(0, 0, 0, 1, 2), float: fc.nat(20_000), counted: fc.nat(90_000) },
    async run(scene, input) {
      const date = addDays(scene.today(), -input.daysBack);
      const [floatCents, countedCashCents] = [input.float, input.counted].map((units) =>
        priceIn(scene.currency, units),
      );
      const outcome = scene.closes.has(date) ? 'day_closed' : 'ok';
      const body = { date, floatCents, countedCashCents };
      const reply = await scene.send(scene.staff, 'POST', `${scene.at}/takings/close`, body, [outcome]);
      if (!reply) return false;
      const { cashCents } = takingsOf(entriesBetween(scene, date, date), scene.currency);
      scene.closes.set(date, countedCashCents - floatCents - cashCents);
      assert.equal(reply.differenceCents, scene.closes.get(date));
      scene.tillDate = latestOf(scene.tillDate, addDays(date, 1));
      return true;
    },
  },
};

function shareOut(bookings, cents) {
  const shares = [];
  for (const booking of bookings) {
    const amountCents = Math.min(dueOn(booking), cents - sumOf(shares));
    if (amountCents > 0) shares.push({ booking, amountCents });
  }
  return shares;
}
