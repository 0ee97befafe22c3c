// A series has its own terms, and a week that staff change alone is an exception to them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordingOf } from '../../src/types/wording/notifications';
import { times } from './support/client';
import { deskOf, moveBody } from './support/desk';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

/** Four Tuesdays at 19:00, from 12 January. */
async function bookSeries({ pitchCount = 1, ...fields } = {}) {
  const centre = await world.addCentre({ pitchCount: 3 });
  const desk = deskOf(admin, centre);
  const pitchIds = centre.pitches.map(({ id }) => id);
  const made = await desk.bookAll({
    pitchIds: pitchIds.slice(0, pitchCount),
    customer: { name: 'Regular' },
    repeat: { everyWeeks: 1, until: '2027-02-02' },
    ...fields,
  });
  async function extend(until) {
    const { items } = await admin.post(`/series/${made[0].series.id}/extend`, { until });
    made.push(...items);
    return items;
  }
  const shown = async (describe) => (await Promise.all(made.map(desk.reread))).map(describe);
  return { desk, pitchIds, made, extend, shown };
}

const edit = ({ id }, changes) => admin.patch(`/bookings/${id}`, changes);
const tryToMove = (booking, to) => admin.call('POST', `/bookings/${booking.id}/move`, moveBody(booking, to));
const move = (booking, to) => admin.post(`/bookings/${booking.id}/move`, moveBody(booking, to));
const terms = ({ customer, priceCents, note }) => `${customer.name} ${priceCents} ${note}`;
const place = ({ localDate, localStart, localEnd, pitchName }) =>
  `${localDate.slice(5)} ${localStart}-${localEnd} ${pitchName.at(-1)}`;
const datesOf = (items) => items.map(({ localDate }) => localDate);
const newsOf = async (player, wanted) =>
  (await player.get('/notifications')).items.filter(({ type }) => type === wanted);

test('an extension is the regular’s, though the last week went to a stand-in', async () => {
  const [regular, standIn] = await times(2, () => signIn());
  const customer = { name: 'Regular', email: regular.email };
  const { desk, made, extend } = await bookSeries({ customer, note: 'Bibs' });
  await edit(made[3], {
    customer: { name: 'Stand-in', email: standIn.email },
    note: 'Once',
    priceCents: 100,
  });

  assert.equal((await desk.ending())[0].customer.name, 'Regular');
  assert.deepEqual((await extend('2027-02-16')).map(terms), Array(2).fill('Regular 8000 Bibs'));
  assert.equal((await standIn.get('/me/bookings')).items.length, 1);
  assert.equal((await regular.get('/me/bookings')).items.length, 5);
});

test('a change to this and the following keeps and names a week that was changed alone', async () => {
  const { made, extend, shown } = await bookSeries();
  await edit(made[2], { customer: { name: 'Stand-in' } });
  await move(made[3], { localStart: '20:00' });

  const preview = await admin.get(`/bookings/${made[1].id}/following`);
  assert.deepEqual(
    [datesOf(preview.keptInEdit), datesOf(preview.keptInMove), preview.repriced.length],
    [['2027-01-26'], ['2027-01-26', '2027-02-02'], 2],
  );
  const { kept } = await edit(made[1], { customer: { name: 'Captain' }, priceCents: 7000, following: true });
  assert.deepEqual(datesOf(kept), ['2027-01-26']);
  await extend('2027-02-09');
  assert.deepEqual(await shown(terms), [
    'Regular 8000 null',
    'Captain 7000 null',
    'Stand-in 8000 null',
    'Captain 7000 null',
    'Captain 7000 null',
  ]);
});

test('with no field changed, the following take what this week was given alone', async () => {
  const { made, extend, shown } = await bookSeries();
  await edit(made[1], { customer: { name: 'Captain' }, priceCents: 7000, note: 'Bibs' });
  await edit(made[1], { following: true });
  await extend('2027-02-09');
  assert.deepEqual(await shown(terms), ['Regular 8000 null', ...Array(4).fill('Captain 7000 Bibs')]);

  // It is the rule now, so an earlier week's change reaches it. Only the note was changed.
  await edit(made[0], { note: 'Balls', following: true });
  assert.deepEqual(await shown(terms), ['Regular 8000 Balls', ...Array(4).fill('Captain 7000 Balls')]);
});

