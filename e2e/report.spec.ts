import { newEmail } from '../server/test/support/client';
import { deskOf } from '../server/test/support/desk';
import { addDays } from '../server/time';
import { exportCsv, figure } from './support/books';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';

const DESK = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

for (const [size, options, delimiter, amount] of [
  ['a phone', {}, ',', '120.00'],
  ['a French desk', { ...DESK, locale: 'fr-FR' }, ';', '120,00'],
]) {
  test(`on ${size} the report follows the desk, and agrees with its CSV`, async ({ openPhone, product }) => {
    const centre = await product.addCentre();
    const staff = await product.staffOf(centre);
    const day = (await centre.schedule()).dates[1];
    const party = await deskOf(staff, centre).book({
      localDate: day,
      localStart: '14:30',
      minutes: 90,
      customer: { name: 'Zoë; "Z"' },
    });
    await deskOf(staff, centre).book({ localDate: day, localStart: '19:00' });
    const app = await openPhone(staff, options);
    await app.page.goto('/desk/takings');
    await expect(figure(app, 'Booked: €0.00')).toBeVisible();

    await app.page.getByLabel('From', { exact: true }).fill(addDays(day, 1));
    await expect(app.text('The last day is before the first.')).toBeVisible();
    await expect(app.button('Export bookings as CSV')).toBeDisabled();
    for (const end of ['To', 'From']) await app.page.getByLabel(end, { exact: true }).fill(day);
    await expect(figure(app, 'Booked: €200.00')).toBeVisible();
    await expect(app.text('2.5 of 28 open hours')).toBeVisible();
    await expect(app.role('cell', /14:00, 25% sold$/)).toBeVisible();

    await deskOf(staff, centre).settle(party, 'cash');
    await expect(figure(app, 'Paid: €120.00')).toBeVisible();
    await expect(figure(app, 'Collected: €0.00')).toBeVisible();
    const { name, rows } = await exportCsv(app, 'bookings', delimiter);
    expect(name).toBe(`bookings-${day}-to-${day}.csv`);
    expect(rows).toMatchObject([{ Customer: 'Zoë; "Z"', Collected: amount }, { Payment: 'Not paid' }]);

    // The money was taken the day before its booking.
    await app.page.getByLabel('From', { exact: true }).fill(addDays(day, -1));
    await expect(figure(app, 'Collected: €120.00')).toBeVisible();
    expect((await exportCsv(app, 'payments', delimiter)).rows).toMatchObject([
      { Customer: 'Zoë; "Z"', Gross: amount },
    ]);

    await app.page.route('**/reservations.csv*', (route) => route.abort());
    await app.tap('Export bookings as CSV');
    await expect(app.text('The file could not be downloaded.')).toBeVisible();
  });
}

test('a date can be typed digit by digit, and an admin goes from the chain to a centre', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.newAdmin(), { ...DESK, locale: 'en-US' });
  await app.page.goto('/desk/takings');
  await app.role('radio', '30 days').click();
  await expect(app.heading('By centre')).toBeVisible();
  expect(new Set((await exportCsv(app, 'bookings', ',')).rows.map((row) => row.Centre))).toContain(
    'Sample Warehouse',
  );
  await app.tap(/^Sample Dome/);
  await expect(app.button('Centre: Sample Dome')).toBeVisible();
  await expect(app.role('radio', '30 days')).toBeChecked();

  const asked = app.page.waitForRequest(/from=2020-02-02&to=2020-03-03/);
  await app.page.getByLabel('From', { exact: true }).pressSequentially('02022020');
  await app.page.getByLabel('To', { exact: true }).pressSequentially('03032020');
  await asked;
  await expect(figure(app, 'Bookings: 0')).toBeVisible();
});

test('staff who were added by email start with the Centre tab', async ({ openPhone, product }) => {
  const [centre, email] = [await product.addCentre(), newEmail()];
  const app = await openPhone(await product.newAdmin());
  await app.page.goto(`/desk/${centre.id}/staff`);
  await app.field('Email').fill(email);
  await app.tap('Add to staff');
  await expect(app.text('Has not signed in yet')).toBeVisible();
  await inspector(app, 'light')('staff-pending', app.button(`Remove ${email}`));

  const theirs = await openPhone();
  await theirs.page.goto('/');
  await theirs.signIn(email);
  await theirs.setUpProfile('New Colleague');
  await expect(theirs.role('tab', 'Centre')).toBeVisible();
  await expect(app.button('Remove New Colleague')).toBeVisible();
});

for (const [look, options] of Object.entries({ ...LOOKS, desk: DESK })) {
  test(`the report's screens, ${look}`, async ({ openPhone, product }) => {
    const app = await openPhone(await product.newAdmin(), options);
    const inspect = inspector(app, look);
    await app.page.goto('/desk/takings');
    await app.button(/^Sample Dome/).scrollIntoViewIfNeeded();
    await inspect('report-chain', app.heading('By centre'));
    await app.tap(/^Sample Dome/);
    await inspect('report', figure(app, /^Collected/));
    await app.text(/^The percentage of each open hour/).scrollIntoViewIfNeeded();
    await inspect('report-heat-map', app.role('table', 'Hours sold by weekday'));
  });
}
