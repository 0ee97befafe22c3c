import type { FoundMatches } from '../types/api/matches';
import type { Level } from '../types/limits';
import { matchMoments, nextPossibleDayStart } from './moments';
import { usePages } from './useServer';

export const foundKey = ['found-matches'];

export function useFoundMatches(centreId: string, date?: string, levels: Level[] = []) {
  const params = { centreId, date, level: levels.join(',') || undefined };
  return usePages<FoundMatches>({
    queryKey: [...foundKey, params],
    url: '/matches',
    params,
    meta: { follows: [{ topic: 'listings', id: centreId }, { topic: 'centres' }], stored: 'recent' },
    changesAt: ({ items }, readAt) => [...items.flatMap(matchMoments), nextPossibleDayStart(readAt)],
  });
}
