// A new length for a series scales each booking's own price, and the preview says what the move will do.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf, moveBody } from './support/desk';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin } = world;

/** Two Tuesdays at 19:00, on pitches that cost €80 and €120. */
async function bookLeague(fields = {}) {
  const centre = await world.addCentre({ pitchCount: 3 });
  const desk = deskOf(admin, centre);
  const [a, b, c] = centre.pitches.map(({ id }) => id);
  await admin.patch(`/pitches/${b}`, { pricePerSlotCents: 12_000 });
  const repeat = { everyWeeks: 1, until: '2027-01-19' };
  const byPlace = (x, y) => (x.localDate + x.pitchName).localeCompare(y.localDate + y.pitchName);
  const made = (await desk.bookAll({ pitchIds: [a, b], repeat, ...fields })).sort(byPlace);
  const prices = async () => (await Promise.all(made.map(desk.reread))).map(({ priceCents }) => priceCents);
  const extend = async () =>
    (await admin.post(`/series/${made[0].series.id}/extend`, { until: '2027-01-26' })).items
      .sort(byPlace)
      .map(({ priceCents }) => priceCents);
  return { desk, made, prices, extend, b, c };
}

const SCALED = { following: true, scalesPrices: true };
const move = (booking, to) => admin.post(`/bookings/${booking.id}/move`, moveBody(booking, to));
const preview = (booking, to) =>
  admin.get(`/bookings/${booking.id}/move-preview?${new URLSearchParams(moveBody(booking, to))}`);

test('a longer league pays each pitch’s own price, and stays on the price list', async () => {
  const { made, prices, extend, b } = await bookLeague();
  const { movedCount } = await move(made[0], { minutes: 75, ...SCALED });
  assert.deepEqual(await prices(), [10_000, 15_000, 10_000, 15_000]);
  assert.equal(movedCount, 4);
  await admin.patch(`/pitches/${b}`, { pricePerSlotCents: 16_000 });
  assert.deepEqual(await extend(), [10_000, 20_000]);
});

test('prices stay without `scalesPrices` or a new length, and a typed price is for all', async () => {
  const { made, prices } = await bookLeague();
  await move(made[0], { minutes: 75, following: true });
  await move(made[0], { minutes: 75, localStart: '20:00', ...SCALED });
  assert.deepEqual(await prices(), [8000, 12_000, 8000, 12_000]);
  await move(made[0], { minutes: 90, priceCents: 9000, ...SCALED });
  assert.deepEqual(await prices(), Array(4).fill(9000));
});

test('an agreed rate is scaled, for the weeks to come too', async () => {
  const { made, prices, extend } = await bookLeague({ priceCents: 6000 });
  await move(made[0], { minutes: 90, ...SCALED });
  assert.deepEqual([...(await prices()), ...(await extend())], Array(6).fill(9000));
});

test('a week that was made longer alone passes on a typed price, but not a proposed one', async () => {
  const [proposed, typed] = [await bookLeague(), await bookLeague()];
  await move(proposed.made[0], { minutes: 90, priceCents: 12_000 });
  await move(typed.made[0], { minutes: 90, priceCents: 11_000 });
  for (const { made } of [proposed, typed]) await move(made[0], { minutes: 90, ...SCALED });
  assert.deepEqual(await proposed.prices(), [12_000, 18_000, 12_000, 18_000]);
  assert.deepEqual(await proposed.extend(), [12_000, 18_000]);
  assert.deepEqual(await typed.prices(), Array(4).fill(11_000));
});

test('the preview is what the move does, and names a price that stays and what is not free', async () => {
  const { desk, made, prices, b, c } = await bookLeague();
  await admin.patch(`/bookings/${made[2].id}`, { priceCents: 3000 });
  await desk.book({ pitchIds: [b], localDate: '2027-01-19', localStart: '20:00' });
  const to = { pitchId: c, minutes: 120, scalesPrices: true };

  const seen = await preview(made[0], to);
  assert.deepEqual([new Set(seen.pitchIds), seen.movedCount], [new Set([c, b]), 3]);
  assert.deepEqual(seen.clashes, [{ pitchId: b, localDate: '2027-01-19', cause: 'booking' }]);
  assert.deepEqual(
    [seen.prices, seen.keptPrices].map((list) => list.map(({ priceCents }) => priceCents)),
    [[16_000, 24_000], [3000]],
  );
  assert.deepEqual(await prices(), [8000, 12_000, 3000, 12_000]);

  const { movedCount } = await move(made[0], { ...to, following: true, skipClashes: true });
  assert.deepEqual([movedCount, await prices()], [3, [16_000, 24_000, 3000, 12_000]]);
});
