import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCentre, clientOf, tally, times } from '../support/client';
import { startCluster } from '../support/postgres-cluster';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';

const cluster = await startCluster();
process.once('exit', cluster.remove);
const { admin, addUser, servers } = await startProduction({ processes: 2, postgresUrl: cluster.url });

test('while the database is down the API answers 503, and it recovers by itself', async () => {
  const [slot, player] = await Promise.all([(await addCentre(admin)).slot(), addUser()]);
  const booking = await player.post('/bookings', slot);
  const health = () => Promise.all(servers.map(({ url }) => clientOf(url).outcome('GET', '/health')));

  // Transactions are under way as it goes down.
  const underWay = times(200, () => player.outcome('POST', '/bookings', slot));
  await player.get('/me');
  cluster.stop();
  assert.deepEqual(
    (await underWay).filter((outcome) => outcome !== 'ok' && outcome !== '503 unavailable'),
    [],
  );
  assert.deepEqual(tally([...(await health()), await player.outcome('POST', '/bookings', slot)]), {
    '503 unavailable': 3,
  });

  cluster.start();
  await waitFor(async () => (await health()).every((outcome) => outcome === 'ok'));
  assert.deepEqual(await times(20, () => player.post('/bookings', slot)), Array(20).fill(booking));
});
