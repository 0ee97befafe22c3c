// Double taps, quick taps, and dialogs that stay open while the world moves.
import { addMatch } from '../server/test/support/client';
import { entry, tapFreeTime } from './support/desk';
import { expect, test } from './support/fixtures';
import { holdRequests, setUp } from './support/scenes';

test('the second tap on Confirm opens no tab, and none undoes Publish search or the star', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser } = await setUp(product);
  const app = await openPhone(organiser);
  await app.openSlot();
  await app.doubleTap(/^Confirm booking/, app.role('tab', 'Find'));
  await app.button(/Booked/).tap({ trial: true });
  await expect(app.page).toHaveURL('/');

  const match = await addMatch(organiser, await centre.slot('20:00'), { isPublic: false });
  const writes = [];
  app.page.on('request', (request) => /POST|PATCH/.test(request.method()) && writes.push(request.url()));
  await app.page.goto(`/matches/${match.id}`);
  await app.doubleTap('Publish search', app.button('Stop search'));
  await app.tap('Back');
  await app.tap(/^Your centre/);
  await app.doubleTap(/ as favourite$/, app.button(/ your favourite$/));
  await app.tap('Back');
  expect(writes.filter((url) => url.startsWith(product.url))).toEqual([
    `${product.url}/api/matches/${match.id}/publish`,
    `${product.url}/api/me`,
  ]);
});

test('three quick taps on + make three guests, however slow the server', async ({ openPhone, product }) => {
  const { centre, organiser } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  const app = await openPhone(organiser);
  await app.tap(/Your match/);
  const release = await holdRequests(app, '**/guests');
  await app.button('One guest more').click({ clickCount: 3 });
  await expect(app.role('status', '3 guests')).toBeVisible();
  release();
  await expect(app.heading('Players · 4 of 10')).toBeVisible();
  expect((await organiser.get(`/matches/${match.id}`)).occupied).toBe(4);
});

test('a note typed for a block never cancels a booking made meanwhile', async ({ openPhone, product }) => {
  const { centre, player } = await setUp(product);
  const desk = await openPhone(await product.staffOf(centre));
  await desk.openDiary();
  await tapFreeTime(desk, 'Pitch A', '18:00');
  await desk.tap('Block instead');
  await desk.field('Reason').fill('Owner’s private party');
  await player.post('/bookings', await centre.slot());
  await expect(desk.page.getByLabel(/^Pitch A, 18:00–19:00/)).toBeAttached();

  await desk.tap('Block slot');
  await expect(desk.page.getByRole('alert')).toContainText('booked');
  expect((await player.get('/me/bookings')).items).toMatchObject([{ status: 'confirmed' }]);
  await desk.tap('Leave as it is');
  await entry(desk, 'Pitch A', '18:00').click();
  await desk.tap('Block');
  await expect(desk.field('Reason')).toHaveValue('');

  const writes = [];
  desk.page.on('request', (request) => request.method() === 'POST' && writes.push(request.url()));
  await desk.field('Reason').fill('Roof leak');
  await desk.tap('Cancel booking and block');
  await expect(entry(desk, 'Pitch A', '18:00', 'Blocked')).toBeVisible();
  expect(writes).toEqual([`${product.url}/api/pitches/${centre.pitchId}/blocks`]);
});

test('a player who leaves while Remove is open is kept out, and sees no players by the link', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const { id, shareCode, shareUrl } = await addMatch(organiser, await centre.slot(), { isPublic: false });
  await player.post(`/matches/${id}/join`, { shareCode });
  const [host, app] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await host.tap(/Your match/);
  await host.tap(`Remove ${player.displayName}`);
  await player.post(`/matches/${id}/leave`);
  await expect(host.text('Players · 1 of 10')).toBeVisible();
  await host.tap('Remove player');
  await expect(host.page.getByRole('dialog')).toHaveCount(0);

  await app.page.goto(shareUrl);
  await expect(app.text('The organiser removed you')).toBeVisible();
  await expect(app.text(organiser.displayName)).toHaveCount(0);
});

test('a dialog closes while its write is pending, and goes when its question does', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await setUp(product);
  const book = async (time) => player.post('/bookings', await centre.slot(time));
  const [, second] = [await book('18:00'), await book('20:00')];
  const app = await openPhone(player);
  await app.tap(/18:00/);
  await app.tap('Cancel booking');
  const release = await holdRequests(app, '**/cancel');
  await app.tap('Yes, cancel booking');
  await app.tap('Close');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  release();
  await expect(app.text('This booking was cancelled.')).toBeVisible();

  await app.tap('Back');
  await app.tap(/20:00/);
  await app.tap('Cancel booking');
  await product.admin.post(`/bookings/${second.id}/cancel`, { reason: 'Roof leak' });
  await expect(app.text('Cancelled by the centre: Roof leak')).toBeVisible();
  await expect(app.button('Keep booking')).toHaveCount(0);
  await expect(app.text('Pay at the centre')).toHaveCount(0);
});
