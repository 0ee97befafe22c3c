import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, staffOf, setNow, rows } = await startWorld();

const setUp = () => Promise.all([addCentre(), signIn()]);

test('a booking reaches its player and the centre’s staff, who see the email', async () => {
  const [centre, player] = await setUp();
  const booking = await player.post('/bookings', { ...(await centre.slot('18:00')), priceCents: 8000 });
  assert.deepEqual(booking, {
    id: booking.id,
    centreId: centre.id,
    centreName: centre.name,
    addressText: '1 Test Street',
    pitchId: centre.pitchId,
    pitchName: 'Pitch A',
    startAt: '2027-01-14T17:00:00.000Z',
    endAt: '2027-01-14T18:00:00.000Z',
    localDate: '2027-01-14',
    localStart: '18:00',
    localEnd: '19:00',
    priceCents: 8000,
    currency: 'EUR',
    paidCents: 0,
    dueCents: 8000,
    status: 'confirmed',
    hasStarted: false,
    cancelReason: null,
    matchId: null,
    countsTowardLimit: true,
    cancellableUntil: '2027-01-13T17:00:00.000Z',
    localCancelDate: '2027-01-13',
    localCancelTime: '18:00',
    canCancel: true,
  });
  assert.deepEqual(await player.get('/me/bookings'), { items: [booking] });
  assert.deepEqual(await player.get(`/bookings/${booking.id}`), booking);
  const { items } = await (await staffOf(centre)).get(`/centres/${centre.id}/reservations?date=2027-01-14`);
  assert.deepEqual(
    items.map(({ id, customer }) => [id, customer.userId, customer.name, customer.email]),
    [[booking.id, player.id, player.displayName, player.email]],
  );
});

test('the limit of 3 counts bookings that have not started, across centres', async () => {
  const [[first, player], second] = await Promise.all([setUp(), addCentre()]);
  const held = await Promise.all([first.slot('11:00', 0), first.slot('12:00'), second.slot('13:00')]);
  for (const slot of held) await player.post('/bookings', slot);
  const fourth = await second.slot('14:00');
  const { status, body } = await player.call('POST', '/bookings', fourth);
  assert.deepEqual([status, body.code], [422, 'booking_limit']);
  assert.match(body.message, /at most 3/);
  assert.equal(await player.outcome('POST', '/bookings', held[1]), 'ok', 'a repeat is no new booking');
  setNow(held[0].startAt);
  assert.equal(await player.outcome('POST', '/bookings', fourth), 'ok');
  assert.equal((await player.get('/me/bookings')).items.length, 4);
});

test('book, cancel, book, cancel, book one slot', async () => {
  const [centre, player] = await setUp();
  const slot = await centre.slot();
  for (let round = 0; round < 2; round++) {
    const { id } = await player.post('/bookings', slot);
    assert.equal((await player.post(`/bookings/${id}/cancel`)).status, 'cancelled_by_user');
    assert.equal((await player.post(`/bookings/${id}/cancel`)).status, 'cancelled_by_user');
  }
  const last = await player.post('/bookings', slot);
  assert.deepEqual((await player.get('/me/bookings')).items, [last]);
});

test('a slot that is past, off the grid, outside the window or on a closed pitch is refused', async () => {
  const [centre, player] = await setUp();
  const book = (startAt, pitchId = centre.pitchId) =>
    player.outcome('POST', '/bookings', { pitchId, startAt });
  await admin.patch(`/pitches/${centre.pitches[1].id}`, { active: false });
  setNow('2027-01-11T17:01:00Z');
  for (const startAt of [
    '2027-01-11T17:00:00Z',
    '2027-01-12T17:30:00Z',
    '2027-01-12T17:00:00.001Z',
    '2027-01-12T22:00:00Z',
    '2027-01-25T08:00:00Z',
  ]) {
    assert.equal(await book(startAt), '422 slot_unavailable', startAt);
  }
  assert.equal(await book('2027-01-12T17:00:00Z', centre.pitches[1].id), '422 slot_unavailable');
  assert.equal(await book('2027-01-12T17:00:00Z', 'nowhere'), '404 not_found');
  assert.equal(await book('2027-01-24T22:00:00+01:00'), 'ok');
});

