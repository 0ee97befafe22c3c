import { Booking, BookingBody, CancelBody } from '../../src/types/api/bookings';
import { Centre, CentreChangesBody } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { Reservation, ReservationDay } from '../../src/types/api/desk';
import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Block, BlockBody } from '../../src/types/api/schedule';
import { Me, ProfileBody } from '../../src/types/api/users';
import { EVEN_SUSPENDED, NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { blockTime } from './block-time';
import { bookWithMatch } from './book-with-match';
import { cancelBooking } from './cancel-booking';
import { deleteAccount } from './delete-account';
import { readClashes, readReservations } from './desk';
import { updateProfile } from './profile';
import { updateCentre } from './update-centre';

export function playerFlowRoutes(api: Api) {
  api.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileBody, response: replyWith(Me) } },
    ({ write, user, body }) => write((w) => updateProfile(w, user, body)),
  );

  api.delete(
    '/me',
    { config: EVEN_SUSPENDED, schema: { summary: 'Delete the account and its data', response: NO_REPLY } },
    ({ write, user }) => write((w) => deleteAccount(w, user)),
  );

  api.post(
    '/bookings',
    { schema: { summary: 'Book a slot', body: BookingBody, response: replyWith(Booking) } },
    ({ write, user, body }) => write((w) => bookWithMatch(w, user, body)),
  );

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
}

export function deskRoutes(api: Api, services: Services) {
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
