// Every write that a screen makes, over a network that loses first its request and then its reply.
import { addMatch, befriend, newEmail, unique } from '../server/test/support/client';
import { aPhoto } from '../server/test/support/photos';
import { entry, openDiary, tapFreeTime } from './support/desk';
import { expect } from './support/fixtures';
import { lossyNetwork } from './support/lossy';
import { count, FINDING_OUT, loseAndRecover, losingBoth, NOT_DONE, test } from './support/lost-replies';
import { holdRequests } from './support/scenes';

const friendshipsOf = async (user, status) =>
  count((await user.get('/friendships')).items, (friendship) => friendship.status === status);

async function openInvite({ app, open, user, other, slot }) {
  const { id } = await addMatch(other, slot, { isPublic: false });
  await befriend(other, user);
  await other.post(`/matches/${id}/invites`, { userId: user.id });
  await open();
  await app.tap(/Invited/);
  return (status) => async () =>
    Number((await other.get(`/matches/${id}/invites`)).items[0].status === status);
}

async function openAccount({ app, openAsAdmin, other }) {
  await openAsAdmin('/desk/reports');
  await app.role('radio', 'By email').click();
  await app.field('Email').fill(other.email);
  await app.tap('Find account');
}

const reportsAbout = async ({ product, other }) =>
  count((await product.admin.get('/reports')).items, ({ userId }) => userId === other.id);

