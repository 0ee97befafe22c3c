import { addMatch, times } from './client';

export const noticesOf = async (user, type) =>
  (await user.get('/notifications')).items.filter((item) => item.type === type);

export const hoursBefore = ({ startAt }, hours) => Date.parse(startAt) - hours * 3_600_000;

/** A match with a member for each of `guestCounts`, the organiser first, and some players who are not in it. */
export async function addSquad(
  { addCentre, signIn },
  guestCounts,
  { isPublic = true, outsiders = 2, daysAhead = 3, localStart = '18:00' } = {},
) {
  const [centre, members, others] = await Promise.all([
    addCentre(),
    times(guestCounts.length, () => signIn()),
    times(outsiders, () => signIn()),
  ]);
  const [organiser] = members;
  const match = await addMatch(organiser, await centre.slot(localStart, daysAhead), {
    isPublic,
    guests: guestCounts[0],
  });
  const { id, shareCode } = match;
  const path = `/matches/${id}`;
  for (let n = 1; n < members.length; n++)
    await members[n].post(`${path}/join`, { guestCount: guestCounts[n], shareCode });
  return {
    centre,
    match,
    path,
    organiser,
    members,
    others,
    wait: (user, guestCount = 0, more = {}) =>
      user.post(`${path}/waitlist`, { guestCount, shareCode, ...more }),
    playerIds: async () => (await organiser.get(path)).players.map(({ userId }) => userId),
  };
}
