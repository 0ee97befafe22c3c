// Making and migrating a database takes seconds, so it is done once and each test file starts from a copy.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { lock } from 'proper-lockfile';
import { JOBS } from '../../background';
import { migrationsFolder } from '../../db/database';
import { openEmbedded } from '../../db/embedded';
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
  const database = await openEmbedded({});
  await openQueue(database, JOBS);
  // Or each copy would carry two more databases, and replay the whole log.
  for (const template of ['template0', 'template1']) {
    await database.client.exec(`alter database ${template} is_template false`);
    await database.client.exec(`drop database ${template}`);
  }
  await database.client.exec('checkpoint');
  const dump = await database.client.dumpDataDir('none');
  await database.close();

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
  return serverUrl ? copyOnPostgres(serverUrl) : openEmbedded({ loadDataDir: await preparedDump() });
}
