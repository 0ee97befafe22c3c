// Whoever has seen one webhook's address can send another with any body, so nothing here puts a message in a thread.
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { id } from '../../src/types/api/inputs';
import type { Db } from '../db/database';
import { tencentGroups } from '../db/schema';
import { PUBLIC, type Api } from '../http/api';
import { isWebhookSigned, TENCENT_ADMIN, type TencentSettings } from '../providers/tencent';
import { found, Refusal } from '../refusal';
import type { Services } from '../services';
import { MINUTE_MS } from '../time';
import { runWrite } from '../writes/write';
import { mirrorGroup } from './tencent-mirror';
import { keepOriginal, readContent } from './tencent-originals';

const SIGNATURE_LASTS_MS = 2 * MINUTE_MS;

const answer = (ErrorCode: number, ErrorInfo = '') => ({ ActionStatus: 'OK', ErrorCode, ErrorInfo });
const ALLOW = answer(0);
const REFUSE = answer(1);
const DROP_SILENTLY = answer(2);
// The first of the codes that reach the sender with their text.
const refuseWith = (reason: string) => answer(10_100, reason);

const Query = z.object({
  SdkAppid: z.string(),
  CallbackCommand: z.string(),
  RequestTime: z.string().default(''),
  Sign: z.string().default(''),
});
const Body = z.record(z.string(), z.unknown());
const InGroup = z.object({ GroupId: id });
const Sending = InGroup.extend({ From_Account: id, Random: z.uint32() });

function requireSignature(tencent: TencentSettings, query: z.output<typeof Query>, now: Date) {
  const isFresh = Math.abs(now.getTime() - 1000 * Number(query.RequestTime)) <= SIGNATURE_LASTS_MS;
  const isOurs = query.SdkAppid === String(tencent.appId);
  if (!isFresh || !isOurs || !isWebhookSigned(tencent, query.RequestTime, query.Sign))
    throw new Refusal('forbidden', 'This webhook’s signature is wrong or too old.');
}

const findGroups = (db: Db, channelId: string) =>
  db
    .select({ matchId: tencentGroups.matchId })
    .from(tencentGroups)
    .where(eq(tencentGroups.channelId, channelId));

type Handler = (services: Services, body: z.output<typeof Body>) => Promise<typeof ALLOW>;

const beforeSend: Handler = async (services, body) => {
  const sending = Sending.safeParse(body);
  if (!sending.success) return REFUSE;
  const { GroupId, From_Account: userId, Random: random } = sending.data;
  try {
    const content = readContent(body);
    const { matchId } = found((await findGroups(services.database.db, GroupId))[0], 'chat');
    const isNew = await runWrite(services, (w) => keepOriginal(w, { matchId, userId, random }, content));
    return isNew ? ALLOW : DROP_SILENTLY;
  } catch (error) {
    if (error instanceof Refusal) return refuseWith(error.message);
    throw error;
  }
};

const afterSend: Handler = (services, body) =>
  runWrite(services, async ({ tx, enqueue }) => {
    const channelId = InGroup.safeParse(body).data?.GroupId;
    for (const group of channelId ? await findGroups(tx, channelId) : []) enqueue(mirrorGroup, group);
    return ALLOW;
  });

const HANDLERS = new Map<string, Handler>([
  ['Group.CallbackBeforeSendMsg', beforeSend],
  ['Group.CallbackAfterSendMsg', afterSend],
  [
    'Group.CallbackBeforeCreateGroup',
    async (_, body) => (body.Operator_Account === TENCENT_ADMIN ? ALLOW : REFUSE),
  ],
  ['C2C.CallbackBeforeSendMsg', async () => REFUSE],
]);

export function tencentWebhooks(api: Api, services: Services) {
  const { tencent } = services.settings;
  if (!tencent) return;
  api.post(
    '/chat/tencent',
    { config: PUBLIC, schema: { hide: true, querystring: Query, body: Body } },
    async ({ query, body }) => {
      requireSignature(tencent, query, services.now());
      return HANDLERS.get(query.CallbackCommand)?.(services, body) ?? ALLOW;
    },
  );
}
