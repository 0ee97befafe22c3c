import { addMatch, befriend, newEmail, PARIS, times } from './client';
import { aPhoto } from './photos';

/** A centre in use: an organiser's private match with a member, a bare booking, a block, staff, and their friends. */
export async function setScene(world) {
  const [centre, [organiser, member, colleague]] = await Promise.all([
    world.addCentre(),
    times(3, () => world.signIn()),
  ]);
  const match = await addMatch(organiser, await centre.slot('18:00'), { isPublic: false });
  await member.post(`/matches/${match.id}/join`, { guestCount: 0, shareCode: match.shareCode });
  const booking = await organiser.post('/bookings', await centre.slot('19:00'));
  const span = { startAt: '2027-01-20T10:00:00Z', endAt: '2027-01-20T11:00:00Z', reason: 'Repairs' };
  const block = await world.admin.post(`/pitches/${centre.pitchId}/blocks`, span);
  const [friend, asker] = await times(2, () => world.signIn());
  await Promise.all([organiser, member].map((user) => befriend(user, friend)));
  await befriend(organiser, colleague);
  const invite = await organiser.post(`/matches/${match.id}/invites`, { userId: colleague.id });
  const request = await asker.post('/friendships', { userId: member.id });
  const { photoUrl } = await friend.put('/me/photo', aPhoto);
  const message = await member.post(`/matches/${match.id}/messages`, { text: 'Who has the ball?' });
  return {
    message,
    friend,
    asker,
    invitee: colleague,
    invite,
    request,
    photoUrl,
    centre,
    organiser,
    member,
    colleague,
    match,
    booking,
    block,
    span,
    free: await centre.slot('20:00'),
  };
}

const ADMIN = ['admin'];
const STAFF = ['staff', 'admin'];
const MEMBERS = ['member', 'organiser'];
const SIGNED_IN = ['player', 'invitee', 'otherStaff', ...MEMBERS, ...STAFF];
export const ROLES = ['nobody', ...SIGNED_IN];

