import { z } from 'zod';
import { CalendarFeed, FeedParams, FeedQuery } from '../../src/types/api/calendar';
import { readFeedAddress, readOwnerId, replaceFeedAddress } from '../calendar/address';
import { writeCalendar } from '../calendar/events';
import { forAnyone, forUsers, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function calendarRoutes(api: Api, services: Services) {
  api.get(
    '/me/calendar',
    forUsers('The private address of the user’s calendar feed', { response: replyWith(CalendarFeed) }),
    ({ user }) => readFeedAddress(services, user),
  );

  api.get(
    '/calendars/:name',
    forAnyone('A user’s bookings and matches as iCalendar, at the address from /me/calendar', {
      params: FeedParams,
      querystring: FeedQuery,
      response: replyWith(z.unknown()),
    }),
    async ({ params, query }, reply) => {
      const userId = await readOwnerId(services.database.db, params.name);
      const calendar = await writeCalendar(services, userId, query.bookingId);
      // The name keeps the secret out of a downloaded file's. Safari opens an inline file in Calendar.
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'inline; filename="football.ics"')
        .send(calendar);
    },
  );

  api.post(
    '/me/calendar',
    forUsers('Replace the feed’s address. The old one stops working', { response: replyWith(CalendarFeed) }),
    ({ write, user }) => write((w) => replaceFeedAddress(w, user)),
  );
}
