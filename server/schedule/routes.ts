import { CentreOffer, OffersQuery } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Closures, Schedule } from '../../src/types/api/schedule';
import { NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { removeBlock } from './blocks';
import { listClosures, removeClosure } from './closures';
import { readOffers } from './offers';
import { readSchedule } from './schedule';

export function scheduleRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/schedule',
    {
      schema: {
        summary: 'The slots of an opening day',
        params: IdParams,
        querystring: DateQuery,
        response: replyWith(Schedule),
      },
    },
    (request) => readSchedule(services, request, request.params.id, request.query.date),
  );

  api.get(
    '/centre-offers',
    {
      schema: {
        summary: 'The lowest price and the next free slot of those of these centres that are listed',
        querystring: OffersQuery,
        response: replyWith(listOf(CentreOffer)),
      },
    },
    async (request) => ({ items: await readOffers(services, request, request.query.ids) }),
  );

  api.get(
    '/centres/:id/closures',
    {
      config: STAFF,
      schema: { summary: 'The closures that are not over', params: IdParams, response: replyWith(Closures) },
    },
    (request) => listClosures(services, request, request.params.id),
  );

  api.delete(
    '/closures/:id',
    { config: STAFF, schema: { summary: 'Reopen, from today on', params: IdParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeClosure(w, user, params.id)),
  );

  api.delete(
    '/blocks/:id',
    { config: STAFF, schema: { summary: 'Remove a block', params: IdParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeBlock(w, user, params.id)),
  );
}
