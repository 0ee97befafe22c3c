import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { deskOf } from './support/desk';
import { listenAs } from './support/socket';
import { addSquad } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

const owedBackTo = async (user) =>
  (await user.get('/me/owed-back')).items.map(({ kind, amountCents }) => [kind, amountCents]);

async function addGame(guestCounts) {
  const squad = await addSquad(world, guestCounts, { isPublic: false });
  const { organiser, path, match, centre } = squad;
  return {
    ...squad,
    desk: deskOf(admin, centre),
    booking: { id: match.bookingId },
    tick: (user, body = {}) => organiser.put(`${path}/players/${user.id}/paid`, { isPaid: true, ...body }),
    ownOf: async (user) => (await user.get(path)).players.find(({ userId }) => userId === user.id),
  };
}

test('six are ticked at 8.00 and an unpaid party of four leaves: nobody is paid up, until they top up', async () => {
  const { organiser, members, path, tick, ownOf } = await addGame([0, 0, 0, 0, 0, 0, 3]);
  const six = members.slice(0, 6);
  for (const player of six) await tick(player);
  await members[6].post(`${path}/leave`);

  const owns = await Promise.all(six.map(ownOf));
  assert.deepEqual(
    owns.map(({ shareCents, paidCents, dueCents, isPaid }) => [shareCents, paidCents, dueCents, isPaid]),
    [[1330, 800, 530, false], ...Array(5).fill([1334, 800, 534, false])],
  );
  assert.equal((await organiser.get(path)).toComeCents, 5 * 534);
  await times(2, () => tick(six[1]));
  const { paidCents, isPaid } = await ownOf(six[1]);
  assert.deepEqual([paidCents, isPaid], [1334, true]);
});

test('¥8,000 among 7 is ¥1,143 each and the booker’s ¥1,142, and a tiny price leaves no share below zero', async () => {
  const [centre, [booker, ...others]] = await Promise.all([
    world.addCentre({ currency: 'JPY' }),
    times(7, () => signIn()),
  ]);
  const { id, bookingId } = await addMatch(booker, await centre.slot());
  for (const player of others) await player.post(`/matches/${id}/join`, {});
  const sharesAt = async (priceCents) => {
    await admin.patch(`/bookings/${bookingId}`, { priceCents });
    return (await booker.get(`/matches/${id}`)).players.map(({ shareCents }) => shareCents / 100);
  };
  assert.deepEqual(await sharesAt(800_000), [1142, ...Array(6).fill(1143)]);
  assert.deepEqual(await sharesAt(400), [0, 1, 1, 1, 1, 0, 0]);
});

test('after a hand-over the booker still takes the difference, and the organiser does once the booker is out', async () => {
  const {
    organiser: booker,
    members: [, heir],
    path,
    ownOf,
  } = await addGame([0, 0, 4]);
  await booker.put(`${path}/organiser`, { userId: heir.id });
  assert.deepEqual([(await ownOf(booker)).shareCents, (await ownOf(heir)).shareCents], [1142, 1143]);
  await booker.post(`${path}/leave`);
  assert.equal((await ownOf(heir)).shareCents, 1330);
});

test('what a player pays the centre by name counts toward their share, and a tick never enters the takings', async () => {
  const {
    members: [, payer, ticked],
    others: [stranger],
    path,
    desk,
    booking,
    tick,
    ownOf,
    match,
  } = await addGame([0, 0, 1]);
  const socket = await listenAs(world.url, payer);
  await desk.pay(booking, 1500, 'card', payer.id);
  await socket.hears(`match ${match.id}`);
  socket.close();
  await Promise.all([payer, ticked].map((player) => tick(player)));
  const { paidCents, tickedCents, isPaid } = await ownOf(payer);
  assert.deepEqual([paidCents, tickedCents, isPaid], [2000, 500, true]);
  assert.deepEqual(
    [(await desk.takings()).totals[0].netCents, (await ticked.get(path)).bookingDueCents],
    [1500, 6500],
  );
  const seen = (await desk.ledger(booking)).payers.find(({ userId }) => userId === payer.id);
  assert.deepEqual([seen.shareCents, seen.dueCents, seen.paidAtCentreCents], [2000, 0, 1500]);

  const tryTo = (what, amountCents, { id: payerId }) =>
    admin.outcome('POST', `/bookings/${booking.id}/${what}`, { amountCents, method: 'cash', payerId });
  assert.deepEqual(
    [await tryTo('payments', 100, stranger), await tryTo('refunds', 100, ticked)],
    ['400 invalid_input', '422 too_much'],
  );
  await desk.refund(booking, 1500, 'card', payer.id);
  assert.equal((await ownOf(payer)).dueCents, 1500);
});

