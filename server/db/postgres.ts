import { setTimeout as sleep } from 'node:timers/promises';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartupError } from '../startup-error';
import { together, migrationsFolder, type Database, type Db } from './database';
import { deadlineFromNow, outlasts, requireTimeLeft, tookTooLong, untilDeadline } from './deadline';
import { asQueryError, drizzleThrough, runSql, SESSION_SETTINGS } from './driver';
import { listenOn } from './postgres-listen';

const MIGRATION_LOCK = 7_101_001;
const CONNECT_TIMEOUT_MS = 5000;
// Connection trouble, lack of resources, shutdown or time-out, and a standby that is read-only.
const OUTAGE_STATES = /^(08|53|57|25006|25P03|55P03)/;
// A lock was not had in time, or two transactions waited for each other.
const LOCK_STATES = /^(55P03|40P01)$/;
const CANCELLED_STATE = /^57014$/;

// Reads and writes have a pool each, and a write waits for a lock only briefly before it gives its
// connection back and tries again later. So one stuck lock cannot starve the requests that do not need it.
const READS = { max: 6, lock_timeout: 1000 };
// A pipeline sends a statement without waiting for the answer to the one before. They still run in their order.
const WRITES = { max: 8, lock_timeout: 50, pipeline: true };
const RETRY_MS = { first: 10, longest: 1000 };
// A cancel that arrives between two statements is ignored.
const CANCEL_AGAIN_MS = 100;

// A broken connection also fails its queries, and that is where it is handled.
const ignore = () => undefined;

async function migrateAlone(connectionString: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  client.on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to the database in DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

const failedWith = (states: RegExp, error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && states.test(error.cause.code ?? '');

function openPool(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, idleTimeoutMillis: 300_000 });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

/** Each connection keeps these, with their prepared statements, which Drizzle's own transactions would lose. */
function handlesOf(client: pg.PoolClient) {
  const held: { query: pg.QueryConfig; values?: unknown[] }[] = [];
  async function hold(query: pg.QueryConfig, values?: unknown[]) {
    held.push({ query, values });
    return { rows: [] };
  }
  return { tx: drizzle(client), atCommit: drizzleThrough(hold), held };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);

  const config: pg.ClientConfig = {
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: 6000,
    query_timeout: 7000,
    idle_in_transaction_session_timeout: 30_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
  const [reads, writes] = [openPool({ ...config, ...READS }), openPool({ ...config, ...WRITES })];

  const handles = new WeakMap<pg.PoolClient, ReturnType<typeof handlesOf>>();

  async function attempt<Result>(work: (tx: Db, atCommit: Db) => Promise<Result>, deadline: number) {
    const client = await writes.connect().catch(asQueryError('connect'));
    const run = (query: pg.QueryConfig, values?: unknown[]) =>
      client.query(query, values).catch(asQueryError(query.text));
    let own = handles.get(client);
    if (!own) handles.set(client, (own = handlesOf(client)));
    const { tx, atCommit, held } = own;
    const { connection, processID } = client as pg.PoolClient & pg.Client & { processID: number };
    let isBroken = false;

    // A rollback would queue behind the statements that are under way, and `work` could send more after it.
    async function cutOff() {
      isBroken = true;
      connection.stream.destroy();
      await reads.query('select pg_terminate_backend($1, 1000)', [processID]).catch(ignore);
    }

    // After a statement that fails or is cancelled, PostgreSQL takes the commit for a rollback.
    async function commit() {
      const ending = together(
        ...held.map(({ query, values }) => run(query, values)),
        run({ text: 'commit' }),
      );
      for (let due = deadline; await outlasts(due, ending); due = performance.now() + CANCEL_AGAIN_MS) {
        // The connection stays open to tell whether the commit came first, but a late cancel must meet no other write.
        isBroken = true;
        await reads.query('select pg_cancel_backend($1)', [processID]).catch(ignore);
      }
      await ending.catch((error: unknown) => {
        throw failedWith(CANCELLED_STATE, error) ? tookTooLong(error) : error;
      });
    }

    try {
      requireTimeLeft(deadline);
      const running = together(run({ text: 'begin isolation level read committed' }), work(tx, atCommit));
      const [, result] = await untilDeadline(deadline, running, cutOff);
      await commit();
      return result;
    } catch (error) {
      await run({ text: 'rollback' }).catch(() => (isBroken = true));
      throw error;
    } finally {
      held.length = 0;
      client.release(isBroken);
    }
  }

  return {
    db: drizzle(reads),

    async transaction(work, deadline = deadlineFromNow()) {
      for (let pause = RETRY_MS.first; ; pause = Math.min(2 * pause, RETRY_MS.longest)) {
        try {
          return await attempt(work, deadline);
        } catch (error) {
          if (!failedWith(LOCK_STATES, error)) throw error;
          if (performance.now() + pause > deadline) throw tookTooLong(error);
          await sleep(pause * (0.5 + Math.random() / 2));
        }
      }
    },

    runSql,

    listen: (channel, listener) => listenOn(config, channel, listener),

    isOutage(error) {
      if (!(error instanceof DrizzleQueryError)) return false;
      return !(error.cause instanceof pg.DatabaseError) || failedWith(OUTAGE_STATES, error);
    },

    close: async () => void (await Promise.all([reads.end(), writes.end()])),
  };
}
