// Stands in for @tencentcloud/chat, which connects as soon as it is created. `npm run typecheck` holds it
// to that package's typings. Logins and messages go to the server's Tencent stand-in, through `cloud`.
import type Real from '@tencentcloud/chat';
import type { ChatSDK, Message } from '@tencentcloud/chat';

type ValuesOf<Enum> = { [Name in keyof Enum]?: Enum[Name] extends string ? `${Enum[Name]}` : never };

const EVENT = {
  SDK_READY: 'sdkStateReady',
  SDK_NOT_READY: 'sdkStateNotReady',
  MESSAGE_RECEIVED: 'onMessageReceived',
  KICKED_OUT: 'kickedOut',
  NET_STATE_CHANGE: 'netStateChange',
} as const satisfies ValuesOf<typeof Real.EVENT>;

const TYPES = {
  CONV_GROUP: 'GROUP',
  KICKED_OUT_MULT_ACCOUNT: 'multipleAccount',
  KICKED_OUT_MULT_DEVICE: 'multipleDevice',
  KICKED_OUT_USERSIG_EXPIRED: 'userSigExpired',
  NET_STATE_CONNECTED: 'connected',
  NET_STATE_DISCONNECTED: 'disconnected',
} as const satisfies ValuesOf<typeof Real.TYPES>;

type Login = Parameters<ChatSDK['login']>[0] & { SDKAppID: number };

/** Each answers with Tencent's error code, where 0 is success. */
interface Cloud {
  logIn(login: Login): Promise<number>;
  send(message: { from: string; to: string; text: string; cloudCustomData?: string }): Promise<number>;
}

/** Outlives the modules of an app that is started anew. */
const shared = globalThis as { testTencent?: { cloud?: Cloud; instances: ChatDouble[] } };
export const tencent = (shared.testTencent ??= { instances: [] });

const NOT_LOGGED_IN = 2024;
const refusal = (code: number) => Object.assign(new Error(`Tencent error ${code}`), { code });

async function ask(call: (cloud: Cloud) => Promise<number>) {
  if (!tencent.cloud) throw new Error('This test has no Tencent stand-in');
  const code = await call(tencent.cloud);
  if (code !== 0) throw refusal(code);
}

type Used = 'login' | 'isReady' | 'destroy' | 'on' | 'registerPlugin' | 'setLogLevel';

class ChatDouble implements Pick<ChatSDK, Used | 'createTextMessage' | 'sendMessage'> {
  userID = '';
  logins = 0;
  isDestroyed = false;
  private hasReadied = false;
  private readonly handlers: [string, Parameters<ChatSDK['on']>[1]][] = [];

  constructor(private readonly SDKAppID: number) {}

  registerPlugin: ChatSDK['registerPlugin'] = () => undefined;
  setLogLevel: ChatSDK['setLogLevel'] = () => undefined;
  isReady: ChatSDK['isReady'] = () => this.hasReadied;
  on: ChatSDK['on'] = (name, handler) => void this.handlers.push([name, handler]);

  login: ChatSDK['login'] = async (options) => {
    if (this.userID) return { code: 0, data: { repeatLogin: true } };
    await ask((cloud) => cloud.logIn({ ...options, SDKAppID: this.SDKAppID }));
    this.userID = options.userID;
    this.logins++;
    // The real one is ready some time after its login has resolved.
    setTimeout(() => {
      this.hasReadied = true;
      this.emit(EVENT.SDK_READY);
    }, 50);
    return { code: 0, data: {} };
  };

  destroy: ChatSDK['destroy'] = async () => {
    this.isDestroyed = true;
    if (!this.userID) throw refusal(NOT_LOGGED_IN);
    this.endLogin();
  };

  createTextMessage: ChatSDK['createTextMessage'] = (options) =>
    ({ ...options, from: this.userID }) as Message;

  sendMessage: ChatSDK['sendMessage'] = async (message) => {
    const { from, to, conversationType, payload, cloudCustomData } = message;
    if (!this.hasReadied) throw refusal(NOT_LOGGED_IN);
    if (conversationType !== TYPES.CONV_GROUP) throw new Error('The app may write only to groups');
    await ask((cloud) => cloud.send({ from, to, text: payload.text, cloudCustomData }));
    return { code: 0, data: { message } };
  };

  // What Tencent and the network do to a client.

  receive(to: string) {
    const message = { to, conversationID: `GROUP${to}`, conversationType: TYPES.CONV_GROUP };
    this.emit(EVENT.MESSAGE_RECEIVED, [message satisfies Partial<Record<keyof Message, string>>]);
  }

  kickOut(type: `${Real.TYPES}`) {
    this.emit(EVENT.KICKED_OUT, { type });
    this.endLogin();
  }

  setConnected(isConnected: boolean) {
    const state = isConnected ? TYPES.NET_STATE_CONNECTED : TYPES.NET_STATE_DISCONNECTED;
    this.emit(EVENT.NET_STATE_CHANGE, { state });
  }

  private endLogin() {
    [this.userID, this.hasReadied] = ['', false];
    this.emit(EVENT.SDK_NOT_READY);
  }

  private emit(name: string, data?: unknown) {
    for (const [event, handler] of this.handlers) if (event === name) handler({ name, data });
  }
}

function create({ SDKAppID }: Parameters<typeof Real.create>[0]) {
  const chat = new ChatDouble(SDKAppID);
  tencent.instances.push(chat);
  return chat;
}

export default { create, EVENT, TYPES };
