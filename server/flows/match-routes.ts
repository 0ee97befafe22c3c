import { Booking, BookingBody } from '../../src/types/api/bookings';
import { replyWith, type Api } from '../http/api';
import { bookWithMatch } from './book-with-match';

export function matchFlowRoutes(api: Api) {
  api.post(
    '/bookings',
    { schema: { summary: 'Book a slot', body: BookingBody, response: replyWith(Booking) } },
    ({ write, user, body }) => write((w) => bookWithMatch(w, user, body)),
  );
}
