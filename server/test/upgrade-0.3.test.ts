// The scene: a Paris centre is open until 02:00 on Monday 11 January, and from Wednesday until 23:00. It is now Thursday.
// Each booking's note says what became of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deskOf } from './support/desk';
import { RELEASE_0_3 } from './support/releases';
import { startUpgraded, testKeptWhole, testKeyedWrites, testWaitingJobs } from './support/upgrade-cases';

const upgraded = await startUpgraded(RELEASE_0_3);
const { world, users, recorded } = upgraded;
const { admin } = world;
const [player0, player1, player2, staff, player4, player5] = [0, 1, 2, 3, 4, 5].map(
  (n) => users[`player${n}@example.com`],
);

const [MONDAY, TUESDAY, THURSDAY] = ['2027-01-11', '2027-01-12', '2027-01-14'];
const deletedId = recorded.tables.users.find(({ email }) => !email).id;
const stored = recorded.tables.bookings
  // Its note was erased with the account.
  .map((row) => ({ ...row, note: row.user_id === deletedId ? 'of a deleted player' : row.note }))
  .sort((a, b) => Date.parse(a.start_at) - Date.parse(b.start_at));
const booking = (note) => stored.find((row) => row.note === note);
const matchId = (note) => recorded.tables.matches.find((row) => row.booking_id === booking(note).id).id;
const [paris, tokyo] = ['cash', 'yen'].map((note) => `/centres/${booking(note).centre_id}`);
const desk = deskOf(staff, { id: booking('cash').centre_id });

/** Cash and card, by the opening day on which they were marked. */
const TAKEN = {
  EUR: { [MONDAY]: [30_000, 40_000], [TUESDAY]: [7000, 7000], [THURSDAY]: [8000, 8000] },
  JPY: { [TUESDAY]: [800_000, 0] },
};

function collectedGoesByTheDayTaken(part, { path }) {
  if (!('collectedCents' in part)) return;
  const { date, from = date, to = date } = Object.fromEntries(new URL(path, world.url).searchParams);
  const days = Object.entries(TAKEN[part.currency]).filter(([day]) => from <= day && day <= to);
  const [cashCents, cardCents] = [0, 1].map((method) =>
    days.reduce((sum, [, taken]) => sum + taken[method], 0),
  );
  Object.assign(
    part,
    { collectedCents: cashCents + cardCents },
    'cashCents' in part && { cashCents, cardCents },
  );
}

const mondayDiary = `${paris}/reservations?date=${MONDAY}`;
const tuesdayDiary = `${paris}/reservations?date=${TUESDAY}`;
const mondayReport = `${paris}/report?from=${MONDAY}&to=${MONDAY}`;

/** The later closing time had moved it to Tuesday. */
function nightBookingIsBackOnMonday(part, { path }) {
  const tuesday = recorded.replies[staff.email][tuesdayDiary];
  const [atNight] = tuesday.items;
  const sign = { [mondayDiary]: 1, [mondayReport]: 1, [tuesdayDiary]: -1 }[path];
  if (sign && 'bookedCents' in part) part.bookedCents += sign * atNight.priceCents;
  if (path === mondayDiary && part.items) {
    part.items.push(atNight);
    // The hours that are drawn now reach it.
    delete part.marks;
  }
  if (path === tuesdayDiary && part.items) part.carriedOver = [part.items.shift()];
  if (path === mondayReport && part.heatMap) {
    Object.assign(part, { bookings: 10, bookedMinutes: 600 });
    part.heatMap.find(({ hour }) => hour === 25).bookedMinutes = 60;
  }
}

/** No money changed hands, so there is no entry to show a method. */
function freeBookingIsNotPaid(part) {
  if (part.id !== booking('free').id) return;
  part.settlement.state = 'unpaid';
  part.isChangeable = true;
}

function setShare(match, viewer, player, changes) {
  const shown = match.players.find(({ userId }) => userId === player.id);
  if ('shareCents' in shown) Object.assign(shown, changes);
  if (viewer.id === player.id) match.shareCents = changes.shareCents;
}

