import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, befriend, clientOf, exchangeAtEmulator, newEmail, tally, times } from './support/client';
import { aPhoto } from './support/photos';
import { listenAs } from './support/socket';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, addCentre, nobody } = world;

test('a block parts two players both ways, tells nobody, and can be undone', async () => {
  const [centre, [a, b]] = await Promise.all([addCentre(), times(2, () => signIn())]);
  const matches = [
    await addMatch(a, await centre.slot('10:00')),
    await addMatch(b, await centre.slot('11:00')),
  ];
  await befriend(a, b);
  const toldBefore = await b.get('/notifications');
  await times(2, () => a.put(`/me/blocked/${b.id}`));

  for (const [user, other, own, theirs] of [
    [a, b, ...matches],
    [b, a, ...matches.toReversed()],
  ]) {
    assert.deepEqual(
      [
        await user.outcome('GET', `/users/${other.id}`),
        await user.outcome('POST', '/friendships', { userId: other.id }),
        await user.outcome('POST', `/matches/${own.id}/invites`, { userId: other.id }),
        await user.outcome('GET', `/matches/${theirs.id}`),
        await user.outcome('GET', `/match-links/${theirs.shareCode}`),
        await user.outcome('POST', `/matches/${theirs.id}/join`, { shareCode: theirs.shareCode }),
      ],
      ['404 not_found', '404 not_found', '403 not_friends', ...Array(3).fill('403 not_member')],
    );
    assert.deepEqual(
      (await user.get(`/matches?centreId=${centre.id}`)).items.map(({ id }) => id),
      [own.id],
    );
    assert.deepEqual((await user.get('/friendships')).items, []);
  }
  const blockedBy = async (user) => (await user.get('/me/blocked')).items.map(({ id }) => id);
  assert.deepEqual(
    [await blockedBy(a), await blockedBy(b), await b.get('/notifications')],
    [[b.id], [], toldBefore],
  );

  await b.delete(`/me/blocked/${a.id}`);
  assert.equal(await b.outcome('GET', `/users/${a.id}`), '404 not_found');
  await a.delete(`/me/blocked/${b.id}`);
  assert.equal((await b.get(`/users/${a.id}`)).friendship, 'none');
});

const reportsAbout = async ({ id }) =>
  (await admin.get('/reports')).items.filter(({ userId }) => userId === id);

test('a report reaches the admins once, and is dismissed', async () => {
  const [reporter, rude] = await times(2, () => signIn());
  const { photoUrl } = await rude.put('/me/photo', aPhoto);
  await times(2, () => reporter.post('/reports', { userId: rude.id, reason: ' Rude  photo' }));
  const open = await reportsAbout(rude);
  assert.deepEqual(
    open.map(({ reason, reporterName, account }) => [reason, reporterName, account.email, account.photoUrl]),
    [['Rude photo', reporter.displayName, rude.email, photoUrl]],
  );
  await admin.post(`/reports/${open[0].id}/dismiss`);
  assert.deepEqual(await reportsAbout(rude), []);
});

test('a user sends 20 reports a day', async () => {
  const [reporter, other] = await times(2, () => signIn());
  const outcomes = await times(22, (n) =>
    reporter.outcome('POST', '/reports', { userId: other.id, reason: `Reason ${n}` }),
  );
  assert.deepEqual(tally(outcomes), { ok: 20, '429 rate_limited': 2 });
  await reporter.delete('/me');
  assert.deepEqual(await reportsAbout(other), []);
});

async function newAccount(email) {
  await nobody.post('/auth/code', { email });
  const { customToken } = await nobody.post('/auth/verify', { email, code: world.mailbox.codeFor(email) });
  return clientOf(world.url, (await exchangeAtEmulator(world.url, customToken)).idToken);
}

