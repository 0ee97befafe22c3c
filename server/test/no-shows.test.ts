import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf, moveBody } from './support/desk';
import { startWorld } from './support/world';

const { admin, addCentre, setNow } = await startWorld();

test('a no-show cannot be marked before the start', async () => {
  const desk = deskOf(admin, await addCentre());
  const booking = await desk.book();
  const mark = () => admin.outcome('PUT', `/bookings/${booking.id}/settlement`, { state: 'no_show' });
  setNow(Date.parse(booking.startAt) - 1000);
  assert.deepEqual([await mark(), (await desk.reread(booking)).isNoShow], ['422 too_early', false]);
  setNow(booking.startAt);
  assert.deepEqual([await mark(), (await desk.reread(booking)).isNoShow], ['ok', true]);
});

test('a no-show that is moved to a later time is one no longer', async () => {
  const desk = deskOf(admin, await addCentre());
  const booking = await desk.book();
  setNow(booking.startAt);
  await desk.settle(booking, 'no_show');
  const moved = await admin.post(`/bookings/${booking.id}/move`, moveBody(booking, { localStart: '21:00' }));
  assert.equal(moved.isNoShow, false);
});
