// Edit, Cancel and Erase where a booking, or some weeks of a series, are no longer the first customer's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf } from './support/desk';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

const [OLD_PHONE, NEW_PHONE] = ['06 39 98 00 01', '06 39 98 00 99'];
const FOUR_WEEKS = { repeat: { everyWeeks: 1, until: '2027-02-02' } };

const openDesk = async () => deskOf(admin, await world.addCentre());
const edit = ({ id }, changes) => admin.patch(`/bookings/${id}`, changes);
const give = (booking, customer, more = {}) => edit(booking, { customer, customerId: null, ...more });
const erase = ({ customer }) => admin.delete(`/customers/${customer.id}`);
const notesOn = async (desk, bookings) =>
  (await Promise.all(bookings.map(desk.reread))).map(({ note }) => note);
const extend = async ([{ series }], until) =>
  (await admin.post(`/series/${series.id}/extend`, { until })).items;

test('a corrected name leaves the phone and email that a colleague has just set', async () => {
  const [desk, player] = [await openDesk(), await signIn()];
  const booking = await desk.book({ customer: { name: 'Annna', phone: OLD_PHONE } });
  const correct = (customer, more = {}) =>
    edit(booking, { customer, customerId: booking.customer.id, ...more });
  await correct({ name: 'Annna', phone: NEW_PHONE, email: player.email });

  const { customer } = await correct({ name: 'Anna', phone: OLD_PHONE }, { corrected: ['name'] });
  assert.deepEqual([customer.name, customer.phone, customer.email], ['Anna', NEW_PHONE, player.email]);
  assert.equal((await player.get('/me/bookings')).items.length, 1);

  const cleared = (await correct({ name: 'Annna' }, { corrected: ['phone'] })).customer;
  assert.deepEqual([cleared.name, cleared.phone, cleared.email], ['Anna', null, player.email]);
});

test('Erase counts and clears the regular’s note on the weeks of stand-ins, and leaves their own', async () => {
  const desk = await openDesk();
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, customer: { name: 'Jean' }, note: 'Ring Jean' });
  await give(weeks[1], { name: 'Inherits' });
  await give(weeks[2], { name: 'Adds' }, { note: 'Ring Jean. Pays cash' });
  await give(weeks[3], { name: 'Replaces' }, { note: 'Bibs' });

  assert.equal((await admin.get(`/customers/${weeks[0].customer.id}`)).noteCount, 3);
  await erase(weeks[0]);
  assert.deepEqual(await notesOn(desk, weeks), [null, null, null, 'Bibs']);
});

test('Erase clears a note that went along with a booking, through further hands and a merge', async () => {
  const desk = await openDesk();
  const phones = { Jean: OLD_PHONE, Jeannot: NEW_PHONE };
  const book = (localStart, name, note?) =>
    desk.book({ localStart, customer: { name, phone: phones[name] }, note });
  const [kept, twin] = [await book('10:00', 'Jean'), await book('11:00', 'Jeannot')];
  const given = [
    await book('12:00', 'Jean', 'Ring Jean'),
    await book('13:00', 'Jean', 'Ring Jean'),
    await book('14:00', 'Jean', 'Ring Jean'),
    await book('15:00', 'Jeannot', 'Ring Jeannot'),
  ];
  await give(await give(given[0], { name: 'Second' }), { name: 'Third' });
  await give(given[1], { name: 'Adds' }, { note: 'Ring Jean. Pays cash' });
  await edit(await give(given[2], { name: 'Replaces' }), { note: 'Bibs' });
  await give(given[3], { name: 'Inherits' });
  await admin.post(`/customers/${kept.customer.id}/merge`, { otherId: twin.customer.id });

  assert.equal((await admin.get(`/customers/${kept.customer.id}`)).noteCount, 3);
  await erase(kept);
  assert.deepEqual(await notesOn(desk, given), [null, null, 'Bibs', null]);
});

test('Erase clears a note that went along with a series, from its later weeks too', async () => {
  const desk = await openDesk();
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, customer: { name: 'Jean' }, note: 'Ring Jean' });
  await give(weeks[1], { name: 'Heir' }, { following: true });
  weeks.push(...(await extend(weeks, '2027-02-09')));

  await erase(weeks[0]);
  weeks.push(...(await extend(weeks, '2027-02-16')));
  assert.deepEqual(await notesOn(desk, weeks), Array(6).fill(null));
});

test('Erase leaves the note that a series’ next customer was given in its place', async () => {
  const desk = await openDesk();
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, customer: { name: 'Jean' }, note: 'Ring Jean' });
  await give(weeks[3], { name: 'Heir' }, { following: true });
  const added = await extend(weeks, '2027-02-16');
  await edit(added[1], { note: 'Bibs', following: true });

  await erase(weeks[0]);
  added.push(...(await extend(weeks, '2027-02-23')));
  assert.deepEqual(await notesOn(desk, added), [null, 'Bibs', 'Bibs']);
});

test('erasing a regular clears the reason for cancelling a stand-in’s week, and leaves its own note', async () => {
  const desk = await openDesk();
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, customer: { name: 'Jean' } });
  await give(weeks[2], { name: 'Stand-in' }, { note: 'Bibs' });
  await admin.post(`/bookings/${weeks[1].id}/cancel`, { reason: 'Jean has moved', following: true });
  assert.equal((await desk.reread(weeks[2])).cancelReason, 'Jean has moved');

  assert.equal((await admin.get(`/customers/${weeks[0].customer.id}`)).noteCount, 3);
  await erase(weeks[0]);
  const { cancelReason, note } = await desk.reread(weeks[2]);
  assert.deepEqual([cancelReason, note], [null, 'Bibs']);
});

test('erasing a stand-in leaves the series and its note, and erasing the regular shows on every week', async () => {
  const desk = await openDesk();
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, note: 'Bibs' });
  await erase(await give(weeks[1], { name: 'Stand-in' }));
  assert.equal((await desk.reread(weeks[2])).note, 'Bibs');
  assert.equal((await desk.reread(weeks[1])).series.isCustomerErased, false);

  await give(weeks[3], { name: 'Other' });
  await erase(weeks[0]);
  assert.equal((await desk.reread(weeks[3])).series.isCustomerErased, true);
});

test('the preview of the following says whose they are, what each has paid and who is told', async () => {
  const [desk, player] = [await openDesk(), await signIn()];
  const weeks = await desk.bookAll({ ...FOUR_WEEKS, customer: { name: 'League' } });
  await give(weeks[2], { name: 'Stand-in', email: player.email });
  await desk.pay(weeks[3], 3000);

  const { holders, holdersInMove, holdersInEdit } = await admin.get(`/bookings/${weeks[1].id}/following`);
  const summaryOf = ({ name, isToldByApp, paid, bookings }) => [
    name,
    isToldByApp,
    paid.reduce((sum, { cents }) => sum + cents, 0),
    bookings.map(({ localDate }) => localDate),
  ];
  const league = ['League', false, 3000, ['2027-01-19', '2027-02-02']];
  assert.deepEqual(holders.map(summaryOf), [league, ['Stand-in', true, 0, ['2027-01-26']]]);
  assert.deepEqual([...holdersInMove, ...holdersInEdit].map(summaryOf), [league, league]);
});

test('a booking with a match cannot go to someone else, and the refusal says what to do', async () => {
  const [desk, player] = [await openDesk(), await signIn()];
  const booking = await desk.book({ customer: { name: 'Organiser', email: player.email } });
  await player.post(`/bookings/${booking.id}/match`, { isPublic: true });
  await assert.rejects(give(booking, { name: 'Stand-in' }), /cannot go to someone else.*cancel the match/);
});
