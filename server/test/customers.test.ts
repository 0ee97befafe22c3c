import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail, times } from './support/client';
import { deskOf, miss } from './support/desk';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

async function openDesk() {
  const centre = await world.addCentre();
  const desk = deskOf(admin, centre);
  let hour = 0;
  /** Each is an hour after the one before. */
  const bookFor = (customer, fields = {}) => desk.book({ localStart: `${hour++}:00`, customer, ...fields });
  return { centre, desk, bookFor };
}
const idsOf = (items) => items.map(({ id }) => id);
const suggestionOf = ({ customer, date }) => ({ ...customer, lastDate: date });

test('a search finds a name, phone or email whatever the accents, case or spacing', async () => {
  const [{ desk, bookFor }, elsewhere] = await Promise.all([openDesk(), openDesk()]);
  const zoe = { name: 'Zoë Marie O’Neil', phone: '+33 6 12 34 56 78', email: 'z.o@bücher.test' };
  await elsewhere.bookFor(zoe);
  for (const [customer, queries] of [
    [
      zoe,
      [
        'zoe',
        ' ZOË  marie',
        'zoemarie',
        "o'neil",
        'oneil zoe',
        'Zoe ONeil',
        'neil',
        '0612345678',
        '06 12',
        '0033612345678',
        '5678',
        'Z.O@BÜCHER.test',
        'bucher',
      ],
    ],
    [{ name: 'Łukasz Groß', phone: '07700 900123' }, ['lukasz gross', 'GROSS', '+44 7700 900123']],
    [{ name: 'Дмитрий ΟΔΟΣ' }, ['дмитрий', 'ДМИТРИЙ', 'οδός']],
    [{ name: '李明' }, ['李明', '明']],
    [{ name: '100% Club' }, ['100%', 'club']],
  ]) {
    const booking = await bookFor(customer);
    for (const q of queries) {
      assert.deepEqual(idsOf((await desk.search(q)).items), [booking.id], q);
      assert.deepEqual(await desk.suggest(q), [suggestionOf(booking)], q);
    }
  }
  for (const q of ['%', '_', 'zoey', '4321']) assert.deepEqual((await desk.search(q)).items, [], q);
});

test('a player is found at the centres where they have booked, under their present name', async () => {
  const [{ centre, desk, bookFor }, elsewhere, player] = await Promise.all([
    openDesk(),
    openDesk(),
    signIn({ displayName: 'Émile Old' }),
  ]);
  const inApp = await player.post('/bookings', await centre.slot());
  const { customer } = await desk.reread(inApp);
  assert.deepEqual(
    [await desk.suggest('emile'), customer.userId],
    [[{ ...customer, lastDate: null }], player.id],
  );
  assert.deepEqual(await elsewhere.desk.suggest('emile'), []);

  await player.patch('/me', { displayName: 'Émile New' });
  const atDesk = await bookFor({ name: 'Émile New', email: player.email, phone: '0123' });
  for (const q of ['emile new', player.email]) {
    assert.deepEqual(idsOf((await desk.search(q)).items), [atDesk.id, inApp.id]);
    assert.deepEqual(await desk.suggest(q), [suggestionOf(atDesk)]);
  }
  assert.deepEqual(await desk.suggest('old'), []);
});

test('a search pages through those ahead, soonest first, and then the past, latest first', async () => {
  const { centre, desk } = await openDesk();
  const pitchIds = idsOf(centre.pitches);
  const made = await desk.bookAll({ pitchIds, repeat: { everyWeeks: 1, until: '2028-01-11' } });
  world.setNow('2027-07-01T00:00:00Z');
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await desk.search('caller', cursor ? { cursor } : {});
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  const dates = made.map(({ localDate }) => localDate);
  assert.deepEqual(
    seen.map(({ localDate }) => localDate),
    [...dates.filter((date) => date >= '2027-07'), ...dates.filter((date) => date < '2027-07').reverse()],
  );
  assert.equal(new Set(idsOf(seen)).size, made.length);
});

