import { listOf } from '../../src/types/api/common';
import { EndingSeries, ExtendBody, Reservation } from '../../src/types/api/desk';
import { readAsStaff } from '../centres/staff-read';
import { dismissSeries, extendSeries, listEndingSeries } from '../desk/series';
import { forStaff, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function seriesRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/ending-series',
    forStaff('Series that end within four weeks', { response: replyWith(listOf(EndingSeries)) }),
    async (request) => ({ items: await listEndingSeries(await readAsStaff(services, request)) }),
  );

  api.post(
    '/series/:id/extend',
    forStaff('Extend a series', { body: ExtendBody, response: replyWith(listOf(Reservation)) }),
    ({ write, user, params, body }) =>
      write(async (w) => ({ items: await extendSeries(w, user, params.id, body) })),
  );

  api.post(
    '/series/:id/dismiss',
    forStaff('Let a series end without more warning', { response: NO_REPLY }),
    ({ write, user, params }) => write((w) => dismissSeries(w, user, params.id)),
  );
}