test('a suspension cancels the future, refuses with its reason, survives remaking the account, and can be lifted', async () => {
  const email = newEmail();
  const [centre, rude, twin, host] = await Promise.all([
    addCentre(),
    signIn({ email }),
    signIn({ email: email.replace('@', '+old@') }),
    signIn(),
  ]);
  const [own, hosted] = [
    await addMatch(rude, await centre.slot('20:00', 0)),
    await addMatch(host, await centre.slot()),
  ];
  await host.post(`/matches/${own.id}/join`, {});
  await rude.post(`/matches/${hosted.id}/join`, { guestCount: 2 });
  await host.post('/reports', { userId: rude.id, reason: 'Rude' });
  const socket = await listenAs(world.url, rude);

  const { userId } = await admin.get(`/accounts?email=${email.toUpperCase()}`);
  await admin.post(`/users/${userId}/suspend`, { reason: 'Unmistakable threats' });
  assert.deepEqual(
    [
      (await host.get(`/matches/${own.id}`)).status,
      (await host.get(`/matches/${hosted.id}`)).occupied,
      await reportsAbout(rude),
      await socket.closed,
    ],
    ['cancelled', 1, [], 4401],
  );
  assert.equal((await host.get(`/matches/${own.id}`)).cancelledBy, 'centre');
  await host.post(`/matches/${own.id}/messages`, { text: 'What happened?' });
  assert.deepEqual(
    await world.rows(
      `select type from notifications where user_id = '${rude.id}' and type <> 'player_joined'`,
    ),
    [{ type: 'booking_cancelled' }],
  );
  const refusal = { code: 'suspended', message: 'Your account is suspended. Reason: Unmistakable threats' };
  const seenBy = async (user) => (await user.call('GET', '/me')).body;
  assert.deepEqual([await seenBy(rude), await seenBy(twin)], [refusal, refusal]);
  assert.equal(await rude.outcome('POST', '/bookings', await centre.slot('10:00')), '403 suspended');

  for (const user of [rude, twin]) await user.delete('/me');
  assert.doesNotMatch(await world.dump(), new RegExp(`Unmistakable|${email}`));
  const remade = [await newAccount(email), await newAccount(email.replace('@', '+new@'))];
  assert.deepEqual(await Promise.all(remade.map(seenBy)), [refusal, refusal]);

  const [{ id }] = (await admin.get('/suspensions')).items;
  assert.equal((await admin.get(`/accounts?email=${email}`)).suspensionId, id);
  await admin.delete(`/suspensions/${id}`);
  for (const user of [...remade, await newAccount(email.replace('@', '+newer@'))])
    assert.equal(await user.outcome('GET', '/me'), 'ok');
});

test('an admin cannot be suspended', async () => {
  assert.equal(
    await admin.outcome('POST', `/users/${admin.id}/suspend`, { reason: 'Slip' }),
    '403 forbidden',
  );
  assert.equal(await admin.outcome('GET', '/me'), 'ok');
});

test('deletion removes the photo, friendships, invites, own blocks and reports, and the profile opens from nowhere', async () => {
  const [centre, leaver, [friend, asker, blocked, blocker]] = await Promise.all([
    addCentre(),
    signIn({ displayName: 'Singular Name' }),
    times(4, () => signIn()),
  ]);
  const { photoUrl, pushId } = await leaver.put('/me/photo', aPhoto);
  await befriend(leaver, friend);
  await asker.post('/friendships', { userId: leaver.id });
  for (const [from, to, time] of [
    [leaver, friend, '10:00'],
    [friend, leaver, '11:00'],
  ])
    await from.post(`/matches/${(await addMatch(from, await centre.slot(time))).id}/invites`, {
      userId: to.id,
    });
  await leaver.put(`/me/blocked/${blocked.id}`);
  await blocker.put(`/me/blocked/${leaver.id}`);
  await leaver.post('/reports', { userId: blocked.id, reason: 'Rude to me, Singular Name' });

  await leaver.delete('/me');
  await world.jobsDone();
  assert.doesNotMatch(
    await world.dump(),
    new RegExp(`Singular|${leaver.email}|${pushId}|${/(\w+)\.jpg/.exec(photoUrl)[1]}`),
  );
  for (const table of ['friendships', 'invites', 'reports'])
    assert.deepEqual(
      await world.rows(`select from ${table} t where t::text like '%${leaver.id}%'`),
      [],
      table,
    );
  assert.deepEqual(
    await world.rows(`select user_id from blocked_players t where t::text like '%${leaver.id}%'`),
    [{ user_id: blocker.id }],
  );
  assert.equal(await friend.outcome('GET', `/users/${leaver.id}`), '404 not_found');
  assert.equal(await friend.outcome('POST', '/friendships', { userId: leaver.id }), '404 not_found');
});
