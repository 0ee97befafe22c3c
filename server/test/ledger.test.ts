import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf } from './support/client';
import { moveBody } from './support/desk';
import { inMarch, MONDAY_MORNING, moneyOf, openTill } from './support/till';
import { startWorld } from './support/world';

const world = await startWorld({}, undefined, MONDAY_MORNING);
const { admin, signIn } = world;

const turnTo = (day) => world.setNow(`${inMarch(day)}T09:00:00Z`);
const bookNow = (till) => till.bookOn(1, { localStart: '10:00' });
const linesOf = ({ entries }) => entries.map(({ kind, method, amountCents }) => [kind, method, amountCents]);
const tryTo = (what, { id }, body?) => admin.outcome('POST', `/bookings/${id}/${what}`, body);

test('a deposit is in the takings of the day that it was taken, and the party is booked on its own', async () => {
  const till = await openTill(world);
  const party = await till.bookOn(20, { minutes: 180 });
  assert.deepEqual(moneyOf(await till.pay(party, 8000, 'card')), [8000, 16_000]);
  turnTo(20);
  assert.deepEqual(moneyOf(await till.settle(party, 'cash')), [24_000, 0]);

  const none = { currency: 'EUR', cashCents: 0, cardCents: 0, transferCents: 0, vatCents: 0 };
  assert.deepEqual(await till.totalsOn(1), { ...none, cardCents: 8000, netCents: 8000 });
  assert.deepEqual(await till.totalsOn(20), { ...none, cashCents: 16_000, netCents: 16_000 });
  const figures = ({ bookedCents, collectedCents, bookedMinutes }) => [
    bookedCents,
    collectedCents,
    bookedMinutes,
  ];
  assert.deepEqual(figures(await till.report(1)), [0, 8000, 0]);
  assert.deepEqual(figures(await till.report(20)), [24_000, 16_000, 180]);
});

for (const canceller of ['staff', 'the player']) {
  test(`what was paid on a booking that ${canceller} cancels is to refund, and each day keeps its own takings`, async () => {
    const [till, player] = await Promise.all([openTill(world), signIn()]);
    const booking = await player.post('/bookings', await till.centre.slot('18:00', 5));
    await till.settle(booking, 'cash');
    assert.deepEqual(moneyOf(await player.get(`/bookings/${booking.id}`)), [8000, 0]);

    turnTo(2);
    const cancelled = await (canceller === 'staff'
      ? till.cancel(booking)
      : player.post(`/bookings/${booking.id}/cancel`));
    assert.deepEqual(moneyOf(cancelled), [8000, -8000]);
    const { items, totals } = await till.toRefund();
    assert.deepEqual([items.map(({ id }) => id), totals], [[booking.id], [{ currency: 'EUR', cents: 8000 }]]);
    const [owed] = (await player.get('/me/owed-back')).items;
    assert.deepEqual([owed.kind, owed.amountCents, owed.bookingId], ['from_centre', 8000, booking.id]);

    turnTo(3);
    assert.deepEqual(moneyOf(await till.refund(booking, 8000)), [0, 0]);
    const days = await Promise.all([1, 2, 3].map(till.totalsOn));
    assert.deepEqual(
      days.map(({ netCents }) => netCents),
      [8000, 0, -8000],
    );
    assert.deepEqual([(await till.toRefund()).count, (await player.get('/me/owed-back')).items], [0, []]);
  });
}

test('with 30.00 refunded and the rest kept, the charge is 50.00 and nothing is due', async () => {
  const till = await openTill(world);
  const booking = await till.settle(await till.bookOn(6), 'cash');
  assert.equal(await tryTo('keep', booking), '422 not_cancelled');
  await till.cancel(booking);
  await till.refund(booking, 3000);
  for (let time = 0; time < 2; time++)
    assert.deepEqual(moneyOf(await admin.post(`/bookings/${booking.id}/keep`)), [5000, 0]);
  const { adjustments } = await till.ledger(booking);
  assert.deepEqual(
    adjustments.map(({ kind, cents, byName }) => [kind, cents, byName]),
    [['fee', 5000, admin.displayName]],
  );
  assert.deepEqual(moneyOf(await till.refund(booking, 2000)), [3000, 0], 'a later refund makes no debt');
});

test('a payment and its day stay through a no-show and a move', async () => {
  const till = await openTill(world);
  const booking = await till.settle(await bookNow(till), 'card');
  const missed = await till.settle(booking, 'no_show');
  assert.deepEqual([missed.settlement.state, ...moneyOf(missed)], ['no_show', 8000, 0]);
  const moved = await admin.post(
    `/bookings/${booking.id}/move`,
    moveBody(booking, { localDate: inMarch(8) }),
  );
  assert.deepEqual([moved.date, ...moneyOf(moved)], [inMarch(8), 8000, 0]);
  assert.equal((await till.totalsOn(1)).cardCents, 8000);
});

