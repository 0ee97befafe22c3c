// Every route: who may call it, and a request that is valid in the scene. Each file beside this one holds an area's
// `ROUTES`. A row's `params` fill the blanks of its path, and its `arrange` adds what it alone needs to the scene.
import { readdirSync } from 'node:fs';
import { addMatch, befriend, times } from '../client';
import { aPhoto } from '../photos';

const files = readdirSync(import.meta.dirname).filter((name) => name !== 'index.ts');
const areas = await Promise.all(files.map((name) => import(`./${name}`)));
export const ROUTES = Object.assign({}, ...areas.map((area) => area.ROUTES));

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

export const arranged = async (route, scene, world) => ({
  ...scene,
  ...(await ROUTES[route].arrange?.(scene, world)),
});

export function requestFor(route, scene) {
  const [method, pattern] = route.split(' ');
  const { centre, match, booking, block, member } = scene;
  const { about, search, body, params } = ROUTES[route];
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
    .replace(/{(\w+)}/g, (blank, name) => params?.(scene)[name] ?? blank)
    .replace('{id}', id)
    .replace('{userId}', (about?.(scene) ?? member).id)
    .replace('{messageId}', scene.message.id)
    .replace('{name}', scene.photoUrl.split('/').at(-1))
    .replace('{shareCode}', match.shareCode);
  return [method, path + (search?.(scene) ?? ''), body?.(scene)];
}
