import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { mapTilesOf } from '../providers/here';
import { TENCENT_HOSTS } from '../providers/tencent';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { refuseUnknownAddress } from './errors';

const FIREBASE_HOSTS = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];

/** The picture that a chat app shows with a match's link. */
export const LINK_PICTURE = '/link.png';

/** What lets iOS and Android open share links in the app. Empty until the settings name the app. */
function appLinkRoutes(site: FastifyInstance, { appleTeamId, appId, androidFingerprints }: Settings) {
  site.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: appleTeamId
        ? [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/m/*' }, { '/': '/u/*' }] }]
        : [],
    },
  }));

  const target = {
    namespace: 'android_app',
    package_name: appId,
    sha256_cert_fingerprints: androidFingerprints,
  };
  site.get('/.well-known/assetlinks.json', async () =>
    androidFingerprints.length > 0
      ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
      : [],
  );
}

/** Everything outside `/api`: the app's web build in `webRoot`, and the link files. */
export async function serveSite(
  site: FastifyInstance,
  { settings, firebase, now }: Services,
  webRoot?: string,
) {
  const emulatorUrl = firebase.signInConfig?.emulatorUrl;
  const tiles = mapTilesOf(settings.map, now());
  await site.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not count the site's own WebSocket as 'self'.
        connectSrc: [
          "'self'",
          // A photo that was just picked.
          'blob:',
          'data:',
          settings.publicUrl.replace(/^http/, 'ws'),
          ...(emulatorUrl ? [emulatorUrl] : FIREBASE_HOSTS),
          ...(settings.tencent ? TENCENT_HOSTS : []),
        ],
        // Tencent's SDK keeps its connection in a worker that it builds itself.
        workerSrc: settings.tencent ? ["'self'", 'blob:'] : null,
        imgSrc: [
          "'self'",
          'data:',
          'blob:',
          ...(tiles ? [new URL(tiles.light).origin, new URL(tiles.dark).origin] : []),
        ],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: settings.publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // A Firebase key that is restricted to this site needs the origin. The path may hold a share code.
    referrerPolicy: { policy: 'strict-origin' },
  });
  appLinkRoutes(site, settings);
  if (!webRoot) return;

  await site.register(fastifyStatic, { root: webRoot, serve: false, preCompressed: true });
  // Node never closes the replies that queue behind another on a dropped connection, so a file
  // is opened only once its reply has the socket.
  site.addHook('onRequest', (_request, { raw }, done) => {
    if (raw.socket) done();
    else raw.once('socket', () => setImmediate(done));
  });
  site.get('/*', (request, reply) => {
    const [path = ''] = request.url.split('?');
    // These folders' file names hold a hash of their content.
    if (/^\/(_expo|assets)\//.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path.startsWith('/.well-known/')) refuseUnknownAddress();
    if (path === LINK_PICTURE)
      return reply.header('cross-origin-resource-policy', 'cross-origin').sendFile(path, { maxAge: '1d' });
    return reply.sendFile(path === '/favicon.ico' ? path : 'index.html', { maxAge: 0 });
  });
}
