// What is offered can be done, and what has ended says so.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { befriend, times } from './support/client';
import { twinOf } from './support/mailboxes';
import { addSquad } from './support/squad';
import { startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn } = world;

test('the friends who cannot be invited are listed alike, whatever the reason, and are refused', async () => {
  const { organiser, members, match, path } = await addSquad(world, [0, 0, 0]);
  const [, sender, removed] = members;
  const [suspended, blocked, welcome] = await times(3, () => signIn());
  const barred = [removed, await signIn({ email: twinOf(removed) }), suspended, blocked];
  for (const friend of [...barred, welcome]) await befriend(sender, friend);
  await organiser.delete(`${path}/players/${removed.id}`);
  await organiser.put(`/me/blocked/${blocked.id}`);
  await admin.post(`/users/${suspended.id}/suspend`, { reason: 'Abuse' });

  const invite = ({ id }) => sender.outcome('POST', `${path}/invites`, { userId: id });
  assert.deepEqual(await Promise.all([...barred, welcome].map(invite)), [
    ...Array(4).fill('403 forbidden'),
    'ok',
  ]);
  assert.deepEqual(
    (await sender.get('/me/uninvitable')).items,
    barred
      .map(({ id }) => id)
      .sort()
      .map((userId) => ({ matchId: match.id, userId })),
  );
  assert.deepEqual((await organiser.get('/me/uninvitable')).items, []);
});

test('past the limit of 3 bookings, same again offers only a pitch that is held', async () => {
  const { organiser, centre, path } = await addSquad(world, [0, 0]);
  const twin = await signIn({ email: twinOf(organiser) });
  await twin.post('/bookings', await centre.slot('10:00'));
  const third = await organiser.post('/bookings', await centre.slot('11:00'));
  const { pitches, problem } = await organiser.get(`${path}/again`);
  assert.deepEqual(pitches, []);
  assert.equal(problem, (await organiser.call('POST', `${path}/again`, {})).body.message);
  assert.match(problem, /at most 3 .* Play or cancel one/);

  await organiser.post(`/bookings/${third.id}/cancel`, {});
  assert.equal((await organiser.get(`${path}/again`)).pitches.length, 2);
  await organiser.post('/bookings', await centre.slot('18:00', 10));
  assert.deepEqual(
    (await organiser.get(`${path}/again`)).pitches.map(({ isHeld }) => isHeld),
    [true],
  );
});

const ENDED = /^Your invite to this match has ended\./;
const SENDER_GONE = /^Your invite has ended: whoever sent it is no longer in the match\./;
const decline = ({ friend, invite }) => friend.post(`/invites/${invite.id}/decline`);
const cancel = ({ organiser, path }) => organiser.post(`${path}/cancel`);
const ENDINGS = {
  'it is declined': [decline, /^You declined the invite to this match\./],
  'it is accepted, and its receiver leaves': [
    async ({ friend, invite, path }) => {
      await friend.post(`/invites/${invite.id}/accept`);
      await friend.post(`${path}/leave`);
    },
    /^You left this match\./,
  ],
  'the friendship ends': [({ sender, friendship }) => sender.delete(`/friendships/${friendship.id}`), ENDED],
  'the organiser blocks its receiver': [
    ({ organiser, friend }) => organiser.put(`/me/blocked/${friend.id}`),
    ENDED,
  ],
  'the organiser of a public match blocks its receiver': [
    async ({ organiser, friend, path }) => {
      await organiser.post(`${path}/publish`);
      await organiser.put(`/me/blocked/${friend.id}`);
    },
    ENDED,
  ],
  'its sender leaves': [({ sender, path }) => sender.post(`${path}/leave`), SENDER_GONE],
  'its sender is deleted': [({ sender }) => sender.delete('/me'), SENDER_GONE],
  'the match is cancelled': [cancel, /the match was cancelled/],
  'it is declined, and the match is cancelled': [
    (scene) => decline(scene).then(() => cancel(scene)),
    /the match was cancelled/,
  ],
  'the match kicks off': [({ match }) => world.setNow(match.startAt), /the match has kicked off/],
  'the match has been played': [({ match }) => world.setNow(match.endAt), /the match has been played/],
};
for (const [when, [end, message]] of Object.entries(ENDINGS)) {
  test(`the match of an invite says what is true when ${when}`, async () => {
    const squad = await addSquad(world, [0, 0], { isPublic: false, outsiders: 1 });
    const [sender, friend] = [squad.members[1], squad.others[0]];
    const friendship = await befriend(sender, friend);
    const invite = await sender.post(`${squad.path}/invites`, { userId: friend.id });
    await end({ ...squad, sender, friend, friendship, invite });
    const { status, body } = await friend.call('GET', squad.path);
    assert.deepEqual([status, body.code], [403, 'not_member']);
    assert.match(body.message, message);
  });
}

test('to someone who was never invited the match is private, also once it is cancelled', async () => {
  const squad = await addSquad(world, [0], { isPublic: false });
  await cancel(squad);
  assert.match((await squad.others[0].call('GET', squad.path)).body.message, /^This match is private\./);
});
