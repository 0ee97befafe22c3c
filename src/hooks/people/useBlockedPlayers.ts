import type { Player } from '../../types/api/users';
import type { Hint } from '../../types/protocol/live';
import { path } from '../api/client';
import { dropFromList, useList } from '../api/useServer';
import { useWrite } from '../api/useWrite';
import { forgetFriendshipWith, profileKey } from './useFriends';

const blockedKey = ['blocked'];
const HIDDEN_BY_A_BLOCK: Hint[] = (['friends', 'invites', 'listings', 'match', 'chat'] as const).map(
  (topic) => ({ topic }),
);

export const useBlockedPlayers = () =>
  useList<Player>({
    queryKey: blockedKey,
    url: '/me/blocked',
    meta: { follows: [{ topic: 'friends' }], stored: 'recent' },
  });

export function useBlockWrites() {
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
  };
}
