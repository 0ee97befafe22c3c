// Tencent Cloud Chat's REST API. Every call here can be repeated without harm.
import { hash, randomInt, timingSafeEqual } from 'node:crypto';
import { Api } from 'tls-sig-api-v2';
import { z } from 'zod';

export interface TencentSettings {
  appId: number;
  secretKey: string;
  apiUrl: string;
  webhookToken: string;
}

/** The admin account that every new Tencent app has. */
export const TENCENT_ADMIN = 'administrator';
export const HISTORY_PAGE = 20;

/** Where the client SDK connects from a browser. */
export const TENCENT_HOSTS = [
  'wss://*.my-imcloud.com',
  'wss://*.im.qcloud.com',
  'wss://*.my-cpaas.com',
  'https://*.my-imcloud.com',
];

const TIMEOUT_MS = 4000;
const SIG_SECONDS = 86_400;
const FOR_EVER = 0xffff_ffff;
// The most that the free plan allows, and more than a pitch holds.
const MAX_MEMBERS = 20;

const NO_GROUP = [10_010, 10_015];
// Nobody else can know a group's id before it is made, so a group that has it is ours under either code.
const GROUP_EXISTS = [10_021, 10_025];
const NOT_IMPORTED = 10_019;
const NO_MESSAGE = 10_030;
const NO_ACCOUNT = 70_107;
const DELETION_IS_OFF = 71_000;

export const userSigFor = ({ appId, secretKey }: TencentSettings, userId: string) =>
  new Api(appId, secretKey).genUserSig(userId, SIG_SECONDS);

/** The signature covers only the time of a webhook, and not its body. */
export function isWebhookSigned({ webhookToken }: TencentSettings, requestTime: string, sign: string) {
  const expected = hash('sha256', webhookToken + requestTime, 'buffer');
  const given = Buffer.from(sign, 'hex');
  return given.length === expected.length && timingSafeEqual(given, expected);
}

const Reply = z.looseObject({ ErrorCode: z.int(), ErrorInfo: z.string().optional() });

/** Throws on any error code but those that are `expected`. */
async function call(settings: TencentSettings, path: string, body: object, expected: number[] = []) {
  const query = new URLSearchParams({
    sdkappid: String(settings.appId),
    identifier: TENCENT_ADMIN,
    usersig: userSigFor(settings, TENCENT_ADMIN),
    random: String(randomInt(2 ** 32)),
    contenttype: 'json',
  });
  const response = await fetch(`${settings.apiUrl}/v4/${path}?${query.toString()}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`Tencent answered ${path} with HTTP ${response.status}`);
  const reply = Reply.parse(JSON.parse(text));
  if (reply.ErrorCode !== 0 && !expected.includes(reply.ErrorCode))
    throw new Error(`Tencent answered ${path} with ${reply.ErrorCode}: ${reply.ErrorInfo}`);
  return reply;
}

/** Makes the account, and bars it from messaging anyone outside a group. */
export async function importAccount(settings: TencentSettings, userId: string) {
  await call(settings, 'im_open_login_svc/account_import', { UserID: userId });
  await call(settings, 'openconfigsvr/setnospeaking', {
    Set_Account: userId,
    C2CmsgNospeakingTime: FOR_EVER,
  });
}

/** Voids the UserSigs that were given out. False if there is no such account. */
export const signOutAccount = async (settings: TencentSettings, userId: string) =>
  (await call(settings, 'im_open_login_svc/kick', { UserID: userId }, [NO_ACCOUNT])).ErrorCode === 0;

const Deletions = z.object({ ResultItem: z.array(z.object({ ResultCode: z.int() })) });

/** False if the app's plan or console does not allow it. */
export async function deleteAccount(settings: TencentSettings, userId: string) {
  const body = { DeleteItem: [{ UserID: userId }] };
  const reply = await call(settings, 'im_open_login_svc/account_delete', body, [DELETION_IS_OFF]);
  const code = reply.ErrorCode || Deletions.parse(reply).ResultItem[0]?.ResultCode;
  if (code === 0 || code === NO_ACCOUNT) return true;
  if (code === DELETION_IS_OFF) return false;
  throw new Error(`Tencent did not delete an account: ${code}`);
}

const Additions = z.object({ MemberList: z.array(z.object({ Result: z.int() })) });

const Recalls = z.object({ RecallRetList: z.array(z.object({ RetCode: z.int() })).default([]) });

const History = z.object({
  RspMsgList: z
    .array(
      z.object({
        MsgSeq: z.int(),
        MsgTimeStamp: z.int().default(0),
        MsgRandom: z.int().default(0),
        From_Account: z.string().default(''),
        IsPlaceMsg: z.int().default(0),
        MsgBody: z.unknown().optional(),
        CloudCustomData: z.unknown().optional(),
      }),
    )
    .default([]),
});
export type GroupMessage = z.output<typeof History>['RspMsgList'][number];

export function groupAt(settings: TencentSettings, groupId: string) {
  const callGroup = (name: string, body: object, expected = NO_GROUP) =>
    call(settings, `group_open_http_svc/${name}`, { GroupId: groupId, ...body }, expected);

  return {
    /** Without an owner, so that no player can manage it. */
    create() {
      const group = {
        Type: 'Public',
        Name: 'Match',
        ApplyJoinOption: 'DisableApply',
        MaxMemberCount: MAX_MEMBERS,
      };
      return callGroup('create_group', group, GROUP_EXISTS);
    },

    async add(userIds: string[]) {
      const body = { Silence: 1, MemberList: userIds.map((id) => ({ Member_Account: id })) };
      const reply = await callGroup('add_group_member', body, [...NO_GROUP, NOT_IMPORTED]);
      if (reply.ErrorCode !== 0) return reply.ErrorCode === NOT_IMPORTED ? 'unknown-account' : 'no-group';
      if (Additions.parse(reply).MemberList.some(({ Result }) => Result === 0))
        throw new Error('Tencent did not add every member to a group');
      return 'added';
    },

    /** One account that Tencent has lost may fail the whole call, so each is then tried alone. */
    async remove(userIds: string[]) {
      const removeAll = (ids: string[]) =>
        callGroup('delete_group_member', { Silence: 1, MemberToDel_Account: ids }, [
          ...NO_GROUP,
          NOT_IMPORTED,
        ]);
      if ((await removeAll(userIds)).ErrorCode === NOT_IMPORTED)
        await Promise.all(userIds.map((id) => removeAll([id])));
    },

    async recall(seq: number) {
      const reply = await callGroup('group_msg_recall', { MsgSeqList: [{ MsgSeq: seq }] });
      const code = Recalls.parse(reply).RecallRetList[0]?.RetCode;
      if (code && code !== NO_MESSAGE) throw new Error(`Tencent did not recall a message: ${code}`);
    },

    recallMessagesOf: (userId: string) => callGroup('delete_group_msg_by_sender', { Sender_Account: userId }),

    destroy: () => callGroup('destroy_group', {}),

    /** The newest messages, or those up to `upToSeq`. Long ones come fewer at a time. */
    async read(upToSeq?: number) {
      const reply = await callGroup('group_msg_get_simple', {
        ReqMsgNumber: HISTORY_PAGE,
        ReqMsgSeq: upToSeq,
      });
      return History.parse(reply).RspMsgList;
    },
  };
}

export type TencentGroup = ReturnType<typeof groupAt>;
