import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERASED_MESSAGE, MESSAGES_PER_MINUTE } from '../../src/types/rules/limits';
import { DAY_MS, MINUTE_MS } from '../time';
import { chatNotificationsOf, later, setThread, unreadCountsOf } from './support/chat';
import { addMatch, tally, times } from './support/client';
import { listenAs } from './support/socket';
import { START, startWorld } from './support/world';

const world = await startWorld();

test('members hear of a message at once, and whoever was removed or has left gets nothing more', async () => {
  const { match, path, organiser, ann, ben, outsider, say, textsFor } = await setThread(world);
  await say(organiser, 'Before');
  await organiser.delete(`${path}/players/${ben.id}`);
  const sockets = await Promise.all([ann, ben, outsider].map((player) => listenAs(world.url, player)));
  await say(organiser, 'After');
  await sockets[0].hears(`chat ${match.id}`);
  assert.deepEqual(await textsFor(ann), ['After', 'Before']);

  // Hints keep their order, so one about the chat would have come before this one.
  await organiser.patch(path, { level: 'advanced' });
  for (const socket of sockets.slice(1)) {
    await socket.hears(`match ${match.id}`);
    assert.ok(!socket.heard.includes(`chat ${match.id}`));
  }
  for (const socket of sockets) socket.close();

  await ann.post(`${path}/leave`);
  for (const player of [ann, ben, outsider]) {
    assert.equal(await player.outcome('GET', `${path}/chat`), '403 not_member');
    assert.equal(await player.outcome('GET', `${path}/messages`), '403 not_member');
    assert.equal(await player.outcome('POST', `${path}/messages`, { text: 'Hi' }), '403 not_member');
    assert.deepEqual([await unreadCountsOf(player), await chatNotificationsOf(player)], [[], []]);
  }
  assert.equal(await ann.outcome('GET', '/matches/none/messages'), '404 not_found');
});

test('a message keeps its text as typed, on the centre’s clock, and only its sender sees its clientId', async () => {
  const { path, ann, ben, say } = await setThread(world);
  world.setNow('2027-01-11T23:30:45.678Z');
  const sent = await say(ann, ' <b>Zoë</b>\r\n李明 ', 'first');
  const { clientId, ...shown } = sent;
  assert.deepEqual(sent, {
    id: sent.id,
    userId: ann.id,
    displayName: ann.displayName,
    photoUrl: null,
    text: '<b>Zoë</b>\n李明',
    createdAt: '2027-01-11T23:30:45.678Z',
    localDate: '2027-01-12',
    localTime: '00:30',
    clientId: 'first',
  });
  assert.deepEqual((await ann.get(`${path}/messages`)).items, [{ ...shown, clientId }]);
  assert.deepEqual((await ben.get(`${path}/messages`)).items, [shown]);

  const outcomes = ['⚽'.repeat(1000), '😀'.repeat(1000), 'x'.repeat(1001), ' \n'].map((text) =>
    ann.outcome('POST', `${path}/messages`, { text }),
  );
  assert.deepEqual(await Promise.all(outcomes), ['ok', 'ok', '400 invalid_input', '400 invalid_input']);
});

test('a new member sees the history page by page, and is notified only of what follows', async () => {
  const { path, organiser, ann, ben, outsider, say } = await setThread(world);
  const texts = Array.from({ length: 65 }, (_, index) => `Message ${index}`);
  for (const [index, text] of texts.entries()) await say([organiser, ann, ben][index % 3], text);
  await outsider.post(`${path}/join`, {});
  assert.deepEqual(await unreadCountsOf(outsider), []);

  const pages = [await outsider.get(`${path}/messages`)];
  await say(ann, 'Welcome');
  while (pages.at(-1).nextCursor)
    pages.push(await outsider.get(`${path}/messages?cursor=${pages.at(-1).nextCursor}`));
  assert.equal(pages.length, 3);
  assert.deepEqual(
    pages.flatMap(({ items }) => items.map(({ text }) => text)),
    texts.toReversed(),
  );
  assert.deepEqual(await unreadCountsOf(outsider), [1]);
  assert.deepEqual(await chatNotificationsOf(outsider), [ann.displayName]);
});

