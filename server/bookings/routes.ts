import { Booking, BookingBody, CancelBody } from '../../src/types/api/bookings';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { book } from './book';
import { cancelBooking } from './cancel';
import { listUpcomingBookings, showBooking } from './view';

export function bookingRoutes(api: Api, services: Services) {
  const response = replyWith(Booking);

  api.get(
    '/me/bookings',
    {
      schema: {
        summary: 'The user’s confirmed bookings that have not ended',
        response: replyWith(listOf(Booking)),
      },
    },
    async ({ user }) => ({ items: await listUpcomingBookings(services, user) }),
  );

  api.post(
    '/bookings',
    { schema: { summary: 'Book a slot', body: BookingBody, response } },
    ({ user, body }) => book(services, user, body),
  );

  api.get(
    '/bookings/:id',
    { schema: { summary: 'One booking', params: IdParams, response } },
    ({ user, params }) => showBooking(services, user, params.id),
  );

  api.post(
    '/bookings/:id/cancel',
    { schema: { summary: 'Cancel a booking and its match', params: IdParams, body: CancelBody, response } },
    ({ user, params, body }) => cancelBooking(services, user, params.id, body?.reason),
  );
}
