import { OutcomeBody, WriteOutcome } from '../../src/types/api/writes';
import { forSuspendedToo, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { findOutcome } from '../writes/requests';

export function lostReplyRoutes(api: Api, services: Services) {
  api.post(
    '/writes/settle',
    forSuspendedToo(
      'Find out whether the request with an Idempotency-Key was carried out, and withdraw it if not',
      { body: OutcomeBody, response: replyWith(WriteOutcome) },
    ),
    ({ user, body }) => findOutcome(services, user.id, body.key),
  );
}
