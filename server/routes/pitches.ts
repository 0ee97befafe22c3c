import { NewPitchBody, Pitch, PitchChangesBody } from '../../src/types/api/centres';
import { listOf } from '../../src/types/api/common';
import { changePitch } from '../centre-changes/change-pitch';
import { createPitch } from '../centres/pitches';
import { readAsStaff } from '../centres/staff-read';
import { forStaff, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function pitchRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/pitches',
    forStaff('All pitches, the inactive ones too', { response: replyWith(listOf(Pitch)) }),
    async (request) => ({ items: (await readAsStaff(services, request)).pitches }),
  );

  api.post(
    '/centres/:id/pitches',
    forStaff('Add a pitch', { body: NewPitchBody, response: replyWith(Pitch) }),
    ({ write, user, params, body }) => write((w) => createPitch(w, user, params.id, body)),
  );

  api.patch(
    '/pitches/:id',
    forStaff('Change a pitch', { body: PitchChangesBody, response: replyWith(Pitch) }),
    ({ write, user, params, body }) => write((w) => changePitch(w, user, params.id, body)),
  );
}