test('a week that is put back as it was is no exception, and a league keeps each pitch’s price', async () => {
  const { made, pitchIds, shown } = await bookSeries({ pitchCount: 2 });
  await admin.patch(`/pitches/${pitchIds[1]}`, { pricePerSlotCents: 9000 });
  await edit(made[2], { note: 'Once' });
  await edit(made[2], { note: null });
  await move(made[4], { localStart: '20:00' });
  await move(made[4], {});
  const { keptInEdit, keptInMove } = await admin.get(`/bookings/${made[0].id}/following`);
  assert.deepEqual([keptInEdit, keptInMove], [[], []]);

  const league = await bookSeries({ pitchCount: 2 });
  await admin.patch(`/pitches/${league.pitchIds[1]}`, { pricePerSlotCents: 9000 });
  await edit(league.made[0], { following: true });
  assert.deepEqual((await league.extend('2027-02-09')).map(terms).sort(), [
    'Regular 8000 null',
    'Regular 9000 null',
  ]);
  assert.deepEqual(new Set(await shown(terms)), new Set(['Regular 8000 null']));
});

test('a regular moves for good, with its matches, and everyone hears once', async () => {
  const [captain, member] = await times(2, () => signIn());
  const customer = { name: 'Regular', email: captain.email };
  const { made, pitchIds, extend, shown } = await bookSeries({ customer });
  const match = await captain.post(`/bookings/${made[2].id}/match`, { isPublic: true });
  await member.post(`/matches/${match.id}/join`, { guestCount: 0 });

  const to = { localDate: '2027-01-21', localStart: '20:00', minutes: 90, pitchId: pitchIds[1] };
  await move(made[1], { ...to, priceCents: 9000, following: true });
  const { series } = await move(made[1], { ...to, following: true });
  assert.equal(series.until, '2027-02-04');
  assert.deepEqual((await extend('2027-02-11')).map(terms), ['Regular 9000 null']);
  assert.deepEqual(await shown(place), [
    '01-12 19:00-20:00 A',
    ...['01-21', '01-28', '02-04', '02-11'].map((date) => `${date} 20:00-21:30 B`),
  ]);
  assert.equal(place(await member.get(`/matches/${match.id}`)), '01-28 20:00-21:30 B');
  const toldOf = async (player) =>
    (await newsOf(player, 'booking_moved')).map(({ payload }) => [payload.localDate, payload.followingCount]);
  assert.deepEqual(await toldOf(captain), [['2027-01-21', 2]]);
  assert.deepEqual(await toldOf(member), [['2027-01-28', undefined]]);

  // From an earlier week, the later ones land on its new weekday too.
  await move(made[0], { localDate: '2027-01-13', following: true });
  assert.deepEqual(await shown(({ localDate }) => localDate.slice(5)), [
    '01-13',
    '01-20',
    '01-27',
    '02-03',
    '02-10',
  ]);
});

test('a week that was made longer alone passes its price on with its length', async () => {
  const { made, shown } = await bookSeries();
  await move(made[1], { minutes: 90, priceCents: 12_000 });
  await move(made[1], { minutes: 90, following: true });
  assert.deepEqual(await shown(({ minutes, priceCents }) => `${minutes} ${priceCents}`), [
    '60 8000',
    ...Array(3).fill('90 12000'),
  ]);
});

test('moving the following names the clashes and moves nothing, unless they are skipped', async () => {
  const { desk, made, pitchIds, shown } = await bookSeries();
  await desk.book({ localDate: '2027-01-19', localStart: '20:00' });
  await move(made[2], { localStart: '17:00' });
  const before = await shown(place);

  const later = { localStart: '20:00', following: true };
  const { status, body } = await tryToMove(made[0], later);
  assert.deepEqual([status, body.clashes], [409, [{ pitchId: pitchIds[0], localDate: '2027-01-19' }]]);
  assert.equal((await tryToMove(made[1], { ...later, skipClashes: true })).status, 409);
  assert.deepEqual(await shown(place), before);

  const { kept } = await move(made[0], { ...later, skipClashes: true });
  assert.deepEqual(datesOf(kept), ['2027-01-19', '2027-01-26']);
  assert.deepEqual(await shown(({ localStart }) => localStart), ['20:00', '19:00', '17:00', '20:00']);
});

test('a league moves on all its pitches, and only the tapped pitch changes', async () => {
  const { made, pitchIds, extend, shown } = await bookSeries({ pitchCount: 2 });
  const [onA, onB] = ['Pitch A', 'Pitch B'].map((name) => made.findLast((one) => one.pitchName === name));
  const { body } = await tryToMove(onA, { pitchId: onB.pitchId, localStart: '21:00', following: true });
  assert.deepEqual(Object.keys(body.fields), ['pitchId']);

  await move(onA, { pitchId: pitchIds[2] });
  await move(onA, { pitchId: pitchIds[2], localStart: '19:30', following: true });
  await extend('2027-02-09');
  assert.deepEqual((await shown(place)).slice(6).sort(), [
    '02-02 19:30-20:30 B',
    '02-02 19:30-20:30 C',
    '02-09 19:30-20:30 B',
    '02-09 19:30-20:30 C',
  ]);
});

