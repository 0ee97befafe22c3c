// What a player can do about another: block and report.
import type { Player } from '../types/api/users';
import type { Hint } from '../types/live';
import { path } from './api';
import { forgetFriendshipWith, profileKey } from './useFriends';
import { dropFromList, useList } from './useServer';
import { useWrite } from './useWrite';

const blockedKey = ['blocked'];
const HIDDEN_BY_A_BLOCK: Hint[] = (['friends', 'invites', 'listings', 'match', 'chat'] as const).map(
  (topic) => ({ topic }),
);

export const useBlocked = () =>
  useList<Player>({
    queryKey: blockedKey,
    url: '/me/blocked',
    meta: { follows: [{ topic: 'friends' }], stored: 'recent' },
  });

export function useSafetyWrites() {
  const write = useWrite();
  return {
    block: (userId: string) =>
      write({
        what: 'Blocking the player',
        request: ['PUT', path`/me/blocked/${userId}`],
        hints: HIDDEN_BY_A_BLOCK,
        store(client) {
          forgetFriendshipWith(client, userId);
          void client.resetQueries({ queryKey: profileKey(userId) });
        },
      }),
    unblock: (userId: string) =>
      write({
        what: 'Unblocking the player',
        request: ['DELETE', path`/me/blocked/${userId}`],
        hints: HIDDEN_BY_A_BLOCK,
        store: (client) => dropFromList(client, blockedKey, userId),
      }),
    report: (userId: string, reason: string) =>
      write({ what: 'Your report', request: ['POST', '/reports', { userId, reason }], hints: [] }),
  };
}