const WRITES = {
  async 'book a slot'({ app, open, user }) {
    await open();
    await app.openSlot();
    const times = async () => count((await user.get('/me/bookings')).items);
    return { button: /^Confirm booking/, shows: app.button(/18:00.*Booked/), times };
  },

  async 'book with a match'({ app, open, user }) {
    await open();
    await app.openSlot();
    await app.role('checkbox', 'Also create a match').click();
    const times = async () => count((await user.get('/me/matches')).items);
    return { button: /^Confirm booking/, shows: app.heading('Players · 1 of 10'), times };
  },

  async 'cancel a booking'({ app, open, user, slot }) {
    const { id } = await user.post('/bookings', slot);
    await open(`/bookings/${id}`);
    await app.tap('Cancel booking');
    const times = async () => 1 - count((await user.get('/me/bookings')).items);
    return { button: 'Yes, cancel booking', shows: app.text('This booking was cancelled.'), times };
  },

  async 'create a match'({ app, open, user, slot }) {
    const { id } = await user.post('/bookings', slot);
    await open(`/bookings/${id}`);
    await app.tap('Create match');
    const times = async () => count((await user.get('/me/matches')).items);
    return { button: 'Create', shows: app.heading('Players · 1 of 10'), times };
  },

  async 'join a match'({ app, open, product, slot }) {
    const host = await product.signIn();
    await open(`/m/${(await addMatch(host, slot, { isPublic: false })).shareCode}`);
    const times = async () => count((await host.get('/notifications')).items);
    return { button: 'Join match', shows: app.text('You are in'), times };
  },

  async 'leave a match'({ app, open, product, slot, user }) {
    const host = await product.signIn();
    const { id, shareCode } = await addMatch(host, slot, { isPublic: false });
    await user.post(`/matches/${id}/join`, { shareCode });
    await open();
    await app.tap(/Joined/);
    await app.tap('More');
    await app.tap('Leave match');
    const times = async () =>
      count((await host.get('/notifications')).items, ({ type }) => type === 'player_left');
    return { button: 'Yes, leave', shows: app.heading('No matches yet'), times };
  },

  async 'bring a guest'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch();
    const times = async () => (await read()).occupied - 1;
    return { button: 'One guest more', shows: app.heading('Players · 2 of 10'), times };
  },

  async 'publish a search'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch({ isPublic: false });
    const times = async () => Number((await read()).searchPublished);
    return { button: 'Publish search', shows: app.button('Stop search'), times };
  },

  async 'stop a search'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch();
    const times = async () => Number(!(await read()).searchPublished);
    return { button: 'Stop search', shows: app.button('Publish search'), times };
  },

  async 'change a match’s level'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch();
    await app.tap('More');
    await app.tap('Change level');
    await app.role('radio', 'Advanced').click();
    const times = async () => Number((await read()).level === 'advanced');
    return { button: 'Save level', shows: app.text(/^Advanced$/), times };
  },

  async 'replace a link'({ app, openOwnMatch }) {
    const { match, read } = await openOwnMatch();
    await app.tap('More');
    await app.tap('Replace link');
    const times = async () => Number((await read()).shareCode !== match.shareCode);
    return { button: 'Yes, replace link', shows: app.text('The match has a new link.'), times };
  },

  async 'remove a player'({ app, openOwnMatch, product }) {
    const [{ match }, player] = await Promise.all([openOwnMatch(), product.signIn()]);
    await player.post(`/matches/${match.id}/join`, {});
    await app.page.reload();
    await app.tap(`Remove ${player.displayName}`);
    const times = async () => count((await player.get('/notifications')).items);
    return { button: 'Remove player', shows: app.heading('Players · 1 of 10'), times };
  },

  async 'cancel a match'({ app, openOwnMatch }) {
    const { read } = await openOwnMatch();
    await app.tap('More');
    await app.tap('Cancel match');
    const times = async () => Number((await read()).status === 'cancelled');
    return { button: 'Yes, cancel match', shows: app.button('Find matches'), times };
  },

  async 'set up a profile'({ app }) {
    const name = `New ${unique()}`;
    await app.page.goto('/');
    const asked = app.page.waitForRequest('**/api/me');
    await app.signIn(newEmail());
    const { authorization } = (await asked).headers();
    await app.field('Name').fill(name);
    await app.pick('Level', 'Beginner');
    const read = async () => (await app.page.request.get('/api/me', { headers: { authorization } })).json();
    const times = async () => Number((await read()).displayName === name);
    return { button: 'Continue', shows: app.heading(`Hi, ${name}`), times };
  },

  async 'edit the profile'({ app, open, user }) {
    await open('/settings/profile');
    await app.field('Name').fill('Renamed');
    const times = async () => Number((await user.get('/me')).displayName === 'Renamed');
    return { button: 'Save', shows: app.heading('Hi, Renamed'), times };
  },

  async 'unstar a centre'({ app, open, user, centre: { id, name } }) {
    await open(`/centres/${id}`);
    const times = async () => Number((await user.get('/me')).favouriteCentreId === null);
    return { button: `Remove ${name} as favourite`, shows: app.button(`Make ${name} your favourite`), times };
  },

  async 'delete the account'({ app, open, user }) {
    await open('/settings');
    await app.tap('Delete my account and data');
    const times = async () => Number((await user.outcome('GET', '/me')) === '401 unauthenticated');
    return {
      button: 'Delete for good',
      shows: app.text('Your account and data were deleted.'),
      times,
      signsOut: true,
    };
  },

  async 'add a photo'({ app, open, user }) {
    await open('/settings/profile');
    await app.addPhoto(aPhoto);
    const times = async () => Number((await user.get('/me')).photoUrl !== null);
    return { button: 'Save', shows: app.heading(`Hi, ${user.displayName}`), times };
  },

  async 'remove the photo'({ app, open, user }) {
    await user.put('/me/photo', aPhoto);
    await open('/settings/profile');
    await app.tap('Change photo');
    await app.tap('Remove photo');
    const times = async () => Number((await user.get('/me')).photoUrl === null);
    return { button: 'Save', shows: app.heading(`Hi, ${user.displayName}`), times };
  },

  async 'turn off emails'({ app, open, user }) {
    await open('/settings');
    const times = async () => Number(!(await user.get('/me')).notify.email);
    const shows = app.page.getByRole('checkbox', { name: 'Email', checked: false });
    return { button: 'Email', role: 'checkbox', shows, times };
  },

  async 'ask a friend'({ app, open, other }) {
    await open(`/u/${other.id}`);
    return {
      button: 'Add friend',
      shows: app.text('Request sent'),
      times: () => friendshipsOf(other, 'pending'),
    };
  },

  async 'withdraw a request'({ app, open, user, other }) {
    await user.post('/friendships', { userId: other.id });
    await open(`/u/${other.id}`);
    const times = async () => 1 - (await friendshipsOf(other, 'pending'));
    return { button: 'Withdraw request', shows: app.button('Add friend'), times };
  },

  async 'accept a request'({ app, open, user, other }) {
    await other.post('/friendships', { userId: user.id });
    await open('/friends');
    const times = () => friendshipsOf(other, 'accepted');
    return { button: /^Accept: /, shows: app.heading('Your friends'), times };
  },

  async 'decline a request'({ app, open, user, other }) {
    await other.post('/friendships', { userId: user.id });
    await open('/friends');
    const times = async () => 1 - (await friendshipsOf(user, 'pending'));
    return { button: /^Decline: /, shows: app.heading('No friends yet'), times };
  },

  async 'remove a friend'({ app, open, user, other }) {
    await befriend(user, other);
    await open(`/u/${other.id}`);
    await app.tap('Remove friend');
    const times = async () => 1 - (await friendshipsOf(other, 'accepted'));
    return { button: 'Yes, remove friend', shows: app.button('Add friend'), times };
  },

  async 'invite from a match'({ app, openOwnMatch, user, other }) {
    await befriend(user, other);
    await openOwnMatch();
    await app.tap('Invite friends');
    await app.role('checkbox', other.displayName).click();
    const times = async () => count((await other.get('/me/invites')).items);
    return { button: 'Invite 1 friend', shows: app.heading('Invited players'), times };
  },

  async 'invite to the next match'({ app, open, user, other, slot }) {
    await befriend(user, other);
    await addMatch(user, slot);
    await open(`/u/${other.id}`);
    await app.tap('Invite to next match');
    const times = async () => count((await other.get('/me/invites')).items);
    return { button: 'Send invite', shows: app.text(`You invited ${other.displayName}.`), times };
  },

  async 'accept an invite'(scene) {
    const timesOf = await openInvite(scene);
    return { button: 'Accept invite', shows: scene.app.text('You are in'), times: timesOf('accepted') };
  },

  async 'decline an invite'(scene) {
    const timesOf = await openInvite(scene);
    await scene.app.tap('Decline invite');
    return { button: 'Yes, decline', shows: scene.app.heading('No matches yet'), times: timesOf('declined') };
  },

  async 'block a player'({ app, open, user, other }) {
    await open(`/u/${other.id}`);
    await app.tap('Block player');
    const times = async () => count((await user.get('/me/blocked')).items);
    return { button: 'Yes, block', shows: app.heading('No matches yet'), times };
  },

  async 'unblock a player'({ app, open, user, other }) {
    await user.put(`/me/blocked/${other.id}`);
    await open('/settings/blocked');
    const times = async () => 1 - count((await user.get('/me/blocked')).items);
    return { button: /^Unblock /, shows: app.heading('Nobody is blocked'), times };
  },

  async 'report a player'(scene) {
    const { app, open, other } = scene;
    await open(`/u/${other.id}`);
    await app.tap('Report player');
    await app.field('Reason').fill('Rude name');
    return {
      button: 'Send report',
      shows: app.text('Your report was sent.'),
      times: () => reportsAbout(scene),
    };
  },

  async 'report a message'(scene) {
    const { app, open, user, other, slot } = scene;
    const { id } = await addMatch(other, slot);
    await user.post(`/matches/${id}/join`, { guestCount: 0 });
    await other.post(`/matches/${id}/messages`, { text: 'Something unkind' });
    await open(`/matches/${id}`);
    await app.tap(/^Chat/);
    await expect.poll(async () => (await user.get('/me/chats')).items).toEqual([]);
    await app.tap(/Something unkind/);
    await app.tap('Report message');
    await app.field('Reason').fill('Insulting');
    return {
      button: 'Send report',
      shows: app.text('Your report was sent.'),
      times: () => reportsAbout(scene),
    };
  },

  async 'dismiss a report'(scene) {
    const { app, openAsAdmin, user, other } = scene;
    await user.post('/reports', { userId: other.id, reason: 'Rude name' });
    await openAsAdmin('/desk/reports');
    const shows = app.page.locator('body').filter({ hasNotText: other.email });
    const times = async () => 1 - (await reportsAbout(scene));
    return { button: `Dismiss the report about ${other.displayName}`, shows, times };
  },

  async 'remove a player’s photo'(scene) {
    const { app, other } = scene;
    await other.put('/me/photo', aPhoto);
    await openAccount(scene);
    await app.tap(/^Remove photo: /);
    const times = async () => Number((await other.get('/me')).photoUrl === null);
    return { button: 'Yes, remove photo', shows: app.text('The photo was removed.'), times };
  },

  async 'suspend an account'(scene) {
    const { app, other } = scene;
    await openAccount(scene);
    await app.tap(/^Suspend: /);
    await app.field('Reason').fill('Abuse');
    const times = async () => Number((await other.outcome('GET', '/me')) === '403 suspended');
    return { button: 'Suspend account', shows: app.button(/^Lift suspension: /), times };
  },

  async 'lift a suspension'(scene) {
    const { app, product, other } = scene;
    await product.admin.post(`/users/${other.id}/suspend`, { reason: 'Abuse' });
    await openAccount(scene);
    await app.tap(/^Lift suspension: /);
    const times = async () => Number((await other.outcome('GET', '/me')) === 'ok');
    return { button: 'Yes, lift suspension', shows: app.button(/^Suspend: /), times };
  },

  async 'cancel a reservation'({ app, openAsStaff, user, slot }) {
    await user.post('/bookings', slot);
    await openAsStaff('/desk');
    await app.day(7 + 3).click();
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Cancel booking');
    await app.field('Reason').fill('Roof leak');
    const times = async () => count((await user.get('/notifications')).items);
    return { button: 'Yes, cancel booking', shows: app.text('0 bookings'), times };
  },

  async 'block a slot'(scene) {
    const { app, deskDay } = scene;
    await openDiary(scene);
    await tapFreeTime(app, 'Pitch A', '18:00');
    await app.tap('Block instead');
    await app.field('Reason').fill('New turf');
    const times = async () => count((await deskDay()).blocks);
    return { button: 'Block slot', shows: entry(app, 'Pitch A', '18:00', 'Blocked'), times };
  },

  async 'cancel a booking and block its slot'(scene) {
    const { app, user, slot } = scene;
    await user.post('/bookings', slot);
    await openDiary(scene);
    await entry(app, 'Pitch A', '18:00').click();
    await app.tap('Block');
    await app.field('Reason').fill('Roof leak');
    const times = async () => count((await user.get('/notifications')).items);
    return { button: 'Cancel booking and block', shows: entry(app, 'Pitch A', '18:00', 'Blocked'), times };
  },

  async 'unblock a slot'(scene) {
    const { app, product, slot, deskDay } = scene;
    const endAt = new Date(Date.parse(slot.startAt) + 3_600_000);
    await product.admin.post(`/pitches/${slot.pitchId}/blocks`, {
      startAt: slot.startAt,
      endAt,
      reason: 'New turf',
    });
    await openDiary(scene);
    await entry(app, 'Pitch A', '18:00', 'Blocked').click();
    const times = async () => 1 - count((await deskDay()).blocks);
    return { button: 'Unblock', shows: app.button('Pitch A, 09:00–23:00, free'), times };
  },

  async 'create a centre'({ app, openAsAdmin, product }) {
    const Name = `Typed ${unique()}`;
    await openAsAdmin('/desk/new');
    const typed = {
      Name,
      Opens: '9:00',
      Closes: '23:00',
      Address: '1 Test Street',
      'Latitude and longitude': '48.85, 2.35',
      'Time zone': 'Europe/Paris',
      Currency: 'EUR',
    };
    for (const [label, text] of Object.entries(typed)) await app.field(label).fill(text);
    const times = async () => count((await product.admin.get('/centres')).items, ({ name }) => name === Name);
    return { button: 'Create centre', shows: app.heading('Manage centre'), times };
  },

  async 'edit a centre'({ app, openAsStaff, centre }) {
    await openAsStaff(`/desk/${centre.id}`);
    await app.tap(/^Hours and details/);
    await app.field('Closes').fill('21:00');
    const times = async () => Number((await centre.schedule()).centre.closeTime === '21:00');
    return { button: 'Save', shows: app.text('09:00–21:00'), times };
  },

  async 'add a pitch'({ app, openAsStaff, centre }) {
    await openAsStaff(`/desk/${centre.id}`);
    await app.tap('Add a pitch');
    await app.field('Name').fill('Court 9');
    await app.field(/^Price/).fill('70');
    const times = async () => count((await centre.schedule()).pitches, ({ name }) => name === 'Court 9');
    return { button: 'Save', shows: app.button(/^Court 9/), times };
  },

  async 'edit a pitch'({ app, openAsStaff, centre }) {
    await openAsStaff(`/desk/${centre.id}`);
    await app.tap(/^Pitch A/);
    await app.field('Name').fill('Court 9');
    const times = async () => count((await centre.schedule()).pitches, ({ name }) => name === 'Court 9');
    return { button: 'Save', shows: app.button(/^Court 9/), times };
  },

  async 'add a member of staff'({ app, openAsAdmin, centre, user }) {
    await openAsAdmin(`/desk/${centre.id}/staff`);
    await app.field('Email').fill(user.email);
    const times = async () => Number((await user.get('/me')).role === 'staff');
    return { button: 'Add to staff', shows: app.button(`Remove ${user.displayName}`), times };
  },

  async 'remove a member of staff'({ app, openAsAdmin, centre, product }) {
    const worker = await product.staffOf(centre);
    await openAsAdmin(`/desk/${centre.id}/staff`);
    await app.tap(`Remove ${worker.displayName}`);
    const times = async () => Number((await worker.get('/me')).role === 'player');
    return { button: 'Remove from staff', shows: app.text('Nobody yet.'), times };
  },
};

