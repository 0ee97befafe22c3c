// A request that says what its user saw is refused once that has changed, and changes nothing.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend } from './support/client';
import { deskOf, moveBody } from './support/desk';
import { addSquad } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, addCentre } = world;

const shownOf = ({ status, pitchId, startAt, endAt, priceCents, paidCents, matchId, customer }) => ({
  status,
  pitchId,
  startAt,
  endAt,
  priceCents,
  paidCents,
  matchId,
  customerId: customer?.id,
});
const shownOfMatch = ({ pitchId, startAt, endAt, priceCents, bookingPaidCents, heldCents }) => ({
  pitchId,
  startAt,
  endAt,
  priceCents,
  paidCents: bookingPaidCents,
  heldCents,
});

const move = (booking, changes) =>
  admin.post(`/bookings/${booking.bookingId ?? booking.id}/move`, moveBody(booking, changes));
const statusOf = async ({ id }) => (await admin.get(`/bookings/${id}`)).status;

async function assertChanged(request, message, code = 'booking_changed') {
  const { status, body } = await request;
  assert.deepEqual([status, body?.code], [409, code]);
  assert.match(body.message, message);
  return body;
}

/** A player's booking on Thursday at 18:00. */
async function setUp() {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const booking = await player.post('/bookings', await centre.slot());
  return { centre, player, booking, desk: deskOf(admin, centre) };
}

const CHANGES = {
  'a new time': [({ booking }) => move(booking, { localStart: '20:00' }), /Pitch A, Thu 14 Jan, 20:00–21:00/],
  'a new pitch': [({ booking, centre }) => move(booking, { pitchId: centre.pitches[1].id }), /to Pitch B/],
  'a new length': [({ booking }) => move(booking, { minutes: 90 }), /18:00–19:30/],
  'a new price': [({ booking }) => admin.patch(`/bookings/${booking.id}`, { priceCents: 5000 }), /€50.00/],
  'a payment': [({ booking, desk }) => desk.pay(booking, 3000), /paid at the centre is now €30.00/],
  'a new match': [
    ({ booking, player }) => player.post(`/bookings/${booking.id}/match`, { isPublic: false }),
    /new match/,
  ],
};

for (const [name, [change, message]] of Object.entries(CHANGES)) {
  test(`after ${name}, a cancellation by the player, the desk or a block asks again`, async () => {
    const scene = await setUp();
    const { player, booking } = scene;
    const { id, pitchId, startAt, endAt } = booking;
    const shown = shownOf(booking);
    await change(scene);

    const reason = 'Roof leak';
    const cancel = `/bookings/${id}/cancel`;
    const block = { startAt, endAt, reason, cancelBookingIds: [id], shown: { [id]: shown } };
    await assertChanged(player.call('POST', cancel, { shown }), message);
    await assertChanged(admin.call('POST', cancel, { reason, shown }), message);
    await assertChanged(admin.call('POST', `/pitches/${pitchId}/blocks`, block), message);
    assert.equal(await statusOf(booking), 'confirmed');
    assert.deepEqual((await scene.desk.day(booking.localDate)).blocks, []);

    await player.post(cancel, { shown: shownOf(await player.get(`/bookings/${id}`)) });
    assert.equal(await statusOf(booking), 'cancelled_by_user');
  });
}

test('cancelling what someone else has cancelled says so, and without `shown` still succeeds', async () => {
  const { player, booking, desk } = await setUp();
  const { id, pitchId, startAt, endAt } = booking;
  const shown = shownOf(booking);
  await desk.cancel(booking);
  const block = { startAt, endAt, reason: 'Roof leak', cancelBookingIds: [id], shown: { [id]: shown } };
  await assertChanged(
    player.call('POST', `/bookings/${id}/cancel`, { shown }),
    /centre has already cancelled/,
  );
  await assertChanged(admin.call('POST', `/pitches/${pitchId}/blocks`, block), /already cancelled/);
  assert.equal((await player.post(`/bookings/${id}/cancel`)).status, 'cancelled_by_centre');
});

test('a booking as it was shown is cancelled and its time blocked', async () => {
  const { booking, desk } = await setUp();
  const { id, pitchId, startAt, endAt } = booking;
  const shown = { [id]: shownOf(await desk.reread(booking)) };
  await admin.post(`/pitches/${pitchId}/blocks`, {
    startAt,
    endAt,
    reason: 'Leak',
    cancelBookingIds: [id],
    shown,
  });
  assert.equal(await statusOf(booking), 'cancelled_by_centre');
  assert.equal((await desk.day(booking.localDate)).blocks.length, 1);
});

