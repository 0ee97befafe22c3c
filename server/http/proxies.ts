import type { FastifyInstance } from 'fastify';

const WITH_PORT = /((?:\d{1,3}\.){3}\d{1,3}):\d+|\[([\w:.]*)\](?::\d+)?/g;

/** Some proxies forward `198.51.100.7:50007` or `[2001:db8::7]:50007`, which Fastify takes for no address. */
export function dropForwardedPorts(app: FastifyInstance) {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const forwarded = headers['x-forwarded-for'];
    if (typeof forwarded === 'string') headers['x-forwarded-for'] = forwarded.replace(WITH_PORT, '$1$2');
    done();
  });
}
