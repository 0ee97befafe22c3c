import { addMatch, newEmail } from '../server/test/support/client';
import { expect, test } from './support/fixtures';

const FIREBASE = /googleapis\.com/;
const BANNER = 'You are offline.';

async function withBooking(product) {
  const centre = await product.addCentre({ name: `A Centre ${Date.now()}` });
  const player = await product.signIn({ favouriteCentreId: centre.id });
  await player.post('/bookings', await centre.slot('10:00'));
  return { centre, player };
}

test('check 11: in airplane mode Centres shows cached data under the banner, and Book is disabled', async ({
  openPhone,
  product,
}) => {
  const { centre, player } = await withBooking(product);
  const app = await openPhone(player);
  await expect(app.button(new RegExp(`^Your centre ${centre.name}`))).toBeVisible();
  await app.page.context().setOffline(true);
  await app.tab('Centres');
  await expect(app.text(BANNER)).toBeVisible();
  await expect(app.button(`Book ${centre.name}`)).toBeDisabled();
  await app.tap(new RegExp(`^${centre.name}`));
  await expect(app.text(BANNER)).toBeVisible();
  await app.tap('Back');

  await app.page.context().setOffline(false);
  await expect(app.button(`Book ${centre.name}`)).toBeEnabled();
  await expect(app.text(BANNER)).toBeHidden();
});

test('when the signal drops just before Confirm, the app says so at once and nothing is booked later', async ({
  openPhone,
  product,
}) => {
  const { player } = await withBooking(product);
  const app = await openPhone(player);
  await app.openSlot();
  await app.page.route('**/api/{bookings,health}', (route) => route.abort());
  await app.tap(/^Confirm booking/);
  await expect(app.text(/Your booking \(.+\) may have gone through/)).toBeVisible();
  await expect(app.button(/^Confirm booking/)).toBeDisabled();
  await expect(app.text('Not available while you are offline.')).toBeVisible();

  await app.page.unrouteAll();
  await expect(app.text('Nothing was changed.')).toBeVisible();
  await expect(app.button(/^Confirm booking/)).toBeEnabled();
  await app.page.reload();
  await expect(app.button(/^Confirm booking/)).toBeEnabled();
  expect((await player.get('/me/bookings')).items).toHaveLength(1);
});

test('a request with no answer times out, and the app finds its booking by itself', async ({
  openPhone,
  product,
}) => {
  const { player } = await withBooking(product);
  const app = await openPhone(player);
  await app.openSlot();
  await app.page.route('**/api/bookings', (route) => void route.fetch(), { times: 1 });
  await app.tap(/^Confirm booking/);
  await expect(app.button(/Booked/)).toHaveCount(2, { timeout: 25_000 });
});

test('the app stays signed in while the server is stopped, and recovers when it is back', async ({
  openPhone,
  product,
}) => {
  const { player } = await withBooking(product);
  const app = await openPhone(player);
  await expect(app.button(/10:00/)).toBeVisible();
  await product.stop();
  await app.tab('Find');
  await app.tab('Home');
  await expect(app.text(BANNER)).toBeVisible();
  await expect(app.button(/10:00/)).toBeVisible();
  await product.restart();
  await app.openSlot();
  await app.tap(/^Confirm booking/);
  await expect(app.button(/Booked/)).toHaveCount(2);
});

test('a Firebase outage keeps sign-in on screen with a retry, and later signs nobody out', async ({
  openPhone,
}) => {
  const [app, email] = [await openPhone(), newEmail()];
  const startOutage = () =>
    app.page.route(FIREBASE, (route) =>
      route.fulfill({
        status: 503,
        headers: { 'access-control-allow-origin': '*' },
        json: { error: { code: 503, message: 'UNAVAILABLE' } },
      }),
    );
  await app.page.goto('/');
  await startOutage();
  await app.signIn(email);
  await expect(app.text('Sign-in cannot be reached')).toBeVisible();
  await app.page.unrouteAll();
  await app.tap('Try again');
  await app.setUpProfile('Steady');
  await expect(app.heading('No matches yet')).toBeVisible();

  await startOutage();
  const signedInCall = app.page.waitForResponse(
    (response) => response.url().endsWith('/me/bookings') && response.ok(),
  );
  await app.page.reload();
  await signedInCall;
  await expect(app.heading('Hi, Steady')).toBeVisible();
});

