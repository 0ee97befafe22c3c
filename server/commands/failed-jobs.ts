// The jobs that have had their last try.
import { FAILED, type FailedJob, type Queue } from '../jobs/queue';
import { StartupError } from '../startup-error';

type Print = (line: string) => void;

const jobsIn = (count: number) => `${count} ${count === 1 ? 'job' : 'jobs'}`;

/** pg-boss has no call that lists a queue, so its entries are taken and put back. */
const readFailed = ({ atomically }: Queue) =>
  atomically(async (boss) => {
    const batchSize = await boss.getQueueSize(FAILED);
    if (batchSize === 0) return [];
    const all = { batchSize, ignoreStartAfter: true, includeMetadata: true } as const;
    const failed = await boss.fetch<FailedJob>(FAILED, all);
    const ids = failed.map(({ id }) => id);
    await boss.cancel(FAILED, ids);
    await boss.resume(FAILED, ids);
    return failed.sort((a, b) => +new Date(a.createdOn) - +new Date(b.createdOn));
  });

export async function listFailedJobs(jobs: Queue, print: Print) {
  const failed = await readFailed(jobs);
  if (failed.length === 0) return print('No job has failed.');
  for (const { id, createdOn, data: job } of failed) {
    const failedAt = `${new Date(createdOn).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
    const cause = job.cause.replace(/\s+/g, ' ');
    print([id, job.name, failedAt, `try ${job.tries}`, JSON.stringify(job.data), cause].join('  '));
  }
  print(
    `${jobsIn(failed.length)} failed. Mend the cause, then run retry-jobs with their ids, or with --all.`,
  );
}

/** Each starts afresh, with all the tries of a new job. */
export async function retryFailedJobs(jobs: Queue, chosen: string[] | 'all', print: Print) {
  const failed = (await readFailed(jobs)).filter(({ id }) => chosen === 'all' || chosen.includes(id));
  const ids = failed.map(({ id }) => id);
  const unknown = chosen === 'all' ? [] : chosen.filter((id) => !ids.includes(id));
  if (unknown.length > 0)
    throw new StartupError(`No failed job has the id ${unknown.join(', ')}, so nothing was retried.`);
  if (ids.length > 0)
    await jobs.atomically(async (boss) => {
      await boss.deleteJob(FAILED, ids);
      await boss.insert(failed.map(({ id, data: { name, data } }) => ({ id, name, data })));
    });
  print(`${jobsIn(ids.length)} queued again, for a running server to take.`);
}
