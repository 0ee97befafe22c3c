import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { START, startWorld } from './support/world';

const { admin, signIn, addCentre, staffOf, setNow } = await startWorld();

async function setUp(options?) {
  const [centre, [organiser, player, other]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  const match = await addMatch(organiser, await centre.slot(), options);
  const listed = async () =>
    (await other.get(`/matches?centreId=${centre.id}`)).items.map(({ freePlaces }) => freePlaces);
  return { centre, organiser, player, other, match, listed, path: `/matches/${match.id}` };
}

const news = async (user) => (await user.get('/notifications')).items.map(({ type }) => type);

test('a match made later takes the pitch’s capacity and the organiser’s level, and a booking has one', async () => {
  const [centre, organiser] = await Promise.all([addCentre(), signIn({ level: 'advanced' })]);
  await admin.patch(`/pitches/${centre.pitchId}`, { format: '6v6' });
  const booking = await organiser.post('/bookings', await centre.slot());
  const create = (body) => organiser.post(`/bookings/${booking.id}/match`, body);
  const match = await create({ isPublic: false });
  assert.deepEqual(
    [
      match.capacity,
      match.occupied,
      match.level,
      match.status,
      match.isPublic,
      match.searchPublished,
      match.pricePerHeadCents,
    ],
    [12, 1, 'advanced', 'open', false, false, 667],
  );
  assert.equal(match.shareUrl, `http://127.0.0.1:3000/m/${match.shareCode}`);
  assert.match(match.shareCode, /^\w{10}$/);
  assert.equal((await create({ isPublic: false })).id, match.id);
  assert.equal((await organiser.get(`/bookings/${booking.id}`)).matchId, match.id);

  await organiser.post(`/matches/${match.id}/cancel`);
  const second = await create({ isPublic: true, level: 'beginner' });
  assert.deepEqual([second.id === match.id, second.level, second.searchPublished], [false, 'beginner', true]);
});

test('a refused booking makes no match, and a cancelled or started one gets none', async () => {
  const { centre, organiser, player, match } = await setUp();
  assert.equal(
    await player.outcome('POST', '/bookings', { ...(await centre.slot()), match: { isPublic: true } }),
    '409 slot_taken',
  );
  assert.deepEqual((await player.get('/me/matches')).items, []);
  const started = await organiser.post('/bookings', await centre.slot('11:00', 0));
  await organiser.post(`/bookings/${match.bookingId}/cancel`);
  setNow(started.startAt);
  for (const id of [match.bookingId, started.id])
    assert.equal(
      await organiser.outcome('POST', `/bookings/${id}/match`, { isPublic: true }),
      '422 match_closed',
    );
});

test('publishing lists a match, a join with guests tells the organiser, and stopping hides it', async () => {
  const { organiser, player, listed, path } = await setUp({ isPublic: false, guests: 3 });
  assert.deepEqual(await listed(), []);
  const published = await organiser.post(`${path}/publish`);
  assert.deepEqual([published.isPublic, published.searchPublished, await listed()], [true, true, [6]]);

  const joined = await player.post(`${path}/join`, { guestCount: 2 });
  assert.deepEqual(
    [joined.occupied, joined.players.map(({ userId, guestCount }) => [userId, guestCount])],
    [
      7,
      [
        [organiser.id, 3],
        [player.id, 2],
      ],
    ],
  );
  assert.deepEqual(await player.get(path), joined);
  assert.deepEqual((await player.get('/me/matches')).items, [joined]);
  const [{ type, payload }] = (await organiser.get('/notifications')).items;
  assert.deepEqual(
    [type, payload.playerName, payload.guestCount, payload.matchId],
    ['player_joined', player.displayName, 2, joined.id],
  );
  assert.equal(await player.outcome('POST', `${path}/join`, { guestCount: 0 }), '409 already_member');

  await organiser.post(`${path}/unpublish`);
  assert.deepEqual(await listed(), []);
});

test('a refused join says how many places are left, and a full match leaves the list until a removal', async () => {
  const { organiser, player, other, listed, path } = await setUp({ guests: 4 });
  await player.post(`${path}/join`, { guestCount: 3 });
  const { status, body } = await other.call('POST', `${path}/join`, { guestCount: 1 });
  assert.deepEqual([status, body.code], [422, 'match_full']);
  assert.match(body.message, /1 place is left/);
  assert.equal((await other.post(`${path}/join`, { guestCount: 0 })).status, 'full');
  assert.equal(await player.outcome('PUT', `${path}/guests`, { guestCount: 4 }), '422 match_full');
  await player.put(`${path}/guests`, { guestCount: 2 });
  await other.put(`${path}/guests`, { guestCount: 1 });
  assert.deepEqual(await listed(), []);

  const after = await organiser.delete(`${path}/players/${player.id}`);
  assert.deepEqual([after.status, after.freePlaces, await listed()], ['open', 3, [3]]);
  assert.deepEqual(await news(player), ['player_removed']);
  assert.equal(
    await player.outcome('POST', `${path}/join`, { guestCount: 0, shareCode: after.shareCode }),
    '403 not_member',
  );
  assert.equal(await player.outcome('POST', `${path}/leave`), '403 not_member');
  assert.equal((await player.get(path)).shareCode, undefined);
});

test('a player leaves and joins again, and the organiser can do neither', async () => {
  const { organiser, player, listed, path } = await setUp();
  await player.post(`${path}/join`, { guestCount: 4 });
  await times(2, () => player.post(`${path}/leave`));
  assert.deepEqual([await listed(), (await player.get('/me/matches')).items], [[9], []]);
  assert.equal((await player.post(`${path}/join`, { guestCount: 1 })).occupied, 3);
  assert.deepEqual(await news(organiser), ['player_joined', 'player_left', 'player_joined']);
  assert.equal(await organiser.outcome('POST', `${path}/leave`), '403 forbidden');
  assert.equal(await organiser.outcome('DELETE', `${path}/players/${organiser.id}`), '403 forbidden');
  assert.equal(await player.outcome('PUT', `${path}/guests`, { guestCount: 5 }), '400 invalid_input');
});

test('nothing changes from kick-off, and a match is played once it ends', async () => {
  const { organiser, player, other, match, listed, path } = await setUp();
  await player.post(`${path}/join`, { guestCount: 0 });
  setNow(match.startAt);
  assert.deepEqual([await listed(), (await player.get(path)).status], [[], 'open']);
  const attempts = [
    [other, 'POST', 'join', { guestCount: 0 }],
    [player, 'PUT', 'guests', { guestCount: 1 }],
    [player, 'POST', 'leave'],
    [organiser, 'DELETE', `players/${player.id}`],
    [organiser, 'POST', 'cancel'],
    [organiser, 'POST', 'publish'],
  ];
  for (const [user, method, action, body] of attempts)
    assert.equal(await user.outcome(method, `${path}/${action}`, body), '422 match_closed', action);
  setNow(match.endAt);
  assert.deepEqual(
    [(await player.get(path)).status, (await player.get('/me/matches')).items],
    ['played', []],
  );
});

test('cancelling a match keeps the booking, tells the others once, and stays cancelled', async () => {
  const { organiser, player, other, match, listed, path } = await setUp();
  await player.post(`${path}/join`, { guestCount: 0 });
  await times(2, () => organiser.post(`${path}/cancel`));
  const booking = await organiser.get(`/bookings/${match.bookingId}`);
  assert.deepEqual([booking.status, booking.matchId, await listed()], ['confirmed', null, []]);
  assert.deepEqual([await news(player), await news(organiser)], [['match_cancelled'], ['player_joined']]);
  assert.equal(await other.outcome('POST', `${path}/join`, { guestCount: 0 }), '422 match_closed');
  setNow(match.endAt);
  assert.equal((await player.get(path)).status, 'cancelled');
});

test('cancelling a booking cancels its match and tells everyone but whoever did it', async () => {
  for (const isByStaff of [false, true]) {
    const { centre, organiser, player, other, match, path } = await setUp();
    for (const user of [player, other]) await user.post(`${path}/join`, { guestCount: 0 });
    await other.post(`${path}/leave`);
    const canceller = isByStaff ? await staffOf(centre) : organiser;
    await canceller.post(`/bookings/${match.bookingId}/cancel`, isByStaff ? { reason: 'Flood' } : {});
    assert.equal((await player.get(path)).status, 'cancelled');
    const wasTold = async (user) => (await news(user)).filter((type) => type === 'booking_cancelled').length;
    assert.deepEqual(await Promise.all([organiser, player, other].map(wasTold)), [Number(isByStaff), 1, 0]);
  }
});

test('level never refuses a join, and players never see an email', async () => {
  const { organiser, path } = await setUp({ level: 'advanced' });
  const beginner = await signIn({ level: 'beginner' });
  const seen = [
    await beginner.post(`${path}/join`, { guestCount: 0 }),
    await organiser.get('/notifications'),
    await organiser.get('/me/matches'),
  ];
  assert.doesNotMatch(JSON.stringify(seen), /@/);
});

test('a player who leaves just before being removed is kept out', async () => {
  const { organiser, player, path } = await setUp();
  await player.post(`${path}/join`, { guestCount: 2 });
  await player.post(`${path}/leave`);
  assert.equal((await organiser.delete(`${path}/players/${player.id}`)).occupied, 1);
  assert.equal(await player.outcome('POST', `${path}/join`, {}), '403 not_member');
});

test('a removed player does not find the match in the list', async () => {
  const { organiser, other, listed, path } = await setUp();
  await other.post(`${path}/join`, {});
  await organiser.delete(`${path}/players/${other.id}`);
  assert.deepEqual(await listed(), []);
});

test('a change of guests tells the organiser, and replaces an unread one about that player', async () => {
  const { organiser, player, other, path } = await setUp();
  for (const user of [player, other]) await user.post(`${path}/join`, {});
  const bring = (user, guestCount) => user.put(`${path}/guests`, { guestCount });
  const changes = async () =>
    (await organiser.get('/notifications')).items
      .filter(({ type }) => type === 'guests_changed')
      .map(({ payload }) => [payload.playerId, payload.guestCount]);
  for (const [user, count] of [
    [player, 4],
    [other, 1],
    [other, 1],
    [player, 0],
    [organiser, 1],
  ])
    await bring(user, count);
  assert.deepEqual(await changes(), [
    [player.id, 0],
    [other.id, 1],
  ]);
  await organiser.post('/notifications/read');
  await bring(player, 2);
  assert.deepEqual(await changes(), [
    [player.id, 2],
    [player.id, 0],
    [other.id, 1],
  ]);
});

test('a player joins one match at most 5 times in any hour', async () => {
  const { player, path } = await setUp();
  async function visitAfter(minutes) {
    setNow(Date.parse(START) + minutes * 60_000);
    const outcome = await player.outcome('POST', `${path}/join`, {});
    await player.post(`${path}/leave`);
    return outcome;
  }
  const outcomes = [];
  for (const minutes of [0, 30, 31, 32, 33, 59, 60, 61]) outcomes.push(await visitAfter(minutes));
  assert.deepEqual(outcomes, [...Array(5).fill('ok'), '429 rate_limited', 'ok', '429 rate_limited']);
});

test('a cancelled match says who cancelled, and gives the centre’s reason to its members alone', async () => {
  const [own, flooded] = [await setUp(), await setUp()];
  await own.organiser.post(`${own.path}/cancel`);
  await flooded.player.post(`${flooded.path}/join`, {});
  for (const { match } of [own, flooded])
    await admin.post(`/bookings/${match.bookingId}/cancel`, { reason: 'Flood' });
  const seenBy = (user, path) =>
    user.get(path).then(({ cancelledBy, cancelReason }) => [cancelledBy, cancelReason]);
  assert.deepEqual(
    [
      await seenBy(own.organiser, own.path),
      await seenBy(flooded.player, flooded.path),
      await seenBy(flooded.other, flooded.path),
    ],
    [
      ['organiser', undefined],
      ['centre', 'Flood'],
      ['centre', undefined],
    ],
  );
});

test('the organiser changes the level until kick-off', async () => {
  const { organiser, player, match, path } = await setUp();
  await organiser.patch(path, { level: 'advanced' });
  assert.equal((await player.get(path)).level, 'advanced');
  setNow(match.startAt);
  assert.equal(await organiser.outcome('PATCH', path, { level: 'beginner' }), '422 match_closed');
});

test('prices follow the currency’s smallest unit, and may be large', async () => {
  for (const [currency, pricePerSlotCents, perHead] of [
    ['JPY', 1_234_500, 123_500],
    ['VND', 120_000_000, 12_000_000],
    ['IDR', 9_000_000_000, 900_000_000],
  ]) {
    const centre = await addCentre({ currency });
    await admin.patch(`/pitches/${centre.pitchId}`, { pricePerSlotCents });
    const match = await addMatch(await signIn(), await centre.slot());
    assert.deepEqual([match.priceCents, match.pricePerHeadCents], [pricePerSlotCents, perHead]);
  }
  const { pitchId } = await addCentre({ currency: 'JPY' });
  assert.equal(
    await admin.outcome('PATCH', `/pitches/${pitchId}`, { pricePerSlotCents: 1250 }),
    '400 invalid_input',
  );
});
