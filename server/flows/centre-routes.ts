import { Centre, CentreChangesBody, HoursBody, Pitch, PitchChangesBody } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { AffectedBooking, Closure, ClosureBody, ClosureQuery } from '../../src/types/api/schedule';
import { replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { listCallersToRing, previewClosure } from './affected-bookings';
import { changePitch } from './change-pitch';
import { closeDays } from './close-days';
import { setHours, updateCentre } from './update-centre';

export function centreFlowRoutes(api: Api, services: Services) {
  api.patch(
    '/centres/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change a centre',
        params: IdParams,
        body: CentreChangesBody,
        response: replyWith(Centre),
      },
    },
    ({ write, user, params, body }) => write((w) => updateCentre(w, user, params.id, body)),
  );

  api.put(
    '/centres/:id/hours',
    {
      config: STAFF,
      schema: {
        summary: 'Set the hours of each weekday',
        params: IdParams,
        body: HoursBody,
        response: replyWith(Centre),
      },
    },
    ({ write, user, params, body }) => write((w) => setHours(w, user, params.id, body.days)),
  );

  api.patch(
    '/pitches/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change a pitch',
        params: IdParams,
        body: PitchChangesBody,
        response: replyWith(Pitch),
      },
    },
    ({ write, user, params, body }) => write((w) => changePitch(w, user, params.id, body)),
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
