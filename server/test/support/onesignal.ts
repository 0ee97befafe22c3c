// A stand-in for the two calls of OneSignal's REST API that the server makes, held to its documented contract.
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { listen } from './ports';

const APP_ID = randomUUID();
const API_KEY = 'test-key';

const Push = z.strictObject({
  app_id: z.literal(APP_ID),
  target_channel: z.literal('push'),
  include_aliases: z.strictObject({ external_id: z.array(z.string().max(128)).min(1) }),
  headings: z.object({ en: z.string() }),
  contents: z.object({ en: z.string().min(1) }),
  data: z.record(z.string(), z.unknown()).refine((data) => Buffer.byteLength(JSON.stringify(data)) <= 2048),
  idempotency_key: z.uuid(),
  ttl: z
    .int()
    .min(0)
    .max(28 * 86_400),
});

export async function startOneSignal() {
  const pushes: z.infer<typeof Push>[] = [];
  const deleted: string[] = [];
  const calls: { at: number; status?: number }[] = [];
  /** `loses` takes a push and then drops the connection. */
  const state: { trouble?: number | 'hangs' | 'loses' } = {};

  function answer(method = '', url = '', body = ''): [number, object] {
    const externalId = new RegExp(`^/apps/${APP_ID}/users/by/external_id/([^/]+)$`).exec(url)?.[1];
    if (method === 'DELETE' && externalId)
      return deleted.includes(externalId) ? [404, {}] : (deleted.push(externalId), [202, {}]);
    if (method !== 'POST' || url !== '/notifications') return [404, {}];
    const { data: push, error } = Push.safeParse(JSON.parse(body));
    if (!push) return [400, { errors: [error.message] }];
    if (!pushes.some((each) => each.idempotency_key === push.idempotency_key)) pushes.push(push);
    return [200, { id: push.idempotency_key }];
  }

  const server = createServer(async (request, response) => {
    const call: (typeof calls)[number] = { at: Date.now() };
    const { trouble } = state;
    const body = await text(request);
    calls.push(call);
    if (trouble === 'hangs') return;
    const refusal = request.headers.authorization === `Key ${API_KEY}` ? trouble : 403;
    const [status, reply] =
      typeof refusal === 'number'
        ? [refusal, { errors: ['Refused'] }]
        : answer(request.method, request.url, body);
    call.status = status;
    if (trouble === 'loses') response.destroy();
    else
      response
        .writeHead(status, { 'content-type': 'application/json', 'retry-after': '3' })
        .end(JSON.stringify(reply));
  });

  return {
    settings: {
      ONESIGNAL_APP_ID: APP_ID,
      ONESIGNAL_API_KEY: API_KEY,
      ONESIGNAL_API_URL: `http://127.0.0.1:${await listen(server)}`,
    },
    state,
    calls,
    deleted,
    pushesTo: ({ pushId }: { pushId: string }) =>
      pushes.filter((push) => push.include_aliases.external_id.includes(pushId)),
    close: () => server.close().closeAllConnections(),
  };
}
