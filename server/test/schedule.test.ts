import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, staffOf, setNow, rows } = await startWorld();

const slotsOf = async (centre, date?, viewer?) => (await centre.schedule(date, viewer)).pitches[0].slots;
const at = (slots, time) => slots.find(({ localStart }) => localStart === time);
const DAY = '2027-01-14';

test('the days of the clock changes have 14 slots, at the right instants', async () => {
  const centre = await addCentre();
  for (const [date, utc] of [
    ['2027-03-28', '16:00'],
    ['2027-10-31', '17:00'],
  ]) {
    const slots = await slotsOf(centre, date);
    assert.equal(slots.length, 14);
    assert.equal(at(slots, '18:00').startAt, `${date}T${utc}:00.000Z`);
  }
});

test('closing at or after midnight keeps the late slots under the day that opened', async () => {
  assert.equal((await slotsOf(await addCentre({ closeTime: '00:00' }), DAY)).length, 15);
  const centre = await addCentre({ openTime: '10:00', closeTime: '02:00' });
  const slots = await slotsOf(centre, DAY);
  assert.equal(slots.length, 16);
  assert.deepEqual(
    [slots[15].localDate, slots[15].localStart, slots[15].localEnd],
    ['2027-01-15', '01:00', '02:00'],
  );

  await (await signIn()).post('/bookings', { pitchId: centre.pitchId, startAt: slots[15].startAt });
  const reserved = async (date) =>
    (await admin.get(`/centres/${centre.id}/reservations?date=${date}`)).items.length;
  assert.deepEqual([await reserved(DAY), await reserved('2027-01-15')], [1, 0]);
});

test('a partial last slot is dropped', async () => {
  const slots = await slotsOf(await addCentre({ slotMinutes: 90 }), DAY);
  assert.deepEqual([slots.length, slots.at(-1).localEnd], [9, '22:30']);
});

test('the 14 days start with the day in progress, else the centre’s today', async () => {
  const [early, late] = await Promise.all([addCentre(), addCentre({ closeTime: '02:00' })]);
  setNow('2027-01-14T23:30:00Z');
  const { date, dates, pitches } = await early.schedule();
  assert.deepEqual(
    [date, dates[0], dates.at(-1), dates.length],
    ['2027-01-15', '2027-01-15', '2027-01-28', 14],
  );
  assert.equal(at(pitches[0].slots, '18:00').startAt, '2027-01-15T17:00:00.000Z');
  assert.equal((await late.schedule()).date, '2027-01-14');
  setNow('2027-01-15T01:00:00Z');
  assert.equal((await late.schedule()).date, '2027-01-15');
});

test('a slot is taken, else blocked, else past, else free, and only its booker sees it as theirs', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  await player.post('/bookings', await centre.slot('11:00', 0));
  await admin.post(`/pitches/${centre.pitchId}/blocks`, {
    startAt: '2027-01-11T11:30:00Z',
    endAt: '2027-01-11T12:00:00Z',
    reason: 'Lights',
  });
  setNow('2027-01-11T12:00:00Z');
  const slots = await slotsOf(centre, undefined, player);
  assert.deepEqual(
    slots.slice(1, 6).map(({ state, mine }) => [state, mine]),
    [
      ['past', false],
      ['taken', true],
      ['blocked', false],
      ['past', false],
      ['free', false],
    ],
  );
  assert.equal(at(await slotsOf(centre), '11:00').mine, false);
  assert.equal(at((await centre.schedule()).pitches[1].slots, '11:00').state, 'past');
});

test('after opening moves to 09:30, both slots that overlap an 18:00 booking are taken', async () => {
  const [centre, first, second] = await Promise.all([addCentre(), signIn(), signIn()]);
  await first.post('/bookings', await centre.slot('18:00'));
  await admin.patch(`/centres/${centre.id}`, { openTime: '09:30' });
  for (const [time, state, outcome] of [
    ['17:30', 'taken', '409 slot_taken'],
    ['18:30', 'taken', '409 slot_taken'],
    ['19:30', 'free', 'ok'],
  ]) {
    assert.equal(at(await slotsOf(centre, DAY), time).state, state);
    assert.equal(await second.outcome('POST', '/bookings', await centre.slot(time)), outcome);
  }
});

