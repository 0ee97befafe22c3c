import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPostgres } from '../../db/postgres';
import { unique } from '../support/client';
import { deskOf } from '../support/desk';
import { query } from '../support/postgres-cluster';
import { startWorld } from '../support/world';

// What Debian's default cluster gets on a machine without a locale.
const name = `ascii_${unique()}`;
await query(process.env.TEST_DATABASE_URL, `create database ${name} encoding 'SQL_ASCII' template template0`);
const world = await startWorld(
  {},
  await openPostgres(new URL(`/${name}`, process.env.TEST_DATABASE_URL).href),
);

test('a database without an encoding migrates, and its search knows accents and other scripts', async () => {
  const desk = deskOf(world.admin, await world.addCentre());
  const { id } = await desk.book({ customer: { name: 'Zoë Дмитрий 李明' } });
  for (const q of ['ZOE', 'дми', '李'])
    assert.deepEqual(
      (await desk.search(q)).items.map((item) => item.id),
      [id],
      q,
    );
});
