import { addDays } from '../src/types/rules/dates';
import { formatDate, formatFullDate } from '../src/types/wording/phrases';
import { exportCsv, figure } from './support/books';
import { DESK_SIZE, entry, reserve } from './support/desk';
import { expect } from './support/fixtures';
import { losingBoth } from './support/lost-replies';
import { bookLeague, enterAmount, leaveToRefund, view } from './support/till';
import { test } from './support/time-travel';

async function expectFigures(app, ...labels) {
  for (const label of labels) await expect(figure(app, label)).toBeVisible();
}

/** With a card payment, so that the day can be closed at any hour. */
async function openTakings({ app, openAsStaff, product: { admin }, centre }) {
  const { id } = await reserve(admin, centre, 'Early payer', { localStart: '12:00' });
  await admin.post(`/bookings/${id}/payments`, { amountCents: 8000, method: 'card' });
  await openAsStaff('/desk');
  await view(app, 'Takings');
}

for (const [name, size] of Object.entries({ 'at a desk': DESK_SIZE, 'on a phone': {} })) {
  test(`${name}, a day with a deposit, a split payment, a no-show and a refund closes with no difference`, async ({
    openPhone,
    product,
    travelTo,
  }) => {
    const centre = await product.addCentre();
    const staff = await product.staffOf(centre);
    const today = (await centre.schedule()).dates[1];
    const book = (customer, fields) => reserve(staff, centre, customer, { daysAhead: 1, ...fields });
    await book('Birthday party', { daysAhead: 4, priceCents: 24000 });
    await book('Absent team', { localStart: '17:00' });
    await book('Split team', { localStart: '18:00' });
    await book('Late team', { localStart: '19:00' });
    await book('Called-off team', { localStart: '21:00' });
    const app = await openPhone(staff, size);
    await travelTo((await centre.slot('18:00', 1)).startAt, app);

    await app.openDiary();
    await entry(app, 'Pitch A', '18:00', 'Birthday party').click();
    await app.tap('Payments');
    await enterAmount(app, '80', 'Card');
    await app.tap('Take €80.00');
    await expectFigures(app, 'Due: €160.00');
    await app.tap('Close');

    await app.day(7).click();
    await view(app, 'Takings');
    await app.tap(/^Split team/);
    await app.tap('Payments');
    await enterAmount(app, '30,50', 'Cash');
    await app.tap('Take €30.50');
    await expectFigures(app, 'Due: €49.50');
    await app.tap('Close');
    await app.tap(/^Paid card: Split team/);
    await expect(app.heading('Not paid · 3')).toBeVisible();

    await app.tap(/^Absent team/);
    await app.tap('No-show');
    await app.tap(/^Paid cash: Called-off team/);
    await app.tap(/^Called-off team.*€80.00 ?Cash$/);
    await app.tap('Cancel booking');
    await app.field('Reason').fill('Not enough players');
    await app.tap('Yes, cancel booking');
    await expect(app.text('To refund: €80.00 on 1 booking.')).toBeVisible();
    await expectFigures(app, 'Cash: €110.50');
    await app.tap('Review refunds');
    await app.tap(/^Refund: Called-off team/);
    await app.tap('Refund €80.00');
    await expect(app.heading('Nothing to refund')).toBeVisible();
    await app.tap('Back');

    const takings = ['Collected: €160.00', 'Cash: €30.50', 'Card: €129.50'];
    await expectFigures(app, ...takings, 'Booked: €240.00', 'Paid: €80.00', 'Due on no-shows: €80.00');
    await expect(app.heading('Entries · 5')).toBeVisible();
    await expect(app.button(new RegExp(`^Birthday party.*by ${staff.displayName}.*Card$`))).toBeVisible();

    await app.tap('Close the day');
    await app.field('Float').fill('50');
    for (const [counted, difference] of [
      ['75.5', '€5.00 short'],
      ['€81', '€0.50 over'],
      ['80,50', 'No difference'],
    ]) {
      await app.field('Counted cash').fill(counted);
      await expect(app.text(difference)).toBeVisible();
    }
    await app.tap('Close and freeze');
    await expect(app.text(`Closed by ${staff.displayName}`)).toBeVisible();
    await expect(app.text('No difference')).toBeVisible();
    await expect(app.text(`goes to the takings of ${formatDate(addDays(today, 1))}`)).toBeVisible();
    await expect(app.button('Close the day')).toHaveCount(0);

    await app.tap(/^Paid cash: Late team/);
    await expectFigures(app, 'Paid: €160.00', ...takings);
    await app.day(7 + 1).click();
    await expectFigures(app, 'Collected: €80.00');
    await expect(app.button('Close the day')).toHaveCount(0);
  });
}

