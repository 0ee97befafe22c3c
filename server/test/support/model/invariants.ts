// Holds what the server answers against the model. The model only ever adds entries, and only to the till's day,
// so a server that agrees with it has changed no day that has ended or is closed.
import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { addDays, datesBetween, latestOf } from './clock';
import { checkCustomers, expectedHolder } from './customers';
import { pick } from './inputs';
import { chargeOf, dueOn, entriesBetween, paidOn, sumOf, takingsOf } from './money';
import { membersOf, occupiedIn, owedBy, paidByParty, shareOf } from './squad';

const CURRENCIES = ['EUR', 'GBP', 'JPY'];

function assertHas(actual, expected, what) {
  const shown = Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]]));
  assert.deepEqual({ [what]: shown }, { [what]: expected });
}

/** A currency that the server leaves out counts as all zeros. */
function assertTotals(totals, expectedIn, what) {
  for (const currency of CURRENCIES) {
    const expected = expectedIn(currency);
    const zeros = Object.fromEntries(Object.keys(expected).map((field) => [field, 0]));
    assertHas(totals.find((one) => one.currency === currency) ?? zeros, expected, `${what} in ${currency}`);
  }
}

async function checkTakings(scene, date) {
  const takings = await scene.staff.get(`${scene.at}/takings?date=${date}`);
  const entries = entriesBetween(scene, date, date);
  assertTotals(takings.totals, (currency) => takingsOf(entries, currency), `the takings of ${date}`);
  assertHas(
    { ...takings, count: takings.items.length, differenceCents: takings.close?.differenceCents },
    { tillDate: scene.tillDate, count: entries.length, differenceCents: scene.closes.get(date) },
    `the takings of ${date}`,
  );
}

async function checkReport(scene, from, to) {
  const report = await scene.staff.get(`${scene.at}/report?from=${from}&to=${to}`);
  const sold = scene.bookings.filter(({ isStanding, date }) => isStanding && from <= date && date <= to);
  const total = (bookings, of) => bookings.reduce((sum, booking) => sum + of(booking), 0);
  const stillDue = (booking) => Math.max(0, dueOn(booking));
  const what = `the report from ${from} to ${to}`;
  assertHas(
    report,
    {
      bookings: sold.length,
      noShows: sold.filter(({ isNoShow }) => isNoShow).length,
      bookedMinutes: total(sold, ({ start, end }) => (end - start) / 60_000),
    },
    what,
  );
  assertTotals(
    report.currencies,
    (currency) => {
      const { netCents, ...byMethod } = takingsOf(entriesBetween(scene, from, to), currency);
      const own = sold.filter((booking) => booking.currency === currency);
      const paidOfPrice = (booking) => Math.min(paidOn(booking), booking.priceCents);
      return {
        collectedCents: netCents,
        ...byMethod,
        bookedCents: sumOf(own, 'priceCents'),
        paidCents: total(own, paidOfPrice),
        waivedCents: total(own, (one) => one.priceCents - paidOfPrice(one) - stillDue(one)),
        noShowCents: total(own, (one) => (one.isNoShow ? stillDue(one) : 0)),
        unpaidCents: total(own, (one) => (one.isNoShow ? 0 : stillDue(one))),
      };
    },
    what,
  );
}

async function checkFile(scene, from, to) {
  const { text } = await scene.staff.call('GET', `${scene.at}/payments.csv?from=${from}&to=${to}`);
  const cents = (cell) => Math.round(Number(cell) * 100);
  const lines = parse(text, { bom: true, columns: true }).map((row) =>
    [row['Opening day'], row.Currency, cents(row.Net), cents(row.VAT), cents(row.Gross)].join(),
  );
  const expected = entriesBetween(scene, from, to).map(({ date, currency, amountCents, vatCents }) =>
    [date, currency, amountCents - vatCents, vatCents, amountCents].join(),
  );
  assert.deepEqual(lines.sort(), expected.sort());
}

async function checkToRefund(scene) {
  const { count, totals } = await scene.staff.get(`${scene.at}/refunds`);
  const overpaid = scene.bookings.flatMap((one) => (dueOn(one) < 0 ? { ...one, cents: -dueOn(one) } : []));
  assert.equal(count, overpaid.length, 'bookings to refund');
  const inCurrency = (currency) => overpaid.filter((one) => one.currency === currency);
  assertTotals(totals, (currency) => ({ cents: sumOf(inCurrency(currency), 'cents') }), 'to refund');
}

const expectedBooking = (booking) => ({
  pitchId: booking.pitch.id,
  startAt: new Date(booking.start).toISOString(),
  date: booking.date,
  isStanding: booking.isStanding,
  currency: booking.currency,
  priceCents: booking.priceCents,
  paidCents: paidOn(booking),
  chargeCents: chargeOf(booking),
  ...expectedHolder(booking),
  ...(booking.isStanding && { isNoShow: booking.isNoShow, isWaived: booking.isWaived }),
});

async function checkBooking(scene, booking) {
  const shown = await scene.staff.get(`/bookings/${booking.id}/reservation`);
  assertHas(
    {
      ...shown,
      ...shown.customer,
      customerId: shown.customer.id,
      isStanding: shown.status === 'confirmed',
      chargeCents: shown.paidCents + shown.dueCents,
    },
    expectedBooking(booking),
    `booking ${booking.id}`,
  );
}

