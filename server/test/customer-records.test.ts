import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail, times } from './support/client';
import { deskOf, miss } from './support/desk';
import { noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

const [SIX, SEVEN] = ['06 39 98 12 34', '07 39 98 12 34'];
const WEEKLY = { repeat: { everyWeeks: 1, until: '2027-01-26' } };

async function openDesk(fields?) {
  const centre = await world.addCentre(fields);
  const desk = deskOf(admin, centre);
  let hour = 0;
  const next = (customer, more) => ({ localStart: `${hour++}:00`, customer, ...more });
  return {
    centre,
    desk,
    bookFor: (customer, more = {}) => desk.book(next(customer, more)),
    bookWeeks: (customer, more = {}) => desk.bookAll(next(customer, { ...WEEKLY, ...more })),
    customersOf: (bookings) => Promise.all(bookings.map(async (one) => (await desk.reread(one)).customer)),
  };
}
const idsOf = (items) => items.map(({ id }) => id);
const namesOf = (items) => items.map(({ name }) => name);
const recordOf = ({ customer }) => admin.get(`/customers/${customer.id}`);
const edit = ({ id }, changes) => admin.call('PATCH', `/bookings/${id}`, changes);
const merge = (kept, other) =>
  admin.call('POST', `/customers/${kept.customer.id}/merge`, { otherId: other.customer.id });
const inAppOf = async (player) => idsOf((await player.get('/me/bookings')).items).sort();

test('two numbers that end alike are two people', async () => {
  const { desk, bookFor, customersOf } = await openDesk();
  const six = await miss(world, await bookFor({ name: 'Caller 6', phone: SIX }));
  const seven = await bookFor({ name: 'Caller 7', phone: SEVEN });
  assert.equal(seven.customer.noShows, 0);
  assert.deepEqual(namesOf(await desk.suggest(SIX)), ['Caller 6']);
  await admin.delete(`/customers/${six.customer.id}`);
  assert.deepEqual(namesOf(await customersOf([six, seven])), ['Erased customer', 'Caller 7']);
});

test('a whole number is one person however it is written, by the centre’s country', async () => {
  for (const [timezone, alike, apart] of [
    [
      'Europe/Paris',
      [SIX, '+33 6 39 98 12 34', '0033639981234', '(+33) (0)6.39.98.12.34'],
      '+32 639 98 12 34',
    ],
    ['Europe/London', ['07700 900123', '+44 7700 900123'], '+33 7 70 09 00 12 3'],
    ['Atlantic/Reykjavik', ['555 1234', '+354 555 1234'], '+45 555 1234'],
    ['Europe/Paris', ['0 1234', '01-234'], '1234'],
  ]) {
    const { bookFor } = await openDesk({ timezone });
    const ids = [];
    for (const phone of [...alike, apart]) ids.push((await bookFor({ name: 'Caller', phone })).customer.id);
    assert.deepEqual([new Set(ids.slice(0, -1)).size, new Set(ids).size], [1, 2], apart);
  }
});

test('two desks that take one new number at once make one customer', async () => {
  const { centre, bookFor } = await openDesk();
  const made = await Promise.all(
    centre.pitches.map(({ id }) => bookFor({ name: 'Caller', phone: SIX }, { pitchIds: [id] })),
  );
  assert.equal(new Set(made.map(({ customer }) => customer.id)).size, 1);
});

test('part of a number is found in either form, and with direction marks around it', async () => {
  const { desk, bookFor } = await openDesk();
  await bookFor({ name: 'National', phone: SIX });
  await bookFor({ name: 'International', phone: '+33 6 39 98 55 66' });
  await bookFor({ name: 'Another', phone: SEVEN });
  for (const q of ['+33 6 39 98', '0033 6 39 98', '06 39 98', '\u202A+33 6 39 98\u202C', '\u200E06 39 98']) {
    assert.deepEqual(namesOf(await desk.suggest(q)).sort(), ['International', 'National'], q);
    assert.equal((await desk.search(q)).items.length, 2, q);
  }
});

test('a name alone is a new person, unless staff pick the known one', async () => {
  const [{ desk, bookFor }, elsewhere] = await Promise.all([openDesk(), openDesk()]);
  const first = await miss(world, await bookFor({ name: 'Sam' }));
  const second = await bookFor({ name: 'Sam' }, { localDate: '2027-01-13' });
  const picked = await bookFor({ name: 'Sam', phone: SIX }, { customerId: first.customer.id });
  assert.deepEqual([second.customer.noShows, picked.customer.noShows], [0, 1]);
  assert.equal((await desk.reread(first)).customer.phone, SIX);
  assert.deepEqual((await desk.suggest('sam')).map(({ lastDate }) => lastDate).sort(), [
    picked.date,
    second.date,
  ]);

  await admin.delete(`/customers/${second.customer.id}`);
  for (const [at, { customer }] of [
    [desk, second],
    [elsewhere.desk, first],
  ]) {
    const { body } = await at.tryToBook({ customer: { name: 'Sam' }, customerId: customer.id });
    assert.deepEqual(Object.keys(body.fields), ['customerId']);
  }
});

test('a known customer keeps their name, and whatever else is typed for them', async () => {
  const [{ desk, bookFor }, player] = await Promise.all([openDesk(), signIn()]);
  const { email } = player;
  const first = await bookFor({ name: 'Tuesday league', phone: SIX });
  const party = await bookFor({ name: 'Birthday party', phone: '+33639981234', email });
  const third = await bookFor({ name: 'tuesday LEAGUE', phone: SEVEN, email });
  const fourth = await bookFor({ name: 'Tuesday league', phone: SEVEN });
  const { name, phone, otherNames, otherPhones, bookingCount } = await recordOf(first);
  assert.deepEqual(
    [name, phone, otherNames, otherPhones, bookingCount],
    ['Tuesday league', SEVEN, ['Birthday party'], [SIX], 4],
  );
  assert.deepEqual(await inAppOf(player), idsOf([first, party, third, fourth]).sort());
  assert.deepEqual(
    (await noticesOf(player, 'booking_made')).map(({ payload }) => payload.followingCount ?? 0).sort(),
    [0, 0, 1],
  );
  for (const q of ['birthday', SIX]) assert.deepEqual(idsOf(await desk.suggest(q)), [first.customer.id]);

  const stranger = { name: 'Caller', phone: SIX, email: newEmail() };
  const { body } = await desk.tryToBook({ customer: stranger, customerId: first.customer.id });
  assert.deepEqual(Object.keys(body.fields), ['email']);
  assert.notEqual((await bookFor(stranger)).customer.id, first.customer.id);

  await admin.patch(`/customers/${first.customer.id}`, { name, phone, email, forget: ['Birthday party'] });
  assert.deepEqual([await desk.suggest('birthday'), (await recordOf(first)).otherPhones], [[], [SIX]]);
});

test('a detail added to one booking is the customer’s, and is erased with them', async () => {
  const { bookWeeks, customersOf } = await openDesk();
  const weeks = await bookWeeks({ name: 'Unmistakable' }, { note: 'Unmistakable note' });
  await edit(weeks[1], { customer: { name: 'Unmistakable', phone: '06 98 76 54 32' } });
  const customers = await customersOf(weeks);
  assert.deepEqual(new Set(customers.map(({ phone }) => phone)), new Set(['06 98 76 54 32']));
  await admin.delete(`/customers/${customers[1].id}`);
  assert.doesNotMatch(await world.dump(), /unmistakable|98 ?76 ?54 ?32/i);
});

test('Edit corrects the customer, or gives the booking to someone else', async () => {
  const { desk, bookFor, bookWeeks, customersOf } = await openDesk();
  const weeks = await bookWeeks({ name: 'Mispelt' });
  const known = await bookFor({ name: 'Known' });
  await edit(weeks[0], { customer: { name: 'Regular' }, customerId: weeks[0].customer.id });
  await edit(weeks[1], { customer: { name: 'Regular' }, customerId: null });
  await edit(weeks[2], { customer: { name: 'Known' }, customerId: known.customer.id });
  const [own, namesake, given] = await customersOf(weeks);
  assert.deepEqual([own.id, own.name, given.id], [weeks[0].customer.id, 'Regular', known.customer.id]);
  assert.notEqual(namesake.id, own.id);
  assert.deepEqual(await desk.suggest('mispelt'), []);
  assert.equal((await edit(weeks[0], { customerId: null })).status, 400);
});

test('an edit that does not say whom it means never renames a regular', async () => {
  const { bookFor, bookWeeks, customersOf } = await openDesk();
  const weeks = await bookWeeks({ name: 'Regular', phone: SIX });
  await edit(weeks[1], { customer: { name: 'Stand-in' } });
  await edit(weeks[2], { customer: { name: 'Brother', phone: SIX } });
  assert.deepEqual(namesOf(await customersOf(weeks)), ['Regular', 'Stand-in', 'Regular']);
  assert.deepEqual((await recordOf(weeks[0])).otherNames, ['Brother']);

  const once = await bookFor({ name: 'Mispelt', phone: SEVEN });
  const { customer } = (await edit(once, { customer: { name: 'Misspelt', phone: SEVEN } })).body;
  assert.deepEqual([customer.id, customer.name], [once.customer.id, 'Misspelt']);

  await admin.delete(`/customers/${weeks[0].customer.id}`);
  await edit(weeks[0], { customer: { name: 'Newcomer' } });
  assert.deepEqual(namesOf(await customersOf(weeks)), ['Newcomer', 'Stand-in', 'Erased customer']);
});

test('a correction is asked again if a colleague has erased the customer or given the booking away', async () => {
  const { bookFor, customersOf } = await openDesk();
  const [erased, given] = [await bookFor({ name: 'Carl', phone: SIX }), await bookFor({ name: 'Bobb' })];
  await admin.delete(`/customers/${erased.customer.id}`);
  await edit(given, { customer: { name: 'Zoe' }, customerId: null });

  const refusalOf = async (booking) => {
    const customerId = booking.customer.id;
    const customer = { name: 'Corrected', phone: SIX };
    const { status, body } = await edit(booking, { customer, customerId, shown: { customerId } });
    return `${status} ${JSON.stringify(body)}`;
  };
  assert.match(await refusalOf(erased), /^409 .*booking_changed.*has been erased/);
  assert.match(await refusalOf(given), /^409 .*booking_changed.*customer has changed/);
  assert.deepEqual(namesOf(await customersOf([erased, given])), ['Erased customer', 'Zoe']);
});

test('a customer’s bookings follow their email, but a match stays with its account', async () => {
  const [{ bookFor, bookWeeks, customersOf }, [first, second]] = await Promise.all([
    openDesk(),
    times(2, () => signIn()),
  ]);
  const weeks = await bookWeeks({ name: 'Regular' });
  const setEmail = (email) =>
    admin.call('PATCH', `/customers/${weeks[0].customer.id}`, { name: 'Regular', email });
  const holders = async () => (await customersOf(weeks)).map(({ userId }) => userId);

  await setEmail(first.email);
  assert.deepEqual(await holders(), [first.id, first.id, first.id]);
  await first.post(`/bookings/${weeks[0].id}/match`, { isPublic: true });
  assert.match((await setEmail(second.email)).body.message, /made a match/);

  world.setNow('2027-01-13T09:00:00Z');
  await setEmail(second.email);
  assert.deepEqual(await holders(), [first.id, second.id, second.id]);
  await setEmail(null);
  assert.deepEqual(await holders(), [first.id, null, null]);

  await bookFor({ name: 'Another', email: second.email }, { localDate: '2027-01-14' });
  assert.match((await setEmail(second.email)).body.fields.email, /^Another has this email/);
});

test('merging gives one customer the bookings, series, no-shows and balance of both', async () => {
  const [{ desk, bookFor, bookWeeks }, player] = await Promise.all([openDesk(), signIn()]);
  const missed = await miss(world, await bookFor({ name: 'Sam' }));
  const [week] = await bookWeeks({ name: 'Sam B', phone: SEVEN });
  const kept = await bookFor({ name: 'Samuel', phone: SIX, email: player.email });
  assert.equal((await merge(week, missed)).status, 200);
  for (const { status } of await times(2, () => merge(kept, week))) assert.equal(status, 200);

  const { items } = await admin.post(`/series/${week.series.id}/extend`, { until: '2027-02-02' });
  assert.deepEqual([items[0].customer.id, items[0].customer.userId], [kept.customer.id, player.id]);
  for (const old of [kept, week, missed]) {
    const { customer, balances, unpaid } = await desk.customerOf(old);
    assert.deepEqual([customer.id, customer.noShows, unpaid.length], [kept.customer.id, 1, 6]);
    assert.equal(balances[0].comingCents + balances[0].owedCents, 6 * kept.priceCents);
  }
  assert.equal((await inAppOf(player)).length, 6);
  assert.equal((await noticesOf(player, 'booking_made')).length, 3);
  const { otherNames, otherPhones } = await recordOf(missed);
  assert.deepEqual([otherNames, otherPhones], [['Sam B', 'Sam'], [SEVEN]]);
  assert.deepEqual(idsOf(await desk.suggest('sam')), [kept.customer.id]);
  for (const more of [{ customer: { name: 'Sam', phone: SEVEN } }, { customerId: missed.customer.id }])
    assert.equal((await bookFor({ name: 'Sam' }, more)).customer.id, kept.customer.id);
});

test('two emails, two centres or an erased customer cannot be merged', async () => {
  const [{ bookFor }, elsewhere] = await Promise.all([openDesk(), openDesk()]);
  const kept = await bookFor({ name: 'Sam', email: newEmail() });
  const erased = await bookFor({ name: 'Sam' });
  await admin.delete(`/customers/${erased.customer.id}`);
  const others = [
    await bookFor({ name: 'Sam', email: newEmail() }),
    await elsewhere.bookFor({ name: 'Sam' }),
    erased,
  ];
  for (const other of others)
    assert.deepEqual(Object.keys((await merge(kept, other)).body.fields), ['otherId']);
  assert.equal((await recordOf(kept)).bookingCount, 1);
});

test('a record lists what erasing takes, and its namesakes, who go only when named', async () => {
  const [{ bookFor, bookWeeks, customersOf }, elsewhere] = await Promise.all([openDesk(), openDesk()]);
  const own = await bookFor({ name: 'Zoë Martin', phone: SIX }, { note: 'Bibs' });
  const [regular] = await bookWeeks({ name: 'martin zoe' });
  const spared = await bookFor({ name: 'Zoe Martin' });
  await bookFor({ name: 'Zoë Martinez' });
  const far = await elsewhere.bookFor({ name: 'Zoë Martin' });

  const { noteCount, namesakes } = await recordOf(own);
  assert.deepEqual(
    [noteCount, namesakes.map(({ name, bookingCount }) => `${name} ${bookingCount}`).sort()],
    [1, ['Zoe Martin 1', 'martin zoe 3']],
  );
  const erase = (other) => admin.outcome('DELETE', `/customers/${own.customer.id}?also=${other.customer.id}`);
  assert.equal(await erase(far), '404 not_found');
  await erase(regular);
  assert.deepEqual(namesOf(await customersOf([own, regular, spared, far])), [
    'Erased customer',
    'Erased customer',
    'Zoe Martin',
    'Zoë Martin',
  ]);
});

test('an erasure is logged by ids alone, and renews the revision that the centre’s devices hold', async () => {
  const [{ centre, bookFor }, elsewhere] = await Promise.all([openDesk(), openDesk()]);
  const staff = await world.staffOf(centre);
  const [kept, merged, later] = [
    await bookFor({ name: 'Telltale' }),
    await bookFor({ name: 'Telltale' }),
    await bookFor({ name: 'Telltale' }),
  ];
  await merge(kept, merged);
  const revisions = [];
  for (const { customer } of [await elsewhere.bookFor({ name: 'Telltale' }), merged, later, later]) {
    await admin.delete(`/customers/${customer.id}`);
    revisions.push((await staff.get('/erasures')).items.map(({ revision }) => revision).join());
  }
  assert.deepEqual([revisions[0], new Set(revisions).size, revisions[2]], ['', 3, revisions[3]]);

  await world.jobsDone();
  const logged = world.logs.map((line) => JSON.parse(line).erasedCustomerIds?.sort().join());
  assert.ok(logged.includes(idsOf([kept.customer, merged.customer]).sort().join()));
  assert.doesNotMatch(world.logs.join(), /telltale/i);
});

test('someone whom staff tell apart from a number’s customer is another customer', async () => {
  const { bookFor, bookWeeks, customersOf } = await openDesk();
  const weeks = await bookWeeks({ name: 'Coach', phone: SIX });
  await edit(weeks[1], { customer: { name: 'Deputy', phone: SIX }, customerId: null });
  assert.deepEqual(namesOf(await customersOf(weeks)), ['Coach', 'Deputy', 'Coach']);

  const wife = await bookFor({ name: 'Wife', phone: SEVEN });
  const notHers = { otherThanId: wife.customer.id };
  const later = [
    await bookFor({ name: 'Husband', phone: SEVEN }, notHers),
    await bookFor({ name: 'Husband', phone: SEVEN }),
    await bookFor({ name: 'Wife', phone: SEVEN }, notHers),
  ];
  const [husband, ...others] = later.map(({ customer }) => customer.id);
  assert.notEqual(husband, wife.customer.id);
  assert.deepEqual(others, [husband, wife.customer.id]);
});
