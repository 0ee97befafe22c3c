import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from './support/client';
import { deskOf } from './support/desk';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

async function openDesk(fields?) {
  const centre = await world.addCentre(fields);
  return { centre, desk: deskOf(admin, centre), pitchIds: centre.pitches.map(({ id }) => id) };
}
const weekly = (until, everyWeeks = 1) => ({ repeat: { everyWeeks, until } });
const datesOf = (items) => items.map(({ localDate }) => localDate);
const standing = async (desk, q = 'caller') =>
  (await desk.search(q)).items.filter(({ status }) => status === 'confirmed');

test('8 Tuesdays with one booked and one blocked name both, and skipping makes 6 at 19:00 across the clock change', async () => {
  const { centre, desk } = await openDesk();
  const { pitchId } = centre;
  await desk.book({ localDate: '2027-04-13', customer: { name: 'Party' } });
  const block = { startAt: '2027-04-27T17:00:00Z', endAt: '2027-04-27T18:00:00Z', reason: 'Repairs' };
  await admin.post(`/pitches/${pitchId}/blocks`, block);
  const league = { localDate: '2027-03-16', ...weekly('2027-05-04') };

  const quote = await desk.quote({ localDate: '2027-03-16', until: '2027-05-04' });
  assert.deepEqual(quote.clashes, [
    { pitchId, localDate: '2027-04-13', cause: 'booking' },
    { pitchId, localDate: '2027-04-27', cause: 'block' },
  ]);
  const { status, body } = await desk.tryToBook(league);
  assert.deepEqual([status, body.code], [409, 'slot_taken']);
  assert.deepEqual(body.clashes, [
    { pitchId, localDate: '2027-04-13' },
    { pitchId, localDate: '2027-04-27' },
  ]);
  assert.deepEqual([await standing(desk), await desk.suggest('caller')], [[], []]);

  const made = await desk.bookAll({ ...league, skipClashes: true });
  assert.deepEqual(
    made.map(({ startAt, localStart }) => `${startAt.slice(5, 16)} ${localStart}`),
    ['03-16T18', '03-23T18', '03-30T17', '04-06T17', '04-20T17', '05-04T17'].map((utc) => `${utc}:00 19:00`),
  );
  assert.deepEqual(datesOf(quote.items), datesOf(made));
});

test('a series goes every week or two, for up to a year, and names a night that the clocks skip', async () => {
  const { desk, pitchIds } = await openDesk({ pitchCount: 8 });
  assert.deepEqual(datesOf(await desk.bookAll(weekly('2027-02-10', 2))), [
    '2027-01-12',
    '2027-01-26',
    '2027-02-09',
  ]);
  assert.equal(
    (await desk.bookAll({ pitchIds, localStart: '10:00', ...weekly('2028-01-11') })).length,
    8 * 53,
  );
  for (const repeat of [weekly('2028-01-12'), weekly('2027-01-11'), weekly('2027-03-01', 3)])
    assert.deepEqual(Object.keys((await desk.tryToBook(repeat)).body.fields), ['repeat']);

  const { clashes } = await desk.quote({ localDate: '2027-03-21', localStart: '02:30', until: '2027-04-04' });
  assert.deepEqual(clashes, [{ pitchId: pitchIds[0], localDate: '2027-03-28', cause: 'clock_change' }]);
});

