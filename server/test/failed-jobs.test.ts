import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { listFailedJobs, retryFailedJobs } from '../commands/failed-jobs';
import { openQueue, SPARE_SECONDS } from '../jobs/queue';
import { reviewFailed, startWorker } from '../jobs/worker';
import { runWrite } from '../writes/write';
import { times } from './support/client';
import { waitFor } from './support/process';
import { startWorld } from './support/world';

const world = await startWorld();
const { mailbox, rows, logs, services } = world;

let behave;
const job = { name: 'test-job', limitSeconds: 1, run: async () => behave() };
const openProcess = async () => ({ ...services, jobs: await openQueue(services.database, [job]) });
const processes = await times(2, openProcess);
const stops = processes.map((each) => startWorker(each, world.app.log));
after(() => Promise.all(stops.map((stop) => stop())));
afterEach(() => rows('delete from pgboss.job'));

const enqueue = () => runWrite(processes[0], async (w) => w.enqueue(job, { id: 'one' }));
const failedJob = async () =>
  waitFor(
    async () => (await rows(`select id, data -> 'tries' as tries from pgboss.job where name = 'failed'`))[0],
  );
// Waits until a job is between two tries, and returns how many it has in all.
const skipToLastTry = () =>
  waitFor(async () => {
    const [skipped] = await rows(`update pgboss.job
      set data = jsonb_set(data, '{tries,made}', to_jsonb((data #> '{tries,most}')::int - 1)), start_after = now()
      where data ? 'tries' and state = 'created' returning data #> '{tries,most}' as most`);
    return skipped?.most;
  });

async function reviewAfter(interval) {
  await rows(`update pgboss.job set start_after = start_after - interval '${interval}'`);
  await reviewFailed(services.jobs, world.app.log);
}

async function printed(command, ...args) {
  const lines = [];
  await command(services.jobs, ...args, (line) => lines.push(line));
  return lines.join('\n');
}

async function bookWhile(state, t) {
  const [centre, player] = await Promise.all([world.addCentre(), world.signIn()]);
  const mend = () => Object.keys(state).forEach((name) => delete mailbox.state[name]);
  Object.assign(mailbox.state, state);
  t.after(mend);
  await player.post('/bookings', await centre.slot());
  const copies = () =>
    mailbox.mails.filter(({ to, raw }) => to.includes(player.email) && raw.includes('Booked')).length;
  return { player, copies, mend };
}

for (const state of [
  { refusal: 550, reason: '5.7.1 Unable to relay' },
  { refusal: 554, reason: '5.7.1 Relay access denied' },
  { refusalOfText: 550 },
  { refusalOfText: 554 },
]) {
  test(`mail refused with ${JSON.stringify(state)} is tried once, logged, listed, and sent when retried`, async (t) => {
    const { player, copies, mend } = await bookWhile(state, t);
    const { id, tries } = await failedJob();
    assert.equal(tries, 1);
    await waitFor(() => logs.some((line) => line.includes(id) && line.includes('last try')));
    const list = await printed(listFailedJobs);
    assert.match(list, new RegExp(`${id} +confirm-booking .*SMTP .* 55[04]`));
    assert.ok(!list.includes(player.email));

    mend();
    const before = copies();
    assert.match(await printed(retryFailedJobs, [id]), /1 job/);
    await world.jobsDone();
    assert.equal(copies(), before + 1);
    assert.match(await printed(listFailedJobs), /No job/);
  });
}

test('a mail server that never acknowledges gets two copies, and no more', async (t) => {
  const { copies } = await bookWhile({ beforeAccepting: () => new Promise(() => undefined) }, t);
  await failedJob();
  assert.equal(copies(), 2);
});

test('an erasure that keeps failing has a last try, stays listed for years, and can be retried', async (t) => {
  const outage = t.mock.method(services.firebase, 'deleteUser', () =>
    Promise.reject(new Error('Google is down')),
  );
  await (await world.signIn()).delete('/me');
  assert.equal(await skipToLastTry(), 1441);
  assert.equal((await failedJob()).tries, 1441);
  await reviewAfter('10 years');
  assert.ok(logs.some((line) => line.includes('Jobs have failed')));
  assert.match(await printed(listFailedJobs), /remove-at-firebase .*Google is down/);

  await assert.rejects(printed(retryFailedJobs, ['nonsense']), /nonsense/);
  outage.mock.restore();
  await printed(retryFailedJobs, 'all');
  await world.jobsDone();
  assert.deepEqual(await rows('select from deletion_requests where completed_at is null'), []);
});

test('a failed notification leaves the list after 30 days', async (t) => {
  const [centre, player] = await Promise.all([world.addCentre(), world.signIn()]);
  const booking = await player.post('/bookings', await centre.slot());
  await world.jobsDone();
  mailbox.state.refusalOfText = 554;
  t.after(() => delete mailbox.state.refusalOfText);
  await world.admin.post(`/bookings/${booking.id}/cancel`, { reason: 'Flood' });
  await failedJob();
  await reviewAfter('29 days');
  assert.match(await printed(listFailedJobs), /1 job failed/);
  await reviewAfter('2 days');
  assert.match(await printed(listFailedJobs), /No job/);
});

for (const [ending, failure, runsInAll] of [
  ['succeeds', undefined, 1],
  ['fails', new Error('Late'), 2],
] as const) {
  test(`a run that outlasts its limit and then ${ending} meets no other beside it, in any process`, async () => {
    let runs = 0;
    let end;
    behave = () => ++runs === 1 && new Promise((resolve) => (end = resolve));
    await enqueue();
    await failedJob();
    await rows(`update pgboss.job set started_on = now() - interval '1 hour'`);
    await processes[1].jobs.boss.expire();
    assert.deepEqual([runs, await rows(`select from pgboss.job where name = 'test-job'`)], [1, []]);

    end(failure && Promise.reject(failure));
    await world.jobsDone();
    assert.equal(runs, runsInAll);
  });
}

test('a job that never ends is listed, and not run again', async () => {
  behave = () => new Promise(() => undefined);
  await enqueue();
  assert.equal((await failedJob()).tries, 1);
  assert.match(await printed(listFailedJobs), /did not end/);
});

test('a queue and the jobs that an earlier release left take today’s limits', async () => {
  await rows(`update pgboss.queue set expire_seconds = 77, retry_backoff = true where name = 'test-job'`);
  await rows(`insert into pgboss.job (name, data, state, retry_limit, retry_count, retry_delay, started_on, start_after)
    values ('test-job', '{}', 'retry', 1000000000, 50000, 1, now(), now() + interval '1 minute')`);
  const { boss } = (await openProcess()).jobs;
  const { expireInSeconds, retryBackoff } = await boss.getQueue(job.name);
  assert.deepEqual([expireInSeconds, retryBackoff], [1 + SPARE_SECONDS, false]);

  let runs = 0;
  behave = () => Promise.reject(new Error(`Run ${++runs}`));
  await rows('update pgboss.job set start_after = now()');
  assert.equal((await failedJob()).tries, 50_002);
  assert.equal(runs, 1);
});