for (const [name, arrange] of Object.entries(WRITES))
  test(`${name}: a lost request is not done, and a lost reply is done once`, losingBoth(arrange));

for (const name of [
  'book a slot',
  'leave a match',
  'cancel a reservation',
  'accept an invite',
  'decline an invite',
  'block a player',
  'delete the account',
]) {
  test(`${name}: the same, when a hint outruns the answer`, ({ scene }) =>
    loseAndRecover(scene, WRITES[name]));
}

for (const [kind, reply] of Object.entries({
  'a proxy’s 502': { status: 502, contentType: 'text/html', body: '<h1>Bad gateway</h1>' },
  'a hotspot’s page': { status: 200, contentType: 'text/html', body: '<h1>Welcome</h1>' },
  'a 500': { status: 500, json: { code: 'internal', message: 'Something went wrong.' } },
})) {
  test(`${kind} in place of a booking’s reply is not believed`, async ({ scene }) => {
    const { button, shows, times } = await WRITES['book a slot'](scene);
    await scene.app.page.route('**/api/bookings', (route) => route.fetch().then(() => route.fulfill(reply)));
    await scene.app.tap(button);
    await expect(shows).toBeVisible();
    expect(await times()).toBe(1);
  });
}

test('whoever leaves the screen while offline is told later, and stays where they are', async ({ scene }) => {
  const { app } = scene;
  const { button } = await WRITES['book with a match'](scene);
  await app.page.route('**/api/bookings', async (route) => {
    await route.fetch();
    await app.page.context().setOffline(true);
    await route.abort();
  });
  await app.tap(button);
  await expect(app.text(FINDING_OUT)).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Settings');

  await app.page.context().setOffline(false);
  await expect(app.text(/Your booking \(.+\) went through/)).toBeVisible();
  await expect(app.heading('Settings')).toBeVisible();
  await app.tap('Dismiss');
  await app.tab('Home');
  await expect(app.button(/18:00/)).toBeVisible();
});

