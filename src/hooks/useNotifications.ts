import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Page } from '../types/api/common';
import type { Notification, UnreadCount } from '../types/api/notifications';
import { api } from './api';
import { LIVE, PAGED, useRead } from './useServer';

const unreadKey = ['unread'];

export const useUnreadCount = () =>
  useRead({ queryKey: unreadKey, queryFn: () => api.get<UnreadCount>('/notifications/unread'), ...LIVE }).data
    ?.count ?? 0;

/** Showing the list reads it. `isNew` goes on marking what was unread for as long as the screen is open. */
export function useNotifications() {
  const client = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => api.get<Page<Notification>>('/notifications', { cursor: pageParam }),
    subscribed: useIsFocused(),
    staleTime: 0,
    ...PAGED,
  });

  const all = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const unreadIds = query.isFetchedAfterMount ? all.filter(({ readAt }) => !readAt).map(({ id }) => id) : [];
  const [newIds, setNewIds] = useState<string[]>([]);
  const unseenIds = unreadIds.filter((id) => !newIds.includes(id));
  if (unseenIds.length > 0) setNewIds([...newIds, ...unseenIds]);

  const [upToId] = unreadIds;
  useEffect(() => {
    if (!upToId) return;
    // If this fails, the badge stays and the next visit tries again.
    api.post('/notifications/read', { upToId }).then(
      () => client.invalidateQueries({ queryKey: unreadKey }),
      () => undefined,
    );
  }, [client, upToId]);

  return { query, isNew: ({ id }: Notification) => newIds.includes(id) };
}
