import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doChores } from '../background';
import { times } from './support/client';
import { noticesOf } from './support/squad';
import { inMarch, MONDAY_MORNING, moneyOf, openTill } from './support/till';
import { startWorld } from './support/world';

const world = await startWorld({}, undefined, MONDAY_MORNING);
const { admin, signIn, setNow } = world;

async function choresOn(day) {
  setNow(`${inMarch(day)}T09:00:00Z`);
  await doChores(world.services, world.app.log);
}

const GOINGS = {
  deleted: (user) => user.delete('/me'),
  suspended: (user) => admin.post(`/users/${user.id}/suspend`, { reason: 'Rude' }),
};
for (const [gone, go] of Object.entries(GOINGS)) {
  test(`when a captain is ${gone}, the league stands with its money and its match, and staff are told`, async () => {
    const [till, [captain, first, second]] = await Promise.all([openTill(world), times(3, () => signIn())]);
    const staff = await world.staffOf(till.centre);
    const customer = { name: 'Tuesday league', phone: '06 39 98 00 01', email: captain.email };
    const weeks = await till.bookAll({
      localDate: inMarch(2),
      customer,
      repeat: { everyWeeks: 1, until: inMarch(16) },
    });
    const inApp = await captain.post('/bookings', await till.centre.slot());
    for (const booking of [weeks[0], inApp]) await till.settle(booking, 'cash');
    const match = await captain.post(`/bookings/${weeks[0].id}/match`, { isPublic: true });
    const lonely = await captain.post(`/bookings/${weeks[1].id}/match`, { isPublic: true });
    for (const [minute, player] of [first, second].entries()) {
      setNow(`2027-03-01T09:0${minute + 1}:00Z`);
      await player.post(`/matches/${match.id}/join`, {});
    }

    await go(captain);
    await world.nobody.post('/auth/code', { email: captain.email });
    await world.nobody.post('/auth/verify', {
      email: captain.email,
      code: await world.mailbox.codeFor(captain.email),
    });
    const kept = await Promise.all(weeks.map(till.reread));
    for (const { status, customer: now } of kept)
      assert.deepEqual(
        [status, now.name, now.phone, now.email, now.userId],
        ['confirmed', customer.name, customer.phone, null, null],
      );
    assert.deepEqual(
      [moneyOf(kept[0]), moneyOf(await till.reread(inApp))],
      [
        [8000, 0],
        [8000, -8000],
      ],
    );
    assert.equal((await till.search('06 39 98 00 01')).items.length, 3);

    const passed = await first.get(`/matches/${match.id}`);
    assert.deepEqual(
      [passed.viewer, passed.players.map(({ shareCents }) => shareCents)],
      ['organiser', [4000, 4000]],
    );
    assert.equal((await admin.get(`/matches/${lonely.id}`)).status, 'cancelled');

    const [{ payload }] = await noticesOf(staff, 'customer_left');
    assert.deepEqual([payload.customerId, payload.followingCount], [weeks[0].customer.id, 2]);
    const { items } = await till.feed();
    assert.deepEqual(
      items.slice(0, 2).map(({ kind, count }) => [kind, count]),
      [
        ['left_account', 3],
        ['cancelled', 1],
      ],
    );
    assert.deepEqual((await till.feed({ cursor: items[0].id })).items, items.slice(1));

    const handedOn = { customer: { name: 'New captain', email: first.email } };
    assert.equal((await admin.patch(`/bookings/${weeks[0].id}`, handedOn)).customer.userId, first.id);
  });
}

test('the name and phone stay until the last booking has ended and nothing is to refund, and then go unasked', async () => {
  const [here, there, leaver] = await Promise.all([
    openTill(world),
    openTill(world),
    signIn({ displayName: 'Telltale Player' }),
  ]);
  const customer = { name: 'Telltale Caller', phone: '06 11 22 33 44', email: leaver.email };
  const past = await here.bookOn(1, { localStart: '08:00', customer, note: 'Telltale note' });
  const weeks = await there.bookAll({
    localDate: inMarch(2),
    customer,
    note: 'Telltale note',
    repeat: { everyWeeks: 1, until: inMarch(16) },
  });
  const inApp = await leaver.post('/bookings', await here.centre.slot());
  await admin.patch(`/bookings/${inApp.id}`, { note: 'Telltale note' });
  await here.pay(inApp, 1000, 'cash', leaver.id);
  await there.settle(weeks[2], 'card');

  await leaver.delete('/me');
  await world.jobsDone();
  assert.doesNotMatch(
    await world.dump(),
    new RegExp(`telltale (note|player)|${leaver.email.slice(7, 15)}`, 'i'),
  );
  assert.equal((await here.reread(past)).customer.name, 'Deleted player');
  const [entry] = (await here.takings()).items;
  assert.deepEqual(
    [entry.amountCents, entry.customerName, entry.payerName],
    [1000, 'Deleted player', 'Deleted player'],
  );

  const phoneKept = async () => (await there.reread(weeks[0])).customer.phone;
  await there.cancel(weeks[2], { reason: 'Telltale rang' });
  for (const day of [9, 20]) {
    await choresOn(day);
    assert.equal(await phoneKept(), customer.phone);
  }
  await there.refund(weeks[2], 8000, 'card');
  await choresOn(20);
  assert.doesNotMatch(await world.dump(), /telltale|11 ?22 ?33 ?44/i);
  assert.equal((await there.totalsOn(1)).cardCents, 8000);
});
