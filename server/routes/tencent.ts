import { ChatSig } from '../../src/types/api/chat';
import { IdParams } from '../../src/types/api/inputs';
import { findUnimported, importAtTencent } from '../chat/tencent-accounts';
import { sharedMirror } from '../chat/tencent-mirror';
import { tencentWebhooks } from '../chat/tencent-webhooks';
import { readThread } from '../chat/threads';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import { userSigFor } from '../providers/tencent';
import { Refusal, unavailable } from '../refusal';
import type { Services } from '../services';
import { runWrite } from '../writes/write';

export function tencentRoutes(api: Api, services: Services) {
  const { db } = services.database;
  const { tencent } = services.settings;
  const mirror = sharedMirror(services);
  tencentWebhooks(api, services);

  api.get(
    '/chat/sig',
    forUsers('What Tencent’s SDK logs in with, for a day', { response: replyWith(ChatSig) }),
    async ({ user: { id: userId } }) => {
      if (!tencent) throw new Refusal('not_found', 'This server’s chat does not use Tencent.');
      if ((await findUnimported(db, [userId])).length > 0)
        await runWrite(services, async ({ enqueue }) => enqueue(importAtTencent, { userId }));
      return { sdkAppId: tencent.appId, userId, userSig: userSigFor(tencent, userId) };
    },
  );

  api.post(
    '/matches/:id/chat/sync',
    forUsers('Bring in the messages that were sent through Tencent, if it is in use', {
      params: IdParams,
      response: NO_REPLY,
    }),
    async ({ write, user, params }) => {
      await readThread(db, user.id, params.id);
      await mirror(params.id).catch((cause: unknown) => {
        throw unavailable('New messages cannot be fetched right now. Try again in a moment.', cause);
      });
      // Each message had its own transaction. This one answers for the request's Idempotency-Key.
      return write(async () => undefined);
    },
  );
}
