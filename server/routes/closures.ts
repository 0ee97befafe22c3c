import { listOf } from '../../src/types/api/common';
import { AffectedBooking, Closure, ClosureBody, ClosureQuery, Closures } from '../../src/types/api/schedule';
import { listCallersToRing, previewClosure } from '../centre-changes/affected-bookings';
import { closeDays } from '../centre-changes/close-days';
import { readAsStaff } from '../centres/staff-read';
import { forStaff, NO_REPLY, replyWith, type Api } from '../http/api';
import { listClosures, removeClosure } from '../schedule/closures';
import type { Services } from '../services';

export function closureRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/closures',
    forStaff('The closures that are not over', { response: replyWith(Closures) }),
    async (request) => listClosures(await readAsStaff(services, request)),
  );

  api.get(
    '/centres/:id/closures/affected',
    forStaff('The bookings that stand in the way of a closure', {
      querystring: ClosureQuery,
      response: replyWith(listOf(AffectedBooking)),
    }),
    async (request) => ({ items: await previewClosure(await readAsStaff(services, request), request.query) }),
  );

  api.get(
    '/centres/:id/closures/callers',
    forStaff('The coming bookings that closures cancelled, whose customers staff must tell themselves', {
      response: replyWith(listOf(AffectedBooking)),
    }),
    async (request) => ({ items: await listCallersToRing(await readAsStaff(services, request)) }),
  );

  api.delete(
    '/closures/:id',
    forStaff('Reopen, from today on', { response: NO_REPLY }),
    ({ write, user, params }) => write((w) => removeClosure(w, user, params.id)),
  );

  api.post(
    '/centres/:id/closures',
    forStaff('Close some opening days, and cancel their bookings if asked', {
      body: ClosureBody,
      response: replyWith(Closure),
    }),
    ({ write, user, params, body }) => write((w) => closeDays(w, user, params.id, body)),
  );
}
