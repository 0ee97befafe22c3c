import { clientOf, newEmail } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { lossyNetwork } from './support/lossy';

async function openSignIn(openPhone) {
  const app = await openPhone();
  await app.page.goto('/');
  return { app, email: newEmail() };
}

test('at the limit on codes, the newest one can still be entered', async ({ openPhone, product }) => {
  const { app, email } = await openSignIn(openPhone);
  while ((await clientOf(product.url).outcome('POST', '/auth/code', { email })) === 'ok');
  await app.askForCode(email);
  await expect(app.text(/^No new code was sent.*Use the newest/)).toBeVisible();
  await app.enterCode(email);
  await app.tap('Sign in');
  await expect(app.field('Name')).toBeVisible();
});

test('a code that was mailed although the reply was lost can be entered', async ({ openPhone }) => {
  const { app, email } = await openSignIn(openPhone);
  (await lossyNetwork(app.page)).loseNext('reply');
  await app.askForCode(email);
  await expect(app.text('We could not confirm that the email was sent.')).toBeVisible();
  await expect(app.text('We sent a code')).toBeHidden();
  await app.enterCode(email);
  await app.tap('Sign in');
  await expect(app.field('Name')).toBeVisible();
});

test('a code whose check lost its reply works again, also after a restart', async ({ openPhone }) => {
  const { app, email } = await openSignIn(openPhone);
  await app.askForCode(email);
  (await lossyNetwork(app.page)).loseNext('reply');
  await app.enterCode(email);
  await expect(app.button('Try again')).toBeVisible();
  await app.page.reload();
  await app.enterCode(email);
  await expect(app.field('Name')).toBeVisible();
});

test('a spent code says so', async ({ openPhone, product }) => {
  const { app, email } = await openSignIn(openPhone);
  await app.askForCode(email);
  await clientOf(product.url).post('/auth/verify', { email, code: product.mailbox.codeFor(email) });
  await app.enterCode(email);
  await expect(app.text('it has already been used')).toBeVisible();
});

test('a long code is sent once it is whole, and not at its sixth digit', async ({ openPhone, product }) => {
  const { app, email } = await openSignIn(openPhone);
  const stranger = clientOf(product.url);
  for (let codes = 0; codes < 2; codes++) {
    await stranger.post('/auth/code', { email });
    for (let tries = 0; tries < 5; tries++)
      await stranger.call('POST', '/auth/verify', { email, code: '000000' });
  }
  await app.askForCode(email);
  const network = await lossyNetwork(app.page);
  const code = product.mailbox.codeFor(email);
  expect(code).toHaveLength(12);
  await app.field('Code').pressSequentially(code, { delay: 30 });
  await expect(app.field('Name')).toBeVisible();
  expect(network.writes).toHaveLength(1);
});
