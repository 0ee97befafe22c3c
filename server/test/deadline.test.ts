import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { openPrepared } from './support/prepared-database';
import { waitFor } from './support/process';

const database = await openPrepared();
after(() => database.close());

const LOCK = 4242;
const soon = () => performance.now() + 500;
const lock = (tx) => tx.execute(sql`select pg_advisory_xact_lock(${LOCK})`);
const isLockFree = async () =>
  (await database.db.execute(sql`select pg_try_advisory_xact_lock(${LOCK}) as is_free`)).rows[0].is_free;
const TOO_LONG = { message: /nothing was changed/ };
// Without the deadline these would wait for good.
const PATIENCE = { timeout: 20_000 };

test('a transaction that is still sending statements at its deadline sends no more', PATIENCE, async () => {
  const deadline = soon();
  let lateCount = 0;
  let isOver = false;
  const endless = database.transaction(async (tx) => {
    try {
      await lock(tx);
      while (lateCount < 50) {
        const isLate = performance.now() > deadline + 200;
        await tx.execute(sql`select pg_sleep(0.01)`);
        if (isLate) lateCount++;
      }
    } finally {
      isOver = true;
    }
  }, deadline);
  await assert.rejects(endless, TOO_LONG);
  assert.ok(await isLockFree());
  await waitFor(() => isOver);
  assert.ok(lateCount < 50);
});

test('one that waits for something else is undone at its deadline, and cannot go on', PATIENCE, async () => {
  let stalled;
  const waiting = database.transaction(async (tx) => {
    stalled = tx;
    await lock(tx);
    await tx.execute(sql`create table undone ()`);
    await new Promise(() => undefined);
  }, soon());
  await assert.rejects(waiting, TOO_LONG);
  assert.ok(await isLockFree());
  await assert.rejects(stalled.execute(sql`create table undone ()`));
  await database.transaction((tx) => tx.execute(sql`create table undone ()`));
});

test(
  'a statement that runs at the deadline is stopped, with those behind it',
  { skip: !process.env.TEST_DATABASE_URL && 'The embedded database runs a statement in one go' },
  async () => {
    await database.db.execute(sql`create sequence reached`);
    const slow = database.transaction(
      (tx) =>
        Promise.all([
          lock(tx),
          tx.execute(sql`select pg_sleep(5), nextval('reached')`),
          tx.execute(sql`select nextval('reached')`),
        ]),
      soon(),
    );
    await assert.rejects(slow, TOO_LONG);
    assert.ok(await isLockFree());
    const { rows } = await database.db.execute(sql`select is_called from reached`);
    assert.deepEqual(rows, [{ is_called: false }]);
  },
);

test('a statement that goes with the commit undoes the transaction when it fails', async () => {
  const failing = database.transaction(async (tx, atCommit) => {
    await tx.execute(sql`create table never_kept ()`);
    await atCommit.execute(sql`select 1 / 0`);
  });
  await assert.rejects(failing, ({ cause }) => cause.code === '22012');
  await database.transaction((tx) => tx.execute(sql`create table never_kept ()`));
});

test('one that was to go with the commit of a failed transaction never runs', async () => {
  const failing = database.transaction(async (_tx, atCommit) => {
    await atCommit.execute(sql`create table left_over ()`);
    throw new Error('Refused');
  });
  await assert.rejects(failing, /Refused/);
  await database.transaction((tx) => tx.execute(sql`create table left_over ()`));
});

test('one that runs at the deadline keeps the commit behind it from counting', PATIENCE, async () => {
  const slow = database.transaction(async (tx, atCommit) => {
    await lock(tx);
    await tx.execute(sql`create table too_late ()`);
    await atCommit.execute(sql`select pg_sleep(${process.env.TEST_DATABASE_URL ? 5 : 0.6})`);
  }, soon());
  await assert.rejects(slow, TOO_LONG);
  assert.ok(await isLockFree());
  await database.transaction((tx) => tx.execute(sql`create table too_late ()`));
});
