// Making and migrating a database takes seconds, so it is done once and each test file starts from a copy.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import { JOBS } from '../../background';
import { migrationsFolder } from '../../db/database';
import { connectEmbedded, startEmbedded } from '../../db/embedded';
import { openPostgres } from '../../db/postgres';
import { limitSecondsOf, openQueue } from '../../jobs/queue';
import { createDatabase } from './postgres-cluster';

const DUMPS = 'node_modules/.cache/test-databases';
const TEMPLATE_LOCK = 1;

/** Changes with whatever decides what a new database holds. */
async function nameOfPrepared() {
  const migrations = (await readdir(migrationsFolder)).filter((name) => name.endsWith('.sql')).sort();
  const hash = createHash('sha256').update(
    JSON.stringify(JOBS.map((job) => [job.name, limitSecondsOf(job)])),
  );
  for (const file of [
    ...[...migrations, 'meta/_journal.json'].map((name) => join(migrationsFolder, name)),
    'server/db/embedded.ts',
    'server/jobs/queue.ts',
    'package-lock.json',
  ])
    hash.update(await readFile(file));
  return `prepared_${hash.digest('hex').slice(0, 16)}`;
}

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
  const dump = await client.dumpDataDir('none');
  await client.close();

  for (const old of await readdir(DUMPS)) await rm(join(DUMPS, old));
  // Renaming keeps a half-written one from being read.
  await writeFile(`${file}.new`, dump.stream());
  await rename(`${file}.new`, file);
}

/** The files of the prepared embedded database. Of processes that start together, one makes them. */
export async function preparedDump() {
  const file = join(DUMPS, `${await nameOfPrepared()}.tar`);
  if (!existsSync(file)) {
    await mkdir(DUMPS, { recursive: true });
    const unlock = await lock(DUMPS, {
      stale: 120_000,
      retries: { retries: 2400, factor: 1, minTimeout: 100 },
    });
    try {
      if (!existsSync(file)) await makeDump(file);
    } finally {
      await unlock();
    }
  }
  return new Blob([await readFile(file)]);
}

const CATALOGUES = ['class', 'attribute', 'constraint', 'trigger', 'proc', 'namespace'];
const SCHEMA = `select ${CATALOGUES.map((name) => `(select count(*) from pg_${name}) as ${name}s`)},
  (select string_agg(tgenabled, '' order by oid) from pg_trigger) as enabled`;
const TABLES = `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`;

async function startCopy() {
  const client = await startEmbedded({ loadDataDir: await preparedDump() });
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

const spareCopies = [];

/** Loading a copy costs more than most files' tests do, so one that is closed is emptied and used again. */
async function copyEmbedded() {
  const copy = spareCopies.pop() ?? (await startCopy());
  const database = await connectEmbedded(copy.client);
  async function close() {
    await database.close();
    if (await copy.makeAsNew()) spareCopies.push(copy);
    else await copy.client.close();
  }
  let closing;
  return { ...database, close: () => (closing ??= close()) };
}

async function copyOnPostgres(serverUrl) {
  const name = await nameOfPrepared();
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
