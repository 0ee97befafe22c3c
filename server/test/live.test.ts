import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSED_UNAUTHENTICATED } from '../../src/types/protocol/live';
import { toUser } from '../live/hints';
import { runWrite } from '../writes/write';
import { addMatch, times, unique } from './support/client';
import { listenAs, openSocket } from './support/socket';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, addCentre, staffOf, url } = world;

/** What each socket hears of `change`. Hints keep their order, so a marker shows that no more will come. */
async function hintsOf(sockets, change) {
  async function drain() {
    const id = unique();
    await runWrite(world.services, async ({ hint }) => hint(['everyone'], { topic: 'listings', id }));
    const all = Object.entries(sockets).map(async ([name, socket]) => {
      await socket.hears(`listings ${id}`);
      return [name, [...new Set(socket.heard.splice(0))].filter((hint) => !hint.endsWith(id)).sort()];
    });
    return Object.fromEntries(await Promise.all(all));
  }
  await drain();
  await change();
  return drain();
}

async function setUp(isPublic) {
  const [centre, elsewhere, [organiser, player, stranger]] = await Promise.all([
    addCentre(),
    addCentre(),
    times(3, () => signIn()),
  ]);
  const people = {
    organiser,
    player,
    stranger,
    staff: await staffOf(centre),
    otherStaff: await staffOf(elsewhere),
  };
  const match = await addMatch(organiser, await centre.slot(), { isPublic });
  await player.post(`/matches/${match.id}/join`, { shareCode: match.shareCode });
  const sockets = {};
  for (const [name, user] of Object.entries(people)) sockets[name] = await listenAs(url, user);
  return { ...people, centre, match, sockets };
}

test('a cancellation is hinted to each person only as far as they may read it, and with no data', async () => {
  const { centre, match, staff, sockets } = await setUp(false);
  const [booking, game, slots] = [`booking ${match.bookingId}`, `match ${match.id}`, `schedule ${centre.id}`];
  assert.deepEqual(
    await hintsOf(sockets, () => staff.post(`/bookings/${match.bookingId}/cancel`, { reason: 'Flood' })),
    {
      organiser: [booking, game, 'my-matches', 'notifications', slots],
      player: [game, 'my-matches', 'notifications', slots],
      staff: [booking, `desk ${centre.id}`, game, slots],
      stranger: [slots],
      otherStaff: [slots],
    },
  );
  assert.doesNotMatch(JSON.stringify(sockets.organiser.messages), /Flood|cancel/);
});

test('a listed match is hinted to everyone, also as it leaves the list, and a refusal to nobody', async () => {
  const { centre, match, organiser, stranger, sockets } = await setUp(true);
  const listing = [`listings ${centre.id}`, `match ${match.id}`];
  const strangerHears = async (change) => (await hintsOf(sockets, change)).stranger;
  assert.deepEqual(await strangerHears(() => organiser.post(`/matches/${match.id}/unpublish`)), listing);
  assert.deepEqual(
    await strangerHears(() => organiser.put(`/matches/${match.id}/guests`, { guestCount: 1 })),
    [],
  );
  assert.deepEqual(await strangerHears(() => organiser.post(`/matches/${match.id}/publish`)), listing);
  assert.deepEqual(await strangerHears(() => organiser.patch('/me', { displayName: 'Renamed' })), listing);
  assert.deepEqual(
    await strangerHears(async () => stranger.call('POST', '/bookings', await centre.slot())),
    [],
  );
});

test('someone with the link hears of a private match until the link is replaced', async () => {
  const { match, organiser, player, sockets } = await setUp(false);
  sockets.stranger.send({ watch: [`link:${match.shareCode}`] });
  await sockets.stranger.hears('match');
  const strangerHears = async (change) => (await hintsOf(sockets, change)).stranger;
  const bringGuests = (guestCount) => () => player.put(`/matches/${match.id}/guests`, { guestCount });
  assert.deepEqual(await strangerHears(bringGuests(1)), [`match ${match.id}`]);
  assert.deepEqual(await strangerHears(() => organiser.post(`/matches/${match.id}/link`)), [
    `match ${match.id}`,
  ]);
  assert.deepEqual(await strangerHears(bringGuests(2)), []);
});

test('an open socket follows a role as it is gained and lost', async () => {
  const { centre, staff, stranger, player, sockets } = await setUp(false);
  const changed = await hintsOf(sockets, async () => {
    await admin.delete(`/centres/${centre.id}/staff/${staff.id}`);
    await admin.post(`/centres/${centre.id}/staff`, { email: stranger.email });
  });
  assert.deepEqual([changed.staff, changed.stranger, changed.player], [['me'], ['me'], []]);
  const booked = await hintsOf(sockets, async () => player.post('/bookings', await centre.slot('10:00')));
  assert.deepEqual(
    [booked.staff, booked.stranger],
    [[`schedule ${centre.id}`], [`desk ${centre.id}`, `schedule ${centre.id}`]],
  );
});

test('an announcement too large for one NOTIFY reaches its last listener', async () => {
  const user = await signIn();
  const socket = await listenAs(url, user);
  const crowd = Array.from({ length: 2000 }, (_, n) => toUser(String(n).padStart(64, 'x')));
  await runWrite(world.services, async ({ hint }) =>
    hint([...crowd, toUser(user.id)], { topic: 'notifications' }),
  );
  assert.ok(await socket.hears('notifications'));
});

test('a socket with no token, a bad one or a deleted account is closed, having heard nothing', async () => {
  const leaver = await signIn();
  const [silent, forged, garbled, deleted] = await Promise.all([
    openSocket(url),
    openSocket(url, 'nonsense'),
    openSocket(url),
    listenAs(url, leaver),
  ]);
  garbled.sendRaw('{');
  await leaver.delete('/me');
  await addCentre();
  const late = await openSocket(url, leaver.token);
  const codes = await Promise.all([silent, forged, garbled, deleted, late].map(({ closed }) => closed));
  assert.deepEqual(codes, Array(5).fill(CLOSED_UNAUTHENTICATED));
  assert.deepEqual(
    [silent, forged, garbled, late].flatMap(({ messages }) => messages),
    [],
  );
});

test('a socket cannot watch an audience of its choice, send without limit, or be one of very many', async () => {
  const user = await signIn();
  const [nosy, wordy] = await times(2, () => listenAs(url, user));
  nosy.send({ watch: ['admins'] });
  wordy.sendRaw('x'.repeat(10_000));
  assert.deepEqual([await nosy.closed, await wordy.closed], [1008, 1009]);
  await times(20, () => listenAs(url, user));
  assert.equal(await (await openSocket(url, user.token)).closed, 1013);
});