test('a player who leaves with unread messages and returns is notified afresh', async () => {
  const { path, organiser, ann, ben, say } = await setThread(world);
  await say(organiser, 'Never read');
  await ben.post(`${path}/leave`);
  world.setNow(later(START, MINUTE_MS));
  await ben.post(`${path}/join`, {});
  assert.deepEqual(await unreadCountsOf(ben), []);
  await say(ann, 'Welcome back');
  assert.deepEqual([await unreadCountsOf(ben), await chatNotificationsOf(ben)], [[1], [ann.displayName]]);
});

test('a message that is sent again is stored once, and a clientId belongs to its sender', async () => {
  const { ann, ben, say, textsFor } = await setThread(world);
  const replies = await times(5, () => say(ann, 'Once', 'same'));
  assert.deepEqual(replies, Array(5).fill(replies[0]));
  await say(ben, 'Mine', 'same');
  assert.deepEqual(await textsFor(ann), ['Mine', 'Once']);
});

test('past the rate a message is refused for a minute, while a repeat still gets its reply', async () => {
  const { path, ann, ben, say } = await setThread(world);
  const first = await say(ann, 'First', 'first');
  const outcomes = await times(MESSAGES_PER_MINUTE + 2, () =>
    ann.outcome('POST', `${path}/messages`, { text: 'Again' }),
  );
  assert.deepEqual(tally(outcomes), { ok: MESSAGES_PER_MINUTE - 1, '429 rate_limited': 3 });
  assert.deepEqual(await say(ann, 'First', 'first'), first);
  await say(ben, 'Enough');
  world.setNow(later(START, MINUTE_MS));
  await say(ann, 'Sorry');
});

test('a thread takes messages until 7 days after its match, and can be read afterwards', async () => {
  const { centre, match, path, ann, ben, say, textsFor } = await setThread(world);
  const closesAt = later(match.endAt, 7 * DAY_MS);
  const thread = { provider: 'builtin', channelId: match.id, closesAt };
  world.setNow(later(closesAt, -1));
  assert.deepEqual(await ann.get(`${path}/chat`), { ...thread, isOpen: true });
  await say(ann, 'Good game');
  const { startAt, endAt, localDate, localStart, localEnd } = match;
  assert.deepEqual((await ben.get('/me/chats')).items, [
    {
      matchId: match.id,
      unreadCount: 1,
      centreName: centre.name,
      startAt,
      endAt,
      localDate,
      localStart,
      localEnd,
    },
  ]);

  assert.deepEqual(await ann.get('/me/chats'), {
    items: [],
    openMatchIds: [match.id],
    removedMessageIds: [],
  });

  world.setNow(closesAt);
  assert.deepEqual(await ann.get('/me/chats'), { items: [], openMatchIds: [], removedMessageIds: [] });
  assert.deepEqual(await ann.get(`${path}/chat`), { ...thread, isOpen: false });
  assert.equal(await ann.outcome('POST', `${path}/messages`, { text: 'Late' }), '422 match_closed');
  assert.deepEqual(await textsFor(ben), ['Good game']);
  assert.deepEqual(await unreadCountsOf(ben), []);
});

