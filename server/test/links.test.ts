import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch, times } from './support/client';
import { START, startWorld } from './support/world';

const FINGERPRINT = Array(32).fill('AB').join(':');
const world = await startWorld({
  APPLE_TEAM_ID: 'ABCDE12345',
  APP_ID: 'com.example.five',
  ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
});

async function setUp() {
  const [centre, [organiser, stranger]] = await Promise.all([
    world.addCentre(),
    times(2, () => world.signIn()),
  ]);
  return {
    centre,
    organiser,
    stranger,
    match: await addMatch(organiser, await centre.slot(), { isPublic: false, guests: 4 }),
  };
}

test('an unlisted match gives nothing to someone with only its id, in any state', async () => {
  const { centre, organiser, stranger, match } = await setUp();
  const own = await addMatch(stranger, await centre.slot('20:00'));
  const path = `/matches/${match.id}`;
  const probe = async () => {
    const replies = [
      await stranger.call('GET', path),
      await stranger.call('POST', `${path}/join`, { guestCount: 4 }),
      await stranger.call('POST', `${path}/join`, { guestCount: 0, shareCode: own.shareCode }),
      await stranger.call('PUT', `${path}/guests`, { guestCount: 1 }),
      await stranger.call('POST', `${path}/leave`),
    ];
    for (const { status, body } of replies)
      assert.deepEqual([status, body.code, Object.keys(body)], [403, 'not_member', ['code', 'message']]);
    return replies.map(({ text }) => text);
  };
  const whileOpen = await probe();
  await organiser.post(`${path}/cancel`);
  assert.deepEqual(await probe(), whileOpen);
});

test('the link opens it and lets a player join, and only members see the code', async () => {
  const { centre, stranger, match } = await setUp();
  const seen = await stranger.get(`/match-links/${match.shareCode.toUpperCase()}`);
  assert.deepEqual([seen.id, seen.shareCode, seen.shareUrl], [match.id, undefined, undefined]);
  assert.equal((await (await world.staffOf(centre)).get(`/matches/${match.id}`)).shareCode, undefined);
  const joined = await stranger.post(`/matches/${match.id}/join`, {
    guestCount: 0,
    shareCode: match.shareCode,
  });
  assert.equal(joined.shareCode, match.shareCode);
  assert.ok(!world.logs.join('').includes(match.shareCode));
});

test('a link tells a full, played, cancelled and unknown match apart', async () => {
  const { organiser, stranger, match } = await setUp();
  const status = async () => (await stranger.get(`/match-links/${match.shareCode}`)).status;
  await (
    await world.signIn()
  ).post(`/matches/${match.id}/join`, { guestCount: 4, shareCode: match.shareCode });
  assert.equal(await status(), 'full');
  world.setNow(match.endAt);
  assert.equal(await status(), 'played');
  world.setNow(START);
  await organiser.post(`/matches/${match.id}/cancel`);
  assert.equal(await status(), 'cancelled');
  assert.equal(await stranger.outcome('GET', '/match-links/aaaaaaaaaa'), '404 not_found');
});

test('guessing codes is limited on both routes, and then a right guess pays nothing', async () => {
  const { organiser, stranger, match } = await setUp();
  const open = (user, shareCode) => user.outcome('GET', `/match-links/${shareCode}`);
  const join = (shareCode) =>
    stranger.outcome('POST', `/matches/${match.id}/join`, { guestCount: 0, shareCode });
  for (let guess = 0; guess < 10; guess++) {
    assert.deepEqual(
      [await open(stranger, `guess${guess}`), await join(`guess${guess}`)],
      ['404 not_found', '403 not_member'],
    );
  }
  assert.deepEqual(
    [await open(stranger, match.shareCode), await join(match.shareCode)],
    ['429 rate_limited', '429 rate_limited'],
  );
  for (let visit = 0; visit < 25; visit++) assert.equal(await open(organiser, match.shareCode), 'ok');
  world.setNow(Date.parse(START) + 3_600_000);
  assert.equal(await join(match.shareCode), 'ok');
});

test('the two .well-known files come from the settings', async () => {
  const read = async (name) => (await fetch(`${world.url}/.well-known/${name}`)).json();
  assert.deepEqual((await read('apple-app-site-association')).applinks.details, [
    { appIDs: ['ABCDE12345.com.example.five'], components: [{ '/': '/m/*' }, { '/': '/u/*' }] },
  ]);
  assert.deepEqual((await read('assetlinks.json'))[0].target, {
    namespace: 'android_app',
    package_name: 'com.example.five',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('a removed player is told so and sees no players, and a replaced link opens nothing', async () => {
  const { organiser, stranger, match } = await setUp();
  const { id, shareCode } = match;
  await stranger.post(`/matches/${id}/join`, { shareCode });
  await organiser.delete(`/matches/${id}/players/${stranger.id}`);
  assert.deepEqual((await stranger.call('GET', `/match-links/${shareCode}`)).body, {
    code: 'not_member',
    message: 'The organiser removed you from this match.',
  });

  const [replaced, friend] = [await organiser.post(`/matches/${id}/link`), await world.signIn()];
  assert.equal(await friend.outcome('GET', `/match-links/${shareCode}`), '404 not_found');
  assert.equal(await friend.outcome('POST', `/matches/${id}/join`, { shareCode }), '403 not_member');
  assert.equal(await friend.outcome('POST', `/matches/${id}/join`, { shareCode: replaced.shareCode }), 'ok');
});

test('a code opens with whatever a chat app has stuck to it', async () => {
  const { stranger, match } = await setUp();
  for (const text of [
    `${match.shareCode}_`,
    `_${match.shareCode}_`,
    `${match.shareCode}-)`,
    `${match.shareCode}See`,
  ])
    assert.equal((await stranger.get(`/match-links/${text}`)).id, match.id);
});

test('once a network has guessed too often, its guessers are stopped and a bystander is not', async () => {
  const { stranger, match } = await setUp();
  const open = (user, shareCode) => user.outcome('GET', `/match-links/${shareCode}`);
  const guessers = await times(10, () => world.signIn());
  for (let guess = 0; guess < 20; guess++)
    await Promise.all(guessers.map((user) => open(user, `guess${guess}`)));
  assert.deepEqual(
    [await open(stranger, 'typo'), await open(stranger, match.shareCode)],
    ['404 not_found', 'ok'],
  );
  for (const code of ['second', 'third']) await open(stranger, code);
  assert.equal(await open(stranger, match.shareCode), '429 rate_limited');
});
