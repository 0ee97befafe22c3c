import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexEarlierBookers } from '../search-index/terms';
import { deskOf } from './support/desk';
import { openUpgraded, RELEASE_0_2 } from './support/releases';
import { startWorld } from './support/world';

const world = await startWorld({}, await openUpgraded(RELEASE_0_2));

test('whoever booked before the search existed is found once the server has started', async () => {
  await Promise.all([1, 2].map(() => indexEarlierBookers(world.services.database)));
  let searched = 0;
  for (const booking of RELEASE_0_2.tables.bookings) {
    const { email } = RELEASE_0_2.tables.users.find(({ id }) => id === booking.user_id);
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
