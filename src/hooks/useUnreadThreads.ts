import type { QueryClient } from '@tanstack/react-query';
import type { UnreadThread } from '../types/api/chat';
import type { List } from '../types/api/common';
import { useList } from './useServer';

const queryKey = ['unread-threads'];

export const useUnreadThreads = () =>
  useList<UnreadThread>({
    queryKey,
    url: '/me/chats',
    meta: {
      follows: [{ topic: 'chat' }, { topic: 'my-matches' }],
      stored: 'always',
      isAmbient: true,
    },
  }).data ?? [];

export const useUnreadMessages = (matchId: string) =>
  useUnreadThreads().find((thread) => thread.matchId === matchId)?.unreadCount ?? 0;

/** Takes the mark off at once, and has the list checked, as another message may have come since. */
export function noteThreadRead(client: QueryClient, matchId: string) {
  client.setQueryData<List<UnreadThread>>(
    queryKey,
    (list) => list && { items: list.items.filter((thread) => thread.matchId !== matchId) },
  );
  return client.invalidateQueries({ queryKey });
}
