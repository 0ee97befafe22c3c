import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import type { Me } from '../../src/types/api/users';
import {
  CLOSED_UNAUTHENTICATED,
  MAX_WATCHES,
  type ServerMessage,
  type Watch,
} from '../../src/types/protocol/live';
import type { CallerReader } from '../auth/callers';
import { Refusal, signInAgain } from '../refusal';
import type { Services } from '../services';
import { ADMINS, EVERYONE, toUser, type Audience } from './hints';
import type { Hub, Subscriber } from './hub';

export const CLOSED_TRY_LATER = 1013;
const CLOSED_BY_POLICY = 1008;

const TOKEN_WITHIN_MS = 8000;
const SOCKETS_PER_USER = 20;
const MAX_UNSENT_BYTES = 256 * 1024;

const READY = JSON.stringify({ type: 'ready' } satisfies ServerMessage);
// What is newly watched may have changed since the app read it. No id is named, or it would confirm a guess.
const CATCH_UP = JSON.stringify({
  type: 'hints',
  hints: [{ topic: 'match' }, { topic: 'player' }],
} satisfies ServerMessage);
const TokenMessage = z.object({ token: z.string() });
const WatchMessage = z.object({
  watch: z.array(z.templateLiteral([z.enum(['link:', 'player:']), z.string().max(64)])).max(MAX_WATCHES),
});

function audiencesOf({ id, role, staffCentreId }: Me): Audience[] {
  const own: Audience[] = [EVERYONE, toUser(id)];
  if (role === 'admin') return [...own, ADMINS];
  return staffCentreId ? [...own, `staff:${staffCentreId}`] : own;
}

function expiryOf(verifiedToken: string) {
  const claims = Buffer.from(verifiedToken.split('.')[1] ?? '', 'base64url').toString();
  return 1000 * (JSON.parse(claims) as { exp: number }).exp;
}

function parse<Message>(schema: z.ZodType<Message>, text: string) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One socket's life: its token, then the hints that its user may read, until either runs out. */
export function serveConnection(
  socket: WebSocket,
  { firebase }: Services,
  hub: Hub,
  readCaller: CallerReader,
) {
  let authId: string;
  let user: Me | undefined;
  let watches: Watch[] = [];
  let expiry = setTimeout(() => socket.close(CLOSED_UNAUTHENTICATED), TOKEN_WITHIN_MS);
  const isOpen = () => socket.readyState === socket.OPEN;

  // One at a time, so that an older reading of the account never replaces a newer one.
  let steps = Promise.resolve();
  function inTurn(step: () => Promise<void>) {
    steps = steps
      .then(() => (isOpen() ? step() : undefined))
      .catch((error: unknown) => {
        const isRefused = error instanceof Refusal && error.body.code !== 'unavailable';
        socket.close(isRefused ? CLOSED_UNAUTHENTICATED : CLOSED_TRY_LATER);
      });
  }

  const subscriber: Subscriber = {
    send: (message) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(message)),
    onAccountChanged: () => inTurn(readAccount),
  };
  const subscribe = () =>
    hub.subscribe(subscriber, user && isOpen() ? [...audiencesOf(user), ...watches] : []);

  async function readAccount() {
    const caller = await readCaller(authId);
    user = caller?.suspendedFor ? undefined : caller?.user;
    subscribe();
    if (!user) throw signInAgain();
  }

  async function signIn(text: string) {
    const token = parse(TokenMessage, text)?.token;
    if (!token) throw signInAgain();
    authId = await firebase.verifyIdToken(token);
    await readAccount();
    // Again, since a change between the first reading and subscribing would have gone unheard.
    await readAccount();
    if (!user || !isOpen()) return;
    if (hub.countOf(toUser(user.id)) > SOCKETS_PER_USER) return socket.close(CLOSED_TRY_LATER);
    clearTimeout(expiry);
    expiry = setTimeout(() => socket.close(CLOSED_UNAUTHENTICATED), expiryOf(token) - Date.now());
    socket.send(READY);
  }

  function watch(text: string) {
    const wanted = parse(WatchMessage, text)?.watch;
    if (!wanted) return socket.close(CLOSED_BY_POLICY);
    const isWider = wanted.some((each) => !watches.includes(each));
    watches = wanted;
    subscribe();
    if (isWider && user) subscriber.send(CATCH_UP);
  }

  socket.once('message', (first: Buffer) => {
    inTurn(() => signIn(first.toString()));
    socket.on('message', (next: Buffer) => watch(next.toString()));
  });
  socket.on('close', () => {
    clearTimeout(expiry);
    subscribe();
  });
}
