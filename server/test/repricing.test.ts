import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scaleMoney } from '../../src/types/rules/money';
import { inMarch, MONDAY_MORNING, openTill } from './support/till';
import { startWorld } from './support/world';

const world = await startWorld({}, undefined, MONDAY_MORNING);
const { admin, setNow } = world;

test('a scaled price is the nearest that can be paid', () => {
  assert.equal(scaleMoney(5000, 'EUR', 8000, 6000), 3750);
  assert.equal(scaleMoney(5000, 'EUR', 90, 60), 3333);
  assert.equal(scaleMoney(100_000, 'JPY', 90, 60), 66_700);
});

test('the quote for a move has the list price of the present time, for the centre’s own bookings alone', async () => {
  const [till, elsewhere] = await Promise.all([openTill(world), openTill(world)]);
  const quoteFor = ({ id }) => till.quote({ localDate: inMarch(3), minutes: 45, movingId: id });
  const { items, movingListCents } = await quoteFor(await till.bookOn(2, { minutes: 90, priceCents: 5000 }));
  assert.deepEqual([movingListCents, items[0].priceCents], [12_000, 6000]);
  assert.equal((await quoteFor(await elsewhere.bookOn(2))).movingListCents, undefined);
});

test('a new price for this and following reaches played weeks too, and no cancelled one', async () => {
  const till = await openTill(world);
  const weeks = await till.bookAll({ localDate: inMarch(1), repeat: { everyWeeks: 1, until: inMarch(22) } });
  await till.pay(weeks[1], 3000);
  await till.cancel(weeks[2]);
  await till.settle(weeks[3], 'waived');
  setNow('2027-03-10T09:00:00Z');
  assert.deepEqual(
    (await admin.get(`/bookings/${weeks[0].id}/following`)).repriced
      .map(({ paidCents, isWaived }) => `${paidCents} ${isWaived}`)
      .sort(),
    ['0 false', '0 true', '3000 false'],
  );
});