async function checkLedgerAndPlayersView(scene, booking) {
  const { entries } = await scene.staff.get(`/bookings/${booking.id}/ledger`);
  assert.equal(entries.length, booking.entries.length);
  for (const [index, { at: _at, match: _match, ...entry }] of booking.entries.entries())
    assertHas(entries[index], entry, `entry ${index} of ${booking.id}`);
  if (!booking.holder || booking.holder.isGone) return;
  const expected = { paidCents: paidOn(booking), dueCents: dueOn(booking) };
  assertHas(
    await booking.holder.get(`/bookings/${booking.id}`),
    expected,
    `the player's view of ${booking.id}`,
  );
}

function expectedPlayer(match, party) {
  const { tickedCents, places, player } = party;
  const own = { userId: player.id, guestCount: places - 1, tickedCents };
  // The centre gives back what it took, and the organiser what was ticked.
  if (!match.booking.isStanding) return { ...own, dueCents: 0 - tickedCents };
  if (match.isCancelled) return own;
  const [shareCents, owedCents, paidCents] = [shareOf, owedBy, paidByParty].map((of) => of(match, party));
  const dueCents = owedCents - paidCents;
  return {
    ...own,
    ...(paidCents !== undefined && { paidCents }),
    ...(shareCents !== undefined && { shareCents }),
    ...(!Number.isNaN(dueCents) && { dueCents, isPaid: dueCents <= 0 }),
  };
}

const expectedMatch = (match) => ({
  organiserId: match.organiser.id,
  isCancelled: match.isCancelled,
  occupied: occupiedIn(match),
  players: membersOf(match).map((party) => expectedPlayer(match, party)),
});

async function checkMatch(match) {
  // Nobody else is shown all the shares.
  if (match.organiser.isGone) return;
  const shown = await match.organiser.get(`/matches/${match.id}`);
  const { players, ...expected } = expectedMatch(match);
  assertHas({ ...shown, isCancelled: shown.status === 'cancelled' }, expected, `match ${match.id}`);
  for (const player of players)
    assertHas(
      shown.players.find(({ userId }) => userId === player.userId) ?? {},
      player,
      `in match ${match.id}`,
    );
  assert.ok(
    shown.players.every(({ shareCents }) => shareCents >= 0),
    `shares of ${match.id}`,
  );
  if (!match.isCancelled)
    assert.equal(sumOf(shown.players, 'shareCents'), match.booking.priceCents, `shares of ${match.id}`);
}

async function checkNoOverlap({ world, centreId }) {
  const overlapping = await world.rows(`select a.id, b.id as other from bookings a join bookings b
    on a.pitch_id = b.pitch_id and a.id < b.id and a.start_at < b.end_at and b.start_at < a.end_at
    where a.centre_id = '${centreId}' and a.status = 'confirmed' and b.status = 'confirmed'`);
  assert.deepEqual(overlapping, []);
}

/** A change of hours, prices or pitches must leave the report of the days before it as it was. */
export async function keepingPastReports(scene, change) {
  const [from, to] = [addDays(scene.firstDate, -1), addDays(scene.today(), -1)];
  const read = async () => ({
    ...(await scene.staff.get(`${scene.at}/report?from=${from}&to=${to}`)),
    today: to,
  });
  const before = await read();
  const reply = await change();
  assert.deepEqual(await read(), before);
  return reply;
}

const allDatesOf = (scene) => [
  addDays(scene.firstDate, -1),
  latestOf(scene.tillDate, ...scene.bookings.map(({ date }) => date)),
];

const lastChecked = new WeakMap();

/** Those that the model has changed or the last write named, and one more in turn. */
function dueForCheck(scene, items, expectedOf, step) {
  return items.filter((item) => {
    const expected = JSON.stringify(expectedOf(item));
    const hasChanged = expected !== lastChecked.get(item);
    lastChecked.set(item, expected);
    return hasChanged || scene.diary.at(-1)?.includes(item.id) || item === pick(items, step);
  });
}

/** The file and the report cover every entry and booking. Reading each day and booking too would leave time for few steps. */
export async function checkAfterStep(scene, step) {
  const someDate = pick(datesBetween(scene.firstDate, scene.tillDate), Math.floor(step / 2));
  await Promise.all([
    checkFile(scene, ...allDatesOf(scene)),
    checkReport(scene, ...allDatesOf(scene)),
    checkTakings(scene, scene.tillDate),
    step % 2 === 0
      ? checkTakings(scene, someDate)
      : checkReport(scene, someDate, addDays(someDate, step % 3)),
    checkToRefund(scene),
    checkNoOverlap(scene),
    ...dueForCheck(scene, scene.bookings, expectedBooking, step).map((booking) =>
      checkBooking(scene, booking),
    ),
    ...dueForCheck(scene, scene.matches, expectedMatch, step).map(checkMatch),
  ]);
}

export async function checkEverything(scene) {
  for (const date of datesBetween(scene.firstDate, scene.tillDate))
    await Promise.all([
      checkTakings(scene, date),
      checkReport(scene, date, date),
      checkFile(scene, date, date),
    ]);
  for (const booking of scene.bookings)
    await Promise.all([checkBooking(scene, booking), checkLedgerAndPlayersView(scene, booking)]);
  for (const match of scene.matches) await checkMatch(match);
  await checkCustomers(scene);
}
