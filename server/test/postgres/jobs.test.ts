import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf } from '../support/client';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';

const { admin, addUser, addServer, google, rows, servers } = await startProduction();

test('kill -9 after a commit loses no job, whether it had started or was still waiting', async () => {
  const [doomed] = servers;
  // The signing keys are fetched while Google still answers.
  await admin.get('/me');
  google.state.isSilent = true;
  // More than run at once.
  for (let leavers = 0; leavers < 12; leavers++)
    await clientOf(doomed.url, (await addUser()).token).delete('/me');
  const states = async () =>
    (await rows('select distinct state::text from pgboss.job order by 1')).map(({ state }) => state);
  assert.deepEqual(await states(), ['active', 'created']);
  await doomed.stop('SIGKILL');

  google.state.isSilent = false;
  // As if the time that a run is given had passed.
  await rows('update pgboss.job set started_on = started_on - expire_in');
  await addServer();
  await waitFor(async () => (await states()).length === 0);
  assert.deepEqual(await rows('select count(completed_at)::int as done from deletion_requests'), [
    { done: 12 },
  ]);
});
