import { addMatch, befriend, newEmail, times } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { cardAt, holdRequests, setUp } from './support/scenes';

const rowOf = (app, { displayName }) => app.link(new RegExp(`^${displayName}`));

test('check 10: a request is accepted, each lists the other, and an invite fills a private match', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const together = await addMatch(organiser, await centre.slot('18:00', 2));
  await player.post(`/matches/${together.id}/join`, {});
  await addMatch(organiser, await centre.slot('20:00', 9), { isPublic: false });
  const [a, b] = await Promise.all([openPhone(organiser), openPhone(player)]);

  await a.tap(/18:00/);
  await rowOf(a, player).click();
  await expect(a.text('Matches played')).toBeVisible();
  await expect(a.text(player.email)).toHaveCount(0);
  await a.tap('Add friend');
  await expect(a.text('Request sent')).toBeVisible();
  await b.tap(`Accept: ${organiser.displayName}`);
  await expect(a.button('Remove friend')).toBeVisible();
  await a.tap('Back');
  await a.tap('Back');
  for (const [app, friend] of [
    [a, player],
    [b, organiser],
  ]) {
    await app.tap('Friends');
    await expect(app.heading('Your friends')).toBeVisible();
    await expect(rowOf(app, friend)).toBeVisible();
  }

  await a.tap(`Invite to next match: ${player.displayName}`);
  await expect(a.role('radio', /20:00/)).toBeChecked();
  await expect(a.role('radio', /18:00/)).toHaveCount(0);
  await a.tap('Send invite');
  await a.tap('Back');
  await a.tap(/20:00/);
  await expect(a.text(/^No answer$/)).toBeVisible();
  await expect(a.heading('Players · 1 of 10')).toBeVisible();

  await b.tap('Back');
  await b.tap(/20:00.*Invited/);
  await b.tap('One guest more');
  await b.tap('Accept with 1 guest');
  await expect(b.text('You are in')).toBeVisible();
  await expect(a.heading('Players · 3 of 10')).toBeVisible();
  await expect(a.text(/^In$/)).toBeVisible();
  await b.tap('Back');
  await expect(b.heading('Invites')).toHaveCount(0);
});

test('check 12: a deleted player’s profile opens from nowhere', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, {});
  await befriend(organiser, player);
  const [app, leaving] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await app.tap(/Your match/);
  await rowOf(app, player).click();
  await expect(app.heading(player.displayName)).toBeVisible();

  await leaving.tab('Settings');
  await leaving.tap('Delete my account and data');
  await leaving.tap('Delete for good');
  await expect(leaving.button('Send code')).toBeVisible();

  await expect(app.heading('Player not found')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('Players · 1 of 10')).toBeVisible();
  await expect(rowOf(app, player)).toHaveCount(0);
  await app.tap('Back');
  await app.tap(/^Notifications/);
  await expect(app.text('Deleted player joined')).toBeVisible();
  await expect(app.link(/^Profile of/)).toHaveCount(0);
  await app.page.goto('/friends');
  await expect(app.heading('No friends yet')).toBeVisible();
  await app.page.goto(`/u/${player.id}`);
  await expect(app.heading('Player not found')).toBeVisible();
});

