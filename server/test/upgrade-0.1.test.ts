import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RELEASE_0_1 } from './support/releases';
import { startUpgraded, testKeptWhole, testNewFeatures } from './support/upgrade-cases';

const upgraded = await startUpgraded(RELEASE_0_1);
const { world, users, recorded } = upgraded;

testKeptWhole(upgraded);

test('matches that were cancelled under 0.1 say by whom', async () => {
  const cancelled = recorded.tables.matches.filter((match) => match.cancelled_at);
  const seen = await Promise.all(
    cancelled.map(({ id }) => users['player1@example.com'].get(`/matches/${id}`)),
  );
  assert.deepEqual(seen.map(({ cancelledBy, cancelReason }) => [cancelledBy, cancelReason]).sort(), [
    ['centre', 'Roof leak'],
    ['organiser', undefined],
  ]);
});

test('a removal at Firebase that 0.1 left open is finished', async () => {
  assert.ok(recorded.tables.deletion_requests.some((request) => request.auth_id));
  await world.jobsDone();
  assert.deepEqual(await world.rows('select id from deletion_requests where completed_at is null'), []);
});

testNewFeatures(upgraded);

test('the upgraded data takes new writes, and a deletion erases what 0.1 copied to a block', async () => {
  await users['player1@example.com'].delete('/me');
  assert.doesNotMatch(await world.dump(), /李明|Roof leak/);
  assert.equal((await users['player0@example.com'].get('/notifications')).items[0].type, 'player_left');
});
