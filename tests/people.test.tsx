import { addMatch, befriend } from '../server/test/support/client';
import { initialsOf } from '../src/components/format';
import { admin, kill, launch, launchAs, newRegular, newUser } from './support/app';
import { device, setNetwork, storedText } from './support/device';

test.each([
  ['Sam de la Player', 'SP'],
  ['sam', 'SA'],
  ['⚽ élodie (GK)', 'ÉG'],
  ['X ⚽', 'X'],
  ['⚽⚽', ''],
])('the initials of %s are “%s”', (name, initials) => expect(initialsOf(name)).toBe(initials));

test('a profile’s link opens through sign-in, and the new friend is invited to the next match', async () => {
  const [{ centre, player }, other] = await Promise.all([newRegular(), newUser()]);
  const match = await addMatch(player, await centre.slot(), { isPublic: false });
  await other.post('/friendships', { userId: player.id });
  device.launchUrl = `indoorfootball://u/${other.id}`;
  const app = launch();
  await app.signIn(player);
  await app.see('Wants to be your friend');
  await app.tap('Accept');
  await app.tap('Invite to next match');
  await app.tap('Send invite');
  await app.see(`You invited ${other.displayName}.`);
  expect((await other.get('/me/invites')).items).toMatchObject([{ matchId: match.id }]);
});

test('an invite is accepted with a guest, and the new member invites a friend', async () => {
  const [{ centre, player: host }, user, friend] = await Promise.all([newRegular(), newUser(), newUser()]);
  const match = await addMatch(host, await centre.slot(), { isPublic: false });
  await befriend(host, user);
  await befriend(friend, user);
  await host.post(`/matches/${match.id}/invites`, { userId: user.id });
  const app = await launchAs(user);
  await app.tap(/Invited/);
  await app.tap('One guest more');
  await app.tap('Accept with 1 guest');
  await app.see('Players · 3 of 10');
  await app.tap('Invite friends');
  await app.see('In the match');
  await app.tap(friend.displayName, 'checkbox');
  await app.tap('Invite 1 friend');
  await app.see('Invited players');
  expect((await friend.get('/me/invites')).items).toMatchObject([{ fromUserId: user.id }]);
});

test('invites, friends, a profile and the blocked list open offline after a restart, with writes off', async () => {
  const [{ centre, player: host }, user, asking, blocked] = await Promise.all([
    newRegular(),
    newUser(),
    newUser(),
    newUser(),
  ]);
  const match = await addMatch(host, await centre.slot(), { isPublic: false });
  await befriend(host, user);
  await host.post(`/matches/${match.id}/invites`, { userId: user.id });
  await asking.post('/friendships', { userId: user.id });
  await user.put(`/me/blocked/${blocked.id}`);

  async function visit(app, isOffline) {
    async function expectButton(name) {
      await app.find('button', name);
      expect([name, app.isDisabled(name)]).toEqual([name, isOffline]);
    }
    await expectButton(`Accept: ${asking.displayName}`);
    await app.tap('Friends');
    await expectButton(`Invite to next match: ${host.displayName}`);
    await app.tap(new RegExp(`^${host.displayName}`), 'link');
    await expectButton('Block player');
    await app.tap('Back');
    await app.tap('Back');
    await app.tab('Settings');
    expect((await app.find('checkbox', 'Chat')).props.accessibilityState.disabled).toBe(isOffline);
    await app.tap(/^Blocked players/);
    await expectButton(`Unblock ${blocked.displayName}`);
    await app.tap('Back');
  }

  const online = await launchAs(user);
  await visit(online, false);
  await online.waitFor(() => expect(storedText()).toContain(blocked.displayName));
  setNetwork(false);
  const app = launch();
  await visit(app, true);
  await app.tab('Home');
  await app.tap(/Invited/);
  await app.find('button', 'Accept invite');
  expect(app.isDisabled('Accept invite')).toBe(true);
});

test('a suspension outlives a restart without a network, and ends once it is lifted', async () => {
  const user = await newUser();
  const online = await launchAs(user);
  await admin.post(`/users/${user.id}/suspend`, { reason: 'Abuse' });
  await online.see(/Reason: Abuse/);
  kill();
  const { suspensionId } = await admin.get(`/accounts?email=${user.email}`);
  await admin.delete(`/suspensions/${suspensionId}`);

  setNetwork(false);
  const app = launch();
  await app.see(/Reason: Abuse/);
  setNetwork(true);
  await app.see(`Hi, ${user.displayName}`);
});

test('a player is reported and blocked, and an admin suspends them and reads the list offline', async () => {
  const [user, other] = await Promise.all([newUser(), newUser()]);
  device.launchUrl = other.profileUrl;
  const reporting = launch();
  await reporting.signIn(user);
  await reporting.tap('Report player');
  await reporting.type('Reason', 'Rude name');
  await reporting.tap('Send report');
  await reporting.see('Your report was sent.');
  await reporting.tap('Block player');
  await reporting.tap('Yes, block');
  await reporting.see(`Hi, ${user.displayName}`);
  expect((await user.get('/me/blocked')).items).toMatchObject([{ id: other.id }]);

  device.launchUrl = null;
  await reporting.tab('Settings');
  await reporting.tap('Sign out');
  await reporting.signIn(
    await newUser({ email: `admin${process.env.EXPO_OS === 'ios' ? 0 : 1}@example.com` }),
  );
  await reporting.tab('Centre');
  await reporting.tap(/^Reports/);
  await reporting.tap(`Suspend: ${other.displayName}`);
  await reporting.type('Reason', `Abuse by ${other.id}`);
  await reporting.tap('Suspend account');
  await reporting.see(`${other.displayName} is suspended.`);
  expect(await other.outcome('GET', '/me')).toBe('403 suspended');
  await reporting.tap('Suspended', 'radio');
  await reporting.waitFor(() => expect(storedText()).toContain(`Abuse by ${other.id}`));

  setNetwork(false);
  const app = launch();
  await app.tab('Centre');
  await app.tap(/^Reports/);
  await app.tap('Suspended', 'radio');
  await app.see(`Abuse by ${other.id}`);
});
