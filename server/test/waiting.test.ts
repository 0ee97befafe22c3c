import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend } from './support/client';
import { listenAs } from './support/socket';
import { addSquad, hoursBefore, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, setNow, rows } = world;

/** Full: the organiser with 4 guests, a party of 3, and two lone players. */
const addFull = (options?) => addSquad(world, [4, 2, 0, 0], options);

const standingOf = async (user, path) => {
  const { viewer, waitingPosition } = await user.get(path);
  return waitingPosition ?? viewer;
};
const standings = (users, path) => Promise.all(users.map((user) => standingOf(user, path)));
const counts = (users, type) => Promise.all(users.map(async (user) => (await noticesOf(user, type)).length));

test('a party of 3 waits first and a lone player second: 1 place goes to the player, 3 more to the party', async () => {
  const { organiser, members, others, path, wait } = await addFull();
  const [party, lone] = others;
  assert.equal((await wait(party, 2, { guestNames: ['Guest 1'] })).waitingPosition, 1);
  assert.equal((await wait(lone)).waitingPosition, 2);

  await members[2].post(`${path}/leave`);
  assert.deepEqual(await standings(others, path), [1, 'player']);
  await members[1].post(`${path}/leave`);
  const { occupied, waitingCount, players } = await party.get(path);
  assert.deepEqual(
    [occupied, waitingCount, players.flatMap(({ guestNames }) => guestNames)],
    [10, 0, ['Guest 1']],
  );
  assert.deepEqual(await counts(others, 'waitlist_joined'), [1, 1]);
  assert.deepEqual(await counts(others, 'place_free'), [0, 0]);
  assert.deepEqual(
    (await organiser.get('/notifications')).items
      .slice(0, 4)
      .map(({ type, payload }) => [type, payload.playerId]),
    [
      ['player_joined', party.id],
      ['player_left', members[1].id],
      ['player_joined', lone.id],
      ['player_left', members[2].id],
    ],
  );
});

const FREEINGS = {
  'a guest drops out': ({ organiser, path }) => organiser.put(`${path}/guests`, { guestCount: 3 }),
  'a player is removed': ({ organiser, members, path }) =>
    organiser.delete(`${path}/players/${members[2].id}`),
  'a player is deleted': ({ members }) => members[2].delete('/me'),
  'a player is suspended': ({ members }) => admin.post(`/users/${members[2].id}/suspend`, { reason: 'Rude' }),
};
for (const [when, free] of Object.entries(FREEINGS)) {
  test(`the first waiter gets the place when ${when}`, async () => {
    const scene = await addFull();
    for (const user of scene.others) await scene.wait(user);
    await free(scene);
    assert.deepEqual(await standings(scene.others, scene.path), ['player', 1]);
  });
}

test('a place frees 2 hours before kick-off: those who fit are alerted, and the first to tap has it', async () => {
  const { match, members, others, path, wait } = await addFull({ outsiders: 4, isPublic: false });
  const [early, first, second, party] = others;
  for (const user of others) await wait(user, user === party ? 1 : 0);
  setNow(hoursBefore(match, 3));
  await members[2].post(`${path}/leave`);
  assert.equal(await standingOf(early, path), 'player');

  setNow(hoursBefore(match, 2));
  await members[3].post(`${path}/leave`);
  assert.deepEqual(await counts(others, 'place_free'), [0, 1, 1, 0]);
  const { freePlaces, fillsFromWaitingList, waitingPosition } = await wait(first);
  assert.deepEqual([freePlaces, fillsFromWaitingList, waitingPosition], [1, false, 1]);
  await second.post(`${path}/join`, {});
  assert.equal(await first.outcome('POST', `${path}/join`, {}), '422 match_full');
  assert.deepEqual(await standings(others, path), ['player', 1, 'player', 2]);
});

test('a waiter reads a private match and hears of it, but has no chat, link or guests’ names', async () => {
  const {
    match,
    organiser,
    others: [waiter],
    path,
    wait,
  } = await addFull({ isPublic: false });
  assert.equal(await waiter.outcome('POST', `${path}/waitlist`, {}), '403 not_member');
  await wait(waiter);
  const socket = await listenAs(world.url, waiter);
  await organiser.put(`${path}/guests`, { guestCount: 4, guestNames: ['Guest 1'] });
  await socket.hears(`match ${match.id}`);
  socket.close();

  const seen = await waiter.get(path);
  assert.deepEqual(
    [seen.viewer, seen.shareCode, seen.players[0].guestNames, seen.waitingParty],
    ['visitor', undefined, undefined, { guestCount: 0, guestNames: [] }],
  );
  assert.deepEqual((await waiter.get('/me/waiting')).items, [seen]);
  assert.deepEqual((await waiter.get('/me/matches')).items, []);
  for (const [method, tail, body] of [
    ['GET', 'chat'],
    ['GET', 'messages'],
    ['POST', 'messages', { text: 'Hello' }],
  ])
    assert.equal(await waiter.outcome(method, `${path}/${tail}`, body), '403 not_member');

  assert.equal((await waiter.delete(`${path}/waitlist`)).waitingPosition, null);
  assert.equal(await waiter.outcome('DELETE', `${path}/waitlist`, { shareCode: match.shareCode }), 'ok');
  assert.deepEqual(
    [await waiter.outcome('GET', path), (await waiter.get('/me/waiting')).items],
    ['403 not_member', []],
  );
});

