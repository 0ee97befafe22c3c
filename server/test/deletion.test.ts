import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, clientOf, exchangeAtEmulator, newEmail, times } from './support/client';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, emulator } = world;

const authIdOf = async ({ id }) =>
  (await world.rows(`select auth_id from users where id = '${id}'`))[0].auth_id;
const requestOf = async ({ id }) =>
  (
    await world.rows(
      `select auth_id, completed_at is not null as done from deletion_requests where user_id = '${id}'`,
    )
  )[0];

test('deletion cancels the future, anonymises the past and leaves no name or email', async () => {
  const [centre, leaver, [friend, host]] = await Promise.all([
    world.addCentre(),
    signIn({ email: newEmail(), displayName: 'Unmistakable Name' }),
    times(2, () => signIn()),
  ]);
  const refused = await leaver.post('/bookings', await centre.slot('10:00', 5));
  const reason = `Unmistakable Name asked, from ${leaver.email}`;
  await admin.post(`/bookings/${refused.id}/cancel`, { reason });
  await admin.post(`/pitches/${centre.pitchId}/blocks`, {
    startAt: refused.startAt,
    endAt: refused.endAt,
    reason,
  });
  const past = await addMatch(leaver, await centre.slot('11:00', 0));
  const tonight = await addMatch(leaver, await centre.slot('20:00', 0));
  const hosted = await addMatch(host, await centre.slot('18:00', 4));
  for (const { id } of [past, tonight]) await friend.post(`/matches/${id}/join`, { guestCount: 0 });
  await leaver.post(`/matches/${hosted.id}/join`, { guestCount: 2 });
  await admin.post(`/centres/${centre.id}/staff`, { email: leaver.email });
  await world.nobody.post('/auth/code', { email: leaver.email });
  const authId = await authIdOf(leaver);

  world.setNow(past.endAt);
  assert.equal((await leaver.call('DELETE', '/me')).status, 204);

  assert.equal(await leaver.outcome('GET', '/me'), '401 unauthenticated');
  await world.jobsDone();
  assert.doesNotMatch(await world.dump(), new RegExp(`Unmistakable|${leaver.email}|${authId}`, 'i'));
  await assert.rejects(emulator.auth.getUser(authId), { code: 'auth/user-not-found' });
  assert.deepEqual(await requestOf(leaver), { auth_id: null, done: true });

  assert.equal((await friend.get(`/matches/${tonight.id}`)).status, 'cancelled');
  assert.deepEqual(
    (await friend.get('/notifications')).items.map(({ type }) => type),
    ['booking_cancelled'],
  );
  assert.equal((await host.get(`/matches/${hosted.id}`)).occupied, 1);
  assert.deepEqual(
    (await host.get('/notifications')).items.map(({ type, payload }) => [type, payload.playerName]),
    [
      ['player_left', 'Deleted player'],
      ['player_joined', 'Deleted player'],
    ],
  );
  assert.equal((await friend.get(`/matches/${past.id}`)).players[0].displayName, 'Deleted player');
  assert.deepEqual(
    (await admin.get(`/centres/${centre.id}/reservations`)).items.map(({ customer }) => [
      customer.userId,
      customer.name,
      customer.email,
    ]),
    [[leaver.id, 'Deleted player', null]],
  );
  assert.deepEqual((await admin.get(`/centres/${centre.id}/staff`)).items, []);
});

test('the address can start an empty account, which no old token reaches', async () => {
  const [centre, old] = await Promise.all([world.addCentre(), signIn()]);
  await old.post('/bookings', await centre.slot());
  await old.delete('/me');
  const fresh = await signIn({ email: old.email });
  assert.notEqual(fresh.id, old.id);
  assert.deepEqual((await fresh.get('/me/bookings')).items, []);
  const revived = clientOf(world.url, (await exchangeAtEmulator(world.url, old.customToken)).idToken);
  assert.deepEqual(
    [await old.outcome('GET', '/me'), await revived.outcome('GET', '/me')],
    ['401 unauthenticated', '401 unauthenticated'],
  );
});

test('removal at Firebase is retried until it succeeds', async (t) => {
  const leaver = await signIn();
  const authId = await authIdOf(leaver);
  t.mock.method(emulator.auth, 'deleteUser', () => Promise.reject(new Error('down')), { times: 2 });
  await leaver.delete('/me');
  assert.equal(await leaver.outcome('GET', '/me'), '401 unauthenticated');
  assert.deepEqual(await requestOf(leaver), { auth_id: authId, done: false });
  await world.jobsDone();
  assert.deepEqual(await requestOf(leaver), { auth_id: null, done: true });
  await assert.rejects(emulator.auth.getUser(authId), { code: 'auth/user-not-found' });
});
