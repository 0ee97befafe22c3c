import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { AffectedBooking, Closure, ClosureBody, ClosureQuery, Closures } from '../../src/types/api/schedule';
import { listCallersToRing, previewClosure } from '../centre-changes/affected-bookings';
import { closeDays } from '../centre-changes/close-days';
import { NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import { listClosures, removeClosure } from '../schedule/closures';
import type { Services } from '../services';

export function closureRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/closures',
    {
      config: STAFF,
      schema: { summary: 'The closures that are not over', params: IdParams, response: replyWith(Closures) },
    },
    (request) => listClosures(services, request, request.params.id),
  );

  api.get(
    '/centres/:id/closures/affected',
    {
      config: STAFF,
      schema: {
        summary: 'The bookings that stand in the way of a closure',
        params: IdParams,
        querystring: ClosureQuery,
        response: replyWith(listOf(AffectedBooking)),
      },
    },
    async (request) => ({ items: await previewClosure(services, request, request.params.id, request.query) }),
  );

  api.get(
    '/centres/:id/closures/callers',
    {
      config: STAFF,
      schema: {
        summary: 'The coming bookings that closures cancelled, whose customers staff must tell themselves',
        params: IdParams,
        response: replyWith(listOf(AffectedBooking)),
      },
    },
    async (request) => ({ items: await listCallersToRing(services, request, request.params.id) }),
  );

  api.delete(
    '/closures/:id',
    { config: STAFF, schema: { summary: 'Reopen, from today on', params: IdParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeClosure(w, user, params.id)),
  );

  api.post(
    '/centres/:id/closures',
    {
      config: STAFF,
      schema: {
        summary: 'Close some opening days, and cancel their bookings if asked',
        params: IdParams,
        body: ClosureBody,
        response: replyWith(Closure),
      },
    },
    ({ write, user, params, body }) => write((w) => closeDays(w, user, params.id, body)),
  );
}
