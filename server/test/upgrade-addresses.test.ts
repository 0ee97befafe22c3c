// The rows of release 0.2, and accounts as 0.1 stored them: under each address as it was typed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInAt, tally, times } from './support/client';
import { RELEASE_0_2 } from './support/releases';
import { startUpgraded } from './support/upgrade-cases';

const { tables } = RELEASE_0_2;
const spellings = (name) => ['ｂücher', 'xn--bcher-kva', 'bücher'].map((domain) => `${name}@${domain}.test`);
const blockerId = tables.blocked_players[0].user_id;
const removal = tables.match_players.find(({ status }) => status === 'removed');

const accounts = [
  ['ana', 'ana@xn--bcher-kva.test'],
  ...spellings('max').map((email, index) => [`max${index}`, email]),
  ...spellings('kïm').map((email, index) => [`kim${index}`, email]),
].map(([id, email]) => ({
  ...tables.users.find(({ id }) => id === blockerId),
  id,
  auth_id: id,
  email,
  staff_centre_id: null,
}));
const shunned = ['ana', 'kim0'];

const { world } = await startUpgraded({
  ...RELEASE_0_2,
  tables: {
    ...tables,
    users: [...tables.users, ...accounts],
    blocked_players: shunned.map((id) => ({ user_id: blockerId, blocked_id: id })),
    match_players: [...tables.match_players, ...shunned.map((id) => ({ ...removal, user_id: id }))],
  },
});
const signIn = (email) =>
  signInAt(world.url, () => world.mailbox.codeFor(world.mailbox.mails.at(-1).to[0]), { email });

test('an account that was stored under another spelling is reached by each', async () => {
  for (const email of spellings('ana')) assert.equal((await signIn(email)).id, 'ana');
});

test('where a mailbox has several accounts, each is still reached by its own spelling', async () => {
  for (const [index, email] of spellings('max').entries())
    assert.equal((await signIn(email)).id, `max${index}`);
});

test('a stored removal and a stored block hold for the mailbox in every spelling', async () => {
  const match = tables.matches.find(({ id }) => id === removal.match_id);
  const finds = async (user) =>
    (await user.get(`/matches?centreId=${match.centre_id}`)).items.some(({ id }) => id === match.id);
  assert.ok(await finds(await world.signIn()));
  for (const email of ['ana+2@bücher.test', 'kïm@xn--bcher-kva.test', 'kïm@bücher.test']) {
    const twin = await signIn(email);
    assert.deepEqual(
      [
        await twin.outcome('POST', `/matches/${match.id}/join`, {}),
        await finds(twin),
        await twin.outcome('GET', `/users/${blockerId}`),
      ],
      ['403 not_member', false, '404 not_found'],
      email,
    );
  }
});

test('the accounts of a mailbox share a limit and a suspension', async () => {
  const centre = await world.addCentre();
  const twins = [await signIn('max@bücher.test'), await signIn('max@ｂücher.test')];
  const outcomes = await times(6, async (n) =>
    twins[n % 2].outcome('POST', '/bookings', await centre.slot(`1${n}:00`)),
  );
  assert.deepEqual(tally(outcomes), { ok: 3, '422 booking_limit': 3 });
  await world.admin.post(`/users/${twins[0].id}/suspend`, { reason: 'Rude' });
  assert.equal(await twins[1].outcome('GET', '/me'), '403 suspended');
});

test('a deletion erases both spellings', async () => {
  await (await signIn('kïm@ｂücher.test')).delete('/me');
  assert.deepEqual(
    await world.rows(`select email, canonical_email, mailbox_hash from users where id = 'kim0'`),
    [{ email: null, canonical_email: null, mailbox_hash: null }],
  );
});