test('a booking keeps its price, and a changed price is asked again', async () => {
  const [centre, player] = await setUp();
  const [first, second] = await Promise.all([centre.slot('18:00'), centre.slot('19:00')]);
  const { id } = await player.post('/bookings', { ...first, priceCents: 8000 });
  await admin.patch(`/pitches/${centre.pitchId}`, { pricePerSlotCents: 9500 });
  assert.equal((await player.get(`/bookings/${id}`)).priceCents, 8000);
  assert.equal((await player.post('/bookings', { ...first, priceCents: 8000 })).id, id);
  const { status, body } = await player.call('POST', '/bookings', { ...second, priceCents: 8000 });
  assert.deepEqual([status, body.code, body.priceCents], [409, 'price_changed', 9500]);
  assert.equal((await player.post('/bookings', { ...second, priceCents: 9500 })).priceCents, 9500);
});

test('a player cancels until 24 elapsed hours before, also across a clock change', async () => {
  const [centre, player] = await setUp();
  setNow('2027-03-20T09:00:00Z');
  const book = (pitch) => player.post('/bookings', { pitchId: pitch.id, startAt: '2027-03-28T16:00:00Z' });
  const [inTime, late] = await Promise.all(centre.pitches.map(book));
  assert.deepEqual(
    [late.localStart, late.localCancelDate, late.localCancelTime],
    ['18:00', '2027-03-27', '17:00'],
  );
  setNow('2027-03-27T16:00:00Z');
  assert.equal(await player.outcome('POST', `/bookings/${inTime.id}/cancel`), 'ok');
  setNow('2027-03-27T16:00:00.001Z');
  assert.equal(
    await player.outcome('POST', `/bookings/${late.id}/cancel`, { reason: 'I am staff' }),
    '422 too_late',
  );
  assert.equal((await player.get(`/bookings/${late.id}`)).canCancel, false);
});

test('staff cancel with a reason until the end, and the booker is told', async () => {
  const [centre, player] = await setUp();
  const staff = await staffOf(centre);
  const [running, over] = [
    await player.post('/bookings', await centre.slot('18:00')),
    await player.post('/bookings', await centre.slot('17:00')),
  ];
  setNow(running.startAt);
  assert.equal(await staff.outcome('POST', `/bookings/${running.id}/cancel`), '400 invalid_input');
  assert.equal(
    await staff.outcome('POST', `/bookings/${over.id}/cancel`, { reason: 'Leak' }),
    '422 too_late',
  );
  await staff.post(`/bookings/${running.id}/cancel`, { reason: 'Leak' });

  const { status, cancelReason } = await player.get(`/bookings/${running.id}`);
  assert.deepEqual([status, cancelReason], ['cancelled_by_centre', 'Leak']);
  const told = (await player.get('/notifications')).items.map(({ type, payload }) => [
    type,
    payload.bookingId,
    payload.reason,
    payload.isOwnBooking,
  ]);
  assert.deepEqual(told, [['booking_cancelled', running.id, 'Leak', true]]);
  assert.deepEqual((await staff.get('/notifications')).items, []);
});

test('the database itself refuses overlapping confirmed bookings', async () => {
  const [centre, player] = await setUp();
  const { id } = await player.post('/bookings', await centre.slot());
  const copyLater = `insert into bookings (id, pitch_id, centre_id, user_id, start_at, end_at, opening_day, status, price_cents, currency, created_at)
    select 'copy', pitch_id, centre_id, user_id, start_at + interval '30 minutes',
    end_at + interval '30 minutes', opening_day, status, price_cents, currency, created_at from bookings where id = '${id}'`;
  await assert.rejects(rows(copyLater), (error) => error.cause.code === '23P01');
});

test('a slot whose length or currency is not as shown is asked again', async () => {
  for (const [changes, terms] of [
    [{ slotMinutes: 30 }, { endAt: '2027-01-14T09:30:00.000Z' }],
    [{ currency: 'GBP' }, { currency: 'GBP' }],
  ]) {
    const [centre, player] = await setUp();
    const shown = { priceCents: 8000, currency: 'EUR', endAt: '2027-01-14T10:00:00.000Z' };
    const slot = await centre.slot('10:00');
    await admin.patch(`/centres/${centre.id}`, changes);
    const {
      status,
      body: { code, message: _, ...now },
    } = await player.call('POST', '/bookings', { ...slot, ...shown });
    assert.deepEqual([status, code, now], [409, 'price_changed', { ...shown, ...terms }]);
    assert.equal(await player.outcome('POST', '/bookings', { ...slot, ...now }), 'ok');
  }
});
