// Making and migrating a database takes seconds, so it is done once and each test file starts from a copy.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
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

async function makeDump(name) {
  const database = await openEmbedded({});
  await openQueue(database, JOBS);
  // Or each copy would replay the whole log, and carry two more databases.
  for (const template of ['template0', 'template1']) {
    await database.client.exec(`alter database ${template} is_template false`);
    await database.client.exec(`drop database ${template}`);
  }
  await database.client.exec('checkpoint');
  const dump = Buffer.from(await (await database.client.dumpDataDir('none')).arrayBuffer());
  await database.close();

  await mkdir(DUMPS, { recursive: true });
  for (const file of await readdir(DUMPS))
    if (file.endsWith('.tar') && file !== `${name}.tar`) await rm(join(DUMPS, file), { force: true });
  // Files that start together may each make one. Renaming keeps a half-written one from being read.
  const draft = join(DUMPS, `${name}.${process.pid}`);
  await writeFile(draft, dump);
  await rename(draft, join(DUMPS, `${name}.tar`));
  return dump;
}

async function copyEmbedded(name) {
  const dump = await readFile(join(DUMPS, `${name}.tar`)).catch(() => makeDump(name));
  return openEmbedded({ loadDataDir: new Blob([dump]) });
}

async function copyOnPostgres(name, serverUrl) {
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
  const name = await nameOfPrepared();
  return serverUrl ? copyOnPostgres(name, serverUrl) : copyEmbedded(name);
}
