// The hours that a report counts as open, as a centre opens, hides and closes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from './support/world';

const { admin, addCentre, setNow } = await startWorld();

const hoursOpen = async (at, from, to = from) =>
  (await admin.get(`${at}/report?from=${from}&to=${to}`)).openMinutes / 60;
const addAt = async (fields?) => `/centres/${(await addCentre({ closeTime: '21:00', ...fields })).id}`;

test('a centre that opens on 22 December is open for ten days of it, and the chain’s November stays', async () => {
  setNow('2026-11-01T08:00Z');
  const preparing = await addAt({ pitchCount: 1, hidden: true });
  await addAt({ pitchCount: 1 });
  setNow('2026-12-22T07:00Z');
  await admin.patch(preparing, { hidden: false });
  const brandNew = await addAt({ pitchCount: 1 });
  await addAt({ hidden: true });
  setNow('2027-01-04T08:00Z');
  for (const at of [preparing, brandNew]) assert.equal(await hoursOpen(at, '2026-12-01', '2026-12-31'), 120);
  assert.equal(await hoursOpen('', '2026-11-01', '2026-11-30'), 30 * 12);
  assert.equal(await hoursOpen('', '2026-12-31'), 3 * 12);
});

test('hiding a centre or closing a pitch keeps the hours for which it was open, today’s too', async () => {
  const centre = await addCentre({ pitchCount: 3 });
  const at = `/centres/${centre.id}`;
  setNow('2027-01-13T11:00Z');
  await admin.patch(`/pitches/${centre.pitchId}`, { active: false });
  setNow('2027-01-13T17:30Z');
  await admin.patch(at, { hidden: true });
  setNow('2027-01-13T19:00Z');
  await admin.patch(`/pitches/${centre.pitches[1].id}`, { active: false });
  setNow('2027-01-20T11:00Z');
  assert.equal(await hoursOpen(at, '2027-01-13'), 3 + 2 * 9.5);
  assert.equal(await hoursOpen(at, '2027-01-11', '2027-01-31'), 2 * 3 * 14 + 3 + 2 * 9.5);
});

test('closing the rest of today keeps the hours that were open', async () => {
  const centre = await addCentre();
  const at = `/centres/${centre.id}`;
  const close = (more) => admin.post(`${at}/closures`, { fromDate: '2027-01-12', reason: 'Flood', ...more });
  setNow('2027-01-12T11:00:20Z');
  await close({ toDate: '2027-01-12', pitchIds: [centre.pitchId] });
  setNow('2027-01-12T19:30Z');
  const { id } = await close({ toDate: '2027-01-20' });
  assert.equal(await hoursOpen(at, '2027-01-12', '2027-01-20'), 3 + 11.5);

  setNow('2027-01-14T07:00Z');
  await admin.delete(`/closures/${id}`);
  assert.equal(await hoursOpen(at, '2027-01-12', '2027-01-19'), 3 + 11.5 + 6 * 2 * 14);
});

test('a closure that takes over from another counts from when the first began', async () => {
  const at = await addAt({ pitchCount: 1 });
  const close = (toDate) => admin.post(`${at}/closures`, { fromDate: '2027-01-12', toDate, reason: 'Flood' });
  setNow('2027-01-12T14:00Z');
  const { id } = await close('2027-01-13');
  setNow('2027-01-12T18:00Z');
  await close('2027-01-15');
  await admin.delete(`/closures/${id}`);
  assert.equal(await hoursOpen(at, '2027-01-12'), 6);
});
