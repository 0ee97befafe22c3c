import { Booking, CancelBody } from '../../src/types/api/bookings';
import { listOf } from '../../src/types/api/common';
import { Reservation, ReservationDay } from '../../src/types/api/desk';
import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Block, BlockBody } from '../../src/types/api/schedule';
import { replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { blockTime } from './block-time';
import { cancelBooking } from './cancel-booking';
import { readClashes, readReservations } from './desk';

export function deskRoutes(api: Api, services: Services) {
  api.post(
    '/bookings/:id/cancel',
    {
      schema: {
        summary: 'Cancel a booking and its match',
        params: IdParams,
        body: CancelBody,
        response: replyWith(Booking),
      },
    },
    ({ write, user, params, body }) => write((w) => cancelBooking(w, user, params.id, body?.reason)),
  );

  api.get(
    '/centres/:id/reservations',
    {
      config: STAFF,
      schema: {
        summary: 'The bookings and blocks of an opening day',
        params: IdParams,
        querystring: DateQuery,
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
    ({ write, user, params, body }) => write((w) => blockTime(w, user, params.id, body)),
  );
}
