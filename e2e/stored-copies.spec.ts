import { addMatch, befriend } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { holdRequests, setUp } from './support/scenes';

const failReads = (app, url) =>
  app.page.route(url, (route) =>
    route.request().method() === 'GET'
      ? route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } })
      : route.continue(),
  );

async function withPrivateMatch(product) {
  const scene = await setUp(product);
  return { ...scene, match: await addMatch(scene.organiser, await scene.centre.slot(), { isPublic: false }) };
}

test('a removed player’s refusal stands while the match is read again', async ({ openPhone, product }) => {
  const { organiser, player, match } = await withPrivateMatch(product);
  const app = await openPhone(player);
  await app.page.goto(`/m/${match.shareCode}`);
  await app.tap(/^Join/);
  await expect(app.text('You are in')).toBeVisible();
  await organiser.delete(`/matches/${match.id}/players/${player.id}`);
  await expect(app.heading('You are not in this match')).toBeVisible();

  const url = `**/api/matches/${match.id}`;
  await holdRequests(app, url);
  const asked = app.page.waitForRequest(url);
  await product.addCentre();
  await asked;
  await app.page.context().setOffline(true);
  await expect(app.text('You are offline')).toBeVisible();
  await expect(app.heading('You are not in this match')).toBeVisible();
  await expect(app.text(organiser.displayName)).toHaveCount(0);
});

test('a suspension takes what was read off the device', async ({ openPhone, product }) => {
  const { centre, organiser } = await withPrivateMatch(product);
  const [staff, admin] = [await product.signIn(), await product.newAdmin()];
  await admin.post(`/centres/${centre.id}/staff`, { email: staff.email });
  const app = await openPhone(staff);
  await app.tab('Centre');
  await app.day(7 + 3).click();
  await expect.poll(app.storage).toContain(organiser.email);
  await admin.post(`/users/${staff.id}/suspend`, { reason: 'Misuse' });
  await expect(app.heading('Account suspended')).toBeVisible();
  await expect.poll(app.storage).not.toContain(organiser.email);
  expect(await app.storage()).toContain(staff.displayName);
});

test('a visitor’s copy of a private roster goes with the invite', async ({ openPhone, product }) => {
  const { organiser, player, match } = await withPrivateMatch(product);
  await befriend(organiser, player);
  await organiser.post(`/matches/${match.id}/invites`, { userId: player.id });
  const app = await openPhone(player);
  await app.tap(/Invited/);
  await expect.poll(app.storage).toContain(`[\\"match\\",\\"${match.id}`);
  await app.tap('Back');
  await organiser.put(`/me/blocked/${player.id}`);
  await expect.poll(app.storage).not.toContain(match.bookingId);
});

test('a declined invite’s roster goes even if the match cannot be read again', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, match } = await withPrivateMatch(product);
  await befriend(organiser, player);
  await organiser.post(`/matches/${match.id}/invites`, { userId: player.id });
  const app = await openPhone(player);
  await failReads(app, `**/api/matches/${match.id}`);
  await app.tap(/Invited/);
  await failReads(app, '**/api/me/{invites,matches}');
  await expect.poll(app.storage).toContain(match.bookingId);
  await app.tap('Decline invite');
  await app.tap('Yes, decline');
  await expect.poll(app.storage).not.toContain(match.bookingId);
});

test('offline, Find and a booking follow the clock', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  await addMatch(organiser, await centre.slot('18:00', 2));
  const booking = await player.post('/bookings', await centre.slot('18:00', 4));
  const app = await openPhone(player);
  await app.tab('Find');
  await expect(app.button(/9 places free/)).toBeVisible();
  await app.tab('Home');
  await app.tap(/Booked/);
  await expect(app.button('Cancel booking')).toBeVisible();

  await app.page.context().setOffline(true);
  await app.page.clock.setFixedTime(Date.parse(booking.cancellableUntil) + 60_000);
  await app.page.evaluate(`document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))`);
  await app.tap('Back');
  await app.tap(/Booked/);
  await expect(app.text('this booking cannot be cancelled')).toBeVisible();
  await expect(app.button('Cancel booking')).toHaveCount(0);
  await app.tap('Back');
  await app.tab('Find');
  await expect(app.heading('No open matches')).toBeVisible();
});

test('a part that fails to load is owned up to, once', async ({ openPhone, product }) => {
  const app = await openPhone();
  await failReads(app, '**/api/friendships');
  await app.page.goto('/');
  await app.signIn((await product.signIn()).email);
  await expect(app.text('Part of this could not be loaded')).toBeVisible();
  await app.tap('Friends');
  await expect(app.heading('Could not load this')).toBeVisible();
  await expect(app.text('Part of this could not be loaded')).toHaveCount(0);
});

test('a friend who has declined is not counted as invited', async ({ openPhone, product }) => {
  const { organiser, player, match } = await withPrivateMatch(product);
  await befriend(organiser, player);
  const invite = await organiser.post(`/matches/${match.id}/invites`, { userId: player.id });
  await player.post(`/invites/${invite.id}/decline`);
  const app = await openPhone(organiser);
  await failReads(app, '**/api/matches/*/invites');
  await app.page.goto(`/matches/${match.id}/invite`);
  await app.role('checkbox', player.displayName).click();
  await app.tap('Invite 1 friend');
  await expect(app.text(`${player.displayName} has already declined this match.`)).toBeVisible();
  await expect(app.text('You invited')).toHaveCount(0);
});
