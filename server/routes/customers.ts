import { z } from 'zod';
import { listOf } from '../../src/types/api/common';
import {
  CorrectionBody,
  CustomerRecord,
  EraseQuery,
  Erasure,
  MergeBody,
  Suggestion,
} from '../../src/types/api/customers';
import { CustomerQuery } from '../../src/types/api/desk';
import { CustomerPage, CustomerParams } from '../../src/types/api/till';
import { readAsStaff } from '../centres/staff-read';
import { eraseCustomer, listErasures } from '../customers/erase';
import { mergeCustomers } from '../customers/merge';
import { readCustomerRecord } from '../customers/record';
import { readCustomerPage } from '../desk/customer-page';
import { correctCustomer } from '../desk/edit-customer';
import { suggestCustomers } from '../desk/search';
import { forStaff, NO_REPLY, replyWith, type Api } from '../http/api';
import type { Services } from '../services';

export function customerRoutes(api: Api, services: Services) {
  const { db } = services.database;

  api.get(
    '/customers/:id',
    forStaff('All that the desk has typed about a caller, and their namesakes', {
      response: replyWith(CustomerRecord),
    }),
    ({ user, params }) => readCustomerRecord(db, user, params.id),
  );

  api.get(
    '/erasures',
    forStaff('Those of your centres that have erased a caller', {
      params: z.object({}),
      response: replyWith(listOf(Erasure)),
    }),
    async ({ user }) => ({ items: await listErasures(db, user) }),
  );

  api.get(
    '/centres/:id/customers',
    forStaff('Known customers, by name, phone or email', {
      querystring: CustomerQuery,
      response: replyWith(listOf(Suggestion)),
    }),
    async (request) => ({
      items: await suggestCustomers(await readAsStaff(services, request), request.query.q),
    }),
  );

  api.get(
    '/centres/:id/customers/:customerId',
    forStaff('A customer’s details, bookings and balance', {
      params: CustomerParams,
      response: replyWith(CustomerPage),
    }),
    async (request) => readCustomerPage(await readAsStaff(services, request), request.params.customerId),
  );

  api.patch(
    '/customers/:id',
    forStaff('Correct a caller’s details, on all their bookings', {
      body: CorrectionBody,
      response: replyWith(CustomerRecord),
    }),
    ({ write, user, params, body }) => write((w) => correctCustomer(w, user, params.id, body)),
  );

  api.post(
    '/customers/:id/merge',
    forStaff('Make another customer part of this one', {
      body: MergeBody,
      response: replyWith(CustomerRecord),
    }),
    ({ write, user, params, body }) => write((w) => mergeCustomers(w, user, params.id, body.otherId)),
  );

  api.delete(
    '/customers/:id',
    forStaff('Erase what the desk typed about a caller', { querystring: EraseQuery, response: NO_REPLY }),
    ({ write, user, params, query }) => write((w) => eraseCustomer(w, user, params.id, query.also)),
  );
}
