// What a change of a centre's pitches, hours or currency does to what it already has.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf, moveBody } from './support/desk';
import { addSquad } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin } = world;

async function placesOf(organiser, path) {
  const { occupied, capacity } = await organiser.get(path);
  return [occupied, capacity];
}

test('coming matches follow their pitch’s format, and new places go to the waiting list', async () => {
  const { organiser, members, others, centre, path, wait } = await addSquad(world, [4, 2, 0, 0]);
  const setFormat = (format) => admin.patch(`/pitches/${centre.pitchId}`, { format });
  await wait(others[0]);
  await setFormat('6v6');
  assert.deepEqual(await placesOf(organiser, path), [11, 12]);

  await setFormat('5v5');
  assert.deepEqual(await placesOf(organiser, path), [11, 11]);
  await members[1].post(`${path}/leave`);
  assert.deepEqual(await placesOf(organiser, path), [8, 10]);
});

test('a match that is moved to a smaller pitch takes nobody until it has fewer than that pitch’s places', async () => {
  const { organiser, members, others, centre, match, path, wait } = await addSquad(world, [4, 2, 0, 0]);
  await admin.patch(`/pitches/${centre.pitchId}`, { format: '6v6' });
  await others[0].post(`${path}/join`, {});
  await admin.post(`/bookings/${match.bookingId}/move`, moveBody(match, { pitchId: centre.pitches[1].id }));
  await wait(others[1]);

  await members[2].post(`${path}/leave`);
  assert.equal((await others[1].get(path)).waitingPosition, 1);
  assert.deepEqual(await placesOf(organiser, path), [10, 10]);
  await members[3].post(`${path}/leave`);
  assert.equal((await others[1].get(path)).viewer, 'player');
});

test('past days keep their hours through a change that turns the day back, and one after it', async () => {
  const at = `/centres/${(await world.addCentre()).id}`;
  const openMinutes = async () => (await admin.get(`${at}/report?from=2027-01-11&to=2027-01-13`)).openMinutes;
  // 00:30 on Thursday, which a closing time of 02:00 makes Wednesday night.
  world.setNow('2027-01-13T23:30Z');
  await admin.patch(at, { closeTime: '02:00' });
  await admin.patch(at, { openTime: '10:00' });
  assert.equal(await openMinutes(), 3 * 2 * 14 * 60);
});

test('a price for “this and following” leaves the weeks in another currency alone', async () => {
  const centre = await world.addCentre();
  const desk = deskOf(admin, centre);
  const weeks = await desk.bookAll({ repeat: { everyWeeks: 1, until: '2027-01-19' } });
  await admin.patch(`/centres/${centre.id}`, { currency: 'JPY' });
  weeks.push(...(await admin.post(`/series/${weeks[0].series.id}/extend`, { until: '2027-01-26' })).items);

  await admin.patch(`/bookings/${weeks[0].id}`, { priceCents: 7000, following: true });
  assert.deepEqual(
    (await Promise.all(weeks.map(desk.reread))).map(
      ({ priceCents, currency }) => `${priceCents} ${currency}`,
    ),
    ['7000 EUR', '7000 EUR', '8000 JPY'],
  );
});

test('a centre’s country is that of its time zone, until staff choose one', async () => {
  const at = `/centres/${(await world.addCentre()).id}`;
  const countryAfter = async (changes) => (await admin.patch(at, changes)).country;
  const byZone = { 'Indian/Reunion': 'RE', 'asia/saigon': 'VN', UTC: null, 'Antarctica/Troll': null };
  for (const [timezone, country] of Object.entries(byZone))
    assert.equal(await countryAfter({ timezone }), country, timezone);

  const byName = {
    be: 'BE',
    'it\u200e': 'IT',
    ' France ': 'FR',
    'U.K.': 'GB',
    UK: 'GB',
    'United States': 'US',
    espana: 'ES',
    Deutschland: 'DE',
  };
  for (const [typed, country] of Object.entries(byName))
    assert.equal(await countryAfter({ country: typed }), country, typed);
  for (const country of ['XX', 'AQ', 'Atlantis', '33', 'constructor'])
    assert.ok((await admin.call('PATCH', at, { country })).body.fields.country, country);
  for (const [country, advice] of Object.entries({
    USA: /United States or US/,
    England: /United Kingdom or GB/,
  }))
    assert.match((await admin.call('PATCH', at, { country })).body.fields.country, advice);

  assert.equal(await countryAfter({ timezone: 'Europe/Paris' }), 'DE');
  assert.equal((await admin.get(at)).country, 'DE');
  assert.equal(await countryAfter({ country: null }), 'FR');
});

test('a caller’s number keeps its meaning when the centre’s country changes', async () => {
  for (const changes of [{ country: 'GB' }, { timezone: 'Europe/London' }]) {
    world.setNow('2027-01-11T09:00Z');
    const centre = await world.addCentre();
    const desk = deskOf(admin, centre);
    const book = (localDate, name, phone) => desk.book({ localDate, customer: { name, phone } });
    const french = await book('2027-01-12', 'Caller 1', '06 39 98 12 34');
    // No French number is this long, so it had no meaning to keep.
    const british = await book('2027-01-13', 'Caller 2', '07700 900123');
    world.setNow('2027-01-14T09:00Z');
    await admin.patch(`/centres/${centre.id}`, changes);

    assert.equal((await desk.reread(french)).customer.phone, '+33 6 39 98 12 34');
    assert.equal((await book('2027-01-15', 'Caller 1', '+33639981234')).customer.id, french.customer.id);
    assert.equal((await book('2027-01-16', 'Caller 2', '+44 7700 900123')).customer.id, british.customer.id);
    assert.equal((await desk.search('+33 6 39 98')).items.length, 2);
  }
});

test('a player who can no longer cancel is given the centre’s phone, or else its address', async () => {
  for (const [phone, advice] of [
    ['01 99 00 56 78', 'call the centre on 01 99 00 56 78.'],
    [null, 'tell the centre at its desk: 1 Test Street.'],
  ]) {
    const [centre, player] = await Promise.all([world.addCentre({ phone }), world.signIn()]);
    const { id } = await player.post('/bookings', await centre.slot('18:00', 0));
    const { body } = await player.call('POST', `/bookings/${id}/cancel`, {});
    assert.ok(body.message.includes(advice), body.message);
    await world.jobsDone();
    const { raw } = world.mailbox.mails.findLast(({ to }) => to.includes(player.email));
    assert.ok(raw.replaceAll('=\r\n', '').includes(advice), raw);
  }
});