for (const [outcome, news, timesDone] of [
  ['done', /went through/, 1],
  ['refused', NOT_DONE, 0],
] as const) {
  test(`whoever leaves a form while it saves is not asked, and is told that it was ${outcome}`, async ({
    scene,
  }) => {
    const { app } = scene;
    const { button, times } = await WRITES['add a pitch'](scene);
    const release = await holdRequests(app, '**/pitches');
    if (outcome === 'refused')
      await app.page.route('**/pitches', (route, request) =>
        route.fallback(request.method() === 'POST' ? { postData: { name: '' } } : {}),
      );
    await Promise.all([app.page.waitForRequest((request) => request.method() === 'POST'), app.tap(button)]);
    await app.tap('Back');
    await expect(app.heading('Manage centre')).toBeVisible();
    release();
    await expect(app.text(news).first()).toBeVisible();
    expect(await times()).toBe(timesDone);
  });
}

test('a write that must wait names the earlier one, whose outcome is unknown', async ({ scene }) => {
  const { app, product, user, other } = scene;
  const second = await product.signIn();
  await befriend(user, second);
  const { button } = await WRITES['invite from a match'](scene);
  (await lossyNetwork(app.page)).loseNext('request');
  await app.tap(button);
  await expect(app.text(FINDING_OUT)).toBeVisible();
  await app.tap('Back');
  await app.tap('Invite friends');
  await app.role('checkbox', second.displayName).click();
  await app.tap(button);
  await expect(
    app.text(new RegExp(`Your invite to ${other.displayName} .*may already have gone through`)),
  ).toBeVisible();
});

test('a star whose screen was left tells its outcome once', async ({ scene }) => {
  const { app } = scene;
  const { button } = await WRITES['unstar a centre'](scene);
  const network = await lossyNetwork(app.page);
  network.loseNext('request');
  await app.tap(button);
  await expect(app.text(FINDING_OUT)).toBeVisible();
  await app.tap('Back');
  network.mend();
  await expect(app.text(NOT_DONE).first()).toBeVisible();
  await app.tap('Dismiss');
  expect(await app.text(NOT_DONE).count()).toBe(0);
});

test('reading the notifications clears the bell although its reply is lost', async ({ scene }) => {
  const { app, open, socket, user, slot, product } = scene;
  const { id } = await user.post('/bookings', slot);
  await product.admin.post(`/bookings/${id}/cancel`, { reason: 'Roof leak' });
  await socket.cut();
  await open();
  const network = await lossyNetwork(app.page);
  network.loseNext('reply');
  await app.tap('Notifications, 1 unread');
  await expect.poll(() => user.get('/notifications/unread')).toEqual({ count: 0 });
  await app.tap('Back');
  await expect(app.button('Notifications')).toBeVisible();
});
