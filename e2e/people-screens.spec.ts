// Visits the screens of profiles, friends, invites and reports, scans each with axe, and leaves its picture.
import sharp from 'sharp';
import { addMatch, befriend, times } from '../server/test/support/client';
import { launchOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { LOOKS, inspector } from './support/looks';

test.use({
  // Only the whole browser has a camera.
  launchOptions,
  settings: {
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    SUPPORT_EMAIL: 'support@example.com',
  },
});

const portrait = (hue) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
      <rect width="400" height="400" fill="hsl(${hue},45%,75%)"/>
      <circle cx="200" cy="430" r="170" fill="hsl(${hue},55%,35%)"/><circle cx="200" cy="165" r="85" fill="#b98362"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

async function setScene(product, isNarrow) {
  const centre = await product.addCentre({
    name: isNarrow ? 'Example Indoor Football and Futsal Centre' : 'Example Hall',
  });
  const [user, ...others] = await times(10, (index) =>
    product.signIn({
      displayName: isNarrow && index % 2 ? `Sample Player With Long Name ${index}` : `Sample Player ${index}`,
      favouriteCentreId: centre.id,
    }),
  );
  const [friend, declined, invited, uninvited, teammate, asking, asked, blocked, reported] = others;
  for (const [index, player] of [friend, invited, teammate, asking, reported].entries())
    await player.put('/me/photo', await portrait(index * 70));
  for (const player of [friend, declined, invited, uninvited]) await befriend(player, user);
  await user.post('/friendships', { userId: asked.id });
  await user.put(`/me/blocked/${blocked.id}`);

  const own = await addMatch(user, await centre.slot('19:00'));
  await addMatch(user, await centre.slot('18:00', 6));
  const invite = ({ id }) => user.post(`/matches/${own.id}/invites`, { userId: id });
  await friend.post(`/invites/${(await invite(friend)).id}/accept`, { guestCount: 1 });
  await declined.post(`/invites/${(await invite(declined)).id}/decline`);
  await invite(invited);
  for (const player of [teammate, reported]) await player.post(`/matches/${own.id}/join`, {});
  const theirs = await addMatch(friend, await centre.slot('20:00', 5), { isPublic: false, guests: 2 });
  await friend.post(`/matches/${theirs.id}/invites`, { userId: user.id });
  await asking.post('/friendships', { userId: user.id });
  return { user, friend, uninvited, asking, reported };
}

const startingWith = (text) => new RegExp(`^${text}`);

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the people’s screens pass axe and fit: ${look}`, async ({ openPhone, product }) => {
    test.setTimeout(300_000);
    const { user, friend, uninvited, asking, reported } = await setScene(product, look === 'narrow');
    const app = await openPhone(undefined, { ...options, deviceScaleFactor: 2, permissions: ['camera'] });
    const see = inspector(app, look);

    await app.page.goto(`/u/${asking.id}`);
    await see('sign-in-links', app.link('support@example.com'));
    await app.signIn(user.email);
    await app.tap('I accept the terms');
    await see('player-asking', app.button('Accept'));
    await app.tap('Back');
    await see('home-people', app.heading('Friend requests'));
    await app.tap(/^Notifications/);
    await see('notifications-people', app.text('and 1 other joined with 1 guest'));
    await app.tap('Back');
    await app.tap(/Invited/);
    await see('match-invited', app.button('Accept invite'));
    await app.tap('Back');
    await app.tap(/19:00/);
    await see('match-faces', app.heading('Invited players'));
    await app.button('Invite friends').scrollIntoViewIfNeeded();
    await see('match-invites', app.text(/^Out$/));
    await app.tap('Invite friends');
    await app.role('checkbox', uninvited.displayName).click();
    await see('invite-friends', app.button('Invite 1 friend'));
    await app.tap('Back');
    await app.tap('Back');
    await app.tap('Friends');
    await see('friends', app.heading('From your recent matches'));
    await app.tap(`Invite to next match: ${uninvited.displayName}`);
    await see('next-match', app.button('Send invite'));
    await app.tap('Not now');
    await app.link(startingWith(friend.displayName)).click();
    await see('player', app.button('Remove friend'));
    await app.tap('Report player');
    await see('report', app.field('Reason'));
    await app.tap('Cancel');
    await app.tap('Block player');
    await see('block', app.button('Yes, block'));
    await app.tap('Do not block');
    await app.tap('Back');
    await app.tap('Back');

    await app.tab('Settings');
    await app.link(startingWith(user.displayName)).click();
    await see('own-profile', app.button('Share profile'));
    await app.tap('Edit profile');
    await app.tap('Add a photo');
    await see('photo-sources', app.button('Continue to the camera'));
    await app.tap('Continue to the camera');
    await expect(app.button('Take photo')).toBeEnabled();
    await see('camera', app.button('Take photo'));
    await app.tap('Take photo');
    await see('edit-photo', app.button('Change photo'));
    await app.tap('Save');
    await app.heading('Your profile').waitFor();
    await app.tap('Back');
    await see('settings-top', app.role('checkbox', 'Chat'));
    await app.link('Terms').scrollIntoViewIfNeeded();
    await see('settings-end', app.link('Terms'));
    await app.tap(/^Blocked players/);
    await see('blocked', app.button(/^Unblock /));

    await user.post('/reports', { userId: reported.id, reason: 'The photo is of someone else.' });
    await product.admin.post(`/users/${user.id}/suspend`, { reason: 'Booked three pitches and never came.' });
    await see('suspended', app.text('never came'));
    await app.tap('Sign out');
    await app.signIn((await product.newAdmin()).email);
    await app.tap('I accept the terms');
    await app.tab('Centre');
    await see('desk-reports', app.button(/^Reports, /));
    await app.tap(/^Reports, /);
    await see('reports', app.text(reported.email));
    await app.role('radio', 'Suspended').click();
    await see('suspensions', app.text(user.email));
    await app.role('radio', 'By email').click();
    await app.field('Email').fill(friend.email);
    await app.tap('Find account');
    await app.tap(/^Suspend: /);
    await see('suspend', app.field('Reason'));
    await app.tap('Do not suspend');
    await see('find-account', app.button(/^Suspend: /));
  });
}
