import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, befriend, times } from './support/client';
import { START, startWorld } from './support/world';

const { signIn, addCentre, setNow, rows } = await startWorld();

const daysLater = (days) => setNow(Date.parse(START) + days * 86_400_000);
const ask = (one, other) => one.post('/friendships', { userId: other.id });
const standing = async (one, other) => (await one.get(`/users/${other.id}`)).friendship;
const news = async (user) => (await user.get('/notifications')).items.map(({ type }) => type);
const listOf = async (user) =>
  (await user.get('/friendships')).items.map(({ player, status }) => [player.id, status]);

test('a request is sent once and accepted, and either friend can end it', async () => {
  const [a, b] = await times(2, () => signIn());
  const [request, again] = [await ask(a, b), await ask(a, b)];
  assert.deepEqual(
    [again, request.requesterId, request.addresseeId, request.status],
    [request, a.id, b.id, 'pending'],
  );
  assert.deepEqual(
    [await standing(a, b), await standing(b, a), await standing(a, a), await news(b)],
    ['sent', 'received', 'self', ['friend_request']],
  );
  assert.equal(await a.outcome('POST', `/friendships/${request.id}/accept`), '403 forbidden');
  assert.equal(await a.outcome('POST', '/friendships', { userId: a.id }), '400 invalid_input');

  await times(2, () => b.post(`/friendships/${request.id}/accept`));
  assert.deepEqual(
    [await listOf(a), await listOf(b), await news(a)],
    [[[b.id, 'accepted']], [[a.id, 'accepted']], ['friend_accepted']],
  );
  await times(2, () => b.delete(`/friendships/${request.id}`));
  assert.deepEqual([await listOf(a), await standing(a, b)], [[], 'none']);
});

test('a withdrawn request takes its notification with it, and cannot be accepted', async () => {
  const [a, b] = await times(2, () => signIn());
  const { id } = await ask(a, b);
  await a.delete(`/friendships/${id}`);
  assert.deepEqual(
    [await news(b), await b.outcome('POST', `/friendships/${id}/accept`)],
    [[], '404 not_found'],
  );
});

test('after a decline the sender is not told, and cannot bother the other for 30 days', async () => {
  const [a, b] = await times(2, () => signIn());
  const request = await ask(a, b);
  const seenByA = await a.get('/friendships');
  await b.post(`/friendships/${request.id}/decline`);
  assert.deepEqual([await a.get('/friendships'), await ask(a, b), await news(a)], [seenByA, request, []]);

  daysLater(29);
  await a.delete(`/friendships/${request.id}`);
  assert.equal(await standing(a, b), 'none');
  await a.put(`/me/blocked/${b.id}`);
  await a.delete(`/me/blocked/${b.id}`);
  await ask(a, b);
  assert.deepEqual(
    [await standing(a, b), await standing(b, a), await listOf(b), await news(b)],
    ['sent', 'none', [], []],
  );

  daysLater(30);
  await ask(a, b);
  assert.deepEqual([await standing(b, a), await news(b)], ['received', ['friend_request']]);
});

test('whoever declined can ask the next day, and the other can accept', async () => {
  const [a, b] = await times(2, () => signIn());
  await b.post(`/friendships/${(await ask(a, b)).id}/decline`);
  await ask(a, b);
  daysLater(1);
  const { id, status } = await ask(b, a);
  assert.deepEqual([status, await standing(a, b)], ['pending', 'received']);
  assert.equal((await a.post(`/friendships/${id}/accept`)).status, 'accepted');
});

test('a user sends 50 requests a day', async () => {
  const [a, b] = await times(2, () => signIn());
  await rows(
    `insert into users (id, email, created_at) select 'many' || n, n || '@many.example.com', now() from generate_series(1, 50) n`,
  );
  for (let n = 1; n <= 50; n++) await ask(a, { id: `many${n}` });
  assert.match(
    (await a.call('POST', '/friendships', { userId: b.id })).body.message,
    /50 friend requests a day/,
  );
  daysLater(1);
  assert.equal(await a.outcome('POST', '/friendships', { userId: b.id }), 'ok');
});

test('a profile counts the matches joined, ended and not cancelled, and has no email', async () => {
  const [centre, [organiser, player, viewer]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  const [played, cancelled, left] = await times(3, async (n) =>
    addMatch(organiser, await centre.slot(`1${n}:00`, 2)),
  );
  await addMatch(player, await centre.slot('18:00', 9));
  for (const { id } of [played, cancelled, left]) await player.post(`/matches/${id}/join`, {});
  await player.post(`/matches/${left.id}/leave`);
  await organiser.post(`/matches/${cancelled.id}/cancel`);
  daysLater(3);
  assert.deepEqual(await viewer.get(`/users/${player.id}`), {
    id: player.id,
    displayName: player.displayName,
    level: 'intermediate',
    photoUrl: null,
    matchesPlayed: 1,
    friendship: 'none',
    friendshipId: null,
  });
});

test('teammates are the people of recent matches who are not yet friends, asked or blocked', async () => {
  const [centre, [me, ...others]] = await Promise.all([addCentre(), times(6, () => signIn())]);
  const [stranger, friend, asked, blocker, leaver] = others;
  const { id } = await addMatch(me, await centre.slot());
  for (const other of others) await other.post(`/matches/${id}/join`, {});
  await Promise.all([
    befriend(me, friend),
    ask(me, asked),
    blocker.put(`/me/blocked/${me.id}`),
    leaver.post(`/matches/${id}/leave`),
  ]);
  const teammates = async () => (await me.get('/me/teammates')).items.map((player) => player.id);
  daysLater(10);
  assert.deepEqual(await teammates(), [stranger.id]);
  daysLater(70);
  assert.deepEqual(await teammates(), []);
});
