import { newEmail } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

test('check 1: a new user signs in, sets up a profile and sees the empty Home', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone();
  const email = newEmail();
  await app.page.goto('/');
  await app.askForCode(` ${email.toUpperCase()}`);
  await app.field('Code').fill(product.mailbox.codeFor(email) === '000000' ? '111111' : '000000');
  await expect(app.text('Code invalid')).toBeVisible();
  await app.tap('Send a new code');
  await expect(app.text('A new code is on its way.')).toBeVisible();
  await app.field('Code').fill(product.mailbox.codeFor(email).replace(/^.../, '$& '));

  await app.field('Name').fill('  ');
  await app.tap('Continue');
  await expect(app.text('Enter your name.')).toBeVisible();
  await app.pick('Favourite centre', 'Sample Arena');
  await app.tap('Level: choose');
  await expect(app.button(/^Advanced/)).toContainText('played for a club');
  await app.tap(/^Beginner/);
  await expect(app.text('New to the game')).toBeVisible();
  await app.setUpProfile('<b>Al</b>', 'Advanced');

  await expect(app.heading('Hi, <b>Al</b>')).toBeVisible();
  await expect(app.heading('No matches yet')).toBeVisible();
  await expect(app.button(/^Your centre Sample Arena/)).toBeVisible();
  await app.tab('Settings');
  await expect(app.text('Advanced')).toBeVisible();
});

test('check 2: a booked slot shows as taken, and reaches the open Centre tab by itself', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const [app, desk] = await Promise.all([openPhone(player), openPhone(await product.staffOf(centre))]);
  await desk.openDiary();
  await expect(desk.text('0 bookings')).toBeVisible();

  await app.openSlot('18:00');
  await expect(app.text('18:00–19:00')).toBeVisible();
  await expect(app.text(/You can cancel until .*, 1[789]:00/)).toBeVisible();
  await app.button('Confirm booking · €80.00').dblclick();
  await expect(app.button(/18:00.*Booked.*Pitch A/)).toHaveCount(1);
  await app.tap(/^Your centre/);
  await app.day(3).click();
  await expect(app.button('Pitch A, 18:00, Yours')).toBeVisible();

  await desk.button(new RegExp(`^Pitch A, 18:00–19:00, ${player.displayName}`)).click({ timeout: 25_000 });
  await expect(desk.text(player.email)).toBeVisible();
});

test('check 3: of two users who confirm one slot together, one is told that it was just taken', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const apps = await Promise.all([
    openPhone(player),
    openPhone(await product.signIn({ favouriteCentreId: centre.id })),
  ]);
  await Promise.all(apps.map((app) => app.openSlot('18:00')));
  // Each request waits for the other, so that both reach the server together.
  const held = [];
  const holdBooking = (route) => held.push(route) === 2 && Promise.all(held.map((each) => each.continue()));
  for (const app of apps) await app.page.route('**/api/bookings', holdBooking);
  await Promise.all(apps.map((app) => app.tap(/^Confirm booking/)));

  for (const app of apps)
    await expect(app.text('Slot just taken').or(app.heading('Coming up'))).toBeVisible();
  const isRefused = await Promise.all(apps.map((app) => app.text('Slot just taken').isVisible()));
  expect([...isRefused].sort()).toEqual([false, true]);
  const loser = apps[isRefused.indexOf(true)];
  await loser.tap('Pick another slot');
  await expect(loser.role('img', 'Pitch A, 18:00, Taken')).toBeVisible();
});

test('check 4: a fourth booking is refused with the limit, and cancelling one frees it', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  for (const time of ['10:00', '11:00', '12:00']) await player.post('/bookings', await centre.slot(time));
  const app = await openPhone(player);
  await app.openSlot('18:00');
  await app.tap(/^Confirm booking/);
  await expect(app.text('at most 3 upcoming bookings')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.tap(/10:00.*Booked/);
  await app.tap('Cancel booking');
  await app.tap('Yes, cancel booking');
  await expect(app.text('This booking was cancelled.')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/Booked/)).toHaveCount(2);
});

test('Home to a confirmed booking takes 3 taps', async ({ openPhone, product }) => {
  const { player } = await setUp(product);
  const app = await openPhone(player);
  await app.tap(/^Your centre/);
  await app.tap(/^Pitch A, 22:00, free/);
  await app.tap(/^Confirm booking/);
  await expect(app.heading('Coming up')).toBeVisible();
  expect((await player.get('/me/bookings')).items).toMatchObject([
    { status: 'confirmed', localStart: '22:00' },
  ]);
});

test('a price that rises while Confirm is open is asked again', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const app = await openPhone(player);
  await app.openSlot();
  await app.button(/^Confirm booking/).waitFor();
  await product.admin.patch(`/pitches/${centre.pitchId}`, { pricePerSlotCents: 9500 });
  await app.tap('Confirm booking · €80.00');
  await expect(app.text('The price has changed to €95.00')).toBeVisible();
  expect((await player.get('/me/bookings')).items).toEqual([]);
  await app.tap('Confirm booking · €95.00');
  await expect(app.button(/18:00.*€95.00/)).toBeVisible();
});

test('centres come by name with a prompt, by distance with location, and the star moves', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.signIn());
  await app.tab('Centres');
  await expect(app.button('Continue with location')).toBeVisible();
  await expect(app.text('By name')).toBeVisible();

  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: 45.75, longitude: 4.85 });
  await app.tap('Continue with location');
  await expect(app.button(/ km/).first()).toContainText(/Sample Warehouse.*1\.4 km/);

  await app.tap('Make Sample Warehouse your favourite');
  await expect(app.button('Remove Sample Warehouse as favourite')).toBeVisible();
  await app.tap('Make Sample Dome your favourite');
  await expect(app.button('Make Sample Warehouse your favourite')).toBeVisible();
  await app.tab('Home');
  await expect(app.button(/^Your centre Sample Dome/)).toBeVisible();
});

test('a grid of eight pitches scrolls both ways under its headers', async ({ openPhone, product }) => {
  const centre = await product.addCentre({ pitchCount: 8, openTime: '06:00' });
  const app = await openPhone(await product.signIn({ favouriteCentreId: centre.id }));
  await app.tap(/^Your centre/);
  await app.day(3).click();
  const corner = app.button(/^Pitch H, 22:00/);
  await corner.scrollIntoViewIfNeeded();
  await expect(app.text('Pitch H')).toBeInViewport();
  await expect(app.page.getByText('22:00', { exact: true })).toBeInViewport();
  const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
  await expect
    .poll(async () => Math.abs((await middleOf(corner)) - (await middleOf(app.text('Pitch H')))))
    .toBeLessThan(2);
});