test('no payment exceeds what is due, no refund what was paid, and a request that is sent twice is one entry', async () => {
  const till = await openTill(world);
  const booking = await till.bookOn(2);
  const keyed = clientOf(world.url, admin.token, { 'idempotency-key': 'one-payment' });
  for (let time = 0; time < 2; time++)
    await keyed.post(`/bookings/${booking.id}/payments`, { amountCents: 3000, method: 'transfer' });
  assert.equal(await tryTo('payments', booking, { amountCents: 5001, method: 'cash' }), '422 too_much');
  assert.equal(await tryTo('refunds', booking, { amountCents: 3001, method: 'cash' }), '422 too_much');
  assert.equal(await tryTo('payments', booking, { amountCents: 0, method: 'cash' }), '400 invalid_input');
  await till.cancel(booking);
  assert.equal(await tryTo('payments', booking, { amountCents: 1, method: 'cash' }), '422 too_much');
  assert.deepEqual(linesOf(await till.ledger(booking)), [['payment', 'transfer', 3000]]);

  const tokyo = await openTill(world, { currency: 'JPY' });
  assert.equal(
    await tryTo('payments', await tokyo.bookOn(2), { amountCents: 150, method: 'cash' }),
    '400 invalid_input',
  );
});

test('a paid booking that is lengthened has more due, one that is cut has some to refund, and each price is recorded', async () => {
  const [till, player] = await Promise.all([openTill(world), signIn()]);
  const booking = await till.settle(
    await player.post('/bookings', await till.centre.slot('19:00', 1)),
    'cash',
  );
  const longer = { localDate: inMarch(2), minutes: 120 };
  const { items } = await till.quote({ ...longer, movingId: booking.id });
  const { priceCents } = items[0];
  const moved = await admin.post(
    `/bookings/${booking.id}/move`,
    moveBody(booking, { ...longer, priceCents }),
  );
  assert.deepEqual(
    [moved.priceCents, moved.settlement.state, ...moneyOf(moved)],
    [16_000, 'unpaid', 8000, 8000],
  );

  assert.deepEqual(
    moneyOf(await admin.patch(`/bookings/${booking.id}`, { priceCents: 6000 })),
    [8000, -2000],
  );
  assert.equal((await till.toRefund()).totals[0].cents, 2000);
  assert.deepEqual(
    (await till.ledger(booking)).adjustments.map(({ fromCents, cents, byName }) => [
      fromCents,
      cents,
      byName,
    ]),
    [
      [8000, 16_000, admin.displayName],
      [16_000, 6000, admin.displayName],
    ],
  );
});

test('the other one-tap method corrects the last payment, by entries of today', async () => {
  const till = await openTill(world);
  const booking = await till.bookOn(5);
  await till.pay(booking, 3000, 'transfer');
  await till.settle(booking, 'cash');
  turnTo(2);
  for (let time = 0; time < 2; time++)
    assert.equal((await till.settle(booking, 'card')).settlement.state, 'card');
  assert.deepEqual(linesOf(await till.ledger(booking)), [
    ['payment', 'transfer', 3000],
    ['payment', 'cash', 5000],
    ['undo', 'cash', -5000],
    ['payment', 'card', 5000],
  ]);
  const [monday, tuesday] = [await till.totalsOn(1), await till.totalsOn(2)];
  assert.deepEqual([monday.cashCents, tuesday.cashCents, tuesday.cardCents], [5000, -5000, 5000]);
});

test('unpaid undoes one mark at a time, the last first, and leaves a deposit', async () => {
  const till = await openTill(world);
  const booking = await till.pay(await bookNow(till), 3000);
  const after = async (state) => {
    const now = await till.settle(booking, state);
    return [now.settlement.state, ...moneyOf(now)];
  };
  assert.deepEqual(await after('no_show'), ['no_show', 3000, 5000]);
  assert.deepEqual(await after('card'), ['no_show', 8000, 0]);
  assert.deepEqual(await after('unpaid'), ['no_show', 3000, 5000]);
  assert.deepEqual(await after('waived'), ['no_show', 3000, 0]);
  assert.deepEqual(await after('unpaid'), ['no_show', 3000, 5000]);
  assert.deepEqual(await after('unpaid'), ['unpaid', 3000, 5000]);
  assert.deepEqual(await after('unpaid'), ['unpaid', 3000, 5000]);

  assert.deepEqual(await after('waived'), ['waived', 3000, 0]);
  const [{ bookedCents, paidCents, waivedCents, unpaidCents }] = (await till.report(1)).currencies;
  assert.deepEqual([bookedCents, paidCents, waivedCents, unpaidCents], [8000, 3000, 5000, 0]);
  assert.deepEqual(await after('cash'), ['cash', 8000, 0]);
  assert.deepEqual(await after('no_show'), ['no_show', 8000, 0]);
  assert.deepEqual(await after('unpaid'), ['cash', 8000, 0]);
});

