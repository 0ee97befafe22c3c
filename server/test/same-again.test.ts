import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { moveBody } from './support/desk';
import { listenAs } from './support/socket';
import { addSquad, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, setNow } = world;

const invitedTo = async (organiser, { id }) =>
  (await organiser.get(`/matches/${id}/invites`)).items.map(({ to }) => to.id).sort();
const idsOf = (users) => users.map(({ id }) => id).sort();

test('Tuesday 2027-03-23 at 19:00, tapped twice: one match on the 30th at 19:00, and one invite each', async () => {
  setNow('2027-03-20T09:00:00Z');
  const { organiser, members, path } = await addSquad(world, Array(9).fill(0), {
    localStart: '19:00',
    outsiders: 0,
  });
  const [, removed, blocked, blocker, deleted, suspended, left, ...squad] = members;
  await organiser.patch(path, { level: 'advanced' });
  await organiser.delete(`${path}/players/${removed.id}`);
  await left.post(`${path}/leave`);
  setNow('2027-03-23T20:00:00Z');
  await organiser.put(`/me/blocked/${blocked.id}`);
  await blocker.put(`/me/blocked/${organiser.id}`);
  await deleted.delete('/me');
  await admin.post(`/users/${suspended.id}/suspend`, { reason: 'Rude' });

  const offer = await organiser.get(`${path}/again`);
  assert.deepEqual(
    [offer.localDate, offer.localStart, offer.inviteCount, offer.pitches[0].priceCents],
    ['2027-03-30', '19:00', 2, 8000],
  );
  const [next, twin] = await times(2, () => organiser.post(`${path}/again`, { priceCents: 8000 }));
  assert.deepEqual(twin, next);
  assert.deepEqual(
    [next.startAt, next.localStart, next.pitchName, next.level, next.isPublic, next.occupied],
    ['2027-03-30T17:00:00.000Z', '19:00', 'Pitch A', 'advanced', false, 1],
  );
  assert.deepEqual(
    [(await organiser.get('/me/bookings')).items.length, await invitedTo(organiser, next)],
    [1, idsOf(squad)],
  );
  for (const user of [removed, blocked, blocker, left, ...squad]) {
    const isInvited = squad.includes(user);
    assert.equal((await noticesOf(user, 'invite')).length, Number(isInvited));
    assert.equal((await user.get(path)).nextMatchId, isInvited ? next.id : undefined);
  }
  assert.equal((await organiser.get(`${path}/again`)).nextMatchId, next.id);
});

test('invited players are in, out or have not answered, and one who was out can still come', async () => {
  const { organiser, members, path } = await addSquad(world, [0, 0, 0, 0], { isPublic: false, outsiders: 0 });
  const [, comes, declines, silent] = members;
  const socket = await listenAs(world.url, silent);
  const next = `/matches/${(await organiser.post(`${path}/again`)).id}`;
  await Promise.all(['match', 'invites'].map(socket.hears));
  socket.close();
  const answer = async (user, how, body?) =>
    user.post(`/invites/${(await user.get(next)).inviteId}/${how}`, body);
  const answers = async () => {
    const { items } = await organiser.get(`${next}/invites`);
    return [comes, declines, silent].map(({ id }) => items.find(({ to }) => to.id === id)?.answer);
  };
  assert.deepEqual(
    (await answer(comes, 'accept', { guestCount: 1, guestNames: ['Guest 1'] })).players[1].guestNames,
    ['Guest 1'],
  );
  await answer(declines, 'decline');
  assert.deepEqual(await answers(), ['in', 'out', 'none']);

  await declines.post(`${next}/join`, {});
  await comes.post(`${next}/leave`);
  assert.deepEqual(await answers(), ['out', 'in', 'none']);
  await organiser.put(`${next}/organiser`, { userId: declines.id });
  await organiser.post(`${next}/leave`);
  assert.equal((await silent.get('/me/invites')).items.length, 1, 'the invites outlast their sender’s place');
  await silent.put(`/me/blocked/${organiser.id}`);
  assert.deepEqual(
    [(await silent.get('/me/invites')).items, await silent.outcome('GET', next)],
    [[], '403 not_member'],
  );
});

