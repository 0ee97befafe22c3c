import { Booking, BookingBody } from '../../src/types/api/bookings';
import { IdParams } from '../../src/types/api/inputs';
import { AgainBody, AgainOffer, Match } from '../../src/types/api/matches';
import { replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { bookWithMatch } from './book-with-match';
import { offerAgain, playAgain } from './same-again';

export function matchFlowRoutes(api: Api, services: Services) {
  api.post(
    '/bookings',
    { schema: { summary: 'Book a slot', body: BookingBody, response: replyWith(Booking) } },
    ({ write, user, body }) => write((w) => bookWithMatch(w, user, body)),
  );

  api.get(
    '/matches/:id/again',
    {
      schema: {
        summary: 'The time, pitches and prices for the same match a week later',
        params: IdParams,
        response: replyWith(AgainOffer),
      },
    },
    (request) => offerAgain(services, request, request.params.id),
  );

  api.post(
    '/matches/:id/again',
    {
      schema: {
        summary: 'Book the same time a week later, make its match and invite the players',
        params: IdParams,
        body: AgainBody,
        response: replyWith(Match),
      },
    },
    ({ write, user, params, body }) => write((w) => playAgain(w, user, params.id, body ?? {})),
  );
}