test('a profile’s link opens through sign-in and setup', async ({ openPhone, product }) => {
  const owner = await product.signIn();
  const sharing = await openPhone(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  await sharing.tap('Friends');
  await sharing.tap('Copy link');
  await expect(sharing.text('Link copied')).toBeVisible();

  const app = await openPhone();
  await app.page.goto(await sharing.page.evaluate('navigator.clipboard.readText()'));
  await expect(app.text('Sign in to open the profile')).toBeVisible();
  await app.signIn(newEmail());
  await app.setUpProfile('Sample Newcomer');
  await expect(app.heading(owner.displayName)).toBeVisible();
  await app.tap('Add friend');
  await expect(sharing.button('Accept: Sample Newcomer')).toBeVisible();
});

test('a member invites several at once, one refusal stops no other, and a decline is seen', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
  await player.post(`/matches/${match.id}/join`, { shareCode: match.shareCode });
  const friends = await times(3, (index) => product.signIn({ displayName: `Sample Friend ${index}` }));
  for (const friend of friends) await befriend(player, friend);
  const [app, invited] = await Promise.all([openPhone(player), openPhone(friends[1])]);

  await app.tap(/Joined/);
  await app.tap('Invite friends');
  for (const { displayName } of friends) await app.role('checkbox', displayName).click();
  // A block that the list knows of would take the friend's checkbox away.
  const release = await holdRequests(app, '**/api/matches/*/invites');
  await app.tap('Invite 3 friends');
  await organiser.put(`/me/blocked/${friends[0].id}`);
  release();
  await expect(app.text('You invited 2 friends.')).toBeVisible();
  await expect(app.text('Sample Friend 0 cannot be invited to this match.')).toBeVisible();
  await app.tap('Back');

  await invited.tap(/Invited/);
  await expect(invited.text(`${player.displayName} invited you.`)).toBeVisible();
  await invited.tap('Decline invite');
  await invited.tap('Yes, decline');
  await expect(invited.heading('No matches yet')).toBeVisible();
  await expect(invited.heading('Invites')).toHaveCount(0);
  await expect(app.text(/^Out$/)).toBeVisible();
  await expect(app.text(/^No answer$/)).toHaveCount(1);
  await expect.poll(invited.storage).not.toContain(organiser.displayName);
});

test('someone from a recent match is added from Friends', async ({ openPhone, product }) => {
  const { centre, organiser, player } = await setUp(product);
  await player.post(`/matches/${(await addMatch(organiser, await centre.slot())).id}/join`, {});
  const app = await openPhone(organiser);
  await app.tap('Friends');
  await app.tap(`Add friend: ${player.displayName}`);
  await expect(app.heading('Requests sent')).toBeVisible();
  await expect(app.heading('From your recent matches')).toHaveCount(0);
  await player.post('/friendships', { userId: organiser.id });
  await app.tap(`Invite to next match: ${player.displayName}`);
  await expect(app.text('is already in every match')).toBeVisible();
});

test('a block hides the profile and the listed match from both, until it is undone in Settings', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  await addMatch(organiser, await centre.slot());
  const [app, other] = await Promise.all([openPhone(player), openPhone(organiser)]);
  await other.page.goto(`/u/${player.id}`);
  await expect(other.button('Add friend')).toBeVisible();
  await app.tab('Find');
  await app.tap(/9 places free/);
  await rowOf(app, organiser).click();
  await app.tap('Block player');
  await app.tap('Yes, block');
  await expect(other.heading('Player not found')).toBeVisible();
  await expect(app.heading('You are not in this match')).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('No open matches')).toBeVisible();
  await expect(cardAt(app, centre)).toHaveCount(0);

  await app.tab('Settings');
  await app.tap(/^Blocked players/);
  await app.tap(`Unblock ${organiser.displayName}`);
  await expect(other.button('Add friend')).toBeVisible();
  await app.tap('Back');
  await app.tab('Find');
  await expect(cardAt(app, centre)).toContainText('9 places free');
});

