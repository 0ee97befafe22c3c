import { addMatch } from '../server/test/support/client';
import { launch, launchAs, newRegular, newUser } from './support/app';
import { device, setAppState, setNetwork, storedText } from './support/device';
import { tencent } from './support/tencent-sdk';

async function openChat() {
  const [{ centre, player }, organiser] = await Promise.all([newRegular(), newUser()]);
  const url = `/matches/${(await addMatch(organiser, await centre.slot())).id}`;
  await player.post(`${url}/join`, { guestCount: 0 });
  const say = (text) => organiser.post(`${url}/messages`, { text });
  await say('Bring bibs');
  const app = await launchAs(player);
  await app.tap('1 new message');
  await app.tap('Chat, 1 new message');
  await app.see('Bring bibs');
  const unread = async () => (await player.get('/me/chats')).items;
  await app.waitFor(async () => expect(await unread()).toEqual([]));
  return { app, organiser, player, url, say, unread };
}

test('a player chats above the keyboard, with no Tencent, until removed', async () => {
  const { app, organiser, player, url, say } = await openChat();
  const { KeyboardAvoidingView } = jest.requireActual('react-native');
  const avoiders = [];
  for (let node = app.screen.getByLabelText('Message'); node; node = node.parent)
    if (node.props.behavior) avoiders.push(node);
  // Two that both made room would lift the input twice as high as the keyboard.
  expect(avoiders[0].props).toMatchObject({ behavior: 'padding' });
  expect(avoiders.find(({ type }) => type === KeyboardAvoidingView).props.enabled).toBe(false);

  await app.type('Message', 'Will do');
  await app.tap('Send');
  await app.screen.findByLabelText(/^You: Will do/);
  await say('Thanks');
  await app.see('Thanks');
  expect(tencent.instances).toEqual([]);

  await organiser.delete(`${url}/players/${player.id}`);
  await app.see('No access');
  await app.waitFor(() => expect(storedText()).not.toContain('Bring bibs'));
});

test('a cold start offline has the thread, and the message that was on its way', async () => {
  const { app: before, organiser, url } = await openChat();
  device.intercept = (request, send) =>
    request.method === 'POST' && request.url.endsWith('/messages') ? new Promise(() => {}) : send(request);
  await before.type('Message', 'Running late');
  await before.tap('Send');
  await before.waitFor(() => expect(storedText()).toContain('Running late'));

  setNetwork(false);
  device.intercept = undefined;
  const app = launch();
  await app.tap(/^Joined$/);
  await app.tap('Chat');
  await app.see('Bring bibs');
  await app.see('May not have been sent');
  expect([app.screen.getByLabelText('Message').props.editable, app.isDisabled('Send again')]).toEqual([
    false,
    true,
  ]);

  setNetwork(true);
  await app.waitFor(() => expect(app.isDisabled('Send again')).toBe(false));
  await app.tap('Send again');
  await app.screen.findByLabelText(/^You: Running late/);
  expect((await organiser.get(`${url}/messages`)).items).toHaveLength(2);
});

test('what arrives in the background stays unread until the app is back', async () => {
  const { app, say, unread } = await openChat();
  setAppState('background');
  await app.waitFor(() => expect(device.sockets.size).toBe(0));
  await say('Where are you?');
  expect(await unread()).toHaveLength(1);
  setAppState('active');
  await app.see('Where are you?');
  await app.waitFor(async () => expect(await unread()).toEqual([]));
});

test('a link in a message opens in the phone’s browser', async () => {
  const { app, say } = await openChat();
  const openURL = jest.spyOn(jest.requireActual('react-native').Linking, 'openURL').mockResolvedValue(true);
  await say('The way in: www.example.com/gate, or call tel:0639981234');
  await app.tap('www.example.com/gate', 'link');
  expect(openURL.mock.calls).toEqual([['https://www.example.com/gate']]);
  expect(app.screen.getAllByRole('link')).toHaveLength(1);
});
