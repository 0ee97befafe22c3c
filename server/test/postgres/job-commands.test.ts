import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createDatabase } from '../support/postgres-cluster';
import { serverFromSource, spawnServer } from '../support/process';

const DATABASE_URL = await createDatabase();

async function run(...args) {
  const { exited, printed } = await spawnServer({ DATABASE_URL }, [await serverFromSource(), ...args]);
  return `${await exited} ${printed.stdout}${printed.stderr}`;
}

test('the program lists the failed jobs, and retries those that are named or all', async (t) => {
  assert.match(await run('failed-jobs'), /^0 No job has failed/);
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  t.after(() => client.end());
  const { rows } = await client.query(`insert into pgboss.job (name, data, start_after)
    select 'failed', '{"name": "email", "data": {}, "tries": 1, "cause": "Refused"}', now() + interval '30 days'
    from generate_series(1, 3) returning id`);

  assert.match(await run('retry-jobs', rows[0].id), /^0 1 job queued/);
  assert.match(await run('retry-jobs', rows[0].id, rows[1].id), /^1 No failed job has the id/);
  assert.match(await run('failed-jobs'), new RegExp(`${rows[1].id} +email[^]*2 jobs failed`));
  assert.match(await run('retry-jobs', '--all'), /^0 2 jobs queued/);
});
