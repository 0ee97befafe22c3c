import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addSquad, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, setNow } = world;

/** A private match that its booker has handed to the last member. */
async function handedOver(guestCounts = [0, 0, 0]) {
  const scene = await addSquad(world, guestCounts, { isPublic: false, outsiders: 1 });
  const [booker, heir] = [scene.organiser, scene.members.at(-1)];
  await booker.put(`${scene.path}/organiser`, { userId: heir.id });
  return { ...scene, booker, heir };
}

test('a hand-over moves the organiser’s rights, and the booking stays whose it was', async () => {
  const { match, booker, heir, members, path } = await handedOver();
  const seen = await Promise.all([booker, heir].map((user) => user.get(path)));
  assert.deepEqual(
    seen.map(({ viewer, isOwnBooking, bookerId }) => [viewer, isOwnBooking, bookerId]),
    [
      ['player', true, booker.id],
      ['organiser', false, booker.id],
    ],
  );
  const told = await Promise.all(members.map((user) => noticesOf(user, 'organiser_changed')));
  assert.deepEqual(
    told.map(({ length }) => length),
    [0, 1, 1],
  );
  assert.deepEqual(
    [
      await booker.outcome('POST', `${path}/publish`),
      await heir.outcome('DELETE', `${path}/players/${booker.id}`),
      await heir.outcome('POST', `/bookings/${match.bookingId}/cancel`),
      await heir.outcome('POST', `${path}/leave`),
    ],
    Array(4).fill('403 forbidden'),
  );

  await booker.post(`${path}/leave`);
  assert.equal((await booker.get(path)).viewer, 'visitor');
  await heir.post(`${path}/cancel`);
  assert.equal((await noticesOf(booker, 'match_cancelled')).length, 1);
  assert.equal((await booker.get(`/bookings/${match.bookingId}`)).status, 'confirmed');
});

test('a match goes only to a member who is not kept apart, and only before kick-off', async () => {
  const {
    match,
    organiser,
    members: [, blocker, left, member],
    others,
    path,
  } = await addSquad(world, [0, 0, 0, 0]);
  await blocker.put(`/me/blocked/${organiser.id}`);
  await left.post(`${path}/leave`);
  const handTo = ({ id }) => organiser.outcome('PUT', `${path}/organiser`, { userId: id });
  assert.deepEqual(await Promise.all([blocker, left, others[0], organiser].map(handTo)), [
    '403 forbidden',
    '403 not_member',
    '403 not_member',
    'ok',
  ]);
  setNow(match.startAt);
  assert.equal(await handTo(member), '422 match_closed');
});

const GOINGS = {
  deleted: (user) => user.delete('/me'),
  suspended: (user) => admin.post(`/users/${user.id}/suspend`, { reason: 'Rude' }),
};
for (const [gone, go] of Object.entries(GOINGS)) {
  test(`a match whose organiser is ${gone} goes back to the booker, and refills`, async () => {
    const {
      booker,
      heir,
      others: [waiter],
      path,
      wait,
    } = await handedOver([4, 3, 0]);
    await wait(waiter);
    await go(heir);
    const { viewer, occupied } = await booker.get(path);
    assert.deepEqual([viewer, occupied, (await waiter.get(path)).viewer], ['organiser', 10, 'player']);
  });

  test(`a match whose booker is ${gone} is cancelled, also after they have left it`, async () => {
    const { booker, heir, path } = await handedOver();
    await booker.post(`${path}/leave`);
    await go(booker);
    assert.deepEqual(
      [(await heir.get(path)).status, (await noticesOf(heir, 'booking_cancelled')).length],
      ['cancelled', 1],
    );
  });
}

test('with the booker out, it goes to whoever is left, and with nobody left it is called off', async () => {
  const {
    booker,
    heir,
    members: [, last],
    path,
  } = await handedOver();
  await booker.post(`${path}/leave`);
  await heir.delete('/me');
  assert.equal((await last.get(path)).viewer, 'organiser');
  await last.delete('/me');
  assert.deepEqual(
    [(await booker.get(path)).status, (await noticesOf(booker, 'match_cancelled')).length],
    ['cancelled', 1],
  );
});
