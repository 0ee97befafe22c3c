import { Blackout, BlackoutBody } from '../../src/types/api/schedule';
import { blackOut } from '../centre-changes/black-out';
import { forStaff, NO_REPLY, replyWith, type Api } from '../http/api';
import { removeBlackout } from '../schedule/blackouts';

export function blackoutRoutes(api: Api) {
  api.delete('/blocks/:id', forStaff('Remove a block', { response: NO_REPLY }), ({ write, user, params }) =>
    write((w) => removeBlackout(w, user, params.id)),
  );

  api.post(
    '/pitches/:id/blocks',
    forStaff('Block time on a pitch', {
      body: BlackoutBody,
      response: replyWith(Blackout.pick({ id: true })),
    }),
    ({ write, user, params, body }) => write((w) => blackOut(w, user, params.id, body)),
  );
}
