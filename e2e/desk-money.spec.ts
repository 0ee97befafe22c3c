// What the desk's lists and sheets say and do while the money changes under them.
import { addDays } from '../src/types/rules/dates';
import { formatDate } from '../src/types/wording/phrases';
import { figure } from './support/books';
import { DESK_SIZE, entry, openDesk } from './support/desk';
import { test as base, expect } from './support/fixtures';
import { leaveToRefund, view } from './support/till';

const test = base.extend({
  look: [{}, { option: true }],
  async desk({ openPhone, product, look }, provide) {
    const desk = await openDesk({ openPhone, product }, look);
    const { app, staff, date } = desk;
    const book = (fields?, name = 'Caller 1') => desk.book(name, fields);
    await provide({
      ...desk,
      book,
      bookWeeks: (weeks, fields?, name?) =>
        book({ ...fields, repeat: { everyWeeks: 1, until: addDays(date, 7 * (weeks - 1)) } }, name),
      pay: ({ id }, amountCents) => staff.post(`/bookings/${id}/payments`, { amountCents, method: 'cash' }),
      async open(step, time = '18:00') {
        await entry(app, 'Pitch A', time).click();
        await app.tap(step);
      },
    });
  },
});

test('a series that is cancelled from its first week says so', async ({ desk }) => {
  const { app, staff, date, bookWeeks, open } = desk;
  const { id } = await bookWeeks(3);
  await open('Customer');
  await expect(app.button(/^Weekly · 3 bookings.*Next: /)).toBeVisible();
  await staff.post(`/bookings/${id}/cancel`, { reason: 'Called off', following: true });
  await app.tap(/^Weekly · 3 cancelled bookings.*Cancelled$/);
  await expect(app.text(`Weekly, cancelled from ${formatDate(date)}`)).toBeVisible();
  await expect(app.button('Extend')).toHaveCount(0);
  await app.tap('Close');
  await expect(app.text('Next: ')).toHaveCount(0);
});

test('a sheet stays open when its row leaves Takings, To refund or a customer’s page', async ({ desk }) => {
  const { app, centre, staff, book, bookWeeks } = desk;
  await book();
  await view(app, 'Takings');
  await app.tap(/^Caller 1/);
  await app.tap('Payments');
  await app.tap('Take €80.00');
  await expect(app.page.getByText('Not paid · 0')).toBeAttached();
  await expect(app.button('Receipt')).toBeEnabled();
  await app.tap('Close');

  const cancelled = await leaveToRefund(staff, centre, 'Caller 2', { localStart: '20:00' });
  await app.tap('Review refunds');
  await app.tap(/^Caller 2.*to refund/);
  await staff.post(`/bookings/${cancelled.id}/keep`);
  await expect(app.page.getByText('Nothing to refund')).toBeAttached();
  await expect(figure(app, 'Fee: €80.00')).toBeVisible();

  await app.tap('Customer');
  const first = await bookWeeks(3, { localStart: '10:00', customerId: cancelled.customer.id }, 'Caller 2');
  await app.tap(/^Weekly · 3 bookings/);
  await staff.post(`/bookings/${first.id}/cancel`, { reason: 'Roof leak', following: true });
  await expect(app.page.getByText('3 cancelled bookings')).toBeAttached();
  await expect(app.text('Cancelled by the centre · Roof leak')).toBeVisible();
});

test('undoing the day’s only entry leaves its sheet open', async ({ desk }) => {
  const { app, book, pay } = desk;
  await pay(await book(), 8000);
  await app.day(7).click();
  await view(app, 'Takings');
  await app.tap(/^Caller 1.*Cash$/);
  await app.tap('Payments');
  await app.tap(/^Undo: /);
  await app.tap('Undo payment');
  await expect(app.page.getByText('Entries · 2')).toBeAttached();
  await expect(figure(app, 'Due: €80.00')).toBeVisible();
});

