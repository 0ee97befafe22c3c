import { Centre, NewCentreBody, NewPitchBody, Pitch, Prices, PricesBody } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { requireStaffOf } from '../auth/roles';
import { ADMIN, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { setBands } from './bands';
import { listCentres, readVenue } from './catalogue';
import { createCentre } from './centres';
import { createPitch } from './pitches';

export function centreRoutes(api: Api, services: Services) {
  api.get(
    '/centres',
    {
      schema: { summary: 'The centres that the user may see, by name', response: replyWith(listOf(Centre)) },
    },
    async (request) => ({ items: await listCentres(services, request) }),
  );

  api.post(
    '/centres',
    {
      config: ADMIN,
      schema: { summary: 'Create a centre', body: NewCentreBody, response: replyWith(Centre) },
    },
    ({ write, body }) => write((w) => createCentre(w, body)),
  );

  api.get(
    '/centres/:id',
    { schema: { summary: 'One centre, listed or not', params: IdParams, response: replyWith(Centre) } },
    async (request) => (await readVenue(services, request, request.params.id)).centre,
  );

  api.get(
    '/centres/:id/pitches',
    {
      config: STAFF,
      schema: {
        summary: 'All pitches, the inactive ones too',
        params: IdParams,
        response: replyWith(listOf(Pitch)),
      },
    },
    async (request) => {
      requireStaffOf(request.user, request.params.id);
      return { items: (await readVenue(services, request, request.params.id)).pitches };
    },
  );

  api.post(
    '/centres/:id/pitches',
    {
      config: STAFF,
      schema: { summary: 'Add a pitch', params: IdParams, body: NewPitchBody, response: replyWith(Pitch) },
    },
    ({ write, user, params, body }) => write((w) => createPitch(w, user, params.id, body)),
  );

  api.get(
    '/centres/:id/prices',
    { config: STAFF, schema: { summary: 'The price bands', params: IdParams, response: replyWith(Prices) } },
    async (request) => {
      requireStaffOf(request.user, request.params.id);
      return { bands: (await readVenue(services, request, request.params.id)).centre.priceBands };
    },
  );

  api.put(
    '/centres/:id/prices',
    {
      config: STAFF,
      schema: {
        summary: 'Replace the price bands',
        params: IdParams,
        body: PricesBody,
        response: replyWith(Prices),
      },
    },
    ({ write, user, params, body }) => write((w) => setBands(w, user, params.id, body.bands, body.shown)),
  );
}
