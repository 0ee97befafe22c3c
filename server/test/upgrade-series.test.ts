// Release 0.3 kept a series' customer and note only on its bookings, and no record of a week that was changed alone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../src/types/rules/dates';
import { openUpgraded, RELEASE_0_3 } from './support/releases';
import { startWorld } from './support/world';

const { tables, now } = RELEASE_0_3;
const [league] = tables.series;
const week = tables.bookings.find((row) => row.series_id === league.id);
const otherPitch = tables.pitches.find(
  ({ id, centre_id: centreId }) => centreId === league.centre_id && id !== week.pitch_id,
);
const [regular, captain, standIn] = tables.customers.map(({ id }) => id);

/** Six Mondays at 19:00 in Paris. Each week gives what staff changed about it. */
const seriesOf = (id, firstDate, weeks) => ({
  series: { ...league, id, until: addDays(firstDate, 35), last_date: addDays(firstDate, 35) },
  bookings: weeks.map(({ hour = 17, ...changes }, index) => ({
    ...week,
    id: `${id}${index}`,
    series_id: id,
    user_id: null,
    customer_id: regular,
    note: 'Bibs',
    start_at: `${addDays(firstDate, 7 * index)}T${hour}:00:00Z`,
    end_at: `${addDays(firstDate, 7 * index)}T${hour + 1}:00:00Z`,
    ...changes,
  })),
});
const added = [
  seriesOf('alone', '2027-04-05', [
    {},
    { hour: 18 },
    { price_cents: 100 },
    { pitch_id: otherPitch.id },
    {},
    { customer_id: standIn, note: 'Once' },
  ]),
  seriesOf('passed', '2027-06-07', [{}, {}, {}, {}, { customer_id: captain }, { customer_id: captain }]),
];
const stored = {
  ...tables,
  series: [...tables.series, ...added.map(({ series }) => series)],
  bookings: [...tables.bookings, ...added.flatMap(({ bookings }) => bookings)],
};
const { admin } = await startWorld({}, await openUpgraded({ ...RELEASE_0_3, tables: stored }), now);

async function extend(id, until) {
  const [{ customer, note, localDate, localStart }] = (await admin.post(`/series/${id}/extend`, { until }))
    .items;
  return [customer.id, note, localDate, localStart];
}

test('a stored series knows the weeks that were changed alone', async () => {
  const { keptInEdit, keptInMove } = await admin.get('/bookings/alone0/following');
  assert.deepEqual(
    [keptInEdit, keptInMove].map((kept) => kept.map(({ id }) => id)),
    [
      ['alone2', 'alone5'],
      ['alone1', 'alone3', 'alone5'],
    ],
  );
  assert.deepEqual((await admin.get('/bookings/passed0/following')).keptInEdit, []);
});

test('it extends for its regular, or for the captain who took it over', async () => {
  assert.deepEqual(await extend('alone', '2027-05-17'), [regular, 'Bibs', '2027-05-17', '19:00']);
  assert.deepEqual(await extend('passed', '2027-07-19'), [captain, 'Bibs', '2027-07-19', '19:00']);
});

test('it moves for good, each week to its own date', async () => {
  const to = { pitchId: week.pitch_id, localDate: '2027-06-09', localStart: '20:00', minutes: 60 };
  await admin.post('/bookings/passed0/move', { ...to, following: true });
  const { localDate, localStart } = await admin.get('/bookings/passed5/reservation');
  assert.deepEqual([localDate, localStart], ['2027-07-14', '20:00']);
});