test('after a late night, the last game’s cash and the close both go to the day that opened', async ({
  openPhone,
  product,
  travelTo,
}) => {
  const centre = await product.addCentre({ closeTime: '02:00' });
  const staff = await product.staffOf(centre);
  const night = (await centre.schedule()).dates[1];
  const morning = addDays(night, 1);
  const last = await reserve(staff, centre, 'Last team', { localDate: morning, localStart: '01:00' });
  const app = await openPhone(staff);
  await travelTo(new Date(Date.parse(last.endAt) + 5 * 60_000).toISOString(), app);

  await app.tab('Centre');
  await view(app, 'Takings');
  await expect(app.text(`${formatFullDate(night)} is not closed yet.`)).toBeVisible();
  await expect(app.button('Close the day')).toHaveCount(0);
  await app.tap(`Review ${formatDate(night)}`);
  await app.tap(/^Paid cash: Last team/);
  await expectFigures(app, 'Cash: €80.00');
  await app.tap('Close the day');
  await expect(app.text(`This freezes the takings of ${formatFullDate(night)}`)).toBeVisible();
  await app.field('Counted cash').fill('80');
  await app.tap('Close and freeze');
  await expect(app.text('Closed by')).toBeVisible();
  await expect(app.text('No difference')).toBeVisible();

  await app.day(7).click();
  await expect(app.heading('Entries · 0')).toBeVisible();
  await expect(app.text('is not closed yet')).toHaveCount(0);
  await expect(app.button('Close the day')).toHaveCount(0);
  const takings = await staff.get(`/centres/${centre.id}/takings`);
  expect(takings).toMatchObject({ date: morning, tillDate: morning, close: null });
});

test('cash that a colleague takes during the count refuses the close, which then shows it', async ({
  scene,
}) => {
  const { app, product, centre, socket } = scene;
  const { id } = await reserve(product.admin, centre, 'Caller 1');
  await openTakings(scene);
  await app.tap('Close the day');
  await app.tap('Close and freeze');
  await expect(app.text('Enter an amount.')).toBeVisible();
  await app.field('Counted cash').fill('0');
  await expect(app.text('No difference')).toBeVisible();

  await app.page.route('**/takings/close', async (route) => {
    await product.admin.post(`/bookings/${id}/payments`, { amountCents: 8000, method: 'cash' });
    await route.continue();
  });
  await socket.cut();
  await app.tap('Close and freeze');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await expect(app.text('€80.00 short')).toBeVisible();
  expect((await product.admin.get(`/centres/${centre.id}/takings`)).close).toBeNull();
});

test('To refund holds bookings of any day, and only a cancelled one can be kept', async ({ scene }) => {
  const { app, centre, product } = scene;
  const { admin } = product;
  await leaveToRefund(admin, centre, 'Caller 1');
  const { id } = await reserve(admin, centre, 'Caller 2', { daysAhead: 9 });
  await admin.post(`/bookings/${id}/payments`, { amountCents: 8000, method: 'card' });
  await admin.patch(`/bookings/${id}`, { priceCents: 6000 });

  await scene.openAsStaff('/desk');
  await expect(app.text('To refund: €100.00 on 2 bookings.')).toBeVisible();
  await app.tap('Review refunds');
  await expect(app.button(/^Keep: /)).toHaveCount(1);
  await app.tap(/^Keep: Caller 1/);
  await app.tap('Keep as fee');
  await expect(app.button(/^Keep: /)).toHaveCount(0);
  await app.tap(/^Refund: Caller 2/);
  await expect(app.role('radio', 'Card')).toBeChecked();
  await app.tap('Refund €20.00');
  await expect(app.heading('Nothing to refund')).toBeVisible();
  await app.tap('Back');
  await view(app, 'Takings');
  await expectFigures(app, 'Cash: €80.00', 'Card: €60.00');
  await expect(app.button('Review refunds')).toHaveCount(0);
});

