import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Db = PgDatabase<PgQueryResultHKT>;

export interface Listener {
  onMessage(payload: string): void;
  /** While it is false, messages are missed. */
  onListening(isListening: boolean): void;
}

export interface Database {
  db: Db;
  /**
   * Use only `tx` inside `work`, which runs again if it meets a lock that is held for long.
   * Statements that are started `together` run in that order, and cost one round trip.
   * Those on `atCommit` return no rows: they wait until `work` has ended, and share the round trip of the commit.
   * At `deadline`, a time of `performance.now()`, it is undone: it holds no lock and can send nothing more.
   * Lock rows FOR NO KEY UPDATE and in this order, so that no two transactions deadlock:
   * mailbox, user, centre, pitch, series and customer, booking, till, match; several of one kind by id.
   */
  transaction<Result>(work: (tx: Db, atCommit: Db) => Promise<Result>, deadline?: number): Promise<Result>;
  /** Runs a library's own SQL on `db` or a `tx`. Without values it may hold several statements. */
  runSql(on: Db, text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Hears the NOTIFY of every process on a channel. Returns a way to stop. */
  listen(channel: string, listener: Listener): Promise<() => Promise<void>>;
  /** Whether an error means that the database is out of reach for now. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}

export const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

/** Stands for one of a statement's values. */
export const { placeholder } = sql;

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * A query that Drizzle builds and PostgreSQL plans once for each connection. `Values` are its placeholders.
 * Building a query costs more than running it, so the busy routes use these.
 */
export const statement =
  <Values extends object = never>(name: string) =>
  <Result>(build: (db: Db) => { prepare(name: string): Prepared<Result> }) => {
    const preparedByDb = new WeakMap<Db, Prepared<Result>>();
    return (db: Db, values: Values) => {
      let prepared = preparedByDb.get(db);
      if (!prepared) preparedByDb.set(db, (prepared = build(db).prepare(name)));
      return prepared.execute(values as Record<string, unknown>);
    };
  };

/** The row of a query that always has one, such as a count or an insert. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}

/** Whether a statement failed on this constraint, which has also failed its transaction. */
export const violated = (constraint: string, error: unknown) =>
  error instanceof Error && (error.cause as { constraint?: string } | undefined)?.constraint === constraint;

/** The source of a query that only computes values. */
export const ONE_ROW = sql`(select) one`;

/**
 * Awaits statements of one transaction that were started together. When one fails, those behind it fail
 * only because of that, so it is the first failure in their order that is thrown.
 */
export async function together<const Results extends unknown[]>(...statements: Results) {
  // A query builder runs each time that it is awaited.
  const started = statements.map((one) => Promise.resolve(one));
  for (const outcome of await Promise.allSettled(started))
    if (outcome.status === 'rejected') throw outcome.reason;
  return Promise.all(started as unknown as Results);
}
