import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort } from './ports';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's programs off the PATH. */
function programPath(name: string) {
  const newest = existsSync(DEBIAN_VERSIONS) && Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return newest ? join(DEBIAN_VERSIONS, String(newest), 'bin', name) : name;
}

function run(name: string, ...args: string[]) {
  // PostgreSQL refuses to run as root.
  const [program = '', ...rest] = [
    ...(process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []),
    programPath(name),
    ...args,
  ];
  execFileSync(program, rest, { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
}

/** A throwaway PostgreSQL server on loopback. */
export async function startCluster(settings: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), 'football-postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    ...settings,
  ];
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '-D',
      data,
      '-l',
      join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
    );
  const stop = () => run('pg_ctl', 'stop', '-D', data, '-m', 'immediate');

  run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}

export async function query<Row extends object>(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes a database on a server, empty or as a copy of another, and returns its address. */
export async function createDatabase(serverUrl = process.env.TEST_DATABASE_URL, template = 'template1') {
  if (!serverUrl) throw new Error('Run this through `npm run test:postgres`.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name} template ${template}`);
  return new URL(`/${name}`, serverUrl).href;
}