test('a customer’s page shows a series as one line, and one payment settles its oldest weeks', async ({
  openPhone,
  product,
  travelTo,
}) => {
  const centre = await product.addCentre();
  const staff = await product.staffOf(centre);
  const first = await bookLeague(staff, centre, 6);
  const app = await openPhone(staff);
  await travelTo(`${addDays(first.localDate, 14)}T10:00:00Z`, app);
  await app.tab('Centre');
  await app.day(0).click();
  await entry(app, 'Pitch B', '18:00').click();
  await app.tap('No-show');
  await entry(app, 'Pitch B', '18:00').click();
  await app.tap('Customer');

  await expectFigures(app, 'Owes now: €160.00', 'Due on coming bookings: €320.00');
  for (const text of ['Weekly · 4 bookings', 'Weekly · 2 bookings', '€160.00 to pay · 1 no-show'])
    await expect(app.text(text)).toBeVisible();
  await app.tap('Take a payment');
  await expect(app.text('Goes to 2 bookings')).toBeVisible();
  await enterAmount(app, '500', 'Transfer');
  await app.tap('Take €500.00');
  await expect(app.page.getByRole('alert')).toContainText('€480.00');
  await enterAmount(app, '200', 'Transfer');
  await expect(app.text('€40.00 of €80.00')).toBeVisible();
  await app.tap('Take €200.00');
  await expectFigures(app, 'Owes now: €0.00', 'Due on coming bookings: €280.00');

  await app.tap('Back');
  await app.day(7).click();
  await view(app, 'Takings');
  await expectFigures(app, 'Transfer: €200.00');
  await expect(app.heading('Entries · 3')).toBeVisible();
});

test('a VAT rate shows in the takings, the report and the file, and a later rate changes none', async ({
  scene,
}) => {
  const { app, product, centre } = scene;
  await reserve(product.admin, centre, 'Caller 1', { priceCents: 7990 });
  await scene.openAsStaff(`/desk/${centre.id}/details`);
  await app.field('Business details').fill('Example Sports Ltd\nVAT XX123');
  await app.field('VAT rate, in %').fill('120');
  await app.tap('Save');
  await expect(app.text('Enter a rate from 0 to 100')).toBeVisible();
  await app.field('VAT rate, in %').fill('20 %');
  await app.tap('Save');
  await app.openDiary();
  await view(app, 'Takings');
  await app.tap(/^Paid card: Caller 1/);
  await expect(app.heading('Not paid · 0')).toBeVisible();
  expect(await product.admin.patch(`/centres/${centre.id}`, { vatPercent: 5.5 })).toMatchObject({
    businessDetails: 'Example Sports Ltd\nVAT XX123',
  });

  const figures = ['Collected: €79.90', 'VAT included: €13.32'];
  await app.day(7).click();
  await expectFigures(app, ...figures);
  await app.tap('Report');
  await expect(app.heading('Report')).toBeVisible();
  await expectFigures(app, ...figures);
  const { name, rows } = await exportCsv(app, 'payments');
  expect(name).toMatch(/^payments-.*\.csv$/);
  expect(rows).toMatchObject([{ Customer: 'Caller 1', Net: '66.58', VAT: '13.32', Gross: '79.90' }]);
});

test('the till can be read offline, and its names leave the device with the role', async ({ scene }) => {
  const { app, product, centre } = scene;
  const staff = await product.staffOf(centre);
  await leaveToRefund(staff, centre, 'Called-off team');
  await scene.open('/desk', staff);
  await view(app, 'Takings');
  await app.tap(/^Called-off team/);
  await app.tap('Customer');
  await expectFigures(app, 'To refund: €80.00');
  await app.tap('Back');
  await expect.poll(app.storage).toContain('Called-off team');

  await app.page.context().setOffline(true);
  await expect(app.button('Close the day')).toBeDisabled();
  await expect(app.heading('Entries · 1')).toBeVisible();
  await app.page.context().setOffline(false);
  await product.admin.delete(`/centres/${centre.id}/staff/${staff.id}`);
  await expect(app.text('You are no longer on a centre’s staff.')).toBeVisible();
  await expect.poll(app.storage).not.toContain('Called-off team');
});

const takingsOf = ({ product, centre }) => product.admin.get(`/centres/${centre.id}/takings`);

test(
  'closing the day survives a lost request and a lost reply',
  losingBoth(async (scene) => {
    const { app } = scene;
    await openTakings(scene);
    await app.tap('Close the day');
    await app.field('Counted cash').fill('0');
    const times = async () => Number((await takingsOf(scene)).close !== null);
    return { button: 'Close and freeze', shows: app.text('Closed by'), times };
  }),
);

test(
  'a payment for several weeks survives a lost request and a lost reply',
  losingBoth(async (scene) => {
    const { app, product, centre } = scene;
    const { customer } = await bookLeague(product.admin, centre, 6);
    await scene.openAsStaff(`/desk/${centre.id}/customers/${customer.id}`);
    await app.tap('Take a payment');
    await enterAmount(app, '160', 'Cash');
    const times = async () => (await takingsOf(scene)).totals[0].cashCents / 16000;
    return { button: 'Take €160.00', shows: figure(app, 'Due on coming bookings: €320.00'), times };
  }),
);