test('a party that changes keeps its position, one that withdraws loses it, and one that fits is in', async () => {
  const { members, others, path, wait } = await addFull({ outsiders: 3 });
  const [first, second, late] = others;
  await wait(first, 3);
  await wait(second, 2);
  assert.equal((await wait(first, 2)).waitingPosition, 1);
  await first.delete(`${path}/waitlist`);
  assert.equal((await wait(first, 2)).waitingPosition, 2);

  for (const member of members.slice(2)) await member.post(`${path}/leave`);
  assert.equal((await wait(late)).viewer, 'player');
  assert.equal((await wait(first)).viewer, 'player');
  assert.equal(await standingOf(second, path), 1);
});

test('only someone who may join can wait, and the list has a limit', async () => {
  const {
    match,
    organiser,
    members,
    others: [blocked, last],
    path,
  } = await addFull();
  await organiser.put(`/me/blocked/${blocked.id}`);
  await organiser.delete(`${path}/players/${members[2].id}`);
  const outcomeOf = (user) => user.outcome('POST', `${path}/waitlist`, { guestCount: 4 });
  assert.deepEqual(await Promise.all([blocked, members[2], members[1]].map(outcomeOf)), [
    '403 not_member',
    '403 not_member',
    '409 already_member',
  ]);

  await rows(
    `insert into users (id, email, created_at) select 'many' || n, n || '@many.example.com', now() from generate_series(1, 30) n`,
  );
  await rows(
    `insert into match_waiters (match_id, user_id, guest_count, match_start_at) select '${match.id}', id, 4, now() from users where id like 'many%'`,
  );
  assert.equal(await outcomeOf(last), '422 match_full');
  setNow(match.startAt);
  assert.equal(await outcomeOf(last), '422 match_closed');
});

test('an invited waiter shows as waiting, is in once admitted, and leaves the list by declining', async () => {
  const { organiser, members, others, path, wait } = await addFull();
  const invites = [];
  for (const user of others) {
    await befriend(members[1], user);
    invites.push(await members[1].post(`${path}/invites`, { userId: user.id }));
    await wait(user);
  }
  const answers = async () => {
    const { items } = await organiser.get(`${path}/invites`);
    return others.map(({ id }) => items.find(({ to }) => to.id === id).answer);
  };
  assert.deepEqual(await answers(), ['waiting', 'waiting']);
  await others[0].post(`/invites/${invites[0].id}/decline`);
  await members[2].post(`${path}/leave`);
  assert.deepEqual(await answers(), ['out', 'in']);
  assert.deepEqual(
    [(await others[1].get('/me/invites')).items, (await members[3].get(`${path}/invites`)).items],
    [[], []],
  );
});

const PARTINGS = {
  'is deleted': (waiter) => waiter.delete('/me'),
  'is suspended': (waiter) => admin.post(`/users/${waiter.id}/suspend`, { reason: 'Rude' }),
  'blocks the organiser': (waiter, { organiser }) => waiter.put(`/me/blocked/${organiser.id}`),
  'is blocked by the organiser': (waiter, { organiser }) => organiser.put(`/me/blocked/${waiter.id}`),
  'is blocked by whoever takes the match over': async (waiter, { organiser, members, path }) => {
    await members[1].put(`/me/blocked/${waiter.id}`);
    await organiser.put(`${path}/organiser`, { userId: members[1].id });
  },
};
for (const [when, part] of Object.entries(PARTINGS)) {
  test(`a waiter who ${when} is off the list`, async () => {
    const scene = await addFull();
    const {
      others: [waiter, next],
      path,
      wait,
    } = scene;
    await wait(waiter, 1, { guestNames: ['Waiting guest'] });
    await wait(next);
    await part(waiter, scene);
    assert.equal(await standingOf(next, path), 1);
    assert.deepEqual(await rows(`select from match_waiters where user_id = '${waiter.id}'`), []);
  });
}

const ENDINGS = {
  match_cancelled: ({ organiser, path }) => organiser.post(`${path}/cancel`),
  booking_cancelled: ({ organiser, match }) => organiser.post(`/bookings/${match.bookingId}/cancel`),
};
for (const [type, end] of Object.entries(ENDINGS)) {
  test(`waiters get ${type}, and wait no more`, async () => {
    const scene = await addFull({ isPublic: false });
    const [waiter] = scene.others;
    await scene.wait(waiter);
    await end(scene);
    const { status, waitingPosition } = await waiter.get(scene.path);
    assert.deepEqual(
      [status, waitingPosition, (await waiter.get('/me/waiting')).items, await counts([waiter], type)],
      ['cancelled', null, [], [1]],
    );
  });
}

test('a move takes the waiting list and the invites along, and a larger pitch lets waiters in', async () => {
  const { centre, match, organiser, others, path, wait } = await addFull({ outsiders: 3 });
  const [pair, waiter, friend] = others;
  await wait(pair, 1);
  await wait(waiter);
  await befriend(organiser, friend);
  await organiser.post(`${path}/invites`, { userId: friend.id });
  await admin.patch(`/pitches/${centre.pitches[1].id}`, { format: '6v6' });
  const moveTo = (pitch) =>
    admin.post(`/bookings/${match.bookingId}/move`, {
      pitchId: centre.pitches[pitch].id,
      localDate: '2027-01-16',
      localStart: '18:00',
      minutes: 60,
    });
  await moveTo(1);
  assert.deepEqual(await standings([pair, waiter], path), ['player', 1]);
  assert.deepEqual(await counts([pair, waiter], 'booking_moved'), [1, 1]);

  setNow(match.endAt);
  const lists = [
    pair.get('/me/matches'),
    waiter.get('/me/waiting'),
    friend.get('/me/invites'),
    pair.get('/me/matches?past=true'),
  ];
  assert.deepEqual(
    (await Promise.all(lists)).map(({ items }) => items.length),
    [1, 1, 1, 0],
  );
  await moveTo(0);
  assert.equal((await pair.get(path)).capacity, 12, 'a smaller pitch puts nobody out');
});