test('the refusal tells nobody about a booking or a match that is not theirs', async () => {
  const { booking, player } = await setUp();
  const match = await player.post(`/bookings/${booking.id}/match`, { isPublic: false });
  const [stranger, elsewhere] = await Promise.all([signIn(), addCentre()]);
  const staff = await world.staffOf(elsewhere);
  const shown = { priceCents: 1 };
  const { id, startAt, endAt } = booking;
  const block = { startAt, endAt, reason: 'Leak', cancelBookingIds: [id], shown: { [id]: shown } };
  assert.deepEqual(
    [
      await stranger.outcome('POST', `/bookings/${id}/cancel`, { shown }),
      await staff.outcome('POST', `/pitches/${elsewhere.pitchId}/blocks`, block),
      await stranger.outcome('POST', `/matches/${match.id}/cancel`, { shown }),
      await stranger.outcome('POST', `/matches/${match.id}/leave`, { shown }),
    ],
    ['403 forbidden', 'ok', '403 forbidden', '403 not_member'],
  );
});

test('“this and following” asks again once the week has moved, or a later one has been paid', async () => {
  const desk = deskOf(admin, await addCentre());
  const weeks = await desk.bookAll({ repeat: { everyWeeks: 1, until: '2027-01-26' } });
  const cancel = (shown, shownPaid) =>
    admin.call('POST', `/bookings/${weeks[0].id}/cancel`, {
      reason: 'Over',
      following: true,
      shown,
      shownPaid,
    });

  const moved = await move(weeks[0], { localStart: '20:00' });
  await assertChanged(cancel(shownOf(weeks[0]), []), /20:00–21:00/);
  await desk.pay(weeks[2], 3000);
  await assertChanged(cancel(shownOf(moved), []), /paid on these dates has changed/);
  assert.deepEqual(await Promise.all(weeks.map(statusOf)), Array(3).fill('confirmed'));

  const { paid } = await admin.get(`/bookings/${moved.id}/following`);
  assert.equal((await cancel(shownOf(moved), paid)).status, 200);
  assert.deepEqual(await Promise.all(weeks.map(statusOf)), Array(3).fill('cancelled_by_centre'));
});

test('the desk does not cancel a booking that has passed to another customer', async () => {
  const booking = await deskOf(admin, await addCentre()).book();
  const shown = { ...shownOf(booking), customerId: 'someone-else' };
  await assertChanged(
    admin.call('POST', `/bookings/${booking.id}/cancel`, { reason: 'Off', shown }),
    /customer/,
  );
});

test('a fee is kept only at the amount that was shown', async () => {
  const { booking, desk } = await setUp();
  await desk.pay(booking, 8000);
  const shown = shownOf(await desk.cancel(booking));
  await desk.refund(booking, 3000);
  await assertChanged(admin.call('POST', `/bookings/${booking.id}/keep`, { shown }), /€50.00/);
  assert.equal((await desk.reread(booking)).dueCents, -5000);
});

test('Confirm on a slot that the desk has just given that player does not pass as the shown terms', async () => {
  const { centre, player, booking, desk } = await setUp();
  const termsAt = async (time) => {
    const slot = await centre.slot(time);
    const endAt = new Date(Date.parse(slot.startAt) + 3_600_000);
    return { ...slot, endAt, priceCents: 8000, currency: 'EUR' };
  };
  const confirm = (terms) => player.call('POST', '/bookings', { ...terms, match: { isPublic: false } });

  const noon = await termsAt('12:00');
  const customer = { name: 'Regular', email: player.email };
  const made = await desk.book({ localDate: booking.localDate, localStart: '12:00', minutes: 90, customer });
  const { priceCents, endAt } = await assertChanged(confirm(noon), /length|price/, 'price_changed');
  assert.deepEqual([priceCents, endAt], [made.priceCents, made.endAt]);
  assert.equal((await desk.reread(made)).matchId, null);
  assert.equal((await confirm({ ...noon, priceCents, endAt, isHeld: true })).body.id, made.id);

  await admin.patch(`/bookings/${booking.id}`, { priceCents: 9000 });
  await assertChanged(confirm(await termsAt('18:00')), /price/, 'price_changed');

  await move(booking, { localStart: '20:00', priceCents: 8000 });
  await assertChanged(confirm({ ...(await termsAt('20:00')), isHeld: false }), /already have/);
  await assertChanged(confirm({ ...(await termsAt('18:00')), isHeld: true }), /no longer/);
  assert.equal((await player.get('/me/bookings')).items.length, 2);
});

