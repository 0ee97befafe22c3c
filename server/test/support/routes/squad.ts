import { SIGNED_IN, STAFF } from '../roles';

export const ROUTES = {
  'GET /me/waiting': { allowed: SIGNED_IN },
  'GET /me/uninvitable': { allowed: SIGNED_IN },
  'GET /me/owed-back': { allowed: SIGNED_IN },
  'POST /matches/{id}/waitlist': {
    allowed: ['invitee', ...STAFF],
    // A scene that other rows have used may be too full for this already.
    arrange: async ({ organiser, member, match }) => {
      for (const user of [organiser, member])
        await user.call('PUT', `/matches/${match.id}/guests`, { guestCount: 4 });
    },
    body: () => ({ guestCount: 1, guestNames: ['Guest 1'] }),
    refusal: '403 not_member',
    except: { member: '409 already_member', organiser: '409 already_member' },
    usesUpScene: true,
  },
  'DELETE /matches/{id}/waitlist': {
    allowed: ['invitee', 'member', 'organiser', ...STAFF],
    body: () => ({}),
    refusal: '403 not_member',
  },
  'PUT /matches/{id}/players/{userId}/paid': {
    allowed: ['organiser'],
    body: () => ({ isPaid: true, tickedCents: 4000 }),
  },
  'PUT /matches/{id}/organiser': {
    allowed: ['organiser'],
    body: (s) => ({ userId: s.member.id }),
    usesUpScene: true,
  },
  'GET /matches/{id}/again': { allowed: ['organiser'] },
  'POST /matches/{id}/again': {
    allowed: ['organiser'],
    body: (s) => ({ pitchId: s.centre.pitchId, priceCents: 8000 }),
    usesUpScene: true,
  },
};
