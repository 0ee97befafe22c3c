// What must hold for the data of every earlier release. The tests run in order, and the later ones change the scene.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doChores } from '../../background';
import { finishUpgrade } from '../../upgrades/finish-upgrade';
import { clientOf, times } from './client';
import { deskOf } from './desk';
import { openUpgraded } from './releases';
import { startWorld } from './world';

export async function startUpgraded(recorded) {
  const world = await startWorld({}, await openUpgraded(recorded), recorded.now);
  await finishUpgrade(world.services);
  const users = {};
  for (const email of Object.keys(recorded.replies)) users[email] = await world.signInAgain(email);
  return { world, users, recorded };
}

/** `now` without the fields that `then` did not have. */
function asOf(then, now) {
  if (Array.isArray(now)) return now.map((item, index) => asOf(then?.[index], item));
  if (!then || !now || typeof now !== 'object') return now;
  return Object.fromEntries(Object.keys(then).map((key) => [key, asOf(then[key], now[key])]));
}

// Signing in and the waiting jobs change these.
const PASSING = ['sign_in_codes', 'attempts', 'deletion_requests'];
// What these held is now stored in another form, which the replies check.
const RESHAPED = [
  'bookings.is_outside_hours',
  'bookings.settlement',
  'centres.close_time',
  'centres.days',
  'centres.open_time',
  'customers.person_id',
  'match_players.is_paid',
  'matches.kick_off_price_cents',
];

/** Lets `amend` change each object in a copy of a reply. */
const amended = (reply, amend) =>
  JSON.parse(JSON.stringify(reply), (_key, value) => {
    if (value && typeof value === 'object') amend(value);
    return value;
  });

function bookedByIsTheCustomer(part) {
  if (!part.bookedBy) return;
  const { userId, displayName: name, email } = part.bookedBy;
  part.customer ??= { userId, name, email };
  delete part.bookedBy;
}

/** `changesOfMeaning` give the fields whose meaning has changed their new values. Each gets every object of a reply. */
export function testKeptWhole({ world, users, recorded }, changesOfMeaning = []) {
  test(`each user of ${recorded.version} gets every reply that it gave, field for field`, async () => {
    for (const [email, replies] of Object.entries(recorded.replies)) {
      for (const [path, reply] of Object.entries(replies)) {
        // Its dates were empty without a centre.
        const meant = amended(path === '/matches' ? { items: reply.items } : reply, (part) => {
          for (const change of changesOfMeaning) change(part, { path, user: users[email] });
        });
        const expected = amended(meant, bookedByIsTheCustomer);
        assert.deepEqual(asOf(expected, await users[email].get(path)), expected, `${email} ${path}`);
      }
    }
  });

  test('every row keeps its stored values', async () => {
    for (const [table, stored] of Object.entries(recorded.tables)) {
      if (stored.length === 0 || PASSING.includes(table)) continue;
      const columns = Object.keys(stored[0])
        .filter((column) => !RESHAPED.includes(`${table}.${column}`))
        .join();
      const lost =
        await world.rows(`select ${columns} from json_populate_recordset(null::${table}, $json$${JSON.stringify(stored)}$json$)
        except select ${columns} from ${table}`);
      assert.deepEqual(lost, [], table);
    }
  });
}

export function testKeyedWrites({ world, users, recorded }) {
  test(`a write that ${recorded.version} carried out is not done again, and gives the reply that it gave then`, async () => {
    await world.jobsDone();
    const before = await world.dump();
    for (const { email, key, request, reply } of recorded.keyed) {
      const repeat = await clientOf(world.url, users[email].token, { 'idempotency-key': key }).call(
        ...request,
      );
      assert.deepEqual([repeat.status, repeat.body], [200, reply], key);
    }
    assert.equal(await world.dump(), before);
  });
}

export function testWaitingJobs({ world, recorded }) {
  test(`the jobs that ${recorded.version} left waiting are done`, async () => {
    await world.jobsDone();
    assert.deepEqual(await world.rows('select id from deletion_requests where completed_at is null'), []);
    const mailsTo = (email) =>
      world.mailbox.mails.flatMap(({ to, raw }) => (to.includes(email) ? raw : [])).join();
    assert.match(mailsTo('player4@example.com'), /No lights/);
    assert.match(mailsTo('player5@example.com'), /Booked/);
  });
}

