import { Availabilities, Availability, AvailabilityBody } from '../../src/types/api/availability';
import { IdParams } from '../../src/types/api/inputs';
import { addAvailability, listAvailabilities, removeAvailability } from '../availability/availabilities';
import { readVenue } from '../centres/catalogue';
import { forUsers, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function availabilityRoutes(api: Api, services: Services) {
  api.get(
    '/me/availability',
    forUsers('When and where the user can play', { response: replyWith(Availabilities) }),
    (request) => listAvailabilities(services, request),
  );

  api.post(
    '/me/availability',
    forUsers('Be told, once a match, when a listed one of the user’s level has a place within these hours', {
      body: AvailabilityBody,
      response: replyWith(Availability),
    }),
    async (request) => {
      const { write, user, body } = request;
      const venues = await Promise.all(
        [...new Set(body.centreIds)].map((id) => readVenue(services, request, id)),
      );
      const centres = venues.map(({ centre }) => centre);
      return write((w) => addAvailability(w, user, body, centres));
    },
  );

  api.delete(
    '/me/availability/:id',
    forUsers('Stop being told about these hours', { params: IdParams, response: NO_REPLY }),
    ({ write, user, params }) => write((w) => removeAvailability(w, user, params.id)),
  );
}