function bookersShareTakesTheRounding(part, { user }) {
  if (part.id === matchId('match with guests')) setShare(part, user, player0, { shareCents: 1142 });
  if (part.id === matchId('match with a leaver')) setShare(part, user, player0, { shareCents: 2666 });
  if (part.id === matchId('match in yen')) setShare(part, user, player5, { shareCents: 114_200 });
}

function sharesFollowThePriceAfterKickOff(part, { user }) {
  if (part.id !== matchId('repriced match')) return;
  Object.assign(part, { pricePerHeadCents: 900, pricePerHeadNowCents: 3000 });
  for (const player of [player0, player1, player2])
    setShare(part, user, player, { shareCents: 3000, isPaid: false });
}

testKeptWhole(upgraded, [
  collectedGoesByTheDayTaken,
  nightBookingIsBackOnMonday,
  freeBookingIsNotPaid,
  bookersShareTakesTheRounding,
  sharesFollowThePriceAfterKickOff,
]);
testWaitingJobs(upgraded);
testKeyedWrites(upgraded);

test('each paid mark is one entry without VAT, on the day that it was made and by whoever made it', async () => {
  const found = [];
  for (const { id, note, settled_at: markedAt, currency } of stored) {
    for (const entry of (await admin.get(`/bookings/${id}/ledger`)).entries) {
      assert.deepEqual(
        [entry.kind, Date.parse(entry.at), entry.currency, entry.vatPercent, entry.vatCents, entry.payerId],
        ['payment', Date.parse(markedAt), currency, null, 0, null],
      );
      found.push([note, entry.date, entry.method, entry.amountCents, entry.byName]);
    }
  }
  assert.deepEqual(
    found.sort(),
    [
      ['cash', MONDAY, 'cash', 8000, 'Sample Staff'],
      ['card', MONDAY, 'card', 8000, 'Sample Manager'],
      // It was still Monday in UTC.
      ['yen', TUESDAY, 'cash', 800_000, 'Sample Admin'],
      ['at night', MONDAY, 'cash', 6000, 'Sample Staff'],
      ['league', TUESDAY, 'cash', 7000, 'Sample Staff'],
      ['paid at night, after the change', THURSDAY, 'card', 8000, 'Sample Staff'],
      ['keyed', THURSDAY, 'cash', 8000, 'Sample Staff'],
      ['cancelled by staff', MONDAY, 'cash', 8000, 'Sample Staff'],
      ['cancelled by its player', MONDAY, 'card', 8000, 'Sample Manager'],
      ['of a deleted player', MONDAY, 'cash', 8000, 'Sample Staff'],
      ['league', TUESDAY, 'card', 7000, 'Sample Staff'],
      ['party', MONDAY, 'card', 24_000, 'Sample Manager'],
    ].sort(),
  );
});

test('the takings of each day are those entries', async () => {
  for (const [centre, currency] of [
    [paris, 'EUR'],
    [tokyo, 'JPY'],
  ]) {
    for (const date of [MONDAY, TUESDAY, '2027-01-13', THURSDAY, '2027-01-23']) {
      const [cashCents, cardCents] = TAKEN[currency][date] ?? [0, 0];
      assert.deepEqual((await admin.get(`${centre}/takings?date=${date}`)).totals, [
        { currency, cashCents, cardCents, transferCents: 0, netCents: cashCents + cardCents, vatCents: 0 },
      ]);
    }
  }
});

test('no-shows and waivers carry over, and a mark that was replaced leaves no money', async () => {
  const expected = {
    waived: { paidCents: 0, dueCents: 0, isWaived: true, isNoShow: false },
    'no-show': { paidCents: 0, dueCents: 8000, isWaived: false, isNoShow: true },
    'paid, then a no-show': { paidCents: 0, dueCents: 8000, isWaived: false, isNoShow: true },
    undone: { paidCents: 0, dueCents: 8000, isWaived: false, isNoShow: false },
    free: { paidCents: 0, dueCents: 0, isWaived: false, isNoShow: false },
  };
  for (const [note, money] of Object.entries(expected)) {
    const { paidCents, dueCents, isWaived, isNoShow } = await desk.reread(booking(note));
    assert.deepEqual({ paidCents, dueCents, isWaived, isNoShow }, money, note);
  }
});

