import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newEmail, times } from './support/client';
import { startWorld } from './support/world';

const world = await startWorld({ PUBLIC_URL: 'https://localhost' });
const ONE_CLICK = { 'List-Unsubscribe': 'One-Click' };

const mailsTo = ({ email }) =>
  world.mailbox.mails.filter(({ to }) => to.includes(email)).map(({ raw }) => raw);
const isEmailed = async (user) => (await user.get('/me')).notify.email;

async function userWithEmail() {
  const [centre, user] = await Promise.all([world.addCentre(), world.signIn({ email: newEmail() })]);
  const booking = await user.post('/bookings', await centre.slot());
  await world.jobsDone();
  const [, path] = /^List-Unsubscribe: <https:\/\/localhost(\S+)>\r$/m.exec(mailsTo(user).at(-1)) ?? [];
  assert.ok(path, 'The email has no List-Unsubscribe');
  return { user, booking, centre, path, address: world.url + path };
}

test('every email but the code has the one-click headers, and the address in its text', async () => {
  const { user, booking, path } = await userWithEmail();
  await world.admin.post(`/bookings/${booking.id}/cancel`, { reason: 'Flood' });
  await world.jobsDone();
  const [code, ...others] = mailsTo(user);
  assert.doesNotMatch(code, /unsubscribe/i);
  assert.equal(others.length, 2);
  for (const raw of others) {
    assert.match(raw, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
    assert.equal(raw.replaceAll('=\r\n', '').split(path).length, 3);
  }
});

test('a POST in either of the forms of RFC 8058 turns off that user’s emails and nothing else', async () => {
  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  const other = await world.signIn();
  for (const body of [new URLSearchParams(ONE_CLICK), multipart]) {
    const { user, centre, address } = await userWithEmail();
    const replies = await times(2, () => fetch(address, { method: 'POST', body, redirect: 'manual' }));
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200],
    );
    assert.deepEqual((await user.get('/me')).notify, {
      matches: true,
      friends: true,
      chat: true,
      email: false,
    });
    await user.post('/bookings', await centre.slot('19:00'));
    await world.jobsDone();
    assert.equal(mailsTo(user).length, 2);
  }
  assert.ok(await isEmailed(other));
});

test('a GET changes nothing, and shows one button and nothing of the user', async () => {
  const { user, address, path } = await userWithEmail();
  const page = await (await fetch(address)).text();
  assert.equal(page.match(/<button/g).length, 1);
  assert.match(page, /<form method="post">/);
  assert.ok(await isEmailed(user));

  const secret = path.split('/').at(-1);
  assert.ok([user.id, user.email, user.displayName].every((detail) => !(page + path).includes(detail)));
  assert.ok(!(JSON.stringify(await user.get('/me')) + world.logs.join()).includes(secret));
});

test('a suspended user can unsubscribe', async () => {
  const { user, address } = await userWithEmail();
  await world.admin.post(`/users/${user.id}/suspend`, { reason: 'Rude' });
  await fetch(address, { method: 'POST' });
  assert.deepEqual(await world.rows(`select notify from users where id = '${user.id}'`), [
    { notify: { email: false } },
  ]);
});

test('an address that is made up, or is of a deleted account, is not found', async () => {
  const { user, address } = await userWithEmail();
  const madeUp = [user.id, user.pushId, randomUUID(), '%00'].map((secret) =>
    address.replace(/[^/]+$/, secret),
  );
  const statusesOf = (url) =>
    Promise.all(['GET', 'POST'].map(async (method) => (await fetch(url, { method })).status));
  for (const url of madeUp) assert.deepEqual(await statusesOf(url), [404, 404], url);
  assert.ok(await isEmailed(user));
  await user.delete('/me');
  assert.deepEqual(await statusesOf(address), [404, 404]);
});
