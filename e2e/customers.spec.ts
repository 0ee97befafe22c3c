import { addDays } from '../src/types/rules/dates';
import { entry, openDesk, tapFreeTime } from './support/desk';
import { test as base, expect } from './support/fixtures';

const PHONE = '06 39 98 12 34';

const test = base.extend({
  async desk({ openPhone, product }, provide) {
    const desk = await openDesk({ openPhone, product });
    await provide({
      ...desk,
      customersOn: async (day?) => (await desk.bookingsOn(day)).map(({ customer }) => customer),
    });
  },
});

test('a picked suggestion is that customer and keeps a typed phone, and a name alone is new', async ({
  desk,
}) => {
  const { app, book, customersOn } = desk;
  await book('Samira', { localStart: '18:00' });
  await tapFreeTime(app, 'Pitch A', '19:00', '19:00');
  await app.field('Phone').fill(PHONE);
  await app.field('Name').fill('Sam');
  await app.tap(/^Known customer: Samira/);
  await expect(app.field('Phone')).toHaveValue(PHONE);
  await app.tap('Book · €80');
  await expect(entry(app, 'Pitch A', '19:00', 'Samira')).toBeVisible();

  await tapFreeTime(app, 'Pitch A', '20:00', '20:00');
  await app.field('Name').fill('Sam');
  await app.tap(/^Known customer: Samira/);
  await expect(app.field('Phone')).toHaveValue(PHONE);
  await app.tap('Not them');
  await expect(app.field('Phone')).toHaveValue('');
  await app.tap('Book · €80');
  await expect(entry(app, 'Pitch A', '20:00', 'Samira')).toBeVisible();
  expect((await customersOn()).map(({ phone }) => phone)).toEqual([PHONE, PHONE, null]);
});

test('Edit gives one week to a stand-in, or corrects the regular on every week', async ({ desk }) => {
  const { app, book, date, customersOn } = desk;
  await book('Regullar', {
    localStart: '18:00',
    customer: { name: 'Regullar', phone: PHONE },
    repeat: { everyWeeks: 1, until: addDays(date, 7) },
  });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Edit');
  await app.field('Name').fill('Regular');
  await expect(app.text(/renames Regullar on all their bookings/)).toBeVisible();
  await app.tap('Save');
  await entry(app, 'Pitch A', '18:00', 'Regular').click();
  await app.tap('Edit');
  await app.field('Name').fill('Stand-in');
  await app.role('radio', 'Someone else').click();
  await app.tap('Save');
  await expect(entry(app, 'Pitch A', '18:00', 'Stand-in')).toBeVisible();
  expect([...(await customersOn()), ...(await customersOn(addDays(date, 7)))]).toMatchObject([
    { name: 'Stand-in', phone: null },
    { name: 'Regular', phone: PHONE },
  ]);
});

test('staff merge two customers, and Erase lists all that goes and offers a namesake', async ({ desk }) => {
  const { app, book, customersOn } = desk;
  await book('Sam', { localStart: '18:00', note: 'Bibs' });
  await book('Samuel', { localStart: '19:00', customer: { name: 'Samuel', phone: PHONE } });
  await book('Sam', { localStart: '20:00', customer: { name: 'Sam', phone: '07 39 98 12 34' } });
  await book('Sam', { localStart: '21:00' });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Customer');
  await app.tap('Merge');
  await app.role('radio', /^Samuel/).click();
  await app.tap('Merge into Sam');
  await expect(app.text('Also typed: Samuel')).toBeVisible();
  await expect(app.text('€160.00')).toBeVisible();

  await app.tap('Erase');
  const dialog = app.page.getByRole('dialog');
  for (const text of ['Sam, Samuel', PHONE, 'on 1 booking']) await expect(dialog).toContainText(text);
  await app.role('checkbox', /^Sam · 07 39/).click();
  await app.tap('Erase 2 customers');
  await expect(app.heading('Erased customer')).toBeVisible();
  expect((await customersOn()).map(({ isErasable }) => isErasable)).toEqual([false, false, false, true]);
});

test('a customer’s page corrects their details, and forgets another name', async ({ desk }) => {
  const { app, book } = desk;
  await book('Sam', { localStart: '18:00', customer: { name: 'Sam', phone: PHONE } });
  await book('Party', { localStart: '19:00', customer: { name: 'Party', phone: PHONE } });
  await entry(app, 'Pitch A', '18:00').click();
  await app.tap('Customer');
  await expect(app.text('Also typed: Party')).toBeVisible();
  await app.tap('Edit details');
  await app.field('Name').fill('Samira');
  await app.role('checkbox', 'Party').click();
  await app.tap('Save');
  await expect(app.heading('Samira')).toBeVisible();
  await expect(app.text(/Also typed/)).toHaveCount(0);
});

for (const state of ['open', 'closed']) {
  test(`an erased caller leaves a colleague’s device that was ${state} at the time`, async ({ desk }) => {
    const { app, book, staff, customersOn } = desk;
    await book('Telltale', { localStart: '18:00' });
    await expect.poll(app.storage).toContain('Telltale');
    await app.day(7 + 4).click();
    await app.tab('Home');
    if (state === 'closed') await app.page.goto('about:blank');
    await staff.delete(`/customers/${(await customersOn())[0].id}`);
    if (state === 'closed') await app.page.goto('/');
    await expect(app.heading(/^Hi, /)).toBeVisible();
    await expect.poll(app.storage).not.toContain('Telltale');
  });
}
