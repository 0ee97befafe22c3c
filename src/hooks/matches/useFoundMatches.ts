import type { Centre } from '../../types/api/centres';
import type { FoundMatches, Match } from '../../types/api/matches';
import { LEVELS, type Level } from '../../types/rules/limits';
import { api } from '../api/client';
import { matchMoments, nextPossibleDayStart } from '../api/moments';
import { usePages, useRead } from '../api/useServer';
import { kilometresBetween } from '../centres/useNearbyCentres';
import { useNow } from '../ui/useNow';

export const foundKey = ['found-matches'];

const NEAR_CENTRES = 5;
const NEAR_MATCHES = 5;

export interface MatchFilter {
  date?: string;
  /** None means any. */
  levels: Level[];
}

export const levelsNear = (own: Level | null) =>
  own && LEVELS.includes(own) ? LEVELS.filter((_, step) => Math.abs(step - LEVELS.indexOf(own)) <= 1) : [];

const paramsOf = ({ date, levels }: MatchFilter) => ({ date, level: levels.join(',') || undefined });

/** Without a centre, at all of them. */
export function useFoundMatches(centreId: string | undefined, filter: MatchFilter) {
  const params = { centreId, ...paramsOf(filter) };
  return usePages<FoundMatches>({
    queryKey: [...foundKey, params],
    url: '/matches',
    params,
    meta: { follows: [{ topic: 'listings', id: centreId }, { topic: 'centres' }], stored: 'recent' },
    changesAt: ({ items }, readAt) => [...items.flatMap(matchMoments), nextPossibleDayStart(readAt)],
  });
}

function useFirstPage(centreIds: string[] | undefined, filter: MatchFilter, enabled: boolean) {
  const params = { centreIds: centreIds?.join(','), ...paramsOf(filter) };
  const listings = (centreIds ?? [undefined]).map((id) => ({ topic: 'listings' as const, id }));
  const { data } = useRead({
    queryKey: [...foundKey, 'first', params],
    queryFn: () => api.get<FoundMatches>('/matches', params),
    meta: { follows: [...listings, { topic: 'centres' }] },
    changesAt: ({ items }) => items.flatMap(matchMoments),
    enabled,
  });
  return enabled ? data?.items : undefined;
}

/**
 * A few open matches, the nearest to `origin` first: at the centres around it, or failing that anywhere.
 * The origin is a centre, since the choice of neighbours would give a user's position away.
 */
export function useNearestMatches(centres: Centre[], origin: Centre | undefined, filter: MatchFilter) {
  const now = useNow();
  const distances = new Map(
    centres.map((centre) => [centre.id, origin && kilometresBetween(origin, centre)]),
  );
  const byDistance = (a: string, b: string) => (distances.get(a) ?? 0) - (distances.get(b) ?? 0);
  const neighbours = origin && [...distances.keys()].sort(byDistance).slice(0, NEAR_CENTRES);
  const isJoinable = ({ viewer, inviteId, waitingPosition, startAt }: Match) =>
    viewer === 'visitor' && !inviteId && !waitingPosition && Date.parse(startAt) > now;

  const near = useFirstPage(neighbours, filter, centres.length > 0)?.filter(isJoinable);
  const looksFurther = near?.length === 0 && origin !== undefined && centres.length > NEAR_CENTRES;
  const far = useFirstPage(undefined, filter, looksFurther)?.filter(isJoinable);
  return (far ?? near ?? [])
    .sort((a, b) => byDistance(a.centreId, b.centreId))
    .slice(0, NEAR_MATCHES)
    .map((match) => ({ match, kilometres: distances.get(match.centreId) }));
}