test('there is one notification a match until its thread has been read', async () => {
  const { centre, path, organiser, ann, ben, say } = await setThread(world);
  const other = await addMatch(organiser, await centre.slot('20:00'));
  await ben.post(`/matches/${other.id}/join`, {});
  await organiser.post(`/matches/${other.id}/messages`, { text: 'Elsewhere' });
  const seen = await say(ann, 'One');
  await say(organiser, 'Two');
  const state = async () => [await unreadCountsOf(ben), await chatNotificationsOf(ben)];
  const both = [ann.displayName, organiser.displayName];
  assert.deepEqual(await state(), [[2, 1], both]);
  assert.deepEqual(await unreadCountsOf(ann), [1]);

  await ben.post(`${path}/chat/read`, { upToId: seen.id });
  assert.deepEqual(await state(), [[1, 1], both]);
  await ben.post(`${path}/chat/read`);
  assert.deepEqual(await state(), [[1], [organiser.displayName]]);

  await say(ann, 'Three');
  await ben.post('/notifications/read');
  await say(organiser, 'Four');
  assert.deepEqual(await state(), [[2, 1], both]);
});

test('a block hides each one’s messages from the other, also from counts and notifications', async () => {
  const { organiser, ann, ben, say, textsFor } = await setThread(world);
  await say(ann, 'Before');
  await ben.put(`/me/blocked/${ann.id}`);
  await say(ann, 'After');
  await say(ben, 'Quiet now');
  assert.deepEqual([await textsFor(ann), await textsFor(ben)], [['After', 'Before'], ['Quiet now']]);
  assert.deepEqual(await Promise.all([ann, ben, organiser].map(unreadCountsOf)), [[], [], [3]]);
  assert.deepEqual(await Promise.all([ann, ben].map(chatNotificationsOf)), [[], []]);

  await say(organiser, 'Kick-off at six');
  assert.deepEqual(await unreadCountsOf(ben), [1]);
  assert.deepEqual(await chatNotificationsOf(ben), [organiser.displayName]);
});

test('a reported message reaches the admins with its text, from its own thread only', async () => {
  const [{ path, ann, ben, say }, elsewhere] = await times(2, () => setThread(world));
  const { id } = await say(ann, 'Something rude');
  await times(2, () => ben.post(`${path}/messages/${id}/report`, { reason: 'Abuse' }));
  assert.equal(
    await elsewhere.ben.outcome('POST', `${elsewhere.path}/messages/${id}/report`, { reason: 'Nosy' }),
    '404 not_found',
  );
  assert.deepEqual(
    (await world.admin.get('/reports')).items.map(({ userId, reason, quote }) => [userId, reason, quote]),
    [[ann.id, 'Abuse', 'Something rude']],
  );
});

test('a deleted player’s messages read "Deleted player", and no table keeps their words', async () => {
  const { match, path, ann, ben, say } = await setThread(world);
  await ann.patch('/me', { displayName: 'Unmistakable Name' });
  await say(ann, `I am Unmistakable, write to ${ann.email}`, 'unmistakable');
  world.setNow(match.endAt);
  const socket = await listenAs(world.url, ben);
  await ann.delete('/me');
  await socket.hears('chat');
  socket.close();

  const [{ displayName, text }] = (await ben.get(`${path}/messages`)).items;
  assert.deepEqual([displayName, text], ['Deleted player', ERASED_MESSAGE]);
  assert.deepEqual(await chatNotificationsOf(ben), ['Deleted player']);
  await say(ben, 'Anyone there?');
  assert.deepEqual(await world.rows(`select 1 from notifications where user_id = '${ann.id}'`), []);
  await world.jobsDone();
  assert.doesNotMatch(await world.dump(), new RegExp(`Unmistakable|${ann.email}`, 'i'));
});

test('after a block, the thread’s notification names the next player who wrote', async () => {
  const { organiser, ann, ben, say } = await setThread(world);
  for (const player of [ann, ben]) await say(player, 'Hello');
  await organiser.put(`/me/blocked/${ann.id}`);
  assert.deepEqual(await chatNotificationsOf(organiser), [ben.displayName]);
});

test('a photo that is removed after the match is hinted to the others in its thread', async () => {
  const { match, organiser, ann } = await setThread(world);
  world.setNow(later(match.endAt, 1000));
  const socket = await listenAs(world.url, organiser);
  await world.admin.delete(`/users/${ann.id}/photo`);
  assert.ok(await socket.hears(`chat ${match.id}`));
});