test('a link of any age leads its players to the coming match, and strangers nowhere', async () => {
  const {
    match,
    organiser,
    members: [, player],
    others: [stranger],
  } = await addSquad(world, [0, 0], { isPublic: false });
  const nextFor = async (user) => (await user.get(`/match-links/${match.shareCode}`)).nextMatchId;
  let last = match;
  for (let week = 0; week < 3; week++) {
    setNow(last.endAt);
    assert.equal(await nextFor(player), undefined);
    last = await organiser.post(`/matches/${last.id}/again`);
    assert.deepEqual([await nextFor(player), await nextFor(stranger)], [last.id, undefined]);
    await player.post(`/matches/${last.id}/join`, {});
  }
  assert.equal((await organiser.post(`/matches/${match.id}/again`)).id, last.id);
  assert.deepEqual(
    (await player.get('/me/matches?past=true')).items.map(({ nextMatchId }) => nextMatchId),
    [last.id, last.id, last.id],
  );

  await organiser.post(`/matches/${last.id}/cancel`);
  assert.equal(await nextFor(player), undefined);
  assert.equal(await organiser.outcome('POST', `/matches/${last.id}/again`), '422 match_closed');
  const anew = await organiser.post(`/matches/${match.id}/again`);
  assert.deepEqual([anew.bookingId, await nextFor(player)], [last.bookingId, anew.id]);
});

test('a taken pitch is refused with nothing made, and the others are offered at their prices', async () => {
  const {
    centre,
    organiser,
    members: [, player],
    others: [rival],
    path,
  } = await addSquad(world, [0, 0]);
  const pitchId = centre.pitches[1].id;
  await admin.patch(`/pitches/${pitchId}`, { pricePerSlotCents: 9500 });
  const offered = async () =>
    (await organiser.get(`${path}/again`)).pitches.map(
      ({ pitchName, priceCents }) => `${pitchName} ${priceCents}`,
    );
  assert.deepEqual(await offered(), ['Pitch A 8000', 'Pitch B 9500']);
  await rival.post('/bookings', await centre.slot('18:00', 10));
  assert.deepEqual(await offered(), ['Pitch B 9500']);

  const outcomes = [];
  for (const body of [{}, { pitchId, priceCents: 8000 }, { pitchId: (await world.addCentre()).pitchId }])
    outcomes.push(await organiser.outcome('POST', `${path}/again`, body));
  assert.deepEqual(outcomes, ['409 slot_taken', '409 price_changed', '400 invalid_input']);
  assert.deepEqual((await player.get('/me/invites')).items, []);
  const next = await organiser.post(`${path}/again`, { pitchId, priceCents: 9500 });
  assert.deepEqual([next.pitchName, next.priceCents], ['Pitch B', 9500]);
});

test('the limit and the window of a booking hold, and the offer says why it has no pitch', async () => {
  const { centre, organiser, path } = await addSquad(world, [0], { outsiders: 0 });
  const far = `/matches/${(await addMatch(organiser, await centre.slot('18:00', 9))).id}/again`;
  const { pitches, problem } = await organiser.get(far);
  assert.deepEqual([pitches, await organiser.outcome('POST', far)], [[], '422 slot_unavailable']);
  assert.match(problem, /14 days ahead/);
  await organiser.post('/bookings', await centre.slot('10:00'));
  assert.equal(await organiser.outcome('POST', `${path}/again`), '422 booking_limit');
});

