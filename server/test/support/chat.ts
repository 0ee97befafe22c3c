import { addMatch, times } from './client';

/** A listed match whose organiser and two players are in its thread, and someone who is not. */
export async function setThread(world, signIn = () => world.signIn()) {
  const [centre, [organiser, ann, ben, outsider]] = await Promise.all([world.addCentre(), times(4, signIn)]);
  const match = await addMatch(organiser, await centre.slot());
  const path = `/matches/${match.id}`;
  for (const player of [ann, ben]) await player.post(`${path}/join`, {});
  return {
    centre,
    match,
    path,
    organiser,
    ann,
    ben,
    outsider,
    say: (player, text, clientId?) => player.post(`${path}/messages`, { text, clientId }),
    textsFor: async (player) => (await player.get(`${path}/messages`)).items.map(({ text }) => text),
  };
}

export const unreadCountsOf = async (player) =>
  (await player.get('/me/chats')).items.map(({ unreadCount }) => unreadCount);

/** Whose message each of the player's chat notifications is about. */
export const chatNotificationsOf = async (player) =>
  (await player.get('/notifications')).items
    .filter(({ type }) => type === 'chat_message')
    .map(({ payload }) => payload.playerName);

export const later = (instant, ms) => new Date(Date.parse(instant) + ms).toISOString();

export const idsOf = (...players) => players.map(({ id }) => id).sort();

/** As `setThread`, once the match has its group, with a way to reach Tencent as a player's SDK would. */
export async function setGroup(world, tencent, signIn?) {
  const thread = await setThread(world, signIn);
  await world.jobsDone();
  const { channelId } = await thread.organiser.get(`${thread.path}/chat`);
  return { ...thread, channelId, sdkOf: async (player) => tencent.logIn(await player.get('/chat/sig')) };
}
