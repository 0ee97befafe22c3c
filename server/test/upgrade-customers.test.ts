// The rows of release 0.3, and more customers as it would have stored them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishUpgrade } from '../upgrades/finish-upgrade';
import { times } from './support/client';
import { deskOf } from './support/desk';
import { openUpgraded, RELEASE_0_3 } from './support/releases';
import { startWorld } from './support/world';

const { tables } = RELEASE_0_3;
const template = tables.bookings.find(({ note }) => note === 'cash');
const player = tables.users.find(({ email }) => email === 'player2@example.com');
const [SIX, SEVEN] = ['06 39 98 12 34', '07 39 98 12 34'];

// An id, its person, a name, a phone, an email, and how many bookings.
const TYPED = [
  ['six', 'six', 'Caller Six', SIX, null, 2],
  ['seven', 'six', 'Caller Seven', SEVEN, null, 1],
  ['abroad', 'six', 'caller six', '+33 6 39 98 12 34', null, 1],
  ['league', 'league', 'Friday league', '06 39 98 00 01', null, 3],
  ['party', 'league', 'Birthday party', '0639980001', player.email, 1],
  ['moved', 'league', 'Friday league', '06 39 98 00 02', player.email, 1],
  ['flatmate', 'flatmate', 'Flatmate', '06 39 98 00 01', 'flatmate@example.com', 1],
  ['zoe', 'zoe', 'Zoë', null, null, 2],
  ['plain', 'zoe', 'zoe', null, null, 1],
  ['erased', 'erased', null, null, null, 1],
  ['erased-too', 'erased', null, null, null, 1],
];
const { centre_id: centreId } = template;
const customers = TYPED.map(([id, person_id, name, phone, email]) => ({
  id,
  centre_id: centreId,
  person_id,
  name,
  phone,
  email,
}));
const bookings = TYPED.flatMap(([id, , , , email, count]) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${id}-${index}`,
    customer_id: id,
    user_id: email === player.email ? player.id : null,
    settlement: id === 'six' ? 'no_show' : 'unpaid',
    series_id: id === 'moved' ? 'friday' : null,
  })),
).map((own, index) => ({
  ...template,
  ...own,
  note: 'Bibs',
  start_at: `2027-03-${10 + index}T10:00:00Z`,
  end_at: `2027-03-${10 + index}T11:00:00Z`,
}));
const database = await openUpgraded({
  ...RELEASE_0_3,
  tables: {
    ...tables,
    customers: [...tables.customers, ...customers],
    series: [...tables.series, { ...tables.series[0], id: 'friday' }],
    bookings: [...tables.bookings, ...bookings],
  },
});
const world = await startWorld({}, database, RELEASE_0_3.now);
await times(3, () => finishUpgrade(world.services));
const desk = deskOf(world.admin, { id: centreId });
const recordOf = (id) => world.admin.get(`/customers/${id}`);

test('the rows of one person become one customer, and those of two people two', async () => {
  const records = await Promise.all(TYPED.map(([id]) => recordOf(id)));
  assert.deepEqual(
    records.map(({ id }) => id),
    ['six', 'seven', 'six', 'league', 'league', 'league', 'flatmate', 'zoe', 'zoe', 'erased', 'erased-too'],
  );
  const noShowsOf = async (id) => (await desk.customerOf({ customer: { id } })).customer.noShows;
  assert.deepEqual([await noShowsOf('abroad'), await noShowsOf('seven')], [2, 0]);
  await world.admin.delete('/customers/six');
  assert.equal((await recordOf('seven')).phone, SEVEN);
});

test('no name, phone or email is lost, and a booking says what it was booked as', async () => {
  const { name, phone, email, otherNames, otherPhones, bookingCount } = await recordOf('party');
  assert.deepEqual(
    [name, phone, email, otherNames, otherPhones, bookingCount],
    ['Friday league', '06 39 98 00 01', player.email, ['Birthday party'], ['06 39 98 00 02'], 5],
  );
  const { items } = await desk.search('birthday');
  assert.deepEqual(
    items.map(({ note, customer }) => [note, customer.userId]),
    ['Bibs', 'Bibs', 'Bibs', 'Booked as Birthday party. Bibs', 'Bibs'].map((note) => [note, player.id]),
  );
  assert.deepEqual(await world.rows(`select customer_id from series where id = 'friday'`), [
    { customer_id: 'league' },
  ]);
  for (const { id, name, phone, email } of tables.customers) {
    const record = await recordOf(id);
    assert.deepEqual([record.id, record.name, record.phone, record.email], [id, name, phone, email]);
  }
});
