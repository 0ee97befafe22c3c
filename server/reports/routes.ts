import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Centre } from '../../src/types/api/centres';
import { IdParams } from '../../src/types/api/inputs';
import { CentreReport, ChainReport, CsvQuery, RangeQuery } from '../../src/types/api/report';
import { csvNameOf } from '../../src/types/report-rules';
import { requireStaffOf } from '../auth/roles';
import { readCatalogue, readVenue } from '../centres/catalogue';
import { ADMIN, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { csvOf } from './csv';
import { checkedRange } from './range';
import { readCentreReport, readChainReport } from './report';

const CSV_REPLY = replyWith(z.unknown().describe('A text/csv file of the confirmed bookings'));

export function reportRoutes(api: Api, services: Services) {
  function sendCsv(reply: FastifyReply, centres: Centre[], query: z.output<typeof CsvQuery>) {
    const range = checkedRange(query, centres[0], services.now());
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${csvNameOf(range)}"`)
      .send(csvOf(services.database.db, centres, range, query.separator));
  }

  api.get(
    '/centres/:id/report',
    {
      config: STAFF,
      schema: {
        summary: 'Hours sold, takings and no-shows of a centre',
        params: IdParams,
        querystring: RangeQuery,
        response: replyWith(CentreReport),
      },
    },
    (request) => readCentreReport(services, request, request.params.id, request.query),
  );

  api.get(
    '/report',
    {
      config: ADMIN,
      schema: {
        summary: 'Hours sold, takings and no-shows of the chain',
        querystring: RangeQuery,
        response: replyWith(ChainReport),
      },
    },
    (request) => readChainReport(services, request, request.query),
  );

  api.get(
    '/centres/:id/reservations.csv',
    {
      config: STAFF,
      schema: {
        summary: 'The bookings of a centre, for a spreadsheet',
        params: IdParams,
        querystring: CsvQuery,
        response: CSV_REPLY,
      },
    },
    async (request, reply) => {
      requireStaffOf(request.user, request.params.id);
      const { centre } = await readVenue(services, request, request.params.id);
      return sendCsv(reply, [centre], request.query);
    },
  );

  api.get(
    '/reservations.csv',
    {
      config: ADMIN,
      schema: {
        summary: 'The bookings of the chain, for a spreadsheet',
        querystring: CsvQuery,
        response: CSV_REPLY,
      },
    },
    async (request, reply) => sendCsv(reply, (await readCatalogue(services, request)).centres, request.query),
  );
}
