import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { drizzle as overPostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as overEmbedded } from 'drizzle-orm/pglite';
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import { migrationsFolder } from '../../db/database';
import { openEmbedded } from '../../db/embedded';
import { openPostgres } from '../../db/postgres';
import { createDatabase } from './postgres-cluster';

/** Every row that the server of commit c667bd8 wrote in a scene, and what it then answered each user. */
export const recorded = JSON.parse(readFileSync('server/test/fixtures/release-0.1.json', 'utf8'));

const RELEASED_MIGRATIONS = 3;

async function fill(client) {
  for (const [table, rows] of Object.entries(recorded.tables)) {
    await client.query(
      `insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  for (const table of ['notifications', 'attempts'])
    await client.query(`select setval('${table}_id_seq', (select max(id) from ${table}))`);
}

/** Makes a database as release 0.1 left it, closes it, and opens it as today's server does. */
export async function openUpgraded() {
  const folder = mkdtempSync(join(tmpdir(), 'football-upgrade-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const released = { migrationsFolder: join(folder, 'migrations') };
  cpSync(migrationsFolder, released.migrationsFolder, { recursive: true });
  const journalFile = join(released.migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
  writeFileSync(
    journalFile,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, RELEASED_MIGRATIONS) }),
  );

  if (process.env.TEST_DATABASE_URL) {
    const url = await createDatabase();
    const client = new pg.Client(url);
    await client.connect();
    await migratePostgres(overPostgres(client), released);
    await fill(client);
    await client.end();
    return openPostgres(url);
  }
  const dataDir = join(folder, 'postgres');
  const client = await PGlite.create({ dataDir, extensions: { btree_gist } });
  await migrateEmbedded(overEmbedded(client), released);
  await fill(client);
  await client.close();
  return openEmbedded({ dataDir });
}
