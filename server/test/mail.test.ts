import assert from 'node:assert/strict';
import { test } from 'node:test';
import { smtpMailer, withRequiredTls } from '../providers/mail';
import { newEmail } from './support/client';
import { startWorld } from './support/world';

const { nobody, mailbox, logs } = await startWorld();

async function askWhileRefusing(email, reply) {
  Object.assign(mailbox.state, { refusal: Number(reply.slice(0, 3)), reason: reply.slice(4) });
  const outcome = await nobody.outcome('POST', '/auth/code', { email });
  mailbox.state.refusal = undefined;
  return outcome;
}

test('a refusal that is not about the address is an outage: logged, and costing no allowance', async () => {
  const email = newEmail();
  for (const reply of [
    '554 5.7.1 Relay access denied',
    '550 5.7.1 Unable to relay',
    '550 Relay not permitted',
    '530 5.7.0 Authentication required',
    '553 5.1.8 Sender address rejected',
    '550 5.4.5 Daily sending quota exceeded',
  ])
    assert.equal(await askWhileRefusing(email, reply), '503 unavailable', reply);
  assert.match(logs.join(''), /SMTP EENVELOPE RCPT TO 554 5\.7\.1/);
  assert.ok(!logs.join('').includes(email));
  assert.equal(await nobody.outcome('POST', '/auth/code', { email }), 'ok');
});

test('a refusal of the recipient blames the address', async () => {
  for (const reply of [
    '550 5.1.1 User unknown in relay recipient table',
    '501 5.1.3 Bad syntax',
    '550 No user',
  ])
    assert.equal(await askWhileRefusing(newEmail(), reply), '400 invalid_input', reply);
});

test('TLS is required of every mail server but one on this machine', async () => {
  for (const host of ['localhost', '127.0.0.1', '[::1]'])
    assert.equal(withRequiredTls(`smtp://${host}:25`), `smtp://${host}:25`);

  for (const rest of [
    'mail.example.com',
    '127.0.0.1.example.com',
    'example.com?requireTLS=false&ignoreTLS=true',
  ]) {
    const url = new URL(withRequiredTls(`smtp://user:p%40ss@${rest}`));
    assert.equal(url.password, 'p%40ss');
    // The same options, turned on our own server, which offers no STARTTLS.
    url.host = new URL(mailbox.url).host;
    const email = newEmail();
    await assert.rejects(smtpMailer(url.href, 'a@example.com').sendCode(email, '123456'), ({ cause }) =>
      cause.message.startsWith('SMTP ETLS'),
    );
    assert.equal(mailbox.codeFor(email), undefined);
  }
});
