import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { doChores } from '../background';
import { removeAtTencent } from '../chat/tencent-accounts';
import { resumeTencent } from '../chat/tencent-groups';
import { serveSite } from '../http/web';
import { readSettings } from '../settings';
import { DAY_MS } from '../time';
import { idsOf, later, setGroup, setThread } from './support/chat';
import { waitFor } from './support/process';
import { startTencent } from './support/tencent';
import { startWorld } from './support/world';

const tencent = await startTencent();
const world = await startWorld(tencent.settings);
const { services } = world;
tencent.product = { url: world.url, now: services.now };
after(tencent.close);

const channelOf = async ({ organiser, path }) => (await organiser.get(`${path}/chat`)).channelId;

async function whileOff(act) {
  const settings = services.settings.tencent;
  services.settings.tencent = undefined;
  try {
    return await act();
  } finally {
    services.settings.tencent = settings;
  }
}

for (const trouble of ['refuse', 'fail', 'hang', 'lose-reply']) {
  test(`while Tencent is made to ${trouble}, joins and messages succeed, and groups then catch up`, async () => {
    const { path, channelId, organiser, ann, ben, outsider, say, textsFor } = await setGroup(world, tencent);
    tencent.trouble = trouble;
    const callsBefore = tencent.calls.length;
    await outsider.post(`${path}/join`, {});
    await ben.post(`${path}/leave`);
    const fresh = await setThread(world);
    await say(outsider, 'Still works');
    assert.deepEqual(await textsFor(ann), ['Still works']);
    assert.equal(await ann.outcome('POST', `${path}/chat/sync`), '503 unavailable');
    assert.ok(tencent.calls.length > callsBefore + 1);

    tencent.trouble = undefined;
    await world.jobsDone();
    assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ann, outsider));
    assert.deepEqual(tencent.membersOf(await channelOf(fresh)), idsOf(fresh.organiser, fresh.ann, fresh.ben));
  });
}

test('a job that adds a player after another has removed them puts it right', async () => {
  const { path, channelId, organiser, ann, ben, outsider } = await setGroup(world, tencent);
  const gate = new EventEmitter();
  const isHeld = once(gate, 'held');
  tencent.beforeCall = (name) => {
    if (!name.endsWith('add_group_member')) return;
    tencent.beforeCall = () => undefined;
    gate.emit('held');
    return once(gate, 'open');
  };
  await outsider.post(`${path}/join`, {});
  await isHeld;
  await organiser.delete(`${path}/players/${outsider.id}`);
  await waitFor(async () => (await world.rows('select 1 from pgboss.job')).length <= 1);
  gate.emit('open');
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ann, ben));
});

test('what happened while Tencent was turned off reaches it at the next start, and only that', async () => {
  const [changed, untouched] = [await setGroup(world, tencent), await setGroup(world, tencent)];
  const older = await whileOff(async () => {
    await changed.ann.post(`${changed.path}/leave`);
    await changed.ben.delete('/me');
    const thread = await setThread(world);
    await thread.say(thread.ann, 'From before');
    await world.jobsDone();
    return thread;
  });
  tencent.calls.length = 0;
  await resumeTencent(services);
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(changed.channelId), idsOf(changed.organiser));
  assert.ok(!tencent.accounts.has(changed.ben.id));
  assert.deepEqual(tencent.membersOf(await channelOf(older)), idsOf(older.organiser, older.ann, older.ben));
  assert.deepEqual(await older.textsFor(older.ben), ['From before']);
  assert.ok(!tencent.calls.some(({ body }) => body.GroupId === untouched.channelId));
});

test('a group and accounts that Tencent has lost are made again', async () => {
  const { path, channelId, organiser, ann, ben, sdkOf, textsFor } = await setGroup(world, tencent);
  await (await sdkOf(ann)).send(channelId, 'Old');
  await world.jobsDone();
  tencent.groups.delete(channelId);
  tencent.accounts.delete(organiser.id);
  await ben.post(`${path}/leave`);
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ann));
  await (await sdkOf(ann)).send(channelId, 'New');
  await world.jobsDone();
  assert.deepEqual(await textsFor(organiser), ['New', 'Old']);
});

