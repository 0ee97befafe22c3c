import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { wordingOf } from '../../src/types/wording/notifications';
import { doChores } from '../background';
import { countsOf, noticesOf } from './support/alerts';
import { addMatch, times } from './support/client';
import { startOneSignal } from './support/onesignal';
import { waitFor } from './support/process';
import { startWorld } from './support/world';

const oneSignal = await startOneSignal();
const { app, services, admin, signIn, addCentre, jobsDone, setNow, rows } = await startWorld(
  oneSignal.settings,
);
after(oneSignal.close);

/** A match on Thursday 14 January at 18:00 in Paris, which is 17:00Z. */
async function setUp() {
  const [centre, [organiser, stayer, leaver]] = await Promise.all([addCentre(), times(3, () => signIn())]);
  const match = await addMatch(organiser, await centre.slot());
  for (const user of [stayer, leaver]) await user.post(`/matches/${match.id}/join`, {});
  const everyone = [organiser, stayer, leaver];
  return {
    centre,
    organiser,
    stayer,
    leaver,
    match,
    everyone,
    reminders: () => countsOf(everyone, 'reminder'),
  };
}

/** A round of chores in several processes at once. */
async function at(instant) {
  setNow(instant);
  await times(3, () => doChores(services, app.log));
}

async function pushed(user, type) {
  await jobsDone();
  return oneSignal.pushesTo(user).filter(({ data }) => data.type === type);
}

test('each member is reminded once, 3 hours before kick-off, and nobody who has left', async () => {
  const { centre, stayer, leaver, match, reminders } = await setUp();
  await leaver.post(`/matches/${match.id}/leave`);
  await at('2027-01-14T13:59:59Z');
  assert.deepEqual(await reminders(), [0, 0, 0]);
  await at('2027-01-14T14:00:00Z');
  assert.deepEqual(await reminders(), [1, 1, 0]);
  assert.deepEqual(
    (await pushed(stayer, 'reminder')).map(({ headings, contents }) => [headings.en, contents.en]),
    [['Reminder: you play at 18:00 on Pitch A', `Thu 14 Jan, 18:00 · ${centre.name}`]],
  );
  await stayer.post('/notifications/read');
  await at('2027-01-14T16:00:00Z');
  assert.deepEqual(await reminders(), [1, 1, 0]);
});

test('after an outage a reminder is sent late, but not after kick-off or for a cancelled match', async () => {
  const [late, cancelled] = await times(2, setUp);
  await cancelled.organiser.post(`/matches/${cancelled.match.id}/cancel`);
  const missed = await addMatch(late.organiser, await late.centre.slot('17:00'));
  await at(missed.startAt);
  const told = await noticesOf(late.organiser, 'reminder');
  assert.deepEqual(
    told.map(({ payload }) => payload.matchId),
    [late.match.id],
  );
  assert.deepEqual(await cancelled.reminders(), [0, 0, 0]);
  assert.deepEqual(await countsOf([late.organiser], 'short_of_players'), [0]);
});

test('reminders follow a move', async () => {
  const { centre, stayer, match, reminders } = await setUp();
  const moveTo = (localDate, pitch = 0) =>
    admin.post(`/bookings/${match.bookingId}/move`, {
      pitchId: centre.pitches[pitch].id,
      localDate,
      localStart: '18:00',
      minutes: 60,
    });
  await moveTo('2027-01-15');
  await at('2027-01-14T14:00:00Z');
  assert.deepEqual(await reminders(), [0, 0, 0]);
  await at('2027-01-15T14:00:00Z');
  assert.deepEqual(await reminders(), [1, 1, 1]);

  await stayer.post('/notifications/read');
  await moveTo('2027-01-15', 1);
  await at('2027-01-15T14:01:00Z');
  assert.deepEqual(await reminders(), [1, 1, 1], 'another pitch is the same kick-off');
  await moveTo('2027-01-16');
  await at('2027-01-16T14:00:00Z');
  assert.deepEqual(await reminders(), [1, 2, 1], 'an unread one is replaced');
});

test('an organiser who is short hears so once, 2 hours before free cancellation ends', async () => {
  const [short, full] = await times(2, setUp);
  for (const [user, guestCount] of [
    [full.stayer, 4],
    [full.leaver, 3],
  ])
    await user.put(`/matches/${full.match.id}/guests`, { guestCount });
  const counts = () => countsOf([...short.everyone, full.organiser], 'short_of_players');
  await at('2027-01-13T14:59:59Z');
  assert.deepEqual(await counts(), [0, 0, 0, 0]);
  await at('2027-01-13T15:00:00Z');
  const [notice] = await noticesOf(short.organiser, 'short_of_players');
  assert.equal(wordingOf(notice).details.at(-1), 'Free cancellation ends Wed 13 Jan, 18:00');
  assert.equal((await pushed(short.organiser, 'short_of_players')).length, 1);
  await short.organiser.post('/notifications/read');
  await at('2027-01-13T16:00:00Z');
  assert.deepEqual(await counts(), [1, 0, 0, 0]);
});

test('a delayed push does not reach someone who has left since', async () => {
  const { stayer, leaver, match } = await setUp();
  await jobsDone();
  oneSignal.state.trouble = 500;
  await at('2027-01-14T14:00:00Z');
  await leaver.post(`/matches/${match.id}/leave`);
  // A try that began before the leave ends while OneSignal is still down.
  await waitFor(async () => (await rows(`select from pgboss.job where state = 'active'`)).length === 0);
  delete oneSignal.state.trouble;
  assert.deepEqual(
    [(await pushed(stayer, 'reminder')).length, (await pushed(leaver, 'reminder')).length],
    [1, 0],
  );
});

test('the marks of old reminders are forgotten', async () => {
  await setUp();
  await at('2027-01-14T14:00:00Z');
  assert.notDeepEqual(await rows('select from sent_reminders'), []);
  await at('2027-01-20T00:00:00Z');
  assert.deepEqual(await rows('select from sent_reminders'), []);
});