const typesFor = async (user) => (await user.get('/notifications')).items.map(({ type }) => type);

function sceneOf({ users, recorded: { tables } }) {
  const [organiser, member, removed, staff] = [0, 1, 2, 3].map((n) => users[`player${n}@example.com`]);
  const matchAt = (start) => tables.matches.find((match) => Date.parse(match.start_at) === Date.parse(start));
  const { centre_id: id, pitch_id: pitchId } = tables.bookings.find(
    (booking) => booking.cancel_reason === 'Roof leak',
  );
  return {
    organiser,
    member,
    removed,
    staff,
    centre: { id, pitchId },
    at: `/centres/${id}`,
    // The organiser's, with 6 places taken: one by a deleted player, and three by the member and guests.
    played: matchAt('2027-01-11T10:00Z'),
    // The organiser's, listed, at 01:00 on Thursday night.
    late: matchAt('2027-01-15T00:00Z'),
    // The member's, private, on Friday at 19:00.
    unlisted: matchAt('2027-01-15T18:00Z'),
  };
}

function testDesk(world, { organiser, member, staff, centre, at, played, late }) {
  test('old bookings are in the diary, the search and the feed, and can be settled and reported', async () => {
    const found = await staff.get(`${at}/bookings?q=zoe`);
    assert.deepEqual(
      found.items.map(({ id }) => id),
      [late.booking_id, played.booking_id],
    );
    assert.ok(
      (await staff.get(`${at}/feed`)).items.some(({ reservation }) => reservation.id === late.booking_id),
    );

    const [reservation] = (await staff.get(`${at}/reservations`)).items;
    assert.deepEqual([reservation.customer.name, reservation.settlement.state], ["Zoë O'Neil", 'unpaid']);
    await deskOf(staff, centre).settle(reservation, 'card');
    const report = await staff.get(`${at}/report?from=2027-01-11&to=2027-01-11`);
    assert.deepEqual(
      [report.bookedMinutes, report.openMinutes, report.collectedCents],
      [60, 2 * 17 * 60, 8000],
    );
    assert.match((await staff.call('GET', `${at}/reservations.csv`)).text, /Zoë O'Neil,.*,Card,Sample Staff/);
    const chain = await world.admin.get('/report?from=2027-01-11&to=2027-01-17');
    assert.deepEqual(
      chain.currencies.map(({ currency }) => currency),
      ['EUR', 'JPY'],
    );
  });

  test('a regular keeps clear of an old booking and an old block, and reaches an old account', async () => {
    const regular = {
      customer: { name: 'Friday league', email: member.email },
      repeat: { everyWeeks: 1, until: '2027-01-30' },
    };
    for (const [localDate, localStart] of [
      ['2027-01-15', '19:00'],
      ['2027-01-16', '20:00'],
    ]) {
      const body = { pitchIds: [centre.pitchId], localDate, localStart, minutes: 60, ...regular };
      const { clashes } = (await staff.call('POST', `${at}/reservations`, body)).body;
      assert.deepEqual(clashes, [{ pitchId: centre.pitchId, localDate }]);
    }
    const first = await deskOf(staff, centre).book({
      localDate: '2027-01-15',
      localStart: '19:00',
      ...regular,
      skipClashes: true,
    });
    assert.ok((await member.get('/me/bookings')).items.some(({ id }) => id === first.id));
  });

  test('an old centre takes hours by weekday, price bands and staff by email, and its bookings keep their price', async () => {
    const { days } = await staff.get(at);
    assert.deepEqual(days, Array(7).fill({ openTime: '09:00', closeTime: '02:00' }));
    await staff.put(`${at}/hours`, { days: [...days.slice(0, 6), null] });
    await staff.put(`${at}/prices`, {
      bands: [{ weekdays: [4], from: '22:00', to: '02:00', pricePerSlotCents: 6000 }],
    });
    assert.equal((await staff.get(`${at}/report?from=2027-01-17&to=2027-01-17`)).openMinutes, 0);
    const slotsOn = async (date) => (await organiser.get(`${at}/schedule?date=${date}`)).pitches[1].slots;
    assert.deepEqual(
      [(await slotsOn('2027-01-14')).at(-1).priceCents, await slotsOn('2027-01-17')],
      [6000, []],
    );
    assert.equal((await organiser.get(`/bookings/${late.booking_id}`)).priceCents, 8000);

    await world.admin.post(`${at}/staff`, { email: 'new-staff@example.com' });
    assert.equal((await world.signIn({ email: 'new-staff@example.com' })).role, 'staff');
  });

  test('an old booking moves with its match, and keeps its place in the calendar', async () => {
    const { pathname } = new URL((await member.get('/me/calendar')).url);
    const events = async () => (await fetch(world.url + pathname)).text();
    const before = await events();
    const to = { pitchId: centre.pitchId, localDate: '2027-01-14', localStart: '21:00', minutes: 60 };
    await staff.post(`/bookings/${late.booking_id}/move`, to);
    assert.equal((await member.get(`/matches/${late.id}`)).localStart, '21:00');
    assert.ok((await typesFor(member)).includes('booking_moved'));
    const after = await events();
    assert.match(after, /DTSTART:20270114T200000Z/);
    assert.deepEqual(after.match(/^UID:.*/gm).sort(), before.match(/^UID:.*/gm).sort());
  });
}

function testMatches(world, { organiser, member, removed, staff, centre, at, played, late, unlisted }) {
  test('a played match is in the past list, has shares, and can be played again', async () => {
    const [past] = (await member.get('/me/matches?past=true')).items;
    assert.deepEqual([past.id, past.pricePerHeadNowCents, past.shareCents], [played.id, 1334, 4002]);
    const ticked = await organiser.put(`/matches/${played.id}/players/${member.id}/paid`, { isPaid: true });
    assert.equal(ticked.players.find(({ userId }) => userId === member.id).isPaid, true);

    const next = await organiser.post(`/matches/${played.id}/again`, {});
    assert.deepEqual([next.localDate, next.localStart], ['2027-01-18', '11:00']);
    const invites = (await organiser.get(`/matches/${next.id}/invites`)).items;
    assert.deepEqual(
      invites.map(({ to }) => to.id),
      [member.id],
    );
    assert.equal((await member.get(`/match-links/${played.share_code}`)).nextMatchId, next.id);
  });

  test('an old match shows on its link, is told to whoever can play, and refills from a waiting list', async () => {
    const path = `/matches/${late.id}`;
    assert.equal(
      (await world.nobody.get(`/match-links/${late.share_code}/preview`)).centreName,
      'Étoile Arena',
    );
    const [waiter, joiner] = await times(2, () => world.signIn({ level: 'advanced' }));
    const wish = { localDate: '2027-01-14', localStart: '18:00', localEnd: '23:00', centreIds: [centre.id] };
    await waiter.post('/me/availability', wish);
    await world.jobsDone();
    assert.deepEqual(await typesFor(waiter), ['match_available']);

    await member.put(`${path}/guests`, { guestCount: 3, guestNames: ['Guest 2'] });
    const { capacity, occupied } = await organiser.get(path);
    await joiner.post(`${path}/join`, { guestCount: capacity - occupied - 1 });
    assert.equal((await waiter.post(`${path}/waitlist`, { guestCount: 0 })).waitingPosition, 1);
    assert.notEqual(await removed.outcome('POST', `${path}/waitlist`, { guestCount: 0 }), 'ok');
    await joiner.post(`${path}/leave`);
    assert.equal((await waiter.get(path)).viewer, 'player');
  });

  test('an old match is handed over, reminds its players, and is cancelled by a closure', async () => {
    const handed = await member.put(`/matches/${unlisted.id}/organiser`, { userId: removed.id });
    assert.deepEqual([handed.organiserId, handed.isOwnBooking], [removed.id, true]);

    world.setNow('2027-01-15T15:30Z');
    await times(2, () => doChores(world.services, world.app.log));
    assert.equal((await typesFor(removed)).filter((type) => type === 'reminder').length, 1);

    const closure = { fromDate: '2027-01-15', toDate: '2027-01-15', reason: 'Holiday' };
    assert.equal(await staff.outcome('POST', `${at}/closures`, closure), '409 slot_taken');
    await staff.post(`${at}/closures`, { ...closure, cancelBookings: true });
    assert.equal((await member.get(`/matches/${unlisted.id}`)).status, 'cancelled');
  });
}

export function testNewFeatures(upgraded) {
  const scene = sceneOf(upgraded);
  testDesk(upgraded.world, scene);
  testMatches(upgraded.world, scene);
}
