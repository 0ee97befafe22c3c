// After staff move a booking, its player can cancel for 24 hours, until the start.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordingOf } from '../../src/types/wording/notifications';
import { doChores } from '../background';
import { deskOf, moveBody } from './support/desk';
import { addSquad, noticesOf } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, setNow } = world;

/** A match on Thursday at 18:00 in Paris. The clock is at Monday 10:00 there, which is 09:00Z. */
async function setUp() {
  const { centre, match, organiser, members } = await addSquad(world, [0, 0], { outsiders: 0 });
  const at = `/bookings/${match.bookingId}`;
  return {
    centre,
    organiser,
    player: members[1],
    move: (changes) => admin.post(`${at}/move`, moveBody(match, changes)),
    read: () => organiser.get(at),
    reread: () => deskOf(admin, centre).reread({ id: match.bookingId }),
    cancel: () => organiser.call('POST', `${at}/cancel`),
  };
}

const deadlineOf = ({ cancellableUntil, localCancelDate, localCancelTime, canCancel }) => [
  cancellableUntil,
  `${localCancelDate} ${localCancelTime}`,
  canCancel,
];

test('a booking that is moved to tomorrow can be cancelled for 24 hours', async () => {
  const [early, late] = await Promise.all([setUp(), setUp()]);
  for (const { move } of [early, late]) await move({ localDate: '2027-01-12' });
  const deadline = ['2027-01-12T09:00:00.000Z', '2027-01-12 10:00', true];
  assert.deepEqual(deadlineOf(await early.read()), deadline);
  assert.deepEqual(deadlineOf(await early.reread()), deadline);
  assert.deepEqual((await early.organiser.get('/me/bookings')).items.map(deadlineOf), [deadline]);

  setNow('2027-01-12T09:00:00Z');
  assert.equal((await early.cancel()).body.status, 'cancelled_by_user');
  setNow('2027-01-12T09:00:01Z');
  const { code, message } = (await late.cancel()).body;
  assert.equal(code, 'too_late');
  assert.match(message, /ended Tue 12 Jan, 10:00/);
});

test('the free hours end at the start', async () => {
  const { move, read, cancel } = await setUp();
  await move({ localDate: '2027-01-11' });
  setNow('2027-01-11T16:59:59Z');
  assert.deepEqual(deadlineOf(await read()), ['2027-01-11T17:00:00.000Z', '2027-01-11 18:00', true]);
  setNow('2027-01-11T17:00:00Z');
  assert.equal((await cancel()).body.code, 'too_late');
});

test('a move never shortens the usual deadline', async () => {
  const { move, read } = await setUp();
  await move({ localDate: '2027-01-15' });
  assert.equal((await read()).cancellableUntil, '2027-01-14T17:00:00.000Z');
});

test('another pitch is a move too, each move starts the hours anew, and a new price alone does not', async () => {
  const { centre, move, read } = await setUp();
  setNow('2027-01-13T18:00:00Z');
  await move({ priceCents: 7000 });
  assert.equal((await read()).canCancel, false);
  await move({ pitchId: centre.pitches[1].id });
  assert.equal((await read()).cancellableUntil, '2027-01-14T17:00:00.000Z');
  setNow('2027-01-13T19:00:20Z');
  await move({ localStart: '22:00' });
  assert.deepEqual(deadlineOf(await read()), ['2027-01-14T19:01:00.000Z', '2027-01-14 20:01', true]);
});

test('the news of the move, its email and the warning of too few players give the same deadline', async () => {
  const { organiser, player, move } = await setUp();
  const detailsOf = async (user, type) => wordingOf((await noticesOf(user, type))[0]).details;
  const line = 'Free cancellation ends Tue 12 Jan, 10:00';
  await move({ localDate: '2027-01-12', localStart: '11:00' });
  await doChores(world.services, world.app.log);
  await world.jobsDone();

  assert.equal((await detailsOf(organiser, 'booking_moved')).at(-1), line);
  assert.equal((await detailsOf(organiser, 'short_of_players')).at(-1), line);
  assert.doesNotMatch((await detailsOf(player, 'booking_moved')).join(), /cancel/);
  const mail = world.mailbox.mails.find(
    ({ to, raw }) => to.includes(organiser.email) && raw.includes('moved'),
  );
  assert.ok(mail.raw.includes(line));
});
