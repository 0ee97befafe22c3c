import { addMatch, times } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { inspector } from './support/looks';
import { setUp } from './support/scenes';

async function setUpMatch(product) {
  const { centre, organiser, player } = await setUp(product);
  const url = `/matches/${(await addMatch(organiser, await centre.slot())).id}`;
  await player.post(`${url}/join`, { guestCount: 0 });
  return { organiser, player, url, say: (user, text) => user.post(`${url}/messages`, { text }) };
}

const reasonsAbout = async (product, { id }) =>
  (await product.admin.get('/reports')).items
    .filter(({ userId }) => userId === id)
    .map(({ reason }) => reason);

async function sendReport(app, reason) {
  await app.field('Reason').fill(reason);
  await app.tap('Send report');
  await expect(app.text('Your report was sent.')).toBeVisible();
}

async function openChat(app) {
  await app.tap(/18:00/);
  await app.tap(/^Chat/);
  await expect(app.field('Message')).toBeEditable();
}

async function openReports(openPhone, product) {
  const admin = await openPhone(await product.newAdmin());
  await admin.tab('Centre');
  await admin.tap(/^Reports/);
  return admin;
}

// The admins' list is shared with other tests, and draws only its first rows.
async function dismissReports({ product: { admin } }) {
  for (const { id } of (await admin.get('/reports')).items) await admin.post(`/reports/${id}/dismiss`);
}
test.beforeEach(dismissReports);
test.afterEach(dismissReports);

test('a player is reported while being blocked, and from Blocked players', async ({ openPhone, product }) => {
  const [player, rude] = await times(2, () => product.signIn());
  const app = await openPhone(player);
  const see = inspector(app, 'light');
  await app.page.goto(`/u/${rude.id}`);
  await app.tap('Block player');
  await app.role('checkbox', 'Report them too').click();
  await app.tap('Yes, block');
  await expect(app.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await app.field('Reason').fill('Threats');
  await see('block-and-report', app.field('Reason'));
  await app.tap('Yes, block');
  await expect(app.text(/is reported and blocked/)).toBeVisible();

  await app.page.goto('/');
  await app.tab('Settings');
  await app.tap(/^Blocked players/);
  await see('blocked-report', app.button(`Report ${rude.displayName}`));
  await app.tap(`Report ${rude.displayName}`);
  await sendReport(app, 'More threats');
  expect(await reasonsAbout(product, rude)).toEqual(['Threats', 'More threats']);
});

test('whoever blocks first is reported from the roster, which looks as it did', async ({
  openPhone,
  product,
}) => {
  const { organiser, player } = await setUpMatch(product);
  const app = await openPhone(organiser);
  await app.tap(/18:00/);
  await app.button('Report a player').scrollIntoViewIfNeeded();
  await inspector(app, 'light')('roster-report', app.button('Report a player'));
  const roster = () =>
    app
      .heading(/^Players · /)
      .locator('..')
      .ariaSnapshot();
  const before = await roster();

  await player.put(`/me/blocked/${organiser.id}`);
  await app.page.reload();
  await expect.poll(roster).toBe(before);
  await app.tap('Report a player');
  await app.pick('Player', player.displayName);
  await inspector(app, 'light')('roster-report-dialog', app.field('Reason'));
  await sendReport(app, 'Threats');
  expect(await reasonsAbout(product, player)).toEqual(['Threats']);
});

test('an admin suspends the address of a reported player who has deleted their account', async ({
  openPhone,
  product,
}) => {
  const [player, rude] = await times(2, () => product.signIn());
  await player.post('/reports', { userId: rude.id, reason: 'Threats' });
  await rude.delete('/me');
  const admin = await openReports(openPhone, product);
  await inspector(admin, 'light')('report-kept', admin.text(/This report is erased in 30 days/));
  await admin.tap('Suspend: Deleted player');
  await admin.field('Reason').fill('Abuse of other players');
  await admin.tap('Suspend address');
  await expect(admin.text('The address is suspended.')).toBeVisible();

  const app = await openPhone();
  await app.page.goto('/');
  await app.signIn(rude.email);
  await expect(app.text('Reason: Abuse of other players')).toBeVisible();
});

test('a message that an admin removes leaves open chats, and the copy of a phone that was away', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, url, say } = await setUpMatch(product);
  const { id } = await say(organiser, 'Something vile');
  await player.post(`${url}/messages/${id}/report`, { reason: 'Abuse' });
  const [reading, away, admin] = await Promise.all([
    openPhone(organiser),
    openPhone(player),
    openReports(openPhone, product),
  ]);
  await Promise.all([openChat(reading), openChat(away)]);
  await expect.poll(away.storage).toContain('Something vile');
  await away.page.goto('about:blank');

  const remove = `Remove message: ${organiser.displayName}`;
  await inspector(admin, 'light')('report-message', admin.button(remove));
  await admin.tap(remove);
  await admin.tap('Yes, remove message');
  await expect(admin.button(remove)).toHaveCount(0);
  await expect(reading.text('Message removed')).toBeVisible();
  await away.page.goto('/');
  for (const app of [reading, away]) await expect.poll(app.storage).not.toContain('Something vile');
});

