import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from './support/client';
import { listenAs } from './support/socket';
import { addSquad } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, setNow } = world;

const sharesSeenBy = async (user, path) => (await user.get(path)).players.map(({ shareCents }) => shareCents);

test('80.00 over 7 places is 11.43 each and the booker’s 11.42, and a player with 2 guests owes 34.29', async () => {
  const { organiser, members, others, path } = await addSquad(world, [0, 2, 0, 1]);
  const { pricePerHeadNowCents, pricePerHeadCents, shareCents } = await members[1].get(path);
  assert.deepEqual([pricePerHeadNowCents, pricePerHeadCents, shareCents], [1143, 800, 3429]);
  const own = (user, seen) => seen.players.find(({ userId }) => userId === user.id).shareCents;
  const all = await organiser.get(path);
  assert.deepEqual(
    members.map((user) => own(user, all)),
    [1142, 3429, 1143, 2286],
  );
  assert.deepEqual((await sharesSeenBy(members[1], path)).filter(Boolean), [3429]);
  for (const outsider of [others[0], admin])
    assert.deepEqual((await sharesSeenBy(outsider, path)).filter(Boolean), []);
});

test('the shares add up to the price after kick-off too, when no place changes any more', async () => {
  const [centre, [organiser, host]] = await Promise.all([world.addCentre(), times(2, () => world.signIn())]);
  const { items } = await admin.post(`/centres/${centre.id}/reservations`, {
    pitchIds: [centre.pitchId],
    localDate: '2027-01-14',
    localStart: '18:00',
    minutes: 60,
    customer: { name: 'Caller 1', email: organiser.email },
  });
  const match = await organiser.post(`/bookings/${items[0].id}/match`, { isPublic: true });
  const path = `/matches/${match.id}`;
  await host.post(`${path}/join`, { guestCount: 2 });
  const reprice = (priceCents) => admin.patch(`/bookings/${match.bookingId}`, { priceCents });
  await reprice(6000);
  assert.deepEqual(await sharesSeenBy(organiser, path), [1500, 4500]);
  setNow(match.startAt);
  await reprice(2000);
  await reprice(1000);
  await host.delete('/me');
  assert.deepEqual(await sharesSeenBy(organiser, path), [250, 750]);
});

test('the organiser ticks who has paid, after the match too, and each player sees only their own tick', async () => {
  const {
    match,
    organiser,
    members: [, payer, other],
    others: [stranger],
    path,
  } = await addSquad(world, [0, 0, 0]);
  setNow(match.endAt);
  const tick = (user, isPaid) => organiser.outcome('PUT', `${path}/players/${user.id}/paid`, { isPaid });
  const tickSeenBy = async (user) =>
    (await user.get(path)).players.find(({ userId }) => userId === payer.id).isPaid;
  const socket = await listenAs(world.url, payer);
  assert.deepEqual(
    [await tick(payer, true), await tick(payer, true), await tick(stranger, true)],
    ['ok', 'ok', '404 not_found'],
  );
  await socket.hears(`match ${match.id}`);
  socket.close();
  assert.deepEqual(await Promise.all([organiser, payer, other].map(tickSeenBy)), [true, true, undefined]);
  await tick(payer, false);
  assert.equal(await tickSeenBy(payer), false);
});

test('guests’ names are cleaned, kept as text, trimmed with their count, and for members alone', async () => {
  const {
    organiser,
    others: [host, stranger],
    path,
  } = await addSquad(world, [0]);
  const namesSeenBy = async (user) => (await user.get(path)).players[1].guestNames;
  await host.post(`${path}/join`, {
    guestCount: 4,
    guestNames: ['  Zoë\n O’Neil ', ' ', '{"a", \\b}', 'NULL'],
  });
  assert.deepEqual(await Promise.all([organiser, stranger, admin].map(namesSeenBy)), [
    ['Zoë O’Neil', '{"a", \\b}', 'NULL'],
    undefined,
    undefined,
  ]);
  await host.put(`${path}/guests`, { guestCount: 1 });
  for (const guestNames of [['One', 'Two'], ['x'.repeat(31)], ['a\u001fb']])
    assert.equal(
      await host.outcome('PUT', `${path}/guests`, { guestCount: 1, guestNames }),
      '400 invalid_input',
    );
  assert.deepEqual(await namesSeenBy(organiser), ['Zoë O’Neil']);
});

test('guests’ names go when their host leaves, and from past matches when the host is deleted', async () => {
  const { match, others, path } = await addSquad(world, [0]);
  for (const host of others)
    await host.post(`${path}/join`, { guestCount: 1, guestNames: ['Forgotten guest'] });
  await others[0].post(`${path}/leave`);
  setNow(match.endAt);
  await others[1].delete('/me');
  assert.doesNotMatch(await world.dump(), /Forgotten guest/);
});
