// The app meets what an older app stored, and what a newer server sends.
import manifest from '../package.json';
import { addMatch } from '../server/test/support/client';
import { admin, launch, launchAs, newRegular, newUser } from './support/app';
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
const NEW_IN_04 = [
  'paidCents',
  'dueCents',
  'tickedCents',
  'fromCentreCents',
  'bookingPaidCents',
  'bookingDueCents',
  'toComeCents',
  'toGiveBackCents',
  'heldCents',
  'outlayCents',
  'leavers',
  'businessDetails',
  'vatPercent',
];
const lacking = (names) => (value) =>
  JSON.stringify(value, (key, part) => (names.includes(key) ? undefined : part));
const before03 = lacking([...NEW_IN_03, ...NEW_IN_04]);
const before04 = lacking(NEW_IN_04);

/** Puts the stored cache in an earlier format, in which nothing was owed back. */
function rewindCache(buster, encode, addedQueries = []) {
  const key = [...device.storage.keys()].find((name) => name.startsWith('cache:'));
  const cache = JSON.parse(device.storage.get(key));
  const kept = cache.clientState.queries.filter(({ queryKey }) => queryKey[0] !== 'owed-back');
  const clientState = { mutations: [], queries: [...kept, ...addedQueries] };
  device.storage.set(key, encode({ ...cache, buster, clientState }));
}

const CLAIMS_ABOUT_MONEY = /NaN|undefined|^Paid$|· Paid|Everyone has paid|to come|to pay|Pay at|owe/;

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
  rewindCache('2', before03);
  setNetwork(false);
  const app = launch();
  await app.tap(/Your match/);
  await app.see(/€20.00 each now/);
  await app.tap('Back');
  await app.tab('Centres');
  await app.screen.findAllByText(/09:00–23:00/);
});

test('a phone updated from 0.3 opens offline, and says what was paid only once it knows', async () => {
  const [{ centre, player }, other] = await Promise.all([newRegular(), newUser()]);
  const match = await addMatch(player, await centre.slot('18:00'));
  await other.post(`/matches/${match.id}/join`, {});
  await player.put(`/matches/${match.id}/players/${other.id}/paid`, { isPaid: true });
  const booking = await player.post('/bookings', await centre.slot('20:00'));
  await admin.post(`/bookings/${booking.id}/payments`, { amountCents: 8000, method: 'card' });
  const { waitFor } = await launchAs(player);
  for (const text of [match.shareCode, booking.id, 'slotMinutes'])
    await waitFor(() => expect(storedText()).toContain(text));
  const storedAs = (stored, ...query) => ({ ...storedBy01(...query), meta: { follows: [], stored } });
  const unsent = { draft: '', written: [{ clientId: 'a', text: 'Bring the bibs', afterId: '0' }] };
  rewindCache('3', before04, [
    storedAs('always', ['chat', 'outbox', match.id], unsent),
    ...['reservations', 'clashes', 'desk-feed', 'report'].map((kind) =>
      storedAs('recent', [kind, centre.id], { items: ['reshaped'] }),
    ),
  ]);

  setNetwork(false);
  const app = launch();
  const expectNoClaim = () => expect(app.screen.queryAllByText(CLAIMS_ABOUT_MONEY)).toEqual([]);
  await app.tap(/Your match/);
  await app.see('The pitch costs €80.00.');
  await app.tap('More');
  await app.tap('Who has paid');
  await app.see('Payments show once this match has been refreshed.');
  expect(app.screen.queryAllByRole('checkbox', { name: /has paid/ })).toEqual([]);
  expectNoClaim();
  await app.tap('Done');
  await app.tap('Back');
  await app.tap(/Booked/);
  await app.see('Price');
  expectNoClaim();
  await app.waitFor(() => expect(storedText()).toContain('"buster":"4"'));
  expect(storedText()).toMatch(/"vatPercent":null/);
  expect(storedText()).toContain('Bring the bibs');
  expect(storedText()).not.toMatch(/reshaped|isPaid/);

  setNetwork(true);
  await app.see('Paid');
});

test('a write that is answered in 0.3’s shape breaks no screen', async () => {
  const [{ centre, player }, organiser] = await Promise.all([newRegular(), newUser()]);
  const match = await addMatch(organiser, await centre.slot('18:00'));
  await player.post(`/matches/${match.id}/join`, {});
  await organiser.put(`/matches/${match.id}/players/${player.id}/paid`, { isPaid: true });
  const app = await launchAs(player);
  await app.tap(/Joined/);
  await app.see('Paid');
  // The read that follows would hide what the reply alone shows.
  device.intercept = async (request, send) => {
    if (request.method === 'GET')
      return Response.json({ code: 'internal', message: 'Down.' }, { status: 500 });
    return Response.json(JSON.parse(before04(await (await send(request)).json())));
  };
  await app.tap('One guest more');
  await app.see('The pitch costs €80.00.');
  await app.see('€53.34');
  expect(app.screen.queryAllByText(CLAIMS_ABOUT_MONEY)).toEqual([]);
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
