import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle as overPostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as overEmbedded } from 'drizzle-orm/pglite';
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { migrationsFolder } from '../../db/database';
import { connectEmbedded } from '../../db/embedded';
import { openPostgres } from '../../db/postgres';
import { createDatabase } from './postgres-cluster';
import { startPreparedCopy } from './prepared-database';

const releaseOf = (version, migrations) => ({
  version,
  migrations,
  ...JSON.parse(readFileSync(`server/test/fixtures/release-${version}.json`, 'utf8')),
});

// Every row that a release's server wrote in a scene, and what it then answered each user. The first two scenes begin alike.
export const RELEASE_0_1 = releaseOf('0.1', 3);
export const RELEASE_0_2 = releaseOf('0.2', 10);
export const RELEASE_0_3 = releaseOf('0.3', 12);

const insert = (client, table, rows) =>
  client.query(
    `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`,
    [JSON.stringify(rows)],
  );

async function fill(client, executeSql, { tables, queues, jobs }) {
  for (const [table, rows] of Object.entries(tables)) await insert(client, table, rows);
  const { rows: counted } = await client.query(
    `select table_name from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`,
  );
  for (const { table_name: table } of counted)
    await client.query(`select setval('${table}_id_seq', (select max(id) from ${table}))`);
  if (!queues) return;

  const boss = new PgBoss({ db: { executeSql }, schedule: false, supervise: false });
  await boss.start();
  for (const name of queues) await boss.createQueue(name);
  // Jobs wait by the database's own clock, which may be behind that of the recording.
  await insert(
    client,
    'pgboss.job',
    jobs.map((job) => ({ ...job, start_after: '2000-01-01' })),
  );
}

/** Makes a database as a release left it, and opens it as today's server does. */
export async function openUpgraded(release) {
  const folder = mkdtempSync(join(tmpdir(), 'football-upgrade-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const released = { migrationsFolder: join(folder, 'migrations') };
  cpSync(migrationsFolder, released.migrationsFolder, { recursive: true });
  const journalFile = join(released.migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  writeFileSync(
    journalFile,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, release.migrations) }),
  );

  if (process.env.TEST_DATABASE_URL) {
    const url = await createDatabase();
    const client = new pg.Client(url);
    await client.connect();
    await migratePostgres(overPostgres(client), released);
    await fill(client, (text, values) => client.query(text, values), release);
    await client.end();
    return openPostgres(url);
  }
  // Emptying a copy is much quicker than making a database.
  const client = await startPreparedCopy();
  await client.exec('drop schema public, pgboss, drizzle cascade; create schema public');
  await migrateEmbedded(overEmbedded(client), released);
  await fill(
    client,
    async (text, values) => (values ? client.query(text, values) : (await client.exec(text)).at(-1)),
    release,
  );
  const database = await connectEmbedded(client);
  return { ...database, close: () => database.close().then(() => client.close()) };
}
