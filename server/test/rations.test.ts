import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doChores } from '../background';
import { noticesOf } from './support/alerts';
import { addMatch, befriend, times, unique } from './support/client';
import { startOneSignal } from './support/onesignal';
import { START, startWorld } from './support/world';

const oneSignal = await startOneSignal();
const { admin, app, services, signIn, addCentre, mailbox, jobsDone, setNow, rows } = await startWorld(
  oneSignal.settings,
);
after(oneSignal.close);

const RATION = 6;
const listOf = async (user) => (await user.get('/notifications')).items;
const typesOf = async (user) => (await listOf(user)).map(({ type }) => type);

// A burst of them waits for OneSignal's own limit, which would keep a job from ever being done.
const withoutPushes = (user) => user.patch('/me', { notify: { matches: false } });

async function repeat(count, act) {
  for (let n = 0; n < count; n++) {
    await act(n);
    await jobsDone();
  }
}

async function hoursLater(hours = 1) {
  setNow(Date.parse(START) + hours * 3_600_000);
  await doChores(services, app.log);
  await jobsDone();
}

/** Uses up what `from` can cause to `to` in this hour. */
const pester = (from, to) =>
  repeat(RATION + 2, async () => {
    const { id } = await from.post('/friendships', { userId: to.id });
    await jobsDone();
    await from.delete(`/friendships/${id}`);
  });

