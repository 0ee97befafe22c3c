import { deskOf } from '../desk';
import { STAFF } from '../roles';

let turn = 0;

/** Each scene is shared by several rows, so each of these has a day of its own. */
const partPaid =
  ({ isCancelled = false } = {}) =>
  async (scene, { admin }) => {
    const desk = deskOf(admin, scene.centre);
    const paid = await desk.book({ localDate: `2027-03-${String(1 + (turn++ % 28)).padStart(2, '0')}` });
    await desk.pay(paid, 3000);
    if (isCancelled) await desk.cancel(paid);
    return { paid, entryId: (await desk.ledger(paid)).entries[0].id };
  };

const onPaid = {
  allowed: STAFF,
  arrange: partPaid(),
  params: ({ paid, entryId }) => ({ id: paid.id, entryId, mark: 'no_show' }),
};
const entry = () => ({ amountCents: 1000, method: 'card', payerId: null });
const ofOrganiser = { allowed: STAFF, params: ({ organiser }) => ({ customerId: organiser.id }) };

export const ROUTES = {
  'POST /bookings/{id}/payments': { ...onPaid, body: entry },
  'POST /bookings/{id}/refunds': { ...onPaid, body: entry },
  'POST /bookings/{id}/keep': {
    ...onPaid,
    arrange: partPaid({ isCancelled: true }),
    body: ({ paid }) => ({ shown: { priceCents: paid.priceCents } }),
  },
  'POST /bookings/{id}/entries/{entryId}/undo': onPaid,
  'PUT /bookings/{id}/entries/{entryId}/method': { ...onPaid, body: () => ({ method: 'card' }) },
  'DELETE /bookings/{id}/marks/{mark}': onPaid,
  'GET /bookings/{id}/ledger': onPaid,
  'GET /bookings/{id}/receipt': onPaid,
  'GET /bookings/{id}/following': onPaid,
  'GET /centres/{id}/takings': { allowed: STAFF, query: ['date'] },
  'POST /centres/{id}/takings/close': {
    allowed: STAFF,
    body: () => ({ date: '2027-01-10', floatCents: 5000, countedCashCents: 5000, cashCents: 0 }),
  },
  'GET /centres/{id}/refunds': { allowed: STAFF, query: ['cursor'] },
  'GET /centres/{id}/customers/{customerId}': ofOrganiser,
  'POST /centres/{id}/customers/{customerId}/payments': {
    ...onPaid,
    params: ({ paid }) => ({ customerId: paid.customer.id }),
    body: () => ({ amountCents: 1000, method: 'transfer', currency: 'EUR' }),
  },
};
