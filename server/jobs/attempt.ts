import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';
import { describeError } from '../http/logging';
import type { Services } from '../services';
import { FAILED, LastTries, SPARE_SECONDS, type FailedJob, type Job } from './queue';

/** The pause doubles from 1 second to a minute, so the last try comes after about a day. */
const MOST_TRIES = 1 + 24 * 60;
const pauseAfter = (tries: number) => `${Math.min(2 ** (tries - 1), 60)} seconds`;
const LISTED_FOR = { news: '30 days', other: '1000 years' };

export type Taken = PgBoss.JobWithMetadata<{ tries?: { made: number; most: number } }>;

async function failureOf(run: () => Promise<void>) {
  try {
    await run();
  } catch (thrown) {
    return thrown instanceof Error ? thrown : new Error(String(thrown));
  }
}

/**
 * Runs a job once, and deletes it or queues what follows. pg-boss 10 can neither cap its pause nor lower
 * a job's tries, so a job that fails is replaced by one that carries the count.
 */
export async function attempt(job: Job, taken: Taken, services: Services, log: FastifyBaseLogger) {
  const { boss, atomically } = services.jobs;
  const { id, name, retryCount, expireInSeconds } = taken;
  const { tries: earlier = { made: 0, most: MOST_TRIES }, ...data } = taken.data;
  const made = earlier.made + retryCount + 1;

  async function record(queue: string, err?: Error) {
    if (!err) return boss.deleteJob(queue, id);
    const most = Math.min(earlier.most, made + (err instanceof LastTries ? err.triesLeft : Infinity));
    const failed: FailedJob = { name, data, tries: made, cause: describeError(err).message };
    const next =
      made < most
        ? { name, data: { ...data, tries: { made, most } }, startAfter: pauseAfter(made) }
        : { name: FAILED, data: failed, startAfter: LISTED_FOR[job.isNews ? 'news' : 'other'] };
    if (made < most) log.warn({ err, job: name }, 'A job failed and will be retried');
    else log.error({ err, job: name, id }, 'A job failed its last try. The failed-jobs command lists it');
    await atomically(async (boss) => {
      await boss.deleteJob(queue, id);
      await boss.insert([{ id, ...next }]);
    });
  }

  const ended = failureOf(() => job.run(services, data, log));
  let timer;
  const overdue = new Promise<'overdue'>((resolve) => {
    timer = setTimeout(resolve, 1000 * (expireInSeconds - SPARE_SECONDS), 'overdue').unref();
  });
  const outcome = await Promise.race([ended, overdue]);
  clearTimeout(timer);
  if (outcome !== 'overdue') return record(name, outcome);

  // A run cannot be stopped, and pg-boss would start another beside it. So it waits among the failed until it ends.
  await record(name, new LastTries(0, new Error('The job did not end in time')));
  ended.then((err) => record(FAILED, err)).catch(() => undefined);
}
