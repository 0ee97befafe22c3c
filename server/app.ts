import compress from '@fastify/compress';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { guardRoutes } from './auth/access';
import { callerReader } from './auth/callers';
import { ANSWER_WITHIN_MS } from './db/deadline';
import type { Api } from './http/api';
import { refuseOldApps } from './http/app-version';
import { endAtBrokenEscape } from './http/broken-escapes';
import { closeConnectionsInTime } from './http/closing';
import { errorHandler, MAX_BODY_KB, refuseUnknownAddress } from './http/errors';
import { loggerOptions, logRequests } from './http/logging';
import { dropForwardedPorts } from './http/proxies';
import { applySchemas } from './http/schemas';
import { answerWithin } from './http/timeout';
import { serveSite } from './http/web';
import { serveLive } from './live/serve';
import { Refusal } from './refusal';
import { ROUTES } from './routes';
import { serveLinkPages } from './routes/link-previews';
import type { Services } from './services';
import { serveWrites } from './writes/requests';

// Those that govern pages are on the web build.
const API_HEADERS = {
  'cache-control': 'no-store',
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'SAMEORIGIN',
};

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

async function serveApi(api: Api, services: Services) {
  // Replies are small and repetitive: one quick call beats a stream for each, in time and in memory.
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 2 },
  });
  await applySchemas(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  answerWithin(api, ANSWER_WITHIN_MS);
  refuseOldApps(api, services.settings.minAppVersion);
  const readCaller = callerReader(services);
  // Before the guard, since the plugin's own hook has to see a request that is then refused.
  await serveLive(api, services, readCaller);
  guardRoutes(api, services, readCaller);
  serveWrites(api, services);
  for (const addRoutes of ROUTES) addRoutes(api, services);
  // Or the web build would answer these.
  api.get('/*', { config: { access: 'public' }, schema: { hide: true } }, refuseUnknownAddress);
}

/** A page whose own name resolves to this machine must not reach a server that trusts unsigned tokens. */
function answerLoopbackOnly(app: FastifyInstance) {
  app.addHook('onRequest', async ({ headers }) => {
    if (!LOOPBACK_HOST.test(headers.host ?? ''))
      throw new Refusal('forbidden', 'Local mode answers only on localhost.');
  });
}

export async function buildApp(
  services: Services,
  options: { webRoot?: string; logStream?: { write(line: string): void } } = {},
) {
  const { settings, database } = services;
  const handleError = errorHandler(database);
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, options.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    rewriteUrl: endAtBrokenEscape,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(refuseUnknownAddress);
  logRequests(app);
  closeConnectionsInTime(app);
  dropForwardedPorts(app);
  if (settings.isLocal) answerLoopbackOnly(app);

  await app.register((api) => serveApi(api, services), { prefix: '/api' });
  await app.register(async (site) => {
    await serveSite(site, services, options.webRoot);
    if (options.webRoot) serveLinkPages(site, services, options.webRoot);
  });
  return app;
}
