import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordingOf } from '../../src/types/wording/notifications';
import { deskOf, moveBody } from './support/desk';
import { addSquad, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, addCentre } = world;

test('a move that keeps the kick-off says so, and names the format of the pitch', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const booking = await player.post('/bookings', await centre.slot());
  const { id: pitchId, name, format } = centre.pitches[1];
  await admin.post(`/bookings/${booking.id}/move`, moveBody(booking, { pitchId }));
  const [notice] = await noticesOf(player, 'booking_moved');
  assert.deepEqual(wordingOf(notice).details.slice(1, 3), [
    `${name} · ${format} · ${booking.centreName}`,
    'Same kick-off as before',
  ]);
});

test('a move tells the booker and the players its new price', async () => {
  const { match, members } = await addSquad(world, [0, 0]);
  await admin.post(
    `/bookings/${match.bookingId}/move`,
    moveBody(match, { localStart: '20:00', priceCents: 15_000 }),
  );
  for (const member of members) {
    const [notice] = await noticesOf(member, 'booking_moved');
    assert.equal(wordingOf(notice).details[3], 'The pitch costs €150.00');
  }
});

test('whoever has lost a moved booking is not shown its price', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const booking = await deskOf(admin, centre).book({ customer: { name: 'Caller 1', email: player.email } });
  await admin.post(`/bookings/${booking.id}/move`, moveBody(booking, { localStart: '20:00' }));
  const priceTold = async () => (await noticesOf(player, 'booking_moved'))[0].payload.price;
  assert.deepEqual(await priceTold(), { cents: 8000, currency: 'EUR' });
  await admin.patch(`/bookings/${booking.id}`, { customerId: null, customer: { name: 'Caller 2' } });
  assert.equal(await priceTold(), undefined);
});

test('the news of a series’ move does not pass one week’s price off as that of all', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const [first] = await deskOf(admin, centre).bookAll({
    customer: { name: 'Regular', email: player.email },
    repeat: { everyWeeks: 1, until: '2027-01-26' },
  });
  await admin.post(`/bookings/${first.id}/move`, moveBody(first, { localStart: '20:00', following: true }));
  const [notice] = await noticesOf(player, 'booking_moved');
  assert.deepEqual(wordingOf(notice).details.slice(3, 5), [
    'The pitch costs €80.00',
    'Also moved: 2 more bookings. Prices may differ, so check each',
  ]);
});
