import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { openUpgraded, recorded } from './support/release-0.1';
import { startWorld } from './support/world';

const world = await startWorld({}, await openUpgraded());
beforeEach(() => world.setNow(recorded.now));

const users = {};
for (const email of Object.keys(recorded.replies)) users[email] = await world.signInAgain(email);

/** `now` without the fields that `then` did not have. */
function asOf(then, now) {
  if (Array.isArray(now)) return now.map((item, index) => asOf(then?.[index], item));
  if (!then || !now || typeof now !== 'object') return now;
  return Object.fromEntries(Object.keys(then).map((key) => [key, asOf(then[key], now[key])]));
}

test('each user of 0.1 gets every reply that it gave, field for field', async () => {
  for (const [email, replies] of Object.entries(recorded.replies)) {
    for (const [path, reply] of Object.entries(replies))
      assert.deepEqual(asOf(reply, await users[email].get(path)), reply, `${email} ${path}`);
  }
});

test('every account, booking, block, match, place and notification keeps its stored values', async () => {
  for (const table of [
    'users',
    'centres',
    'pitches',
    'bookings',
    'blocks',
    'matches',
    'match_players',
    'notifications',
  ]) {
    const stored = recorded.tables[table];
    const columns = Object.keys(stored[0]).join();
    const lost =
      await world.rows(`select ${columns} from json_populate_recordset(null::${table}, $json$${JSON.stringify(stored)}$json$)
      except select ${columns} from ${table}`);
    assert.deepEqual(lost, [], table);
  }
});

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

test('the upgraded data takes new writes, and a deletion erases what 0.1 copied to a block', async () => {
  await users['player1@example.com'].delete('/me');
  assert.doesNotMatch(await world.dump(), /李明|Roof leak/);
  assert.equal((await users['player0@example.com'].get('/notifications')).items[0].type, 'player_left');
});
