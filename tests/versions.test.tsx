// The app meets what an older app stored, and what a newer server sends.
import manifest from '../package.json';
import { addMatch } from '../server/test/support/client';
import { launch, launchAs, newRegular, newUser } from './support/app';
import { device, setNetwork, storedText } from './support/device';

/** Changes the real server's reply to one path. */
function alter(path, change) {
  device.intercept = async (request, send) => {
    const response = await send(request);
    return new URL(request.url).pathname === `/api${path}` ? change(await response.json()) : response;
  };
}

/** A query as release 0.1 stored it: without rules. */
const storedBy01 = (queryKey, data) => ({
  queryKey,
  queryHash: JSON.stringify(queryKey),
  dehydratedAt: Date.now(),
  state: {
    data,
    dataUpdateCount: 1,
    dataUpdatedAt: Date.now(),
    error: null,
    errorUpdateCount: 0,
    errorUpdatedAt: 0,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
    status: 'success',
    fetchStatus: 'idle',
  },
});

const without = (object, ...names) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => !names.includes(name)));

const NEW_IN_03 = [
  'days',
  'countsTowardLimit',
  'pricePerHeadNowCents',
  'shareCents',
  'isPaid',
  'guestNames',
  'isOwnBooking',
  'bookerId',
  'waitingCount',
  'waitingPosition',
  'fillsFromWaitingList',
];
const before03 = (value) =>
  JSON.stringify(value, (key, part) => (NEW_IN_03.includes(key) ? undefined : part));

/** Signs in, then puts the session and the cache in 0.1's shapes. Firebase's own record has not changed. */
async function storeAs01({ centre, player }, session = {}) {
  await launchAs(player);
  const { authId, signInConfig } = JSON.parse(device.storage.get('session')).state;
  const schedule = await centre.schedule();
  const oldCentre = without(schedule.centre, 'phone', 'info', 'hidden', 'isListed');
  const pitches = schedule.pitches.map((pitch) => ({
    ...pitch,
    slots: pitch.slots.map((slot) => without(slot, 'priceCents')),
  }));
  const queries = [
    storedBy01(
      ['me'],
      without(await player.get('/me'), 'photoUrl', 'thumbnailUrl', 'profileUrl', 'pushId', 'notify'),
    ),
    storedBy01(['centres'], { items: [oldCentre] }),
    storedBy01(['my-bookings'], await player.get('/me/bookings')),
    storedBy01(['my-matches'], await player.get('/me/matches')),
    storedBy01(['schedule', centre.id, null], { ...schedule, centre: oldCentre, pitches }),
  ];
  const state = { authId, signInConfig, codeRequest: null, pendingShareCode: null, ...session };
  return () => {
    device.storage.set('session', JSON.stringify({ state, version: 1 }));
    device.storage.set(
      `cache:${authId}`,
      before03({ buster: '1', timestamp: Date.now(), clientState: { mutations: [], queries } }),
    );
    return launch();
  };
}

test('a phone updated from 0.1 starts offline, signed in and with its lists, and then goes online', async () => {
  const { centre, player } = await newRegular();
  await player.post('/bookings', await centre.slot('18:00'));
  const update = await storeAs01({ centre, player });
  setNetwork(false);
  const app = update();
  await app.see(`Hi, ${player.displayName}`);
  await app.see('Booked');
  await app.tab('Settings');
  await app.screen.findByRole('checkbox', { name: 'Email', checked: true });
  await app.tab('Home');
  await app.tap(/^Your centre/);
  await app.see('Nothing saved here yet');

  setNetwork(true);
  await app.chooseDay(3);
  expect(await app.find('button', /^Pitch B, 18:00, free.*80/)).toBeTruthy();
});

test('a phone updated from 0.2 opens its stored match and centres offline', async () => {
  const { centre, player } = await newRegular();
  const match = await addMatch(player, await centre.slot('18:00'), { guests: 3 });
  const { waitFor } = await launchAs(player);
  await waitFor(() => expect(storedText()).toContain(match.id));
  await waitFor(() => expect(storedText()).toContain('slotMinutes'));
  const key = [...device.storage.keys()].find((name) => name.startsWith('cache:'));
  device.storage.set(key, before03({ ...JSON.parse(device.storage.get(key)), buster: '2' }));
  setNetwork(false);
  const app = launch();
  await app.tap(/Your match/);
  await app.see(/€20.00 each now/);
  await app.tap('Back');
  await app.tab('Centres');
  await app.screen.findAllByText(/09:00–23:00/);
});

test('a share link that 0.1 had not opened yet opens after the update', async () => {
  const regular = await newRegular();
  const match = await addMatch(await newUser(), await regular.centre.slot(), { isPublic: false });
  const update = await storeAs01(regular, { pendingShareCode: match.shareCode });
  expect(await update().find('button', 'Join match')).toBeTruthy();
});

test('a notification of an unknown type, and an unknown role, get a plain fallback', async () => {
  const user = await newUser();
  alter('/me', (me) => Response.json({ ...me, role: 'referee' }));
  const app = await launchAs(user);
  expect(app.screen.queryByText('Centre')).toBeNull();

  const unknown = { id: '1', type: 'league_won', payload: {}, createdAt: new Date(), readAt: null };
  alter('/notifications', (page) => Response.json({ ...page, items: [unknown] }));
  await app.tap('Notifications');
  await app.see('Something new happened');
});

test('a reply that breaks a screen is reported, and leaves a way back and a way to try again', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const user = await newUser();
  const app = await launchAs(user);
  const broken = { id: '1', type: 'booking_cancelled', payload: null, createdAt: new Date(), readAt: null };
  alter('/notifications', (page) => Response.json({ ...page, items: [broken] }));
  await app.tap('Notifications');
  await app.see('This could not be shown');
  expect(reported).toHaveBeenCalledWith(expect.any(TypeError));
  await app.tap('Back');
  await app.see('No matches yet');

  device.intercept = undefined;
  await app.tap('Notifications');
  await app.tap('Try again');
  await app.see('Nothing yet');
});

test('the app sends its version, and when told that it is too old asks for an update', async () => {
  const user = await newUser();
  const versions = new Set();
  await launchAs(user);
  device.intercept = (request, send) => {
    if (!request.url.endsWith('/api/me')) return send(request);
    versions.add(request.headers.get('App-Version'));
    return Response.json({ code: 'app_too_old', message: 'Update the app.' }, { status: 426 });
  };
  const app = launch();
  await app.see('Update the app');
  expect([...versions]).toEqual([manifest.version]);

  device.intercept = undefined;
  await app.tap('Check again');
  await app.see(`Hi, ${user.displayName}`);
});

test('the stored cache stays under the 2 MB that Android can read back, and keeps the user', async () => {
  const { centre, player } = await newRegular();
  await player.post('/bookings', await centre.slot('18:00'));
  // Three bytes to a character, so that counting characters would let it through.
  alter('/centres', ({ items }) =>
    Response.json({
      items: items.map((each) => (each.id === centre.id ? { ...each, extra: '球'.repeat(800_000) } : each)),
    }),
  );
  const app = await launchAs(player);
  await app.find('button', new RegExp(`^Your centre`));
  await app.waitFor(() => expect(app.screen.queryAllByText(centre.name)).not.toEqual([]));
  await app.tap('Notifications');
  await app.waitFor(() => expect(storedText()).toContain('["notifications"]'));
  for (const entry of device.storage.values()) expect(Buffer.byteLength(entry)).toBeLessThan(2_000_000);

  setNetwork(false);
  await launch().see('Booked');
});
