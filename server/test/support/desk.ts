/** A Tuesday, the day after the test world's clock starts. */
export const TUESDAY = '2027-01-12';

/** The body of a desk booking, with whatever differs from an hour for a caller on Tuesday evening. */
export const deskBody = (centre, fields = {}) => ({
  pitchIds: [centre.pitchId],
  localDate: TUESDAY,
  localStart: '19:00',
  minutes: 60,
  customer: { name: 'Caller 1' },
  ...fields,
});

/** A centre's desk, as one member of staff uses it. */
export function deskOf(staff, centre) {
  const base = `/centres/${centre.id}`;
  const bookAll = async (fields?) =>
    (await staff.post(`${base}/reservations`, deskBody(centre, fields))).items;
  const read = (what, query) => staff.get(`${base}/${what}?${new URLSearchParams(query)}`);
  return {
    bookAll,
    book: async (fields?) => (await bookAll(fields))[0],
    tryToBook: (fields?) => staff.call('POST', `${base}/reservations`, deskBody(centre, fields)),
    day: (date = TUESDAY) => read('reservations', { date }),
    quote(query = {}) {
      const { pitchIds, localDate, localStart, minutes } = deskBody(centre);
      return read('quote', { pitchIds, localDate, localStart, minutes, ...query });
    },
    search: (q, query = {}) => read('bookings', { q, ...query }),
    suggest: async (q) => (await read('customers', { q })).items,
    feed: (query = {}) => read('feed', query),
    ending: async () => (await read('ending-series', {})).items,
    clashes: async () => (await read('clashes', {})).items,
    settle: ({ id }, state) => staff.put(`/bookings/${id}/settlement`, { state }),
    pay: ({ id }, amountCents, method = 'cash', payerId?) =>
      staff.post(`/bookings/${id}/payments`, { amountCents, method, payerId }),
    refund: ({ id }, amountCents, method = 'cash', payerId?) =>
      staff.post(`/bookings/${id}/refunds`, { amountCents, method, payerId }),
    cancel: ({ id }, more = {}) => staff.post(`/bookings/${id}/cancel`, { reason: 'Called off', ...more }),
    ledger: ({ id }) => staff.get(`/bookings/${id}/ledger`),
    takings: (date?) => read('takings', date ? { date } : {}),
    toRefund: (query = {}) => read('refunds', query),
    customerOf: ({ customer }) => staff.get(`${base}/customers/${customer.id}`),
    reread: ({ id }) => staff.get(`/bookings/${id}/reservation`),
  };
}

/** Where a booking is, as the body of a move, with whatever is to change. */
export const moveBody = ({ pitchId, localDate, localStart }, changes = {}) => ({
  pitchId,
  localDate,
  localStart,
  minutes: 60,
  ...changes,
});

/** Marks a no-show at its start, and puts the clock back. */
export async function miss(world, { id, startAt }) {
  const now = world.services.now();
  world.setNow(startAt);
  const marked = await world.admin.put(`/bookings/${id}/settlement`, { state: 'no_show' });
  world.setNow(now);
  return marked;
}
