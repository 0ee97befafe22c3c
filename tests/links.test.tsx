import { fireEvent } from '@testing-library/react-native/pure';
import { addMatch, newEmail } from '../server/test/support/client';
import { launch, launchAs, newRegular, newUser } from './support/app';
import { device } from './support/device';

async function privateMatch() {
  const { centre, player } = await newRegular();
  return { organiser: player, match: await addMatch(player, await centre.slot(), { isPublic: false }) };
}

test('a new user opens a link, the app is killed during sign-in, and setup lands on the match', async () => {
  const [{ match }, email] = [await privateMatch(), newEmail()];
  device.launchUrl = `https://play.example.com/m/${match.shareCode}?from=chat`;
  const first = launch();
  await first.see('9 places free');
  await first.askForCode(email);

  device.launchUrl = null;
  const app = launch();
  await app.see('9 places free');
  await app.enterCode(email);
  await app.type('Name', "Zoë O'Neil");
  // The dropdown's menu needs a real screen to be measured on, so this goes a screen reader's way.
  fireEvent(await app.find('button', 'Level: choose'), 'accessibilityTap');
  await app.tap('Beginner', 'radio');
  await app.find('button', 'Level: Beginner');
  await app.tap('Continue');
  await app.tap('Join match');
  await app.see('Players · 2 of 10');
  await app.tap('Back');
  expect(await app.see("Hi, Zoë O'Neil")).toBeTruthy();
});

test('a link in the app’s own scheme opens while it runs, and a member shares and copies it', async () => {
  const { match } = await privateMatch();
  const app = await launchAs(await newUser());
  for (const listener of device.linkListeners) listener({ url: `indoorfootball://m/${match.shareCode}` });
  await app.tap('Join match');

  const share = jest.spyOn(jest.requireActual('react-native').Share, 'share').mockResolvedValue({});
  await app.tap('Share link');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(match.shareUrl) });
  await app.tap('More');
  await app.tap('Copy link');
  expect(jest.requireMock('@react-native-clipboard/clipboard').setString).toHaveBeenCalledWith(
    match.shareUrl,
  );
});

test('a join shows as unread, and its notification opens the match', async () => {
  const [{ organiser, match }, friend] = await Promise.all([privateMatch(), newUser()]);
  await friend.post(`/matches/${match.id}/join`, { guestCount: 2, shareCode: match.shareCode });
  const app = await launchAs(organiser);
  await app.tap('Notifications, 1 unread');
  await app.tap(`${friend.displayName} joined with 2 guests`);
  await app.see('Players · 4 of 10');
  await app.waitFor(async () => expect(await organiser.get('/notifications/unread')).toEqual({ count: 0 }));
});
