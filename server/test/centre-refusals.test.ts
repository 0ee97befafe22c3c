// What staff cannot set up, since it would undo or contradict what the centre has.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tally, times } from './support/client';
import { startWorld } from './support/world';

const { admin, addCentre, rows } = await startWorld();

const USUAL = { openTime: '09:00', closeTime: '23:00' };
const PEAK = { weekdays: [5], from: '18:00', to: '22:00', pricePerSlotCents: 10000 };
const refusedFields = async (method, path, body) =>
  Object.keys((await admin.call(method, path, body)).body.fields ?? {});

test('one pair of times does not replace hours by weekday', async () => {
  const at = `/centres/${(await addCentre()).id}`;
  const days = Array(7).fill(USUAL).with(6, null);
  await admin.put(`${at}/hours`, { days });
  assert.deepEqual(await refusedFields('PATCH', at, { openTime: '10:00' }), ['openTime']);
  assert.deepEqual(await refusedFields('PATCH', at, { closeTime: '22:00' }), ['closeTime']);
  assert.deepEqual((await admin.get(at)).days, days);

  await admin.put(`${at}/hours`, { days: Array(7).fill(USUAL) });
  assert.equal((await admin.patch(at, { openTime: '10:00' })).days[6].openTime, '10:00');
});

test('two pitches of a centre cannot share a name, whatever the case, accents and spaces', async () => {
  const centre = await addCentre();
  const pitches = `/centres/${centre.id}/pitches`;
  const named = (name) => ({ name, format: '5v5', pricePerSlotCents: 8000 });
  const [first, second] = centre.pitches.map(({ id }) => `/pitches/${id}`);
  await admin.patch(first, { active: false });
  for (const name of ['Pitch A', 'pitcha', 'PÍTCH  À']) {
    assert.deepEqual(await refusedFields('POST', pitches, named(name)), ['name'], name);
    assert.deepEqual(await refusedFields('PATCH', second, { name }), ['name'], name);
  }
  for (const name of ['Pitch A+', 'Pitch 1.1', 'Pitch 11', 'Pitch 🔴', 'Pitch 🔵'])
    await admin.post(pitches, named(name));
  for (const name of ['Sân Đỏ', 'Sân Đô', 'か', 'が']) await admin.post(pitches, named(name));
  for (const name of ['SÂNĐỎ', 'San Do'])
    assert.deepEqual(await refusedFields('POST', pitches, named(name)), ['name'], name);

  const atOnce = await times(2, (n) => admin.outcome('PATCH', [first, second][n], { name: 'Main' }));
  assert.deepEqual(tally(atOnce), { ok: 1, '400 invalid_input': 1 });
});

test('stored pitches of one name can still be edited', async () => {
  const centre = await addCentre();
  await rows(`update pitches set name = 'Twin' where centre_id = '${centre.id}'`);
  for (const name of ['Twin', 'TWIN', 'Other'])
    assert.equal((await admin.patch(`/pitches/${centre.pitchId}`, { name, format: '6v6' })).name, name);
});

test('a block cannot overlap another, but may repeat or adjoin it', async () => {
  const { pitchId } = await addCentre();
  const block = (from, to, reason = 'Repairs') =>
    admin.outcome('POST', `/pitches/${pitchId}/blocks`, {
      startAt: `2027-01-12T${from}:00Z`,
      endAt: `2027-01-12T${to}:00Z`,
      reason,
    });
  for (const [from, to, outcome] of [
    ['10:00', '12:00', 'ok'],
    ['10:00', '12:00', 'ok'],
    ['11:00', '13:00', '409 slot_taken'],
    ['10:30', '11:00', '409 slot_taken'],
    ['09:00', '14:00', '409 slot_taken'],
    ['12:00', '13:00', 'ok'],
  ])
    assert.equal(await block(from, to), outcome, `${from}–${to}`);
  assert.equal(await block('10:00', '12:00', 'Filming'), '409 slot_taken');
});

test('a band in which no slot starts is refused, unless it was there before the hours changed', async () => {
  const at = `/centres/${(await addCentre()).id}`;
  const put = (...bands) => admin.outcome('PUT', `${at}/prices`, { bands });
  const sunday = { ...PEAK, weekdays: [7] };
  assert.equal(await put(sunday), 'ok');
  const days = [...Array(5).fill(USUAL), { openTime: '09:30', closeTime: '02:00' }, null];
  await admin.put(`${at}/hours`, { days });

  for (const never of [
    { from: '02:00', to: '09:00' },
    { from: '18:10', to: '18:50' },
    { from: '22:30', to: '09:00' },
    { weekdays: [6], from: '01:00', to: '02:00' },
    { weekdays: [7], from: '09:00', to: '12:00' },
  ])
    assert.equal(await put(sunday, { ...PEAK, ...never }), '400 invalid_input', JSON.stringify(never));
  const night = { ...PEAK, weekdays: [5, 6], from: '00:00', to: '01:00' };
  assert.equal(await put({ ...sunday, pricePerSlotCents: 1 }, night), 'ok');
});

test('bands are not replaced from a list that is out of date', async () => {
  const prices = `/centres/${(await addCentre()).id}/prices`;
  const { bands: shown } = await admin.put(prices, { bands: [PEAK] });
  await admin.put(prices, { bands: [], shown });
  const stale = { bands: [PEAK, { ...PEAK, weekdays: [1] }], shown };
  assert.equal(await admin.outcome('PUT', prices, stale), '409 price_changed');
  assert.deepEqual((await admin.get(prices)).bands, []);
});