test('changing guests back and forth sends a few messages, and the last state an hour later', async () => {
  const [centre, [organiser, player, waiter]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  await withoutPushes(organiser);
  // Too near kick-off for the waiting list to be let in unasked.
  const match = await addMatch(organiser, await centre.slot('12:00', 0), { guests: 4 });
  await player.post(`/matches/${match.id}/join`, { guestCount: 4 });
  await waiter.post(`/matches/${match.id}/waitlist`, {});
  await repeat(17, (n) => player.put(`/matches/${match.id}/guests`, { guestCount: n % 2 ? 4 : 3 }));
  await player.put(`/matches/${match.id}/guests`, { guestCount: 1 });
  const sent = () => [
    mailbox.mails.filter(({ to, raw }) => to.includes(waiter.email) && raw.includes('came free')).length,
    oneSignal.pushesTo(waiter).length,
  ];
  assert.deepEqual(sent(), [RATION, RATION]);

  await hoursLater();
  assert.deepEqual(sent(), [RATION + 1, RATION + 1]);
  const changes = await noticesOf(organiser, 'guests_changed');
  assert.deepEqual(
    changes.map(({ payload }) => payload.guestCount),
    [1],
  );
});

test('remaking a match on one booking alerts a few times, and then of the match that stands', async () => {
  const [centre, [organiser, player]] = await Promise.all([addCentre(), times(2, () => signIn())]);
  await withoutPushes(player);
  const evening = { localDate: '2027-01-14', localStart: '18:00', localEnd: '22:00', centreIds: [centre.id] };
  await player.post('/me/availability', evening);
  let match = await addMatch(organiser, await centre.slot());
  await jobsDone();
  await repeat(9, async () => {
    await organiser.post(`/matches/${match.id}/cancel`);
    match = await organiser.post(`/bookings/${match.bookingId}/match`, { isPublic: true });
  });
  assert.equal((await listOf(player)).length, RATION);
  await hoursLater();
  await hoursLater(2);
  const alerts = await listOf(player);
  assert.deepEqual([alerts.length, alerts[0].payload.matchId], [RATION + 1, match.id]);
});

test('the accounts of one mailbox share a ration, and nobody else’s is touched', async () => {
  const name = unique();
  const [centre, organiser, other, ...twins] = await Promise.all([
    addCentre(),
    signIn(),
    signIn(),
    ...[1, 2].map((n) => signIn({ email: `${name}+${n}@example.com` })),
  ]);
  const match = await addMatch(organiser, await centre.slot());
  await repeat(4, async (n) => {
    await twins[n % 2].post(`/matches/${match.id}/join`, {});
    await twins[n % 2].post(`/matches/${match.id}/leave`);
  });
  await other.post(`/matches/${match.id}/join`, {});
  assert.equal((await listOf(organiser)).length, RATION + 1);
  await hoursLater();
  const [newest, next] = await listOf(organiser);
  assert.deepEqual(
    [newest.type, newest.payload.playerId, next.payload.playerId],
    ['player_left', twins[1].id, other.id],
  );
});

test('hand-overs back and forth are rationed, and the players learn who organises in the end', async () => {
  const [centre, [player, ...pair]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  await Promise.all([player, ...pair].map(withoutPushes));
  const match = await addMatch(pair[0], await centre.slot());
  for (const user of [player, pair[1]]) await user.post(`/matches/${match.id}/join`, {});
  for (let n = 0; n < 17; n++)
    await pair[n % 2].put(`/matches/${match.id}/organiser`, { userId: pair[1 - (n % 2)].id });
  assert.equal((await listOf(player)).length, 2 * RATION);
  await hoursLater();
  const list = await listOf(player);
  assert.deepEqual([list.length, list[0].payload.playerId], [2 * RATION + 1, pair[1].id]);
});

test('friend requests are rationed: one that was taken back never comes, and one that stands does', async () => {
  const [pest, dropped, asked] = await times(3, () => signIn());
  for (const user of [dropped, asked]) await pester(pest, user);
  await pest.post('/friendships', { userId: asked.id });
  await jobsDone();
  assert.deepEqual([oneSignal.pushesTo(asked).length, await typesOf(asked)], [RATION, []]);
  await hoursLater();
  assert.deepEqual([await typesOf(dropped), await typesOf(asked)], [[], ['friend_request']]);
});

test('invites to matches that are called off again are rationed', async () => {
  const [centre, [organiser, friend]] = await Promise.all([addCentre(), times(2, () => signIn())]);
  await befriend(friend, organiser);
  await repeat(6, async (n) => {
    const match = await addMatch(organiser, await centre.slot(`1${n}:00`));
    await organiser.post(`/matches/${match.id}/invites`, { userId: friend.id });
    await organiser.post(`/bookings/${match.bookingId}/cancel`, {});
  });
  assert.equal((await listOf(friend)).length, RATION);
  await hoursLater();
  // Each invite that they heard of is called off, and no other.
  assert.deepEqual((await typesOf(friend)).slice(0, 6), Array(3).fill(['invite_cancelled', 'invite']).flat());
  assert.equal((await listOf(friend)).length, RATION + 1);
});

test('what the centre does, and the end of a player’s own match, are never held back', async () => {
  const [centre, [organiser, player, invitee]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  await Promise.all([organiser, player].map(withoutPushes));
  const own = await addMatch(organiser, await centre.slot('10:00'));
  const other = await addMatch(organiser, await centre.slot('11:00'));
  await pester(organiser, player);
  await pester(admin, invitee);
  await befriend(organiser, invitee);
  await organiser.post(`/matches/${other.id}/invites`, { userId: invitee.id });
  for (const { id } of [own, other]) await player.post(`/matches/${id}/join`, {});

  await organiser.post(`/matches/${own.id}/cancel`);
  for (let n = 0; n <= RATION; n++) {
    const to = { pitchId: centre.pitchId, localDate: '2027-01-15', localStart: `1${n}:00`, minutes: 60 };
    await admin.post(`/bookings/${other.bookingId}/move`, to);
  }
  await admin.post(`/bookings/${other.bookingId}/cancel`, { reason: 'Flood' });
  assert.deepEqual(await typesOf(player), [
    'booking_cancelled',
    ...Array(RATION + 1).fill('booking_moved'),
    'match_cancelled',
  ]);
  assert.equal((await typesOf(invitee))[0], 'invite_cancelled');
});

test('an invitee hears that the match or its booking is cancelled, without the centre’s reason', async () => {
  const cancellations = [
    (match, organiser) => organiser.post(`/matches/${match.id}/cancel`),
    (match, organiser) => organiser.post(`/bookings/${match.bookingId}/cancel`, {}),
    (match) => admin.post(`/bookings/${match.bookingId}/cancel`, { reason: 'Unpaid by Sam' }),
  ];
  for (const cancel of cancellations) {
    const [centre, [organiser, ...friends]] = await Promise.all([addCentre(), times(4, () => signIn())]);
    const [invitee, decliner, joiner] = friends;
    const match = await addMatch(organiser, await centre.slot(), { isPublic: false });
    const invites = [];
    for (const friend of friends) {
      await befriend(organiser, friend);
      invites.push(await organiser.post(`/matches/${match.id}/invites`, { userId: friend.id }));
    }
    await decliner.post(`/invites/${invites[1].id}/decline`);
    await joiner.post(`/invites/${invites[2].id}/accept`, {});
    await cancel(match, organiser);
    await jobsDone();
    const told = await Promise.all(friends.map((friend) => noticesOf(friend, 'invite_cancelled')));
    assert.deepEqual(
      told.map((notices) => notices.map(({ payload }) => [payload.matchId, payload.reason])),
      [[[match.id, null]], [], []],
    );
    assert.ok(
      oneSignal
        .pushesTo(invitee)
        .some(({ headings }) => headings.en === 'A match that you were invited to is off'),
    );
  }
});

test('after 10 cancellations in an hour a mailbox can still cancel, but not book', async () => {
  const name = unique();
  const [centre, ...twins] = await Promise.all([
    addCentre(),
    ...[1, 2].map((n) => signIn({ email: `${name}+${n}@example.com` })),
  ]);
  const [slot, kept] = [await centre.slot(), await twins[0].post('/bookings', await centre.slot('10:00'))];
  for (let n = 0; n < 10; n++) {
    const { id } = await twins[n % 2].post('/bookings', slot);
    await twins[n % 2].post(`/bookings/${id}/cancel`, {});
  }
  const { status, body } = await twins[0].call('POST', '/bookings', slot);
  assert.deepEqual([status, body.code], [429, 'rate_limited']);
  assert.match(body.message, /cancelled 10 bookings in the last hour/);
  await twins[0].post(`/bookings/${kept.id}/cancel`, {});
  await hoursLater();
  await twins[0].post('/bookings', slot);
});

test('a deletion takes along what was held for the account, and its held requests', async () => {
  const [pest, leaver, other] = await times(3, () => signIn());
  for (const [from, to] of [
    [pest, leaver],
    [leaver, other],
  ]) {
    await pester(from, to);
    await from.post('/friendships', { userId: to.id });
  }
  const held = () => rows(`select from held_notifications where '${leaver.id}' in (user_id, player_id)`);
  assert.equal((await held()).length, 2);
  await leaver.delete('/me');
  assert.equal((await held()).length, 0);
});

test('what was held of a player is dropped once they no longer organise, or are out', async () => {
  const [centre, [ann, bob, cat, yan]] = await Promise.all([addCentre(), times(4, () => signIn())]);
  for (const one of [ann, bob, cat, yan])
    await one.patch('/me', { notify: { matches: false, friends: false } });
  const { id } = await addMatch(ann, await centre.slot());
  for (const one of [bob, cat, yan]) await one.post(`/matches/${id}/join`, { guestCount: 0 });
  await Promise.all([pester(bob, ann), pester(yan, ann)]);
  await yan.put(`/matches/${id}/guests`, { guestCount: 2 });
  await ann.delete(`/matches/${id}/players/${yan.id}`);
  for (const [from, to] of [
    [ann, bob],
    [bob, ann],
    [ann, cat],
  ])
    await from.put(`/matches/${id}/organiser`, { userId: to.id });

  const before = await typesOf(ann);
  await hoursLater();
  assert.deepEqual(await typesOf(ann), before);
});

test('a drop-out near kick-off is told at once when the ration is used, but only a few times', async () => {
  const name = unique();
  const [centre, organiser, ...twins] = await Promise.all([
    addCentre(),
    signIn(),
    ...[1, 2].map((n) => signIn({ email: `${name}+${n}@example.com` })),
  ]);
  await withoutPushes(organiser);
  const { id, startAt } = await addMatch(organiser, await centre.slot('12:00', 0));
  setNow(Date.parse(startAt) - 50 * 60_000);
  const [player] = twins;
  await player.post(`/matches/${id}/join`, {});
  await repeat(RATION + 2, (n) => player.put(`/matches/${id}/guests`, { guestCount: 3 + (n % 2) }));
  await player.post(`/matches/${id}/leave`);
  const [{ type, payload }] = await listOf(organiser);
  assert.deepEqual([type, payload.guestCount], ['player_left', 4]);

  await repeat(RATION + 2, async (n) => {
    await twins[n % 2].post(`/matches/${id}/join`, {});
    await twins[n % 2].post(`/matches/${id}/leave`);
  });
  assert.equal((await noticesOf(organiser, 'player_left')).length, RATION);
});
