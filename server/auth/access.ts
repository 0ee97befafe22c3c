import type { FastifyInstance } from 'fastify';
import { Refusal, signInAgain } from '../refusal';
import type { Services } from '../services';
import type { CallerReader } from './callers';
import { staffOnly, suspended, type Caller } from './roles';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, a route is for anyone who is signed in. */
    access?: 'public' | 'even-suspended' | 'staff' | 'admin';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: Caller['user'];
    catalogueRevision: Caller['catalogueRevision'];
  }
}

export function guardRoutes(api: FastifyInstance, services: Services, readCaller: CallerReader) {
  api.decorateRequest('user');
  api.decorateRequest('catalogueRevision', '');
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const [scheme, idToken] = request.headers.authorization?.split(' ') ?? [];
    if (scheme?.toLowerCase() !== 'bearer' || !idToken) throw signInAgain();
    const caller = await readCaller(await services.firebase.verifyIdToken(idToken));
    if (!caller) throw signInAgain();
    const { user, catalogueRevision } = caller;

    if (caller.suspendedFor && access !== 'even-suspended') throw suspended(caller.suspendedFor);
    if (access === 'admin' && user.role !== 'admin')
      throw new Refusal('forbidden', 'Only an admin can do that.');
    if (access === 'staff' && user.role === 'player') throw staffOnly();
    request.user = user;
    request.catalogueRevision = catalogueRevision;
  });
}
