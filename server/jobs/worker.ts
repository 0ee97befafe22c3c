import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Services } from '../services';
import { attempt, type Taken } from './attempt';
import { FAILED, type Queue } from './queue';

const LOOK_MS = 1000;
const RECOVER_MS = 5000;
const REVIEW_MS = 3_600_000;
const GRACE_MS = 3000;
const AT_ONCE = 8;
// Workers are woken one at a time, so that an idle server looks at each queue once a second and not eight times.
const ON_CALL = { includeMetadata: true, priority: false, pollingIntervalSeconds: 3600 } as const;

/** Up to eight workers, so that a run that hangs holds up no other. Returns a way to stop them. */
function startCrew(boss: PgBoss, name: string, wakes: Queue['wakes'], run: (taken: Taken) => Promise<void>) {
  const idle = new Set<string>();
  let vacancies = AT_ONCE;

  async function hire() {
    vacancies--;
    const id = await boss.work<Taken['data']>(name, ON_CALL, async (batch) => {
      idle.delete(id);
      wake();
      await Promise.all(batch.map(run)).finally(() => {
        idle.add(id);
        // Any call that came while all were busy was missed.
        if (idle.size === 1) wake();
      });
    });
    idle.add(id);
  }

  function wake() {
    const [id] = idle;
    if (id) boss.notifyWorker(id);
    else if (vacancies > 0) void hire();
  }

  wakes.on(name, wake);
  const timer = setInterval(wake, LOOK_MS);
  wake();
  return () => {
    vacancies = 0;
    clearInterval(timer);
    wakes.off(name, wake);
    return boss.offWork(name);
  };
}

/** Forgets the failed jobs whose time is up, and reminds the operator of the others. */
export async function reviewFailed({ boss, atomically }: Queue, log: FastifyBaseLogger) {
  await atomically(async (boss) => {
    const ids = (await boss.fetch(FAILED, { batchSize: 10_000 })).map(({ id }) => id);
    if (ids.length > 0) await boss.deleteJob(FAILED, ids);
  });
  const count = await boss.getQueueSize(FAILED);
  if (count > 0) log.error({ count }, 'Jobs have failed. The failed-jobs command lists them');
}

/** Runs jobs until the returned function is called. One that is cut short then runs again later. */
export function startWorker(services: Services, log: FastifyBaseLogger) {
  const { database, jobs } = services;
  const underWay = new Set<Promise<unknown>>();
  const track = <Result>(work: Promise<Result>) => {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  };
  // A worker does not await its last statement on a job, whose failure would end the process. It accepts no answer.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    track(database.runSql(database.db, text, values)).catch(() => undefined as never);
  const boss = new PgBoss({ db: { executeSql } });

  const stops = jobs.kinds.map((job) =>
    startCrew(boss, job.name, jobs.wakes, (taken) => track(attempt(job, taken, services, log))),
  );
  const every = (ms: number, work: () => Promise<void>) =>
    setInterval(
      () => void work().catch((err: unknown) => log.warn({ err }, 'The queue is out of reach')),
      ms,
    );
  const timers = [every(RECOVER_MS, jobs.boss.expire), every(REVIEW_MS, () => reviewFailed(jobs, log))];

  async function drain() {
    for (; underWay.size > 0; await nextTurn()) await Promise.allSettled(underWay);
  }
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(stops.map((stop) => stop()));
    await Promise.race([drain(), sleep(GRACE_MS, undefined, { ref: false })]);
  };
}
