import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, befriend } from './support/client';
import { addHostedMatches, twinOf } from './support/mailboxes';
import { startWorld } from './support/world';

const { admin, signIn, setNow } = await startWorld();
const addUser = (email) => signIn({ email });

const join = (user, { id }, body = {}) => user.outcome('POST', `/matches/${id}/join`, body);
const wait = (user, { id }, guestCount) => user.outcome('POST', `/matches/${id}/waitlist`, { guestCount });

/** A player with 11 places and a wait for 5, and one more match that is private. */
async function atLimit() {
  const { centre, matches } = await addHostedMatches({ admin, addUser }, 13);
  const player = await signIn();
  const [awaited, further, ...joined] = matches;
  const filler = await signIn();
  await awaited.host.put(`/matches/${awaited.id}/guests`, { guestCount: 4 });
  await filler.post(`/matches/${awaited.id}/join`, {});
  await player.post(`/matches/${awaited.id}/waitlist`, { guestCount: 4 });
  for (const { id } of joined) await player.post(`/matches/${id}/join`, {});
  return { centre, player, filler, awaited, further, joined };
}

test('a 13th place or wait is refused by every way in, also to another address of the mailbox', async () => {
  const { player, further } = await atLimit();
  const { host, id, shareCode } = further;
  const twin = await addUser(twinOf(player));
  await befriend(host, player);
  const invite = await host.post(`/matches/${id}/invites`, { userId: player.id });
  const outcomes = [
    await join(player, further),
    await join(twin, further),
    await wait(player, further, 0),
    await player.outcome('POST', `/invites/${invite.id}/accept`),
  ];
  await host.post(`/matches/${id}/unpublish`);
  outcomes.push(await join(twin, further, { shareCode }));
  await host.put(`/matches/${id}/guests`, { guestCount: 4 });
  await (await signIn()).post(`/matches/${id}/join`, { shareCode });
  outcomes.push(await wait(player, further, 4));
  assert.deepEqual(outcomes, Array(6).fill('422 place_limit'));
  assert.match((await player.call('POST', `/matches/${id}/join`, {})).body.message, /12 .* Leave one/);
  assert.equal((await player.get('/me/invites')).items.length, 1);
});

test('at the limit a wait can change and become a place, which counts once', async () => {
  const { player, filler, awaited, further, joined } = await atLimit();
  assert.equal(await wait(player, awaited, 4), 'ok');
  await filler.post(`/matches/${awaited.id}/leave`);
  assert.equal((await player.get(`/matches/${awaited.id}`)).viewer, 'player');
  assert.equal(await join(player, awaited), '409 already_member');
  assert.equal(await join(player, further), '422 place_limit');
  await player.post(`/matches/${joined[0].id}/leave`);
  assert.deepEqual([await join(player, further), await join(player, joined[0])], ['ok', '422 place_limit']);
});

test('a waiter at the limit can join with fewer guests', async () => {
  const { player, awaited } = await atLimit();
  assert.equal(await join(player, awaited, { guestCount: 1 }), 'ok');
});

test('own bookings, cancelled matches and those that have kicked off do not count', async () => {
  const { centre, player, awaited, further, joined } = await atLimit();
  const own = await addMatch(player, await centre.slot('18:00', 5));
  assert.equal(await join(await addUser(twinOf(player)), own), 'ok');
  assert.equal(await join(player, further), '422 place_limit');

  await awaited.host.post(`/matches/${awaited.id}/cancel`);
  assert.equal(await join(player, further), 'ok');
  const later = await addMatch(await signIn(), await centre.slot('19:00', 5));
  assert.equal(await join(player, later), '422 place_limit');
  setNow(joined[0].startAt);
  assert.equal(await join(player, later), 'ok');
});
