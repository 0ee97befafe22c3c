// Hours by weekday, price bands and closures, as staff set them.
import { expect } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { losingBoth, test } from './support/lost-replies';

const DESK = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };
const USUAL = { openTime: '09:00', closeTime: '23:00' };
const PEAK = { weekdays: [5], from: '18:00', to: '22:00', pricePerSlotCents: 10000 };

const dateField = (app, label) => app.page.getByLabel(label, { exact: true });
const tick = (app, name) => app.role('checkbox', name).click();

async function openManage(openPhone, product, centre, options = {}) {
  const app = await openPhone(await product.staffOf(centre), options);
  await app.page.goto(`/desk/${centre.id}`);
  return app;
}

async function fillBand(app, days, from, until, price) {
  await app.tap('Add a price band');
  for (const day of days) await tick(app, day);
  await app.field('From').fill(from);
  await app.field('Until').fill(until);
  await app.field('Price a slot, in EUR').fill(price);
}

async function fillClosure(app, first, last) {
  await app.tap('Add a closure');
  await dateField(app, 'First day').fill(first);
  await dateField(app, 'Last day').fill(last);
  await app.field('Reason').fill('Closed for the holiday');
}

/** A player's booking three days ahead, and a caller's the day after. */
async function addBookings(product, centre) {
  const { dates } = await centre.schedule();
  const player = await product.signIn({ displayName: 'Sample Player' });
  const { id } = await player.post('/bookings', await centre.slot());
  await product.admin.post(`/bookings/${id}/payments`, { amountCents: 3000, method: 'card' });
  await product.admin.post(`/centres/${centre.id}/reservations`, {
    pitchIds: [centre.pitchId],
    localDate: dates[4],
    localStart: '19:00',
    minutes: 90,
    customer: { name: 'Caller 1', phone: '01 99 00 12 34' },
  });
  return { dates, player };
}

for (const [size, options] of Object.entries({ desk: DESK, phone: {} })) {
  test(`a holiday takes one form on a ${size}`, async ({ openPhone, product }) => {
    const centre = await product.addCentre({ pitchCount: 8 });
    const { dates, player } = await addBookings(product, centre);
    const app = await openManage(openPhone, product, centre, options);
    await app.tap(/^Closures/);
    await fillClosure(app, dates[3], dates[5]);
    await expect(app.text('Sample Player')).toBeVisible();
    await expect(app.text('Call 01 99 00 12 34')).toBeVisible();
    await expect(app.text('€30.00 was paid. It goes under To refund')).toBeVisible();
    await expect(app.text('Pitch A · €30.00 paid')).toBeVisible();
    await tick(app, 'Cancel 2 bookings');

    // One that comes meanwhile has to be agreed to as well.
    await player.post('/bookings', await centre.slot('10:00', 5, 7));
    await expect(app.role('checkbox', 'Cancel 3 bookings')).not.toBeChecked();
    await app.tap('Close these days');
    await expect(app.text('3 bookings are in the way.')).toBeVisible();
    await tick(app, 'Cancel 3 bookings');
    await app.tap('Close these days');
    await expect(app.button(/^Reopen .*All pitches/)).toBeVisible();

    const states = async (date) => [
      ...new Set(
        (await centre.schedule(date)).pitches.flatMap(({ slots }) => slots.map(({ state }) => state)),
      ),
    ];
    expect(await Promise.all(dates.slice(2, 7).map(states))).toEqual([
      ['free'],
      ['blocked'],
      ['blocked'],
      ['blocked'],
      ['free'],
    ]);
    expect((await player.get('/me/bookings')).items).toEqual([]);
    expect((await player.get('/notifications')).items[0].payload.reason).toBe('Closed for the holiday');
  });
}

test('staff set a late Friday and a closed Saturday, and keep a colleague’s Sunday', async ({
  openPhone,
  product,
}) => {
  const centre = await product.addCentre();
  const app = await openManage(openPhone, product, centre);
  await app.tap(/^Hours by weekday/);
  await app.field('Monday opens').fill('10');
  await app.tap('Copy Monday to the open days');
  await expect(app.field('Sunday opens')).toHaveValue('10');
  await app.field('Monday opens').fill('09:00');
  await app.tap('Copy Monday to the open days');

  await app.field('Friday opens').fill('3pm');
  await app.field('Friday closes').fill('1');
  await app.field('Saturday opens').fill('0:30');
  await app.tap('Save');
  await expect(app.text('Friday closes at 01:00 on Saturday, which opens at 00:30.')).toBeVisible();
  await tick(app, 'Open on Saturday');
  const sunday = { openTime: '10:00', closeTime: '18:00' };
  await product.admin.put(`/centres/${centre.id}/hours`, { days: [...Array(6).fill(USUAL), sunday] });
  await expect(app.field('Sunday closes')).toHaveValue('18:00');
  await app.tap('Save');
  await expect(
    app.button(/^Hours by weekday.*Mon–Thu 09:00–23:00\s+Fri 15:00–01:00\s+Sat closed\s+Sun 10:00–18:00/),
  ).toBeVisible();

  // One pair of times would undo the week.
  await app.tap(/^Hours and details/);
  await expect(app.field('Slot length in minutes')).toBeVisible();
  await expect(app.field('Opens')).toHaveCount(0);
});