test('a report reaches an admin, whose suspension shows its reason and ends when it is lifted', async ({
  openPhone,
  product,
}) => {
  const [reporter, reported] = await times(2, () => product.signIn());
  const [app, theirs, admin] = await Promise.all(
    [reporter, reported, await product.newAdmin()].map((user) => openPhone(user)),
  );
  await admin.tab('Centre');
  await admin.tap(/^Reports/);
  await app.page.goto(`/u/${reported.id}`);
  await app.tap('Report player');
  await app.tap('Send report');
  await expect(app.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await app.field('Reason').fill('<b>Shouts</b> at everyone');
  await app.tap('Send report');

  await expect(admin.text('<b>Shouts</b> at everyone')).toBeVisible();
  await admin.tap(`Suspend: ${reported.displayName}`);
  await expect(admin.text('Desk bookings stand without the account')).toBeVisible();
  await admin.field('Reason').fill('Abuse of other players');
  await admin.tap('Suspend account');
  await expect(theirs.text('Reason: Abuse of other players')).toBeVisible();
  await theirs.page.reload();
  await expect(theirs.heading('Account suspended')).toBeVisible();

  await admin.role('radio', 'Suspended').click();
  await admin.tap(`Lift suspension: ${reported.displayName}`);
  await admin.tap('Yes, lift suspension');
  await expect(theirs.heading(`Hi, ${reported.displayName}`)).toBeVisible();
  await reporter.post('/friendships', { userId: reported.id });
  await expect(theirs.heading('Friend requests')).toBeVisible();
});

test('a suspended account that signs in is told why, and can be deleted', async ({ openPhone, product }) => {
  const user = await product.signIn();
  await product.admin.post(`/users/${user.id}/suspend`, { reason: 'Abuse' });
  const app = await openPhone();
  await app.page.goto('/');
  await app.signIn(user.email);
  await expect(app.text('Reason: Abuse')).toBeVisible();
  await app.tap('Delete my account and data');
  await expect(app.text('that the suspension cancelled, the centre is to refund it')).toBeVisible();
  await expect(app.text('The name and phone that the desk typed stay')).toBeVisible();
  await app.tap('Delete for good');
  await expect(app.button('Send code')).toBeVisible();
  expect(await user.outcome('GET', '/me')).toBe('401 unauthenticated');
});

test('quick taps on the toggles are all saved, and leave the others as another phone set them', async ({
  openPhone,
  product,
}) => {
  const user = await product.signIn();
  const app = await openPhone(user);
  await app.tab('Settings');
  const release = await holdRequests(app, '**/api/me');
  await user.patch('/me', { notify: { friends: false } });
  for (const name of ['Chat', 'Email', 'Matches', 'Matches']) await app.role('checkbox', name).click();
  release();
  const notify = { matches: true, friends: false, chat: false, email: false };
  await expect.poll(async () => (await user.get('/me')).notify).toEqual(notify);
  await expect(app.role('checkbox', 'Friends and invites')).not.toBeChecked();
});

test('notifications group a run of joins to one match, and lead to the match or the player', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser } = await setUp(product);
  const [one, two] = [
    await addMatch(organiser, await centre.slot()),
    await addMatch(organiser, await centre.slot('20:00')),
  ];
  const players = await times(4, (index) => product.signIn({ displayName: `Sample ${index}` }));
  await players[0].post(`/matches/${two.id}/join`, {});
  for (const [index, player] of players.entries())
    await player.post(`/matches/${one.id}/join`, { guestCount: index % 2 });
  await players[1].post('/friendships', { userId: organiser.id });
  const app = await openPhone(organiser);
  await app.tap(/^Notifications/);
  await expect(app.button(/^Sample 0 joined.*20:00/)).toBeVisible();
  await app.tap(/^Sample 3, Sample 2 and 2 others joined with 2 guests/);
  await expect(app.heading('Players · 7 of 10')).toBeVisible();
  await app.tap('Back');
  await app.tap(/^Sample 1 wants to be your friend/);
  await expect(app.button('Accept')).toBeVisible();
  await app.tap('Back');
  await app.link('Profile of Sample 0').click();
  await expect(app.heading('Sample 0')).toBeVisible();
});

test('a profile opens from a link with markup stuck to it, and from the names in lists', async ({
  openPhone,
  product,
}) => {
  const { centre, organiser, player } = await setUp(product);
  const admin = await product.newAdmin();
  const match = await addMatch(admin, await centre.slot());
  await befriend(admin, player);
  await admin.post(`/centres/${centre.id}/staff`, { email: player.email });
  await organiser.post('/reports', { userId: player.id, reason: 'Rude' });
  const app = await openPhone(admin);
  for (const stuck of ['_', '-']) {
    await app.page.goto(`/u/${player.id}${stuck}`);
    await expect(app.heading(player.displayName)).toBeVisible();
  }
  for (const list of [`/matches/${match.id}/invite`, `/desk/${centre.id}/staff`, '/desk/reports']) {
    await app.page.goto(list);
    await rowOf(app, player).click();
    await expect(app.text('Matches played')).toBeVisible();
  }
});
