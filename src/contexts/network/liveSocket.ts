import { create } from 'zustand';
import {
  CLOSED_UNAUTHENTICATED,
  HEARTBEAT_MS,
  MAX_WATCHES,
  type ClientMessage,
  type Hint,
  type ServerMessage,
  type Watch,
} from '../../types/protocol/live';
import { serverUrl } from './serverUrl';

const READY_WITHIN_MS = 10_000;
const SILENCE_MS = HEARTBEAT_MS + 10_000;
/** A socket that lasted this long was sound, so the next one is tried at once. */
const SOUND_AFTER_MS = 10_000;
const QUICK_TRIES = 30;

function pauseBefore(tries: number) {
  const pause = tries < QUICK_TRIES ? Math.min(250 * 2 ** tries, 1000) : 20_000;
  // Spread out, so that a restarted server is not met by every phone at once.
  return pause * (0.5 + Math.random());
}

const useWatches = create(() => ({ watches: [] as Watch[] }));

/** Asks for the hints of something that is held by its key. Returns how to stop. */
export function watch(key: Watch) {
  useWatches.setState(({ watches }) => ({ watches: [...watches, key] }));
  return () =>
    useWatches.setState(({ watches }) => ({
      watches: watches.filter((_, index) => index !== watches.indexOf(key)),
    }));
}

interface Listener {
  getToken(forceRefresh: boolean): Promise<string>;
  /** Every later change will be hinted. Earlier ones may have been missed. */
  onReady(): void;
  onHints(hints: Hint[]): void;
  /** A socket that was ready has ended. Another is on its way. */
  onLost(wasTokenRefused: boolean): void;
}

function readMessage(data: unknown): ServerMessage | undefined {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** One socket's life. `onEnd` is called once, unless the returned function closes it first. */
function connect(token: string, listener: Listener, onEnd: (code?: number) => void) {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/live`);
  const send = (message: ClientMessage) => socket.send(JSON.stringify(message));
  const sendWatches = () => send({ watch: useWatches.getState().watches.slice(-MAX_WATCHES) });
  let stopWatching: (() => void) | undefined;
  let deadline = setTimeout(end, READY_WITHIN_MS);

  function close() {
    clearTimeout(deadline);
    stopWatching?.();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function end(code?: number) {
    close();
    if (stopWatching) listener.onLost(code === CLOSED_UNAUTHENTICATED);
    onEnd(code);
  }

  socket.onopen = () => send({ token });
  socket.onclose = ({ code }) => end(code);
  socket.onmessage = ({ data }) => {
    clearTimeout(deadline);
    deadline = setTimeout(end, SILENCE_MS);
    const message = readMessage(data);
    if (message?.type === 'hints') listener.onHints(message.hints);
    if (message?.type !== 'ready') return;
    stopWatching ??= useWatches.subscribe(sendWatches);
    if (useWatches.getState().watches.length > 0) sendWatches();
    listener.onReady();
  };
  return close;
}

/** Holds a socket open, replacing each one that ends or falls silent. Returns how to stop. */
export function keepConnected(listener: Listener) {
  let isStopped = false;
  let tries = 0;
  let cancel: (() => void) | undefined;

  async function open(forceRefresh: boolean) {
    const startedAt = Date.now();
    function tryAgain(needsNewToken: boolean) {
      if (Date.now() - startedAt > SOUND_AFTER_MS) tries = 0;
      const timer = setTimeout(() => open(needsNewToken), pauseBefore(tries++));
      cancel = () => clearTimeout(timer);
    }
    const token = await listener.getToken(forceRefresh).catch(() => undefined);
    if (isStopped) return;
    if (token === undefined) tryAgain(forceRefresh);
    else cancel = connect(token, listener, (code) => tryAgain(code === CLOSED_UNAUTHENTICATED));
  }

  void open(false);
  return () => {
    isStopped = true;
    cancel?.();
  };
}
