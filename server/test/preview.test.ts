import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { buildApp } from '../app';
import { addMatch, times } from './support/client';
import { START, startWorld } from './support/world';

// Before the world closes its database.
after(() => site.close());
const world = await startWorld();
const logs = [];
const site = await buildApp(world.services, {
  webRoot: join(import.meta.dirname, '../../public'),
  logStream: { write: (line) => logs.push(line) },
});
beforeEach(() => world.rows('delete from attempts'));

const open = (url, remoteAddress = '192.0.2.1') => site.inject({ url, remoteAddress });
const MARKS = { '&quot;': '"', '&#39;': "'", '&lt;': '<', '&gt;': '>', '&amp;': '&' };
const decode = (html) => html.replace(/&#?\w+;/g, (entity) => MARKS[entity]);
const tagOf = ({ body }, name) => {
  const content = new RegExp(`<meta property="og:${name}" content="([^"]*)">`).exec(body)?.[1];
  return content && decode(content);
};

async function setUp(fields = {}) {
  const [centre, organiser] = await Promise.all([world.addCentre(fields), world.signIn()]);
  const match = await addMatch(organiser, await centre.slot('18:00'), { isPublic: false, guests: 3 });
  return { centre, organiser, match, path: `/m/${match.shareCode}` };
}

test('a link’s page and preview tell the game, and nothing of its players', async () => {
  const { centre, organiser, match, path } = await setUp();
  await organiser.put(`/matches/${match.id}/guests`, { guestCount: 3, guestNames: ['Guest One'] });
  const page = await open(path);
  assert.equal(page.statusCode, 200);
  assert.equal(tagOf(page, 'title'), `Thu 14 Jan, 18:00 at ${centre.name}`);
  assert.equal(
    tagOf(page, 'description'),
    `6 places free · €20.00 each now, €8.00 if full · ${centre.addressText}`,
  );
  assert.equal(tagOf(page, 'url'), match.shareUrl);
  assert.equal((await open(new URL(tagOf(page, 'image')).pathname)).headers['content-type'], 'image/png');
  assert.equal(page.headers['cache-control'], 'no-store');
  assert.match(page.headers['content-security-policy'], /script-src 'self'/);

  const preview = await open(`/api/match-links/${match.shareCode}/preview`);
  assert.equal(preview.json().freePlaces, 6);
  for (const secret of [organiser.displayName, organiser.email, organiser.id, match.id, 'Guest One'])
    assert.ok(!(page.body + preview.body).includes(secret), secret);
  assert.ok(!logs.join('').includes(match.shareCode));
});

test('a centre’s name stays text', async () => {
  const name = `"><script>$& $' & Co's</title>`;
  const { path } = await setUp({ name });
  const page = await open(path);
  assert.equal(tagOf(page, 'title'), `Thu 14 Jan, 18:00 at ${name}`);
  assert.deepEqual(page.body.match(/<script|<\/title>|<body>/g), ['</title>', '<body>']);
  assert.equal(JSON.parse(decode(/data-link="([^"]*)"/.exec(page.body)[1])).preview.centreName, name);
});

test('a match that cannot be joined says why, with no price', async () => {
  const { centre, organiser, match, path } = await setUp();
  const description = async () => tagOf(await open(path), 'description');
  world.setNow(match.startAt);
  assert.equal(await description(), `Kicked off · ${centre.addressText}`);
  world.setNow(match.endAt);
  assert.equal(await description(), `Played · ${centre.addressText}`);
  world.setNow(START);
  await organiser.post(`/matches/${match.id}/cancel`);
  assert.equal(await description(), `Cancelled · ${centre.addressText}`);
});

test('a link opens with what a chat app has stuck to it, and a replaced one holds only the app', async () => {
  const { organiser, match, path } = await setUp();
  for (const url of [`${path}).`, `${path}/`, `${path}?utm=1`, `/m/${match.shareCode.toUpperCase()}`])
    assert.equal(tagOf(await open(url), 'url'), match.shareUrl);
  await organiser.post(`/matches/${match.id}/link`);
  for (const url of [path, '/m/', '/m/---']) {
    const page = await open(url);
    assert.deepEqual([page.statusCode, tagOf(page, 'title')], [404, undefined]);
    assert.match(page.body, /id="root"/);
  }
});

test('wrong codes on the page and the preview share one limit, which leaves signed-in players alone', async () => {
  const { organiser, match, path } = await setUp();
  const ways = (code) => [`/m/${code}`, `/api/match-links/${code}/preview`];
  const statuses = (code) =>
    Promise.all(ways(code).map(async (url) => (await open(url, '127.0.0.1')).statusCode));
  await times(25, async () => assert.deepEqual(await statuses(match.shareCode), [200, 200]));
  for (let guess = 0; guess < 10; guess++) assert.deepEqual(await statuses(`guess${guess}`), [404, 404]);
  assert.deepEqual(await statuses(match.shareCode), [429, 429]);
  assert.deepEqual(await statuses('another'), [429, 429]);
  const limited = await open(path, '127.0.0.1');
  assert.equal(tagOf(limited, 'title'), undefined);
  assert.match(limited.body, /id="root"/);

  assert.equal((await open(path)).statusCode, 200);
  assert.equal(await organiser.outcome('GET', `/match-links/${match.shareCode}`), 'ok');
  world.setNow(Date.parse(START) + 3_600_000);
  assert.deepEqual(await statuses(match.shareCode), [200, 200]);
});

test('a link opens its match whatever a chat app has stuck to it, broken escapes included', async () => {
  const { path } = await setUp();
  const title = tagOf(await open(path), 'title');
  for (const stuck of ['%', '%2', '%zz', '%E2%80', '%C3%A9%', '%25', ').', '_%20see', '/%', '?from=%']) {
    const page = await open(path + stuck);
    assert.deepEqual([stuck, page.statusCode, tagOf(page, 'title')], [stuck, 200, title]);
  }
  assert.match((await open('/u/abc%')).headers['content-type'], /^text\/html/);
  assert.equal((await open('/api/centres/abc%')).json().code, 'invalid_input');
});
