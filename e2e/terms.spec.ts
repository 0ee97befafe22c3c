import { newEmail } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';

const url = 'https://example.com/terms';
test.use({ settings: { TERMS_URL: url } });

const HEADING = 'Before you play';
const ACCEPT = 'I accept the terms';

async function openAs(openPhone, email, path = '/', options = {}) {
  const app = await openPhone(undefined, options);
  await app.page.goto(path);
  await app.signIn(email);
  await expect(app.heading(HEADING)).toBeVisible();
  return app;
}

test('a new account accepts the terms before it can give a name', async ({ openPhone }) => {
  const app = await openAs(openPhone, newEmail());
  await expect(app.field('Name')).toHaveCount(0);
  await app.tap(ACCEPT);
  await app.setUpProfile('Sam');
  await expect(app.heading('Hi, Sam')).toBeVisible();
});

test('an existing account is asked once, and then gets the screen of its link', async ({
  openPhone,
  product,
}) => {
  const [user, other] = await Promise.all([product.signIn(), product.signIn()]);
  const app = await openAs(openPhone, user.email, `/u/${other.id}`);
  await app.page.reload();
  await app.tap(ACCEPT);
  await expect(app.text(other.displayName).first()).toBeVisible();
  expect((await user.get('/me')).terms.acceptedAt).not.toBeNull();
  await app.page.goto('/');
  await expect(app.heading(`Hi, ${user.displayName}`)).toBeVisible();
});

test('whoever declines can sign out, or delete the account', async ({ openPhone, product }) => {
  const user = await product.signIn();
  const app = await openAs(openPhone, user.email);
  await app.tap('Sign out');
  await app.signIn(user.email);
  await app.tap('Delete my account and data');
  await app.tap('Delete for good');
  await expect(app.field('Email')).toBeVisible();
  expect(await user.outcome('GET', '/me')).toBe('401 unauthenticated');
});

for (const [look, options] of Object.entries(LOOKS)) {
  test(`the terms pass axe and fit: ${look}`, async ({ openPhone }) => {
    const app = await openAs(openPhone, newEmail(), '/', options);
    await inspector(app, look)('terms', app.button(ACCEPT));
  });
}
