import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refresh } from '../../contexts/cache/refresh';
import { logError } from '../../contexts/errors/logError';
import type { Page } from '../../types/api/common';
import type { Notification, UnreadCount } from '../../types/api/notifications';
import type { Hint } from '../../types/protocol/live';
import { api } from '../api/client';
import { usePages, useRead } from '../api/useServer';

const follows: Hint[] = [{ topic: 'notifications' }];

export const useUnreadCount = () =>
  useRead({
    queryKey: ['unread'],
    queryFn: () => api.get<UnreadCount>('/notifications/unread'),
    meta: { follows, stored: 'always', isAmbient: true },
  }).data?.count ?? 0;

/** Showing the list reads it. `isNew` goes on marking what was unread for as long as the screen is open. */
export function useNotifications() {
  const client = useQueryClient();
  const query = usePages<Page<Notification>>({
    queryKey: ['notifications'],
    url: '/notifications',
    meta: { follows, stored: 'always' },
    staleTime: 0,
  });

  const all = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const unreadIds = query.isFetchedAfterMount ? all.filter(({ readAt }) => !readAt).map(({ id }) => id) : [];
  const [newIds, setNewIds] = useState<string[]>([]);
  const unseenIds = unreadIds.filter((id) => !newIds.includes(id));
  if (unseenIds.length > 0) setNewIds([...newIds, ...unseenIds]);

  const [upToId] = unreadIds;
  useEffect(() => {
    if (!upToId) return;
    // Nobody waits for this. If it was not done, the badge stays and the next visit tries again.
    api
      .send(['POST', '/notifications/read', { upToId }])
      .finally(() => refresh(client, follows))
      .catch(logError);
  }, [client, upToId]);

  return { query, isNew: ({ id }: Notification) => newIds.includes(id) };
}
