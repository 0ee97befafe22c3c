import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMatch } from './support/client';
import { START, startWorld } from './support/world';

const url = 'https://example.com/terms';
const world = await startWorld({ TERMS_URL: url });

function setTerms(t, termsUrl) {
  world.services.settings.termsUrl = termsUrl;
  t.after(() => (world.services.settings.termsUrl = url));
}

test('consent is recorded once, with its time and the terms that were shown', async () => {
  const user = await world.signIn();
  assert.deepEqual((await user.get('/me')).terms, { url, acceptedAt: null });
  assert.equal(await user.outcome('PUT', '/me/terms', { url: `${url}-old` }), '400 invalid_input');

  const accepted = { url, acceptedAt: new Date(START).toISOString() };
  assert.deepEqual((await user.put('/me/terms', { url })).terms, accepted);
  world.setNow(Date.parse(START) + 60_000);
  await user.put('/me/terms', { url });
  assert.deepEqual((await user.get('/me')).terms, accepted);
});

test('terms at a new address are asked for again', async (t) => {
  const user = await world.signIn();
  await user.put('/me/terms', { url });
  setTerms(t, `${url}-2`);
  assert.deepEqual((await user.get('/me')).terms, { url: `${url}-2`, acceptedAt: null });
});

test('a program that knows nothing of the terms keeps working', async () => {
  const user = await world.signIn();
  const match = await addMatch(user, await (await world.addCentre()).slot());
  assert.equal(await user.outcome('POST', `/matches/${match.id}/messages`, { text: 'Hello' }), 'ok');
  assert.equal(await user.outcome('DELETE', '/me'), 'ok');
});

test('deleting the account erases its consent', async () => {
  const user = await world.signIn();
  await user.put('/me/terms', { url });
  await user.delete('/me');
  assert.deepEqual(
    await world.rows(`select terms_url, terms_accepted_at from users where id = '${user.id}'`),
    [{ terms_url: null, terms_accepted_at: null }],
  );
});

test('without the setting there is nothing to accept', async (t) => {
  setTerms(t, undefined);
  const user = await world.signIn();
  assert.ok(!('terms' in (await user.get('/me'))));
  assert.equal(await user.outcome('PUT', '/me/terms', { url }), '404 not_found');
});
