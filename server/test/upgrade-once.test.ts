import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishUpgrade } from '../upgrades/finish-upgrade';
import { times } from './support/client';
import { deskOf } from './support/desk';
import { openUpgraded, RELEASE_0_1 } from './support/releases';
import { startWorld } from './support/world';

const { tables } = RELEASE_0_1;
const world = await startWorld({}, await openUpgraded(RELEASE_0_1));
const { services } = world;

test('an upgrade that ends before its commit leaves nothing half done', async () => {
  const before = await world.dump();
  const transaction = (work, deadline) =>
    services.database.transaction(async (...handles) => {
      await work(...handles);
      throw new Error('Killed');
    }, deadline);
  await assert.rejects(
    finishUpgrade({ ...services, database: { ...services.database, transaction } }),
    /Killed/,
  );
  assert.equal(await world.dump(), before);
});

test('starts that come together index whoever booked before the search existed', async () => {
  await times(3, () => finishUpgrade(services));
  let searched = 0;
  for (const booking of tables.bookings) {
    const { email } = tables.users.find(({ id }) => id === booking.user_id);
    if (!email) continue;
    const { items } = await deskOf(world.admin, { id: booking.centre_id }).search(email);
    assert.ok(
      items.some(({ id }) => id === booking.id),
      email,
    );
    searched++;
  }
  assert.ok(searched > 0);
  assert.deepEqual(await world.rows(`select 1 from customer_terms where term = ''`), []);
});

test('a later start repairs nothing', async () => {
  await world.jobsDone();
  await world.rows(`update users set email = 'ana@xn--bcher-kva.test' where email = 'player0@example.com'`);
  const before = await world.dump();
  await finishUpgrade(services);
  assert.equal(await world.dump(), before);
});
