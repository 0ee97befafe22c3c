import { z } from 'zod';
import { listOf } from '../../src/types/api/common';
import { Reservation, SettlementBody } from '../../src/types/api/desk';
import { ShownBookingBody } from '../../src/types/api/shown';
import {
  BookingLedger,
  CustomerParams,
  CustomerPaymentBody,
  EntryBody,
  EntryParams,
  MarkParams,
  MethodBody,
  RefundBody,
} from '../../src/types/api/till';
import { forStaff, replyWith, type Api } from '../http/api';
import type { Services } from '../services';
import { atTill } from '../till/at-till';
import { readBookingLedger } from '../till/booking-ledger';
import { takeCustomerPayment } from '../till/customer-payment';
import { markBooking, takeMarkOff } from '../till/one-tap';
import { giveRefund, keepAsFee, mendEntry, takePayment } from '../till/payments';
import { receiptOf } from '../till/receipt';

export function paymentRoutes(api: Api, services: Services) {
  const { db } = services.database;
  const response = replyWith(Reservation);

  api.get(
    '/bookings/:id/ledger',
    forStaff('A booking’s entries and adjustments, and who may pay', { response: replyWith(BookingLedger) }),
    ({ user, params }) => readBookingLedger(db, user, params.id),
  );

  api.get(
    '/bookings/:id/receipt',
    forStaff('A booking’s receipt', {
      response: replyWith(z.unknown().describe('A text/html page to print')),
    }),
    async ({ user, params }, reply) => {
      const page = await receiptOf(db, services.now(), user, params.id);
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
        .send(page);
    },
  );

  api.post(
    '/bookings/:id/payments',
    forStaff('Take a payment of at most what is due', { body: EntryBody, response }),
    ({ write, user, params, body }) =>
      write((w) => atTill(w, user, params.id, (at) => takePayment(at, body))),
  );

  api.post(
    '/bookings/:id/refunds',
    forStaff('Refund at most what was paid', { body: RefundBody, response }),
    ({ write, user, params, body }) => write((w) => atTill(w, user, params.id, (at) => giveRefund(at, body))),
  );

  api.post(
    '/bookings/:id/keep',
    forStaff('Keep what is paid on a cancelled booking as its fee', { body: ShownBookingBody, response }),
    ({ write, user, params, body }) =>
      write((w) => atTill(w, user, params.id, (at) => keepAsFee(at, body?.shown))),
  );

  api.post(
    '/bookings/:id/entries/:entryId/undo',
    forStaff('Undo a mistaken entry by its opposite', { params: EntryParams, response }),
    ({ write, user, params }) =>
      write((w) => atTill(w, user, params.id, (at) => mendEntry(at, params.entryId))),
  );

  api.put(
    '/bookings/:id/entries/:entryId/method',
    forStaff('Undo an entry, and make it again by another method', {
      params: EntryParams,
      body: MethodBody,
      response,
    }),
    ({ write, user, params, body }) =>
      write((w) => atTill(w, user, params.id, (at) => mendEntry(at, params.entryId, body.method))),
  );

  api.put(
    '/bookings/:id/settlement',
    forStaff('In one tap: pay what is due, waive it, mark a no-show, or undo the last of those', {
      body: SettlementBody,
      response,
    }),
    ({ write, user, params, body }) =>
      write((w) => atTill(w, user, params.id, (at) => markBooking(at, body.state))),
  );

  api.delete(
    '/bookings/:id/marks/:mark',
    forStaff('Take a no-show or a waiver off a booking', { params: MarkParams, response }),
    ({ write, user, params }) =>
      write((w) => atTill(w, user, params.id, (at) => takeMarkOff(at, params.mark))),
  );

  api.post(
    '/centres/:id/customers/:customerId/payments',
    forStaff('Take one payment for a customer’s bookings, oldest first', {
      params: CustomerParams,
      body: CustomerPaymentBody,
      response: replyWith(listOf(Reservation)),
    }),
    ({ write, user, params, body }) =>
      write(async (w) => ({ items: await takeCustomerPayment(w, user, params.id, params.customerId, body) })),
  );
}
