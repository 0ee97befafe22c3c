// Release 0.3's scene, with centres whose history it did not record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf } from './support/desk';
import { RELEASE_0_3 } from './support/releases';
import { startUpgraded } from './support/upgrade-cases';

const tables = structuredClone(RELEASE_0_3.tables);
const USUAL = { openTime: '09:00', closeTime: '21:00' };
const plain = tables.bookings.find(({ note }) => note === 'undone');

let made = 0;
const idAt = (instant) =>
  Date.parse(instant).toString(36).padStart(9, '0') + String(made++).padStart(13, 'a');

function storeCentre(instant, fields = {}) {
  const [id, pitchId] = [idAt(instant), idAt(instant)];
  const hours = { timezone: 'Europe/Paris', open_time: '09:00', close_time: '21:00', days: null };
  tables.centres.push({ ...tables.centres[0], ...hours, id, ...fields });
  tables.pitches.push({ ...tables.pitches[0], id: pitchId, centre_id: id });
  return { id, pitchId };
}

function storeBooking({ id, pitchId }, start_at, end_at, fields = {}) {
  const row = { ...plain, id: idAt(start_at), centre_id: id, pitch_id: pitchId, start_at, end_at, ...fields };
  tables.bookings.push(row);
  return row;
}

// Still the 21st in UTC.
const opened = storeCentre('2026-12-21T23:30Z');
const neverShown = storeCentre('2026-12-01T08:00Z', { hidden: true });
const shutDown = storeCentre('2026-12-01T08:00Z', { hidden: true });
storeBooking(shutDown, '2026-12-05T10:00Z', '2026-12-05T11:00Z');
tables.earlier_openings.push({
  centre_id: shutDown.id,
  last_date: '2026-12-20',
  days: Array(7).fill({ ...USUAL, closeTime: '19:00' }),
  pitch_ids: [shutDown.pitchId],
});
tables.closures.push({
  id: idAt('2027-01-02T17:00Z'),
  centre_id: opened.id,
  from_date: '2027-01-02',
  to_date: '2027-01-02',
  start_at: '2027-01-01T23:00Z',
  end_at: '2027-01-02T23:00Z',
  reason: 'Flood',
});
const [early, overrun] = [
  ['2027-01-19T06:00Z', '2027-01-19T07:00Z'],
  ['2027-01-19T19:30Z', '2027-01-19T20:30Z'],
].map(([start, end]) => storeBooking(opened, start, end, { is_outside_hours: true }));

const { admin } = (await startUpgraded({ ...RELEASE_0_3, tables })).world;

const hoursOpen = async ({ id }, range = 'from=2026-12-01&to=2026-12-31') =>
  (await admin.get(`/centres/${id}/report?${range}`)).openMinutes / 60;

test('a stored centre was open from its first pitch, and a hidden one until its last booking', async () => {
  assert.deepEqual(
    [await hoursOpen(opened), await hoursOpen(neverShown), await hoursOpen(shutDown)],
    [120, 0, 5 * 10],
  );
});

test('a stored closure of the rest of a day keeps the hours before it', async () => {
  assert.equal(await hoursOpen(opened, 'from=2027-01-02&to=2027-01-02'), 9);
});

test('a stored booking that overruns closing clashes once its weekday is closed', async () => {
  const desk = deskOf(admin, opened);
  assert.deepEqual(await desk.clashes(), []);
  await admin.put(`/centres/${opened.id}/hours`, { days: Array(7).fill(USUAL).with(1, null) });
  assert.deepEqual(
    (await desk.clashes()).map(({ id }) => id),
    [overrun.id],
  );
  assert.equal((await desk.reread(early)).clash, null);
});