test('a former member whom Tencent never knew, or has lost, does not hold up the group', async () => {
  const { path, channelId, organiser, ann, ben, outsider } = await setGroup(world, tencent);
  await whileOff(async () => {
    await outsider.post(`${path}/join`, {});
    for (const player of [outsider, ann, ben]) await player.post(`${path}/leave`);
  });
  tencent.accounts.delete(ann.id);
  tencent.groups.get(channelId).members.delete(ann.id);
  await resumeTencent(services);
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser));
  assert.ok(!JSON.stringify(tencent.calls).includes(outsider.id));
});

test('a deleted player whose id Tencent keeps leaves their groups, whichever job runs first', async (t) => {
  const { channelId, organiser, ann, ben } = await setGroup(world, tencent);
  tencent.allowsDeletion = false;
  t.after(() => (tencent.allowsDeletion = true));
  await whileOff(() => ann.delete('/me'));
  await removeAtTencent.run(services, { userId: ann.id }, world.app.log);
  await resumeTencent(services);
  await world.jobsDone();
  assert.deepEqual(tencent.membersOf(channelId), idsOf(organiser, ben));
});

test('a group is destroyed 7 days after its match, and its last messages are kept', async () => {
  const { match, path, channelId, organiser, ann, sdkOf, textsFor } = await setGroup(world, tencent);
  async function existsAfter(ms) {
    world.setNow(later(match.endAt, ms));
    await doChores(services, world.app.log);
    await world.jobsDone();
    return tencent.groups.has(channelId);
  }
  assert.ok(await existsAfter(7 * DAY_MS - 1));
  await (await sdkOf(ann)).send(channelId, 'Last word', { skips: ['after'] });
  assert.ok(!(await existsAfter(7 * DAY_MS)));
  assert.deepEqual(await textsFor(organiser), ['Last word']);

  await organiser.post(`${path}/unpublish`);
  assert.ok(!(await existsAfter(8 * DAY_MS)));
});

test('a group closes by its match’s new time, also if it was moved while Tencent was turned off', async () => {
  const [on, off] = [await setGroup(world, tencent), await setGroup(world, tencent)];
  const move = ({ match }, localDate) =>
    world.admin.post(`/bookings/${match.bookingId}/move`, {
      pitchId: match.pitchId,
      localDate,
      localStart: '18:00',
      minutes: 60,
    });
  async function standingAt(instant) {
    world.setNow(instant);
    await doChores(services, world.app.log);
    await world.jobsDone();
    return [on, off].map(({ channelId }) => tencent.groups.has(channelId));
  }
  await move(on, '2027-01-20');
  await whileOff(() => move(off, '2027-01-11'));
  await resumeTencent(services);
  await world.jobsDone();

  assert.deepEqual(await standingAt('2027-01-18T17:59:59Z'), [true, true]);
  assert.deepEqual(await standingAt('2027-01-18T18:00:00Z'), [true, false]);
  assert.deepEqual(await standingAt('2027-01-27T17:59:59Z'), [true, false]);
  assert.deepEqual(await standingAt('2027-01-27T18:00:00Z'), [false, false]);
});

test('the settings go together, and only with them may the web app reach Tencent', async () => {
  assert.throws(
    () => readSettings({ ...tencent.settings, TENCENT_WEBHOOK_TOKEN: '' }),
    /Missing: TENCENT_WEBHOOK/,
  );
  assert.throws(() => readSettings({ ...tencent.settings, TENCENT_APP_ID: 'app' }), /TENCENT_APP_ID must/);
  assert.throws(() => readSettings({ ...tencent.settings, TENCENT_API_URL: 'http://example.com' }), /https/);

  async function policyWith(environment) {
    const site = Fastify();
    await serveSite(site, { ...services, settings: readSettings(environment) });
    return (await site.inject('/.well-known/assetlinks.json')).headers['content-security-policy'];
  }
  assert.match(await policyWith(tencent.settings), /wss:\/\/\*\.my-imcloud\.com.*worker-src 'self' blob:/);
  assert.doesNotMatch(await policyWith({}), /imcloud|qcloud|worker-src/);
});
