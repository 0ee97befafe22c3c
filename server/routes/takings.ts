import { DateQuery } from '../../src/types/api/inputs';
import { CloseBody, DayClose, Takings, ToRefund, ToRefundQuery } from '../../src/types/api/till';
import { readAsStaff } from '../centres/staff-read';
import { forStaff, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { closeDay, readTakings } from '../till/takings';
import { listToRefund } from '../till/to-refund';

export function takingsRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/takings',
    forStaff('The money that was taken on an opening day', {
      querystring: DateQuery,
      response: replyWith(Takings),
    }),
    async (request) => readTakings(await readAsStaff(services, request), request.query.date),
  );

  api.get(
    '/centres/:id/refunds',
    forStaff('The bookings on which something is to refund', {
      querystring: ToRefundQuery,
      response: replyWith(ToRefund),
    }),
    async (request) => listToRefund(await readAsStaff(services, request), request.query.cursor),
  );

  api.post(
    '/centres/:id/takings/close',
    forStaff('Count the cash and freeze a day’s takings', { body: CloseBody, response: replyWith(DayClose) }),
    ({ write, user, params, body }) => write((w) => closeDay(w, user, params.id, body)),
  );
}
