import { moveBody } from '../server/test/support/desk';
import { addDays } from '../src/types/rules/dates';
import { formatDate } from '../src/types/wording/phrases';
import { DESK_SIZE, entry, openDesk, reserve, tapFreeTime } from './support/desk';
import { expect, test } from './support/fixtures';

async function openWideDesk(fixtures, centreFields = {}) {
  const desk = await openDesk(fixtures, DESK_SIZE, centreFields);
  const { centre, staff, date, book } = desk;
  return {
    ...desk,
    bookingsOf: async (q) => (await staff.get(`/centres/${centre.id}/bookings?q=${q}`)).items,
    bookRegular: () => book('Regular', { repeat: { everyWeeks: 1, until: addDays(date, 21) } }),
  };
}

test('a regular moves for good, past a week that is not free', async ({ product, openPhone }) => {
  const { centre, staff, app, date, bookingsOf, bookRegular } = await openWideDesk({ product, openPhone });
  await bookRegular();
  await reserve(staff, centre, 'Party', { daysAhead: 10, localStart: '20:00' });

  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Move');
  await app.field('Start').fill('20:00');
  await app.role('checkbox', 'This and following').click();
  await expect(app.text(`${formatDate(addDays(date, 7))}: Pitch A (booked)`)).toBeVisible();
  await expect(app.text(/^Every \w+day at 20:00 on Pitch A\. 3 bookings move\./)).toBeVisible();
  await expect(app.button('Move this and following')).toBeDisabled();
  await expect(app.text('Pick another time or pitch')).toHaveCount(0);
  await app.role('checkbox', 'Skip these').click();
  await app.tap('Move this and following');
  await expect(app.text(/^Moved 3 bookings.* 1 stayed where it was\.$/)).toBeVisible();
  await expect(entry(app, 'Pitch A', '20:00', 'Regular')).toBeVisible();
  expect((await bookingsOf('regular')).map(({ localStart }) => localStart)).toEqual([
    '20:00',
    '18:00',
    '20:00',
    '20:00',
  ]);
});

test('a longer league keeps each pitch’s rate, as Move says beforehand', async ({ product, openPhone }) => {
  const { centre, staff, app, date, bookingsOf } = await openWideDesk({ product, openPhone });
  const pitchIds = centre.pitches.slice(0, 2).map(({ id }) => id);
  await product.admin.patch(`/pitches/${pitchIds[1]}`, { pricePerSlotCents: 12_000 });
  await reserve(staff, centre, 'League', { pitchIds, repeat: { everyWeeks: 1, until: addDays(date, 7) } });
  const own = (await bookingsOf('league')).findLast(({ pitchId }) => pitchId === pitchIds[0]);
  await staff.patch(`/bookings/${own.id}`, { priceCents: 3000 });

  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Move');
  await app.pick('Length', '1 h 15 min');
  await app.role('checkbox', 'This and following').click();
  await expect(app.text('1 booking at €100.00, 2 at €150.00. €400.00 will be due.')).toBeVisible();
  await expect(app.text(/keeps its own price:\s+.*Pitch A · €30\.00/)).toBeVisible();
  await app.tap('Move this and following');
  await expect(app.text(/^Moved 4 bookings/)).toBeVisible();
  const prices = (await bookingsOf('league')).map(({ priceCents }) => priceCents);
  expect(prices.sort((a, b) => a - b)).toEqual([3000, 10_000, 15_000, 15_000]);
});

test('Extend asks again after a colleague has cut the series short', async ({ product, openPhone }) => {
  const { staff, app, date, bookingsOf, bookRegular } = await openWideDesk({ product, openPhone });
  await bookRegular();
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Extend');
  await app.page.getByLabel('Until').fill(addDays(date, 28));
  const second = (await bookingsOf('regular'))[1];
  await staff.post(`/bookings/${second.id}/cancel`, { reason: 'They quit', following: true });

  await app.tap('Extend series');
  await expect(app.text('This series has been cut short')).toBeVisible();
  await expect(app.text(`It runs until ${formatDate(addDays(date, 6))}`)).toBeVisible();
  await app.tap('Extend series');
  await expect(app.text('Booked Regular: 4 bookings')).toBeVisible();
});