test('staff add and edit price bands, and are told of an overlap', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const app = await openManage(openPhone, product, centre);
  const prices = `/centres/${centre.id}/prices`;
  await product.admin.put(prices, { bands: [PEAK] });
  await app.tap(/^Price bands/);
  await fillBand(app, ['Thu', 'Fri'], '9', '23h', '69,90');
  await app.tap('Save');
  await expect(app.text('overlaps the price for Friday 18:00–22:00')).toBeVisible();
  await app.field('Until').fill('17');
  await app.role('radio', 'Some pitches').click();
  await app.tap('Save');
  await expect(app.text('Choose at least one pitch.')).toBeVisible();
  await tick(app, 'Pitch B');
  await app.tap('Save');

  await app.tap('Edit Fri 18:00–22:00, All pitches');
  await app.field('Price a slot, in EUR').fill('110');
  await app.tap('Save');
  await expect(app.text('€110.00')).toBeVisible();
  expect((await product.admin.get(prices)).bands).toEqual([
    {
      weekdays: [4, 5],
      from: '09:00',
      to: '17:00',
      pricePerSlotCents: 6990,
      pitchIds: [centre.pitches[1].id],
    },
    { ...PEAK, pricePerSlotCents: 11000 },
  ]);
});

for (const [look, options] of Object.entries({ ...LOOKS, desk: DESK })) {
  test(`the screens of hours, prices and closures: ${look}`, async ({ openPhone, product }) => {
    const centre = await product.addCentre({ name: 'Example Hall', pitchCount: 4 });
    const { dates } = await addBookings(product, centre);
    const at = `/centres/${centre.id}`;
    const pitchIds = centre.pitches.slice(2).map(({ id }) => id);
    const days = [USUAL, USUAL, USUAL, USUAL, { openTime: '09:00', closeTime: '01:00' }, USUAL, null];
    await product.admin.put(`${at}/hours`, { days });
    const quiet = { weekdays: [1, 2, 3, 4], from: '09:00', to: '16:00', pricePerSlotCents: 5500, pitchIds };
    await product.admin.put(`${at}/prices`, { bands: [PEAK, quiet] });
    await product.admin.post(`${at}/closures`, {
      fromDate: dates[0],
      toDate: dates[9],
      reason: 'New turf',
      pitchIds,
    });

    const app = await openManage(openPhone, product, centre, options);
    const inspect = inspector(app, look);
    await inspect('manage-week', app.button(/^Pitch A/));
    await app.tap(/^Hours by weekday/);
    await inspect('hours', app.field('Monday opens'));
    await app.tap('Back');
    await app.tap(/^Price bands/);
    await inspect('prices', app.text('€55.00'));
    await app.tap(/^Edit Mon–Thu/);
    await inspect('price-band', app.heading('Edit price band'));
    await app.tap('Cancel');
    await app.tap('Back');
    await app.tap(/^Closures/);
    await inspect('closures', app.text('New turf'));
    await fillClosure(app, dates[3], dates[5]);
    await inspect('new-closure', app.text('Caller 1'));
  });
}

const LOST = {
  async 'set the hours'({ app, openAsStaff, centre }) {
    await openAsStaff(`/desk/${centre.id}`);
    await app.tap(/^Hours by weekday/);
    await tick(app, 'Open on Sunday');
    const times = async () => Number((await centre.schedule()).centre.days[6] === null);
    return { button: 'Save', shows: app.text('Sun closed'), times };
  },

  async 'add a price band'({ app, openAsStaff, centre, product }) {
    await openAsStaff(`/desk/${centre.id}/prices`);
    await fillBand(app, ['Fri'], '18', '22', '100');
    const times = async () => (await product.admin.get(`/centres/${centre.id}/prices`)).bands.length;
    return { button: 'Save', shows: app.text('€100.00'), times };
  },

  async 'remove a price band'({ app, openAsStaff, centre, product }) {
    const prices = `/centres/${centre.id}/prices`;
    await product.admin.put(prices, { bands: [PEAK] });
    await openAsStaff(`/desk/${centre.id}/prices`);
    await app.tap(/^Remove Fri/);
    const times = async () => 1 - (await product.admin.get(prices)).bands.length;
    return { button: 'Remove band', shows: app.heading('One price all week'), times };
  },

  async 'add a closure'({ app, openAsStaff, centre, product }) {
    const { dates } = await centre.schedule();
    await openAsStaff(`/desk/${centre.id}/closures`);
    await fillClosure(app, dates[3], dates[4]);
    await expect(app.text('No bookings are affected.')).toBeVisible();
    const times = async () => (await product.admin.get(`/centres/${centre.id}/closures`)).items.length;
    return { button: 'Close these days', shows: app.button(/^Reopen /), times };
  },

  async reopen({ app, openAsStaff, centre, product }) {
    const closures = `/centres/${centre.id}/closures`;
    const { dates } = await centre.schedule();
    await product.admin.post(closures, { fromDate: dates[3], toDate: dates[3], reason: 'Holiday' });
    await openAsStaff(`/desk/${centre.id}/closures`);
    await app.tap(/^Reopen /);
    const times = async () => 1 - (await product.admin.get(closures)).items.length;
    return { button: 'Reopen', shows: app.heading('No closures ahead'), times };
  },
};

for (const [name, arrange] of Object.entries(LOST)) test(`a lost reply: ${name}`, losingBoth(arrange));