test('cancelling this and the following takes a pitch of that night that was moved earlier', async () => {
  const { desk, made, shown } = await bookSeries({ pitchCount: 2 });
  await move(made[3], { localStart: '18:30' });
  await desk.cancel(made[2], { following: true });
  assert.deepEqual(await shown(({ status }) => status === 'confirmed'), [
    true,
    true,
    ...Array(6).fill(false),
  ]);
});

test('cancelling from a postponed week leaves the weeks that are played before it', async () => {
  const { desk, made, shown, extend } = await bookSeries();
  await move(made[0], { localDate: '2027-01-28' });
  await desk.cancel(made[0], { following: true });
  assert.deepEqual(await shown(({ status }) => status === 'confirmed'), [false, true, true, false]);
  assert.deepEqual(datesOf(await extend('2027-02-09')), ['2027-02-02', '2027-02-09']);
});

test('a player hears once, in the app and by email, of what the desk books for them', async () => {
  const [regular, standIn] = await times(2, () => signIn());
  const { desk, made, extend } = await bookSeries({ customer: { name: 'Regular', email: regular.email } });
  await desk.book({ localStart: '10:00', customer: { name: 'Regular', email: regular.email } });
  await extend('2027-02-16');
  await edit(made[1], { customer: { name: 'Stand-in', email: standIn.email } });
  await edit(made[1], { note: 'Bibs' });
  await world.jobsDone();

  const toldOf = async (player) =>
    (await newsOf(player, 'booking_made')).map(({ payload }) => [payload.localDate, payload.followingCount]);
  assert.deepEqual(await toldOf(regular), [
    ['2027-02-09', 1],
    ['2027-01-12', undefined],
    ['2027-01-12', 3],
  ]);
  assert.deepEqual(await toldOf(standIn), [['2027-01-19', undefined]]);
  const mailed = (player) =>
    world.mailbox.mails.filter(({ to, raw }) => to.includes(player.email) && /^Subject: .*booked/m.test(raw));
  assert.deepEqual([mailed(regular).length, mailed(standIn).length], [3, 1]);
});

test('an account that loses coming bookings hears once, and nothing leads it to them', async () => {
  const [regular, standIn] = await times(2, () => signIn());
  const { made } = await bookSeries({ customer: { name: 'Regular', email: regular.email } });
  await edit(made[0], { customer: { name: 'Stand-in', email: standIn.email } });
  await admin.patch(`/customers/${made[1].customer.id}`, { name: 'Regular', phone: null, email: null });
  await world.jobsDone();

  const lost = await newsOf(regular, 'booking_reassigned');
  assert.deepEqual(
    lost.map(({ payload }) => [payload.localDate, payload.followingCount]),
    [
      ['2027-01-19', 2],
      ['2027-01-12', undefined],
    ],
  );
  assert.deepEqual(await newsOf(standIn, 'booking_reassigned'), []);
  const opened = (await regular.get('/notifications')).items.map((one) => wordingOf(one).opens);
  assert.deepEqual(opened, Array(3).fill(undefined));
  const mails = world.mailbox.mails.filter(({ to }) => to.includes(regular.email));
  assert.equal(mails.filter(({ raw }) => /^Subject: .*out of your/m.test(raw)).length, 2);
});

test('a new price from a stand-in’s week leaves the later weeks with the regular', async () => {
  const { made, extend, shown } = await bookSeries();
  await edit(made[1], { customer: { name: 'Stand-in' } });
  await edit(made[1], { priceCents: 9000, following: true });
  await extend('2027-02-09');
  assert.deepEqual(await shown(terms), [
    'Regular 8000 null',
    'Stand-in 9000 null',
    ...Array(3).fill('Regular 9000 null'),
  ]);
  assert.deepEqual(datesOf((await admin.get(`/bookings/${made[0].id}/following`)).keptInEdit), [
    '2027-01-19',
  ]);
});

test('a series moves by a whole week, into the places that its own weeks leave', async () => {
  const { desk, made, shown } = await bookSeries();
  const dates = () => shown(({ localDate, status }) => `${localDate.slice(5)} ${status}`);
  const confirmedOn = (...days) => days.map((day) => `${day} confirmed`);
  await move(made[0], { localDate: '2027-01-19', following: true });
  assert.deepEqual(await dates(), confirmedOn('01-19', '01-26', '02-02', '02-09'));
  await move(made[0], { localDate: '2027-01-12', following: true });
  assert.deepEqual(await dates(), confirmedOn('01-12', '01-19', '01-26', '02-02'));

  // The last week cannot leave, so no week before it has a place to go.
  await desk.book({ localDate: '2027-02-09', localStart: '19:00', pitchIds: [made[0].pitchId] });
  const refused = await tryToMove(made[0], { localDate: '2027-01-19', following: true, skipClashes: true });
  assert.equal(refused.body.code, 'slot_taken');
  assert.deepEqual(await dates(), confirmedOn('01-12', '01-19', '01-26', '02-02'));
});
