import type { FastifyInstance } from 'fastify';
import type { Me } from '../../src/types/replies';
import { Refusal, signInAgain } from '../refusal';
import type { Services } from '../services';
import { accountReader } from '../users/accounts';
import { staffOnly } from './roles';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, a route is for anyone who is signed in. */
    access?: 'public' | 'staff' | 'admin';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: Me;
  }
}

export function guardRoutes(api: FastifyInstance, services: Services) {
  const readAccount = accountReader(services);
  api.decorateRequest('user');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const [scheme, idToken] = request.headers.authorization?.split(' ') ?? [];
    if (scheme?.toLowerCase() !== 'bearer' || !idToken) throw signInAgain();
    const user = await readAccount(await services.firebase.verifyIdToken(idToken));
    if (!user) throw signInAgain();

    if (access === 'admin' && user.role !== 'admin')
      throw new Refusal('forbidden', 'Only an admin can do that.');
    if (access === 'staff' && user.role === 'player') throw staffOnly();
    request.user = user;
  });
}