test('a refused token is refreshed once, and a second refusal signs the user out', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.signIn());
  const refuse = (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'Sign in again.' } });
  await app.page.route('**/api/notifications', refuse, { times: 1 });
  const refresh = app.page.waitForRequest(/securetoken/);
  await app.tap('Notifications');
  await refresh;
  await expect(app.heading('Nothing yet')).toBeVisible();

  await app.page.route('**/api/notifications', refuse);
  await app.page.reload();
  await expect(app.button('Send code')).toBeVisible();
});

test('an address opens its screen before anything is cached, and a failed start can be retried', async ({
  openPhone,
  product,
}) => {
  const app = await openPhone(await product.signIn());
  await app.page.addInitScript(
    `Object.keys(localStorage).filter((key) => key.startsWith('cache:')).forEach((key) => localStorage.removeItem(key))`,
  );
  await app.page.goto('/notifications');
  await expect(app.heading('Nothing yet')).toBeVisible();

  await app.page.route('**/api/me', (route) => route.abort());
  await app.page.goto('/');
  await expect(app.heading('Could not load this')).toBeVisible();
  await app.page.unrouteAll();
  await app.tap('Try again');
  await expect(app.heading('No matches yet')).toBeVisible();
});

test('after A signs out and B signs in, nothing of A’s is on screen or in storage', async ({
  openPhone,
  product,
}) => {
  const [{ player }, other] = await Promise.all([withBooking(product), product.signIn()]);
  const [booking] = (await player.get('/me/bookings')).items;
  const tracesOfA = new RegExp([player.id, player.email, player.displayName, booking.id].join('|'));
  const app = await openPhone(player);
  await expect.poll(app.storage).toContain(booking.id);
  await app.tab('Settings');
  await app.tap('Sign out');
  await expect(app.field('Email')).toHaveValue('');
  await expect.poll(app.storage).not.toMatch(/cache:|authUser/);

  await app.signIn(other.email);
  await expect(app.heading('No matches yet')).toBeVisible();
  await expect.poll(app.storage).toContain(other.id);
  expect((await app.storage()) + (await app.page.content())).not.toMatch(tracesOfA);
});

test('check 12: deletion says what is cancelled, signs the user out and ends the old token', async ({
  openPhone,
  product,
}) => {
  const [{ centre, player }, host] = await Promise.all([withBooking(product), product.signIn()]);
  const match = await addMatch(host, await centre.slot('20:00'));
  await player.post(`/matches/${match.id}/join`, { guestCount: 1 });
  const app = await openPhone(player);
  await app.tab('Settings');
  await app.tap('Delete my account and data');
  await expect(app.text(/Your booking on .*10:00.* is cancelled/)).toBeVisible();
  await expect(app.text(/Your place in the match on .*20:00/)).toBeVisible();
  await app.tap('Delete for good');

  await expect(app.button('Send code')).toBeVisible();
  expect(await player.outcome('GET', '/me')).toBe('401 unauthenticated');
  expect((await host.get(`/matches/${match.id}`)).occupied).toBe(1);
  await expect.poll(app.storage).not.toContain(player.email);
});

test('the web build is compressed, cached by its hash, and under a content security policy', async ({
  request,
  product,
}) => {
  const page = await request.get(`${product.url}/matches/anything`);
  expect(page.headers()).toMatchObject({
    'cache-control': 'public, max-age=0',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
  });
  const script = await request.get(product.url + /src="(\/_expo[^"]+)"/.exec(await page.text())[1]);
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const path of [
    '/_expo/missing.js',
    '/assets/',
    '/assets/%00',
    '/assets/..%2f..%2fserver/main.js',
    '/assets/%ff',
  ]) {
    expect([400, 404], path).toContain((await request.get(product.url + path)).status());
  }
});
