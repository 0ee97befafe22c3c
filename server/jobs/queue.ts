import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Hint } from '../../src/types/live';
import type { Database, Db } from '../db/database';
import type { Services } from '../services';

/** Work that must happen after a commit. It runs until it succeeds, so running twice must do no harm. */
export interface Job<Data extends object = object> {
  name: string;
  /** Enqueues it with any write that sends such a hint, so that the features below need not know of it. */
  causedBy?(hint: Hint, settings: Services['settings']): Data | undefined;
  /** How long a run may take, if not 20 seconds. After that it counts as lost with its process. */
  limitSeconds?: number;
  /** `data` is stored, so it holds ids and nothing that a deletion must erase. */
  run(services: Services, data: Data, log: FastifyBaseLogger): Promise<void>;
}

export interface Order {
  name: string;
  data: object;
}

export const limitSecondsOf = ({ limitSeconds = 20 }: Job) => limitSeconds;

const QUEUES_LOCK = 7_101_003;

// The pause doubles from 1 second, and a job is never given up.
const RETRIES = { retryLimit: 1_000_000_000, retryDelay: 1, retryBackoff: true, retentionDays: 36_500 };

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
    for (const job of kinds)
      await inTransaction.createQueue(job.name, {
        name: job.name,
        ...RETRIES,
        expireInSeconds: limitSecondsOf(job),
      });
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
    /** Requeues the jobs of processes that died, and caps the pause, which pg-boss would let grow to 18 hours. */
    async recover() {
      await boss.expire();
      await database.db.execute(sql`update pgboss.job set start_after = now() + interval '1 minute'
        where state = 'retry' and start_after > now() + interval '1 minute'`);
    },
    /** Spares this process's own jobs the wait for the next look at the queue. */
    wake: (name: string) => void wakes.emit(name),
  };
}

export type Queue = Awaited<ReturnType<typeof openQueue>>;
