import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { startWorld } from './support/world';

const { admin, signIn, addCentre, setNow } = await startWorld();

const [FRIDAY, SATURDAY] = ['2027-01-15', '2027-01-16'];
const open = (openTime, closeTime) => ({ openTime, closeTime });
const USUAL = open('09:00', '23:00');
const weekWith = (friday, saturday, sunday = USUAL) => [USUAL, USUAL, USUAL, USUAL, friday, saturday, sunday];
const LATE_FRIDAY = weekWith(open('15:00', '01:00'), null);
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const PEAK = { weekdays: [5], from: '18:00', to: '22:00', pricePerSlotCents: 10000 };

const setHours = (centre, days) => admin.call('PUT', `/centres/${centre.id}/hours`, { days });
const setBands = (centre, ...bands) => admin.call('PUT', `/centres/${centre.id}/prices`, { bands });
const slotsOf = async (centre, date, pitch = 0) => (await centre.schedule(date)).pitches[pitch].slots;
const pricesOf = async (...day) =>
  Object.fromEntries(
    (await slotsOf(...day)).map(({ localStart, priceCents }) => [localStart, priceCents / 100]),
  );

function assertRefused({ status, body }, field, message) {
  assert.equal(status, 400);
  assert.match(body.fields[field], message);
}

test('Friday from 15:00 to 01:00 has 10 slots, and a closed Saturday has none', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const saturdayNoon = await centre.slot('12:00', 5);
  assert.deepEqual((await setHours(centre, LATE_FRIDAY)).body.days, LATE_FRIDAY);
  const friday = await slotsOf(centre, FRIDAY);
  assert.deepEqual([friday.length, friday[9].localDate, await slotsOf(centre, SATURDAY)], [10, SATURDAY, []]);
  assert.equal(await player.outcome('POST', '/bookings', saturdayNoon), '422 slot_unavailable');
  await player.post('/bookings', await centre.slot('00:00', 4));

  setNow('2027-01-15T23:30:00Z');
  assert.equal((await centre.schedule()).date, FRIDAY);
  setNow('2027-01-16T00:00:00Z');
  assert.equal((await centre.schedule()).date, SATURDAY);
});

test('hours that run into the next day’s, or that hold no slot, are refused', async () => {
  const centre = await addCentre();
  const late = open('15:00', '01:00');
  assertRefused(
    await setHours(centre, weekWith(late, open('00:30', '12:00'))),
    'days',
    /Friday.*01:00.*Saturday.*00:30/,
  );
  assertRefused(
    await setHours(centre, weekWith(USUAL, USUAL, open('15:00', '10:00'))),
    'days',
    /Sunday.*Monday/,
  );
  assertRefused(await setHours(centre, weekWith(open('09:00', '09:30'), USUAL)), 'days', /Friday.*no room/);
  assertRefused(await setHours(centre, [USUAL]), 'days', /seven/);
  assert.deepEqual((await admin.get(`/centres/${centre.id}`)).days, Array(7).fill(USUAL));

  const { body } = await setHours(centre, weekWith(open('3pm', '1'), open('1:00', '2h')));
  assert.deepEqual(body.days, weekWith(late, open('01:00', '02:00')));
  assertRefused(
    await admin.call('PATCH', `/centres/${centre.id}`, { slotMinutes: 90 }),
    'slotMinutes',
    /Saturday/,
  );
});

test('a centre’s own times are those of its first open day', async () => {
  const centre = await addCentre();
  const days = [null, open('10:00', '20:00'), ...Array(5).fill(USUAL)];
  await setHours(centre, days);
  const renamed = await admin.patch(`/centres/${centre.id}`, { name: 'Renamed' });
  assert.deepEqual([renamed.openTime, renamed.closeTime, renamed.days], ['10:00', '20:00', days]);
  await setHours(centre, Array(7).fill(null));
  const shut = await admin.get(`/centres/${centre.id}`);
  assert.deepEqual([shut.openTime, shut.closeTime], ['00:00', '00:00']);
});

test('a booking on a day that is then closed stands, as a clash', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const { id } = await player.post('/bookings', await centre.slot('12:00', 5));
  await setHours(centre, LATE_FRIDAY);
  const { items } = await admin.get(`/centres/${centre.id}/clashes`);
  assert.deepEqual(
    items.map((booking) => [booking.id, booking.clash]),
    [[id, 'outside_hours']],
  );
});

test('a slot costs what applies at its start, on the day that opened, or else its pitch’s price', async () => {
  const centre = await addCentre();
  await setHours(centre, LATE_FRIDAY.with(5, USUAL));
  const lateOnB = {
    weekdays: [5],
    from: '22:30',
    to: '01:00',
    pricePerSlotCents: 5000,
    pitchIds: [centre.pitches[1].id],
  };
  await setBands(centre, PEAK, lateOnB, {
    weekdays: [6],
    from: '00:00',
    to: '00:00',
    pricePerSlotCents: 100,
  });
  const [a, b] = [await pricesOf(centre, FRIDAY), await pricesOf(centre, FRIDAY, 1)];
  assert.deepEqual(Object.values(a), [80, 80, 80, 100, 100, 100, 100, 80, 80, 80]);
  assert.deepEqual(Object.values(b), [80, 80, 80, 100, 100, 100, 100, 80, 50, 50]);
  assert.equal((await pricesOf(centre, '2027-01-14'))['18:00'], 80);
});