test('a booking is on the opening day of the hours that held when it started', async () => {
  const dateOf = async (note) => (await desk.reread(booking(note))).date;
  assert.deepEqual(
    [await dateOf('at night'), await dateOf('at night, after the change')],
    [MONDAY, '2027-01-16'],
  );
});

test('what was paid on a cancelled booking is to refund, and its player sees so', async () => {
  const { items, totals } = await staff.get(`${paris}/refunds`);
  const notes = ['cancelled by staff', 'cancelled by its player', 'of a deleted player'];
  assert.deepEqual(items.map(({ id }) => id).sort(), notes.map((note) => booking(note).id).sort());
  assert.deepEqual(totals, [{ currency: 'EUR', cents: 24_000 }]);
  const owed = (await player2.get('/me/owed-back')).items.map(({ kind, amountCents }) => [kind, amountCents]);
  assert.deepEqual(owed.sort(), [
    ['from_centre', 8000],
    ['from_centre', 8000],
    ['from_organiser', 3200],
  ]);
});

test('each tick is the share that 0.3 showed beside it', async () => {
  async function ticksOf(note, organiser) {
    const { players, leavers } = await organiser.get(`/matches/${matchId(note)}`);
    const ticked = [...players, ...leavers].filter(({ tickedCents }) => tickedCents !== 0);
    return Object.fromEntries(
      ticked.map(({ displayName, tickedCents, dueCents }) => [displayName, [tickedCents, dueCents]]),
    );
  }
  assert.deepEqual(await ticksOf('match with guests', player0), {
    'Player 0': [1143, -1],
    'Player 1': [3429, 0],
    'Player 4': [2286, 0],
  });
  // The leaver's party of two is counted back in, which makes five places.
  assert.deepEqual(await ticksOf('match with a leaver', player0), {
    'Player 1': [2667, 0],
    'Player 2': [3200, -3200],
  });
  assert.deepEqual(await ticksOf('cancelled match', player1), { 'Player 4': [4000, -4000] });
  assert.deepEqual(await ticksOf('repriced match', player0), { 'Player 1': [2667, 333] });
  assert.deepEqual(await ticksOf('match in yen', player5), { 'Player 1': [571_500, 0] });
  assert.deepEqual(
    (await player4.get('/me/owed-back')).items.map(({ amountCents }) => amountCents),
    [4000],
  );
});

test('the columns that held the marks and ticks are gone', async () => {
  const left =
    await world.rows(`select column_name from information_schema.columns where table_schema = 'public'
    and column_name in ('settlement', 'is_paid', 'kick_off_price_cents')`);
  assert.deepEqual(left, []);
});

test('old marks can be undone, corrected, refunded and kept, all on today’s takings', async () => {
  const monday = (await staff.get(`${paris}/takings?date=${MONDAY}`)).totals;
  for (const note of ['cash', 'waived', 'no-show']) {
    const { dueCents, settlement } = await desk.settle(booking(note), 'unpaid');
    assert.deepEqual([dueCents, settlement.state], [8000, 'unpaid'], note);
  }
  await desk.settle(booking('card'), 'cash');
  await staff.post(`/bookings/${booking('cancelled by staff').id}/refunds`, {
    amountCents: 3000,
    method: 'cash',
  });
  assert.equal((await staff.post(`/bookings/${booking('cancelled by staff').id}/keep`)).dueCents, 0);

  assert.deepEqual((await staff.get(`${paris}/takings?date=${MONDAY}`)).totals, monday);
  const [{ cashCents, cardCents }] = (await staff.get(`${paris}/takings?date=${THURSDAY}`)).totals;
  assert.deepEqual([cashCents, cardCents], [5000, 0]);
  const close = { date: THURSDAY, floatCents: 5000, countedCashCents: 10_000 };
  assert.equal((await staff.post(`${paris}/takings/close`, close)).differenceCents, 0);
});

test('an old series stands, with its paid weeks, when its captain deletes their account', async () => {
  await player1.delete('/me');
  const weeks = await Promise.all(stored.filter(({ note }) => note === 'league').map(desk.reread));
  assert.deepEqual(
    weeks.map(({ status, paidCents, customer }) => [status, paidCents, customer.phone]),
    [7000, 7000, 0, 0].map((paidCents) => ['confirmed', paidCents, '01 23 45 67 89']),
  );
});