test('staff cancel one night, or it and the following on every pitch, and each player hears once', async () => {
  const [{ desk, pitchIds }, [captain, member]] = await Promise.all([openDesk(), times(2, () => signIn())]);
  const customer = { name: 'Tuesday league', email: captain.email };
  const made = await desk.bookAll({ pitchIds, customer, ...weekly('2027-02-09') });
  const match = await captain.post(`/bookings/${made[8].id}/match`, { isPublic: true });
  await member.post(`/matches/${match.id}/join`, { guestCount: 0 });
  const cancel = (caller, index, body) => caller.outcome('POST', `/bookings/${made[index].id}/cancel`, body);
  const following = { reason: 'League over', following: true };

  assert.equal(await cancel(captain, 5, following), '403 forbidden');
  assert.equal(await cancel(admin, 5, { following: true }), '400 invalid_input');
  assert.equal(await cancel(admin, 0, { reason: 'One team short' }), 'ok');
  assert.deepEqual([await cancel(admin, 5, following), await cancel(admin, 5, following)], ['ok', 'ok']);

  const left = await standing(desk, 'league');
  assert.deepEqual(datesOf(left), ['2027-01-12', '2027-01-19', '2027-01-19']);
  assert.deepEqual([left[0].series.until, await desk.ending()], ['2027-01-25', []]);
  const toldOf = async (player) =>
    (await player.get('/notifications')).items
      .filter(({ type }) => type === 'booking_cancelled')
      .map(({ payload }) => [payload.localDate, payload.followingCount ?? 0]);
  assert.deepEqual(await toldOf(captain), [
    ['2027-01-26', 5],
    ['2027-01-12', 0],
  ]);
  assert.deepEqual(await toldOf(member), [['2027-02-09', 0]]);
  assert.equal((await member.get(`/matches/${match.id}`)).status, 'cancelled');
  assert.deepEqual((await desk.feed()).items.map(({ kind, count }) => `${kind} ${count}`).sort(), [
    'booked 10',
    'cancelled 1',
    'cancelled 6',
  ]);
});

test('staff are warned four weeks before a series ends, and extend it on its terms or let it end', async () => {
  const [{ centre, desk }, captain] = await Promise.all([openDesk(), signIn()]);
  const customer = { name: 'Regular', email: captain.email };
  const [first] = await desk.bookAll({ customer, priceCents: 6500, ...weekly('2027-02-12', 2) });
  const { id } = first.series;
  assert.deepEqual(await desk.ending(), []);
  world.setNow('2027-01-12T09:00:00Z');
  const [ending] = await desk.ending();
  assert.deepEqual(
    [ending.id, ending.customer.name, ending.lastDate, ending.nextDate],
    [id, 'Regular', '2027-02-09', '2027-02-23'],
  );

  await desk.book({ localDate: '2027-03-09' });
  const extend = (body) => admin.call('POST', `/series/${id}/extend`, { until: '2027-04-06', ...body });
  assert.deepEqual((await extend()).body.clashes, [{ pitchId: centre.pitchId, localDate: '2027-03-09' }]);
  assert.equal((await extend({ until: '2027-02-20' })).status, 400);
  const { items } = (await extend({ skipClashes: true })).body;
  assert.deepEqual(
    items.map(({ localDate, localStart, priceCents, series }) => [
      localDate,
      localStart,
      priceCents,
      series.id,
    ]),
    ['2027-02-23', '2027-03-23', '2027-04-06'].map((date) => [date, '19:00', 6500, id]),
  );
  assert.deepEqual([(await extend()).body.items, await desk.ending()], [[], []]);
  assert.equal((await captain.get('/me/bookings')).items.length, 6);

  world.setNow('2027-04-15T09:00:00Z');
  assert.equal((await desk.ending())[0].nextDate, '2027-04-20');
  await admin.post(`/series/${id}/dismiss`);
  assert.deepEqual(await desk.ending(), []);
});

test('a change to a night and the following leaves the earlier ones, and holds for an extension', async () => {
  const { desk } = await openDesk();
  const made = await desk.bookAll(weekly('2027-01-26'));
  await admin.patch(`/bookings/${made[1].id}`, {
    customer: { name: 'Caller 2' },
    priceCents: 7000,
    following: true,
  });
  await admin.post(`/series/${made[0].series.id}/extend`, { until: '2027-02-02' });
  assert.deepEqual(
    (await standing(desk)).map(({ customer, priceCents }) => `${customer.name} ${priceCents}`),
    ['Caller 1 8000', 'Caller 2 7000', 'Caller 2 7000', 'Caller 2 7000'],
  );
});