test('earlier closing or a closed pitch keeps the booking on both sides, and staff see the clash', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const staff = await staffOf(centre);
  for (const slot of [['20:00'], ['22:00'], ['12:00', 3, 1]])
    await player.post('/bookings', await centre.slot(...slot));
  await staff.patch(`/centres/${centre.id}`, { closeTime: '21:00' });
  await staff.patch(`/pitches/${centre.pitches[1].id}`, { active: false });

  const clashes = async (path) =>
    (await staff.get(`/centres/${centre.id}/${path}`)).items.map(({ localStart, clash }) => [
      localStart,
      clash,
    ]);
  assert.deepEqual(await clashes(`reservations?date=${DAY}`), [
    ['12:00', 'pitch_inactive'],
    ['20:00', null],
    ['22:00', 'outside_hours'],
  ]);
  assert.deepEqual(await clashes('clashes'), [
    ['12:00', 'pitch_inactive'],
    ['22:00', 'outside_hours'],
  ]);
  assert.equal((await player.get('/me/bookings')).items.length, 3);
  assert.equal((await centre.schedule()).pitches.length, 1);
});

test('a block and a booking exclude each other, until one is removed', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const slot = await centre.slot('18:00');
  const blocks = `/pitches/${centre.pitchId}/blocks`;
  const block = { startAt: '2027-01-14T17:30:00Z', endAt: '2027-01-14T19:00:00Z', reason: 'Repairs' };
  const { id } = await admin.post(blocks, block);
  assert.deepEqual(await admin.post(blocks, block), { id });
  assert.equal(await player.outcome('POST', '/bookings', slot), '409 slot_taken');
  assert.deepEqual(
    (await admin.get(`/centres/${centre.id}/reservations?date=${DAY}`)).blocks.map(
      ({ reason, localStart }) => [reason, localStart],
    ),
    [['Repairs', '18:30']],
  );

  await admin.delete(`/blocks/${id}`);
  await player.post('/bookings', slot);
  assert.equal(await admin.outcome('POST', blocks, block), '409 slot_taken');
  assert.equal(await admin.outcome('POST', blocks, { ...block, startAt: '2027-01-14T18:00:00Z' }), 'ok');
  assert.equal(await admin.outcome('POST', blocks, { ...block, endAt: block.startAt }), '400 invalid_input');
});

test('a slot has its price, and its booker gets the booking’s id', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const { id } = await player.post('/bookings', await centre.slot());
  const seenBy = async (viewer) => at(await slotsOf(centre, DAY, viewer), '18:00');
  assert.deepEqual(
    [(await seenBy(player)).priceCents, (await seenBy(player)).bookingId, (await seenBy(admin)).bookingId],
    [8000, id, undefined],
  );
});

test('cancelling and blocking is one step, for the named bookings alone, and the block refers to the booking', async () => {
  const [centre, first, second] = await Promise.all([addCentre(), signIn(), signIn()]);
  const early = await first.post('/bookings', await centre.slot('18:00'));
  const late = await second.post('/bookings', await centre.slot('19:00'));
  const outside = await first.post('/bookings', await centre.slot('10:00'));
  const block = (cancelBookingIds) =>
    admin.outcome('POST', `/pitches/${centre.pitchId}/blocks`, {
      startAt: early.startAt,
      endAt: late.endAt,
      reason: 'Roof leak',
      cancelBookingIds,
    });
  const day = () => admin.get(`/centres/${centre.id}/reservations?date=${DAY}`);

  assert.equal(await block([early.id]), '409 slot_taken');
  assert.deepEqual([(await day()).items.length, (await first.get('/notifications')).items], [3, []]);

  assert.deepEqual(
    [await block([early.id, late.id, outside.id]), await block([early.id, late.id])],
    ['ok', 'ok'],
  );
  const { items, blocks } = await day();
  assert.deepEqual(
    [items.map(({ id }) => id), blocks.map(({ reason }) => reason)],
    [[outside.id], ['Roof leak']],
  );
  assert.equal((await second.get('/notifications')).items[0].payload.reason, 'Roof leak');
  assert.deepEqual(await rows(`select reason from blocks where id = '${blocks[0].id}'`), [{ reason: null }]);
});

test('a block stays at 18:00 when the centre’s zone changes', async () => {
  const centre = await addCentre();
  await admin.post(`/pitches/${centre.pitchId}/blocks`, {
    startAt: '2027-01-14T17:00:00Z',
    endAt: '2027-01-14T18:00:00Z',
    reason: 'League',
  });
  await admin.patch(`/centres/${centre.id}`, { timezone: 'Europe/London' });
  const blocked = (await slotsOf(centre, DAY)).filter(({ state }) => state === 'blocked');
  assert.deepEqual(
    blocked.map(({ localStart, startAt }) => [localStart, startAt]),
    [['18:00', '2027-01-14T18:00:00.000Z']],
  );
});
