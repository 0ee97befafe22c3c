import { addDays } from '../src/types/rules/dates';
import { formatDate } from '../src/types/wording/phrases';
import { entry, openDesk, tapFreeTime } from './support/desk';
import { test as base, expect } from './support/fixtures';

const [PHONE, NEW_PHONE] = ['06 39 98 12 34', '06 39 98 00 99'];

const test = base.extend({
  async desk({ openPhone, product }, provide) {
    const desk = await openDesk({ openPhone, product });
    const { app, staff, date } = desk;
    await provide({
      ...desk,
      dialog: app.page.getByRole('dialog'),
      threeWeeks: { repeat: { everyWeeks: 1, until: addDays(date, 14) } },
      give: ({ id }, customer) => staff.patch(`/bookings/${id}`, { customer, customerId: null }),
      async open(step, name = '') {
        await entry(app, 'Pitch A', '18:00', name).click();
        await app.tap(step);
      },
    });
  },
});

test('correcting a name keeps the phone that a colleague has just changed', async ({ desk }) => {
  const { app, staff, book, open, bookingsOn, date } = desk;
  const { id, customer } = await book('Annna', { customer: { phone: PHONE, name: 'Annna' } });
  await open('Edit');
  await app.field('Name').fill('Anna');
  await staff.patch(`/bookings/${id}`, {
    customer: { name: 'Annna', phone: NEW_PHONE },
    customerId: customer.id,
  });
  await app.tap('Save');
  await expect(entry(app, 'Pitch A', '18:00', 'Anna')).toBeVisible();
  expect((await bookingsOn(date))[0].customer.phone).toBe(NEW_PHONE);
});

test('a name typed for one customer does not rename the next', async ({ desk }) => {
  const { app, book, open, give, dialog, bookingsOn, date } = desk;
  const booking = await book('Bobb');
  await open('Edit');
  await app.field('Name').fill('Bob');
  await app.field('Note').fill('Bibs');
  await give(booking, { name: 'Zoe' });
  await app.tap('Save');
  await expect(app.field('Name')).toHaveValue('Zoe');
  await expect(dialog).toContainText('Its customer has changed');
  await app.tap('Save');
  await expect
    .poll(async () => (await bookingsOn(date))[0])
    .toMatchObject({ note: 'Bibs', customer: { name: 'Zoe' } });
});

test('an open Edit drops all of a customer whom a colleague erases', async ({ desk }) => {
  const { app, staff, book, open, dialog } = desk;
  const { customer } = await book('Carl', { customer: { name: 'Carl', phone: PHONE }, note: 'Carl owes' });
  await open('Edit');
  await app.field('Name').fill('Carlo');
  await app.field('Note').fill('Carlo owes');
  await staff.delete(`/customers/${customer.id}`);
  await expect(dialog).toContainText('Its customer has been erased');
  await expect(app.field('Note')).toHaveValue('');
  await app.role('radio', 'Someone else').click();
  for (const label of ['Name', 'Phone']) await expect(app.field(label)).toHaveValue('');
  await expect(dialog).not.toContainText('Carl');
});

test('Edit says that the money goes along, and cannot save a cancelled booking', async ({ desk }) => {
  const { app, staff, book, open, dialog } = desk;
  const { id } = await book('Payer');
  await staff.post(`/bookings/${id}/payments`, { amountCents: 8000, method: 'cash' });
  await open('Edit');
  await app.role('radio', 'Someone else').click();
  await app.field('Name').fill('Stand-in');
  await expect(dialog).toContainText('The €80.00 paid for Payer goes with the booking.');
  await staff.post(`/bookings/${id}/cancel`, { reason: 'Flooded' });
  await app.tap('Save');
  await expect(dialog).toContainText('already cancelled');
  await expect(app.button('Save')).toBeDisabled();
});

test('Cancel names the following weeks that are someone else’s, and who is told', async ({
  desk,
  product,
}) => {
  const { app, book, open, give, dialog, bookingsOn, date, threeWeeks } = desk;
  await book('League', threeWeeks);
  const { email } = await product.staffOf(await product.addCentre());
  await give((await bookingsOn(addDays(date, 7)))[0], { name: 'Stand-in', email });
  await open('Cancel booking');
  await expect(dialog).toContainText('This customer has no account, so tell them yourself.');
  await app.role('radio', 'This and following').click();
  await expect(dialog).toContainText(`Stand-in: ${formatDate(addDays(date, 7))}`);
  await expect(dialog).toContainText(/League loses Pitch A on .*, and 1 more booking\./);
  await expect(dialog).toContainText('Stand-in sees it. League has no account, so tell them yourself.');
});

test('the series of an erased customer offers no Extend', async ({ desk }) => {
  const { app, staff, book, threeWeeks } = desk;
  const { customer } = await book('Regular', threeWeeks);
  await entry(app, 'Pitch A', '18:00').click();
  await expect(app.button('Extend')).toBeVisible();
  await staff.delete(`/customers/${customer.id}`);
  await expect(app.heading('Erased customer')).toBeVisible();
  await expect(app.button('Extend')).toHaveCount(0);
});

test('“Not them” with the same phone is another customer, and Edit says who gets a series', async ({
  desk,
}) => {
  const { app, book, open, dialog, bookingsOn, date, threeWeeks } = desk;
  await book('Maria', { ...threeWeeks, customer: { name: 'Maria', phone: PHONE } });
  await tapFreeTime(app, 'Pitch A', '19:00', '19:00');
  await app.field('Phone').fill(PHONE);
  await app.tap(/^Known customer: Maria/);
  await app.tap('Not them');
  await app.field('Name').fill('Husband');
  await app.tap('Book · €80');
  await expect(entry(app, 'Pitch A', '19:00', 'Husband')).toBeVisible();
  expect((await bookingsOn(date)).map(({ customer }) => customer)).toMatchObject([
    { name: 'Maria', phone: PHONE },
    { name: 'Husband', phone: PHONE },
  ]);

  await open('Edit');
  await expect(dialog).toContainText('follows this one, and is booked for Maria.');
  await app.field('Price, in EUR').fill('90');
  await expect(dialog).toContainText('takes this change, and keeps its customer.');
  await app.role('radio', 'Someone else').click();
  await app.field('Name').fill('Captain');
  await expect(dialog).toContainText('follows this one, and is booked for Captain.');
});
