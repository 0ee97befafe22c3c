import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inMarch, MONDAY_MORNING, moneyOf, openTill } from './support/till';
import { startWorld } from './support/world';

const world = await startWorld({}, undefined, MONDAY_MORNING);
const { admin, signIn, setNow } = world;

const weekly = (until) => ({ repeat: { everyWeeks: 1, until: inMarch(until) } });

test('a customer’s page has their desk and app bookings, a series as one line, no-shows and the balance', async () => {
  const [till, elsewhere, player] = await Promise.all([openTill(world), openTill(world), signIn()]);
  const customer = { name: 'Caller 1', phone: '06 39 98 00 01', email: player.email };
  const weeks = await till.bookAll({ localDate: inMarch(1), customer, ...weekly(29) });
  const inApp = await till.reread(await player.post('/bookings', await till.centre.slot('10:00', 11)));
  await till.cancel(
    await till.settle(await till.bookOn(20, { customer: { ...customer, name: 'Party' } }), 'cash'),
  );
  await till.bookOn(3, { customer: { name: 'Caller 2' } });
  await player.post('/bookings', await elsewhere.centre.slot());
  setNow('2027-03-09T09:00:00Z');
  await till.settle(weeks[0], 'no_show');
  await till.pay(weeks[1], 3000);

  const page = await till.customerOf(weeks[0]);
  assert.deepEqual(
    [page.customer.name, page.customer.phone, page.customer.noShows],
    ['Caller 1', customer.phone, 1],
  );
  assert.deepEqual(page.balances, [
    { currency: 'EUR', owedCents: 13_000, comingCents: 32_000, toRefundCents: 8000 },
  ]);
  const brief = (line) => [
    line.count,
    line.firstDate,
    line.lastDate,
    line.noShows,
    line.dueCents,
    line.toRefundCents,
  ];
  assert.deepEqual(page.coming.map(brief), [
    [1, inMarch(12), inMarch(12), 0, 8000, 0],
    [3, inMarch(15), inMarch(29), 0, 24_000, 0],
  ]);
  assert.deepEqual(page.past.map(brief), [
    [1, inMarch(20), inMarch(20), 0, 0, 8000],
    [2, inMarch(1), inMarch(8), 1, 13_000, 0],
  ]);
  assert.deepEqual((await till.customerOf(inApp)).balances, page.balances, 'the account is the same person');
});

test('a centre has no page for another centre’s customer, or for a player who never booked there', async () => {
  const [till, elsewhere, player] = await Promise.all([openTill(world), openTill(world), signIn()]);
  const { customer } = await elsewhere.bookOn(2, { customer: { name: 'Caller 1', email: player.email } });
  for (const id of [customer.id, player.id]) {
    assert.equal(await admin.outcome('GET', `${till.at}/customers/${id}`), '404 not_found');
    const payment = { amountCents: 100, method: 'cash' };
    assert.equal(
      await admin.outcome('POST', `${till.at}/customers/${id}/payments`, payment),
      '404 not_found',
    );
  }
});

test('one payment settles several weeks, oldest first, and passes over what is waived or cancelled', async () => {
  const till = await openTill(world);
  const weeks = await till.bookAll({ localDate: inMarch(1), ...weekly(29) });
  await till.pay(weeks[0], 3000);
  await till.settle(weeks[1], 'waived');
  await till.cancel(weeks[2]);
  const path = `${till.at}/customers/${weeks[0].customer.id}/payments`;
  assert.equal(await admin.outcome('POST', path, { amountCents: 21_001, method: 'card' }), '422 too_much');

  const { items } = await admin.post(path, { amountCents: 15_000, method: 'transfer' });
  assert.deepEqual(
    items.map((one) => [one.id, ...moneyOf(one)]),
    [
      [weeks[0].id, 8000, 0],
      [weeks[3].id, 8000, 0],
      [weeks[4].id, 2000, 6000],
    ],
  );
  assert.equal((await till.totalsOn(1)).transferCents, 15_000);
  assert.deepEqual(
    (await till.customerOf(weeks[0])).unpaid.map(({ id, dueCents }) => [id, dueCents]),
    [[weeks[4].id, 6000]],
  );
});
