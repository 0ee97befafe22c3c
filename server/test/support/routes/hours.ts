import { SIGNED_IN, STAFF } from '../roles';

const HOLIDAY = { fromDate: '2027-12-24', toDate: '2027-12-26', reason: 'Holiday' };

export const ROUTES = {
  'GET /centre-offers': { allowed: SIGNED_IN, search: (s) => `?ids=${s.centre.id}`, query: ['ids'] },
  'PUT /centres/{id}/hours': {
    allowed: STAFF,
    body: () => ({ days: Array(7).fill({ openTime: '09:00', closeTime: '23:00' }) }),
  },
  'GET /centres/{id}/prices': { allowed: STAFF },
  'PUT /centres/{id}/prices': {
    allowed: STAFF,
    body: () => ({ bands: [{ weekdays: [7], from: '09:00', to: '10:00', pricePerSlotCents: 5000 }] }),
  },
  'GET /centres/{id}/closures': { allowed: STAFF },
  'GET /centres/{id}/closures/affected': {
    allowed: STAFF,
    search: () => '?fromDate=2027-01-14&toDate=2027-01-15',
    query: ['fromDate', 'toDate', 'pitchIds'],
  },
  'GET /centres/{id}/closures/callers': { allowed: STAFF },
  'POST /centres/{id}/closures': {
    allowed: STAFF,
    body: (s) => ({ ...HOLIDAY, pitchIds: [s.centre.pitchId], cancelBookings: true, shownBookingIds: [] }),
  },
  'DELETE /closures/{id}': {
    allowed: STAFF,
    arrange: async (s, { admin }) => ({
      closure: await admin.post(`/centres/${s.centre.id}/closures`, HOLIDAY),
    }),
    params: (s) => ({ id: s.closure.id }),
    usesUpScene: true,
  },
};
