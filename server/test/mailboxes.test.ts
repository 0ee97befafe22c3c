// A removal and a block hold for every address of a mailbox.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doChores } from '../background';
import { addMatch, befriend, times } from './support/client';
import { twinOf } from './support/mailboxes';
import { addSquad, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { signIn, addCentre, rows } = world;

const addTwin = (user) => signIn({ email: twinOf(user) });
const idsOf = ({ items }) => items.map(({ id }) => id);
const finds = async (user, { id, centreId }) =>
  idsOf(await user.get(`/matches?centreId=${centreId}`)).includes(id);
const join = (user, { id, shareCode }) => user.outcome('POST', `/matches/${id}/join`, { shareCode });

test('a removal holds for accounts made before and after it, and after a deletion', async () => {
  const { organiser, members, others, match, path } = await addSquad(world, [0, 0]);
  const rude = members[1];
  const earlier = await addTwin(rude);
  await befriend(organiser, earlier);
  await organiser.delete(`${path}/players/${rude.id}`);
  const later = await addTwin(rude);
  await rude.delete('/me');
  await world.jobsDone();
  assert.doesNotMatch(await world.dump(), new RegExp(rude.email));

  for (const user of [earlier, later, await signIn({ email: rude.email })])
    assert.deepEqual(
      [
        await join(user, match),
        await user.outcome('POST', `${path}/waitlist`, {}),
        await finds(user, match),
        (await user.get(path)).viewer,
      ],
      ['403 not_member', '403 not_member', false, 'removed'],
    );
  assert.equal(await organiser.outcome('POST', `${path}/invites`, { userId: earlier.id }), '403 forbidden');
  assert.deepEqual([await finds(others[0], match), await join(others[0], match)], [true, 'ok']);
});

test('the freed place does not go to a waiting address of the removed mailbox, and its invite ends', async () => {
  const { organiser, members, others, path, wait, playerIds } = await addSquad(world, [4, 3, 0]);
  const [waiter, invitee] = [await addTwin(members[2]), await addTwin(members[2])];
  await befriend(organiser, invitee);
  await organiser.post(`${path}/invites`, { userId: invitee.id });
  await wait(waiter);
  await wait(others[0]);
  await organiser.delete(`${path}/players/${members[2].id}`);
  assert.deepEqual(new Set(await playerIds()), new Set([organiser.id, members[1].id, others[0].id]));
  assert.deepEqual(
    [idsOf(await waiter.get('/me/waiting')), idsOf(await invitee.get('/me/invites'))],
    [[], []],
  );
});

test('a removal does not show who else in the match shares the mailbox, but they cannot come back', async () => {
  const { organiser, members, match, path, playerIds } = await addSquad(world, [0, 0]);
  const twin = await addTwin(members[1]);
  await join(twin, match);
  await organiser.delete(`${path}/players/${members[1].id}`);
  assert.deepEqual([await playerIds(), (await twin.get(path)).viewer], [[organiser.id, twin.id], 'player']);
  await twin.post(`${path}/leave`);
  assert.equal(await join(twin, match), '403 not_member');
});

test('a match forgets its removed mailboxes once it is over', async () => {
  const { organiser, members, match, path } = await addSquad(world, [0, 0]);
  await organiser.delete(`${path}/players/${members[1].id}`);
  async function keptAt(instant) {
    world.setNow(instant);
    await doChores(world.services, world.app.log);
    return (await rows(`select removed_mailboxes as kept from matches where id = '${match.id}'`))[0].kept
      .length;
  }
  assert.deepEqual([await keptAt(match.startAt), await keptAt(match.endAt)], [1, 0]);
});

/** What each can do to the other: see the profile, ask to be friends, find and join the match. */
async function reach(user, other, match) {
  return [
    await user.outcome('GET', `/users/${other.id}`),
    await user.outcome('POST', '/friendships', { userId: other.id }),
    await finds(user, match),
    await join(user, match),
  ];
}
const APART = ['404 not_found', '404 not_found', false, '403 not_member'];

test('a block holds between all accounts of both mailboxes, until it is lifted', async () => {
  const [centre, blocker, rude] = await Promise.all([addCentre(), signIn(), signIn()]);
  const earlier = [await addTwin(blocker), await addTwin(rude)];
  await blocker.put(`/me/blocked/${rude.id}`);
  const later = [await addTwin(blocker), await addTwin(rude)];
  const pairs = [[blocker, later[1]], [later[0], rude], earlier];
  const matches = await times(3, (n) =>
    times(2, async (side) => addMatch(pairs[n][side], await centre.slot(`1${n}:00`, 3, side))),
  );
  for (const [n, [one, other]] of pairs.entries()) {
    assert.deepEqual(await reach(one, other, matches[n][1]), APART);
    assert.deepEqual(await reach(other, one, matches[n][0]), APART);
  }
  assert.deepEqual(idsOf(await blocker.get('/me/blocked')), [rude.id]);
  assert.deepEqual(idsOf(await earlier[0].get('/me/blocked')), []);

  await blocker.delete(`/me/blocked/${rude.id}`);
  assert.deepEqual(await reach(later[1], blocker, matches[0][0]), ['ok', 'ok', true, 'ok']);
});

test('a block ends what the mailbox’s other accounts had with the blocker', async () => {
  const { organiser, members, others, path, wait } = await addSquad(world, [4, 3]);
  const [rude] = others;
  const [member, waiter, friend] = [await addTwin(rude), await addTwin(rude), await addTwin(rude)];
  await member.post(`${path}/join`, {});
  await member.post(`${path}/messages`, { text: 'Rude words' });
  await wait(waiter);
  await waiter.post('/friendships', { userId: organiser.id });
  await befriend(organiser, friend);
  await befriend(members[1], friend);
  await members[1].post(`${path}/invites`, { userId: friend.id });

  await organiser.put(`/me/blocked/${rude.id}`);
  const { waitingCount, players } = await organiser.get(path);
  assert.deepEqual([waitingCount, players.length], [0, 3]);
  assert.deepEqual(
    [
      idsOf(await organiser.get('/friendships')),
      idsOf(await organiser.get(`${path}/messages`)),
      idsOf(await friend.get('/me/invites')),
      await noticesOf(organiser, 'friend_request'),
      await noticesOf(organiser, 'chat_message'),
    ],
    Array(5).fill([]),
  );
});

test('a block outlasts the blocked account as a hash, names no new account, and can still be lifted', async () => {
  const [centre, blocker, rude] = await Promise.all([addCentre(), signIn(), signIn()]);
  const match = await addMatch(blocker, await centre.slot());
  await blocker.put(`/me/blocked/${rude.id}`);
  await rude.delete('/me');
  await world.jobsDone();
  assert.doesNotMatch(await world.dump(), new RegExp(rude.email));

  const remade = await signIn({ email: rude.email });
  assert.deepEqual(await reach(remade, blocker, match), APART);
  assert.deepEqual(
    (await blocker.get('/me/blocked')).items.map(({ id, displayName }) => [id, displayName]),
    [[rude.id, 'Deleted player']],
  );
  await blocker.delete(`/me/blocked/${rude.id}`);
  assert.equal(await join(remade, match), 'ok');
});

test('two blocks of one mailbox are lifted one by one, and go with the account that made them', async () => {
  const [blocker, rude] = await times(2, () => signIn());
  const [twin, blockersTwin] = [await addTwin(rude), await addTwin(blocker)];
  for (const { id } of [rude, twin]) await blocker.put(`/me/blocked/${id}`);
  await blocker.delete(`/me/blocked/${rude.id}`);
  const look = () => rude.outcome('GET', `/users/${blockersTwin.id}`);
  assert.deepEqual([idsOf(await blocker.get('/me/blocked')), await look()], [[twin.id], '404 not_found']);
  await blocker.delete('/me');
  assert.equal(await look(), 'ok');
});

test('blocking another address of one’s own mailbox hides nothing of one’s own', async () => {
  const [centre, user] = await Promise.all([addCentre(), signIn()]);
  const twin = await addTwin(user);
  const match = await addMatch(user, await centre.slot());
  await user.put(`/me/blocked/${twin.id}`);
  assert.deepEqual(await reach(twin, user, match), APART);
  assert.deepEqual([await user.outcome('GET', `/users/${user.id}`), await finds(user, match)], ['ok', true]);
});
