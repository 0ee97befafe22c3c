import { Booking, CancelBody } from '../../src/types/api/bookings';
import { IdParams } from '../../src/types/api/inputs';
import { Block, BlockBody } from '../../src/types/api/schedule';
import { diaryRoutes } from '../desk/routes';
import { replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { blockTime } from './block-time';
import { cancelBooking, cancelFollowing } from './cancel-booking';

export function deskRoutes(api: Api, services: Services) {
  diaryRoutes(api, services);

  api.post(
    '/bookings/:id/cancel',
    {
      schema: {
        summary: 'Cancel a booking and its match',
        params: IdParams,
        body: CancelBody,
        response: replyWith(Booking),
      },
    },
    ({ write, user, params, body }) =>
      write((w) => (body?.following ? cancelFollowing : cancelBooking)(w, user, params.id, body ?? {})),
  );

  api.post(
    '/pitches/:id/blocks',
    {
      config: STAFF,
      schema: {
        summary: 'Block time on a pitch',
        params: IdParams,
        body: BlockBody,
        response: replyWith(Block.pick({ id: true })),
      },
    },
    ({ write, user, params, body }) => write((w) => blockTime(w, user, params.id, body)),
  );
}