test('bands that overlap are refused, naming the overlap', async () => {
  const [centre, other] = await times(2, () => addCentre());
  const [a, b] = centre.pitches.map(({ id }) => [id]);
  await setBands(centre, PEAK);
  for (const band of [
    { weekdays: EVERY_DAY, from: '09:00', to: '23:00', pricePerSlotCents: 7000 },
    { ...PEAK, from: '21:45', to: '02:00' },
    { ...PEAK, from: '23:00', to: '18:15' },
    { ...PEAK, pitchIds: a },
  ]) {
    assertRefused(await setBands(centre, PEAK, band), 'bands', /overlaps.*Friday 18:00–22:00/);
  }
  assertRefused(
    await setBands(centre, { ...PEAK, pitchIds: [other.pitchId] }),
    'bands',
    /pitches of this centre/,
  );
  assert.deepEqual(await admin.get(`/centres/${centre.id}/prices`), { bands: [PEAK] });

  const apart = [
    { ...PEAK, pitchIds: a },
    { ...PEAK, pitchIds: b },
    { ...PEAK, from: '22:00', to: '18:00' },
  ];
  assert.deepEqual((await setBands(centre, ...apart)).body, { bands: apart });
});

test('a band must be payable in the centre’s currency', async () => {
  const centre = await addCentre({ currency: 'JPY' });
  assertRefused(await setBands(centre, { ...PEAK, pricePerSlotCents: 10050 }), 'bands', /no decimals/);
});

test('a new band leaves bookings their price, and asks again whoever saw the old one', async () => {
  const [centre, player] = await Promise.all([addCentre(), signIn()]);
  const { id } = await player.post('/bookings', await centre.slot('18:00', 4));
  await setBands(centre, PEAK);
  const { body } = await player.call('POST', '/bookings', {
    ...(await centre.slot('19:00', 4)),
    priceCents: 8000,
  });
  assert.deepEqual([body.code, body.priceCents], ['price_changed', 10000]);
  assert.equal((await player.get(`/bookings/${id}`)).priceCents, 8000);
});

test('an offer has a centre’s lowest price and its next free slot', async () => {
  const [centre, plain, hidden, shut, player] = await Promise.all([
    addCentre(),
    addCentre({ timezone: 'Europe/London' }),
    addCentre({ hidden: true }),
    addCentre(),
    signIn(),
  ]);
  await setHours(shut, Array(7).fill(null));
  // No slot starts in the second band, once the hours are back.
  await setHours(centre, Array(7).fill({ openTime: '00:00', closeTime: '00:00' }));
  await setBands(
    centre,
    { ...PEAK, pricePerSlotCents: 6000 },
    { ...PEAK, from: '02:00', to: '04:00', pricePerSlotCents: 100 },
  );
  await setHours(centre, centre.days);
  const offers = async () =>
    (await player.get(`/centre-offers?ids=${[centre.id, plain.id, hidden.id, 'gone', shut.id]}`)).items.map(
      ({ fromPriceCents, nextFree }) => [
        fromPriceCents,
        nextFree && `${nextFree.date} ${nextFree.localStart}`,
      ],
    );
  assert.deepEqual(await offers(), [
    [6000, '2027-01-11 11:00'],
    [8000, '2027-01-11 10:00'],
    [8000, null],
  ]);

  await player.post('/bookings', await centre.slot('11:00', 0));
  assert.equal((await offers())[0][1], '2027-01-11 11:00');
  await player.post('/bookings', await centre.slot('11:00', 0, 1));
  await admin.post(`/centres/${plain.id}/closures`, {
    fromDate: '2027-01-11',
    toDate: FRIDAY,
    reason: 'Works',
  });
  await setBands(centre);
  assert.deepEqual(await offers(), [
    [8000, '2027-01-11 12:00'],
    [8000, `${SATURDAY} 09:00`],
    [8000, null],
  ]);
});

test('Find takes several centres, and a date is each one’s own opening day on that weekday', async () => {
  const [late, early, left, organiser] = await Promise.all([
    addCentre(),
    addCentre({ openTime: '00:00' }),
    addCentre(),
    signIn(),
  ]);
  await setHours(late, LATE_FRIDAY);
  const ids = [];
  for (const slot of [await late.slot('00:00', 4), await early.slot('00:00', 5), await left.slot('12:00', 4)])
    ids.push((await addMatch(organiser, slot)).id);
  const find = async (query) =>
    (await admin.get(`/matches?${query}`)).items.map(({ id }) => ids.indexOf(id)).sort();
  const both = `centreIds=${late.id},${early.id}`;
  assert.deepEqual(await find(both), [0, 1]);
  assert.deepEqual(await find(`${both}&date=${FRIDAY}`), [0]);
  assert.deepEqual(await find(`date=${FRIDAY}`), [0, 2]);
  assert.deepEqual(await find(`date=${SATURDAY}`), [1]);
  assert.deepEqual(await find(`centreIds=gone&date=${FRIDAY}`), []);
  assert.deepEqual((await admin.get('/matches')).dates, (await late.schedule()).dates);
});
