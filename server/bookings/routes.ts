import { Booking } from '../../src/types/api/bookings';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { readBookingAs } from './access';
import { listUpcomingBookings, toBooking } from './view';

export function bookingRoutes(api: Api, services: Services) {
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

  api.get(
    '/bookings/:id',
    { schema: { summary: 'One booking', params: IdParams, response: replyWith(Booking) } },
    async ({ user, params }) =>
      toBooking(await readBookingAs(services.database.db, user, params.id), services.now()),
  );
}
