import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const TO_FINISH_SENDING_MS = 2000;
const TO_FINISH_ANSWERING_MS = 10_000;

function patienceFor(response: ServerResponse | undefined) {
  if (!response || response.writableFinished) return 0;
  return response.req.complete ? TO_FINISH_ANSWERING_MS : TO_FINISH_SENDING_MS;
}

/** Closing waits for open requests, but not for a client that is silent or does not read. */
export function closeConnectionsInTime(app: FastifyInstance) {
  const lastResponses = new Map<Socket, ServerResponse | undefined>();
  app.server.on('connection', (socket: Socket) => {
    lastResponses.set(socket, undefined);
    socket.once('close', () => lastResponses.delete(socket));
  });
  app.server.on('request', ({ socket }: IncomingMessage, response: ServerResponse) => {
    if (!socket.destroyed) lastResponses.set(socket, response);
  });

  app.addHook('preClose', async () => {
    const since = performance.now();
    const timer = setInterval(() => {
      for (const [socket, response] of lastResponses)
        if (performance.now() - since >= patienceFor(response)) socket.destroy();
    }, 100).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}