/** Every route: who may call it, and a request that is valid in the scene. */
export const ROUTES = {
  'GET /health': { allowed: ROLES },
  'GET /openapi.json': { allowed: ROLES },
  'GET /config': { allowed: ROLES },
  'GET /auth/config': { allowed: ROLES },
  'POST /auth/code': { allowed: ROLES, body: () => ({ email: newEmail() }) },
  'POST /auth/verify': {
    allowed: ROLES,
    body: () => ({ email: newEmail(), code: '123456' }),
    gives: '401 code_invalid',
  },
  'GET /me': { allowed: SIGNED_IN },
  'PATCH /me': {
    allowed: SIGNED_IN,
    body: (s) => ({
      displayName: 'New Name',
      level: 'advanced',
      favouriteCentreId: s.centre.id,
      notify: { chat: false },
    }),
  },
  'GET /me/bookings': { allowed: SIGNED_IN },
  'GET /me/matches': { allowed: SIGNED_IN },
  'GET /centres': { allowed: SIGNED_IN },
  'GET /centres/{id}': { allowed: SIGNED_IN },
  'POST /centres': {
    allowed: ADMIN,
    body: () => ({ ...PARIS, slotMinutes: 60, phone: '01 23 45 67 89', info: 'Parking', hidden: false }),
  },
  'PATCH /centres/{id}': { allowed: STAFF, body: () => ({ ...PARIS, slotMinutes: 60 }) },
  'GET /centres/{id}/staff': { allowed: ADMIN },
  'POST /centres/{id}/staff': { allowed: ADMIN, body: (s) => ({ email: s.asker.email }) },
  'DELETE /centres/{id}/staff/{userId}': { allowed: ADMIN },
  'GET /centres/{id}/pitches': { allowed: STAFF },
  'POST /centres/{id}/pitches': {
    allowed: STAFF,
    body: () => ({ name: 'Pitch Z', format: '6v6', pricePerSlotCents: 1, active: true }),
  },
  'PATCH /pitches/{id}': { allowed: STAFF, body: () => ({ name: 'Pitch A', pricePerSlotCents: 8000 }) },
  'GET /centres/{id}/schedule': { allowed: SIGNED_IN, query: ['date'] },
  'GET /centres/{id}/reservations': { allowed: STAFF, query: ['date'] },
  'GET /centres/{id}/clashes': { allowed: STAFF },
  'POST /pitches/{id}/blocks': { allowed: STAFF, body: (s) => ({ ...s.span, cancelBookingIds: [] }) },
  'DELETE /blocks/{id}': { allowed: STAFF, usesUpScene: true },
  'POST /bookings': {
    allowed: SIGNED_IN,
    body: (s) => ({
      ...s.free,
      priceCents: 8000,
      currency: 'EUR',
      endAt: undefined,
      match: { isPublic: true },
    }),
    usesUpScene: true,
  },
  'GET /bookings/{id}': { allowed: ['organiser', ...STAFF] },
  'POST /bookings/{id}/match': {
    allowed: ['organiser'],
    body: () => ({ isPublic: false, level: 'beginner' }),
  },
  'POST /bookings/{id}/cancel': {
    allowed: ['organiser', ...STAFF],
    body: () => ({ reason: 'Flood' }),
    usesUpScene: true,
  },
  'GET /matches': { allowed: SIGNED_IN, query: ['centreId', 'date', 'level', 'cursor'] },
  'GET /matches/{id}': { allowed: ['invitee', ...MEMBERS, ...STAFF], refusal: '403 not_member' },
  'GET /match-links/{shareCode}': { allowed: SIGNED_IN },
  'PUT /matches/{id}/guests': {
    allowed: MEMBERS,
    body: () => ({ guestCount: 1 }),
    refusal: '403 not_member',
  },
  'POST /matches/{id}/join': {
    allowed: ['invitee', ...STAFF],
    body: () => ({ guestCount: 0 }),
    refusal: '403 not_member',
    usesUpScene: true,
    except: { member: '409 already_member', organiser: '409 already_member' },
  },
  'POST /matches/{id}/leave': {
    allowed: ['member'],
    refusal: '403 not_member',
    except: { organiser: '403 forbidden' },
    usesUpScene: true,
  },
  'PATCH /matches/{id}': { allowed: ['organiser'], body: () => ({ level: 'advanced' }) },
  'POST /matches/{id}/link': { allowed: ['organiser'], usesUpScene: true },
  'POST /matches/{id}/publish': { allowed: ['organiser'], usesUpScene: true },
  'POST /matches/{id}/unpublish': { allowed: ['organiser'] },
  'POST /matches/{id}/cancel': { allowed: ['organiser'], usesUpScene: true },
  'DELETE /matches/{id}/players/{userId}': { allowed: ['organiser'], usesUpScene: true },
  'GET /notifications': { allowed: SIGNED_IN, query: ['cursor'] },
  'GET /notifications/unread': { allowed: SIGNED_IN },
  'POST /notifications/read': { allowed: SIGNED_IN, body: () => ({ upToId: '1' }) },
  'PUT /me/photo': { allowed: SIGNED_IN, body: () => aPhoto, countsRepeats: true },
  'DELETE /me/photo': { allowed: SIGNED_IN },
  'GET /photos/{name}': { allowed: ROLES },
  'GET /users/{id}': { allowed: SIGNED_IN },
  'GET /me/teammates': { allowed: SIGNED_IN },
  'GET /friendships': { allowed: SIGNED_IN },
  'POST /friendships': { allowed: SIGNED_IN, body: (s) => ({ userId: s.friend.id }) },
  'POST /friendships/{id}/accept': { allowed: ['member'], refusal: '404 not_found', usesUpScene: true },
  'POST /friendships/{id}/decline': { allowed: ['member'], refusal: '404 not_found', usesUpScene: true },
  'DELETE /friendships/{id}': { allowed: ['member'], refusal: '404 not_found' },
  'GET /me/invites': { allowed: SIGNED_IN },
  'GET /matches/{id}/invites': { allowed: MEMBERS, refusal: '403 not_member' },
  'POST /matches/{id}/invites': {
    allowed: MEMBERS,
    body: (s) => ({ userId: s.friend.id }),
    refusal: '403 not_member',
  },
  'POST /invites/{id}/accept': {
    allowed: ['invitee'],
    body: () => ({ guestCount: 1 }),
    refusal: '404 not_found',
    usesUpScene: true,
  },
  'POST /invites/{id}/decline': { allowed: ['invitee'], refusal: '404 not_found', usesUpScene: true },
  'GET /matches/{id}/chat': { allowed: MEMBERS, refusal: '403 not_member' },
  'GET /matches/{id}/messages': { allowed: MEMBERS, refusal: '403 not_member', query: ['cursor'] },
  'POST /matches/{id}/messages': {
    allowed: MEMBERS,
    body: () => ({ text: 'I do', clientId: 'a-message' }),
    refusal: '403 not_member',
  },
  'POST /matches/{id}/messages/{messageId}/report': {
    allowed: ['organiser'],
    body: () => ({ reason: 'Rude' }),
    refusal: '403 not_member',
    except: { member: '400 invalid_input' },
  },
  'POST /matches/{id}/chat/read': {
    allowed: MEMBERS,
    body: (s) => ({ upToId: s.message.id }),
    refusal: '403 not_member',
  },
  'POST /matches/{id}/chat/sync': { allowed: MEMBERS, refusal: '403 not_member' },
  'GET /chat/sig': { allowed: SIGNED_IN, gives: '404 not_found' },
  'GET /me/chats': { allowed: SIGNED_IN },
  'GET /me/blocked': { allowed: SIGNED_IN },
  'PUT /me/blocked/{userId}': { allowed: SIGNED_IN, about: (s) => s.asker },
  'DELETE /me/blocked/{userId}': { allowed: SIGNED_IN, about: (s) => s.asker },
  'POST /reports': { allowed: SIGNED_IN, body: (s) => ({ userId: s.friend.id, reason: 'Rude' }) },
  'GET /reports': { allowed: ADMIN, query: ['cursor'] },
  'POST /reports/{id}/dismiss': { allowed: ADMIN },
  'GET /accounts': { allowed: ADMIN, query: ['email'], search: (s) => `?email=${s.friend.email}` },
  'DELETE /users/{id}/photo': { allowed: ADMIN },
  'POST /users/{id}/suspend': { allowed: ADMIN, body: () => ({ reason: 'Rude' }) },
  'GET /suspensions': { allowed: ADMIN, query: ['cursor'] },
  'DELETE /suspensions/{id}': { allowed: ADMIN },
  'POST /writes/settle': { allowed: SIGNED_IN, body: () => ({ key: 'a-key' }) },
  // Last, since it takes the admin with it.
  'DELETE /me': { allowed: SIGNED_IN, usesUpScene: true },
};

export function requestFor(route, scene) {
  const [method, pattern] = route.split(' ');
  const { centre, match, booking, block, member } = scene;
  const { about, search, body } = ROUTES[route];
  const id = {
    centres: centre.id,
    pitches: centre.pitchId,
    blocks: block.id,
    bookings: booking.id,
    matches: match.id,
    users: scene.friend.id,
    friendships: scene.request.id,
    invites: scene.invite.id,
    reports: 'gone',
    suspensions: 'gone',
  }[pattern.split('/')[1]];
  const path = pattern
    .replace('{id}', id)
    .replace('{userId}', (about?.(scene) ?? member).id)
    .replace('{messageId}', scene.message.id)
    .replace('{name}', scene.photoUrl.split('/').at(-1))
    .replace('{shareCode}', match.shareCode);
  return [method, path + (search?.(scene) ?? ''), body?.(scene)];
}
