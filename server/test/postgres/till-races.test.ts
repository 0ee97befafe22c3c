import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '../../../src/types/rules/money';
import { addDays } from '../../time';
import { addCentre, clientOf, tally, times, unique } from '../support/client';
import { deskOf } from '../support/desk';
import { startProduction } from '../support/production';
import { moneyOf } from '../support/till';

// The admin's requests go to the two processes in turn.
const { admin, servers } = await startProduction({ processes: 2 });

async function openDesk() {
  const centre = await addCentre(admin);
  const desk = deskOf(admin, centre);
  const { dates } = await centre.schedule();
  return {
    ...desk,
    at: `/centres/${centre.id}`,
    bookAt: (hour, more = {}) => desk.book({ localDate: dates[3], localStart: `${hour}:00`, ...more }),
    dates,
  };
}

const post = ({ id }, what, body?) => admin.outcome('POST', `/bookings/${id}/${what}`, body);
const ALL = { amountCents: 8000, method: 'cash' };

test('two desks that take the last 80.00 at once make one entry, and so do two that refund it', async () => {
  const desk = await openDesk();
  for (let round = 0; round < 12; round++) {
    const booking = await desk.bookAt(round);
    for (const what of ['payments', 'refunds'])
      assert.deepEqual(tally(await times(4, () => post(booking, what, ALL))), { ok: 1, '422 too_much': 3 });
    await times(4, () => desk.settle(booking, 'card'));
    assert.deepEqual(
      (await desk.ledger(booking)).entries.map(({ amountCents }) => amountCents),
      [8000, -8000, 8000],
    );
  }
});

test('one request that reaches both processes at once is one entry', async () => {
  const desk = await openDesk();
  for (let round = 0; round < 12; round++) {
    const [booking, key] = [await desk.bookAt(round), unique()];
    const replies = await times(4, (turn) =>
      clientOf(servers[turn % 2].url, admin.token, { 'idempotency-key': key }).post(
        `/bookings/${booking.id}/payments`,
        { ...ALL, amountCents: 1000 },
      ),
    );
    assert.deepEqual([...replies, await desk.reread(booking)].map(moneyOf), Array(5).fill([1000, 7000]));
  }
});

test('a payment that races a cancellation is refused or to refund, and a refund and a keep never both have the money', async () => {
  const desk = await openDesk();
  for (let round = 0; round < 12; round++) {
    const [booking, paid] = [
      await desk.bookAt(round),
      await desk.settle(await desk.bookAt(round + 12), 'cash'),
    ];
    const [payment] = await Promise.all([
      post(booking, 'payments', ALL),
      desk.cancel(booking),
      desk.cancel(paid),
    ]);
    assert.deepEqual(moneyOf(await desk.reread(booking)), payment === 'ok' ? [8000, -8000] : [0, 0]);
    await Promise.all([post(paid, 'keep'), post(paid, 'refunds', { ...ALL, amountCents: 3000 })]);
    assert.deepEqual(moneyOf(await desk.reread(paid)), [5000, 0]);
  }
});

test('payments for a customer and for one of their weeks never add up to more than is due', async () => {
  for (let round = 0; round < 8; round++) {
    const desk = await openDesk();
    const first = await desk.bookAt(19, { repeat: { everyWeeks: 1, until: addDays(desk.dates[3], 14) } });
    const forAll = () =>
      admin.outcome('POST', `${desk.at}/customers/${first.customer.id}/payments`, {
        ...ALL,
        amountCents: 16_000,
      });
    const outcomes = await Promise.all([forAll(), forAll(), post(first, 'payments', ALL)]);
    assert.deepEqual(tally(outcomes.slice(0, 2)), { ok: 1, '422 too_much': 1 });
    const [{ comingCents, toRefundCents }] = (await desk.customerOf(first)).balances;
    assert.deepEqual([comingCents, toRefundCents], [outcomes[2] === 'ok' ? 0 : 8000, 0]);
  }
});

test('a payment that races the close is counted in it, or is in the next day’s takings', async () => {
  for (let round = 0; round < 12; round++) {
    const desk = await openDesk();
    const [bookings, { date }] = [await times(6, (hour) => desk.bookAt(hour)), await desk.takings()];
    const runs = bookings.map((booking) => () => post(booking, 'payments', ALL));
    runs.splice(round % 6, 0, () =>
      admin.outcome('POST', `${desk.at}/takings/close`, { date, floatCents: 0, countedCashCents: 0 }),
    );
    assert.deepEqual(tally(await Promise.all(runs.map((run) => run()))), { ok: 7 });

    const days = [await desk.takings(date), await desk.takings(addDays(date, 1))];
    assert.equal(days[0].close.expectedCashCents, days[0].totals[0].cashCents);
    assert.equal(
      sumOf(days, ({ totals }) => totals[0].cashCents),
      6 * 8000,
    );
  }
});
