import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { CLOSED_UNAUTHENTICATED } from '../../../src/types/protocol/live';
import { addCentre, clientOf, PARIS, tally, times, unique } from '../support/client';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';
import { listenAs, openSocket } from '../support/socket';

const { admin, addUser, google, rows, servers, databaseUrl } = await startProduction({ processes: 2 });
const [here, there] = servers.map(({ url }) => url);

test('a hint crosses to another process, also after its listening connection was lost', async () => {
  const [centre, player] = await Promise.all([addCentre(admin), addUser()]);
  const book = async (time) => clientOf(here, player.token).post('/bookings', await centre.slot(time));
  const before = await listenAs(there, admin);
  await book('10:00');
  await before.hears(`desk ${centre.id}`);

  await rows(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and (query like 'listen %' or query = 'select')`);
  assert.equal(await before.closed, 1013, 'a socket that may miss a hint is closed');
  const again = await waitFor(async () => {
    const socket = await openSocket(there, admin.token);
    await Promise.race([
      socket.closed,
      waitFor(() => socket.messages.length > 0, 3000).catch(() => undefined),
    ]);
    return socket.messages.length > 0 && socket;
  });
  await book('11:00');
  await again.hears(`desk ${centre.id}`);
});

test('a socket is closed when its token expires', async () => {
  const { id } = await addUser();
  const socket = await listenAs(here, {
    token: google.idToken(id, { exp: Math.floor(Date.now() / 1000) + 4 }),
  });
  assert.equal(await socket.closed, CLOSED_UNAUTHENTICATED);
});

test('repeats of one key through two processes make one centre', async () => {
  const [headers, name] = [{ 'idempotency-key': unique() }, `Once ${unique()}`];
  const replies = await times(12, (n) =>
    clientOf(n % 2 ? here : there, admin.token, headers).post('/centres', { ...PARIS, name }),
  );
  assert.deepEqual(await rows('select id from centres where name = $1', [name]), [{ id: replies[0].id }]);
  assert.deepEqual(replies, Array(12).fill(replies[0]));
});

test('a stuck lock fails only the requests that need it, and none of them commits later', async () => {
  const centre = await addCentre(admin);
  const [stuckSlot, freeSlot] = [await centre.slot('18:00', 3, 0), await centre.slot('18:00', 3, 1)];
  const players = (await times(40, () => addUser())).map(({ token }) => clientOf(here, token));
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  await holder.query(`begin; select from pitches where id = '${stuckSlot.pitchId}' for update`);

  let answered = 0;
  const stuck = players.map((player) =>
    player.outcome('POST', '/bookings', stuckSlot).finally(() => answered++),
  );
  await waitFor(async () => (await rows(`select from pg_locks where not granted`)).length > 0);
  const others = [
    await clientOf(here).outcome('GET', '/health'),
    await players[0].outcome('GET', `/centres/${centre.id}/schedule`),
    await players[1].outcome('POST', '/bookings', freeSlot),
  ];
  assert.deepEqual([others, answered], [['ok', 'ok', 'ok'], 0]);

  assert.deepEqual(tally(await Promise.all(stuck)), { '503 unavailable': 40 });
  await holder.end();
  assert.equal(await admin.outcome('POST', '/bookings', stuckSlot), 'ok');
});