test('a regular’s own booking is used, off the grid and beyond the window too, and so is its match', async () => {
  const [centre, [regular, player]] = await Promise.all([world.addCentre(), times(2, () => world.signIn())]);
  const { items } = await admin.post(`/centres/${centre.id}/reservations`, {
    pitchIds: [centre.pitchId],
    localDate: '2027-01-21',
    localStart: '19:30',
    minutes: 90,
    customer: { name: 'Thursday regulars', email: regular.email },
    priceCents: 10_000,
    repeat: { everyWeeks: 1, until: '2027-02-04' },
  });
  const first = await regular.post(`/bookings/${items[0].id}/match`, { isPublic: true });
  await player.post(`/matches/${first.id}/join`, {});
  assert.deepEqual(
    (await regular.get(`/matches/${first.id}/again`)).pitches.map(({ isHeld, priceCents, localEnd }) => [
      isHeld,
      priceCents,
      localEnd,
    ]),
    [[true, 10_000, '21:00']],
  );
  const second = await regular.post(`/matches/${first.id}/again`);
  assert.equal(second.bookingId, items[1].id);

  await player.post(`/matches/${second.id}/join`, {});
  const third = await regular.post(`/bookings/${items[2].id}/match`, { isPublic: false });
  assert.equal((await regular.post(`/matches/${second.id}/again`)).id, third.id);
  assert.deepEqual(
    [await invitedTo(regular, third), (await player.get(`/matches/${first.id}`)).nextMatchId],
    [[player.id], second.id],
  );
});

test('an old match is repeated on the first such weekday ahead, and never at a time that the clocks skip', async () => {
  const { organiser, path } = await addSquad(world, [0], { outsiders: 0 });
  setNow('2027-04-01T16:00:00Z');
  const { localDate, localStart } = await organiser.post(`${path}/again`);
  assert.deepEqual([localDate, localStart], ['2027-04-08', '18:00']);

  setNow('2027-03-17T12:00:00Z');
  const allNight = await world.addCentre({ openTime: '00:00', closeTime: '00:00' });
  const night = await addMatch(organiser, await allNight.slot('02:00', 4));
  assert.equal(await organiser.outcome('POST', `/matches/${night.id}/again`), '422 slot_unavailable');
});

test('after a hand-over, the organiser and the booker both tap: one match', async () => {
  const {
    organiser: booker,
    members: [, heir],
    path,
  } = await addSquad(world, [0, 0], { outsiders: 0 });
  await booker.put(`${path}/organiser`, { userId: heir.id });
  const [one, other] = await Promise.all([booker, heir].map((user) => user.post(`${path}/again`)));
  assert.deepEqual([one.id, [one.viewer, other.viewer].sort()], [other.id, ['organiser', 'visitor']]);
});

test('past matches come newest first in pages, without those that were left or cancelled', async () => {
  const [centre, [organiser, player]] = await Promise.all([
    world.addCentre(),
    times(2, () => world.signIn()),
  ]);
  const played = [];
  for (let day = 0; day < 23; day++) {
    const { id, endAt } = await addMatch(organiser, await centre.slot('18:00', 1));
    await player.post(`/matches/${id}/join`, {});
    if (day === 1) await player.post(`/matches/${id}/leave`);
    else if (day === 2) await organiser.post(`/matches/${id}/cancel`);
    else played.unshift(id);
    setNow(endAt);
  }
  const coming = await addMatch(player, await centre.slot());
  const first = await player.get('/me/matches?past=true');
  const second = await player.get(`/me/matches?past=true&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [[...first.items, ...second.items].map(({ id }) => id), second.items.length, second.nextCursor],
    [played, 1, null],
  );
  assert.deepEqual(idsOf((await player.get('/me/matches?past=false')).items), [coming.id]);
});

test('a start that is not a slot’s, and a hidden centre, are each given as the reason', async () => {
  const { centre, match, organiser, path } = await addSquad(world, [0]);
  await admin.post(`/bookings/${match.bookingId}/move`, moveBody(match, { localStart: '20:15' }));
  assert.match((await organiser.get(`${path}/again`)).problem, /^No slot starts at this time/);
  await admin.patch(`/centres/${centre.id}`, { hidden: true });
  assert.match((await organiser.get(`${path}/again`)).problem, /not taking bookings/);
});
