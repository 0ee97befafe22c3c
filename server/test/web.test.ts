import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs, { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { serveSite } from '../http/web';
import { readSettings } from '../settings';
import { times } from './support/client';
import { waitFor } from './support/process';

const PAGE_BYTES = 2_000_000;
const webRoot = mkdtempSync(join(tmpdir(), 'football-web-'));
writeFileSync(join(webRoot, 'index.html'), '~'.repeat(PAGE_BYTES));

const site = Fastify({ forceCloseConnections: true });
const settings = { ...readSettings({}), publicUrl: 'https://play.example.com' };
await serveSite(site, { settings, firebase: {}, now: () => new Date() }, webRoot);
const url = await site.listen({ port: 0, host: '127.0.0.1' });
after(async () => {
  await site.close();
  rmSync(webRoot, { recursive: true });
});

const REQUEST = 'GET / HTTP/1.1\r\nHost: localhost\r\n';
function pipeline(count) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(`${`${REQUEST}\r\n`.repeat(count - 1)}${REQUEST}Connection: close\r\n\r\n`);
  return socket;
}

test("the page may open the site's own WebSocket", async () => {
  const { headers } = await fetch(url, { method: 'HEAD' });
  assert.match(headers.get('content-security-policy'), /connect-src [^;]*wss:\/\/play\.example\.com /);
});

test('pipelined requests are all answered', async () => {
  assert.equal((await text(pipeline(3))).replace(/[^~]+/g, '').length, 3 * PAGE_BYTES);
});

test('pipelined requests that are dropped leave no file open', async (t) => {
  const opening = t.mock.method(fs, 'createReadStream');
  await times(20, async (index) => {
    const socket = pipeline(20);
    await once(socket, index % 2 ? 'data' : 'connect');
    socket.destroy();
  });
  assert.ok(opening.mock.callCount() > 0);
  await waitFor(() => opening.mock.calls.every(({ result }) => result.closed), 10_000);
});
