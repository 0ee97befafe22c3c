import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf, TUESDAY } from './support/desk';
import { startWorld } from './support/world';

const { admin, addCentre, signIn, staffOf, setNow } = await startWorld();

test('the callers whom a closure cancelled stay listed for all staff until their time has passed', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const [desk, colleague] = [deskOf(admin, centre), await staffOf(centre)];
  const closures = `/centres/${centre.id}/closures`;
  const toRing = async () =>
    (await colleague.get(`${closures}/callers`)).items.map(({ name, phone }) => [name, phone]);
  await player.post('/bookings', await centre.slot('10:00', 1));
  await desk.book({ localStart: '12:00', customer: { name: 'Caller 1', phone: '01 99 00 12 34' } });
  await desk.book({ localStart: '14:00', customer: { name: 'Caller 2' } });
  await desk.cancel(await desk.book({ localStart: '16:00', customer: { name: 'Caller 3' } }));
  const erased = await desk.book({ localStart: '18:00', customer: { name: 'Caller 4' } });

  const closure = { fromDate: TUESDAY, toDate: TUESDAY, reason: 'Flood', cancelBookings: true };
  const { id } = await admin.post(closures, closure);
  await admin.post(closures, closure);
  await admin.delete(`/customers/${erased.customer.id}`);
  const both = [
    ['Caller 1', '01 99 00 12 34'],
    ['Caller 2', null],
  ];
  assert.deepEqual(await toRing(), both);

  // Their bookings do not come back, so they must still be told.
  await admin.delete(`/closures/${id}`);
  assert.deepEqual(await toRing(), both);
  setNow('2027-01-12T12:00Z');
  assert.deepEqual(await toRing(), both.slice(1));
});

test('a caller is listed with their email, until they are booked for that time again', async () => {
  const centre = await addCentre();
  const desk = deskOf(admin, centre);
  const closures = `/centres/${centre.id}/closures`;
  const toRing = async () =>
    (await admin.get(`${closures}/callers`)).items.map(({ customerId, email }) => [customerId, email]);
  const customer = { name: 'Caller', email: 'caller@example.test' };
  const booked = await desk.book({ localStart: '12:00', customer });
  const closure = { fromDate: TUESDAY, toDate: TUESDAY, reason: 'Flood', cancelBookings: true };
  const { id } = await admin.post(closures, closure);
  const other = await admin.call('POST', closures, { ...closure, reason: 'Works' });
  assert.match(other.body.fields.fromDate, /already closed/);

  await admin.delete(`/closures/${id}`);
  await desk.book({ localStart: '14:00', customer });
  assert.deepEqual(await toRing(), [[booked.customer.id, customer.email]]);
  await desk.book({ localStart: '12:00', customer });
  assert.deepEqual(await toRing(), []);
});

test('a caller who makes an account after the closure has still not been told', async () => {
  const centre = await addCentre();
  const closures = `/centres/${centre.id}/closures`;
  const customer = { name: 'Later', email: 'later@example.test', phone: '01 99 00 55 55' };
  await deskOf(admin, centre).book({ localStart: '18:00', customer });
  await admin.post(closures, { fromDate: TUESDAY, toDate: TUESDAY, reason: 'Flood', cancelBookings: true });
  await signIn({ email: customer.email });
  const [{ phone, isToldByApp }] = (await admin.get(`${closures}/callers`)).items;
  assert.deepEqual([phone, isToldByApp], [customer.phone, false]);
});
