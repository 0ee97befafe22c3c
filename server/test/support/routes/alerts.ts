import { ROLES, SIGNED_IN } from '../roles';

const evening = (s) => ({
  localDate: '2027-01-14',
  localStart: '18:00',
  localEnd: '22:00',
  centreIds: [s.centre.id],
});

export const ROUTES = {
  'GET /me/availability': { allowed: SIGNED_IN },
  'POST /me/availability': { allowed: SIGNED_IN, body: evening },
  'DELETE /me/availability/{id}': {
    allowed: SIGNED_IN,
    arrange: async (s) => ({ availability: await s.member.post('/me/availability', evening(s)) }),
    params: (s) => ({ id: s.availability.id }),
  },
  'GET /me/calendar': { allowed: SIGNED_IN },
  'POST /me/calendar': { allowed: SIGNED_IN },
  'GET /calendars/{name}': {
    allowed: ROLES,
    query: ['bookingId'],
    arrange: async (s) => ({ feed: await s.member.get('/me/calendar') }),
    params: (s) => ({ name: s.feed.url.split('/').at(-1) }),
  },
};
