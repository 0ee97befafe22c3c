import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Centre } from '../../src/types/api/centres';
import { CentreReport, ChainReport, CsvQuery, RangeQuery } from '../../src/types/api/report';
import { readCatalogue } from '../centres/catalogue';
import { readAsStaff } from '../centres/staff-read';
import { forAdmins, forStaff, replyWith, type Api } from '../http/api';
import { BOOKINGS } from '../reports/bookings-csv';
import { csvOf, type Sheet } from '../reports/csv';
import { PAYMENTS } from '../reports/payments-csv';
import { checkedRange } from '../reports/range';
import { readCentreReport, readChainReport } from '../reports/report';
import type { Services } from '../services';

const CSV = { querystring: CsvQuery, response: replyWith(z.unknown().describe('A text/csv file')) };

/** The same file for one centre and for the chain. */
function csvRoutes<Row>(api: Api, services: Services, file: string, what: string, sheet: Sheet<Row>) {
  function sendCsv(reply: FastifyReply, centres: Centre[], query: z.output<typeof CsvQuery>) {
    const range = checkedRange(query, centres[0], services.now());
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${sheet.nameOf(range)}"`)
      .send(csvOf(services.database.db, sheet, centres, range, query.separator));
  }

  api.get(
    `/centres/:id/${file}`,
    forStaff(`${what} of a centre, for a spreadsheet`, CSV),
    async (request, reply) => {
      const { centre } = await readAsStaff(services, request);
      return sendCsv(reply, [centre], request.query);
    },
  );

  api.get(
    `/${file}`,
    forAdmins(`${what} of the chain, for a spreadsheet`, { ...CSV }),
    async (request, reply) => sendCsv(reply, (await readCatalogue(services, request)).centres, request.query),
  );
}

export function reportRoutes(api: Api, services: Services) {
  api.get(
    '/centres/:id/report',
    forStaff('Hours sold, takings and no-shows of a centre', {
      querystring: RangeQuery,
      response: replyWith(CentreReport),
    }),
    async (request) => readCentreReport(await readAsStaff(services, request), request.query),
  );

  api.get(
    '/report',
    forAdmins('Hours sold, takings and no-shows of the chain', {
      querystring: RangeQuery,
      response: replyWith(ChainReport),
    }),
    (request) => readChainReport(services, request, request.query),
  );

  csvRoutes(api, services, 'reservations.csv', 'The confirmed bookings', BOOKINGS);
  csvRoutes(api, services, 'payments.csv', 'The payments and refunds', PAYMENTS);
}
