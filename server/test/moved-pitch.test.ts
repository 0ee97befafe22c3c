import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordingOf } from '../../src/types/wording/notifications';
import { moveBody } from './support/desk';
import { noticesOf } from './support/squad';
import { startWorld } from './support/world';

const { admin, signIn, addCentre } = await startWorld();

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
