import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEEKDAYS } from '../../src/types/rules/hours';
import { sumOf } from '../../src/types/rules/money';
import { readVatPercent, vatIn } from '../../src/types/rules/till';
import { inMarch, MONDAY_MORNING, openTill } from './support/till';
import { startWorld } from './support/world';

const world = await startWorld({}, undefined, MONDAY_MORNING);
const { admin, setNow } = world;

const centsIn = (rows, column) => sumOf(rows, (row) => Math.round(100 * row[column]));
const receiptOf = async ({ id }) => (await admin.call('GET', `/bookings/${id}/receipt`)).text;

test('a close shows the difference and freezes the day, and later money is in the next day’s takings', async () => {
  const till = await openTill(world);
  const [first, second, late] = [
    await till.bookOn(1),
    await till.bookOn(2, { priceCents: 9000 }),
    await till.bookOn(3),
  ];
  for (const booking of [first, second]) await till.settle(booking, 'cash');
  await till.pay(late, 1000, 'card');
  await till.refund(first, 8000);

  const count = { date: inMarch(1), floatCents: 5000, countedCashCents: 13_500 };
  const tryToClose = (more) => admin.outcome('POST', `${till.at}/takings/close`, { ...count, ...more });
  assert.equal(await tryToClose({ date: inMarch(2) }), '400 invalid_input');
  assert.equal(await tryToClose({ cashCents: 17_000 }), '409 money_changed');
  const close = await admin.post(`${till.at}/takings/close`, count);
  assert.deepEqual(
    [close.differenceCents, close.expectedCashCents, close.byName],
    [-500, 14_000, admin.displayName],
  );
  assert.deepEqual(
    [await tryToClose({}), await tryToClose({ countedCashCents: 14_000 })],
    ['ok', '409 day_closed'],
  );

  const closed = await till.takings();
  assert.deepEqual(
    [closed.date, closed.tillDate, closed.close, closed.lastFloatCents],
    [inMarch(1), inMarch(2), close, 5000],
  );
  await till.settle(late, 'cash');
  assert.deepEqual(await till.takings(), closed);
  assert.deepEqual([(await till.totalsOn(2)).cashCents, (await till.report(2)).collectedCents], [7000, 7000]);
  assert.deepEqual(
    (await till.file(2)).map((row) => [row['Opening day'], row.Date, row.Time]),
    [[inMarch(2), inMarch(1), '10:00']],
  );
});

test('money taken at 01:00 stays on the day that opened, as does its booking, when the closing moves', async () => {
  const till = await openTill(world, { closeTime: '02:00' });
  const late = await till.bookOn(2, { localStart: '01:00', priceCents: 6000 });
  setNow('2027-03-02T00:00:00Z');
  await till.settle(late, 'cash');
  const books = async () => {
    const [{ today: _today, ...report }, { items }, { totals }] = [
      await till.report(1),
      await till.day(inMarch(1)),
      await till.takings(inMarch(1)),
    ];
    return { report, ids: items.map(({ id }) => id), totals, file: await till.file(1) };
  };
  const before = await books();
  assert.deepEqual(
    [before.report.bookedCents, before.report.collectedCents, before.ids],
    [6000, 6000, [late.id]],
  );

  setNow('2027-04-01T09:00:00Z');
  await admin.patch(till.at, { closeTime: '23:00' });
  assert.deepEqual(await books(), before);
  const [tuesday, { items }] = [await till.report(2), await till.day(inMarch(2))];
  assert.deepEqual([tuesday.bookedCents, tuesday.collectedCents, items], [0, 0, []]);
});

test('a day that has ended stays ended when later hours reach back over the present', async () => {
  const till = await openTill(world);
  const night = await till.bookOn(2, { localStart: '00:00' });
  setNow('2027-03-01T23:30:00Z');
  await admin.patch(till.at, { closeTime: '02:00' });
  await till.settle(night, 'cash');
  assert.deepEqual([(await till.totalsOn(1)).netCents, (await till.totalsOn(2)).netCents], [0, 8000]);

  const [monday, tuesday] = [await till.day(inMarch(1)), await till.day(inMarch(2))];
  assert.deepEqual([monday.items, monday.carriedOver[0].id, tuesday.items[0].id], [[], night.id, night.id]);
  assert.equal(tuesday.marks[0].startAt, night.startAt);
});

/** In Paris, on a day of March. */
const setClock = (day, time) => setNow(`${inMarch(day)}T${time}:00+01:00`);
const closeOn = ({ at }, day, countedCashCents = 0) =>
  admin.post(`${at}/takings/close`, { date: inMarch(day), floatCents: 0, countedCashCents });
const lateNightsBut = (dayOff) => ({
  days: WEEKDAYS.map((day) => (day === dayOff ? null : { openTime: '09:00', closeTime: '02:00' })),
});

