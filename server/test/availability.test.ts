import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_AVAILABILITIES } from '../../src/types/rules/alerts';
import { announceMatch } from '../availability/announce';
import { doChores } from '../background';
import { countsOf, noticesOf } from './support/alerts';
import { addMatch, times } from './support/client';
import { startWorld } from './support/world';

const { app, services, admin, signIn, addCentre, jobsDone, setNow, rows } = await startWorld();

const THURSDAY = '2027-01-14';

async function setUp(fields?) {
  const [centre, organiser, player] = await Promise.all([addCentre(fields), signIn(), signIn()]);
  const evening = { localDate: THURSDAY, localStart: '18:00', localEnd: '21:00', centreIds: [centre.id] };
  const canPlay = (user = player, changes = {}) => user.post('/me/availability', { ...evening, ...changes });
  return { centre, organiser, player, evening, canPlay };
}

async function matchesToldTo(user) {
  await jobsDone();
  return (await noticesOf(user, 'match_available')).map(({ payload }) => payload.matchId);
}

test('only a listed match of the level, wholly within the hours and at a named centre, is told of', async () => {
  const { centre, player, canPlay } = await setUp();
  const [named, unnamed] = await times(2, () => addCentre({ pitchCount: 1 }));
  await canPlay(player, { centreIds: [centre.id, named.id] });
  const add = async (slot, options?) => (await addMatch(await signIn(), await slot, options)).id;
  const fitting = await Promise.all([add(centre.slot('18:00')), add(named.slot('20:00'))]);
  await Promise.all([
    add(centre.slot('17:00')),
    add(centre.slot('21:00')),
    add(centre.slot('19:00', 4)),
    add(unnamed.slot('19:00')),
    add(centre.slot('19:00'), { level: 'advanced' }),
    add(centre.slot('20:00'), { isPublic: false }),
  ]);
  assert.deepEqual((await matchesToldTo(player)).sort(), fitting.sort());
});

test('a place freed by a drop-out is told once a match, and not to whoever dropped out', async () => {
  const { centre, organiser, player, canPlay } = await setUp();
  const match = await addMatch(organiser, await centre.slot(), { guests: 4 });
  const leaver = await signIn();
  const join = () => leaver.post(`/matches/${match.id}/join`, { guestCount: 4 });
  await join();
  await Promise.all([player, leaver, organiser].map((user) => canPlay(user)));
  await canPlay(player, { localStart: '17:00' });
  assert.deepEqual(await matchesToldTo(player), []);

  await leaver.post(`/matches/${match.id}/leave`);
  assert.deepEqual(await matchesToldTo(player), [match.id]);
  await player.post('/notifications/read');
  await join();
  await leaver.post(`/matches/${match.id}/leave`);
  await jobsDone();
  assert.deepEqual(await countsOf([player, leaver, organiser], 'match_available'), [1, 0, 0]);
});

test('a match is told of when it is published, takes the level or moves into the hours', async () => {
  const { centre, organiser, player, canPlay } = await setUp();
  await canPlay();
  const unlisted = await addMatch(organiser, await centre.slot('18:00'), { isPublic: false });
  const advanced = await addMatch(organiser, await centre.slot('19:00'), { level: 'advanced' });
  const early = await addMatch(organiser, await centre.slot('10:00'));
  assert.deepEqual(await matchesToldTo(player), []);
  await organiser.post(`/matches/${unlisted.id}/publish`);
  await organiser.patch(`/matches/${advanced.id}`, { level: 'intermediate' });
  const to = { pitchId: centre.pitchId, localDate: THURSDAY, localStart: '20:00', minutes: 60 };
  await admin.post(`/bookings/${early.bookingId}/move`, to);
  assert.deepEqual((await matchesToldTo(player)).sort(), [unlisted.id, advanced.id, early.id].sort());
});

