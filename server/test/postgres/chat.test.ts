import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MESSAGES_PER_MINUTE } from '../../../src/types/rules/limits';
import { chatNotificationsOf, idsOf, setGroup, unreadCountsOf } from '../support/chat';
import { addCentre, tally, times } from '../support/client';
import { waitFor } from '../support/process';
import { startProduction } from '../support/production';
import { startTencent } from '../support/tencent';

const tencent = await startTencent();
const { admin, addUser, rows, servers } = await startProduction({ processes: 2, ...tencent.settings });
tencent.product.url = servers[0].url;
after(tencent.close);

const world = {
  addCentre: () => addCentre(admin),
  signIn: () => addUser(),
  jobsDone: () =>
    waitFor(async () => (await rows(`select 1 from pgboss.job where name like '%tencent%'`)).length === 0),
};

test('messages that race make one of each, one notification, and no more than the rate', async () => {
  const { path, organiser, ann, ben, say } = await setGroup(world, tencent);
  const [repeats, outcomes] = await Promise.all([
    times(8, () => say(ann, 'Once', 'same')),
    times(MESSAGES_PER_MINUTE + 10, () => ben.outcome('POST', `${path}/messages`, { text: 'Fast' })),
  ]);
  assert.equal(new Set(repeats.map(({ id }) => id)).size, 1);
  assert.deepEqual(tally(outcomes), { ok: MESSAGES_PER_MINUTE, '429 rate_limited': 10 });
  assert.deepEqual(await unreadCountsOf(organiser), [MESSAGES_PER_MINUTE + 1]);
  assert.equal((await chatNotificationsOf(organiser)).length, 1);
});

test('a message that races the reading of the one before stays unread, with a notification', async () => {
  const { path, ann, ben, say } = await setGroup(world, tencent);
  let seen = await say(ann, 'First');
  for (let round = 0; round < 15; round++) {
    [seen] = await Promise.all([say(ann, 'Next'), ben.post(`${path}/chat/read`, { upToId: seen.id })]);
    assert.deepEqual([await unreadCountsOf(ben), (await chatNotificationsOf(ben)).length], [[1], 1]);
  }
});

test('no message that races its sender’s deletion keeps its text, on either transport', async () => {
  const { channelId, ann, say, sdkOf } = await setGroup(world, tencent);
  const sdk = await sdkOf(ann);
  await say(ann, 'Unmistakable');
  await Promise.allSettled([
    ...Array.from({ length: 8 }, () => [
      say(ann, 'Unmistakable'),
      sdk.send(channelId, 'Unmistakable'),
    ]).flat(),
    ann.delete('/me'),
  ]);
  await world.jobsDone();
  const texts = 'select text from messages union all select text from tencent_originals';
  assert.doesNotMatch(JSON.stringify(await rows(texts)), /Unmistakable/);
});

test('both processes mirror a group at once, and each message is stored once and in order', async () => {
  const { path, channelId, organiser, ann, ben, sdkOf, textsFor } = await setGroup(world, tencent);
  const sdks = await Promise.all([ann, ben].map(sdkOf));
  await times(24, async (index) => {
    assert.equal(await sdks[index % 2].send(channelId, `Message ${index}`), 0);
    await organiser.post(`${path}/chat/sync`);
  });
  await world.jobsDone();
  assert.deepEqual(
    (await textsFor(organiser)).reverse(),
    tencent.groups.get(channelId).messages.map(({ MsgBody }) => MsgBody[0].MsgContent.Text),
  );
});

test('after joins and leaves that race through both processes, the group equals its roster', async () => {
  const { path, channelId, organiser } = await setGroup(world, tencent);
  await times(7, async (index) => {
    const player = await addUser();
    for (const move of ['join', 'leave', 'join', 'leave'].slice(0, 1 + (index % 4)))
      await player.post(`${path}/${move}`, {});
  });
  await world.jobsDone();
  const { players } = await organiser.get(path);
  assert.equal(players.length, 7);
  assert.deepEqual(tencent.membersOf(channelId), idsOf(...players.map(({ userId }) => ({ id: userId }))));
});
