import { listOf } from '../../src/types/api/common';
import {
  CorrectionBody,
  CustomerRecord,
  EraseQuery,
  Erasure,
  MergeBody,
} from '../../src/types/api/customers';
import { forStaff, NO_REPLY, replyWith, STAFF, type Api } from '../http/api';
import type { Services } from '../services';
import { correctCustomer } from './customer-edits';
import { readCustomerRecord } from './customer-record';
import { eraseCustomer, listErasures } from './erase';
import { mergeCustomers } from './merge';

const response = replyWith(CustomerRecord);

export function customerRoutes(api: Api, { database: { db } }: Services) {
  api.get(
    '/customers/:id',
    forStaff('All that the desk has typed about a caller, and their namesakes', { response }),
    ({ user, params }) => readCustomerRecord(db, user, params.id),
  );

  api.patch(
    '/customers/:id',
    forStaff('Correct a caller’s details, on all their bookings', { body: CorrectionBody, response }),
    ({ write, user, params, body }) => write((w) => correctCustomer(w, user, params.id, body)),
  );

  api.post(
    '/customers/:id/merge',
    forStaff('Make another customer part of this one', { body: MergeBody, response }),
    ({ write, user, params, body }) => write((w) => mergeCustomers(w, user, params.id, body.otherId)),
  );

  api.delete(
    '/customers/:id',
    forStaff('Erase what the desk typed about a caller', { querystring: EraseQuery, response: NO_REPLY }),
    ({ write, user, params, query }) => write((w) => eraseCustomer(w, user, params.id, query.also)),
  );

  api.get(
    '/erasures',
    {
      config: STAFF,
      schema: {
        summary: 'Those of your centres that have erased a caller',
        response: replyWith(listOf(Erasure)),
      },
    },
    async ({ user }) => ({ items: await listErasures(db, user) }),
  );
}
