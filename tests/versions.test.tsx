// The app meets what an older app stored, and what a newer server sends.
import manifest from '../package.json';
import { addMatch } from '../server/test/support/client';
import { kill, launch, launchAs, newRegular, newUser } from './support/app';
import { device, setNetwork, storedText } from './support/device';

/** Changes the real server's reply to one path. */
function alter(path, change) {
  device.intercept = async (request, send) => {
    const response = await send(request);
    return new URL(request.url).pathname === `/api${path}` ? change(await response.json()) : response;
  };
}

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
const before04 = (value) =>
  JSON.stringify(value, (key, part) => (NEW_IN_04.includes(key) ? undefined : part));

const CLAIMS_ABOUT_MONEY = /NaN|undefined|^Paid$|· Paid|Everyone has paid|to come|to pay|Pay at|owe/;

const storedQuery = (queryKey, data, meta?) => ({
  queryKey,
  queryHash: JSON.stringify(queryKey),
  meta,
  dehydratedAt: Date.now(),
  state: {
    data,
    dataUpdatedAt: Date.now(),
    error: null,
    isInvalidated: true,
    status: 'success',
    fetchStatus: 'idle',
  },
});

/** Signs in, and then leaves the device as an earlier release would have. Firebase's own record has not changed. */
async function storeAsEarlier(player, { format, sessionVersion, session, queries = [] }) {
  await launchAs(player);
  kill();
  const { authId, signInConfig } = JSON.parse(device.storage.get('session')).state;
  const state = { authId, signInConfig, codeRequest: null, ...session };
  device.storage.set('session', JSON.stringify({ state, version: sessionVersion }));
  const me = storedQuery(['me'], { ...(await player.get('/me')), displayName: 'Old copy' });
  const clientState = { mutations: [], queries: [me, ...queries] };
  device.storage.set(
    `cache:${authId}`,
    JSON.stringify({ buster: format, timestamp: Date.now(), clientState }),
  );
}

const storeAs01 = (player, pendingShareCode = null) =>
  storeAsEarlier(player, { format: '1', sessionVersion: 1, session: { pendingShareCode } });

async function startOfflineWithoutReplies(player) {
  setNetwork(false);
  const app = launch();
  await app.find('button', 'Sign out');
  await app.see('Nothing saved here yet');
  setNetwork(true);
  await app.see(`Hi, ${player.displayName}`);
  await app.waitFor(() => expect(storedText()).not.toContain('Old copy'));
  return app;
}

test('a phone updated from 0.1 drops its copies of replies, and stays signed in', async () => {
  const { centre, player } = await newRegular();
  await player.post('/bookings', await centre.slot('18:00'));
  await storeAs01(player);
  const app = await startOfflineWithoutReplies(player);
  await app.see('Booked');
});

test.each([
  ['0.2', '2'],
  ['0.3', '3'],
])('a phone updated from %s also keeps its draft, unsent message and unanswered write', async (_, format) => {
  const { centre, player } = await newRegular();
  const match = await addMatch(player, await centre.slot('18:00'));
  const unsent = { draft: 'And a ball', written: [{ clientId: 'a', text: 'Bring the bibs', afterId: '0' }] };
  await storeAsEarlier(player, {
    format,
    sessionVersion: 2,
    session: { pendingWrites: [{ key: 'left-unanswered', target: 'POST /bookings', what: 'Your booking' }] },
    queries: [storedQuery(['chat', 'outbox', match.id], unsent, { follows: [], stored: 'always' })],
  });
  const app = await startOfflineWithoutReplies(player);
  await app.see('Your booking did not go through.');
  expect(storedText()).toContain('Bring the bibs');

  await app.tap(/Your match/);
  await app.tap('Chat');
  await app.screen.findByDisplayValue('And a ball');
  await app.tap('Send again');
  await app.waitFor(async () => {
    const { items } = await player.get(`/matches/${match.id}/messages`);
    expect(items.map(({ text }) => text)).toEqual(['Bring the bibs']);
  });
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
  await storeAs01(regular.player, match.shareCode);
  expect(await launch().find('button', 'Join match')).toBeTruthy();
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
