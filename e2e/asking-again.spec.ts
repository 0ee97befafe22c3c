// A dialog acts on what it showed, and asks again if that has changed.
import { addMatch } from '../server/test/support/client';
import { moveBody } from '../server/test/support/desk';
import { entry, reserve, tapFreeTime } from './support/desk';
import { expect, test } from './support/fixtures';
import { setUp } from './support/scenes';

const move = ({ admin }, booking, changes) =>
  admin.post(`/bookings/${booking.bookingId ?? booking.id}/move`, moveBody(booking, changes));
const alertOf = (app) => app.page.getByRole('alert');
const dialogOf = (app) => app.page.getByRole('dialog');
const statusOf = async ({ admin }, { id }) => (await admin.get(`/bookings/${id}`)).status;

/** The desk has a player's booking at 18:00 open. */
async function openAtDesk({ openPhone, product }) {
  const { centre, player } = await setUp(product);
  const booking = await player.post('/bookings', await centre.slot());
  const desk = await openPhone(await product.staffOf(centre));
  await desk.openDiary();
  await entry(desk, 'Pitch A', '18:00').click();
  return { centre, player, booking, desk };
}

test('Cancel and block only blocks, once a colleague has moved the booking away', async ({
  openPhone,
  product,
}) => {
  const { booking, desk } = await openAtDesk({ openPhone, product });
  await desk.tap('Block');
  await desk.field('Reason').fill('Roof leak');
  await move(product, booking, { localStart: '20:00' });
  await desk.tap('Cancel booking and block');
  await expect(alertOf(desk)).toContainText(/moved to Pitch A, .*, 20:00–21:00/);
  await expect(desk.text('Only staff see it.')).toBeVisible();
  await desk.tap('Block slot');
  await expect(entry(desk, 'Pitch A', '18:00', 'Blocked, Roof leak')).toBeVisible();
  expect(await statusOf(product, booking)).toBe('confirmed');
});

test('the desk’s Cancel names the new time, and stops once the player has cancelled', async ({
  openPhone,
  product,
}) => {
  const { booking, player, desk } = await openAtDesk({ openPhone, product });
  await desk.tap('Cancel booking');
  await desk.field('Reason').fill('Roof leak');
  await move(product, booking, { localStart: '20:00' });
  await desk.tap('Yes, cancel booking');
  await expect(desk.text(/loses Pitch A on .*, 20:00/)).toBeVisible();
  await expect(desk.field('Reason')).toHaveValue('Roof leak');
  expect(await statusOf(product, booking)).toBe('confirmed');

  await player.post(`/bookings/${booking.id}/cancel`);
  await desk.tap('Yes, cancel booking');
  await expect(alertOf(desk)).toHaveText('Its booker has already cancelled this booking.');
  await expect(desk.button('Yes, cancel booking')).toBeDisabled();
});

test('a player’s Cancel asks again after a move to tomorrow morning, and then goes through', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const booking = await player.post('/bookings', await centre.slot());
  const app = await openPhone(player);
  await app.page.goto(`/bookings/${booking.id}`);
  await app.tap('Cancel booking');
  await move(product, booking, { localDate: (await centre.schedule()).dates[1], localStart: '06:00' });
  await app.tap('Yes, cancel booking');
  await expect(dialogOf(app)).toContainText(/06:00 becomes free/);
  expect(await statusOf(product, booking)).toBe('confirmed');
  await app.tap('Yes, cancel booking');
  await expect(app.text('This booking was cancelled.')).toBeVisible();
});

test('Confirm shows the terms of a slot that the desk has just booked for that player', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const app = await openPhone(player);
  await app.openSlot();
  await app.role('checkbox', 'Also create a match').click();
  const customer = { email: player.email };
  const made = await reserve(product.admin, centre, 'Regular', { minutes: 90, priceCents: 10_000, customer });
  await app.tap('Confirm booking · €80.00');
  await expect(alertOf(app)).toContainText('You already have this slot, 18:00–19:30, for €100.00.');
  await app.tap('Use this booking');
  await expect(app.heading('Players · 1 of 10')).toBeVisible();
  expect((await player.get('/me/bookings')).items).toMatchObject([{ id: made.id, priceCents: 10_000 }]);
});

test('Leave asks again once the match has been moved', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
  await player.post(`/matches/${match.id}/join`, { shareCode: match.shareCode });
  const app = await openPhone(player);
  await app.page.goto(match.shareUrl);
  await app.tap('More');
  await app.tap('Leave match');
  await app.button('Yes, leave').waitFor();
  await move(product, match, { localStart: '20:00' });
  await app.tap('Yes, leave');
  await expect(alertOf(app)).toContainText('20:00–21:00');
  await app.tap('Yes, leave');
  await expect(app.text('You left the match.')).toBeVisible();
});

test('Cancel after an erase says that the account hears the reason', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const { customer } = await reserve(product.admin, centre, 'Regular', { customer: { email: player.email } });
  await product.admin.delete(`/customers/${customer.id}`);
  const desk = await openPhone(await product.staffOf(centre));
  await desk.openDiary();
  await entry(desk, 'Pitch A', '18:00').click();
  await desk.tap('Cancel booking');
  await expect(desk.text('The booker and the players see it.')).toBeVisible();
});

test('a booking that has not started offers no No-show', async ({ openPhone, product }) => {
  const { desk } = await openAtDesk({ openPhone, product });
  await expect(desk.button('Waive')).toBeVisible();
  await expect(desk.button('No-show')).toHaveCount(0);
});

test('Block instead keeps the typed start and length', async ({ openPhone, product }) => {
  const desk = await openPhone(await product.staffOf(await product.addCentre()));
  await desk.openDiary();
  await tapFreeTime(desk, 'Pitch A', '18:00');
  await desk.field('Start').fill('19:15');
  await desk.pick('Length', '2 h');
  await desk.tap('Block instead');
  await desk.field('Reason').fill('New turf');
  await desk.tap('Block slot');
  await expect(desk.button('Pitch A, 19:15–21:15, Blocked, New turf')).toBeVisible();
});

test('Join asks again when the match moved and no hint of it arrived', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const match = await addMatch(await product.signIn(), await centre.slot());
  const app = await openPhone();
  await app.page.routeWebSocket('**/api/live', (socket) => socket.send('{"type":"ready"}'));
  await app.openAs(player, `/m/${match.shareCode}`);
  await expect(app.button('Join match')).toBeEnabled();
  await app.page.route(
    '**/join',
    (route) => move(product, match, { localStart: '20:00', priceCents: 15_000 }).then(() => route.continue()),
    { times: 1 },
  );
  await app.tap('Join match');
  await expect(alertOf(app)).toContainText(/20:00–21:00\. Its price is now €150\.00/);
  await expect(app.text('€15.00').first()).toBeVisible();
  await app.tap('Join match');
  await expect(app.text('You joined the match.')).toBeVisible();
});
