import { addCentre, addMatch, times, unique } from './client';

/** Another address of the user's mailbox. */
export const twinOf = ({ email }) => email.replace('@', `+${unique()}@`);

/** Up to 14 public matches on one day, an hour apart, each with its `host`. */
export async function addHostedMatches({ admin, addUser }, count) {
  const [centre, hosts] = await Promise.all([addCentre(admin), times(Math.ceil(count / 3), () => addUser())]);
  const matches = [];
  for (let n = 0; n < count; n++) {
    const host = hosts[Math.floor(n / 3)];
    matches.push({ ...(await addMatch(host, await centre.slot(`${9 + n}:00`.padStart(5, '0')))), host });
  }
  return { centre, matches };
}
