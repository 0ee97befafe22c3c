import { IdParams } from '../../src/types/api/inputs';
import { Blackout, BlackoutBody } from '../../src/types/api/schedule';
import { blackOut } from '../centre-changes/black-out';
import { NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import { removeBlackout } from '../schedule/blackouts';

export function blackoutRoutes(api: Api) {
  api.delete(
    '/blocks/:id',
    { config: STAFF, schema: { summary: 'Remove a block', params: IdParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeBlackout(w, user, params.id)),
  );

  api.post(
    '/pitches/:id/blocks',
    {
      config: STAFF,
      schema: {
        summary: 'Block time on a pitch',
        params: IdParams,
        body: BlackoutBody,
        response: replyWith(Blackout.pick({ id: true })),
      },
    },
    ({ write, user, params, body }) => write((w) => blackOut(w, user, params.id, body)),
  );
}
