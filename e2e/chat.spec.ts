import { addMatch, times } from '../server/test/support/client';
import { MESSAGES_PER_MINUTE } from '../src/types/rules/limits';
import { formatDate } from '../src/types/wording/phrases';
import { expect, test } from './support/fixtures';
import { lossyNetwork } from './support/lossy';
import { holdRequests, rewriteReplies, setUp } from './support/scenes';
import { tapSocket } from './support/socket';

async function setUpChat(product) {
  const { centre, organiser, player } = await setUp(product);
  const match = await addMatch(organiser, await centre.slot());
  await player.post(`/matches/${match.id}/join`, { guestCount: 0 });
  const url = `/matches/${match.id}`;
  return {
    centre,
    organiser,
    player,
    match,
    url,
    say: (user, text) => user.post(`${url}/messages`, { text }),
    texts: async () => (await organiser.get(`${url}/messages`)).items.map(({ text }) => text),
  };
}

async function openChat(app) {
  await app.tap(/18:00/);
  await app.tap(/^Chat/);
  await expect(app.field('Message')).toBeEditable();
}

async function send(app, text) {
  await app.field('Message').fill(text);
  await app.tap('Send');
}

test('9. members chat in real time, and whoever is removed has no access', async ({ openPhone, product }) => {
  const { organiser, player, url, say } = await setUpChat(product);
  const [host, guest] = await Promise.all([openPhone(organiser), openPhone(player)]);
  await Promise.all([openChat(host), openChat(guest)]);
  await expect(guest.heading('No messages yet')).toBeVisible();

  await send(host, '  Bring <b>bibs</b> ⚽ ');
  await expect(host.field('Message')).toHaveValue('');
  await expect(guest.text('Bring <b>bibs</b> ⚽')).toBeVisible();
  // The browser is in Los Angeles and the centre in Paris.
  const [{ createdAt, localDate }] = (await player.get(`${url}/messages`)).items;
  const time = new Date(createdAt).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Paris',
    timeStyle: 'short',
  });
  await expect(guest.button(`${organiser.displayName}: Bring <b>bibs</b> ⚽, ${time}`)).toBeVisible();
  await expect(guest.heading(formatDate(localDate))).toBeVisible();
  await send(guest, 'Will do');
  await expect(host.text('Will do')).toBeVisible();
  await expect.poll(guest.storage).toContain('bibs');

  await organiser.delete(`${url}/players/${player.id}`);
  await expect(guest.heading('No access')).toBeVisible();
  await expect(guest.field('Message')).toHaveCount(0);
  await say(organiser, 'Just us now');
  await expect(host.text('Just us now')).toBeVisible();
  await expect.poll(guest.storage).not.toMatch(/bibs|Will do|Just us now/);
  await guest.page.reload();
  await expect(guest.heading('No access')).toBeVisible();
});

test('leaving a match forgets its stored messages', async ({ openPhone, product }) => {
  const { organiser, player, url, say } = await setUpChat(product);
  await say(organiser, 'The door code is 4821');
  const app = await openPhone(player);
  await openChat(app);
  await expect.poll(app.storage).toContain('door code');
  await app.tap('Back');
  await player.post(`${url}/leave`);
  await expect(app.button(/^Chat/)).toHaveCount(0);
  await expect.poll(app.storage).not.toContain('door code');
});

test('a cancelled match keeps its thread, and the draft in it', async ({ openPhone, product }) => {
  const { organiser, player, url, say } = await setUpChat(product);
  const app = await openPhone(player);
  await openChat(app);
  await app.field('Message').fill('Half a thought');
  await app.tap('Back');
  await app.tap('Back');
  await expect(app.button(/18:00.*Joined/)).toBeVisible();
  await organiser.post(`${url}/cancel`);
  await expect(app.button(/18:00.*Joined/)).toHaveCount(0);
  await say(organiser, 'Sorry, all');
  await app.tap(/^1 new message/);
  await expect(app.field('Message')).toHaveValue('Half a thought');
});

test('whoever was removed while away loses the thread, even once the match is over', async ({
  openPhone,
  product,
}) => {
  const { organiser, player, url, say } = await setUpChat(product);
  await say(organiser, 'The door code is 4821');
  const app = await openPhone(player);
  const closesAt = new Date(Date.now() + 86_400_000);
  await rewriteReplies(app, '**/api/matches/*/chat', (body) =>
    JSON.stringify({ ...JSON.parse(body), closesAt }),
  );
  await openChat(app);
  await expect.poll(app.storage).toContain('door code');
  await app.page.goto('about:blank');
  await organiser.delete(`${url}/players/${player.id}`);
  await app.page.goto('/');
  await expect.poll(app.storage).not.toContain('door code');
});

