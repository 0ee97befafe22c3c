import {
  Centre,
  CentreChangesBody,
  HoursBody,
  NewCentreBody,
  Prices,
  PricesBody,
} from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { setHours, updateCentre } from '../centre-changes/update-centre';
import { setBands } from '../centres/bands';
import { listCentres, readVenue } from '../centres/catalogue';
import { createCentre } from '../centres/centres';
import { readAsStaff } from '../centres/staff-read';
import { forAdmins, forStaff, forUsers, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function centreRoutes(api: Api, services: Services) {
  api.get(
    '/centres',
    forUsers('The centres that the user may see, by name', { response: replyWith(listOf(Centre)) }),
    async (request) => ({ items: await listCentres(services, request) }),
  );

  api.get(
    '/centres/:id',
    forUsers('One centre, listed or not', { params: IdParams, response: replyWith(Centre) }),
    async (request) => (await readVenue(services, request, request.params.id)).centre,
  );

  api.get(
    '/centres/:id/prices',
    forStaff('The price bands', { response: replyWith(Prices) }),
    async (request) => ({ bands: (await readAsStaff(services, request)).centre.priceBands }),
  );

  api.post(
    '/centres',
    forAdmins('Create a centre', { body: NewCentreBody, response: replyWith(Centre) }),
    ({ write, body }) => write((w) => createCentre(w, body)),
  );

  api.put(
    '/centres/:id/prices',
    forStaff('Replace the price bands', { body: PricesBody, response: replyWith(Prices) }),
    ({ write, user, params, body }) => write((w) => setBands(w, user, params.id, body.bands, body.shown)),
  );

  api.patch(
    '/centres/:id',
    forStaff('Change a centre', { body: CentreChangesBody, response: replyWith(Centre) }),
    ({ write, user, params, body }) => write((w) => updateCentre(w, user, params.id, body)),
  );

  api.put(
    '/centres/:id/hours',
    forStaff('Set the hours of each weekday', { body: HoursBody, response: replyWith(Centre) }),
    ({ write, user, params, body }) => write((w) => setHours(w, user, params.id, body.days)),
  );
}