test('what is over, or was paid by someone who has left, is theirs to get back', async () => {
  const {
    organiser,
    members: [, stayer, leaver],
    others: [joiner],
    path,
    match,
    tick,
    desk,
    booking,
  } = await addGame([0, 0, 1]);
  await tick(stayer);
  await desk.pay(booking, 4000, 'cash', leaver.id);
  await leaver.post(`${path}/leave`);
  await joiner.post(`${path}/join`, { guestCount: 2, shareCode: match.shareCode });

  const { toComeCents, toGiveBackCents, leavers } = await organiser.get(path);
  assert.deepEqual(
    [toComeCents, toGiveBackCents, leavers.map(({ userId }) => userId)],
    [4800, 4400, [leaver.id]],
  );
  assert.equal((await stayer.get(path)).leavers, undefined);
  assert.deepEqual(await Promise.all([organiser, stayer, leaver].map(owedBackTo)), [
    [['to_players', 4400]],
    [['from_organiser', 400]],
    [['from_organiser', 4000]],
  ]);

  const tooMuch = { isPaid: true, tickedCents: -4001 };
  assert.equal(
    await organiser.outcome('PUT', `${path}/players/${leaver.id}/paid`, tooMuch),
    '400 invalid_input',
  );
  await tick(stayer, { tickedCents: 1600 });
  assert.deepEqual((await tick(leaver, { tickedCents: -4000 })).leavers, []);
  assert.deepEqual(await Promise.all([organiser, stayer, leaver].map(owedBackTo)), [[], [], []]);
});

test('on a cancelled booking the organiser gives back the ticks, and the centre what was paid to it', async () => {
  const {
    organiser,
    members: [, ticked, payer],
    path,
    tick,
    desk,
    booking,
  } = await addGame([1, 0, 0]);
  await tick(ticked);
  await desk.pay(booking, 2000, 'card', payer.id);
  await desk.pay(booking, 500, 'card');
  await desk.cancel(booking);
  const { toComeCents, toGiveBackCents } = await organiser.get(path);
  assert.deepEqual([toComeCents, toGiveBackCents], [0, 2000]);
  assert.deepEqual(await Promise.all([ticked, payer].map(owedBackTo)), [
    [['from_organiser', 2000]],
    [['from_centre', 2000]],
  ]);

  assert.deepEqual(await owedBackTo(organiser), [
    ['from_centre', 500],
    ['to_players', 2000],
  ]);
  assert.equal((await organiser.get(`/bookings/${booking.id}`)).toPlayersCents, 2000);

  await tick(ticked, { tickedCents: 0 });
  await desk.refund(booking, 2500, 'card');
  assert.deepEqual(await Promise.all([organiser, ticked, payer].map(owedBackTo)), [[], [], []]);
});

test('a refund that names nobody leaves the players no more between them than the centre still has', async () => {
  const { members, desk, booking, ownOf } = await addGame([0, 0, 0]);
  for (const [index, cents] of [1000, 4000, 1000].entries())
    await desk.pay(booking, cents, 'card', members[index].id);
  await desk.refund(booking, 2000, 'card');
  const owns = await Promise.all(members.map(ownOf));
  assert.deepEqual(
    owns.map(({ paidCents }) => paidCents),
    [0, 3200, 800],
  );
  await desk.cancel(booking);
  assert.deepEqual(await Promise.all(members.map(owedBackTo)), [
    [],
    [['from_centre', 3200]],
    [['from_centre', 800]],
  ]);
});

test('an overpayment that goes back to the booker takes nothing from a player who paid by name', async () => {
  const { members, desk, booking, ownOf } = await addGame([0, 0, 0, 0]);
  await desk.pay(booking, 8000, 'card', members[1].id);
  await admin.patch(`/bookings/${booking.id}`, { priceCents: 6000 });
  const payer = (await desk.ledger(booking)).payers.find(({ userId }) => userId === members[1].id);
  assert.deepEqual([payer.overpaidCents, payer.isBooker], [6500, false]);
  assert.equal((await members[0].get(`/bookings/${booking.id}`)).toPlayersCents, 2000);
  await desk.refund(booking, 2000, 'card');
  assert.equal((await ownOf(members[1])).dueCents, -6500);
});