test('a message that failed is kept, and sending it again never doubles it', async ({
  openPhone,
  product,
}) => {
  const { player, texts } = await setUpChat(product);
  const app = await openPhone(player);
  await openChat(app);
  await expect(app.heading('No messages yet')).toBeVisible();
  const network = await lossyNetwork(app.page);

  // With no way to read the thread, the app cannot see that the message arrived.
  let isBlind = true;
  await app.page.route('**/messages', (route, request) =>
    isBlind && request.method() === 'GET' ? route.abort() : route.fallback(),
  );
  network.loseNext('reply');
  await send(app, 'On my way');
  await app.tap('Send again');
  await expect(app.text(/^Sent$/)).toBeVisible();
  isBlind = false;
  await expect(app.role('group', /^You: On my way,/)).toBeVisible({ timeout: 20_000 });
  await expect(app.text('On my way')).toHaveCount(1);
  expect(network.writes.filter((request) => request.url().endsWith('/messages'))).toHaveLength(2);
  expect(await texts()).toEqual(['On my way']);

  await app.page.route('**/messages', (route, request) =>
    isBlind && request.method() === 'POST' ? route.abort() : route.fallback(),
  );
  isBlind = true;
  await send(app, 'Running late');
  await expect(app.text('May not have been sent')).toBeVisible();
  await app.field('Message').fill('Half a thought');
  await expect.poll(app.storage).toMatch(/Half a thought.*Running late/);
  await app.page.reload();
  await expect(app.field('Message')).toHaveValue('Half a thought');
  isBlind = false;
  await app.tap('Send again');
  await expect(app.role('group', /^You: Running late,/)).toBeVisible();
  expect(await texts()).toEqual(['Running late', 'On my way']);
});

test('a refused message is not sent, unless an earlier try had no answer', async ({ openPhone, product }) => {
  const { player, say } = await setUpChat(product);
  const app = await openPhone(player);
  await openChat(app);
  await app.page.route('**/messages', (route, request) =>
    request.method() === 'POST' ? route.abort() : route.fallback(),
  );
  await send(app, 'Unanswered');
  await expect(app.text('May not have been sent')).toBeVisible();
  await app.page.unroute('**/messages');

  await times(MESSAGES_PER_MINUTE, () => say(player, 'Hurry up'));
  const refusal = app.page.waitForResponse((response) => response.status() === 429);
  await app.tap('Send again');
  await refusal;
  await send(app, 'One too many');
  await expect(app.text(/^Not sent$/)).toHaveCount(1);
  await expect(app.text('May not have been sent')).toHaveCount(1);
});

test('trying a broken screen again keeps a draft', async ({ openPhone, product }) => {
  const { player } = await setUpChat(product);
  const app = await openPhone(player);
  await openChat(app);
  await app.field('Message').fill('Half a thought');
  await app.tap('Back');
  await app.tap('Back');

  const broken = { id: '1', type: 'booking_cancelled', payload: null, createdAt: new Date(), readAt: null };
  await rewriteReplies(app, '**/api/notifications', () =>
    JSON.stringify({ items: [broken], nextCursor: null }),
  );
  await app.tap(/^Notifications/);
  await expect(app.heading('This could not be shown')).toBeVisible();
  await app.page.unroute('**/api/notifications');
  await app.tap('Try again');
  await app.tap('Back');
  await openChat(app);
  await expect(app.field('Message')).toHaveValue('Half a thought');
});

