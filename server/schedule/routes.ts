import { DateQuery, IdParams } from '../../src/types/api/inputs';
import { Schedule } from '../../src/types/api/schedule';
import { NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { removeBlock } from './blocks';
import { readSchedule } from './schedule';

export function scheduleRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/schedule',
    {
      schema: {
        summary: 'The slots of an opening day',
        params: IdParams,
        querystring: DateQuery,
        response: replyWith(Schedule),
      },
    },
    (request) => readSchedule(services, request, request.params.id, request.query.date),
  );

  api.delete(
    '/blocks/:id',
    { config: STAFF, schema: { summary: 'Remove a block', params: IdParams, response: NO_REPLY } },
    ({ write, user, params }) => write((w) => removeBlock(w, user, params.id)),
  );
}