test('a player’s own second Confirm returns their booking', async () => {
  const { player, booking } = await setUp();
  const { pitchId, startAt, endAt, priceCents, currency } = booking;
  const again = await player.post('/bookings', {
    pitchId,
    startAt,
    endAt,
    priceCents,
    currency,
    isHeld: false,
  });
  assert.equal(again.id, booking.id);
});

test('Same again does not book another time than it offered', async () => {
  const { match, path, organiser } = await addSquad(world, [0], { outsiders: 0 });
  const [{ pitchId, startAt, priceCents }] = (await organiser.get(`${path}/again`)).pitches;
  await move(match, { localStart: '20:00' });
  await assertChanged(organiser.call('POST', `${path}/again`, { pitchId, startAt, priceCents }), /time/);
  assert.equal((await organiser.get('/me/bookings')).items.length, 1);
});

test('leaving, removing, handing over and calling off ask again once the match has changed', async () => {
  const { centre, match, path, members } = await addSquad(world, [0, 0], { outsiders: 0 });
  const [organiser, player] = members;
  const desk = deskOf(admin, centre);
  const seen = async () => shownOfMatch(await organiser.get(path));
  const own = { guestCount: 0, playerPaidCents: 0 };
  const leave = (shown) => player.call('POST', `${path}/leave`, { shown });
  const remove = (shown) => organiser.call('DELETE', `${path}/players/${player.id}`, { shown });
  const handOver = (shown) => organiser.call('PUT', `${path}/organiser`, { userId: player.id, shown });
  const callOff = (shown) => organiser.call('POST', `${path}/cancel`, { shown });

  let shown = await seen();
  await move(match, { localStart: '20:00' });
  for (const act of [leave, handOver, callOff]) await assertChanged(act(shown), /20:00–21:00/);

  shown = await seen();
  await organiser.put(`${path}/players/${player.id}/paid`, { isPaid: true });
  for (const act of [handOver, callOff]) await assertChanged(act(shown), /ticked/);
  await assertChanged(organiser.call('POST', `/bookings/${match.bookingId}/cancel`, { shown }), /ticked/);
  await assertChanged(remove(own), /has now paid €40.00/);
  await assertChanged(leave(own), /^You have now paid €40.00/);

  await player.put(`${path}/guests`, { guestCount: 2 });
  await assertChanged(remove({ guestCount: 0 }), /now brings 2 guests/);
  await assertChanged(leave({ guestCount: 0 }), /^You now bring 2 guests/);
  const after = await organiser.get(path);
  assert.deepEqual([after.status, after.organiserId, after.occupied], ['open', organiser.id, 4]);

  shown = await seen();
  await desk.cancel({ id: match.bookingId });
  await assertChanged(callOff(shown), /already been cancelled/);
});

for (const way of ['join', 'waitlist', 'accept']) {
  test(`${way} asks again once the match has moved or its price has changed`, async () => {
    const { match, path, organiser, others, playerIds } = await addSquad(world, [0]);
    const [friend] = others;
    await befriend(organiser, friend);
    const invite = await organiser.post(`${path}/invites`, { userId: friend.id });
    const address = way === 'accept' ? `/invites/${invite.id}/accept` : `${path}/${way}`;
    const shown = shownOfMatch(await friend.get(path));
    await move(match, { localStart: '20:00', priceCents: 15_000 });

    await assertChanged(friend.call('POST', address, { shown }), /20:00–21:00\. Its price is now €150\.00/);
    assert.deepEqual(await playerIds(), [organiser.id]);
    // What is paid and ticked is for members, so a guess at it is not compared.
    const guesses = { paidCents: 1, heldCents: 1 };
    await friend.post(address, { shown: { ...shownOfMatch(await friend.get(path)), ...guesses } });
    assert.ok((await playerIds()).includes(friend.id));
  });
}

test('a party is not put on the waiting list of a match that has moved', async () => {
  const { match, path, organiser, others } = await addSquad(world, [4, 4]);
  await move(match, { localStart: '20:00' });
  await assertChanged(
    others[0].call('POST', `${path}/waitlist`, { shown: { startAt: match.startAt } }),
    /moved/,
  );
  assert.equal((await organiser.get(path)).waitingCount, 0);
});
