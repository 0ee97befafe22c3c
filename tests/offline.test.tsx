import { launch, launchAs, newRegular, newUser } from './support/app';
import { device, setNetwork, storedText } from './support/device';

const BANNER = /You are offline/;
const TWO_DAYS_MS = 48 * 3_600_000;

async function openOnce() {
  const { centre, player } = await newRegular();
  const booking = await player.post('/bookings', await centre.slot('18:00', 5));
  const app = await launchAs(player);
  for (const text of [booking.id, 'my-matches', 'Sample Arena'])
    await app.waitFor(() => expect(storedText()).toContain(text));
  return { app, player, booking };
}

test('a cold start in airplane mode, two days later, is signed in with its lists, and recovers', async () => {
  const { player } = await openOnce();
  setNetwork(false);
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + TWO_DAYS_MS);

  const app = launch();
  await app.see(`Hi, ${player.displayName}`);
  await app.see(BANNER);
  await app.tap(/^Booked$/);
  await app.see('18:00–19:00');
  expect([app.isDisabled('Cancel booking'), app.isDisabled('Create match')]).toEqual([true, true]);
  await app.see('Not available while you are offline.');

  clock.mockRestore();
  setNetwork(true);
  await app.stopSeeing(BANNER);
  await app.tap('Cancel booking');
  await app.tap('Yes, cancel booking');
  await app.see('This booking was cancelled.');
});

test('a refresh fails, the app restarts, and the cached lists are still there', async () => {
  await openOnce();
  device.unreachable = /\/api\/(me|centres)/;
  const failing = launch();
  await failing.see(/, 18:00$/);
  await failing.waitFor(() => expect(storedText()).toMatch(/"errorUpdateCount":1/));

  device.unreachable = /./;
  const app = launch();
  await app.see(/, 18:00$/);
  await app.see(BANNER);
  await app.tab('Centres');
  await app.screen.findAllByText('1 Test Street');
  expect(app.screen.queryAllByRole('button', { name: /^Book /, disabled: false })).toEqual([]);
});

/** What push remembers belongs to the phone, and names nobody. */
function expectNoAccountStored() {
  expect([...device.storage.keys()].sort()).toEqual(['push', 'session']);
  expect(JSON.parse(device.storage.get('push')).state).toEqual({ appId: null, hasOffered: false });
}

test('signing out, also offline, wipes the account from the phone', async () => {
  const [{ app, player, booking }, next] = await Promise.all([openOnce(), newUser()]);
  setNetwork(false);
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.waitFor(expectNoAccountStored);

  setNetwork(true);
  await app.signIn(next);
  await app.see('No matches yet');
  await app.waitFor(() => expect(storedText()).toContain(next.id));
  expect(storedText()).not.toMatch(new RegExp([player.id, player.email, booking.id].join('|')));
});

test('deleting the account signs out and leaves nothing on the phone', async () => {
  const { app, player } = await openOnce();
  await app.tab('Settings');
  await app.tap('Delete my account and data');
  await app.see(/Your booking on .* is cancelled/);
  await app.tap('Delete for good');
  await app.find('button', 'Send code');
  await app.waitFor(expectNoAccountStored);
  expect(await player.outcome('GET', '/me')).toBe('401 unauthenticated');
});
