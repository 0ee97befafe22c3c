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
  /** How long a run should take at most, if not 20 seconds. A longer one is listed as failed until it ends. */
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

/** The dead-letter queue. Nothing works on it, and an entry falls due when it is to be forgotten. */
export const FAILED = 'failed';

export interface FailedJob extends Order {
  tries: number;
  cause: string;
}

export const limitSecondsOf = ({ limitSeconds = 20 }: Job) => limitSeconds;

/** A worker has this long after a run's limit to record it. Then pg-boss takes the worker's process for dead. */
export const SPARE_SECONDS = 5;

const QUEUES_LOCK = 7_101_003;

// The worker decides on a run that fails. These retries are for one that is lost, which is never given up.
const queueOf = (job: Job): PgBoss.Queue => ({
  name: job.name,
  expireInSeconds: limitSecondsOf(job) + SPARE_SECONDS,
  retryLimit: 1_000_000_000,
  retryDelay: 1,
  retryBackoff: false,
});

/** pg-boss on the product's own connections, with a queue for each kind of job. */
export async function openQueue(database: Database, kinds: Job[]) {
  const through = (db: Db): PgBoss.Db => ({
    executeSql: (text, values) => database.runSql(db, text, values),
  });
  /** pg-boss with all its calls in one transaction. */
  const atomically = <Result>(work: (boss: PgBoss, tx: Db) => Promise<Result>, deadline?: number) =>
    database.transaction((tx) => work(new PgBoss({ db: through(tx) }), tx), deadline);

  // pg-boss reads the database's own message to tell that another process has just made its tables.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    database.runSql(database.db, text, values).catch((error: Error) => Promise.reject(error.cause ?? error));
  // Its supervisor would drop the jobs that have waited for long.
  const boss = new PgBoss({ db: { executeSql }, schedule: false, supervise: false });
  await boss.start();
  await atomically(async (boss, tx) => {
    // Processes that create a queue together would deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(${QUEUES_LOCK})`);
    await boss.createQueue(FAILED);
    for (const job of kinds) {
      await boss.createQueue(job.name, queueOf(job));
      // Creating a queue that exists changes nothing.
      await boss.updateQueue(job.name, queueOf(job));
    }
  }, Infinity);

  const wakes = new EventEmitter();
  const followers = kinds.filter((kind) => kind.causedBy);
  return {
    boss,
    atomically,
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
    /** Spares this process's own jobs the wait for the next look at the queue. */
    wake: (name: string) => void wakes.emit(name),
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