test('Extend names each pitch that it will book', async ({ product, openPhone }) => {
  const { centre, app, date, book } = await openWideDesk({ product, openPhone });
  const pitchIds = centre.pitches.slice(0, 2).map(({ id }) => id);
  await book('League', { pitchIds, repeat: { everyWeeks: 1, until: addDays(date, 7) } });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Extend');
  await expect(app.text('for its regular customer, on Pitch A, Pitch B.')).toBeVisible();
});

test('Extend asks again after a colleague has moved the series', async ({ product, openPhone }) => {
  const { centre, staff, app, bookRegular } = await openWideDesk({ product, openPhone });
  const first = await bookRegular();
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Extend');
  await expect(app.text('customer, on Pitch A.')).toBeVisible();
  await staff.post(
    `/bookings/${first.id}/move`,
    moveBody(first, { pitchId: centre.pitches[1].id, following: true }),
  );

  await app.tap('Extend series');
  await expect(app.text('This series has been moved to another pitch')).toBeVisible();
  await expect(app.text('customer, on Pitch B.')).toBeVisible();
  await app.tap('Extend series');
  await expect(app.text('Booked Regular: 10 bookings')).toBeVisible();
});

test('Extend says that its weeks are outside the hours', async ({ product, openPhone }) => {
  const { centre, app, bookRegular } = await openWideDesk({ product, openPhone });
  await bookRegular();
  await product.admin.patch(`/centres/${centre.id}`, { closeTime: '18:00' });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Extend');
  await app.tap('Extend series');
  await expect(app.text(/^Booked Regular: 10 bookings, but outside opening hours/)).toBeVisible();
});

test('Edit names the week that was changed alone, and keeps it', async ({ product, openPhone }) => {
  const { staff, app, date, bookingsOf, bookRegular } = await openWideDesk({ product, openPhone });
  const first = await bookRegular();
  await staff.patch(`/bookings/${first.id}`, { priceCents: 7000 });
  await staff.patch(`/bookings/${(await bookingsOf('regular'))[2].id}`, { priceCents: 1000 });

  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Edit');
  await app.role('checkbox', 'This and following').click();
  await expect(app.text(new RegExp(`stays as it is:\\s+${formatDate(addDays(date, 14))}`))).toBeVisible();
  await expect(app.text('3 bookings at €70.00.')).toBeVisible();
  await app.tap('Save');
  await expect
    .poll(async () => (await bookingsOf('regular')).map(({ priceCents }) => priceCents))
    .toEqual([7000, 7000, 1000, 7000]);
});

test('a time after midnight is in the night of the page that it is typed on', async ({
  product,
  openPhone,
}) => {
  const { app, date, bookingsOf } = await openWideDesk({ product, openPhone }, { closeTime: '02:00' });
  const startsOf = async (q) => (await bookingsOf(q)).map((one) => `${one.localDate} ${one.localStart}`);
  await tapFreeTime(app, 'Pitch A', '10:00');
  await app.field('Name').fill('Owl');
  await app.field('Start').fill('00:30');
  await app.tap(/^Book · /);
  await expect(entry(app, 'Pitch A', '00:30', 'Owl')).toBeVisible();
  expect(await startsOf('owl')).toEqual([`${addDays(date, 1)} 00:30`]);

  await entry(app, 'Pitch A', '00:30').click();
  await app.tap('Move');
  await app.field('Start').fill('22:00');
  await app.tap('Move booking');
  await expect.poll(() => startsOf('owl')).toEqual([`${date} 22:00`]);
});

test('a typed price stays, though it was once the proposal', async ({ product, openPhone }) => {
  const { app, bookingsOf } = await openWideDesk({ product, openPhone });
  await tapFreeTime(app, 'Pitch A', '10:00');
  await app.field('Name').fill('Agreed');
  const price = app.field('Price, in EUR');
  await expect(price).toHaveValue(/^80/);
  const proposal = await price.inputValue();
  await price.clear();
  await price.fill(proposal);
  await app.pick('Length', '2 h');
  await app.tap('Book · €80');
  await expect
    .poll(async () => (await bookingsOf('agreed'))[0])
    .toMatchObject({ minutes: 120, priceCents: 8000 });
});
