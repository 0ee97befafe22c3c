import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doChores } from '../background';
import { DAY_MS } from '../time';
import { later } from './support/chat';
import { addMatch, clientOf, exchangeAtEmulator, newEmail, times } from './support/client';
import { START, startWorld } from './support/world';

const world = await startWorld();
const { admin, signIn, nobody } = world;

const reportsAbout = async ({ id }) =>
  (await admin.get('/reports')).items.filter(({ userId }) => userId === id);
const suspend = ({ id }) => admin.outcome('POST', `/users/${id}/suspend`, { reason: 'Sealed threats' });
const refusalOf = async (user) => (await user.call('GET', '/me')).body.message;
const SUSPENDED = 'Your account is suspended. Reason: Sealed threats';

async function newAccount(email) {
  await nobody.post('/auth/code', { email });
  const { customToken } = await nobody.post('/auth/verify', { email, code: world.mailbox.codeFor(email) });
  return clientOf(world.url, (await exchangeAtEmulator(world.url, customToken)).idToken);
}

async function reportedAndGone(email = newEmail(), reason = 'Threats') {
  const [reporter, gone] = await Promise.all([signIn(), signIn({ email, displayName: 'Singular Name' })]);
  await reporter.post('/reports', { userId: gone.id, reason });
  await gone.delete('/me');
  return { reporter, gone };
}

test('a report outlasts its subject by 30 days without their name or address, and is then erased', async () => {
  const { gone } = await reportedAndGone(newEmail(), 'Unmistakable threats');
  const [{ reason, account, keptUntil }] = await reportsAbout(gone);
  assert.deepEqual(
    [reason, account.displayName, account.email, keptUntil],
    ['Unmistakable threats', 'Deleted player', null, later(START, 30 * DAY_MS)],
  );
  await world.jobsDone();
  assert.doesNotMatch(await world.dump(), new RegExp(`Singular|${gone.email}`));

  world.setNow(later(keptUntil, -1));
  await doChores(world.services, world.app.log);
  assert.equal((await reportsAbout(gone)).length, 1);
  world.setNow(keptUntil);
  await doChores(world.services, world.app.log);
  assert.doesNotMatch(await world.dump(), /Unmistakable/);
  assert.equal(await suspend(gone), '404 not_found');
});

test('the mailbox is suspended from the report, which refuses its next account until that is lifted', async () => {
  const email = `kim+old@bücher.test`;
  const { gone } = await reportedAndGone(email);
  assert.equal(await suspend(gone), 'ok');
  assert.deepEqual(await reportsAbout(gone), []);
  assert.doesNotMatch(await world.dump(), /Sealed threats/);

  const remade = await newAccount('kim@bücher.test');
  assert.equal(await refusalOf(remade), SUSPENDED);
  const { id } = (await admin.get('/suspensions')).items.find(({ account }) => account.userId === gone.id);
  await admin.delete(`/suspensions/${id}`);
  assert.equal(await remade.outcome('GET', '/me'), 'ok');
});

test('the accounts that the mailbox has by then are suspended with it, and lose their games', async () => {
  const email = newEmail();
  const twin = await signIn({ email: email.replace('@', '+twin@') });
  const { reporter, gone } = await reportedAndGone(email);
  const remade = await signIn({ email });
  const match = await addMatch(reporter, await (await world.addCentre()).slot());
  await remade.post(`/matches/${match.id}/join`, {});

  assert.equal(await suspend(gone), 'ok');
  assert.deepEqual(await Promise.all([twin, remade].map(refusalOf)), [SUSPENDED, SUSPENDED]);
  assert.equal((await reporter.get(`/matches/${match.id}`)).occupied, 1);
  assert.deepEqual(await reportsAbout(gone), []);
});

test('suspending the mailbox’s new account closes the report about its old one', async () => {
  const { gone } = await reportedAndGone();
  assert.equal((await reportsAbout(gone)).length, 1);
  await suspend(await signIn({ email: gone.email }));
  assert.deepEqual(await reportsAbout(gone), []);
});

test('an account that is made while its mailbox is being suspended does not slip through', async () => {
  await times(4, async () => {
    const { gone } = await reportedAndGone();
    await nobody.post('/auth/code', { email: gone.email });
    const code = world.mailbox.codeFor(gone.email);
    await Promise.all([nobody.post('/auth/verify', { email: gone.email, code }), suspend(gone)]);
    assert.ok((await admin.get(`/accounts?email=${gone.email}`)).suspensionId);
  });
});

test('a kept report goes with its reporter, or when dismissed, and the mailbox is then forgotten', async () => {
  const [first, second] = await times(2, () => reportedAndGone());
  const [{ id }] = await reportsAbout(first.gone);
  await admin.post(`/reports/${id}/dismiss`);
  await second.reporter.delete('/me');
  for (const { gone } of [first, second])
    assert.deepEqual([await reportsAbout(gone), await suspend(gone)], [[], '404 not_found']);
});

test('an admin’s mailbox cannot be suspended through an account that it has deleted', async () => {
  const { gone } = await reportedAndGone(admin.email.replace('@', '+spare@'));
  assert.equal(await suspend(gone), '403 forbidden');

  const email = newEmail();
  const { gone: goneAdmin } = await reportedAndGone(email);
  world.services.settings.adminEmails.push(email);
  assert.equal(await suspend(goneAdmin), '403 forbidden');
  assert.equal((await signIn({ email })).role, 'admin');
});
