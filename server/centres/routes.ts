import {
  Centre,
  CentreChangesBody,
  NewCentreBody,
  NewPitchBody,
  Pitch,
  PitchChangesBody,
} from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { IdParams, UserParams } from '../../src/types/api/inputs';
import { EmailBody } from '../../src/types/api/sign-in';
import { Contact } from '../../src/types/api/users';
import { requireStaffOf } from '../auth/roles';
import { ADMIN, NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { listCentres, readVenue } from './catalogue';
import { createCentre, updateCentre } from './centres';
import { createPitch, updatePitch } from './pitches';
import { assignStaff, listStaff, removeStaff } from './staff';

export function centreRoutes(api: Api, services: Services) {
  api.get(
    '/centres',
    { schema: { summary: 'All centres, by name', response: replyWith(listOf(Centre)) } },
    async (request) => ({ items: await listCentres(services, request) }),
  );

  api.post(
    '/centres',
    {
      config: ADMIN,
      schema: { summary: 'Create a centre', body: NewCentreBody, response: replyWith(Centre) },
    },
    ({ body }) => createCentre(services, body),
  );

  api.patch(
    '/centres/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change a centre',
        params: IdParams,
        body: CentreChangesBody,
        response: replyWith(Centre),
      },
    },
    ({ user, params, body }) => updateCentre(services, user, params.id, body),
  );

  api.get(
    '/centres/:id/pitches',
    {
      config: STAFF,
      schema: {
        summary: 'All pitches, the inactive ones too',
        params: IdParams,
        response: replyWith(listOf(Pitch)),
      },
    },
    async (request) => {
      requireStaffOf(request.user, request.params.id);
      return { items: (await readVenue(services, request, request.params.id)).pitches };
    },
  );

  api.post(
    '/centres/:id/pitches',
    {
      config: STAFF,
      schema: { summary: 'Add a pitch', params: IdParams, body: NewPitchBody, response: replyWith(Pitch) },
    },
    ({ user, params, body }) => createPitch(services, user, params.id, body),
  );

  api.patch(
    '/pitches/:id',
    {
      config: STAFF,
      schema: {
        summary: 'Change a pitch',
        params: IdParams,
        body: PitchChangesBody,
        response: replyWith(Pitch),
      },
    },
    ({ user, params, body }) => updatePitch(services, user, params.id, body),
  );

  api.get(
    '/centres/:id/staff',
    {
      config: ADMIN,
      schema: { summary: 'The staff of a centre', params: IdParams, response: replyWith(listOf(Contact)) },
    },
    async ({ params }) => ({ items: await listStaff(services, params.id) }),
  );

  api.post(
    '/centres/:id/staff',
    {
      config: ADMIN,
      schema: {
        summary: 'Assign staff by email',
        params: IdParams,
        body: EmailBody,
        response: replyWith(Contact),
      },
    },
    ({ params, body }) => assignStaff(services, params.id, body.email),
  );

  api.delete(
    '/centres/:id/staff/:userId',
    { config: ADMIN, schema: { summary: 'Remove staff', params: UserParams, response: NO_REPLY } },
    async ({ params }, reply) => {
      await removeStaff(services, params.id, params.userId);
      return reply.code(204).send();
    },
  );
}
