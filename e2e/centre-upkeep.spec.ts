// What staff and players are told as a centre's details, prices and closures change.
import { weekdayName, weekdayOf, WEEKDAYS } from '../src/types/rules/hours';
import { reserve } from './support/desk';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';

const PEAK = { weekdays: [5], from: '18:00', to: '22:00', pricePerSlotCents: 10000 };
const dateField = (app, label) => app.page.getByLabel(label, { exact: true });
const [LOOK] = Object.keys(LOOKS);

async function openAsStaff(openPhone, product, centre, path) {
  const app = await openPhone(await product.staffOf(centre));
  await app.page.goto(path);
  return app;
}

test('a new currency asks first, and a country is read by its name', async ({ openPhone, product }) => {
  const centre = await product.addCentre({ currency: 'VND', timezone: 'Asia/Ho_Chi_Minh' });
  await product.admin.patch(`/pitches/${centre.pitchId}`, { pricePerSlotCents: 120_000_000 });
  const stored = () => product.admin.get(`/centres/${centre.id}`);
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/details`);
  await expect(app.field('Country')).toHaveValue('VN');
  await app.field('Country').fill('france');
  await app.field('Currency').fill('eur');
  await app.tap('Save');
  await expect(app.text('Pitch A would cost €1,200,000.00 instead of ₫1,200,000')).toBeVisible();
  await inspector(app, LOOK)('new-currency', app.heading('Change the currency to EUR?'));
  await app.tap('Keep editing');
  expect(await stored()).toMatchObject({ currency: 'VND', country: 'VN' });

  await app.tap('Save');
  await app.tap('Change to EUR');
  await expect.poll(stored).toMatchObject({ currency: 'EUR', country: 'FR' });
});

test('a new currency is asked about only once the form is valid', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/details`);
  const question = app.heading(/^Change the currency/);
  for (const [name, currency] of [
    ['', 'GBP'],
    [centre.name, 'EUT'],
  ]) {
    await app.field('Name').fill(name);
    await app.field('Currency').fill(currency);
    await app.tap('Save');
    await expect(app.text('Check the marked fields.')).toBeVisible();
    await expect(question).toHaveCount(0);
  }
  await app.field('Currency').fill('GBP');
  await app.tap('Save');
  await expect(question).toBeVisible();
});

test('a new time zone keeps the country that the form shows', async ({ openPhone, product }) => {
  const centre = await product.addCentre({ timezone: 'Europe/Paris' });
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/details`);
  await expect(app.field('Country')).toHaveValue('FR');
  await app.field('Time zone').fill('Europe/Berlin');
  await app.tap('Save');
  await expect
    .poll(() => product.admin.get(`/centres/${centre.id}`))
    .toMatchObject({ timezone: 'Europe/Berlin', country: 'FR' });
});

test('a dialog that is out of date neither brings a band back nor claims to remove one', async ({
  openPhone,
  product,
}) => {
  const centre = await product.addCentre();
  const prices = `/centres/${centre.id}/prices`;
  const monday = { ...PEAK, weekdays: [1] };
  await product.admin.put(prices, { bands: [PEAK, monday] });
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/prices`);
  const isRefused = () => expect(app.text('A colleague has changed or removed this band')).toBeVisible();

  await app.tap(/^Remove Mon/);
  const dearer = { ...monday, pricePerSlotCents: 12000 };
  await product.admin.put(prices, { bands: [PEAK, dearer] });
  await app.tap('Remove band');
  await isRefused();
  await app.tap('Keep it');

  await app.tap(/^Edit Fri/);
  await product.admin.put(prices, { bands: [dearer] });
  await app.tap('Save');
  await isRefused();
  expect((await product.admin.get(prices)).bands).toEqual([dearer]);
});

test('Reopen says what a second closure leaves closed', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const { dates } = await centre.schedule();
  const close = (first, last, more) =>
    product.admin.post(`/centres/${centre.id}/closures`, {
      fromDate: dates[first],
      toDate: dates[last],
      ...more,
    });
  await close(3, 4, { reason: 'New turf', pitchIds: [centre.pitchId] });
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/closures`);
  await app.tap(/^Reopen .*Pitch A$/);
  await expect(app.text('Players can book again at once.')).toBeVisible();
  await close(4, 6, { reason: 'Holiday' });
  await expect(app.text(/Players can book again, except where .*“Holiday”/)).toBeVisible();
  await close(3, 3, { reason: 'Flood' });
  await expect(app.text(/Players still cannot book.*“Flood”.*“Holiday”/)).toBeVisible();
  await inspector(app, LOOK)('reopen', app.heading('Reopen these days?'));
});

test('Reopen says that a closed weekday stays closed', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const date = (await centre.schedule()).dates[3];
  await product.admin.post(`/centres/${centre.id}/closures`, {
    fromDate: date,
    toDate: date,
    reason: 'Roof',
  });
  const days = WEEKDAYS.map((day) =>
    day === weekdayOf(date) ? null : { openTime: '09:00', closeTime: '23:00' },
  );
  await product.admin.put(`/centres/${centre.id}/hours`, { days });
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/closures`);
  await app.tap(/^Reopen /);
  await expect(
    app.text(`Players still cannot book, since the centre is closed on ${weekdayName(weekdayOf(date))}s.`),
  ).toBeVisible();
  await inspector(app, LOOK)('reopen-closed-weekday', app.heading('Reopen these days?'));
});