test('a mistaken entry is undone once, by its opposite, and never below nothing', async () => {
  const till = await openTill(world);
  const booking = await till.pay(await till.bookOn(1), 8000);
  await till.refund(booking, 1000);
  const [payment, refund] = (await till.ledger(booking)).entries;
  const undo = ({ id }) => tryTo(`entries/${id}/undo`, booking);
  assert.equal(await undo(payment), '422 too_much');
  for (const entry of [refund, refund, payment, payment]) assert.equal(await undo(entry), 'ok');
  const { entries } = await till.ledger(booking);
  assert.deepEqual(
    entries.map(({ amountCents, undoesId, isUndone }) => [amountCents, undoesId, isUndone]),
    [
      [8000, null, true],
      [-1000, null, true],
      [1000, refund.id, false],
      [-8000, payment.id, false],
    ],
  );
  assert.equal(await undo(entries[2]), '400 invalid_input');
  assert.equal(await tryTo(`entries/${payment.id}/undo`, await till.bookOn(2)), '404 not_found');
});

test('a correction of method names its entry, so it takes no money after a colleague has undone that', async () => {
  const till = await openTill(world);
  const booking = await till.pay(await till.bookOn(1), 8000);
  const correct = ({ id }, method) => admin.put(`/bookings/${booking.id}/entries/${id}/method`, { method });
  const [inCash] = (await till.ledger(booking)).entries;
  for (let time = 0; time < 2; time++) assert.deepEqual(moneyOf(await correct(inCash, 'card')), [8000, 0]);
  const { entries } = await till.ledger(await till.settle(booking, 'unpaid'));
  assert.deepEqual(moneyOf(await correct(entries[2], 'cash')), [0, 8000]);
  assert.deepEqual(
    entries.map(({ method }) => method),
    ['cash', 'cash', 'card', 'card'],
  );
});

test('an overpayment that two desks both see is given back once', async () => {
  const till = await openTill(world);
  const booking = await till.pay(await till.bookOn(1), 8000);
  await admin.patch(`/bookings/${booking.id}`, { priceCents: 6000 });
  const giveBack = () => tryTo('refunds', booking, { amountCents: 2000, method: 'cash', paidCents: 8000 });
  assert.deepEqual([await giveBack(), await giveBack()], ['ok', '409 money_changed']);
});

test('cancelling a series or closing days says what was paid, and leaves it to refund, page by page', async () => {
  const till = await openTill(world);
  const pitchIds = till.centre.pitches.map(({ id }) => id);
  const league = await till.bookAll({
    pitchIds,
    localDate: inMarch(2),
    repeat: { everyWeeks: 1, until: '2027-09-28' },
  });
  await admin.post(`${till.at}/customers/${league[0].customer.id}/payments`, {
    amountCents: 60 * 8000,
    method: 'transfer',
  });

  const days = { fromDate: inMarch(2), toDate: inMarch(2) };
  const { items } = await admin.get(`${till.at}/closures/affected?${new URLSearchParams(days)}`);
  assert.deepEqual(
    items.map(({ paidCents }) => paidCents),
    [8000, 8000],
  );
  await admin.post(`${till.at}/closures`, { ...days, reason: 'Flood', cancelBookings: true });
  const { count, paid } = await admin.get(`/bookings/${league[2].id}/following`);
  assert.deepEqual([count, paid], [60, [{ currency: 'EUR', cents: 58 * 8000 }]]);
  await till.cancel(league[2], { following: true });

  const first = await till.toRefund();
  const second = await till.toRefund({ cursor: first.nextCursor });
  const ids = new Set([...first.items, ...second.items].map(({ id }) => id));
  assert.deepEqual(
    [first.count, first.totals[0].cents, ids.size, second.nextCursor],
    [60, 60 * 8000, 60, null],
  );
});

test('the database refuses to change or delete the books, or to add to a closed day', async () => {
  const till = await openTill(world);
  await till.settle(await till.settle(await bookNow(till), 'cash'), 'no_show');
  await admin.post(`${till.at}/takings/close`, { date: inMarch(1), floatCents: 0, countedCashCents: 8000 });
  const refusalOf = (text) =>
    world.rows(text).then(
      () => 'done',
      ({ cause }) => cause.message,
    );
  for (const [table, column] of [
    ['ledger_entries', 'amount_cents'],
    ['adjustments', 'cents'],
    ['day_closes', 'float_cents'],
  ]) {
    for (const text of [`update ${table} set ${column} = 1`, `delete from ${table}`, `truncate ${table}`])
      assert.equal(await refusalOf(text), `${table} is append-only`);
  }
  const columns = 'centre_id, booking_id, amount_cents, currency, method, vat_cents, opening_day, made_at';
  assert.equal(
    await refusalOf(
      `insert into ledger_entries (${columns}) select ${columns} from ledger_entries where centre_id = '${till.centre.id}'`,
    ),
    'A closed day takes no entry',
  );
});
