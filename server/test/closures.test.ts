import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, setNow, rows } = await startWorld();

const HOLIDAY = { fromDate: '2027-01-14', toDate: '2027-01-15', reason: 'Closed for the holiday' };

const pathOf = (centre) => `/centres/${centre.id}/closures`;
const close = (centre, changes = {}) => admin.post(pathOf(centre), { ...HOLIDAY, ...changes });
const tryClosing = (centre, changes = {}) =>
  admin.outcome('POST', pathOf(centre), { ...HOLIDAY, ...changes });
const affected = async (centre, more = '') =>
  (await admin.get(`${pathOf(centre)}/affected?fromDate=${HOLIDAY.fromDate}&toDate=${HOLIDAY.toDate}${more}`))
    .items;
/** The states of each pitch's slots. */
const statesOn = async (centre, date) =>
  (await centre.schedule(date)).pitches.map(({ slots }) =>
    [...new Set(slots.map(({ state }) => state))].join(),
  );
const bookCaller = (centre, fields = {}) =>
  admin.call('POST', `/centres/${centre.id}/reservations`, {
    pitchIds: [centre.pitchId],
    localDate: HOLIDAY.toDate,
    localStart: '20:00',
    minutes: 60,
    customer: { name: 'Caller 1', phone: '01 99 00 12 34' },
    ...fields,
  });

test('a closure takes its days from every pitch, a later one too, until it is removed', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const slot = await centre.slot();
  const { id } = await close(centre);
  assert.equal((await close(centre)).id, id);
  await admin.post(`/centres/${centre.id}/pitches`, { name: 'Pitch C', format: '5v5', pricePerSlotCents: 1 });
  for (const [day, state] of [
    [13, 'free'],
    [14, 'blocked'],
    [15, 'blocked'],
    [16, 'free'],
  ])
    assert.deepEqual(await statesOn(centre, `2027-01-${day}`), [state, state, state]);
  assert.doesNotMatch(JSON.stringify(await centre.schedule(HOLIDAY.fromDate, player)), /holiday/);
  assert.equal(await player.outcome('POST', '/bookings', slot), '409 slot_taken');
  assert.equal((await bookCaller(centre, { localStart: '07:00' })).status, 409);
  assert.deepEqual(
    (await admin.get(pathOf(centre))).items.map(({ reason }) => reason),
    [HOLIDAY.reason],
  );

  await admin.delete(`/closures/${id}`);
  assert.deepEqual(await admin.get(pathOf(centre)), { items: [], today: '2027-01-11' });
  await player.post('/bookings', slot);
});

test('a closure of some pitches leaves the others and their bookings', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  await player.post('/bookings', await centre.slot());
  const pitchIds = [centre.pitches[1].id];
  assert.deepEqual(await affected(centre, `&pitchIds=${pitchIds}`), []);
  await close(centre, { pitchIds });
  assert.deepEqual(await statesOn(centre, HOLIDAY.fromDate), ['free,taken', 'blocked']);
});

test('a closure lists its bookings, is refused while they stand, and cancels them with one message', async () => {
  const [centre, [organiser, member]] = await Promise.all([addCentre(), times(2, () => signIn())]);
  const match = await addMatch(organiser, await centre.slot());
  await member.post(`/matches/${match.id}/join`, { guestCount: 0 });
  await bookCaller(centre);
  const after = await organiser.post('/bookings', await centre.slot('09:00', 5));
  assert.deepEqual(
    (await affected(centre)).map(({ name, phone, isToldByApp, localStart }) => [
      name,
      phone,
      isToldByApp,
      localStart,
    ]),
    [
      [organiser.displayName, null, true, '18:00'],
      ['Caller 1', '01 99 00 12 34', false, '20:00'],
    ],
  );
  assert.equal(await tryClosing(centre), '409 slot_taken');
  assert.deepEqual((await admin.get(pathOf(centre))).items, []);

  await close(centre, { cancelBookings: true });
  await close(centre, { cancelBookings: true });
  assert.deepEqual(await affected(centre), []);
  assert.deepEqual(
    (await organiser.get('/me/bookings')).items.map(({ id }) => id),
    [after.id],
  );
  for (const player of [organiser, member]) {
    const told = (await player.get('/notifications')).items.filter(
      ({ type }) => type === 'booking_cancelled',
    );
    assert.deepEqual(
      told.map(({ payload }) => payload.reason),
      [HOLIDAY.reason],
    );
  }
});

test('a booking that staff were not shown refuses the closure, and none is cancelled', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const shown = await player.post('/bookings', await centre.slot('18:00'));
  const unseen = await player.post('/bookings', await centre.slot('19:00'));
  const outside = await player.post('/bookings', await centre.slot('19:00', 6));
  const held = async () => (await player.get('/me/bookings')).items.length;
  assert.equal(
    await tryClosing(centre, { cancelBookings: true, shownBookingIds: [shown.id] }),
    '409 slot_taken',
  );
  assert.equal(await held(), 3);
  await close(centre, { cancelBookings: true, shownBookingIds: [shown.id, unseen.id, outside.id] });
  assert.equal(await held(), 1);
});

test('closing today leaves what has been played, and reopening leaves the days that have passed closed', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const played = await player.post('/bookings', await centre.slot('10:00'));
  const playing = await player.post('/bookings', await centre.slot('12:00'));
  setNow('2027-01-14T11:30:00Z');
  const { id } = await close(centre, { cancelBookings: true });
  const statusOf = async (booking) => (await player.get(`/bookings/${booking.id}`)).status;
  assert.deepEqual([await statusOf(played), await statusOf(playing)], ['confirmed', 'cancelled_by_centre']);

  setNow('2027-01-15T07:00:00Z');
  await admin.delete(`/closures/${id}`);
  assert.deepEqual(await statesOn(centre, HOLIDAY.toDate), ['free', 'free']);
  assert.deepEqual(await rows(`select to_date::text from closures where id = '${id}'`), [
    { to_date: HOLIDAY.fromDate },
  ]);
});

test('a closure keeps to its opening days when the hours or the zone change', async () => {
  const centre = await addCentre();
  await close(centre);
  for (const change of [
    () =>
      admin.put(`/centres/${centre.id}/hours`, {
        days: Array(7).fill({ openTime: '10:00', closeTime: '03:00' }),
      }),
    () => admin.patch(`/centres/${centre.id}`, { timezone: 'Asia/Tokyo' }),
    () => admin.patch(`/centres/${centre.id}`, { openTime: '00:00', closeTime: '00:00' }),
  ]) {
    await change();
    const days = await Promise.all([13, 14, 15, 16].map((day) => statesOn(centre, `2027-01-${day}`)));
    assert.deepEqual(
      days.map(([state]) => state),
      ['free', 'blocked', 'blocked', 'free'],
    );
  }
});

test('a closure in the past, backwards, over a year long or of another centre’s pitch is refused', async () => {
  const [centre, other] = await times(2, () => addCentre());
  for (const [field, value] of [
    ['fromDate', '2027-01-10'],
    ['toDate', '2027-01-13'],
    ['toDate', '2028-01-15'],
    ['pitchIds', [other.pitchId]],
    ['pitchIds', []],
  ]) {
    const { body } = await admin.call('POST', pathOf(centre), { ...HOLIDAY, [field]: value });
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
});