test('earlier no-shows follow a person by email or by phone', async () => {
  const [{ centre, desk, bookFor }, player] = await Promise.all([openDesk(), signIn()]);
  const missed = async (customer) => (await miss(world, await bookFor(customer))).customer.noShows;
  const countFor = async (customer) => (await bookFor(customer)).customer.noShows;
  const email = newEmail();

  await missed({ name: 'Caller 2', phone: '06 12 34 56 78' });
  assert.equal(await countFor({ name: 'Caller Two', phone: '+33612345678', email }), 1);
  assert.equal(await countFor({ name: 'Birthday party', email }), 1);
  assert.equal(await countFor({ name: 'Caller 2', phone: '06 12 34 56 78', email: newEmail() }), 0);
  assert.equal((await desk.suggest('birthday'))[0].noShows, 1);

  await missed({ name: 'Caller 3', email: player.email });
  const inApp = await miss(world, await player.post('/bookings', await centre.slot('20:00', 1)));
  const later = await desk.book({ localStart: '22:00', customer: { name: 'Caller 3', email: player.email } });
  assert.deepEqual([inApp.customer.noShows, later.customer.noShows], [1, 2]);
  assert.equal(
    (await (await openDesk()).bookFor({ name: 'Caller 3', email: player.email })).customer.noShows,
    0,
  );
});

test('the feed pages through new and cancelled bookings, newest first, with who did it and why', async () => {
  const [{ centre, desk }, player] = await Promise.all([openDesk(), signIn()]);
  const staff = await world.staffOf(centre);
  // All in one instant, so that a page ends among equals.
  for (let day = 10; day < 30; day++) {
    const { id } = await desk.book({ localDate: `2027-02-${Math.min(day, 28)}` });
    await admin.post(`/bookings/${id}/cancel`, { reason: 'Rang back' });
  }
  world.setNow('2027-01-11T10:00:00Z');
  const own = await player.post('/bookings', await centre.slot());
  world.setNow('2027-01-11T11:00:00Z');
  await player.post(`/bookings/${own.id}/cancel`);
  world.setNow('2027-01-11T12:00:00Z');
  const caller = await desk.book();
  await staff.post(`/bookings/${caller.id}/cancel`, { reason: 'Flood' });

  const first = await desk.feed();
  assert.deepEqual(
    first.items
      .slice(0, 4)
      .map(({ kind, localTime, byName, reservation }) => [kind, localTime, byName, reservation.cancelReason]),
    [
      ['cancelled', '13:00', staff.displayName, 'Flood'],
      ['booked', '13:00', admin.displayName, 'Flood'],
      ['cancelled', '12:00', player.displayName, null],
      ['booked', '11:00', player.displayName, null],
    ],
  );
  const second = await desk.feed({ cursor: first.nextCursor });
  const ids = idsOf([...first.items, ...second.items]);
  assert.deepEqual([ids.length, new Set(ids).size, second.nextCursor], [44, 44, null]);
  assert.deepEqual(idsOf((await desk.feed({ cursor: ids[9] })).items), ids.slice(10, 40));
});

test('erasing a caller leaves their bookings and takings, and nothing that the desk typed', async () => {
  const { desk, bookFor } = await openDesk();
  const [phone, email] = ['06 98 76 54 32', 'unmistakable@example.com'];
  const paid = await bookFor({ name: 'Unmistakable Caller', phone }, { note: 'Unmistakable note' });
  const dropped = await bookFor({ name: 'Unmistakable Party', phone, email });
  const regular = await bookFor(
    { name: 'Unmistakable', email },
    { repeat: { everyWeeks: 1, until: '2027-01-19' } },
  );
  await bookFor({ name: 'Caller 2' });
  await desk.settle(paid, 'cash');
  await admin.post(`/bookings/${dropped.id}/cancel`, { reason: 'Unmistakable rang' });

  await times(2, () => admin.delete(`/customers/${paid.customer.id}`));
  assert.doesNotMatch(await world.dump(), /unmistakable|98 ?76 ?54 ?32/i);
  const [{ items }, { totals, items: entries }] = [await desk.day(), await desk.takings()];
  assert.equal(entries[0].customerName, 'Erased customer');
  assert.deepEqual(
    [items.map(({ customer }) => [customer.name, customer.isErasable]), totals[0].cashCents],
    [
      [
        ['Erased customer', false],
        ['Erased customer', false],
        ['Caller 2', true],
      ],
      8000,
    ],
  );
  assert.deepEqual(await desk.ending(), []);
  assert.equal(
    await admin.outcome('POST', `/series/${regular.series.id}/extend`, { until: '2027-02-02' }),
    '422 too_late',
  );
  assert.deepEqual((await (await signIn({ email })).get('/me/bookings')).items, []);
});
