// The app's one login to Tencent Chat. It begins with the first thread that needs it, and ends at sign-out.
import NetInfo from '@react-native-community/netinfo';
import type { ChatSDK, Message } from '@tencentcloud/chat';
import { create } from 'zustand';
import type { ChatSig } from '../../types/api/chat';
import { noConnection } from '../../types/app/failure';
import { useSession } from '../session/session';

/** `replaced`: the account logged in elsewhere. Logging in again unasked would throw that device out in turn. */
export type TencentState = 'loggedOut' | 'connecting' | 'ready' | 'disconnected' | 'replaced' | 'failed';

export const useTencentState = create<TencentState>(() => 'loggedOut');

const ERRORS_ONLY = 3;

const loadSdk = async () => (await import('@tencentcloud/chat')).default;
type Sdk = Awaited<ReturnType<typeof loadSdk>>;
type GetSig = () => Promise<ChatSig>;

let current: { sdk: Sdk; chat: ChatSDK } | undefined;
/** The SDK hands out the same instance until it has been destroyed. */
let lastDestroyed: Promise<unknown> = Promise.resolve();
const arrivalListeners = new Set<(groupIds: string[]) => void>();

function createChat(sdk: Sdk, SDKAppID: number, getSig: GetSig) {
  const { EVENT, TYPES } = sdk;
  const chat = sdk.create({ SDKAppID });
  chat.setLogLevel(ERRORS_ONLY);
  chat.registerPlugin({ 'chat-network-monitor': NetInfo });

  const on = <Data>(event: string, handle: (data: Data) => void) =>
    chat.on(event, ({ data }: { data: Data }) => current?.chat === chat && handle(data));
  const logInAgain = () => void logInToTencent(getSig);

  on(EVENT.SDK_READY, () => useTencentState.setState('ready'));
  on(EVENT.SDK_NOT_READY, () => useTencentState.setState((state) => (state === 'ready' ? 'failed' : state)));
  on<{ type: string }>(EVENT.KICKED_OUT, ({ type }) => {
    const isReplaced = type === TYPES.KICKED_OUT_MULT_ACCOUNT || type === TYPES.KICKED_OUT_MULT_DEVICE;
    useTencentState.setState(isReplaced ? 'replaced' : 'failed');
    if (type === TYPES.KICKED_OUT_USERSIG_EXPIRED) logInAgain();
  });
  on<{ state: string }>(EVENT.NET_STATE_CHANGE, ({ state: network }) => {
    const state = useTencentState.getState();
    if (network !== TYPES.NET_STATE_CONNECTED) {
      if (state === 'ready') useTencentState.setState('disconnected');
    } else if (state === 'disconnected' || state === 'failed') {
      if (chat.isReady()) useTencentState.setState('ready');
      else logInAgain();
    }
  });
  on<Message[]>(EVENT.MESSAGE_RECEIVED, (messages) => {
    const groupIds = messages.filter((it) => it.conversationType === TYPES.CONV_GROUP).map(({ to }) => to);
    for (const listener of arrivalListeners) listener(groupIds);
  });
  return { sdk, chat };
}

export async function logInToTencent(getSig: GetSig) {
  if (useTencentState.getState() === 'connecting') return;
  useTencentState.setState('connecting');
  const { authId } = useSession.getState();
  const isSameAccount = () => useSession.getState().authId === authId;
  try {
    const [sdk, { sdkAppId, userId, userSig }] = await Promise.all([loadSdk(), getSig(), lastDestroyed]);
    if (!isSameAccount()) return;
    const { chat } = (current ??= createChat(sdk, sdkAppId, getSig));
    await chat.login({ userID: userId, userSig });
    // A repeated login brings no SDK_READY.
    if (isSameAccount() && chat.isReady()) useTencentState.setState('ready');
  } catch {
    if (isSameAccount()) useTencentState.setState('failed');
  }
}

useSession.subscribe((session, before) => {
  if (session.authId === before.authId) return;
  // This logs out and closes the socket. It rejects, having done so, if the user had been kicked out.
  if (current) lastDestroyed = current.chat.destroy().catch(() => undefined);
  current = undefined;
  useTencentState.setState('loggedOut');
});

/** Returns how to stop. */
export function watchGroup(groupId: string, onMessage: () => void) {
  const listener = (groupIds: string[]) => groupIds.includes(groupId) && onMessage();
  arrivalListeners.add(listener);
  return () => void arrivalListeners.delete(listener);
}

export async function sendToGroup(groupId: string, { text, clientId }: { text: string; clientId: string }) {
  if (!current) throw noConnection();
  const { sdk, chat } = current;
  await chat.sendMessage(
    chat.createTextMessage({
      to: groupId,
      conversationType: sdk.TYPES.CONV_GROUP,
      payload: { text },
      cloudCustomData: JSON.stringify({ clientId }),
    }),
  );
}
