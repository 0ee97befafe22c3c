// Making and migrating a database takes seconds, so it is done once and each test file starts from a copy.
import { readFile, writeFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import pg from 'pg';
import { JOBS } from '../../background';
import { migrationsFolder } from '../../db/database';
import { connectEmbedded, startEmbedded } from '../../db/embedded';
import { openPostgres } from '../../db/postgres';
import { limitSecondsOf, openQueue } from '../../jobs/queue';
import { digestOf, filesUnder, madeOnce } from './made-once';
import { createDatabase } from './postgres-cluster';

const TEMPLATE_LOCK = 1;

/** Changes with whatever decides what a new database holds. */
const digestOfPrepared = async () =>
  digestOf(
    [...(await filesUnder(migrationsFolder)), 'server/db/embedded.ts', 'server/jobs/queue.ts'],
    JSON.stringify(JOBS.map((job) => [job.name, limitSecondsOf(job)])),
  );

async function makeDump(file) {
  const client = await startEmbedded({});
  const database = await connectEmbedded(client);
  await openQueue(database, JOBS);
  await database.close();
  // Or each copy would carry two more databases, and replay the whole log.
  for (const template of ['template0', 'template1']) {
    await client.exec(`alter database ${template} is_template false`);
    await client.exec(`drop database ${template}`);
  }
  await client.exec('checkpoint');
  await writeFile(file, (await client.dumpDataDir('none')).stream());
  await client.close();
}

/** A copy of the prepared embedded database, in memory. */
export async function startPreparedCopy() {
  const file = await madeOnce('test-database', await digestOfPrepared(), makeDump);
  return startEmbedded({ loadDataDir: new Blob([await readFile(file)]) });
}

const CATALOGUES = ['class', 'attribute', 'constraint', 'trigger', 'proc', 'namespace'];
const SCHEMA = `select ${CATALOGUES.map((name) => `(select count(*) from pg_${name}) as ${name}s`)},
  (select string_agg(tgenabled, '' order by oid) from pg_trigger) as enabled`;
const TABLES = `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`;

async function startReusable() {
  const client = await startPreparedCopy();
  const read = async (text) => (await client.query(text)).rows;
  const schema = await read(SCHEMA);
  const empty = [];
  for (const { name } of await read(TABLES))
    if ((await read(`select from ${name} limit 1`)).length === 0) empty.push(name);
  return {
    client,
    /** Fails if a test has changed the schema. */
    async makeAsNew() {
      await client.query('discard all');
      if (!isDeepStrictEqual(await read(SCHEMA), schema)) return false;
      // As a replica, since triggers keep the ledger from being emptied.
      await client.exec(`set local session_replication_role = replica; truncate ${empty} restart identity`);
      return true;
    },
  };
}

let spareCopies;

/**
 * Loading a copy costs more than most files' tests do, so from now on one that is closed is emptied and used again.
 * Returns a way to close those, which would keep the process alive.
 */
export function reuseCopies() {
  spareCopies = [];
  return () => Promise.all(spareCopies.map(({ client }) => client.close()));
}

async function copyEmbedded() {
  const copy = spareCopies?.pop() ?? (await startReusable());
  const database = await connectEmbedded(copy.client);
  async function close() {
    await database.close();
    if (spareCopies && (await copy.makeAsNew())) spareCopies.push(copy);
    else await copy.client.close();
  }
  let closing;
  return { ...database, close: () => (closing ??= close()) };
}

async function copyOnPostgres(serverUrl) {
  const name = `prepared_${await digestOfPrepared()}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [TEMPLATE_LOCK]);
    const { rowCount } = await client.query('select 1 from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      const draftUrl = await createDatabase(serverUrl);
      const draft = await openPostgres(draftUrl);
      await openQueue(draft, JOBS);
      await draft.close();
      await client.query(`alter database ${new URL(draftUrl).pathname.slice(1)} rename to ${name}`);
    }
  } finally {
    await client.end();
  }
  return openPostgres(await createDatabase(serverUrl, name));
}

/** A database with its tables and job queues: on PostgreSQL under `npm run test:postgres`, and embedded otherwise. */
export async function openPrepared(serverUrl = process.env.TEST_DATABASE_URL) {
  return serverUrl ? copyOnPostgres(serverUrl) : copyEmbedded();
}
