import { isAhead, isMember } from '../../hooks/matches/useMatches';
import type { Match } from '../../types/api/matches';

/** The way on to the following week's match: opening it, or making it. */
export function nextWeekActionOf({ nextMatchId, viewer, status }: Match) {
  if (nextMatchId) return 'next';
  return viewer === 'organiser' && status !== 'cancelled' ? 'again' : undefined;
}

/** The one thing that this user is most likely to want of the match as it stands. */
export function mainActionOf(match: Match) {
  const { viewer, status, freePlaces } = match;
  const nextWeek = nextWeekActionOf(match);
  if (!isAhead(match)) return nextWeek ?? 'find';
  if (isMember(match)) return nextWeek === 'again' && freePlaces === 0 ? 'again' : 'share';
  return viewer !== 'removed' && (status === 'open' || status === 'full') ? 'join' : 'find';
}