test('a new length scales an agreed price, and gives the list price to a booking that had it', async ({
  desk,
}) => {
  const { app, book, open } = desk;
  for (const [localStart, priceCents, length, proposed] of [
    ['10:00', 5000, '45 min', '37.50'],
    ['12:00', 24_000, '2 h', '480.00'],
    ['15:00', undefined, '2 h', '160.00'],
  ]) {
    await book({ localStart, priceCents });
    await open('Move', localStart);
    await app.pick('Length', length);
    await expect(app.field(/^Price/)).toHaveValue(proposed);
    await app.tap('Close');
  }
});

test('erasing a customer first says what is to refund and due', async ({ desk }) => {
  const { app, centre, staff, book, open } = desk;
  const { customer } = await leaveToRefund(staff, centre, 'Caller 1', { localStart: '10:00' });
  await book({ priceCents: 5000, customerId: customer.id });
  await open('Erase customer');
  await expect(app.text('€80.00 is to refund. €50.00 is due on coming bookings.')).toBeVisible();
  await app.tap('Erase details');
  await expect(entry(app, 'Pitch A', '18:00', 'Erased customer')).toBeVisible();
});

test('a new price says what it leaves on all the weeks that it is for', async ({ desk }) => {
  const { app, centre, staff, bookWeeks, open } = desk;
  const { customer } = await bookWeeks(4);
  const payment = { amountCents: 24_000, method: 'card' };
  await staff.post(`/centres/${centre.id}/customers/${customer.id}/payments`, payment);
  await open('Edit');
  await app.field(/^Price/).fill('70 EUR');
  await expect(app.text('€10.00 will be to refund.')).toBeVisible();
  await app.text('This and following').click();
  await expect(app.text('4 bookings at €70.00. €30.00 will be to refund. €70.00 will be due.')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('To refund: €30.00 on 3 bookings.')).toBeVisible();
});

test('a waived booking shows what was waived', async ({ desk }) => {
  const { app, staff, book, pay, open } = desk;
  const booking = await book();
  await pay(booking, 3000);
  await staff.put(`/bookings/${booking.id}/settlement`, { state: 'waived' });
  await open('Payments');
  for (const label of ['Price: €80.00', 'Paid: €30.00', 'Waived: €50.00', 'Due: €0.00'])
    await expect(figure(app, label)).toBeVisible();
});

test('a day in an earlier currency leaves out the present one', async ({ desk, product }) => {
  const { app, centre, book } = desk;
  await book();
  await product.admin.patch(`/centres/${centre.id}`, { currency: 'JPY' });
  await app.day(7 + 4).click();
  await view(app, 'Takings');
  await expect(figure(app, 'Collected: JP¥0')).toBeVisible();
  await app.day(7 + 3).click();
  await expect(figure(app, 'Booked: €80.00')).toBeVisible();
  await expect(app.text('JP¥')).toHaveCount(0);
});

for (const [name, look] of Object.entries({ 'at a desk': DESK_SIZE, 'on a phone': {} })) {
  test.describe(name, () => {
    test.use({ look });

    test('a slow double click on Cash pays one customer, and names them', async ({ desk }) => {
      const { app, centre, staff, book } = desk;
      await book();
      await book({ localStart: '19:00' }, 'Caller 2');
      await view(app, 'Takings');
      const cash = app.button(/^Paid cash: Caller 1/);
      await cash.click({ trial: true });
      const { x, y, width, height } = await cash.boundingBox();
      const click = () => app.page.mouse.click(x + width / 2, y + height / 2);
      await app.page.clock.install();
      await click();
      await expect(app.text('Caller 1 paid €80.00 by cash.')).toBeVisible();
      // Past the guard against quick double taps.
      await app.page.clock.runFor(700);
      await click();
      await expect(app.button(/^Caller 1.*Paid$/)).toBeVisible();
      await expect(app.heading('Not paid · 1')).toBeVisible();
      expect((await staff.get(`/centres/${centre.id}/takings`)).items).toHaveLength(1);
    });
  });
}
