import type { QueryClient } from '@tanstack/react-query';
import { eraseStoredMessages } from '../../contexts/chat/storedThreads';
import type { OwnThreads, UnreadThread } from '../../types/api/chat';
import type { List } from '../../types/api/common';
import { api } from '../api/client';
import { itemsOf, useRead } from '../api/useServer';

const queryKey = ['unread-threads'];

async function readOwnThreads(client: QueryClient): Promise<List<UnreadThread>> {
  const { items, removedMessageIds } = await api.get<OwnThreads>('/me/chats');
  eraseStoredMessages(client, removedMessageIds);
  return { items };
}

export const useUnreadThreads = () =>
  useRead({
    queryKey,
    queryFn: ({ client }) => readOwnThreads(client),
    select: itemsOf<UnreadThread>,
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
