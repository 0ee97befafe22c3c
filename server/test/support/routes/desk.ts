import { deskBody, deskOf, moveBody } from '../desk';
import { STAFF } from '../roles';

/** Each scene is shared by several rows, so each of these takes a time of its own. */
const regularAt = (localStart) => async (scene, world) => ({
  regular: await deskOf(world.admin, scene.centre).book({
    pitchIds: [scene.centre.pitches[1].id],
    localStart,
    customer: { name: `Regular ${localStart}` },
    repeat: { everyWeeks: 1, until: '2027-01-19' },
  }),
});

export const ROUTES = {
  'POST /centres/{id}/reservations': {
    allowed: STAFF,
    body: ({ centre }) =>
      deskBody(centre, {
        localStart: '06:00',
        customer: { name: 'Caller 1', phone: '01 23 45 67 89', email: 'caller@example.com' },
        priceCents: 5000,
        note: 'Bibs',
        repeat: { everyWeeks: 1, until: '2027-01-26' },
        skipClashes: false,
      }),
    usesUpScene: true,
  },
  'GET /centres/{id}/quote': {
    allowed: STAFF,
    query: ['pitchIds', 'localDate', 'localStart', 'minutes', 'everyWeeks', 'until', 'movingId'],
    search: ({ centre }) => `?pitchIds=${centre.pitchId}&localDate=2027-01-12&localStart=19:00&minutes=60`,
  },
  'GET /centres/{id}/customers': { allowed: STAFF, query: ['q'], search: () => '?q=player' },
  'GET /centres/{id}/bookings': { allowed: STAFF, query: ['q', 'cursor'], search: () => '?q=player' },
  'GET /centres/{id}/feed': { allowed: STAFF, query: ['cursor'] },
  'GET /centres/{id}/ending-series': { allowed: STAFF },
  'GET /bookings/{id}/reservation': { allowed: STAFF },
  'PATCH /bookings/{id}': {
    allowed: STAFF,
    arrange: regularAt('03:00'),
    params: ({ regular }) => ({ id: regular.id }),
    body: () => ({ customer: { name: 'Caller 2' }, priceCents: 7000, note: 'Bibs', following: true }),
  },
  'POST /bookings/{id}/move': {
    allowed: STAFF,
    arrange: regularAt('04:00'),
    params: ({ regular }) => ({ id: regular.id }),
    body: ({ regular }) => moveBody(regular, { localStart: '05:00', priceCents: 9000 }),
  },
  'PUT /bookings/{id}/settlement': { allowed: STAFF, body: () => ({ state: 'cash' }) },
  'POST /series/{id}/extend': {
    allowed: STAFF,
    arrange: regularAt('06:00'),
    params: ({ regular }) => ({ id: regular.series.id }),
    body: () => ({ until: '2027-02-02', skipClashes: true }),
  },
  'POST /series/{id}/dismiss': {
    allowed: STAFF,
    arrange: regularAt('07:00'),
    params: ({ regular }) => ({ id: regular.series.id }),
  },
  'GET /customers/{id}': {
    allowed: STAFF,
    arrange: regularAt('09:00'),
    params: ({ regular }) => ({ id: regular.customer.id }),
  },
  'PATCH /customers/{id}': {
    allowed: STAFF,
    arrange: regularAt('10:00'),
    params: ({ regular }) => ({ id: regular.customer.id }),
    body: () => ({
      name: 'Caller 3',
      phone: '06 39 98 12 34',
      email: 'third@example.com',
      forget: ['Party'],
    }),
  },
  'POST /customers/{id}/merge': {
    allowed: STAFF,
    arrange: async (scene, world) => ({
      ...(await regularAt('01:00')(scene, world)),
      other: (await regularAt('02:00')(scene, world)).regular,
    }),
    params: ({ regular }) => ({ id: regular.customer.id }),
    body: ({ other }) => ({ otherId: other.customer.id }),
  },
  'GET /erasures': { allowed: ['otherStaff', ...STAFF] },
  'DELETE /customers/{id}': {
    allowed: STAFF,
    query: ['also'],
    arrange: regularAt('08:00'),
    params: ({ regular }) => ({ id: regular.customer.id }),
  },
};