/** The day of March whose takings get a payment that is made at each of these times on Wednesday the 3rd. */
async function daysPaidAt(till, ...times) {
  const days = [];
  for (const time of times) {
    setClock(3, time);
    const booking = await till.bookOn(9, { localStart: `${10 + (await till.file(1, 9)).length}:00` });
    await till.settle(booking, 'cash');
    days.push(Number((await till.ledger(booking)).entries[0].date.slice(8)));
  }
  return days;
}

test('the last game’s cash, taken at 02:05, is in its own night’s count', async () => {
  const till = await openTill(world, { closeTime: '02:00' });
  const last = await till.bookOn(3, { localStart: '01:00' });
  setClock(3, '02:05');
  await till.settle(last, 'cash');
  const { today, tillDate } = await till.takings();
  assert.deepEqual([today, tillDate], [inMarch(3), inMarch(2)]);
  assert.deepEqual([(await till.report(2)).collectedCents, (await till.totalsOn(3)).netCents], [8000, 0]);

  const afterHours = await till.bookOn(3, { localStart: '02:15', pitchIds: [till.centre.pitches[1].id] });
  assert.equal(afterHours.date, inMarch(3), 'bookings turn over at closing time');
  assert.equal((await closeOn(till, 2, 8000)).differenceCents, 0);
  assert.deepEqual(await daysPaidAt(till, '02:10'), [3], 'a close ends the night');
});

for (const [closeTime, times, days] of [
  ['02:00', ['02:00', '02:29', '02:30'], [2, 2, 3]],
  ['00:00', ['00:05', '00:29', '00:30'], [2, 2, 3]],
  ['23:45', ['00:14', '00:15'], [2, 3]],
  ['23:00', ['00:00'], [3]],
  ['08:45', ['08:59', '09:00'], [2, 3]],
]) {
  test(`open from 09:00 to ${closeTime}, a day takes money until ${times.at(-1)}`, async () => {
    assert.deepEqual(await daysPaidAt(await openTill(world, { closeTime }), ...times), days);
  });
}

test('a day without hours ends at midnight, and does not cut short the night before it', async () => {
  const [offTuesday, offWednesday] = [await openTill(world), await openTill(world)];
  await admin.put(`${offTuesday.at}/hours`, lateNightsBut(2));
  await admin.put(`${offWednesday.at}/hours`, lateNightsBut(3));
  assert.deepEqual(await daysPaidAt(offTuesday, '00:05'), [3]);
  assert.deepEqual(await daysPaidAt(offWednesday, '02:05'), [2]);
});

for (const [closeTime, time, change] of [
  ['23:00', '00:10', { closeTime: '00:00' }],
  ['02:00', '02:40', { closeTime: '02:30' }],
  ['02:00', '03:10', { timezone: 'Europe/London' }],
]) {
  test(`a night that has ended by ${time} takes no money after a change of ${Object.keys(change)}`, async () => {
    const till = await openTill(world, { closeTime });
    setClock(3, time);
    await admin.patch(till.at, change);
    assert.deepEqual(await daysPaidAt(till, time), [3]);
  });
}

test('until a day opens, its takings name the day before if that is left to close', async () => {
  const [till, early, offTuesday] = [
    await openTill(world, { closeTime: '02:00' }),
    await openTill(world),
    await openTill(world),
  ];
  await admin.put(`${offTuesday.at}/hours`, lateNightsBut(2));
  async function shown(of, time, day = 3) {
    setClock(3, time);
    const { hasOpened, unclosedDayBefore } = await of.takings(inMarch(day));
    return [hasOpened, unclosedDayBefore];
  }
  assert.deepEqual(await shown(early, '00:35'), [false, inMarch(2)]);
  for (const time of ['02:05', '02:45', '08:59'])
    assert.deepEqual(await shown(till, time), [false, inMarch(2)]);
  assert.deepEqual(await shown(till, '09:00'), [true, null]);
  assert.deepEqual(await shown(till, '02:45', 2), [true, null]);
  assert.deepEqual(await shown(till, '02:45', 4), [false, null]);
  await closeOn(till, 2);
  assert.deepEqual(await shown(till, '02:45'), [false, null]);
  assert.equal((await closeOn(till, 3)).date, inMarch(3), 'a program can close today before it opens');

  assert.deepEqual(await shown(offTuesday, '08:00', 2), [false, null]);
  assert.deepEqual(await shown(offTuesday, '08:00'), [false, null]);
  setClock(2, '12:00');
  await offTuesday.settle(await offTuesday.bookOn(4), 'cash');
  assert.deepEqual(await shown(offTuesday, '08:00'), [false, inMarch(2)]);
});

test('a day on which nothing was sold keeps its hours too', async () => {
  const till = await openTill(world);
  setNow('2027-03-03T09:00:00Z');
  await admin.patch(till.at, { closeTime: '20:00' });
  assert.equal((await till.report(1)).openMinutes, 2 * 14 * 60);
});