test('each caller to ring has one row, with their phone or else their email', async ({
  openPhone,
  product,
}) => {
  const centre = await product.addCentre();
  const { dates } = await centre.schedule();
  for (const localStart of ['12:00', '14:00', '16:00'])
    await reserve(product.admin, centre, 'League', { localStart, customer: { phone: '01 99 00 43 21' } });
  await reserve(product.admin, centre, 'Mail Only', { customer: { email: 'mail-only@example.test' } });
  const app = await openAsStaff(openPhone, product, centre, `/desk/${centre.id}/closures`);
  await app.tap('Add a closure');
  await dateField(app, 'First day').fill(dates[3]);
  await app.field('Reason').fill('Flood');
  await app.role('checkbox', 'Cancel 4 bookings').click();
  await expect.soft(app.text('The app cannot tell the customers of 4 bookings.')).toBeVisible();
  await app.tap('Close these days');
  await expect(app.heading('Callers to ring')).toBeVisible();
  await expect(app.text('Call 01 99 00 43 21')).toHaveCount(1);
  await expect(app.text('and 2 more bookings')).toBeVisible();
  await expect(app.text('Email mail-only@example.test')).toBeVisible();
  await inspector(app, LOOK)('callers-one-row-each', app.heading('Callers to ring'));
});

test('Back from a reloaded desk screen leads to its centre’s diary', async ({ openPhone, product }) => {
  const [, centre] = [await product.addCentre(), await product.addCentre()];
  const app = await openPhone(product.admin);
  for (const path of [`takings?centreId=${centre.id}`, `${centre.id}/details`]) {
    await app.page.goto(`/desk/${path}`);
    await app.tap('Back');
    await expect(app.role('radio', 'Diary')).toBeChecked();
    await expect(app.button(`Centre: ${centre.name}`)).toBeVisible();
  }
});

test('an admin who changes centre keeps the diary’s day and view', async ({ openPhone, product }) => {
  const [centre, other] = [await product.addCentre(), await product.addCentre()];
  const app = await openPhone(product.admin);
  await app.page.goto(`/desk?centreId=${centre.id}&view=list`);
  await app.day(7 + 3).click();
  await app.pick('Centre', other.name);
  await expect(app.page).toHaveURL(new RegExp(other.id));
  await expect(app.day(7 + 3)).toBeChecked();
  await expect(app.role('radio', 'List')).toBeChecked();
});

test('the callers to ring outlast the form, for a colleague too', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const { dates } = await centre.schedule();
  await reserve(product.admin, centre, 'Caller 1', { customer: { phone: '01 99 00 12 34' } });
  const path = `/desk/${centre.id}/closures`;
  const colleague = await openAsStaff(openPhone, product, centre, path);
  const app = await openAsStaff(openPhone, product, centre, path);
  await app.tap('Add a closure');
  await dateField(app, 'First day').fill(dates[3]);
  await app.field('Reason').fill('Flood');
  await app.role('checkbox', 'Cancel 1 booking').click();
  await app.tap('Close these days');
  await app.button(/^Reopen /).waitFor();
  await app.page.reload();
  for (const one of [app, colleague]) await expect(one.text('Call 01 99 00 12 34')).toBeVisible();
  await inspector(app, LOOK)('callers-to-ring', app.heading('Callers to ring'));
});

test('a reload keeps the report’s range, and an address with a bad one shows the usual', async ({
  openPhone,
  product,
}) => {
  const app = await openAsStaff(openPhone, product, await product.addCentre(), '/desk/takings?from=x&to=y');
  await expect(app.role('radio', '7 days')).toBeChecked();
  await app.role('radio', '30 days').click();
  await expect(app.role('radio', '30 days')).toBeChecked();
  await app.page.reload();
  await expect(app.role('radio', '30 days')).toBeChecked();

  await dateField(app, 'From').fill('2099-01-01');
  await expect(app.text('The last day is before the first.')).toBeVisible();
  await app.page.reload();
  await expect(dateField(app, 'From')).toHaveValue('2099-01-01');
});

test('a favourite centre that is hidden leads to the others', async ({ openPhone, product }) => {
  const centre = await product.addCentre();
  const app = await openPhone(await product.signIn({ favouriteCentreId: centre.id }));
  await app.tap(/^Your centre/);
  await product.admin.patch(`/centres/${centre.id}`, { hidden: true });
  await inspector(app, LOOK)('hidden-centre', app.heading('Not taking bookings'));
  await app.tap('See other centres');
  await expect(app.heading('Centres')).toBeVisible();

  await app.tab('Home');
  await inspector(app, LOOK)('hidden-favourite', app.text(`${centre.name} is not taking bookings`));
  await app.tap(/^Choose your centre/);
  await expect(app.heading('Centres')).toBeVisible();
  await app.tab('Home');
  await app.tap('Book a pitch');
  await expect(app.heading('Centres')).toBeVisible();
});

test('a player who cannot cancel is told how to reach the centre', async ({ openPhone, product }) => {
  const centre = await product.addCentre({ openTime: '00:00', closeTime: '00:00' });
  const { dates } = await centre.schedule();
  const days = await Promise.all(dates.slice(0, 2).map((date) => centre.schedule(date)));
  const [, { startAt, localDate }] = days.flatMap(({ pitches }) =>
    pitches[0].slots.filter(({ state }) => state === 'free'),
  );
  const app = await openPhone(await product.signIn());
  const slot = new URLSearchParams({ pitchId: centre.pitchId, startAt, date: localDate });
  await app.page.goto(`/centres/${centre.id}/book?${slot}`);
  await expect(app.text('tell the centre at its desk: 1 Test Street.')).toBeVisible();
  await product.admin.patch(`/centres/${centre.id}`, { addressText: '2 Test St.' });
  await expect(app.text(/at its desk: 2 Test St\.(?!\.)/)).toBeVisible();
  await product.admin.patch(`/centres/${centre.id}`, { phone: '01 99 00 56 78' });
  await expect(app.text('call the centre on 01 99 00 56 78.')).toBeVisible();
});
