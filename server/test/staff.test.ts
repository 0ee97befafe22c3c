import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newEmail, times } from './support/client';
import { startWorld } from './support/world';

const { admin, nobody, mailbox, signIn, addCentre, dump } = await startWorld();

const add = (centre, email) => admin.post(`/centres/${centre.id}/staff`, { email });
const listed = async (centre) =>
  (await admin.get(`/centres/${centre.id}/staff`)).items.map(({ userId, email, hasSignedIn }) => [
    userId,
    email,
    hasSignedIn,
  ]);

test('someone who was added before their first sign-in starts as staff', async () => {
  const [centre, email] = [await addCentre(), newEmail()];
  const { userId } = await add(centre, ` ${email.toUpperCase()}`);
  await add(centre, email);
  assert.deepEqual(await listed(centre), [[userId, email, false]]);

  const member = await signIn({ email });
  assert.deepEqual([member.id, member.role, member.staffCentreId], [userId, 'staff', centre.id]);
  assert.deepEqual(await listed(centre), [[userId, email, true]]);

  await member.delete('/me');
  assert.equal((await signIn({ email })).role, 'player');
});

test('adding them elsewhere moves them, and removing them forgets the address', async () => {
  const [[first, second], email] = [await times(2, () => addCentre()), newEmail()];
  await add(first, email);
  const { userId } = await add(second, email);
  await admin.delete(`/centres/${first.id}/staff/${userId}`);
  assert.deepEqual([await listed(first), await listed(second)], [[], [[userId, email, false]]]);

  await admin.delete(`/centres/${second.id}/staff/${userId}`);
  assert.ok(!(await dump()).includes(email));
  assert.equal((await signIn({ email })).role, 'player');
});

test('any spelling of the domain claims the post, but not the address with a tag', async () => {
  const centre = await addCentre();
  await add(centre, 'desk@xn--bcher-kva.test');
  await add(centre, 'desk@example.com');
  assert.equal((await signIn({ email: 'desk+new@example.com' })).role, 'player');
  assert.equal((await signIn({ email: 'desk@bücher.test' })).role, 'staff');
});

test('being added during the first sign-in is not lost', async () => {
  const centre = await addCentre();
  await times(12, async (index) => {
    const email = newEmail();
    await nobody.post('/auth/code', { email });
    // Each comes a request later than the one before, and so meets another step of the sign-in.
    async function addLater() {
      for (let turn = 0; turn < index; turn++) await nobody.get('/health');
      await add(centre, email);
    }
    await Promise.all([nobody.post('/auth/verify', { email, code: mailbox.codeFor(email) }), addLater()]);
  });
  assert.deepEqual(
    (await listed(centre)).map(([, , hasSignedIn]) => hasSignedIn),
    Array(12).fill(true),
  );
});
