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
