import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings';

const PRODUCTION = {
  FIREBASE_PROJECT_ID: 'five',
  DATABASE_URL: 'postgres://db.example.com/five',
  SMTP_URL: 'smtps://mail.example.com',
  PUBLIC_URL: 'https://play.example.com/',
  TRUST_PROXY: 'none',
};

test('local mode stays on loopback and out of production', () => {
  const { host, port, adminEmails, authEmulatorPort, codesPerIpHour } = readSettings({
    HOST: '0.0.0.0',
    PORT: '',
  });
  assert.deepEqual(
    [host, port, adminEmails, authEmulatorPort, codesPerIpHour],
    ['127.0.0.1', 3000, ['admin@example.com'], 9099, 100],
  );
  assert.throws(() => readSettings({ NODE_ENV: 'production' }), /Local mode trusts unsigned tokens/);
});

test('production settings without a Firebase project do not start local mode', () => {
  assert.throws(() => readSettings({ ...PRODUCTION, FIREBASE_PROJECT_ID: '' }), /Set FIREBASE_PROJECT_ID/);
  for (const PUBLIC_URL of ['http://192.168.1.5:3000', 'http://0.0.0.0', 'https://localhost.example.com'])
    assert.throws(() => readSettings({ PUBLIC_URL }), /PUBLIC_URL must be on this machine/);
  for (const PUBLIC_URL of ['http://localhost:8081', 'http://127.0.0.1:3000', 'http://[::1]:3000'])
    assert.equal(readSettings({ PUBLIC_URL }).publicUrl, PUBLIC_URL);
});

test('production is told its proxies or that there is none, and not both', () => {
  const proxiesOf = (TRUST_PROXY) => readSettings({ ...PRODUCTION, TRUST_PROXY }).trustedProxies;
  assert.deepEqual([proxiesOf(' None '), proxiesOf('10.0.0.0/8, ::1')], [[], ['10.0.0.0/8', '::1']]);
  for (const unclear of [undefined, ',', 'none, 127.0.0.1'])
    assert.throws(() => proxiesOf(unclear), /TRUST_PROXY/);
});

test('production mode needs its settings, refuses the emulator and has no default admin', () => {
  const { adminEmails, publicUrl, trustedProxies } = readSettings(PRODUCTION);
  assert.deepEqual([adminEmails, publicUrl, trustedProxies], [[], 'https://play.example.com', []]);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'PUBLIC_URL', 'TRUST_PROXY'])
    assert.throws(() => readSettings({ ...PRODUCTION, [name]: '' }), new RegExp(`needs ${name}`));
  for (const host of ['127.0.0.1:9099', ' '])
    assert.throws(
      () => readSettings({ ...PRODUCTION, FIREBASE_AUTH_EMULATOR_HOST: host }),
      /Unset FIREBASE_AUTH_EMULATOR_HOST/,
    );
});

test('OneSignal is set whole or not at all, and its key is never sent in clear', () => {
  const both = { ONESIGNAL_APP_ID: '8e0f21fa-9a5a-4ae7-a9a6-ca1f24294b86', ONESIGNAL_API_KEY: 'key' };
  assert.deepEqual(
    [readSettings({}).oneSignal, readSettings(both).oneSignal.apiUrl],
    [undefined, 'https://api.onesignal.com'],
  );
  assert.throws(() => readSettings({ ONESIGNAL_API_KEY: 'key' }), /Missing: ONESIGNAL_APP_ID/);
  assert.throws(
    () => readSettings({ ...both, ONESIGNAL_API_URL: 'http://push.example.com' }),
    /must be https/,
  );
});

test('a bad setting is named, without its value', () => {
  const bad = {
    PORT: 'eighty',
    ADMIN_EMAILS: 'nobody',
    DATABASE_URL: 'mysql://u:secret@db',
    SMTP_URL: 'secret',
    PUBLIC_URL: 'https://example.com/app',
    TRUST_PROXY: '1',
    CODES_PER_IP_HOUR: '0',
    TERMS_URL: 'javascript:secret',
    SUPPORT_EMAIL: 'secret',
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must`) && !message.includes('secret'),
      name,
    );
  }
  assert.deepEqual(readSettings({ ADMIN_EMAILS: ' A@Example.com, b@example.com,' }).adminEmails, [
    'a@example.com',
    'b@example.com',
  ]);
});
