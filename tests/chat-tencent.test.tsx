import { addCentre, addMatch, clientOf, signInAt, times } from '../server/test/support/client';
import { launch } from './support/app';
import { device, storedText } from './support/device';
import { tencent } from './support/tencent-sdk';

const usualUrl = process.env.EXPO_PUBLIC_SERVER_URL;
let product;

/** Calls a function of `support/tencent-product.ts`. */
async function call(name, ...args) {
  const reply = await fetch(process.env.TEST_TENCENT_URL, {
    method: 'POST',
    body: JSON.stringify([name, args]),
  });
  if (!reply.ok) throw new Error(await reply.text());
  return (await reply.json()).result;
}

beforeEach(async () => {
  product = await call('describe');
  process.env.EXPO_PUBLIC_SERVER_URL = product.url;
  tencent.cloud = { logIn: (login) => call('logIn', login), send: (message) => call('send', message) };
});

afterEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = usualUrl;
  tencent.instances.length = 0;
  tencent.cloud = undefined;
});

async function openChat() {
  const centre = await addCentre(clientOf(product.url, product.adminToken));
  const [organiser, player] = await times(2, () => signInAt(product.url, (email) => call('codeFor', email)));
  const url = `/matches/${(await addMatch(organiser, await centre.slot())).id}`;
  await player.post(`${url}/join`, { guestCount: 0 });
  const { channelId } = await player.get(`${url}/chat`);
  const { sdkAppId, userId, userSig } = await organiser.get('/chat/sig');
  await call('logIn', { SDKAppID: sdkAppId, userID: userId, userSig });

  const app = launch();
  await app.waitFor(async () => expect(await call('membersOf', channelId)).toHaveLength(2));
  await app.askForCode(player.email);
  await app.type('Code', await call('codeFor', player.email));
  await app.tap(/^Joined$/);
  expect(tencent.instances).toEqual([]);
  await app.tap('Chat');
  return {
    app,
    organiser,
    player,
    url,
    channelId,
    /** The organiser writes from another phone. */
    hear: (text, skips?) => call('send', { from: userId, to: channelId, text, skips }),
    texts: async () => (await organiser.get(`${url}/messages`)).items.map(({ text }) => text),
    canWrite: (editable) =>
      app.waitFor(() => expect(app.screen.getByLabelText('Message').props.editable).toBe(editable)),
    async send(text) {
      await app.type('Message', text);
      await app.tap('Send');
    },
  };
}

test('9. members chat through Tencent, and whoever is removed has no access', async () => {
  const { app, organiser, player, url, channelId, hear, texts, canWrite, send } = await openChat();
  await canWrite(true);
  const [sdk] = tencent.instances;
  await send('On my way');
  await app.screen.findByLabelText(/^You: On my way, \d\d:\d\d$/);
  expect(await call('sendersIn', channelId)).toEqual([sdk.userID]);
  expect(app.screen.getAllByText('On my way')).toHaveLength(1);

  // With its webhook lost, only the SDK brings word of this one.
  await hear('See you there', ['after']);
  sdk.receive(channelId);
  await app.see('See you there');
  expect(await texts()).toEqual(['See you there', 'On my way']);
  await app.waitFor(() => expect(storedText()).toContain('See you there'));

  await organiser.delete(`${url}/players/${player.id}`);
  await app.see('No access');
  await app.waitFor(() => expect(storedText()).not.toContain('See you there'));
  await app.waitFor(async () => expect(await call('membersOf', channelId)).not.toContain(sdk.userID));
});

test('a send that Tencent refuses goes through for a member, and shows a removed player the door', async () => {
  const { app, organiser, player, url, channelId, texts, canWrite, send } = await openChat();
  await canWrite(true);
  await call('dropMember', channelId, tencent.instances[0].userID);
  await send('Just joined');
  await app.screen.findByLabelText(/^You: Just joined/);

  for (const socket of device.sockets) socket.onmessage = null;
  await organiser.delete(`${url}/players/${player.id}`);
  await send('Still here?');
  await app.see('No access');
  expect(await texts()).toEqual(['Just joined']);
});

test('a message whose answer from Tencent is lost is stored once', async () => {
  const { app, url, organiser, texts, canWrite, send } = await openChat();
  await canWrite(true);
  tencent.cloud.send = (message) => call('send', message).then(() => 2801);
  await send('Only once');
  await app.screen.findByLabelText(/^You: Only once/);
  await organiser.post(`${url}/chat/sync`);
  expect(await texts()).toEqual(['Only once']);
});

test('it logs in again on expiry, waits to be asked after another device, and logs out at sign-out', async () => {
  const { app, canWrite } = await openChat();
  await canWrite(true);
  const [sdk] = tencent.instances;

  sdk.setConnected(false);
  await canWrite(false);
  await app.see('Connecting to chat…');
  sdk.setConnected(true);
  await canWrite(true);
  expect(sdk.logins).toBe(1);

  sdk.kickOut('userSigExpired');
  await app.waitFor(() => expect([sdk.logins, sdk.isReady()]).toEqual([2, true]));
  await canWrite(true);

  sdk.kickOut('multipleDevice');
  await canWrite(false);
  sdk.setConnected(true);
  await app.see('Chat is open on another device.');
  expect(sdk.logins).toBe(2);
  const { logIn } = tencent.cloud;
  tencent.cloud.logIn = async () => 70_500;
  await app.tap('Use here');
  await app.see('Could not connect to chat.');
  tencent.cloud.logIn = logIn;
  await app.tap('Try again');
  await canWrite(true);

  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.find('button', 'Send code');
  expect(tencent.instances).toEqual([expect.objectContaining({ isDestroyed: true, userID: '' })]);
});
