import { waitFor } from '../server/test/support/process';
import { expect, test } from './support/fixtures';
import { inspector } from './support/looks';

test('the link in an email leads to one button, which turns emails off', async ({ openPhone, product }) => {
  const [user, centre] = await Promise.all([product.signIn(), product.addCentre()]);
  await user.post('/bookings', await centre.slot());
  const { raw } = await waitFor(() =>
    product.mailbox.mails.find(
      (mail) => mail.to.includes(user.email) && mail.raw.includes('List-Unsubscribe'),
    ),
  );
  const app = await openPhone();
  await app.page.goto(/^List-Unsubscribe: <(.*)>/m.exec(raw)[1]);
  await inspector(app, 'light')('unsubscribe', app.button('Turn off emails'));
  await app.tap('Turn off emails');
  await expect(app.heading('Emails are off')).toBeVisible();
  expect((await user.get('/me')).notify.email).toBe(false);
});
