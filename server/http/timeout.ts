import type { FastifyInstance } from 'fastify';
import { unavailable } from '../refusal';

/** Fastify's own `handlerTimeout` stops counting once a request's body has been read. */
export function answerWithin(api: FastifyInstance, limitMs: number) {
  api.addHook('onRequest', (_request, reply, done) => {
    const timer = setTimeout(() => {
      if (!reply.sent && !reply.raw.headersSent)
        void reply.send(unavailable('That took too long. Try again.'));
    }, limitMs).unref();
    reply.raw.on('close', () => clearTimeout(timer));
    done();
  });
}
