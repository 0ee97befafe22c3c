import assert from 'node:assert/strict';
import { get } from 'node:http';
import { test } from 'node:test';
import { REFUSAL_STATUS } from '../../src/types/protocol/refusals';
import { arranged, requestFor, ROUTES, setScene } from './support/routes';
import { startWorld } from './support/world';

const world = await startWorld();
const scene = await setScene(world);

const ODD_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  "' or 1=1 --",
  '__proto__',
  '😀',
  'x'.repeat(3000),
  '2027-02-30',
  '0000-01-01',
  '2099-12-31',
  '2000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59Z',
  '9999999999999.z',
  '9'.repeat(30),
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  '\ud800',
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  [[]],
  {},
  { isPublic: 'yes' },
];

function assertAnswered({ status, body, text }, request) {
  assert.ok(status < 500, `${JSON.stringify(request).slice(0, 200)} gave ${text}`);
  if (status >= 400)
    assert.deepEqual([REFUSAL_STATUS[body.code], typeof body.message], [status, 'string'], text);
}

test('no odd body, field, query or id gets a 500', async () => {
  for (const [route, { allowed, query = [] }] of Object.entries(ROUTES)) {
    const [method, path, body] = requestFor(route, await arranged(route, scene, world));
    const pattern = route.split(' ')[1];
    const requests = [
      ...(body ? ODD_VALUES.map((value) => [path, value]) : []),
      ...Object.keys(body instanceof Uint8Array ? {} : (body ?? {})).flatMap((field) =>
        ODD_VALUES.map((value) => [path, { ...body, [field]: value }]),
      ),
      ...query.flatMap((name) =>
        [...ODD_TEXTS.map(encodeURIComponent), `a&${name}=b`, '%ff'].map((text) => [
          `${path.split('?')[0]}?${name}=${text}`,
        ]),
      ),
      ...(pattern.includes('{')
        ? [...ODD_TEXTS.map(encodeURIComponent), '%ff', '%'].map((text) => [
            pattern.replace(/{\w+}/g, text),
            body,
          ])
        : []),
    ];
    const caller = allowed.includes('admin') ? world.admin : scene.organiser;
    for (const request of requests)
      assertAnswered(await caller.call(method, ...request), [method, ...request]);
  }
});

test('a body that is not JSON, or is too large, is refused', async () => {
  const send = async (body, headers = {}) => {
    const response = await fetch(`${world.url}/api/auth/code`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
    return `${response.status} ${(await response.json()).code}`;
  };
  for (const body of [
    '',
    '{',
    '{"__proto__":{"a":1}}',
    Buffer.from([0xff, 0xfe]),
    '['.repeat(30_000) + ']'.repeat(30_000),
  ]) {
    assert.equal(await send(body), '400 invalid_input');
  }
  for (const type of ['text/plain', 'application/xml', ';;'])
    assert.equal(await send('email=a', { 'content-type': type }), '400 invalid_input');
  assert.equal(await send('not gzip', { 'content-encoding': 'gzip' }), '400 invalid_input');
  assert.equal(await send(JSON.stringify({ email: 'a'.repeat(65 * 1024) })), '413 too_large');
});

test('an unknown address is a 404 refusal', async () => {
  for (const method of ['GET', 'POST', 'DELETE'])
    assert.equal(await world.admin.outcome(method, '/nothing'), '404 not_found');
});

test('local mode answers only a loopback Host', async () => {
  const statusFor = (host) =>
    new Promise((resolve) =>
      get(`${world.url}/api/health`, { headers: { host } }, (response) =>
        resolve(response.resume().statusCode),
      ),
    );
  const hosts = ['localhost:3000', '[::1]', 'example.com', 'localhost.example.com', '127.0.0.1.example.com'];
  assert.deepEqual(await Promise.all(hosts.map(statusFor)), [200, 200, 403, 403, 403]);
});