test('saving hours, or a new level, tells of the matches that already fit, after midnight too', async () => {
  const { centre, organiser, player, canPlay } = await setUp({ closeTime: '02:00', timezone: 'Asia/Tokyo' });
  const late = await addMatch(organiser, await centre.slot('00:00'));
  const harder = await addMatch(organiser, await centre.slot('23:00'), { level: 'advanced' });
  await addMatch(organiser, await centre.slot('01:00'));
  const saved = await canPlay(player, { localStart: '10pm', localEnd: ' 1:00' });
  assert.deepEqual(
    [saved.localStart, saved.localEnd, saved.expiresAt],
    ['22:00', '01:00', '2027-01-14T16:00:00.000Z'],
  );
  assert.deepEqual(await matchesToldTo(player), [late.id]);
  await player.patch('/me', { level: 'advanced' });
  assert.deepEqual(await matchesToldTo(player), [harder.id, late.id]);
});

test('jobs that run at once tell a player once', async () => {
  const { centre, organiser, player, canPlay } = await setUp();
  await canPlay();
  const { id } = await addMatch(organiser, await centre.slot(), { isPublic: false });
  await jobsDone();
  await rows(`update matches set listed = true where id = '${id}'`);
  await times(6, () => announceMatch.run(services, { matchId: id }, app.log));
  assert.deepEqual(await matchesToldTo(player), [id]);
});

test('a block in either direction, a removal of the hours, a suspension and a deletion each end it', async () => {
  const { centre, organiser, player, canPlay } = await setUp();
  const [blocker, blocked, withdrawn, deleted, suspended] = await times(5, () => signIn());
  const [{ id }] = await Promise.all(
    [withdrawn, blocker, blocked, deleted, suspended].map((user) => canPlay(user)),
  );
  const kept = await canPlay();
  await blocker.put(`/me/blocked/${organiser.id}`);
  await organiser.put(`/me/blocked/${blocked.id}`);
  await withdrawn.delete(`/me/availability/${id}`);
  await withdrawn.delete(`/me/availability/${kept.id}`);
  await deleted.delete('/me');
  await admin.post(`/users/${suspended.id}/suspend`, { reason: 'Rude' });
  await addMatch(organiser, await centre.slot());
  await jobsDone();
  assert.deepEqual(await countsOf([player, blocker, blocked, withdrawn], 'match_available'), [1, 0, 0, 0]);
  assert.deepEqual(await rows(`select from notifications where user_id = '${suspended.id}'`), []);
  for (const table of ['availabilities', 'notifications'])
    assert.deepEqual(await rows(`select from ${table} where user_id = '${deleted.id}'`), []);
});

test('the same hours are saved once, and are gone when they are over', async () => {
  const { centre, player, canPlay } = await setUp();
  await player.patch('/me', { favouriteCentreId: centre.id });
  const [first, second] = await times(2, () => canPlay(player, { centreIds: [centre.id, centre.id] }));
  const { items, dates } = await player.get('/me/availability');
  assert.deepEqual([items, second, dates], [[first], first, (await centre.schedule()).dates]);
  setNow('2027-01-14T20:00:00Z');
  assert.deepEqual((await player.get('/me/availability')).items, []);
  await doChores(services, app.log);
  assert.deepEqual(await rows(`select from availabilities where id = '${first.id}'`), []);
});

test('hours that are over, too far ahead, nowhere or too many are refused', async () => {
  const { player, evening, canPlay } = await setUp();
  const refusalOf = async (changes) =>
    (await player.call('POST', '/me/availability', { ...evening, ...changes })).body;
  assert.match((await refusalOf({ localDate: '2027-01-10' })).fields.localEnd, /are over/);
  assert.match((await refusalOf({ localDate: '2027-01-25' })).fields.localDate, /next 14 days/);
  assert.match((await refusalOf({ centreIds: [] })).fields.centreIds, /1 to 10 centres/);
  assert.equal((await refusalOf({ centreIds: ['nowhere'] })).code, 'not_found');
  await times(MAX_AVAILABILITIES, (n) => canPlay(player, { localDate: '2027-01-24', localStart: `${n}:00` }));
  assert.match((await refusalOf({})).message, /at most 20 times/);
});
