import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';
import { describeError } from '../http/logging';
import type { Services } from '../services';
import { LastTries, limitSecondsOf, type Job } from './queue';

const LOOK_MS = 1000;
const RECOVER_MS = 5000;
const AT_ONCE = 8;
const GRACE_MS = 3000;
const REMIND_MS = 3_600_000;
/** How many times its limit a run may last before it counts as hung. */
const PATIENCE = 10;

/** A run cannot be stopped, so it keeps its job for as long as it lasts, and one that hangs is not retried. */
async function holdWhileRunning(job: Job, taken: PgBoss.Job, services: Services, log: FastifyBaseLogger) {
  const limitMs = 1000 * limitSecondsOf(job);
  const renewal = setInterval(
    () => void services.jobs.renew(job.name, taken.id).catch(() => undefined),
    limitMs / 4,
  ).unref();
  let timer;
  const hung = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new LastTries(0, new Error('The job did not end'))),
      PATIENCE * limitMs,
    ).unref();
  });
  try {
    await Promise.race([job.run(services, taken.data, log), hung]);
  } finally {
    clearInterval(renewal);
    clearTimeout(timer);
  }
}

async function run(job: Job, taken: PgBoss.JobWithMetadata, services: Services, log: FastifyBaseLogger) {
  const { id, retryCount, retryLimit } = taken;
  try {
    await holdWhileRunning(job, taken, services, log);
    await services.jobs.boss.deleteJob(job.name, id);
  } catch (thrown) {
    const err = thrown instanceof Error ? thrown : new Error(String(thrown));
    const limit = Math.min(retryLimit, retryCount + (err instanceof LastTries ? err.triesLeft : Infinity));
    if (retryCount < limit) log.warn({ err, job: job.name }, 'A job failed and will be retried');
    else log.error({ err, job: job.name, id }, 'A job failed its last try. The failed-jobs command lists it');
    await services.jobs.fail(job.name, id, describeError(err).message, limit).catch(() => undefined);
  }
}

/** Each job takes one of its own kind's places, so one that hangs or fails holds up no other. */
function workOn(job: Job, services: Services, log: FastifyBaseLogger) {
  const { boss, wakes } = services.jobs;
  const running = new Set<Promise<unknown>>();
  let fetching: Promise<void> | undefined;
  let mayHaveMore = false;
  let isStopped = false;

  async function fetchSome() {
    mayHaveMore = false;
    const batchSize = AT_ONCE - running.size;
    const fetched = await boss.fetch<object>(job.name, { batchSize, priority: false, includeMetadata: true });
    mayHaveMore ||= fetched.length === batchSize;
    for (const taken of fetched) {
      const done: Promise<unknown> = run(job, taken, services, log).then(
        () => running.delete(done) && fill(),
      );
      running.add(done);
    }
  }

  function fill() {
    if (isStopped || fetching || !mayHaveMore || running.size >= AT_ONCE) return;
    fetching = fetchSome().then(() => {
      fetching = undefined;
      fill();
    });
  }

  function look() {
    mayHaveMore = true;
    fill();
  }

  wakes.on(job.name, look);
  const timer = setInterval(look, LOOK_MS).unref();
  look();
  return async () => {
    isStopped = true;
    clearInterval(timer);
    wakes.off(job.name, look);
    await fetching;
    await Promise.all(running);
  };
}

/** Runs jobs until the returned function is called. One that is cut short then runs again later. */
export function startWorker(services: Services, log: FastifyBaseLogger) {
  const { recover, countFailed, kinds } = services.jobs;
  const stops = kinds.map((job) => workOn(job, services, log));
  const recovery = setInterval(
    () => void recover().catch((err: unknown) => log.warn({ err }, 'Lost jobs could not be recovered')),
    RECOVER_MS,
  ).unref();
  // Also for a job whose process died in its last try, and so wrote no line.
  const reminder = setInterval(
    () =>
      void countFailed().then(
        (count) => count > 0 && log.error({ count }, 'Jobs have failed. The failed-jobs command lists them'),
        () => undefined,
      ),
    REMIND_MS,
  ).unref();
  return async () => {
    clearInterval(recovery);
    clearInterval(reminder);
    await Promise.race([
      Promise.all(stops.map((stop) => stop())),
      sleep(GRACE_MS, undefined, { ref: false }),
    ]);
  };
}
