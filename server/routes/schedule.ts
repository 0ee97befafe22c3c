import { CentreOffer, OffersQuery } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Schedule } from '../../src/types/api/schedule';
import { forUsers, replyWith, type Api } from '../http/api';
import { readOffers } from '../schedule/offers';
import { readSchedule } from '../schedule/schedule';
import type { Services } from '../services';

export function scheduleRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/schedule',
    forUsers('The slots of an opening day', {
      params: IdParams,
      querystring: DateQuery,
      response: replyWith(Schedule),
    }),
    (request) => readSchedule(services, request, request.params.id, request.query.date),
  );

  api.get(
    '/centre-offers',
    forUsers('The lowest price and the next free slot of those of these centres that are listed', {
      querystring: OffersQuery,
      response: replyWith(listOf(CentreOffer)),
    }),
    async (request) => ({ items: await readOffers(services, request, request.query.ids) }),
  );
}