test('a booker who has paid the centre and hands over is owed it, and gives it back if the centre refunds them', async () => {
  const {
    organiser: booker,
    members: [, heir],
    path,
    desk,
    booking,
    ownOf,
  } = await addGame([0, 0, 0, 0]);
  const handOver = (from, to) => from.put(`${path}/organiser`, { userId: to.id });
  await desk.pay(booking, 5000, 'card');
  await handOver(booker, heir);
  await desk.pay(booking, 3000, 'card');
  assert.deepEqual([(await ownOf(booker)).dueCents, (await ownOf(heir)).paidCents], [-3000, 0]);
  await handOver(heir, booker);
  assert.equal((await ownOf(heir)).dueCents, -1000);
  await handOver(booker, heir);
  assert.deepEqual(await owedBackTo(booker), [['from_organiser', 3000]]);

  await heir.put(`${path}/players/${booker.id}/paid`, { isPaid: true, tickedCents: -3000 });
  await desk.cancel(booking);
  assert.deepEqual(await Promise.all([booker, heir].map(owedBackTo)), [
    [
      ['from_centre', 8000],
      ['to_organiser', 3000],
    ],
    [['from_players', 3000]],
  ]);
});

test('an organiser who gave back out of their own pocket is owed it after handing on', async () => {
  const {
    organiser: booker,
    members: [, heir, next],
    path,
    desk,
    booking,
    ownOf,
  } = await addGame([0, 0, 0, 0]);
  await desk.pay(booking, 8000, 'card');
  await booker.put(`${path}/organiser`, { userId: heir.id });
  const given = await heir.put(`${path}/players/${booker.id}/paid`, { isPaid: true, tickedCents: -6000 });
  assert.deepEqual([given.heldCents, given.outlayCents], [-6000, 0]);
  await heir.put(`${path}/organiser`, { userId: next.id });
  assert.deepEqual([(await ownOf(heir)).dueCents, (await next.get(path)).heldCents], [-4000, 0]);
  await desk.cancel(booking);
  assert.deepEqual(await Promise.all([heir, next].map(owedBackTo)), [
    [['from_organiser', 6000]],
    [
      ['from_players', 6000],
      ['to_players', 6000],
    ],
  ]);
});

test('what an organiser holds includes the tick that they had before taking over', async () => {
  const {
    organiser,
    members: [, heir, other],
    path,
    tick,
  } = await addGame([0, 0, 0, 0]);
  for (const player of [heir, other]) await tick(player);
  await organiser.put(`${path}/organiser`, { userId: heir.id });
  assert.equal((await heir.get(path)).heldCents, 4000);
});

test('a leaver who had their money from the organiser, and then from the centre, is named until it is back', async () => {
  const {
    organiser,
    members: [, leaver],
    path,
    tick,
    desk,
    booking,
  } = await addGame([0, 0]);
  await desk.pay(booking, 2000, 'cash', leaver.id);
  await leaver.post(`${path}/leave`);
  await tick(leaver, { tickedCents: -2000 });
  await desk.refund(booking, 2000, 'cash', leaver.id);
  const { leavers } = await organiser.get(path);
  assert.deepEqual(
    leavers.map(({ userId, dueCents }) => [userId, dueCents]),
    [[leaver.id, 2000]],
  );
  assert.deepEqual(await owedBackTo(leaver), [['to_organiser', 2000]]);
  assert.deepEqual([(await tick(leaver)).leavers, await owedBackTo(leaver)], [[], []]);
});

test('money stays with the match that it was paid for, when its booking gets another', async () => {
  const {
    organiser,
    members: [, payer],
    path,
    desk,
    booking,
  } = await addGame([0, 0]);
  await desk.pay(booking, 4000, 'card', payer.id);
  assert.equal((await organiser.post(`${path}/cancel`)).toGiveBackCents, 4000);
  const next = await organiser.post(`/bookings/${booking.id}/match`, { isPublic: true });
  const { players } = await payer.post(`/matches/${next.id}/join`, {});
  assert.deepEqual([players[1].paidCents, await owedBackTo(payer)], [0, [['from_organiser', 4000]]]);
});

test('nobody owes a share of what the centre has waived', async () => {
  const {
    members: [, player],
    desk,
    booking,
    ownOf,
  } = await addGame([0, 0]);
  await desk.pay(booking, 2000);
  await desk.settle(booking, 'waived');
  const { shareCents, dueCents } = await ownOf(player);
  assert.deepEqual([shareCents, dueCents], [4000, 1000]);
});
