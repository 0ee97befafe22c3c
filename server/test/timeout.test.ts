import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { errorHandler } from '../http/errors';
import { answerWithin } from '../http/timeout';

const app = Fastify({ forceCloseConnections: true });
app.setErrorHandler(errorHandler({ isOutage: () => false }));
answerWithin(app, 200);
let finish;
app.all('/', () => new Promise((resolve, reject) => (finish = { resolve, reject })));
const url = await app.listen({ port: 0, host: '127.0.0.1' });
after(() => app.close());

test('a request that hangs is answered with 503, with a body or without, whatever comes of it later', async () => {
  const withBody = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{}' };
  for (const request of [{}, withBody]) {
    for (const outcome of ['resolve', 'reject']) {
      const response = await fetch(url, request);
      finish[outcome]({ late: true });
      assert.deepEqual([response.status, (await response.json()).code], [503, 'unavailable']);
    }
  }
});
