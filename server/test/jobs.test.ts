import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openQueue } from '../jobs/queue';
import { startWorker } from '../jobs/worker';
import { runWrite } from '../writes/write';
import { times } from './support/client';
import { waitFor } from './support/process';
import { startWorld } from './support/world';

const world = await startWorld();

const runs = [];
const behaviours = {};
const jobNamed = (name) => ({
  name,
  async run(_services, { id }) {
    runs.push(id);
    await behaviours[id]?.();
  },
});
const [first, second] = [jobNamed('first'), jobNamed('second')];

// Two queues and workers on one database, as two processes have.
const processes = await times(2, async () => ({
  ...world.services,
  jobs: await openQueue(world.services.database, [first, second]),
}));
const stops = processes.map((services) => startWorker(services, world.app.log));
after(() => Promise.all(stops.map((stop) => stop())));

const enqueue = (job, id, through = 0) => runWrite(processes[through], async (w) => w.enqueue(job, { id }));
const runsOf = (id) => runs.filter((each) => each === id).length;

test('each job runs once, whichever process takes it, and none outlives a rollback', async () => {
  const undone = runWrite(processes[0], async (w) => {
    w.enqueue(first, { id: 'undone' });
    throw new Error('Undone');
  });
  await assert.rejects(undone, /Undone/);
  await times(60, (n) => enqueue(first, `job ${n}`, n % 2));
  await world.jobsDone();
  assert.deepEqual([runs.length, new Set(runs).size, runsOf('undone')], [60, 60, 0]);
});

test('a failing job is retried, and neither it nor hanging ones hold up another', async () => {
  let release;
  const hang = new Promise((resolve) => (release = resolve));
  behaviours.failing = () => runsOf('failing') < 3 && Promise.reject(new Error('down'));
  behaviours.hanging = () => hang;
  await times(20, () => enqueue(first, 'hanging'));
  for (const id of ['failing', 'healthy']) await enqueue(second, id);
  await waitFor(() => runsOf('healthy'));
  assert.ok(runsOf('failing') < 3);
  release();
  await world.jobsDone();
  assert.deepEqual(['failing', 'healthy', 'hanging'].map(runsOf), [3, 1, 20]);
});

test('a job with no queue fails its transaction', () =>
  assert.rejects(enqueue(jobNamed('unknown'), 'lost'), /no queue/));

test('a hanging run holds up no other of its kind', async (t) => {
  behaviours.stuck = () => new Promise((resolve) => t.after(resolve));
  await times(3, () => enqueue(first, 'stuck'));
  await waitFor(() => runsOf('stuck') === 3);
  await enqueue(first, 'passing');
  await waitFor(() => runsOf('passing'));
  assert.equal((await world.rows(`select from pgboss.job where data ->> 'id' = 'stuck'`)).length, 3);
});

test('a job whose end cannot be recorded runs again, and the process lives on', async (t) => {
  await world.jobsDone();
  const { database } = world.services;
  const { runSql } = database;
  let refusals = 0;
  // The deletion fails, and then pg-boss's own record of that failure.
  t.mock.method(database, 'runSql', (on, text, values) =>
    values && /DELETE FROM/.test(text) && runsOf('unrecorded') === 1 && ++refusals
      ? Promise.reject(new Error('The database is down'))
      : runSql(on, text, values),
  );
  await enqueue(first, 'unrecorded');
  await waitFor(() => refusals === 2);
  await world.rows(`update pgboss.job set started_on = started_on - expire_in`);
  await waitFor(() => processes[1].jobs.boss.expire().then(() => runsOf('unrecorded') === 2));
  await world.jobsDone();
});

test('after a long outage a job waits a minute at most', async () => {
  behaviours.late = () => Promise.reject(new Error('down'));
  await processes[0].jobs.boss.send(first.name, { id: 'late', tries: { made: 500, most: 1441 } });
  const pauses = `select extract(epoch from start_after - created_on)::int as seconds from pgboss.job
    where data #>> '{tries,made}' = '501'`;
  assert.deepEqual(await waitFor(async () => (await world.rows(pauses))[0]), { seconds: 60 });
});
