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

test('after a long outage a job waits a minute at most', async () => {
  const { boss, recover } = processes[0].jobs;
  const id = await boss.send(first.name, { id: 'late' }, { startAfter: 9 * 3600 });
  await world.rows(`update pgboss.job set state = 'retry' where id = '${id}'`);
  await recover();
  const waiting = await world.rows(
    `select start_after <= now() + interval '1 minute' as soon from pgboss.job where id = '${id}'`,
  );
  assert.deepEqual(waiting, [{ soon: true }]);
});
