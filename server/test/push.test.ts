import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addMatch, befriend, times } from './support/client';
import { twinOf } from './support/mailboxes';
import { startOneSignal } from './support/onesignal';
import { waitFor } from './support/process';
import { START, startWorld } from './support/world';

const oneSignal = await startOneSignal();
const { admin, signIn, addCentre, jobsDone, setNow, rows, logs, nobody } = await startWorld(
  oneSignal.settings,
);
after(oneSignal.close);

async function setUp(profile?) {
  const [centre, organiser, player] = await Promise.all([addCentre(), signIn(), signIn(profile)]);
  const match = await addMatch(organiser, await centre.slot());
  return {
    centre,
    organiser,
    player,
    match,
    join: (user = player, guestCount = 0) => user.post(`/matches/${match.id}/join`, { guestCount }),
  };
}

async function typesPushedTo(user) {
  await jobsDone();
  return oneSignal.pushesTo(user).map(({ data }) => data.type);
}

/** Runs `cause` while OneSignal is in trouble, until the first call has met it. */
async function during(trouble, cause) {
  await jobsDone();
  const before = oneSignal.calls.length;
  oneSignal.state.trouble = trouble;
  await cause();
  await waitFor(() => oneSignal.calls.length > before);
  return () => delete oneSignal.state.trouble;
}

test('check 6: a join is pushed to the organiser’s secret id, in the list’s words, with the match', async () => {
  const { centre, organiser, player, match, join } = await setUp({ displayName: 'Zoë {{x}}' });
  const seenByPlayer = [await join(player, 2), await player.get(`/users/${organiser.id}`)];
  await jobsDone();
  assert.deepEqual(
    oneSignal.pushesTo(organiser).map(({ headings, contents, data }) => [headings.en, contents.en, data]),
    [
      [
        'Zoë {\u2060{x}} joined with 2 guests',
        `Thu 14 Jan, 18:00 · ${centre.name}`,
        { type: 'player_joined', matchId: match.id, opens: { matchId: match.id } },
      ],
    ],
  );
  assert.ok(!JSON.stringify(seenByPlayer).includes(organiser.pushId));
  assert.equal((await nobody.get('/config')).oneSignalAppId, oneSignal.settings.ONESIGNAL_APP_ID);
});

test('each switch governs its own pushes, and the list always fills', async () => {
  const { organiser, player, join } = await setUp();
  await organiser.patch('/me', { notify: { matches: false } });
  assert.deepEqual((await organiser.patch('/me', { notify: { chat: false } })).notify, {
    matches: false,
    friends: true,
    chat: false,
    email: true,
  });
  await join();
  await befriend(organiser, player);
  assert.deepEqual(
    [await typesPushedTo(organiser), (await organiser.get('/notifications')).items.length],
    [['friend_accepted'], 2],
  );
});

for (const trouble of [500, 429, 'hangs', 'loses']) {
  test(`when OneSignal gives ${trouble}, the join succeeds and its push is sent once afterwards`, async () => {
    const { organiser, join } = await setUp();
    const recover = await during(trouble, join);
    assert.equal((await organiser.get('/notifications/unread')).count, 1);
    recover();
    assert.deepEqual(await typesPushedTo(organiser), ['player_joined']);
    const [refused, next] = oneSignal.calls.slice(-2);
    if (trouble === 429) assert.ok(next.at - refused.at >= 3000, 'Retry-After is kept');
  });
}

test('a push that OneSignal refuses is logged, and not sent again', async () => {
  const { organiser, join } = await setUp();
  (await during(400, join))();
  assert.deepEqual(await typesPushedTo(organiser), []);
  assert.match(logs.join(''), /OneSignal refused a push/);
});

test('a push that an outage has made old news is dropped', async () => {
  const overtakings = [
    ({ match }) => setNow(match.startAt),
    ({ match, organiser }) => organiser.post(`/matches/${match.id}/cancel`),
    ({ organiser }) => organiser.post('/notifications/read'),
  ];
  for (const overtake of overtakings) {
    setNow(START);
    const scene = await setUp();
    const recover = await during(503, scene.join);
    await overtake(scene);
    recover();
    assert.deepEqual(await typesPushedTo(scene.organiser), []);
  }
});

test('one user gets 10 pushes in 15 minutes, the last kept for a cancellation, and the rest after that', async () => {
  const { centre, organiser, match, join } = await setUp();
  const other = await organiser.post('/bookings', await centre.slot('10:00'));
  for (const player of await times(6, () => signIn())) {
    await join(player);
    await player.post(`/matches/${match.id}/leave`);
  }
  await admin.post(`/bookings/${other.id}/cancel`, { reason: 'Flood' });
  await waitFor(async () => (await rows(`select from pgboss.job where name = 'push'`)).length === 3);
  const sent = oneSignal.pushesTo(organiser).map(({ data }) => data.type);
  assert.deepEqual([sent.length, sent.includes('booking_cancelled')], [10, true]);
  setNow(Date.parse(START) + 15 * 60_000);
  // The join that waited is dropped, as that player has left since.
  assert.deepEqual((await typesPushedTo(organiser)).slice(10), ['player_left', 'player_left']);
});

test('deletion removes the user at OneSignal, also after an outage', async () => {
  const leaver = await signIn();
  (await during(500, () => leaver.delete('/me')))();
  await jobsDone();
  assert.deepEqual(oneSignal.deleted, [leaver.pushId]);
});

test('a delayed push of a free place is dropped after a block or a removal, or once the player has joined', async () => {
  const [centre, [organiser, ...players]] = await Promise.all([addCentre(), times(4, () => signIn())]);
  const [, blocker, joiner] = players;
  const rude = await signIn();
  players.push(await signIn({ email: twinOf(rude) }));
  const evening = { localDate: '2027-01-14', localStart: '18:00', localEnd: '22:00', centreIds: [centre.id] };
  for (const player of players) await player.post('/me/availability', evening);
  let match;
  const recover = await during(500, async () => (match = await addMatch(organiser, await centre.slot())));
  await blocker.put(`/me/blocked/${organiser.id}`);
  for (const user of [joiner, rude]) await user.post(`/matches/${match.id}/join`, {});
  await organiser.delete(`/matches/${match.id}/players/${rude.id}`);
  await waitFor(async () => (await rows(`select from pgboss.job where state = 'active'`)).length === 0);
  recover();
  assert.deepEqual(await Promise.all(players.map(typesPushedTo)), [['match_available'], [], [], []]);
});
