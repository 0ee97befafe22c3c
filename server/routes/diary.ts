import { listOf, pageOf } from '../../src/types/api/common';
import {
  FeedItem,
  FeedQuery,
  FoundReservations,
  Quote,
  QuoteQuery,
  Reservation,
  ReservationBody,
  ReservationDay,
  SearchQuery,
} from '../../src/types/api/desk';
import { DateQuery } from '../../src/types/api/inputs';
import { readAsStaff } from '../centres/staff-read';
import { bookAtDesk } from '../desk/book';
import { readClashes, readDay } from '../desk/day';
import { readFeed } from '../desk/feed';
import { quote } from '../desk/plan';
import { searchBookings } from '../desk/search';
import { forStaff, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function diaryRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/reservations',
    forStaff('The diary of an opening day', { querystring: DateQuery, response: replyWith(ReservationDay) }),
    async (request) => readDay(await readAsStaff(services, request), request.query.date),
  );

  api.get(
    '/centres/:id/clashes',
    forStaff('Bookings that the hours have left outside, or on an inactive pitch', {
      response: replyWith(listOf(Reservation)),
    }),
    async (request) => ({ items: await readClashes(await readAsStaff(services, request)) }),
  );

  api.get(
    '/centres/:id/quote',
    forStaff('The prices, dates and clashes of a desk booking before it is made', {
      querystring: QuoteQuery,
      response: replyWith(Quote),
    }),
    async (request) => quote(await readAsStaff(services, request), request.query),
  );

  api.get(
    '/centres/:id/bookings',
    forStaff('A customer’s bookings, by name, phone or email: those ahead, then the past ones', {
      querystring: SearchQuery,
      response: replyWith(FoundReservations),
    }),
    async (request) => searchBookings(await readAsStaff(services, request), request.query),
  );

  api.get(
    '/centres/:id/feed',
    forStaff('New and cancelled bookings, newest first', {
      querystring: FeedQuery,
      response: replyWith(pageOf(FeedItem)),
    }),
    async (request) => readFeed(await readAsStaff(services, request), request.query.cursor),
  );

  api.post(
    '/centres/:id/reservations',
    forStaff('Book for a caller, once or as a series', {
      body: ReservationBody,
      response: replyWith(listOf(Reservation)),
    }),
    ({ write, user, params, body }) =>
      write(async (w) => ({ items: await bookAtDesk(w, user, params.id, body) })),
  );
}
