import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../services';
import { limitSecondsOf, type Job } from './queue';

const LOOK_MS = 1000;
const RECOVER_MS = 5000;
const AT_ONCE = 8;
const GRACE_MS = 3000;

/** Each job takes one of its own kind's places, so one that hangs or fails holds up no other. */
function workOn(job: Job, services: Services, log: FastifyBaseLogger) {
  const { boss, wakes } = services.jobs;
  const running = new Set<Promise<unknown>>();
  let fetching: Promise<void> | undefined;
  let mayHaveMore = false;
  let isStopped = false;

  async function run(id: string, data: object) {
    let timer;
    // Short of the limit, so that no other process takes over a job that this one still counts as its own.
    const overdue = new Promise((_resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The job took too long')), 750 * limitSecondsOf(job)).unref();
    });
    try {
      await Promise.race([job.run(services, data, log), overdue]);
      await boss.deleteJob(job.name, id);
    } catch (err) {
      log.warn({ err, job: job.name }, 'A job failed and will be retried');
      await boss.fail(job.name, id).catch(() => undefined);
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchSome() {
    mayHaveMore = false;
    const batchSize = AT_ONCE - running.size;
    const fetched = await boss.fetch<object>(job.name, { batchSize, priority: false });
    mayHaveMore ||= fetched.length === batchSize;
    for (const { id, data } of fetched) {
      const done: Promise<unknown> = run(id, data).then(() => running.delete(done) && fill());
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
  const { recover, kinds } = services.jobs;
  const stops = kinds.map((job) => workOn(job, services, log));
  const recovery = setInterval(
    () => void recover().catch((err: unknown) => log.warn({ err }, 'Lost jobs could not be recovered')),
    RECOVER_MS,
  ).unref();
  return async () => {
    clearInterval(recovery);
    await Promise.race([
      Promise.all(stops.map((stop) => stop())),
      sleep(GRACE_MS, undefined, { ref: false }),
    ]);
  };
}
