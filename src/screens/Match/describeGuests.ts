import type { MatchPlayer } from '../../types/api/matches';
import { plural } from '../../types/wording/phrases';

/** Names those of a player's guests who have one, and counts the rest. */
export function describeGuests({ guestCount, guestNames = [] }: MatchPlayer) {
  const unnamed = guestCount - guestNames.length;
  if (guestNames.length === 0) return unnamed > 0 ? `+${plural(unnamed, 'guest')}` : undefined;
  return `With ${guestNames.join(', ')}${unnamed > 0 ? ` and ${plural(unnamed, 'more guest')}` : ''}`;
}
