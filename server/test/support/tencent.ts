// Tencent Cloud Chat on loopback, as its documentation describes it: the REST API, the webhooks and a client's powers.
import { createHmac, hash, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { inflateSync } from 'node:zlib';
import { z } from 'zod';

const APP_ID = 1_400_000_000;
const SECRET_KEY = 'example-key';
const WEBHOOK_TOKEN = 'xxxxyyyy';
const ADMIN = 'administrator';
const MAX_HISTORY_BYTES = 13_000;

class TencentError extends Error {
  constructor(readonly code) {
    super(`Error ${code}`);
  }
}
const fail = (code) => {
  throw new TencentError(code);
};

export const decodeSig = (userSig) =>
  JSON.parse(
    inflateSync(
      Buffer.from(
        userSig.replace(/[*\-_]/g, (sign) => '+/='['*-_'.indexOf(sign)]),
        'base64',
      ),
    ),
  );

function checkSig(userId, userSig) {
  const sig = decodeSig(userSig);
  const signed = ['identifier', 'sdkappid', 'time', 'expire'].map(
    (name) => `TLS.${name}:${sig[`TLS.${name}`]}\n`,
  );
  if (sig['TLS.sig'] !== createHmac('sha256', SECRET_KEY).update(signed.join('')).digest('base64'))
    fail(70_009);
  if (sig['TLS.ver'] !== '2.0' || sig['TLS.sdkappid'] !== APP_ID || sig['TLS.identifier'] !== userId)
    fail(70_013);
  if (1000 * (sig['TLS.time'] + sig['TLS.expire']) < Date.now()) fail(70_001);
  return 1000 * sig['TLS.time'];
}

export const textBody = (Text) => [{ MsgType: 'TIMTextElem', MsgContent: { Text } }];

const recall = (message) => Object.assign(message, { IsPlaceMsg: 2, MsgBody: [] });

const bytes = (max) => z.string().refine((text) => text !== '' && Buffer.byteLength(text) <= max);
const [UserID, GroupId, Silence] = [bytes(32), bytes(48), z.literal(1)];

/** Each call's fields, and what it does. A field that is not listed is refused, so none can carry a name. */
function restApi(state) {
  const { accounts, groups } = state;
  const groupOf = (id) => groups.get(id) ?? fail(10_010);
  const accountOf = (id) => accounts.get(id) ?? fail(70_107);
  return {
    'im_open_login_svc/account_import': [
      { UserID },
      ({ UserID: id }) => void accounts.set(id, accounts.get(id) ?? {}),
    ],
    'im_open_login_svc/kick': [{ UserID }, ({ UserID: id }) => void (accountOf(id).kickedAt = Date.now())],
    'im_open_login_svc/account_delete': [
      { DeleteItem: z.array(z.strictObject({ UserID })).min(1).max(100) },
      ({ DeleteItem }) =>
        state.allowsDeletion
          ? {
              ResultItem: DeleteItem.map((item) => ({
                ...item,
                ResultCode: accounts.delete(item.UserID) ? 0 : 70_107,
              })),
            }
          : fail(71_000),
    ],
    'openconfigsvr/setnospeaking': [
      { Set_Account: UserID, C2CmsgNospeakingTime: z.uint32() },
      (body) => void (accountOf(body.Set_Account).isMuted = body.C2CmsgNospeakingTime === 4_294_967_295),
    ],
    'group_open_http_svc/create_group': [
      {
        GroupId,
        Type: z.literal('Public'),
        Name: bytes(30),
        ApplyJoinOption: z.literal('DisableApply'),
        MaxMemberCount: z.int().min(1).max(20),
      },
      async (body) => {
        await state.askToCreate(ADMIN);
        if (groups.has(body.GroupId)) fail(10_021);
        groups.set(body.GroupId, { max: body.MaxMemberCount, members: new Set(), messages: [] });
        return { GroupId: body.GroupId };
      },
    ],
    'group_open_http_svc/add_group_member': [
      {
        GroupId,
        Silence,
        MemberList: z
          .array(z.strictObject({ Member_Account: UserID }))
          .min(1)
          .max(300),
      },
      (body) => {
        const { members, max } = groupOf(body.GroupId);
        const ids = body.MemberList.map(({ Member_Account }) => Member_Account);
        if (ids.some((id) => !accounts.has(id))) fail(10_019);
        if (new Set([...members, ...ids]).size > max) fail(10_014);
        const MemberList = ids.map((id) => ({ Member_Account: id, Result: members.has(id) ? 2 : 1 }));
        for (const id of ids) members.add(id);
        return { MemberList };
      },
    ],
    'group_open_http_svc/delete_group_member': [
      { GroupId, Silence, MemberToDel_Account: z.array(UserID).min(1).max(100) },
      ({ GroupId: groupId, MemberToDel_Account: ids }) => {
        const { members } = groupOf(groupId);
        // The documentation does not say, so this is the stricter reading.
        if (ids.some((id) => !accounts.has(id))) fail(10_019);
        for (const id of ids) members.delete(id);
      },
    ],
    'group_open_http_svc/destroy_group': [
      { GroupId },
      (body) => void (groups.delete(body.GroupId) || fail(10_010)),
    ],
    'group_open_http_svc/delete_group_msg_by_sender': [
      { GroupId, Sender_Account: UserID },
      (body) => {
        for (const message of groupOf(body.GroupId).messages.slice(-1000))
          if (message.From_Account === body.Sender_Account) recall(message);
      },
    ],
    'group_open_http_svc/group_msg_recall': [
      {
        GroupId,
        MsgSeqList: z
          .array(z.strictObject({ MsgSeq: z.int() }))
          .min(1)
          .max(10),
      },
      (body) => ({
        RecallRetList: body.MsgSeqList.map(({ MsgSeq }) => {
          const message = groupOf(body.GroupId).messages[MsgSeq - 1];
          if (message) recall(message);
          return { MsgSeq, RetCode: message ? 0 : 10_030 };
        }),
      }),
    ],
    'group_open_http_svc/group_msg_get_simple': [
      { GroupId, ReqMsgNumber: z.int().min(1).max(20), ReqMsgSeq: z.int().min(1).optional() },
      (body) => {
        const asked = groupOf(body.GroupId)
          .messages.slice(0, body.ReqMsgSeq)
          .slice(-body.ReqMsgNumber)
          .reverse();
        let size = 0;
        const RspMsgList = asked.filter(
          (message) => (size += JSON.stringify(message).length) <= MAX_HISTORY_BYTES,
        );
        return { GroupId: body.GroupId, IsFinished: Number(RspMsgList.length === asked.length), RspMsgList };
      },
    ],
  };
}

export async function startTencent() {
  const accounts = new Map();
  const groups = new Map();
  const tencent = {
    accounts,
    groups,
    /** Every REST call that arrived, as `{ name, body }`. */
    calls: [],
    allowsDeletion: true,
    /** 'refuse', 'fail', 'hang' or 'lose-reply'. */
    trouble: undefined,
    /** Awaited before each call takes effect. */
    beforeCall: (_name, _body) => undefined,
    /** The product's address and clock, once it has started. */
    product: { url: undefined, now: () => new Date() },
  };

  function callWebhook(CallbackCommand, body, query = {}) {
    const RequestTime = query.RequestTime ?? Math.floor(tencent.product.now() / 1000);
    const Sign = hash('sha256', WEBHOOK_TOKEN + RequestTime);
    const search = { SdkAppid: APP_ID, CallbackCommand, contenttype: 'json', RequestTime, Sign, ...query };
    return fetch(`${tencent.product.url}/api/chat/tencent?${new URLSearchParams(search)}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ CallbackCommand, ...body }),
    });
  }

  /** A webhook that fails lets the action go ahead. */
  async function verdictOn(command, body) {
    const response = await callWebhook(command, body).catch(() => undefined);
    const code = response?.ok ? (await response.json()).ErrorCode : 0;
    return code === 1 ? 10_016 : code;
  }

  tencent.askToCreate = async (Operator_Account) => {
    const code = await verdictOn('Group.CallbackBeforeCreateGroup', { Operator_Account, Type: 'Public' });
    if (code !== 0) fail(code);
  };

  const api = restApi(tencent);
  async function answer(name, query, body) {
    if (tencent.trouble === 'refuse') fail(60_007);
    if (query.sdkappid !== String(APP_ID)) fail(60_006);
    if (query.identifier !== ADMIN) fail(60_010);
    if (query.contenttype !== 'json' || !z.uint32().safeParse(Number(query.random)).success) fail(60_002);
    checkSig(ADMIN, query.usersig);
    const [fields, run] = api[name] ?? fail(60_009);
    if (!z.strictObject(fields).safeParse(body).success) fail(10_004);
    await tencent.beforeCall(name, body);
    return { ActionStatus: 'OK', ErrorCode: 0, ErrorInfo: '', ...(await run(body)) };
  }

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const [name, body, { trouble }] = [pathname.replace('/v4/', ''), await json(request), tencent];
    tencent.calls.push({ name, body });
    if (trouble === 'hang') return;
    if (trouble === 'fail') return response.writeHead(502).end('Bad Gateway');
    const reply = await answer(name, Object.fromEntries(searchParams), body).catch((error) => ({
      ActionStatus: 'FAIL',
      ErrorCode: error instanceof TencentError ? error.code : 70_003,
      ErrorInfo: error.message,
    }));
    if (trouble === 'lose-reply') response.destroy();
    else response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** What the SDK can do with the reply of `GET /chat/sig`. Each action gives Tencent's code, 0 for success. */
  function logIn({ userId, userSig }) {
    const signedAt = checkSig(userId, userSig);
    if (signedAt <= accounts.get(userId)?.kickedAt) fail(70_001);
    accounts.set(userId, accounts.get(userId) ?? {});
    return {
      /** `skips` names the webhooks that are left out: 'before', 'after'. */
      async send(groupId, text, { clientId, skips = [], MsgBody = textBody(text) } = {}) {
        const group = groups.get(groupId);
        if (!group?.members.has(userId)) return group ? 10_007 : 10_010;
        const content = {
          From_Account: userId,
          MsgBody,
          CloudCustomData: clientId && JSON.stringify({ clientId }),
        };
        const event = { ...content, GroupId: groupId, Operator_Account: userId, Random: randomInt(2 ** 32) };
        const code = skips.includes('before') ? 0 : await verdictOn('Group.CallbackBeforeSendMsg', event);
        if (code !== 0) return code === 2 ? 0 : code;
        const [MsgSeq, MsgTime] = [group.messages.length + 1, Math.floor(tencent.product.now() / 1000)];
        group.messages.push({
          ...content,
          MsgSeq,
          MsgRandom: event.Random,
          MsgTimeStamp: MsgTime,
          IsPlaceMsg: 0,
        });
        if (!skips.includes('after'))
          await verdictOn('Group.CallbackAfterSendMsg', { ...event, MsgSeq, MsgTime });
        return 0;
      },
      rewrite: (groupId, seq, text) => void (groups.get(groupId).messages[seq - 1].MsgBody = textBody(text)),
      createGroup: () =>
        tencent.askToCreate(userId).then(
          () => 0,
          ({ code }) => code,
        ),
      sendDirect: async (To_Account, text) =>
        accounts.get(userId).isMuted
          ? 20_012
          : verdictOn('C2C.CallbackBeforeSendMsg', {
              From_Account: userId,
              To_Account,
              MsgBody: textBody(text),
            }),
    };
  }

  return Object.assign(tencent, {
    settings: {
      TENCENT_APP_ID: String(APP_ID),
      TENCENT_SECRET_KEY: SECRET_KEY,
      TENCENT_API_URL: `http://127.0.0.1:${server.address().port}`,
      TENCENT_WEBHOOK_TOKEN: WEBHOOK_TOKEN,
    },
    callWebhook,
    logIn,
    membersOf: (groupId) => [...(groups.get(groupId)?.members ?? [])].sort(),
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
