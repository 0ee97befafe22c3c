import { entry, tapFreeTime } from './support/desk';
import { expect, test } from './support/fixtures';

test('an admin creates a centre, adds a pitch, and assigns and removes staff', async ({
  openPhone,
  product,
}) => {
  const [admin, worker] = await Promise.all([product.newAdmin(), product.signIn()]);
  const app = await openPhone(admin);
  await app.tab('Centre');
  await app.tap('New centre');
  const typed = {
    Name: 'Typed Centre',
    Opens: '9:00',
    Closes: '23h',
    Address: '1 Test Street',
    'Latitude and longitude': '48,85 2.35',
    'Time zone': 'Europe/Atlantis',
    Currency: 'eur',
  };
  for (const [label, text] of Object.entries(typed)) await app.field(label).fill(text);
  await app.tap('Create centre');
  await expect(app.text('Enter a time zone like Europe/Paris.')).toBeVisible();
  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(app.field('Latitude and longitude')).toHaveValue('48,85 2.35');
  await app.field('Time zone').fill('europe/paris');
  await app.tap('Create centre');

  await expect(app.text('09:00–23:00')).toBeVisible();
  await app.tap('Add a pitch');
  await app.field('Name').fill('Court 1');
  for (const [price, problem] of [
    ['', 'Enter a price.'],
    ['1,234', 'thousands or decimals'],
    ['-5', 'cannot be negative'],
  ]) {
    await app.field(/^Price/).fill(price);
    await app.tap('Save');
    await expect(app.text(problem)).toBeVisible();
  }
  await app.field(/^Price/).fill('79,90');
  await app.tap('Save');
  await expect(app.button(/Court 1.*€79.90/)).toBeVisible();

  await app.tap(/^Staff/);
  await app.field('Email').fill(worker.email);
  await app.tap('Add to staff');
  await app.tap(`Remove ${worker.displayName}`);
  expect((await worker.get('/me')).role).toBe('staff');
  await app.tap('Remove from staff');
  await expect(app.text('Nobody yet.')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button('Centre: Typed Centre')).toBeVisible();
});

test('staff block, unblock, cancel before blocking, and review a clash', async ({ openPhone, product }) => {
  const [centre, player] = await Promise.all([product.addCentre(), product.signIn()]);
  for (const time of ['18:00', '22:00']) await player.post('/bookings', await centre.slot(time));
  const desk = await openPhone(await product.staffOf(centre));
  await desk.openDiary();

  await tapFreeTime(desk, 'Pitch B', '12:00');
  await desk.tap('Block instead');
  await desk.tap('Block slot');
  await expect(desk.text('Enter a reason.')).toBeVisible();
  await desk.field('Reason').fill('New turf');
  await desk.tap('Block slot');
  await desk.tap('Pitch B, 12:00–13:00, Blocked, New turf');
  await desk.tap('Unblock');
  await expect(desk.button('Pitch B, 09:00–23:00, free')).toBeVisible();

  await entry(desk, 'Pitch A', '18:00').click();
  await desk.tap('Paid card');
  await entry(desk, 'Pitch A', '18:00', '.*Paid$').click();
  await desk.tap('Block');
  await expect(desk.text('€80.00 was paid. It goes under To refund')).toBeVisible();
  await desk.field('Reason').fill('Roof leak');
  await desk.tap('Cancel booking and block');
  await expect(entry(desk, 'Pitch A', '18:00', 'Blocked')).toBeVisible();

  await desk.tap('Manage centre');
  await desk.tap(/^Hours and details/);
  await desk.field('Closes').fill('21:00');
  await desk.tap('Save');
  await desk.tap('Review clashes');
  await expect(desk.text('Outside opening hours')).toBeVisible();
  await desk.tap(new RegExp(`^${player.displayName}.*22:00`));
  await desk.tap('Cancel booking');
  await desk.field('Reason').fill('We close earlier');
  await desk.tap('Yes, cancel booking');
  await expect(desk.heading('No clashes')).toBeVisible();

  const app = await openPhone(player);
  await app.tap('Notifications, 2 unread');
  await app.tap(/The centre cancelled your booking.*Roof leak/);
  await expect(app.text('Cancelled by the centre: Roof leak')).toBeVisible();
});
