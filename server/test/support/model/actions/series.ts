import assert from 'node:assert/strict';
import fc from 'fast-check';
import { addDays, clockAt } from '../clock';
import { knownCustomers, wouldLoseMatch } from '../customers';
import { pick, priceIn, priceUnits, rarely, sometimes, when, which } from '../inputs';
import { enrol, followingOf, isAt, placeByRule, repriceSeries } from '../series';
import { addBooking, bookAtDesk, deskInput, OR_NOT_FREE, relocate, timeOf } from './bookings';

function sortOut(rest, terms) {
  const kept = rest.filter(({ own }) => terms.some((term) => own.has(term)));
  return { kept, following: rest.filter((one) => !kept.includes(one)) };
}

const idsOf = (bookings) => bookings.map(({ id }) => id).sort();

const pickWeek = (scene, number) =>
  pick(
    scene.bookings.filter(({ series, isStanding, end }) => series && isStanding && end > scene.now),
    number,
  );

export const seriesActions = {
  bookSeries: {
    weight: 3,
    input: {
      ...deskInput,
      everyWeeks: fc.constantFrom(1, 1, 2),
      weeks: fc.integer({ min: 2, max: 4 }),
      isLeague: rarely,
    },
    async run(scene, { everyWeeks, weeks, isLeague, ...input }) {
      const { localDate: firstDate, ...time } = timeOf(scene, input);
      const pitches = isLeague ? scene.pitches.slice(0, 2) : [pick(scene.pitches, input.pitch)];
      const pitchIds = pitches.map(({ id }) => id).sort();
      const repeat = { everyWeeks, until: addDays(firstDate, 7 * weeks) };
      const reply = await bookAtDesk(scene, input, { repeat, pitchIds, skipClashes: true });
      if (!reply) return false;
      const made = scene.bookings.slice(-reply.items.length);
      const { currency } = scene;
      const priceCents = priceIn(currency, input.price);
      const series = { ...time, firstDate, everyWeeks, pitchIds, priceCents, currency, note: null };
      series.customer = made[0].customer;
      for (const [index, booking] of made.entries()) enrol(booking, series, reply.items[index]);
      return true;
    },
  },

  extendSeries: {
    weight: 3,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickWeek(scene, input.booking);
      if (!booking) return false;
      const { series } = booking;
      const { customer } = series;
      const shown = await scene.staff.get(`/bookings/${booking.id}/reservation`);
      const body = { until: addDays(shown.series.until, 14), skipClashes: true };
      const outcomes = [...OR_NOT_FREE, 'too_late'];
      const reply = await scene.send(
        scene.staff,
        'POST',
        `/series/${shown.series.id}/extend`,
        body,
        outcomes,
      );
      const typedCents = series.currency === scene.currency ? series.priceCents : undefined;
      for (const item of reply?.items ?? []) {
        // Deleting an account erases its notes.
        if (!customer.player?.isGone) assert.equal(item.note, series.note);
        enrol(
          addBooking(scene, item, {
            customer,
            holder: customer.player,
            priceCents: typedCents ?? item.priceCents,
          }),
          series,
          item,
        );
      }
      return reply?.items.length;
    },
  },

  noteOneWeek: {
    weight: 2,
    input: { booking: which },
    async run(scene, input) {
      const booking = pickWeek(scene, input.booking);
      if (!booking) return false;
      booking.own.add('note');
      return scene.send(scene.staff, 'PATCH', `/bookings/${booking.id}`, {
        note: `Only ${scene.diary.length}`,
      });
    },
  },

  editFollowing: {
    weight: 3,
    input: { booking: which, price: sometimes(priceUnits) },
    async run(scene, input) {
      const first = pickWeek(scene, input.booking);
      if (!first) return false;
      const rest = followingOf(scene, first).filter((one) => one !== first);
      const { kept, following } = sortOut(rest, ['customer', 'price', 'note']);
      const { customer } = first;
      // With no price typed, the week's customer passes on.
      const passesCustomer = input.price === undefined;
      const given = following.filter((one) => passesCustomer && one.customer !== customer);
      const isPlain =
        knownCustomers(scene).includes(customer) &&
        !given.some((one) => wouldLoseMatch(scene, one, customer.player));
      if (passesCustomer && !isPlain) return false;
      const priceCents = priceIn(first.currency, input.price);
      const body = { priceCents, following: true };
      const reply = await scene.send(scene.staff, 'PATCH', `/bookings/${first.id}`, body);
      assert.deepEqual(idsOf(reply.kept), idsOf(kept));
      if (!passesCustomer || first.own.has('price') || first.series.priceCents !== undefined)
        repriceSeries(first, following, priceCents ?? first.priceCents);
      for (const one of given) Object.assign(one, { customer, holder: customer.player });
      if (passesCustomer) first.own.delete('customer');
      if (passesCustomer) first.series.customer = customer;
      if (first.own.delete('note') || passesCustomer) first.series.note = reply.note;
      return true;
    },
  },

  moveFollowing: {
    weight: 4,
    input: { booking: which, ...when, shift: fc.constantFrom(0, 0, 1, 2), price: sometimes(priceUnits) },
    async run(scene, { localStart, minutes, ...input }) {
      const first = pickWeek(scene, input.booking);
      if (!first) return false;
      const { series, week, lane } = first;
      const pitchId = pick(scene.pitches, input.pitch).id;
      const localDate = addDays(clockAt(first.start).date, input.shift);
      const priceCents = priceIn(first.currency, input.price);
      const rest = followingOf(scene, first).filter((one) => one !== first);
      const body = {
        pitchId,
        localDate,
        localStart,
        minutes,
        priceCents,
        following: true,
        skipClashes: true,
      };
      const reply = await scene.send(scene.staff, 'POST', `/bookings/${first.id}/move`, body, OR_NOT_FREE);
      if (!reply) return false;

      series.pitchIds[lane] = pitchId;
      Object.assign(series, {
        localStart,
        minutes,
        firstDate: addDays(localDate, -7 * series.everyWeeks * week),
      });
      const keptIds = idsOf(reply.kept);
      const moved = [];
      for (const one of [first, ...rest]) {
        const shown = await scene.staff.get(`/bookings/${one.id}/reservation`);
        if (keptIds.includes(one.id)) one.own.add('time');
        else if (one === first || one.end > scene.now || isAt(shown, placeByRule(one))) {
          assert.ok(one === first || !one.own.has('time'), `${one.id} was moved alone, and is kept`);
          assert.ok(isAt(shown, placeByRule(one)), `${one.id} follows the series`);
          relocate(scene, one, shown);
          moved.push(one);
        }
      }
      const passesPrice = first.own.delete('time') && first.own.has('price');
      if (priceCents !== undefined || passesPrice)
        repriceSeries(first, moved, priceCents ?? first.priceCents);
      return true;
    },
  },
};
