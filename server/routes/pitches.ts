import { NewPitchBody, Pitch, PitchChangesBody } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { IdParams } from '../../src/types/api/inputs';
import { requireStaffOf } from '../auth/roles';
import { changePitch } from '../centre-changes/change-pitch';
import { readVenue } from '../centres/catalogue';
import { createPitch } from '../centres/pitches';
import { replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';

export function pitchRoutes(api: Api, services: Services) {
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
    ({ write, user, params, body }) => write((w) => createPitch(w, user, params.id, body)),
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
    ({ write, user, params, body }) => write((w) => changePitch(w, user, params.id, body)),
  );
}
