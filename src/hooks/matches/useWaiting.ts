import type { Match } from '../../types/api/matches';
import { matchMoments } from '../api/moments';
import { useList } from '../api/useServer';

export const waitingKey = ['waiting-matches'];

export const useWaitingMatches = () =>
  useList<Match>({
    queryKey: waitingKey,
    url: '/me/waiting',
    meta: { follows: [{ topic: 'my-matches' }, { topic: 'centres' }], stored: 'always', isKeptFresh: true },
    changesAt: ({ items }) => items.flatMap(matchMoments),
  });
