import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { BOOKINGS } from '../reports/bookings-csv';
import { csvOf, ROWS_PER_PAGE } from '../reports/csv';
import { asText } from '../reports/spreadsheet';
import { HOUR_MS } from '../time';
import { deskOf } from './support/desk';
import { storeBookings } from './support/stored-bookings';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, addCentre, signIn } = world;

const WEEK = 'from=2027-01-11&to=2027-01-17';
const download = (path) =>
  fetch(`${world.url}/api${path}`, { headers: { authorization: `Bearer ${admin.token}` } });
const rowsAt = async (path, delimiter = ',') =>
  parse(await (await download(path)).text(), { columns: true, delimiter });
const toTheEye = (cell) => cell.replaceAll('\u200b', '');

test('the file is UTF-8 with a mark, and has a row for each confirmed booking on the centre’s clock', async () => {
  const [centre, player] = await Promise.all([addCentre({ name: 'Étoile', closeTime: '02:00' }), signIn()]);
  const customer = { name: 'Caller 1', phone: '06 12 34 56 78', email: '1st@example.com' };
  const late = await deskOf(admin, centre).book({
    localDate: '2027-01-12',
    localStart: '00:30',
    customer,
    note: 'Bibs, balls',
    priceCents: 7990,
  });
  await deskOf(admin, centre).settle(late, 'cash');
  await player.post('/bookings', await centre.slot('18:00'));
  await player.post(
    `/bookings/${(await player.post('/bookings', await centre.slot('19:00'))).id}/cancel`,
    {},
  );

  const path = `/centres/${centre.id}/reservations.csv?${WEEK}`;
  const response = await download(path);
  assert.deepEqual(
    ['content-type', 'content-disposition'].map((name) => response.headers.get(name)),
    ['text/csv; charset=utf-8', 'attachment; filename="bookings-2027-01-11-to-2027-01-17.csv"'],
  );
  assert.match(Buffer.from(await response.arrayBuffer()).toString(), /^\ufeffCentre,[^\n]*\r\n/);
  const [first, ...others] = await rowsAt(path);
  assert.deepEqual(first, {
    Centre: 'Étoile',
    'Opening day': '2027-01-11',
    Date: '2027-01-12',
    Start: '00:30',
    End: '01:30',
    Minutes: '60',
    Pitch: 'Pitch A',
    Customer: 'Caller 1',
    Phone: '\u200b06 12 34 56 78',
    Email: '1st@example.com',
    'Booked at': 'Desk',
    Price: '79.90',
    Collected: '79.90',
    Currency: 'EUR',
    Payment: 'Cash',
    'Marked by': admin.displayName,
    Note: 'Bibs, balls',
    'Booking id': late.id,
  });
  assert.deepEqual(
    others.map((row) => [
      row.Customer,
      row.Email,
      row['Booked at'],
      row.Collected,
      row.Payment,
      row['Marked by'],
    ]),
    [[player.displayName, player.email, 'App', '0.00', 'Not paid', '']],
  );
  assert.deepEqual((await rowsAt(`${path}&separator=semicolon`, ';'))[0], {
    ...first,
    Price: '79,90',
    Collected: '79,90',
  });
});

test('what was typed stays text and unchanged to the eye, whichever separator is expected', async () => {
  const centre = await addCentre();
  const names = ['=1+1', 'Zoë; "Z"', '+1', '-2+3', '@SUM(A1)', 'A;=1+1', 'B, "=1+1', '李明'];
  for (const [index, name] of names.entries())
    await deskOf(admin, centre).book({
      localDate: '2027-01-12',
      localStart: `${10 + index}:00`,
      customer: { name },
      note: name,
    });
  const path = `/centres/${centre.id}/reservations.csv?${WEEK}`;
  const rows = await rowsAt(path);
  assert.deepEqual(
    rows.map((row) => toTheEye(row.Customer)),
    names,
  );
  assert.equal(rows[1].Customer, 'Zoë; "Z"');
  assert.doesNotMatch(await (await download(path)).text(), /[,;\n]["\s]*[=+\-@]/);
});

test('only what a spreadsheet would convert is marked', () => {
  const isMarked = (typed) => asText(typed) !== typed;
  assert.ok(['0612345678', '1e5', '3/4', '7pm', 'May 5', 'Dec-1', 'TRUE', '=a@b', "'quoted"].every(isMarked));
  assert.ok(!['', 'Pitch 1', 'May', 'True Blue', 'Étoile', 'Anne-Marie', '1st@example.com'].some(isMarked));
});

test('a long file has each booking once, and is read only as fast as it is taken', async () => {
  const centre = await addCentre({ pitchCount: 7 });
  const first = Date.parse('2027-03-01T00:00Z');
  const spans = Array.from({ length: 300 }, (_, n) => ({
    start: first + 3 * n * HOUR_MS,
    end: first + (3 * n + 1) * HOUR_MS,
  }));
  await storeBookings(world, centre, spans);
  const range = 'from=2027-03-01&to=2027-04-30';

  const rows = await rowsAt(`/centres/${centre.id}/reservations.csv?${range}`);
  assert.deepEqual([rows.length, new Set(rows.map((row) => row['Booking id'])).size], [2100, 2100]);
  assert.deepEqual([rows[0].Start, rows.at(-1).Start], ['01:00', '11:00']);
  assert.deepEqual(await rowsAt(`/reservations.csv?${range}`), rows);
  assert.equal((await admin.get(`/centres/${centre.id}/report?${range}`)).bookedCents, 2100 * 8000);

  const unread = csvOf(
    world.services.database.db,
    BOOKINGS,
    [centre],
    { from: '2027-03-01', to: '2027-04-30' },
    'comma',
  );
  await once(unread, 'readable');
  await rowsAt(`/centres/${centre.id}/reservations.csv?${range}`);
  assert.ok(String(unread.read()).split('\n').length <= ROWS_PER_PAGE + 2);
  unread.destroy();
});

test('a file that fails on its way never passes for a whole one', async () => {
  const centre = await addCentre();
  const first = Date.parse('2027-06-01T00:00Z');
  const hours = Array.from({ length: ROWS_PER_PAGE }, (_, n) => first + n * HOUR_MS);
  await storeBookings(
    world,
    centre,
    hours.map((start) => ({ start, end: start + HOUR_MS })),
  );
  // No spreadsheet cell can be made of the last booking.
  await world.rows(
    `update bookings set end_at = 'infinity' where centre_id = '${centre.id}' and start_at = to_timestamp(${hours.at(-1) / 1000})`,
  );
  await assert.rejects(
    admin.call('GET', `/centres/${centre.id}/reservations.csv?from=2027-06-01&to=2027-06-30`),
    /terminated|fetch failed/,
  );
});
