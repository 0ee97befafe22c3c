// The jobs that have had their last try.
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { StartupError } from '../startup-error';

type Print = (line: string) => void;

const jobsIn = (count: number) => `${count} ${count === 1 ? 'job' : 'jobs'}`;

async function readFailed(db: Db) {
  return db
    .select({
      id: sql<string>`id::text`,
      name: sql<string>`name`,
      failedAt: sql<string>`to_char(completed_on at time zone 'UTC', 'YYYY-MM-DD HH24:MI "UTC"')`,
      tries: sql<number>`retry_count + 1`,
      data: sql<string>`data::text`,
      // pg-boss writes the second form, for a job whose process died.
      cause: sql<string | null>`coalesce(output ->> 'message', output #>> '{value,message}')`,
    })
    .from(sql`pgboss.job`)
    .where(sql`state = 'failed'`)
    .orderBy(sql`completed_on, id`);
}

export async function listFailedJobs(db: Db, print: Print) {
  const failed = await readFailed(db);
  if (failed.length === 0) return print('No job has failed.');
  for (const { id, name, failedAt, tries, data, cause } of failed)
    print([id, name, failedAt, `try ${tries}`, data, cause?.replace(/\s+/g, ' ')].join('  '));
  print(
    `${jobsIn(failed.length)} failed. Mend the cause, then run retry-jobs with their ids, or with --all.`,
  );
}

/** Each starts afresh, with all the tries of a new job. */
export async function retryFailedJobs(db: Db, chosen: string[] | 'all', print: Print) {
  const failedIds = new Set((await readFailed(db)).map(({ id }) => id));
  const ids = chosen === 'all' ? [...failedIds] : [...new Set(chosen)];
  const unknown = ids.filter((id) => !failedIds.has(id));
  if (unknown.length > 0)
    throw new StartupError(`No failed job has the id ${unknown.join(', ')}, so nothing was retried.`);
  await db.execute(sql`update pgboss.job
    set state = 'created', retry_count = 0, retry_limit = queue.retry_limit, started_on = null, completed_on = null,
      start_after = now(), keep_until = now() + queue.retention_minutes * interval '1 minute'
    from pgboss.queue
    where queue.name = job.name and state = 'failed'
      and id in (select json_array_elements_text(${JSON.stringify(ids)}::json)::uuid)`);
  print(`${jobsIn(ids.length)} queued again, for a running server to take.`);
}