test('quick messages keep their order, and one over the limit is counted', async ({ openPhone, product }) => {
  const { player, texts } = await setUpChat(product);
  const app = await openPhone(player, { hasTouch: false, isMobile: false });
  await openChat(app);
  const release = await holdRequests(app, '**/messages');
  await app.field('Message').pressSequentially('one\ntwo\n \nthree');
  await app.field('Message').press('Shift+Enter');
  await app.field('Message').pressSequentially('four\n');
  await expect(app.text('Sending')).toHaveCount(3);
  release();
  await expect.poll(texts).toEqual(['three\nfour', 'two', 'one']);

  await app.field('Message').fill('😀'.repeat(1001));
  await expect(app.text('1001 / 1000')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
  await send(app, '😀'.repeat(1000));
  await expect.poll(async () => (await texts())[0]).toBe('😀'.repeat(1000));
});

test('offline it shows what is stored, with the input disabled', async ({ openPhone, product }) => {
  const { organiser, player, say } = await setUpChat(product);
  await say(organiser, 'Meet at the gate');
  const app = await openPhone(player);
  await openChat(app);
  await expect.poll(app.storage).toContain('Meet at the gate');

  await app.page.route('**/api/**', (route) => route.abort());
  const socket = await tapSocket(app.page);
  await socket.cut();
  await app.page.reload();
  await expect(app.text(/You are offline/)).toBeVisible();
  await expect(app.text('Meet at the gate')).toBeVisible();
  await expect(app.field('Message')).not.toBeEditable();

  await say(organiser, 'By the bikes');
  socket.mend();
  await app.page.unroute('**/api/**');
  await expect(app.text('By the bikes')).toBeVisible();
  await expect(app.field('Message')).toBeEditable();
});

test('older pages load on scrolling, and a new message reads only the newest', async ({
  openPhone,
  product,
}) => {
  test.setTimeout(180_000);
  const { organiser, player, url, say } = await setUpChat(product);
  const others = await times(8, () => product.signIn());
  for (const other of others) await other.post(`${url}/join`, { guestCount: 0 });
  for (let number = 0; number < 144; number++) await say(others[number % 8], `Message ${number}.`);
  const app = await openPhone();
  const socket = await tapSocket(app.page);
  await app.page.goto('/');
  await app.signIn(player.email);
  const olderReads = [];
  app.page.on(
    'request',
    (request) => request.url().includes('/messages?cursor') && olderReads.push(request.url()),
  );
  await openChat(app);
  await expect(app.text('Message 143.')).toBeInViewport();
  await socket.settled();
  expect(olderReads).toEqual([]);

  await app.role('region', 'Messages').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -1500);
    await expect(app.text('Message 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await socket.settled();
  olderReads.length = 0;
  await say(organiser, 'Anyone there?');
  await expect(app.button('New messages')).toBeVisible();
  await socket.settled();
  expect(olderReads).toEqual([]);
  await expect(app.text('Message 0.')).toBeInViewport();

  await player.put(`/me/blocked/${others[0].id}`);
  await expect(app.text('Message 0.')).toHaveCount(0);
  await expect(app.text('Message 1.')).toBeVisible();
  await app.tap('New messages');
  await expect(app.text('Anyone there?')).toBeInViewport();

  // More than a page of new messages leaves no gap above them.
  for (let number = 0; number < 40; number++) await say(others[1 + (number % 7)], `Later ${number}.`);
  await expect(app.text('Later 39.')).toBeInViewport();
  await app.role('region', 'Messages').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -500);
    await expect(app.text('Anyone there?')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(app.text('Later 0.')).toHaveCount(1);
});

test('Home and the match mark unread messages until they are read', async ({ openPhone, product }) => {
  const { organiser, player, say } = await setUpChat(product);
  const app = await openPhone(player);
  await say(organiser, 'Who has a ball?');
  await say(organiser, 'Anyone?');
  await app.tap(/18:00.*2 new messages/);
  await app.tap('Chat, 2 new messages');
  await say(organiser, 'Found one');
  await expect(app.text('Found one')).toBeVisible();
  await expect.poll(async () => (await player.get('/me/chats')).items).toEqual([]);
  await app.tap('Back');
  await expect(app.button('Chat')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/18:00/)).not.toContainText('new message');

  await say(organiser, 'It is flat');
  await expect(app.button(/18:00/)).toContainText('1 new message');
  await app.tap(/^Notifications/);
  await app
    .button(/wrote in the match chat/)
    .first()
    .click();
  await expect(app.heading('Chat')).toBeVisible();
  await expect(app.text('It is flat')).toBeVisible();
});

test('a message is reported with its text', async ({ openPhone, product }) => {
  const { organiser, player, say } = await setUpChat(product);
  await say(organiser, 'Something unkind');
  const app = await openPhone(player);
  await openChat(app);
  await app.tap(/Something unkind/);
  await app.tap('Report message');
  await app.field('Reason').fill('Insulting');
  await app.tap('Send report');
  await expect(app.text('Your report was sent.')).toBeVisible();
  expect((await product.admin.get('/reports')).items).toContainEqual(
    expect.objectContaining({ userId: organiser.id, reason: 'Insulting', quote: 'Something unkind' }),
  );
});

test('Home leads to the unread thread of a match that it no longer lists', async ({ openPhone, product }) => {
  const { centre, organiser, player, say } = await setUpChat(product);
  await say(organiser, 'Good game');
  const app = await openPhone(player);
  await expect(app.button(/18:00/)).toBeVisible();
  await rewriteReplies(app, '**/api/me/matches', () => '{"items":[]}');
  await app.page.reload();
  await app.tap(new RegExp(`^1 new message ${centre.name}`));
  await expect(app.text('Good game')).toBeVisible();
});
