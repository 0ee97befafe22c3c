import { listOf } from '../../src/types/api/common';
import { Reservation, ReservationDay } from '../../src/types/api/desk';
import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Block, BlockBody, Schedule } from '../../src/types/api/schedule';
import { NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { createBlock, removeBlock } from './blocks';
import { readClashes, readReservations } from './reservations';
import { readSchedule } from './schedule';

export function scheduleRoutes(api: Api, services: Services) {
  const dayOfCentre = { params: IdParams, querystring: DateQuery };

  api.get(
    '/centres/:id/schedule',
    { schema: { summary: 'The slots of an opening day', ...dayOfCentre, response: replyWith(Schedule) } },
    (request) => readSchedule(services, request, request.params.id, request.query.date),
  );

  api.get(
    '/centres/:id/reservations',
    {
      config: STAFF,
      schema: {
        summary: 'The bookings and blocks of an opening day',
        ...dayOfCentre,
        response: replyWith(ReservationDay),
      },
    },
    (request) => readReservations(services, request, request.params.id, request.query.date),
  );

  api.get(
    '/centres/:id/clashes',
    {
      config: STAFF,
      schema: {
        summary: 'Bookings outside the hours or on an inactive pitch',
        params: IdParams,
        response: replyWith(listOf(Reservation)),
      },
    },
    async (request) => ({ items: await readClashes(services, request, request.params.id) }),
  );

  api.post(
    '/pitches/:id/blocks',
    {
      config: STAFF,
      schema: {
        summary: 'Block time on a pitch',
        params: IdParams,
        body: BlockBody,
        response: replyWith(Block.pick({ id: true })),
      },
    },
    ({ user, params, body }) => createBlock(services, user, params.id, body),
  );

  api.delete(
    '/blocks/:id',
    { config: STAFF, schema: { summary: 'Remove a block', params: IdParams, response: NO_REPLY } },
    async ({ user, params }, reply) => {
      await removeBlock(services, user, params.id);
      return reply.code(204).send();
    },
  );
}
