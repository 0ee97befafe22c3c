import { Booking, BookingBody, CancelBody } from '../../src/types/api/bookings';
import { listOf } from '../../src/types/api/common';
import { ChangedReservation, MoveBody, Reservation, ReservationChangesBody } from '../../src/types/api/desk';
import { IdParams } from '../../src/types/api/inputs';
import { MovedReservation, MovePreview, MovePreviewQuery } from '../../src/types/api/move';
import { FollowingBookings } from '../../src/types/api/till';
import { readBookingAs } from '../bookings/access';
import { listUpcomingBookings, toBooking } from '../bookings/view';
import { cancelBooking, cancelFollowing } from '../cancellations/cancel-booking';
import { changeBooking } from '../desk/change';
import { previewFollowing } from '../desk/following';
import { moveBooking } from '../desk/move';
import { previewMove } from '../desk/move-plan';
import { readReservation } from '../desk/reservations';
import { forStaff, forUsers, replyWith, type Api } from '../http/api';
import { bookWithMatch } from '../matches/book-with-match';
import type { Services } from '../services';

export function bookingRoutes(api: Api, services: Services) {
  api.get(
    '/me/bookings',
    forUsers('The user’s confirmed bookings that have not ended', { response: replyWith(listOf(Booking)) }),
    async ({ user }) => ({ items: await listUpcomingBookings(services, user) }),
  );

  api.get(
    '/bookings/:id',
    forUsers('One booking', { params: IdParams, response: replyWith(Booking) }),
    async ({ user, params }) =>
      toBooking(await readBookingAs(services.database.db, user, params.id), services.now()),
  );

  api.get(
    '/bookings/:id/reservation',
    forStaff('One booking, as staff see it', { response: replyWith(Reservation) }),
    ({ user, params }) => readReservation(services.database.db, services.now(), user, params.id),
  );

  api.get(
    '/bookings/:id/following',
    forStaff(
      'What cancelling, moving or changing this and the following bookings of its series would reach',
      { response: replyWith(FollowingBookings) },
    ),
    ({ user, params }) => previewFollowing(services, user, params.id),
  );

  api.get(
    '/bookings/:id/move-preview',
    forStaff('The pitches, prices and clashes of moving this and the following bookings, before it is done', {
      querystring: MovePreviewQuery,
      response: replyWith(MovePreview),
    }),
    (request) => previewMove(services, request, request.params.id, request.query),
  );

  api.patch(
    '/bookings/:id',
    forStaff('Change a booking’s customer, price or note', {
      body: ReservationChangesBody,
      response: replyWith(ChangedReservation),
    }),
    ({ write, user, params, body }) => write((w) => changeBooking(w, user, params.id, body)),
  );

  api.post(
    '/bookings/:id/move',
    forStaff('Move a booking and its match, or the rest of its series too', {
      body: MoveBody,
      response: replyWith(MovedReservation),
    }),
    ({ write, user, params, body }) => write((w) => moveBooking(w, user, params.id, body)),
  );

  api.post(
    '/bookings/:id/cancel',
    forUsers('Cancel a booking and its match', {
      params: IdParams,
      body: CancelBody,
      response: replyWith(Booking),
    }),
    ({ write, user, params, body }) =>
      write((w) => (body?.following ? cancelFollowing : cancelBooking)(w, user, params.id, body ?? {})),
  );

  api.post(
    '/bookings',
    forUsers('Book a slot', { body: BookingBody, response: replyWith(Booking) }),
    ({ write, user, body }) => write((w) => bookWithMatch(w, user, body)),
  );
}