test('an admin who plays removes a message in the chat', async ({ openPhone, product }) => {
  const { organiser, url, say } = await setUpMatch(product);
  const admin = await product.newAdmin();
  await admin.post(`${url}/join`, { guestCount: 0 });
  await say(organiser, 'Something vile');
  const app = await openPhone(admin);
  await app.page.goto(`${url}/chat`);
  await app.tap(/Something vile/);
  await app.tap('Remove message');
  await app.tap('Yes, remove message');
  await expect(app.text('Message removed')).toBeVisible();
  await expect(app.button('Report message')).toHaveCount(0);
});

test('a message is read only once it has been in view', async ({ openPhone, product }) => {
  const { organiser, player, say } = await setUpMatch(product);
  for (let number = 0; number < 20; number++) await say(player, `Old ${number}.\n\nIts end`);
  const app = await openPhone(player);
  await openChat(app);
  const scrollUntil = async (text, step) => {
    await app.role('region', 'Messages').hover();
    await expect(async () => {
      await app.page.mouse.wheel(0, step);
      await expect(app.text(text)).toBeInViewport({ timeout: 300, ratio: 1 });
    }).toPass({ intervals: [0] });
  };
  await scrollUntil('Old 0.', -600);
  for (let number = 0; number < 20; number++) await say(organiser, `New ${number}.\n\nIts end`);
  await expect(app.button('New messages')).toBeVisible();
  const unread = async () => (await player.get('/me/chats')).items[0]?.unreadCount ?? 0;
  expect(await unread()).toBe(20);

  await scrollUntil('New 2.', 200);
  await expect(app.text('New 19.')).not.toBeInViewport();
  expect(await unread()).toBe(20);
  await app.tap('New messages');
  await expect.poll(unread).toBe(0);
});

test('only http and https addresses become links, and such a message can be reported', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, say } = await setUpMatch(product);
  const address = `${product.url}/api/health?a=1&b=2`;
  const inert = 'javascript:alert(1) ftp://example.com/a pat@example.com <a href="/">here</a>';
  await say(player, 'It is on www.example.com/map.');
  await say(organiser, inert);
  await say(organiser, address);
  const app = await openPhone(player);
  await openChat(app);
  await expect(app.text(inert)).toBeVisible();
  await expect(app.role('region', 'Messages').getByRole('link')).toHaveText([address, 'www.example.com/map']);
  await expect(app.link('www.example.com/map')).toHaveAttribute('href', 'https://www.example.com/map');

  const opened = app.page.context().waitForEvent('page');
  await app.link(address).tap();
  await expect(await opened).toHaveURL(address);
  await app.page.bringToFront();
  await app.tap(/^Options for the message/);
  await inspector(app, 'light')('chat-links', app.button('Report message'));
  await app.tap('Report message');
  await sendReport(app, 'Spam');
});
