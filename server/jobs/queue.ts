import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Hint } from '../../src/types/protocol/live';
import type { Database, Db } from '../db/database';
import type { Services } from '../services';

/** Work that must happen after a commit. It is retried when it fails, so running twice must do no harm. */
export interface Job<Data extends object = object> {
  name: string;
  /** Enqueues it with any write that sends such a hint, so that the features below need not know of it. */
  causedBy?(hint: Hint, settings: Services['settings']): Data | undefined;
  /** How long a run should take at most, if not 20 seconds. A process that is silent for as long has lost it. */
  limitSeconds?: number;
  /** Its worth passes, so once it has failed it is listed for 30 days. Any other stays until it is done. */
  isNews?: boolean;
  /** `data` is stored, so it holds ids and nothing that a deletion must erase. */
  run(services: Services, data: Data, log: FastifyBaseLogger): Promise<void>;
}

/** Thrown by a job that must be tried at most `triesLeft` more times. */
export class LastTries extends Error {
  constructor(
    readonly triesLeft: number,
    cause: Error,
  ) {
    super(cause.message, { cause });
  }
}

export interface Order {
  name: string;
  data: object;
}

export const limitSecondsOf = ({ limitSeconds = 20 }: Job) => limitSeconds;

const QUEUES_LOCK = 7_101_003;

const DAY_MINUTES = 24 * 60;
// pg-boss counts the retention's seconds in 32 bits, which hold 68 years.
const KEPT_DAYS = { news: 30, other: 50 * 365 };

/** The pause doubles from 1 second to a minute, so the last try comes after about a day. */
const queueOf = (job: Job): PgBoss.Queue => ({
  name: job.name,
  retryLimit: DAY_MINUTES,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: limitSecondsOf(job),
  retentionMinutes: KEPT_DAYS[job.isNews ? 'news' : 'other'] * DAY_MINUTES,
});

// A job keeps the limits that it was enqueued with, and releases up to 0.3 gave it no last try.
const limitEarlierJobs = sql`update pgboss.job
  set retry_limit = greatest(queue.retry_limit, retry_count + 1),
    expire_in = queue.expire_seconds * interval '1 second',
    keep_until = now() + queue.retention_minutes * interval '1 minute'
  from pgboss.queue
  where queue.name = job.name and job.retry_limit > greatest(queue.retry_limit, retry_count + 1)`;

/** pg-boss on the product's own connections, with a queue for each kind of job. */
export async function openQueue(database: Database, kinds: Job[]) {
  const through = (db: Db): PgBoss.Db => ({
    executeSql: (text, values) => database.runSql(db, text, values),
  });
  // pg-boss reads the database's own message to tell that another process has just made its tables.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    database.runSql(database.db, text, values).catch((error: Error) => Promise.reject(error.cause ?? error));
  const boss = new PgBoss({ db: { executeSql }, schedule: false, supervise: false });
  await boss.start();
  await database.transaction(async (tx) => {
    // Processes that create a queue together would deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(${QUEUES_LOCK})`);
    const inTransaction = new PgBoss({ db: through(tx) });
    for (const job of kinds) {
      await inTransaction.createQueue(job.name, queueOf(job));
      // Creating a queue that exists changes nothing.
      await inTransaction.updateQueue(job.name, queueOf(job));
    }
    await tx.execute(limitEarlierJobs);
  }, Infinity);

  const wakes = new EventEmitter();
  const followers = kinds.filter((kind) => kind.causedBy);
  return {
    boss,
    kinds,
    wakes,
    /** One order for each cause, however often it was hinted. */
    causedBy(hints: Hint[], settings: Services['settings']) {
      const orders = new Map<string, Order>();
      for (const job of followers) {
        for (const hint of hints) {
          const data = job.causedBy?.(hint, settings);
          if (data) orders.set(job.name + JSON.stringify(data), { name: job.name, data });
        }
      }
      return orders.values();
    },
    async add(tx: Db, orders: Order[]) {
      // pg-boss would drop it in silence.
      const unknown = orders.find(({ name }) => !kinds.some((kind) => kind.name === name));
      if (unknown) throw new Error(`There is no queue for ${unknown.name}`);
      await boss.insert(orders, { db: through(tx) });
    },
    /** Tells the other processes that the job is still running here. */
    async renew(name: string, id: string) {
      await database.db.execute(
        sql`update pgboss.job set started_on = now() where name = ${name} and id = ${id} and state = 'active'`,
      );
    },
    /** Leaves the job for its next try, or after its last in the list of those that failed. */
    async fail(name: string, id: string, message: string, retryLimit: number) {
      await database.db.execute(
        sql`update pgboss.job set retry_limit = ${retryLimit} where name = ${name} and id = ${id}`,
      );
      await boss.fail(name, id, { message });
    },
    countFailed: () => database.db.$count(sql`pgboss.job`, sql`state = 'failed'`),
    /** Requeues the jobs of processes that died, caps the pause that pg-boss lets grow to 18 hours, and drops old news. */
    async recover() {
      await boss.expire();
      await database.db.execute(sql`update pgboss.job set start_after = now() + interval '1 minute'
        where state = 'retry' and start_after > now() + interval '1 minute'`);
      await database.db.execute(sql`delete from pgboss.job where state = 'failed' and keep_until < now()`);
    },
    /** Spares this process's own jobs the wait for the next look at the queue. */
    wake: (name: string) => void wakes.emit(name),
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
