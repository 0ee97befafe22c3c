import { listOf, pageOf } from '../../src/types/api/common';
import { Suggestion } from '../../src/types/api/customers';
import {
  ChangedReservation,
  CustomerQuery,
  EndingSeries,
  ExtendBody,
  FeedItem,
  FeedQuery,
  FoundReservations,
  MoveBody,
  Quote,
  QuoteQuery,
  Reservation,
  ReservationBody,
  ReservationChangesBody,
  ReservationDay,
  SearchQuery,
} from '../../src/types/api/desk';
import { DateQuery } from '../../src/types/api/inputs';
import { MovedReservation, MovePreview, MovePreviewQuery } from '../../src/types/api/move';
import { CustomerPage, CustomerParams, FollowingBookings } from '../../src/types/api/till';
import { forStaff, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { bookAtDesk } from './book';
import { changeBooking } from './change';
import { readCustomerPage } from './customer-page';
import { customerRoutes } from './customer-routes';
import { readClashes, readDay } from './day';
import { readFeed } from './feed';
import { previewFollowing } from './following';
import { moveBooking } from './move';
import { previewMove } from './move-plan';
import { quote } from './plan';
import { readReservation } from './reservations';
import { searchBookings, suggestCustomers } from './search';
import { dismissSeries, extendSeries, listEndingSeries } from './series';

const [ONE, SEVERAL] = [replyWith(Reservation), replyWith(listOf(Reservation))];

function readingRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/reservations',
    forStaff('The diary of an opening day', { querystring: DateQuery, response: replyWith(ReservationDay) }),
    (request) => readDay(services, request, request.params.id, request.query.date),
  );

  api.get(
    '/centres/:id/clashes',
    forStaff('Bookings that the hours have left outside, or on an inactive pitch', { response: SEVERAL }),
    async (request) => ({ items: await readClashes(services, request, request.params.id) }),
  );

  api.get(
    '/centres/:id/quote',
    forStaff('The prices, dates and clashes of a desk booking before it is made', {
      querystring: QuoteQuery,
      response: replyWith(Quote),
    }),
    (request) => quote(services, request, request.params.id, request.query),
  );

  api.get(
    '/centres/:id/customers',
    forStaff('Known customers, by name, phone or email', {
      querystring: CustomerQuery,
      response: replyWith(listOf(Suggestion)),
    }),
    async (request) => ({
      items: await suggestCustomers(services, request, request.params.id, request.query.q),
    }),
  );

  api.get(
    '/centres/:id/customers/:customerId',
    forStaff('A customer’s details, bookings and balance', {
      params: CustomerParams,
      response: replyWith(CustomerPage),
    }),
    (request) => readCustomerPage(services, request, request.params.id, request.params.customerId),
  );

  api.get(
    '/centres/:id/bookings',
    forStaff('A customer’s bookings, by name, phone or email: those ahead, then the past ones', {
      querystring: SearchQuery,
      response: replyWith(FoundReservations),
    }),
    (request) => searchBookings(services, request, request.params.id, request.query),
  );

  api.get(
    '/centres/:id/feed',
    forStaff('New and cancelled bookings, newest first', {
      querystring: FeedQuery,
      response: replyWith(pageOf(FeedItem)),
    }),
    (request) => readFeed(services, request, request.params.id, request.query.cursor),
  );

  api.get(
    '/centres/:id/ending-series',
    forStaff('Series that end within four weeks', { response: replyWith(listOf(EndingSeries)) }),
    async (request) => ({ items: await listEndingSeries(services, request, request.params.id) }),
  );

  api.get(
    '/bookings/:id/reservation',
    forStaff('One booking, as staff see it', { response: ONE }),
    ({ user, params }) => readReservation(services.database.db, services.now(), user, params.id),
  );

  api.get(
    '/bookings/:id/following',
    forStaff(
      'What cancelling, moving or changing this and the following bookings of its series would reach',
      {
        response: replyWith(FollowingBookings),
      },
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
}

function writingRoutes(api: Api) {
  api.post(
    '/centres/:id/reservations',
    forStaff('Book for a caller, once or as a series', { body: ReservationBody, response: SEVERAL }),
    ({ write, user, params, body }) =>
      write(async (w) => ({ items: await bookAtDesk(w, user, params.id, body) })),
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
    '/series/:id/extend',
    forStaff('Extend a series', { body: ExtendBody, response: SEVERAL }),
    ({ write, user, params, body }) =>
      write(async (w) => ({ items: await extendSeries(w, user, params.id, body) })),
  );

  api.post(
    '/series/:id/dismiss',
    forStaff('Let a series end without more warning', { response: NO_REPLY }),
    ({ write, user, params }) => write((w) => dismissSeries(w, user, params.id)),
  );
}

export function diaryRoutes(api: Api, services: Services) {
  readingRoutes(api, services);
  writingRoutes(api);
  customerRoutes(api, services);
}
