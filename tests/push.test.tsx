import { addMatch } from '../server/test/support/client';
import { kill, launch, launchAs, newRegular, newUser } from './support/app';
import { serveConfig } from './support/config';
import { device, storedText } from './support/device';
import { oneSignal, resetOneSignal, tapPush } from './support/onesignal';

jest.mock('react-native-onesignal', () => jest.requireActual('./support/onesignal').loadSdk());

const APP_ID = '11111111-2222-4333-8444-555555555555';
const OFFER = 'Hear about your game';

beforeEach(() => {
  resetOneSignal();
  serveConfig({ oneSignalAppId: APP_ID });
});

async function launchLoggedIn(user) {
  const app = await launchAs(user);
  const { pushId } = await user.get('/me');
  await app.waitFor(() => expect(oneSignal.externalId).toBe(pushId));
  return app;
}

async function signOut(app) {
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.screen.findByLabelText('Email');
}

async function publicMatch() {
  const { centre, player } = await newRegular();
  return { organiser: player, match: await addMatch(player, await centre.slot()) };
}

test('without an app id the SDK is never loaded, and nothing is offered', async () => {
  serveConfig({});
  const app = await launchAs((await publicMatch()).organiser);
  await app.see('Coming up');
  await app.waitFor(() => expect(storedText()).toContain('"appId":null'));
  expect(app.screen.queryByText(OFFER)).toBeNull();
  await signOut(app);
  expect(oneSignal.isLoaded).toBe(false);
});

test('sign-in logs in with the secret id, sign-out logs out, and the next user takes over', async () => {
  const app = await launchLoggedIn(await newUser());
  expect(oneSignal).toMatchObject({ appId: APP_ID, sharesLocation: false, prompts: 0 });

  oneSignal.shown = ['A push for the first user'];
  await signOut(app);
  await app.waitFor(() => expect(oneSignal).toMatchObject({ externalId: null, shown: [] }));

  const next = await newUser();
  const { pushId } = await next.get('/me');
  await app.signIn(next);
  await app.waitFor(() => expect(oneSignal.externalId).toBe(pushId));
});

test('a logout that a kill cut short is finished at the next start, with no network', async () => {
  await signOut(await launchLoggedIn(await newUser()));
  kill();
  oneSignal.externalId = 'still logged in';
  device.hasNetwork = false;
  await launch().waitFor(() => expect(oneSignal.externalId).toBeNull());
});

test('an account that was deleted while the app was closed is logged out', async () => {
  const user = await newUser();
  await launchLoggedIn(user);
  kill();
  await user.delete('/me');
  await launch().waitFor(() => expect(oneSignal.externalId).toBeNull());
});

test('permission is asked after the first booking, with the reason first', async () => {
  const app = await launchLoggedIn((await newRegular()).player);
  await app.tap(/Your centre/);
  await app.chooseDay(3);
  await app.tap(/^Pitch A, 18:00, free/);
  await app.find('button', /^Confirm booking/);
  expect(app.screen.queryByText(OFFER)).toBeNull();
  await app.tap(/^Confirm booking/);

  await app.see(/when a player joins/);
  expect(oneSignal.prompts).toBe(0);
  await app.tap('Continue');
  await app.stopSeeing(OFFER);
  expect(oneSignal).toMatchObject({ prompts: 1, permission: 'granted' });
});

test('it is offered once after a join; then Settings asks, and leads to the phone’s settings after a no', async () => {
  const [{ match }, user] = await Promise.all([publicMatch(), newUser()]);
  let app = await launchLoggedIn(user);
  for (const listener of device.linkListeners) listener({ url: `indoorfootball://m/${match.shareCode}` });
  await app.tap('Join match');
  await app.tap('Not now');

  app = launch();
  await app.see('Coming up');
  await app.tab('Settings');
  await app.see('Notifications are off on this phone.');
  expect(app.screen.queryByText(OFFER)).toBeNull();
  oneSignal.answer = 'denied';
  await app.tap('Continue with notifications');
  await app.see(/in your phone’s settings/);

  const { Linking } = jest.requireActual('react-native');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await app.tap('Open settings for notifications');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(oneSignal.prompts).toBe(1);
  oneSignal.setPermission('granted');
  await app.stopSeeing(/Notifications are off/);
});

test('a tap opens its match from a cold start, and Back leads Home', async () => {
  const { organiser, match } = await publicMatch();
  oneSignal.permission = 'granted';
  await launchLoggedIn(organiser);
  kill();
  tapPush({ type: 'player_joined', matchId: match.id, opens: { matchId: match.id } });

  const app = launch();
  await app.see('Players · 1 of 10');
  await app.tap('Back');
  expect(await app.see(`Hi, ${organiser.displayName}`)).toBeTruthy();
});

test('a tap while signed out waits for sign-in', async () => {
  const [{ match }, user] = await Promise.all([publicMatch(), newUser()]);
  const app = await launchLoggedIn(user);
  await signOut(app);
  tapPush({ type: 'invite', matchId: match.id, opens: { matchId: match.id } });
  await app.signIn(user);
  expect(await app.find('button', 'Join match')).toBeTruthy();
});

test('each kind of push has its screen, and any other data opens Notifications', () => {
  const { openPush } = jest.requireActual('../src/navigation/pushTaps');
  const { useSession } = jest.requireActual('../src/contexts/session/session');
  function opened(data) {
    useSession.setState({ pendingDestination: null });
    openPush(data);
    return useSession.getState().pendingDestination;
  }
  expect(opened({ matchId: 'm' })).toEqual({ name: 'Match', params: { matchId: 'm' } });
  expect(opened({ opens: { bookingId: 'b' } })).toEqual({ name: 'Booking', params: { bookingId: 'b' } });
  expect(opened({ opens: { userId: 'u' } })).toEqual({ name: 'Player', params: { userId: 'u' } });
  expect(opened({ opens: { chatOfMatchId: 'm' } })).toEqual({ name: 'Chat', params: { matchId: 'm' } });
  const strange = [
    undefined,
    null,
    'text',
    {},
    { opens: 'text' },
    { opens: {} },
    { opens: { leagueId: 'l' } },
    { opens: { matchId: 7 } },
  ];
  for (const data of strange) expect(opened(data)).toEqual({ name: 'Notifications' });
});
