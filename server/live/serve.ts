import websocket, { type WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS } from '../../src/types/protocol/live';
import type { CallerReader } from '../auth/callers';
import { PUBLIC, type Api } from '../http/api';
import type { Services } from '../services';
import { CLOSED_TRY_LATER, serveConnection } from './connection';
import { CHANNEL } from './hints';
import { createHub, HEARTBEAT } from './hub';

const MAX_MESSAGE_BYTES = 8 * 1024;
const CLOSE_WITHIN_MS = 1000;

/** Shows each app that its socket lives, and drops the sockets that no longer answer. */
function startHeartbeat(sockets: Set<WebSocket>) {
  const unanswered = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of sockets) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket.once('pong', () => unanswered.delete(socket)));
      socket.ping();
      socket.send(HEARTBEAT);
    }
  }, HEARTBEAT_MS).unref();
}

export async function serveLive(api: Api, services: Services, readCaller: CallerReader) {
  // `closeTimeout` is an option of ws that its typings lack.
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_WITHIN_MS };
  await api.register(websocket, { options, errorHandler: (_error, socket) => socket.terminate() });
  const sockets = api.websocketServer.clients;
  const hub = createHub();

  // A socket promises that no change is missed. Without one, the app polls.
  let isListening = false;
  const stopListening = await services.database.listen(CHANNEL, {
    onMessage: hub.onPayload,
    onListening(now) {
      isListening = now;
      if (!now) for (const socket of sockets) socket.close(CLOSED_TRY_LATER);
    },
  });
  const heartbeat = startHeartbeat(sockets);
  api.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });

  api.get('/live', { config: PUBLIC, schema: { hide: true }, websocket: true }, (socket) =>
    isListening ? serveConnection(socket, services, hub, readCaller) : socket.close(CLOSED_TRY_LATER),
  );
}
