import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, services, rows } = await startWorld();

async function readAllPages(user, path) {
  const pages = [await user.get(path)];
  while (pages.at(-1).nextCursor) pages.push(await user.get(`${path}&cursor=${pages.at(-1).nextCursor}`));
  return pages.map(({ items }) => items);
}

test('Find matches filters by centre, opening day and level', async () => {
  const [centre, elsewhere, [one, two]] = await Promise.all([
    addCentre({ closeTime: '02:00' }),
    addCentre({ timezone: 'Asia/Tokyo' }),
    times(2, () => signIn()),
  ]);
  const matches = {
    evening: await addMatch(one, await centre.slot('18:00', 3), { level: 'beginner' }),
    night: await addMatch(one, await centre.slot('01:00', 3), { level: 'advanced' }),
    nextDay: await addMatch(one, await centre.slot('10:00', 4), { level: 'intermediate' }),
    tokyo: await addMatch(two, await elsewhere.slot('10:00', 4), { level: 'advanced' }),
  };
  const find = async (query) =>
    (await two.get(`/matches?${query}`)).items.map(({ id }) =>
      Object.keys(matches).find((name) => matches[name].id === id),
    );
  assert.deepEqual(await find(`centreId=${centre.id}`), ['evening', 'night', 'nextDay']);
  assert.deepEqual(await find(`centreId=${centre.id}&date=2027-01-14`), ['evening', 'night']);
  assert.deepEqual(await find(`centreId=${centre.id}&level=Beginner, intermediate`), ['evening', 'nextDay']);
  assert.deepEqual(await find('date=2027-01-15'), ['tokyo', 'nextDay']);
  assert.deepEqual(await find('level=advanced'), ['night', 'tokyo']);
  assert.equal(await two.outcome('GET', '/matches?level=pro'), '400 invalid_input');
});

test('Find matches shows each change at once: a player, their name, the pitch and the centre', async () => {
  const [centre, [organiser, player]] = await Promise.all([addCentre(), times(2, () => signIn())]);
  const { id } = await addMatch(organiser, await centre.slot());
  const changes = [
    () => player.post(`/matches/${id}/join`, { guestCount: 1 }),
    () => player.patch('/me', { displayName: 'Renamed' }),
    () => organiser.patch('/me', { level: 'advanced' }),
    () => admin.patch(`/pitches/${centre.pitchId}`, { name: 'Show Court' }),
    () => admin.patch(`/centres/${centre.id}`, { name: 'New Name' }),
    () => player.delete('/me'),
  ];
  for (const change of changes) {
    const before = await organiser.get(`/matches?centreId=${centre.id}`);
    await change();
    const { items } = await organiser.get(`/matches?centreId=${centre.id}`);
    assert.notDeepEqual(items, before.items);
    assert.deepEqual(items, [await organiser.get(`/matches/${id}`)]);
  }
});

test('Find matches and Home make as many queries for 24 matches as for one, and pages miss none', async (t) => {
  const [centre, viewer, organisers] = await Promise.all([
    addCentre({ pitchCount: 8 }),
    signIn(),
    times(8, () => signIn()),
  ]);
  const ids = [];
  async function addJoinedMatch(index) {
    const { id } = await addMatch(
      organisers[index % 8],
      await centre.slot('18:00', 2 + Math.floor(index / 8), index % 8),
    );
    // More places than a player can take now, as an earlier release allowed.
    await rows(`with counted as (update matches set occupied = 3 where id = '${id}' returning id, end_at)
      insert into match_players (match_id, user_id, guest_count, status, joined_at, match_end_at)
      select id, '${viewer.id}', 1, 'joined', now(), end_at from counted`);
    ids.push(id);
  }
  const queries = t.mock.method(services.database.db.$client, 'query').mock;
  async function countQueries() {
    const counts = [];
    for (const [user, path] of [
      [viewer, `/matches?centreId=${centre.id}`],
      [viewer, '/matches'],
      [viewer, '/me/matches'],
      [organisers[0], '/me/bookings'],
    ]) {
      // The first request after a change also reads the centres.
      await user.get(path);
      queries.resetCalls();
      await user.get(path);
      counts.push(
        queries.calls.filter(({ arguments: [query] }) => !(query.text ?? query).includes('pgboss')).length,
      );
    }
    return counts;
  }

  await addJoinedMatch(0);
  const forOne = await countQueries();
  for (let index = 1; index < 24; index++) await addJoinedMatch(index);
  assert.deepEqual(await countQueries(), forOne);
  assert.ok(
    forOne.every((count) => count >= 2 && count <= 4),
    String(forOne),
  );

  assert.equal((await viewer.get('/me/matches')).items.length, 24);
  const pages = await readAllPages(viewer, `/matches?centreId=${centre.id}`);
  assert.deepEqual(
    pages.map(({ length }) => length),
    [20, 4],
  );
  assert.deepEqual(
    pages
      .flat()
      .map(({ id }) => id)
      .sort(),
    ids.sort(),
  );
});

test('notifications come newest first in pages, and reading spares what came later', async () => {
  const [centre, organiser, player] = await Promise.all([addCentre(), signIn(), signIn()]);
  const { id } = await addMatch(organiser, await centre.slot());
  for (const each of [player, ...(await times(11, () => signIn()))]) {
    await each.post(`/matches/${id}/join`, { guestCount: 0 });
    await each.post(`/matches/${id}/leave`);
  }
  const all = (await readAllPages(organiser, '/notifications?')).flat();
  assert.deepEqual(
    [all.length, new Set(all.map((each) => each.id)).size, all[0].type, all[0].readAt],
    [24, 24, 'player_left', null],
  );

  const unread = async () => (await organiser.get('/notifications/unread')).count;
  await player.post('/notifications/read');
  assert.equal(await unread(), 24);
  await organiser.post('/notifications/read', { upToId: all[2].id });
  assert.equal(await unread(), 2);
  await organiser.post('/notifications/read');
  assert.deepEqual(
    [await unread(), (await organiser.get('/notifications')).items[0].readAt],
    [0, '2027-01-11T09:00:00.000Z'],
  );
});
