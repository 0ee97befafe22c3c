import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, newEmail } from './support/client';
import { startWorld } from './support/world';

const { url } = await startWorld({ TRUST_PROXY: '127.0.0.1, 10.0.0.0/8', CODES_PER_IP_HOUR: '1' });

const askFrom = (forwardedFor) =>
  clientOf(url, undefined, { 'x-forwarded-for': forwardedFor }).outcome('POST', '/auth/code', {
    email: newEmail(),
  });

test('a client is told by its address, with or without a port, through any trusted proxies', async () => {
  const clients = [
    ['198.51.100.7:50007', '198.51.100.7'],
    ['198.51.100.8:50007', '198.51.100.8:50008'],
    ['[2001:db8:1::7]:50007', '2001:db8:1::8'],
    ['[2001:db8:2::7]', '[2001:db8:2::7]:1'],
    ['198.51.100.9:1, 10.0.0.1:2', '198.51.100.9'],
    ['198.51.100.10:1, 10.0.0.1:2', '203.0.113.1:1, 198.51.100.10:3'],
  ];
  for (const [first, again] of clients)
    assert.deepEqual([await askFrom(first), await askFrom(again)], ['ok', '429 rate_limited'], first);
});