test('ten payments of 79.90 at 20% hold 133.20 of VAT everywhere, before and after the rate changes', async () => {
  const till = await openTill(world);
  assert.equal((await admin.patch(till.at, { vatPercent: 20 })).vatPercent, 20);
  const party = await till.bookOn(1, { priceCents: 79_900 });
  for (let count = 0; count < 10; count++) await till.pay(party, 7990, 'card');

  for (const vatPercent of [20, 5.5, null]) {
    await admin.patch(till.at, { vatPercent });
    const rows = await till.file(1);
    assert.deepEqual(
      ['Net', 'VAT', 'Gross'].map((column) => centsIn(rows, column)),
      [66_580, 13_320, 79_900],
    );
    assert.equal((await till.totalsOn(1)).vatCents, 13_320);
    assert.equal((await till.report(1)).currencies[0].vatCents, 13_320);
    assert.match(await receiptOf(party), /€665\.80.*VAT at 20%<\/th><td>€133\.20.*€799\.00/);
  }
  await till.settle(party, 'cash');
  assert.equal((await till.totalsOn(1)).vatCents, 13_320, 'a corrected method keeps its rate');
});

test('VAT is rounded to the currency’s coin, alike both ways, and a rate is read as people type it', async () => {
  assert.deepEqual(
    [vatIn(3, 'EUR', 20), vatIn(-3, 'EUR', 20), vatIn(-1, 'EUR', 20), vatIn(800_000, 'JPY', 10)],
    [1, -1, 0, 72_700],
  );
  assert.deepEqual(
    ['5,5', ' 20 % ', '8.10', ''].map((typed) => readVatPercent(typed).value),
    [5.5, 20, 8.1, null],
  );
  assert.ok(['-1', '101', '1e1', '9.975', 'high'].every((typed) => readVatPercent(typed).problem));
  const { at } = await openTill(world);
  for (const vatPercent of [-1, 100.01, 9.975, '20'])
    assert.equal(await admin.outcome('PATCH', at, { vatPercent }), '400 invalid_input');
});

test('a receipt and the accountant’s file keep typed text as text, and a receipt leaves out mistakes', async () => {
  const till = await openTill(world, { name: '<b>Arena</b>', businessDetails: 'Arena & Co\r\nVAT <1>' });
  const booking = await till.bookOn(1, { customer: { name: '=1+1<script>' } });
  await till.settle(booking, 'cash');
  await till.settle(booking, 'card');
  await till.refund(booking, 500, 'card');

  const receipt = await receiptOf(booking);
  assert.match(receipt, /&lt;b&gt;Arena.*Arena &amp; Co\nVAT &lt;1&gt;.*=1\+1&lt;script&gt;/s);
  assert.deepEqual(receipt.match(/(Payment|Refund), \w+|Left to pay/g), [
    'Payment, card',
    'Refund, card',
    'Left to pay',
  ]);
  const rows = await till.file(1);
  assert.deepEqual(
    rows.map((row) => [row.Type, row.Method, row.Gross, row['Corrects entry']]),
    [
      ['Payment', 'Cash', '80.00', ''],
      ['Correction', 'Cash', '-80.00', rows[0].Entry],
      ['Payment', 'Card', '80.00', ''],
      ['Refund', 'Card', '-5.00', ''],
    ],
  );
  assert.deepEqual([rows[0].Customer, rows[0]['Taken by']], ['\u200b=1+1<script>', admin.displayName]);
});

test('each currency has its own takings, and a long file has each entry once', async () => {
  const till = await openTill(world, { pitchCount: 8 });
  const pitchIds = till.centre.pitches.map(({ id }) => id);
  const league = { name: 'League', phone: '01 99 00 12 34' };
  for (const localStart of ['18:00', '19:00'])
    await till.bookAll({
      customer: league,
      pitchIds,
      localDate: inMarch(2),
      localStart,
      repeat: { everyWeeks: 1, until: '2027-11-30' },
    });
  await admin.patch(till.at, { currency: 'GBP' });
  const { customer } = await till.settle(await till.bookOn(1, { customer: league }), 'card');
  const euros = 2 * 8 * 40 * 8000;
  await admin.post(`${till.at}/customers/${customer.id}/payments`, {
    amountCents: euros,
    method: 'transfer',
    currency: 'eur',
  });

  const { totals } = await till.takings();
  assert.deepEqual(
    totals.map(({ currency, netCents }) => [currency, netCents]),
    [
      ['GBP', 8000],
      ['EUR', euros],
    ],
  );
  const rows = await till.file(1, 31);
  assert.deepEqual([new Set(rows.map((row) => row.Entry)).size, centsIn(rows, 'Gross')], [641, euros + 8000]);
});
